party:
  # Broad kinds
  party equipment:
    names: party supplies, event equipment, party gear

  # DJ gear
  dj equipment:
    kind: party equipment
    names: dj gear, dj kit, dj setup
    models: Pioneer DJ, Pioneer, Numark, Denon DJ, Vestax, Reloop, Rane, Stanton, Traktor, Serato
    jobs: dj party, dj wedding
  dj deck:
    kind: dj equipment
    names: dj player
    jobs: mix music, learn djing
  dj mixer:
    kind: dj equipment
    names: mixer, battle mixer
    models: 'DJM, Xone, Kontrol Z#, Rane TTM'
    jobs: mix music
  dj booth:
    kind: dj equipment
    names: dj stand, dj table, deck stand
    models: LiteConsole
  dj effects unit:
    kind: dj equipment
    names: dj effects
    models: 'RMX-#, Pioneer EFX, Kaoss Pad'
  dj cartridge:
    kind: dj equipment
    names: turntable needle
    models: Ortofon, Shure M44
  digital vinyl system:
    kind: dj equipment
    names: dvs
    models: 'Serato SL#, Traktor Scratch, Rane SL#'
  flight case:
    kind: dj equipment
    names: road case
  cdj:
    kind: dj deck
    names: cd deck, dj media player
    models: 'XDJ, Denon SC#'
  dj turntable:
    kind: dj deck
    names: turntable, vinyl deck, record deck
    models: 'Technics, Technics 1210, SL-1200, SL-1210, Pioneer PLX, Reloop RP#'
    jobs: play vinyl
  dj controller:
    kind: dj deck
    models: 'DDJ, XDJ-RX, XDJ-XZ, XDJ-RR, Kontrol S2, Kontrol S4, Kontrol S8, Traktor S#, Mixtrack, Denon Prime, Denon MC#, DJControl, Opus Quad'

  # PA and party sound
  mixing desk:
    kind: audio equipment
    names: mixer, audio mixer, sound mixer, mixing console, sound desk, soundboard
    models: 'Soundcraft, Allen & Heath, Xenyx, Behringer X32, Behringer XR#, Yamaha MG#, ProFX, Midas M#, StudioLive'
    jobs: mix band, mix live sound
  power amplifier:
    kind: audio equipment
    names: power amp, pa amplifier, pa amp
    models: Crown XLS, iNuke, Lab Gruppen
  speaker stand:
    kind: audio equipment
    names: speaker pole
  speaker cable:
    kind: audio equipment
    names: speakon cable, speaker lead
  stage box:
    kind: audio equipment
    names: multicore, audio snake
  speaker crossover:
    kind: audio equipment
    names: speaker processor
    models: DriveRack
  megaphone:
    kind: audio equipment
    names: loudhailer, bullhorn
    jobs: address crowd
  tour guide system:
    kind: audio equipment
    jobs: guide tour
  hearing loop:
    kind: audio equipment
    names: induction loop
  pa system:
    kind: speaker
    names: pa, sound system, public address system, pa speaker
    models: Stagepas, Bose L1, Fender Passport, HK Audio, LD Systems, Mackie, QSC, RCF, Electro-Voice, Turbosound, dB Technologies, Funktion-One, FBT, Wharfedale Pro, Europort
    jobs: play party music, amplify band, give speech, dj party
  party speaker:
    kind: speaker
    names: party box, boombox
    models: Soundboks, Sony MHC, Sony GTK, Block Rocker, LG Xboom, Teufel Rockster
    jobs: play party music
  subwoofer:
    kind: speaker
    names: sub, bass bin, bass speaker
    jobs: add bass
  stage monitor:
    kind: speaker
    names: floor monitor, wedge monitor, foldback speaker
  active speaker:
    kind: pa system
    names: powered speaker, active pa speaker, dj speaker
    models: 'Mackie SRM, Mackie Thump, JBL EON, JBL PRX, QSC K#, RCF ART, ZLX, Yamaha DXR, Yamaha DBR, Alto TS#, Eurolive'
  passive speaker:
    kind: pa system
    names: passive pa speaker
  portable pa:
    kind: pa system
    names: battery pa, portable pa system, busking speaker
    models: Bose S1, Mipro
  karaoke machine:
    kind: party equipment
    names: karaoke, karaoke system
    models: Lucky Voice, Singing Machine, SingStar
    jobs: sing karaoke
  silent disco:
    kind: party equipment
    names: silent disco headphones, silent disco headset
  jukebox:
    kind: party equipment
    models: Rock-Ola

  # Lights and effects
  party light:
    kind: party equipment
    names: party lighting, event lighting
    jobs: light party
  effects machine:
    kind: party equipment
    names: special effects machine
  lighting controller:
    kind: party equipment
    names: dmx controller, lighting desk, lighting console
    models: Chamsys, Avolites, Enttec, SoundSwitch
    jobs: control lights
  dmx cable:
    kind: party equipment
  lighting truss:
    kind: party equipment
    names: truss
  t bar stand:
    kind: party equipment
    names: t bar
  disco light:
    kind: party light
    names: dj light, disco lighting, dj lighting
    models: Chauvet, American DJ, ADJ, GigBar, BeamZ, Showtec, Eurolite
    jobs: light dance floor
  stage light:
    kind: party light
    names: stage lighting, theatre light
    models: Source Four, Stairville
    jobs: light stage
  uplighter:
    kind: party light
    names: uplight, uplighting, mood light
    jobs: light venue
  string lights:
    kind: party light
    jobs: light garden, decorate marquee
  neon sign:
    kind: party light
    names: neon light
  light up letters:
    kind: party light
    names: marquee letters, love letters, giant letters
  light up numbers:
    kind: party light
    names: marquee numbers
  led strip:
    kind: party light
    names: led strip light, led tape
  gobo projector:
    kind: party light
    names: logo projector
  star projector:
    kind: party light
    names: galaxy projector
  mirror ball:
    kind: disco light
    names: disco ball, glitter ball
  moving head:
    kind: disco light
    names: moving head light
  laser light:
    kind: disco light
    names: disco laser, party laser, laser show
  strobe light:
    kind: disco light
    names: strobe
  uv light:
    kind: disco light
    names: black light, uv cannon, ultraviolet light
  par can:
    kind: stage light
    names: led par, par light
    models: SlimPAR
  follow spot:
    kind: stage light
  wash light:
    kind: stage light
  led bar:
    kind: wash light
    names: light bar, led batten
  pin spot:
    kind: stage light
  festoon lights:
    kind: string lights
    names: festoon, festoon lighting, bistro lights
  fairy lights:
    kind: string lights
    names: twinkle lights
  christmas lights:
    kind: string lights
    names: xmas lights
  curtain lights:
    kind: string lights
    names: light curtain
  smoke machine:
    kind: effects machine
    names: fog machine, fogger
    models: Antari
    jobs: make smoke, make fog
  haze machine:
    kind: effects machine
    names: hazer
    jobs: make haze
  bubble machine:
    kind: effects machine
    jobs: blow bubbles
  snow machine:
    kind: effects machine
    jobs: make snow
  foam machine:
    kind: effects machine
    names: foam cannon
  confetti cannon:
    kind: effects machine
    names: confetti machine, confetti launcher
  cold spark machine:
    kind: effects machine
    names: spark machine
    models: Sparkular
  wind machine:
    kind: effects machine
  co2 jet:
    kind: effects machine
    names: co2 cannon
  low fog machine:
    kind: smoke machine
    names: dry ice machine

  # Marquees and staging
  event shelter:
    kind: party equipment
    jobs: shelter guests, host garden party
  stage:
    kind: party equipment
    names: stage platform, portable stage, stage deck
    models: Steeldeck, Litedeck
  dance floor:
    kind: party equipment
  marquee flooring:
    kind: party equipment
    names: marquee matting
  marquee lining:
    kind: party equipment
  gazebo weight:
    kind: party equipment
    names: leg weight
  gazebo side:
    kind: party equipment
    names: gazebo wall, gazebo side panel
  pipe and drape:
    kind: party equipment
    names: event drape, wall drape
  starcloth:
    kind: party equipment
    names: star curtain
  red carpet:
    kind: party equipment
  rope barrier:
    kind: party equipment
    names: stanchion, queue barrier, post and rope
    jobs: manage queue
  crowd barrier:
    kind: party equipment
    names: pedestrian barrier
    jobs: control crowd
  cable ramp:
    kind: party equipment
    names: cable protector
  lectern:
    kind: party equipment
    names: podium
    jobs: give speech
  display board:
    kind: party equipment
    names: exhibition board
    jobs: show artwork
  banner stand:
    kind: party equipment
    names: roller banner, pull up banner
  pavement sign:
    kind: party equipment
    names: sandwich board
  chalkboard:
    kind: party equipment
    names: blackboard
  event toilet:
    kind: party equipment
    names: portaloo, porta potty, toilet trailer
  marquee:
    kind: event shelter
    names: party tent, event tent, wedding tent
    models: Gala Tent
    jobs: host wedding
  gazebo:
    kind: event shelter
    names: canopy tent, canopy
    jobs: shade garden, cover stall
  market stall:
    kind: event shelter
    jobs: sell at market
  shade sail:
    kind: event shelter
    names: sun sail
    jobs: shade garden
  igloo dome:
    kind: event shelter
    names: garden igloo, dining dome
  pop up gazebo:
    kind: gazebo
    names: pop up canopy, instant shelter, easy up, ez up
  stretch tent:
    kind: marquee
    names: bedouin tent
  pagoda marquee:
    kind: marquee
    names: pagoda tent
  patio heater:
    kind: heater
    names: outdoor heater, garden heater, mushroom heater
    jobs: heat patio, warm guests
  marquee heater:
    kind: heater
    jobs: heat marquee

  # Event furniture
  folding chair:
    kind: chair
    names: fold up chair, foldable chair
    jobs: seat guests
  banquet chair:
    kind: chair
    names: banqueting chair, event chair, conference chair
    jobs: seat guests
  chiavari chair:
    kind: chair
    names: tiffany chair, wedding chair
    jobs: seat guests
  stacking chair:
    kind: chair
    names: stackable chair
    jobs: seat guests
  throne chair:
    kind: chair
    names: throne
  folding table:
    kind: table
    names: trestle table, fold up table, foldable table
    jobs: serve buffet, run stall
  banquet table:
    kind: table
    names: banqueting table
    jobs: seat guests
  poseur table:
    kind: table
    names: cocktail table, bar table, high table
  bar stool:
    kind: furniture
  beer bench:
    kind: furniture
    names: beer table, beer garden set
  mobile bar:
    kind: furniture
    names: portable bar, pop up bar
    jobs: serve drinks
  led furniture:
    kind: furniture
    names: led cube
  display plinth:
    kind: furniture
    names: plinth
  table linen:
    kind: party equipment
  chair cover:
    kind: party equipment
  chair sash:
    kind: party equipment
  tablecloth:
    kind: table linen
    names: table cover
  table runner:
    kind: table linen
  napkin:
    kind: table linen
    names: serviette

  # Catering
  catering equipment:
    kind: party equipment
    models: Lincat
    jobs: cater party
  tableware:
    kind: party equipment
    jobs: lay table
  crockery:
    kind: tableware
    names: dinner set, dinnerware
  dinner plate:
    kind: crockery
  cutlery:
    kind: tableware
    names: flatware, silverware, knives and forks
  glassware:
    kind: tableware
    names: drinking glass
  tea set:
    kind: tableware
    names: vintage china
    jobs: serve afternoon tea
  teacup:
    kind: tableware
    names: cups and saucers
  teapot:
    kind: tableware
  serving platter:
    kind: tableware
    names: platter, serving dish, serving tray
  charger plate:
    kind: tableware
  water jug:
    kind: tableware
    names: pitcher
  carafe:
    kind: tableware
  punch bowl:
    kind: tableware
  cake stand:
    kind: tableware
    names: cupcake stand
    jobs: display cake
  reusable cup:
    kind: tableware
    names: party cup
  wine glass:
    kind: glassware
  champagne flute:
    kind: glassware
    names: champagne glass, prosecco glass
  pint glass:
    kind: glassware
    names: beer glass
  cocktail glass:
    kind: glassware
    names: martini glass
  chafing dish:
    kind: catering equipment
    names: chafer
    jobs: keep food warm, serve buffet
  food warmer:
    kind: catering equipment
    names: buffet warmer, buffet server, warming tray
    jobs: keep food warm
  bain marie:
    kind: food warmer
  hot cupboard:
    kind: catering equipment
    names: hostess trolley
    jobs: keep food warm
  plate warmer:
    kind: catering equipment
  insulated food carrier:
    kind: catering equipment
    names: hot box
    models: Cambro
    jobs: transport hot food
  tea urn:
    kind: catering equipment
    names: urn, hot water urn, water boiler
    models: Burco
    jobs: serve tea, serve mulled wine
  coffee urn:
    kind: catering equipment
    names: coffee percolator
    jobs: serve coffee
  airpot:
    kind: catering equipment
    names: pump flask
  soup kettle:
    kind: catering equipment
    names: soup warmer
    jobs: serve soup
  drinks dispenser:
    kind: catering equipment
    names: beverage dispenser
    jobs: serve drinks
  beer dispenser:
    kind: catering equipment
    names: beer tap, beer pump, keg tap
    models: PerfectDraft, Lindr
    jobs: pour draught beer
  kegerator:
    kind: beer dispenser
  ice bucket:
    kind: catering equipment
    names: champagne bucket, drinks tub
    jobs: chill drinks
  ice maker:
    kind: catering equipment
    names: ice machine
    jobs: make ice
  ice crusher:
    kind: catering equipment
  snow cone machine:
    kind: catering equipment
    names: shaved ice machine
  cocktail kit:
    kind: catering equipment
    names: cocktail shaker, cocktail set
    jobs: make cocktails
  candy floss machine:
    kind: catering equipment
    names: cotton candy machine, fairy floss machine, candy floss maker
    jobs: make candy floss
  popcorn machine:
    kind: catering equipment
    names: popcorn maker, popcorn cart
    jobs: make popcorn
  chocolate fountain:
    kind: catering equipment
  drinks fountain:
    kind: catering equipment
    names: champagne fountain
  slush machine:
    kind: catering equipment
    names: slushie machine, slushy maker, margarita machine
    jobs: make slushies
  hot dog machine:
    kind: catering equipment
    names: hot dog roller, hot dog steamer
  doughnut maker:
    kind: catering equipment
    names: donut maker
  soft serve machine:
    kind: catering equipment
    names: whippy machine
  sweet cart:
    kind: catering equipment
    names: candy cart
  ice cream cart:
    kind: catering equipment
    names: ice cream bike
  doughnut wall:
    kind: catering equipment
    names: donut wall
  prosecco wall:
    kind: catering equipment
    names: champagne wall
  hog roast machine:
    kind: catering equipment
    names: spit roast, rotisserie, spit roaster
    jobs: roast pig, roast lamb
  paella pan:
    kind: catering equipment
    jobs: cook paella
  catering burner:
    kind: catering equipment
    names: gas ring, paella burner, wok burner
  catering griddle:
    kind: catering equipment
    names: griddle, flat top grill, plancha
    jobs: cook burgers
  tandoor:
    kind: catering equipment
    names: tandoori oven

  # Games
  party game:
    kind: party equipment
    jobs: entertain guests
  bouncy castle:
    kind: party equipment
    names: bounce house, jumping castle, inflatable castle
    jobs: entertain children
  inflatable slide:
    kind: party equipment
  inflatable obstacle course:
    kind: party equipment
    names: inflatable assault course
  soft play:
    kind: party equipment
    names: soft play equipment
    jobs: entertain toddlers
  ball pit:
    kind: party equipment
    names: ball pool
    jobs: entertain toddlers
  photo booth:
    kind: party equipment
    names: selfie booth, magic mirror, selfie mirror, selfie pod
    jobs: take party photos
  photo booth prop:
    kind: party equipment
    names: photo prop
  face paint:
    kind: party equipment
    names: face painting kit
    jobs: paint faces
  magic set:
    kind: party equipment
    names: magic tricks
  puppet theatre:
    kind: party equipment
    names: puppet show
  360 photo booth:
    kind: photo booth
    names: '360 booth, 360 video booth'
  garden game:
    kind: party game
    names: lawn game, outdoor game, yard game, giant game
  rodeo bull:
    kind: party game
    names: mechanical bull, bucking bronco
  sumo suit:
    kind: party game
  zorb ball:
    kind: party game
    names: bubble football, body zorb
  pool table:
    kind: party game
    names: billiard table
  snooker table:
    kind: party game
  table football:
    kind: party game
    names: foosball, foosball table, football table
  air hockey table:
    kind: party game
    names: air hockey
  dartboard:
    kind: party game
    names: darts
  arcade machine:
    kind: party game
    names: arcade cabinet, arcade game
    models: Arcade1Up
  pinball machine:
    kind: party game
    names: pinball
  claw machine:
    kind: party game
    names: grabber machine
  dance mat:
    kind: party game
  poker set:
    kind: party game
    names: poker chips
    jobs: play poker
  casino table:
    kind: party game
    jobs: host casino night
  poker table:
    kind: casino table
  blackjack table:
    kind: casino table
  roulette wheel:
    kind: party game
    names: roulette, roulette table
    jobs: host casino night
  bingo machine:
    kind: party game
    names: bingo cage, bingo set
  raffle drum:
    kind: party game
    names: tombola, tombola drum
    jobs: draw raffle
  prize wheel:
    kind: party game
    names: wheel of fortune
  quiz buzzer:
    kind: party game
    jobs: host quiz
  beer pong table:
    kind: party game
    names: beer pong
  laser tag:
    kind: party game
    names: laser tag gun
  foam blaster:
    kind: party game
    names: nerf gun
    models: Nerf
  limbo set:
    kind: party game
    names: limbo
  play parachute:
    kind: party game
  coconut shy:
    kind: party game
  high striker:
    kind: party game
    names: test your strength
  buzz wire:
    kind: party game
    names: buzz wire game
  dunk tank:
    kind: party game
  pillory:
    kind: party game
  giant jenga:
    kind: garden game
    names: tumble tower, tumbling tower
  giant connect 4:
    kind: garden game
    names: giant four in a row
  giant chess:
    kind: garden game
    names: garden chess
  croquet set:
    kind: garden game
    names: croquet
  boules:
    kind: garden game
    names: petanque, bocce
  cornhole:
    kind: garden game
    names: bean bag toss
  ring toss:
    kind: garden game
    names: quoits, hoopla
  skittles:
    kind: garden game
    names: lawn bowling set
  kubb:
    kind: garden game
    names: viking chess
  molkky:
    kind: garden game
  tug of war rope:
    kind: garden game
    names: tug of war
  crazy golf:
    kind: garden game
    names: mini golf, putt putt
  sports day kit:
    kind: garden game
  sack race:
    kind: garden game

  # Decorations and weddings
  party decoration:
    kind: party equipment
    names: decoration, party decor
    jobs: decorate venue
  balloon pump:
    kind: party equipment
    names: balloon inflator
    jobs: inflate balloons
  helium tank:
    kind: party equipment
    names: helium canister
    jobs: inflate balloons
  audio guest book:
    kind: party equipment
    names: guest book phone
  prop:
    kind: party equipment
    names: film prop, stage prop
  wedding decoration:
    kind: party decoration
    names: wedding decor
    jobs: decorate wedding
  flower wall:
    kind: party decoration
    names: floral backdrop
  sequin wall:
    kind: party decoration
    names: shimmer wall, sequin backdrop
  balloon arch:
    kind: party decoration
    names: balloon hoop, balloon stand
  bunting:
    kind: party decoration
  centrepiece:
    kind: party decoration
    names: table centrepiece, table decoration
  candelabra:
    kind: party decoration
  candle holder:
    kind: party decoration
    names: tea light holder, candlestick
  led candle:
    kind: party decoration
    names: flameless candle
  vase:
    kind: party decoration
  artificial flowers:
    kind: party decoration
    names: silk flowers, fake flowers
  artificial tree:
    kind: party decoration
  blossom tree:
    kind: artificial tree
  garland:
    kind: party decoration
  paper lantern:
    kind: party decoration
  log slice:
    kind: party decoration
    names: wood slice
  hay bale:
    kind: party decoration
    names: straw bale
  christmas decoration:
    kind: party decoration
    names: xmas decoration
  halloween decoration:
    kind: party decoration
    names: halloween prop
  christmas tree:
    kind: christmas decoration
    names: xmas tree
  wedding arch:
    kind: wedding decoration
    names: wedding arbour, flower arch, moon gate, ceremony arch
  wedding post box:
    kind: wedding decoration
    names: card box, wishing well
    jobs: collect wedding cards
  aisle runner:
    kind: wedding decoration
  wedding sign:
    kind: wedding decoration
    names: welcome sign
  table plan:
    kind: wedding decoration
    names: seating chart
  table number:
    kind: wedding decoration
    names: place card holder
  mandap:
    kind: wedding decoration
  chuppah:
    kind: wedding decoration

  # Costumes
  costume:
    kind: party equipment
    names: fancy dress, fancy dress costume, dress up, cosplay
  wig:
    kind: party equipment
  masquerade mask:
    kind: party equipment
    names: venetian mask
  santa suit:
    kind: costume
    names: santa costume, father christmas costume, santa outfit
  elf costume:
    kind: costume
    names: elf outfit
  mascot costume:
    kind: costume
    names: mascot, mascot suit
  halloween costume:
    kind: costume
  superhero costume:
    kind: costume
  princess costume:
    kind: costume
    names: princess dress
  pirate costume:
    kind: costume
  dinosaur costume:
    kind: costume
    names: t rex costume
  animal costume:
    kind: costume
  easter bunny costume:
    kind: costume
  period costume:
    kind: costume
    names: historical costume
  flapper dress:
    kind: costume
    names: gatsby dress
  lederhosen:
    kind: costume
  dirndl:
    kind: costume
