other:
  # Broad kinds
  music gear:
    names: music equipment, backline
    models: Roland, Korg, Fender, Akai, Native Instruments, Arturia, Novation, Alesis, Elektron, Teenage Engineering, Yamaha, Marshall, Casio, Line 6, Gretsch
  fitness equipment:
    names: gym equipment, exercise equipment
    models: NordicTrack, Technogym, Mirafit
    jobs: keep fit, exercise at home
  luggage:
    names: baggage
    models: Samsonite, Rimowa, American Tourister
    jobs: pack for holiday
  clothing:
    names: clothes, outfit
  craft equipment:
    names: craft tool, craft supplies
  pet equipment:
    names: pet gear, pet supplies
  mobility aid:
    names: mobility equipment
  toy:
    models: Fisher-Price, VTech, Playmobil, Little Tikes
  tabletop game:
    jobs: host games night
  book:
  accessory:

  # Guitars and strings
  musical instrument:
    kind: music gear
    names: instrument
  guitar:
    kind: musical instrument
    models: Gibson, Epiphone, Ibanez, Squier, Rickenbacker, PRS
    jobs: learn guitar, play gig
  ukulele:
    kind: musical instrument
    names: uke
  banjo:
    kind: musical instrument
  mandolin:
    kind: musical instrument
  violin:
    kind: musical instrument
    names: fiddle
    models: Stentor
    jobs: learn violin
  viola:
    kind: musical instrument
  cello:
    kind: musical instrument
    names: violoncello
  double bass:
    kind: musical instrument
    names: upright bass, contrabass
  harp:
    kind: musical instrument
  sitar:
    kind: musical instrument
  oud:
    kind: musical instrument
  bouzouki:
    kind: musical instrument
  electric guitar:
    kind: guitar
    models: Stratocaster, Strat, Telecaster, Les Paul, Gibson SG, Epiphone SG, ES-335, Jazzmaster, Fender Jaguar, Yamaha Pacifica, Ibanez RG, Epiphone Casino, Flying V
  acoustic guitar:
    kind: guitar
    models: 'Martin D-#, Martin LX#, Taylor #, GS Mini, Takamine, Tanglewood, Yamaha F310, Yamaha FG#, Gibson J-45, Fender CD-#'
  bass guitar:
    kind: guitar
    names: electric bass, bass
    models: 'Precision Bass, Jazz Bass, P Bass, Fender Precision, Music Man StingRay, Ibanez SR#'
  lap steel guitar:
    kind: guitar
    names: lap steel
  classical guitar:
    kind: acoustic guitar
    names: spanish guitar, nylon string guitar
  electro acoustic guitar:
    kind: acoustic guitar
    names: acoustic electric guitar
  resonator guitar:
    kind: acoustic guitar
    names: dobro

  # Keys and electronic instruments
  music keyboard:
    kind: musical instrument
    names: keyboard, electronic keyboard, keyboard piano, piano keyboard
    models: Yamaha PSR, Casio CTK, Casiotone, Tyros, Piaggero
    jobs: learn piano
  piano:
    kind: musical instrument
    models: Steinway, Bechstein
    jobs: learn piano
  synthesiser:
    kind: musical instrument
    names: synth
    models: 'Moog, Minimoog, microKORG, Minilogue, Korg Monologue, Korg MS-#, Volca, Roland Juno, Juno-#, Roland Jupiter, Roland JD-Xi, SH-101, TB-303, Prophet #, Prophet Rev#, Dave Smith, Nord Lead, DX7, Reface, MiniBrute, MicroBrute, MicroFreak, Bass Station, MiniNova, DeepMind, OP-1, Digitone, Hydrasynth, Access Virus, Oberheim, Eurorack'
    jobs: make electronic music
  drum machine:
    kind: musical instrument
    models: TR-8, TR-8S, TR-808, TR-909, DrumBrute, Analog Rytm, Volca Beats
    jobs: make beats
  sampler:
    kind: musical instrument
    models: Akai MPC, MPC, SP-404, Digitakt, Octatrack
    jobs: make beats
  groovebox:
    kind: musical instrument
    models: 'Electribe, Novation Circuit, Maschine, Roland MC-#'
    jobs: make beats
  electric organ:
    kind: musical instrument
    names: organ
    models: Hammond
  harmonium:
    kind: musical instrument
  accordion:
    kind: musical instrument
    names: piano accordion, squeezebox
  concertina:
    kind: musical instrument
  melodica:
    kind: musical instrument
  theremin:
    kind: musical instrument
  keytar:
    kind: musical instrument
  digital piano:
    kind: piano, music keyboard
    names: electric piano, stage piano
    models: 'Clavinova, Yamaha P#, Yamaha CP#, Yamaha Arius, Roland FP, Roland RD, Privia, Nord Stage, Nord Electro, Nord Piano, Korg SV#, Kawai ES#, Fender Rhodes'
  upright piano:
    kind: piano
  grand piano:
    kind: piano
    names: baby grand
  midi controller:
    kind: music gear
    names: pad controller
    models: Ableton Push, Launchpad, Akai APC, Akai MPD
    jobs: produce music
  midi keyboard:
    kind: midi controller, music keyboard
    names: controller keyboard, keyboard controller
    models: Akai MPK, Launchkey, KeyLab, MiniLab, KeyStep, Keystation, Komplete Kontrol

  # Drums and percussion
  percussion instrument:
    kind: musical instrument
    names: percussion
  drum:
    kind: percussion instrument
  cymbal:
    kind: percussion instrument
    models: Zildjian, Sabian, Paiste
  hi hat:
    kind: cymbal
  tambourine:
    kind: percussion instrument
  maracas:
    kind: percussion instrument
  xylophone:
    kind: percussion instrument
  glockenspiel:
    kind: percussion instrument
  marimba:
    kind: percussion instrument
  gong:
    kind: percussion instrument
  singing bowl:
    kind: percussion instrument
    names: sound bowl
    jobs: run sound bath
  kalimba:
    kind: percussion instrument
    names: thumb piano
  handbells:
    kind: percussion instrument
  drum kit:
    kind: drum
    names: drum set
    models: Pearl Export, Mapex, Ludwig, Tama, Sonor, Stage Custom
    jobs: learn drums, play gig
  snare drum:
    kind: drum
    names: snare
  bass drum:
    kind: drum
    names: kick drum
  cajon:
    kind: drum
    names: box drum
  djembe:
    kind: drum
  bongos:
    kind: drum
    names: bongo drums
  conga:
    kind: drum
    names: conga drum
  tabla:
    kind: drum
  bodhran:
    kind: drum
  darbuka:
    kind: drum
    names: doumbek
  steel pan:
    kind: drum
    names: steel drum
  handpan:
    kind: drum
    names: hang drum
  drum pad:
    kind: drum
    names: sample pad, percussion pad
    models: SPD-SX, Octapad
  electronic drum kit:
    kind: drum kit
    names: electric drum kit, electronic drums, electric drums
    models: 'V-Drums, Roland TD-#, Yamaha DTX, Alesis Nitro'

  # Wind and brass
  woodwind instrument:
    kind: musical instrument
    names: woodwind
  brass instrument:
    kind: musical instrument
  harmonica:
    kind: musical instrument
    names: mouth organ
  didgeridoo:
    kind: musical instrument
  saxophone:
    kind: woodwind instrument
    names: sax
    models: Yamaha YAS, Yamaha YTS, Yanagisawa
  clarinet:
    kind: woodwind instrument
    models: Yamaha YCL, Buffet B12
  flute:
    kind: woodwind instrument
    models: Yamaha YFL
  piccolo:
    kind: woodwind instrument
  oboe:
    kind: woodwind instrument
  bassoon:
    kind: woodwind instrument
  descant recorder:
    kind: woodwind instrument
    names: recorder, soprano recorder
  tin whistle:
    kind: woodwind instrument
    names: penny whistle
  bagpipes:
    kind: woodwind instrument
  trumpet:
    kind: brass instrument
    models: Yamaha YTR
  cornet:
    kind: brass instrument
  flugelhorn:
    kind: brass instrument
  trombone:
    kind: brass instrument
    models: pBone, Yamaha YSL
  french horn:
    kind: brass instrument
  euphonium:
    kind: brass instrument
  tuba:
    kind: brass instrument

  # Amplifiers, pedals and stands
  instrument amplifier:
    kind: music gear
    names: amplifier, amp
  speaker cabinet:
    kind: music gear
    names: guitar cab, bass cab, guitar cabinet, bass cabinet
  effects pedal:
    kind: music gear
    names: guitar pedal, stompbox, fx pedal
    models: 'Strymon, Electro-Harmonix, MXR, Tube Screamer, Big Muff, Cry Baby, Boss DD-#, Boss DS-#, Boss GT-#, Boss ME-#'
  amp modeller:
    kind: music gear
    names: amp modeler
    models: Kemper, Line 6 Helix, HX Stomp, Axe-Fx, Quad Cortex
  vocal processor:
    kind: music gear
    names: vocal effects
    models: TC-Helicon, VoiceLive
  pedalboard:
    kind: music gear
  guitar tuner:
    kind: music gear
    names: chromatic tuner
  metronome:
    kind: music gear
  music stand:
    kind: music gear
    names: sheet music stand
  keyboard stand:
    kind: music gear
  guitar stand:
    kind: music gear
  guitar case:
    kind: music gear
    names: gig bag
  guitar strap:
    kind: music gear
  guitar lead:
    kind: music gear
    names: guitar cable, instrument cable, jack lead
  sustain pedal:
    kind: music gear
  piano stool:
    kind: music gear
    names: piano bench
  drum stool:
    kind: music gear
    names: drum throne
  bass drum pedal:
    kind: music gear
    names: kick pedal
  cymbal stand:
    kind: music gear
  drumsticks:
    kind: music gear
  guitar amplifier:
    kind: instrument amplifier
    names: guitar amp
    models: 'Marshall JCM, Marshall DSL, Marshall MG, Vox AC#, Blues Junior, Hot Rod Deluxe, Twin Reverb, Deluxe Reverb, Fender Champion, Boss Katana, Blackstar, Orange Crush, Tiny Terror, Mesa Boogie, Roland Cube, Jazz Chorus, Yamaha THR, Line 6 Spider'
    jobs: play gig
  bass amplifier:
    kind: instrument amplifier
    names: bass amp
    models: Ampeg, Markbass, Fender Rumble, Ashdown, Hartke, Gallien-Krueger, Trace Elliot
    jobs: play gig
  keyboard amplifier:
    kind: instrument amplifier
    names: keyboard amp
    models: Roland KC
  busking amplifier:
    kind: instrument amplifier
    names: busking amp
    models: Cube Street, Street Cube
    jobs: go busking
  loop pedal:
    kind: effects pedal
    names: looper, loop station, looper pedal
    models: 'Boss RC-#'

  # Fitness
  treadmill:
    kind: fitness equipment
    names: running machine
    jobs: run indoors
  exercise bike:
    kind: fitness equipment
    names: stationary bike, spin bike, spinning bike, indoor bike
    models: Peloton, Wattbike, Assault Bike
    jobs: cycle indoors
  turbo trainer:
    kind: fitness equipment
    names: bike trainer, smart trainer
    models: Wahoo Kickr, Tacx, Elite Direto, Zwift Hub
    jobs: cycle indoors
  bike rollers:
    kind: fitness equipment
    names: cycling rollers
  rowing machine:
    kind: fitness equipment
    names: rower, ergometer
    models: Concept2, WaterRower
    jobs: row indoors
  cross trainer:
    kind: fitness equipment
    names: elliptical, elliptical trainer
  step machine:
    kind: fitness equipment
    names: stepper
  pedal exerciser:
    kind: fitness equipment
  vibration plate:
    kind: fitness equipment
    names: power plate
  weights:
    kind: fitness equipment
    names: free weights
    jobs: lift weights
  weight bench:
    kind: fitness equipment
    names: workout bench, bench press, gym bench
  squat rack:
    kind: fitness equipment
    names: power rack, squat stand
  multi gym:
    kind: fitness equipment
    names: home gym
  pull up bar:
    kind: fitness equipment
    names: chin up bar
  dip bars:
    kind: fitness equipment
    names: parallettes
  resistance band:
    kind: fitness equipment
    names: exercise band
  suspension trainer:
    kind: fitness equipment
    models: TRX
  battle rope:
    kind: fitness equipment
  skipping rope:
    kind: fitness equipment
    names: jump rope
  weighted vest:
    kind: fitness equipment
    names: weight vest
  plyo box:
    kind: fitness equipment
    names: jump box
  aerobic step:
    kind: fitness equipment
    names: exercise step
  exercise ball:
    kind: fitness equipment
    names: gym ball, swiss ball, yoga ball, birthing ball
  balance board:
    kind: fitness equipment
    names: wobble board
    models: Bosu
  ab roller:
    kind: fitness equipment
    names: ab wheel
  foam roller:
    kind: fitness equipment
  yoga mat:
    kind: fitness equipment
    names: exercise mat
    models: Liforme, Manduka
    jobs: practise yoga
  yoga block:
    kind: fitness equipment
  pilates reformer:
    kind: fitness equipment
    names: reformer
    jobs: practise pilates
  mini trampoline:
    kind: trampoline, fitness equipment
    names: rebounder, fitness trampoline, trampette
  gymnastics mat:
    kind: fitness equipment
    names: tumbling mat, crash mat
  air track:
    kind: gymnastics mat
  balance beam:
    kind: fitness equipment
  dance pole:
    kind: fitness equipment
  punch bag:
    kind: fitness equipment
    names: punching bag, boxing bag
  boxing gloves:
    kind: fitness equipment
  boxing pads:
    kind: fitness equipment
    names: focus mitts, focus pads
  inversion table:
    kind: fitness equipment
  walking pad:
    kind: treadmill
    names: under desk treadmill
  dumbbell:
    kind: weights
    names: hand weights
    models: SelectTech, PowerBlock
  kettlebell:
    kind: weights
  barbell:
    kind: weights
    names: olympic bar
  weight plate:
    kind: weights
    names: bumper plate
  medicine ball:
    kind: weights
    names: slam ball

  # Luggage and clothes
  suitcase:
    kind: luggage
    names: trolley case
  cabin bag:
    kind: luggage
    names: carry on, hand luggage, cabin case
  holdall:
    kind: luggage
    names: duffel bag, duffle bag, weekend bag
  suit carrier:
    kind: luggage
    names: garment bag, suit bag
  ride on suitcase:
    kind: suitcase
    names: trunki
  travel accessory:
    names: travel gear
  fashion accessory:
  luggage scales:
    kind: travel accessory
    jobs: weigh luggage
  packing cubes:
    kind: travel accessory
  travel pillow:
    kind: travel accessory
    names: neck pillow
  dress:
    kind: clothing
    names: frock
  suit:
    kind: clothing
    jobs: attend wedding, attend interview
  jacket:
    kind: clothing
  coat:
    kind: clothing
    names: overcoat
  waistcoat:
    kind: clothing
  kilt:
    kind: clothing
    names: highland outfit
  sari:
    kind: clothing
    names: saree
  lehenga:
    kind: clothing
  sherwani:
    kind: clothing
  kimono:
    kind: clothing
  jumpsuit:
    kind: clothing
  graduation gown:
    kind: clothing
    names: cap and gown, academic gown
  maternity clothes:
    kind: clothing
    names: maternity wear
  christening gown:
    kind: clothing
    names: baptism gown
  shoes:
    kind: clothing
    names: footwear
  wedding dress:
    kind: dress
    names: bridal gown, wedding gown
    jobs: get married
  bridesmaid dress:
    kind: dress
  evening dress:
    kind: dress
    names: evening gown, ball gown, formal dress
  prom dress:
    kind: dress
  cocktail dress:
    kind: dress
  dinner suit:
    kind: suit
    names: tuxedo, tux, dinner jacket, black tie suit
  morning suit:
    kind: suit
    names: morning coat
  blazer:
    kind: jacket
  leather jacket:
    kind: jacket
  high heels:
    kind: shoes
    names: heels, stilettos
    models: Louboutin, Jimmy Choo
  hat:
    kind: fashion accessory
  fascinator:
    kind: fashion accessory
    names: hatinator
    jobs: attend races
  handbag:
    kind: fashion accessory
    names: purse
  clutch bag:
    kind: fashion accessory
    names: evening bag
  jewellery:
    kind: fashion accessory
    names: jewelry
  wristwatch:
    kind: fashion accessory
    models: Rolex
  veil:
    kind: fashion accessory
    names: bridal veil, wedding veil
  bow tie:
    kind: fashion accessory
  sunglasses:
    kind: fashion accessory
    models: Ray-Ban
  umbrella:
    kind: fashion accessory
    names: brolly
  top hat:
    kind: hat
  necklace:
    kind: jewellery
  earrings:
    kind: jewellery
  tiara:
    kind: jewellery
  cufflinks:
    kind: jewellery

  # Arts and crafts
  vinyl cutter:
    kind: craft equipment
    names: craft cutter, cutting plotter, craft cutting machine
    models: Cricut, Silhouette Cameo, ScanNCut
    jobs: cut vinyl, make stickers
  die cutting machine:
    kind: craft equipment
    names: die cutter
    models: Sizzix, Cuttlebug
    jobs: make cards
  heat press:
    kind: craft equipment
    names: t shirt press
    models: EasyPress, Cricut EasyPress
    jobs: print t-shirts
  mug press:
    kind: craft equipment
    jobs: print mugs
  screen printing kit:
    kind: craft equipment
    names: silk screen
    jobs: print t-shirts
  printing press:
    kind: craft equipment
    names: etching press
    models: Adana
    jobs: make prints
  lino cutting kit:
    kind: craft equipment
    names: linocut kit
  badge maker:
    kind: craft equipment
    names: button maker, badge machine, badge press
    jobs: make badges
  airbrush:
    kind: craft equipment
    models: Iwata
    jobs: paint models
  easel:
    kind: craft equipment
    names: artist easel, display easel
    jobs: paint picture, display sign
  tracing light box:
    kind: craft equipment
    names: light pad, light box
    jobs: trace drawings
  drawing board:
    kind: craft equipment
    names: drafting table
  mount cutter:
    kind: craft equipment
    names: mat cutter
    jobs: frame pictures
  pottery wheel:
    kind: craft equipment
    names: potters wheel
    models: Shimpo
    jobs: throw pots, make pottery
  kiln:
    kind: craft equipment
    names: pottery kiln
    jobs: fire pottery
  spinning wheel:
    kind: craft equipment
    jobs: spin wool
  loom:
    kind: craft equipment
    names: weaving loom
    jobs: weave cloth
  drum carder:
    kind: craft equipment
  wool winder:
    kind: craft equipment
    names: yarn winder, ball winder
  knitting needles:
    kind: craft equipment
  crochet hook:
    kind: craft equipment
  embroidery hoop:
    kind: craft equipment
    names: embroidery frame
  tufting gun:
    kind: craft equipment
    jobs: make rug
  pyrography pen:
    kind: craft equipment
    names: wood burning pen, pyrography kit
  leatherworking kit:
    kind: craft equipment
    names: leather tools
  leather punch:
    kind: craft equipment
  jewellery making kit:
    kind: craft equipment
    names: jewellers tools
  candle making kit:
    kind: craft equipment
    names: wax melter
    jobs: make candles
  rock tumbler:
    kind: craft equipment
    names: stone polisher
    jobs: polish stones
  flower press:
    kind: craft equipment
  calligraphy set:
    kind: craft equipment
  wax seal kit:
    kind: craft equipment
    names: wax seal stamp
  bookbinding kit:
    kind: craft equipment
    names: book press
  vacuum former:
    kind: craft equipment
    models: FormBox
  microscope:
    kind: craft equipment

  # Pets and smallholding
  pet carrier:
    kind: pet equipment
    names: cat carrier, dog carrier, cat basket
    jobs: visit vet, transport cat
  dog crate:
    kind: pet equipment
    names: dog cage, puppy crate
    jobs: train puppy
  puppy pen:
    kind: pet equipment
    names: pet playpen, dog pen
  dog ramp:
    kind: pet equipment
    names: pet ramp
  dog bed:
    kind: pet equipment
    names: pet bed
  pet stroller:
    kind: pet equipment
    names: dog buggy, dog pram, dog stroller
  dog clippers:
    kind: pet equipment
    names: pet clippers, dog grooming kit
    jobs: groom dog
  dog dryer:
    kind: pet equipment
    names: pet dryer, dog blaster
  grooming table:
    kind: pet equipment
  whelping box:
    kind: pet equipment
  kennel:
    kind: pet equipment
    names: dog house
  hutch:
    kind: pet equipment
    names: rabbit hutch
  pet cage:
    kind: pet equipment
    names: hamster cage
  bird cage:
    kind: pet equipment
  cat tree:
    kind: pet equipment
    names: scratching post
  cat trap:
    kind: pet equipment
  pet feeder:
    kind: pet equipment
    names: automatic feeder, cat feeder
    jobs: feed cat
  pet camera:
    kind: pet equipment
    models: Furbo
  fish tank:
    kind: pet equipment
    names: aquarium
    models: Fluval, Juwel, biOrb
  vivarium:
    kind: pet equipment
    names: reptile tank, terrarium
  egg incubator:
    kind: pet equipment
    names: incubator
    models: Brinsea
    jobs: hatch eggs
  chick brooder:
    kind: pet equipment
    names: brooder
  chicken coop:
    kind: pet equipment
    names: hen house
    models: Eglu
  horse clippers:
    kind: pet equipment
    jobs: clip horse
  honey extractor:
    kind: pet equipment
    names: honey spinner
    jobs: extract honey
  bee suit:
    kind: pet equipment
    names: beekeeping suit
  bee smoker:
    kind: pet equipment

  # Mobility
  wheelchair:
    kind: mobility aid
  mobility scooter:
    kind: mobility aid
    names: disability scooter
    models: Pride Go-Go, Shoprider, Luggie
  knee scooter:
    kind: mobility aid
    names: knee walker
  crutches:
    kind: mobility aid
    names: crutch
    models: iWalk
  walking frame:
    kind: mobility aid
    names: zimmer frame, zimmer
  walking stick:
    kind: mobility aid
    names: walking cane
  wheelchair ramp:
    kind: mobility aid
    names: access ramp, threshold ramp
  orthopaedic boot:
    kind: mobility aid
    names: moon boot, walker boot
    models: Aircast
  rollator:
    kind: walking frame
    names: wheeled walker, rolling walker, wheelie walker
  electric wheelchair:
    kind: wheelchair
    names: powerchair, power wheelchair, powered wheelchair
  transit wheelchair:
    kind: wheelchair
    names: transport chair, travel wheelchair
  self propelled wheelchair:
    kind: wheelchair
  beach wheelchair:
    kind: wheelchair

  # Games, toys and books
  board game:
    kind: tabletop game
    models: Monopoly, Scrabble, Catan, Cluedo, Ticket to Ride, Carcassonne, Trivial Pursuit, Pictionary, Gloomhaven, Codenames, Dixit
  card game:
    kind: tabletop game
    models: Cards Against Humanity, Exploding Kittens, Dobble
  role playing game:
    kind: tabletop game
    models: Dungeons & Dragons
  jigsaw puzzle:
    kind: tabletop game
    names: puzzle
  mahjong set:
    kind: tabletop game
    names: mahjong
  dominoes:
    kind: tabletop game
  chess set:
    kind: board game
    names: chess, chess board
  backgammon:
    kind: board game
  carrom board:
    kind: board game
    names: carrom
  building bricks:
    kind: toy
    names: lego, building blocks
    models: Duplo, Mega Bloks
  magnetic tiles:
    kind: toy
    models: Magna-Tiles, Connetix
  train set:
    kind: toy
    names: model railway
    models: Hornby
  slot car set:
    kind: toy
    names: scalextric
  remote control car:
    kind: toy
    names: rc car, radio controlled car
    models: Traxxas
  ride on toy:
    kind: toy
    names: ride on car
    models: Cozy Coupe
  dolls house:
    kind: toy
  play kitchen:
    kind: toy
    names: toy kitchen
  rocking horse:
    kind: toy
  marble run:
    kind: toy
    models: GraviTrax
  robot toy:
    kind: toy
    names: coding robot
    models: Sphero, Mindstorms
  climbing triangle:
    kind: toy
    names: pikler triangle
  juggling set:
    kind: toy
    names: juggling balls, circus skills kit
  textbook:
    kind: book
  guidebook:
    kind: book
    names: travel guide
    models: Lonely Planet
  cookbook:
    kind: book
    names: recipe book
  repair manual:
    kind: book
    names: workshop manual
    models: Haynes Manual

  # Words that follow a thing's name and make it another thing
  adapter:
    kind: accessory
    names: adaptor
  attachment:
    kind: accessory
  bag:
    kind: accessory
  battery:
    kind: accessory
    names: battery pack
  blade:
    kind: accessory
  bracket:
    kind: accessory
  cable:
    kind: accessory
    names: lead, cord
  cage:
    kind: accessory
  cap:
    kind: accessory
  case:
    kind: accessory
    names: carry case
  charger:
    kind: accessory
    names: battery charger
  controller:
    kind: accessory
  converter:
    kind: accessory
  cover:
    kind: accessory
  dock:
    kind: accessory
  filter:
    kind: accessory
  gloves:
    kind: accessory
  goggles:
    kind: accessory
  handle:
    kind: accessory
  harness:
    kind: accessory
  helmet:
    kind: accessory
  holder:
    kind: accessory
  liner:
    kind: accessory
  lock:
    kind: accessory
    names: padlock
  mat:
    kind: accessory
  mount:
    kind: accessory
  net:
    kind: accessory
  nozzle:
    kind: accessory
  pedal:
    kind: accessory
  pole:
    kind: accessory
  pouch:
    kind: accessory
  power supply:
    kind: accessory
    names: mains adapter, power adapter, ac adapter, psu
  protector:
    kind: accessory
  pump:
    kind: accessory
    names: air pump, inflator
  rack:
    kind: accessory
  receiver:
    kind: accessory
  remote:
    kind: accessory
    names: remote control
  rope:
    kind: accessory
  sharpener:
    kind: accessory
  sleeve:
    kind: accessory
  spare part:
    kind: accessory
  stand:
    kind: accessory
  strap:
    kind: accessory
  transmitter:
    kind: accessory
  tray:
    kind: accessory
  tyre:
    kind: accessory
    names: tire
  wheel:
    kind: accessory
