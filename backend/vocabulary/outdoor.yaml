outdoor:
  # Broad kinds
  outdoor gear:
    names: outdoor equipment
    models: Berghaus, North Face, Quechua, Forclaz, Alpkit, Rab, Mammut, Arc'teryx, Fjallraven
  sports equipment:
    names: sports gear, sporting goods
    models: Slazenger
  camping gear:
    kind: outdoor gear
    names: camping equipment, camping kit
    models: Vango, Coleman, Outwell, Kampa, Eurohike, Hi Gear, Easy Camp, Robens, MSR, OEX, Naturehike, OZtrail, Sea to Summit
    jobs: go camping
  hiking gear:
    kind: outdoor gear
    names: hiking equipment, trekking gear
    jobs: go hiking
  climbing gear:
    kind: outdoor gear
    names: climbing equipment, mountaineering gear
    models: Petzl, DMM, Edelrid
    jobs: go climbing
  snow gear:
    kind: outdoor gear
    names: winter sports gear, ski gear, ski equipment
    models: Rossignol
  play equipment:
    kind: outdoor gear
    names: garden toy, outdoor toy
    models: TP Toys
    jobs: entertain children

  # Camping
  tent:
    kind: camping gear
    names: camping tent
    models: Hilleberg, Terra Nova, Zempire, Oztent
    jobs: sleep outdoors, camp at festival, go camping
  awning:
    kind: camping gear
    names: caravan awning, campervan awning, drive away awning
  camping tarp:
    kind: camping gear
    names: tarp, basha, tarp shelter
  beach shelter:
    kind: camping gear
    names: beach tent, sun shelter, beach cabana
    models: CoolCabana
  windbreak:
    kind: camping gear
  groundsheet:
    kind: camping gear
    names: tent footprint
  tent peg:
    kind: camping gear
    names: tent stake
  tent pole:
    kind: camping gear
  tent carpet:
    kind: camping gear
  guy rope:
    kind: camping gear
    names: guy line
  bivvy bag:
    kind: camping gear
    names: bivy sack, bivi bag
  camping swag:
    kind: camping gear
    names: swag
  sleeping bag:
    kind: camping gear
    models: Snugpak
    jobs: sleep outdoors
  sleeping bag liner:
    kind: camping gear
  sleeping mat:
    kind: camping gear
    names: sleeping pad, camping mat, roll mat, self inflating mat, camping mattress
    models: Therm-a-Rest, Exped, NeoAir
  hammock:
    kind: camping gear
  hammock stand:
    kind: camping gear
  mosquito net:
    kind: camping gear
  camping stove:
    kind: camping gear
    names: camp stove, camping cooker, portable stove, stove, gas stove
    models: Jetboil, Trangia, Campingaz, PocketRocket, Primus, Cadac, BioLite
    jobs: cook outdoors, boil water
  tent stove:
    kind: camping gear
    names: wood burning tent stove
    models: Frontier Stove
    jobs: heat tent
  camping cookware:
    kind: camping gear
    names: mess kit, camping cook set
  mess tin:
    kind: camping cookware
  billy can:
    kind: camping cookware
  camping kettle:
    kind: camping gear
    names: kelly kettle, storm kettle
  camp kitchen:
    kind: camping gear
    names: camping kitchen
  gas bottle:
    kind: camping gear
    names: gas cylinder, propane tank
  cool box:
    kind: camping gear
    names: cooler, esky, ice chest, cooler box, chilly bin, ice box
    models: Yeti Tundra, Coleman Xtreme, Igloo MaxCold
    jobs: keep food cold, chill drinks
  cool bag:
    kind: camping gear
    names: cooler bag
  camping fridge:
    kind: camping gear, fridge
    names: car fridge, portable fridge, 12v fridge
    models: Dometic CFX, Engel, Waeco, Alpicool
    jobs: keep food cold
  water carrier:
    kind: camping gear
    names: water container
    models: Aquaroll
  camping toilet:
    kind: camping gear
    names: portable toilet, chemical toilet
    models: Porta Potti, Thetford
  camping shower:
    kind: camping gear
    names: solar shower, portable shower
  electric hook up:
    kind: camping gear
    names: hook up cable, mains hook up
  camping lantern:
    kind: camping gear
    names: lantern, camping light, camping lamp
    jobs: light tent
  torch:
    kind: camping gear
    names: flashlight
    models: Maglite, Ledlenser, Olight
  festival trolley:
    kind: camping gear
    names: folding wagon, camping trolley, beach cart, beach wagon, trolley
    jobs: carry camping gear
  picnic basket:
    kind: camping gear
    names: picnic hamper, picnic set
  picnic blanket:
    kind: camping gear
    names: picnic rug
  vacuum flask:
    kind: camping gear
    names: thermos, flask
  head torch:
    kind: torch
    names: headlamp
  camping chair:
    kind: camping gear, chair
    names: camp chair, folding camping chair
    models: Helinox
  beach chair:
    kind: camping gear, chair
  camping table:
    kind: camping gear, table
    names: camp table
  camp bed:
    kind: camping gear, guest bed
    names: camping bed, camping cot, camp stretcher
  family tent:
    kind: tent
  backpacking tent:
    kind: tent
    names: hiking tent, trekking tent
    models: MSR Hubba, MSR Elixir, Vango Banshee, Copper Spur
    jobs: go wild camping
  pop up tent:
    kind: tent
    names: instant tent
    models: Quechua 2 Seconds
  bell tent:
    kind: tent
    names: glamping tent
    jobs: go glamping
  air tent:
    kind: tent
    names: inflatable tent
    models: AirBeam
  dome tent:
    kind: tent
  tunnel tent:
    kind: tent
  tipi:
    kind: tent
    names: teepee, tepee
    models: Tentipi
  yurt:
    kind: tent
  roof tent:
    kind: tent
    names: rooftop tent
    models: TentBox, iKamper
  toilet tent:
    kind: tent
    names: shower tent, utility tent

  # Hiking and nature
  rucksack:
    kind: hiking gear
    names: backpack, hiking pack, hiking backpack
    models: Osprey, Deuter, Lowe Alpine
    jobs: go backpacking
  walking pole:
    kind: hiking gear
    names: trekking pole, hiking pole, hiking stick
    models: Leki
  walking boots:
    kind: hiking gear
    names: hiking boots, hiking shoes, walking shoes
    models: Meindl, Merrell
  gaiters:
    kind: hiking gear
  waterproof jacket:
    kind: hiking gear
    names: rain jacket, raincoat, cagoule
  waterproof trousers:
    kind: hiking gear
    names: rain pants, overtrousers
  down jacket:
    kind: hiking gear
    names: puffer jacket
  compass:
    kind: hiking gear
  walking map:
    kind: hiking gear
    names: hiking map, ordnance survey map, os map
  handheld gps:
    kind: hiking gear
    names: hiking gps, gps
    models: eTrex, GPSMAP, Garmin Oregon
  locator beacon:
    kind: hiking gear
    names: personal locator beacon, plb
  satellite messenger:
    kind: hiking gear
    models: inReach, Zoleo
  water filter:
    kind: hiking gear
    names: water purifier
    models: LifeStraw, Katadyn, Sawyer Squeeze
    jobs: purify water
  bear canister:
    kind: hiking gear
  pocket knife:
    kind: hiking gear
    names: penknife, swiss army knife
    models: Leatherman, Opinel
  daypack:
    kind: rucksack
    names: day sack
  hydration pack:
    kind: rucksack
    names: camelbak, running vest
  binoculars:
    kind: outdoor gear
    names: field glasses
    models: Opticron, Nikon Monarch, Nikon Prostaff, Nikon Aculon
    jobs: watch birds, go on safari
  monocular:
    kind: outdoor gear
  spotting scope:
    kind: outdoor gear
    names: field scope
    jobs: watch birds
  telescope:
    kind: outdoor gear
    models: Celestron, Sky-Watcher, Meade, Dobsonian, Seestar
    jobs: see stars, watch planets, go stargazing
  night vision scope:
    kind: outdoor gear
    names: night vision, night vision goggles
  bat detector:
    kind: outdoor gear
    jobs: detect bats
  wildlife hide:
    kind: outdoor gear
    names: bird hide, photography hide
  metal detector:
    kind: outdoor gear
    models: Minelab, Garrett Ace, XP Deus, Nokta
    jobs: find lost ring, hunt treasure
  gold pan:
    kind: outdoor gear

  # Climbing
  climbing harness:
    kind: climbing gear
  climbing rope:
    kind: climbing gear
  climbing shoes:
    kind: climbing gear
    names: rock shoes
  climbing helmet:
    kind: climbing gear
  belay device:
    kind: climbing gear
    models: GriGri
  carabiner:
    kind: climbing gear
    names: karabiner
  quickdraw:
    kind: climbing gear
  trad rack:
    kind: climbing gear
  climbing cam:
    kind: climbing gear
  climbing nuts:
    kind: climbing gear
  bouldering mat:
    kind: climbing gear
    names: crash pad, bouldering pad
    jobs: go bouldering
  chalk bag:
    kind: climbing gear
  ice axe:
    kind: climbing gear
    names: ice tool
  crampons:
    kind: climbing gear
    models: Grivel
  via ferrata set:
    kind: climbing gear
    names: via ferrata lanyard
  hangboard:
    kind: climbing gear
    names: fingerboard
  portaledge:
    kind: climbing gear

  # Snow and ice
  skis:
    kind: snow gear
    names: snow skis
    models: Volkl, Dynastar
    jobs: go skiing
  ski boots:
    kind: snow gear
  ski pole:
    kind: snow gear
  ski helmet:
    kind: snow gear
    names: snowboard helmet, snow helmet
  ski goggles:
    kind: snow gear
    names: snow goggles, snowboard goggles
  ski jacket:
    kind: snow gear
    names: snowboard jacket, snow jacket
  ski trousers:
    kind: snow gear
    names: salopettes, ski pants, snow pants
  ski suit:
    kind: snow gear
    names: snowsuit
  ski gloves:
    kind: snow gear
  ski bag:
    kind: snow gear
  snowboard:
    kind: snow gear
    models: Burton Custom, Lib Tech
    jobs: go snowboarding
  snowboard boots:
    kind: snow gear
  snowboard bindings:
    kind: snow gear
  snowboard bag:
    kind: snow gear
  snow boots:
    kind: snow gear
  snowshoes:
    kind: snow gear
  ice grips:
    kind: snow gear
    names: microspikes
    models: Yaktrax
  sledge:
    kind: snow gear
    names: sled, toboggan
    jobs: go sledging
  snow tube:
    kind: snow gear
  ice skates:
    kind: snow gear
    names: figure skates
    jobs: go ice skating
  avalanche transceiver:
    kind: snow gear
    names: avalanche beacon
    models: Barryvox
  avalanche probe:
    kind: snow gear
  ski waxing iron:
    kind: snow gear
    names: ski tuning kit
    jobs: wax skis
  touring skis:
    kind: skis
    names: backcountry skis
  cross country skis:
    kind: skis
    names: nordic skis
  splitboard:
    kind: snowboard

  # Cooking and fires
  barbecue:
    kind: outdoor gear
    names: bbq, barbeque, grill, bbq grill, barbecue grill
    models: Weber, Char-Broil, Broil King, Landmann
    jobs: grill burgers, cook outdoors
  meat smoker:
    kind: outdoor gear
    names: smoker, bbq smoker, food smoker
    models: ProQ, Smokey Mountain
    jobs: smoke meat, smoke fish
  pizza oven:
    kind: outdoor gear
    models: Ooni, Uuni, Gozney, Roccbox
    jobs: make pizza, bake pizza
  pizza peel:
    kind: outdoor gear
  chimney starter:
    kind: outdoor gear
    names: charcoal starter
  barbecue tools:
    kind: outdoor gear
    names: bbq tools, bbq utensils
  fire pit:
    kind: outdoor gear
    names: fire bowl, brazier
    models: Solo Stove
    jobs: have campfire, toast marshmallows
  chiminea:
    kind: outdoor gear
    names: chimenea
  gas barbecue:
    kind: barbecue
    names: gas bbq, gas grill
    models: Weber Q, Weber Spirit, Weber Genesis
  charcoal barbecue:
    kind: barbecue
    names: charcoal bbq, charcoal grill, kettle bbq, kettle barbecue
    models: Weber Kettle, Master-Touch
  portable barbecue:
    kind: barbecue
    names: portable bbq, portable grill
    models: Smokey Joe, LotusGrill
  kamado:
    kind: barbecue
    names: ceramic bbq, kamado grill
    models: Big Green Egg
  pellet grill:
    kind: barbecue
    models: Traeger

  # Garden play
  trampoline:
    kind: play equipment
    models: Springfree, Jumpking, Vuly
  climbing frame:
    kind: play equipment
    names: jungle gym
  garden swing:
    kind: play equipment
    names: swing set, swing
  garden slide:
    kind: play equipment
    names: kids slide, childrens slide, slide
  playhouse:
    kind: play equipment
    names: wendy house, cubby house
  play tent:
    kind: play equipment
  play tunnel:
    kind: play equipment
  sandpit:
    kind: play equipment
    names: sandbox
  seesaw:
    kind: play equipment
    names: teeter totter
  mud kitchen:
    kind: play equipment
  water table:
    kind: play equipment
    names: sand and water table
  kite:
    kind: play equipment
    names: stunt kite
  pogo stick:
    kind: play equipment
  space hopper:
    kind: play equipment
  slackline:
    kind: play equipment
  zip line:
    kind: play equipment
    names: zip wire, flying fox
  swingball:
    kind: play equipment
    names: totem tennis
  frisbee:
    kind: play equipment
    names: flying disc
    models: Aerobie
  hula hoop:
    kind: play equipment
  pedal go kart:
    kind: play equipment
    names: go kart

  # Sports
  racket:
    kind: sports equipment
    names: racquet
    models: Babolat, Yonex
  tennis net:
    kind: sports equipment
  tennis ball machine:
    kind: sports equipment
    names: ball machine
    models: Slinger Bag
    jobs: practise tennis
  badminton net:
    kind: sports equipment
    names: badminton set
    jobs: play badminton
  volleyball net:
    kind: sports equipment
    names: volleyball set
    jobs: play volleyball
  volleyball:
    kind: sports equipment
  roundnet:
    kind: sports equipment
    names: spikeball
  table tennis table:
    kind: sports equipment
    names: ping pong table
    models: Cornilleau
    jobs: play table tennis, play ping pong
  table tennis bat:
    kind: sports equipment
    names: ping pong paddle, ping pong bat
  football:
    kind: sports equipment
    names: soccer ball
    jobs: play football
  football goal:
    kind: sports equipment
    names: soccer goal, goal posts
    models: Samba Goal
    jobs: play football
  football boots:
    kind: sports equipment
    names: soccer cleats
  rebounder net:
    kind: sports equipment
  training cone:
    kind: sports equipment
    names: marker cone
  agility ladder:
    kind: sports equipment
    names: speed ladder
  sports bibs:
    kind: sports equipment
    names: training bibs
  rugby ball:
    kind: sports equipment
  tackle bag:
    kind: sports equipment
    names: tackle shield
  basketball:
    kind: sports equipment
  basketball hoop:
    kind: sports equipment
    names: basketball stand, basketball net, basketball ring
    jobs: play basketball
  netball post:
    kind: sports equipment
    names: netball hoop
  cricket set:
    kind: sports equipment
    names: cricket kit
    jobs: play cricket
  cricket bat:
    kind: sports equipment
    models: Gray-Nicolls
    jobs: play cricket
  cricket pads:
    kind: sports equipment
    names: batting pads
  cricket helmet:
    kind: sports equipment
  bowling machine:
    kind: sports equipment
    names: pitching machine
  rounders set:
    kind: sports equipment
    names: rounders bat
    jobs: play rounders
  baseball bat:
    kind: sports equipment
  baseball glove:
    kind: sports equipment
    names: baseball mitt
  hockey stick:
    kind: sports equipment
    jobs: play hockey
  lacrosse stick:
    kind: sports equipment
  golf club:
    kind: sports equipment
    names: golf set
    models: 'Callaway, TaylorMade, Titleist, Ping G#'
    jobs: play golf
  golf bag:
    kind: sports equipment
  golf travel bag:
    kind: sports equipment
    names: golf flight bag
  golf trolley:
    kind: sports equipment
    names: golf push cart
    models: Motocaddy, PowaKaddy
  golf rangefinder:
    kind: sports equipment
  golf net:
    kind: sports equipment
    names: golf practice net
  launch monitor:
    kind: sports equipment
    names: golf simulator
    models: SkyTrak, TrackMan, Mevo Plus
  disc golf set:
    kind: sports equipment
    names: disc golf basket
  lawn bowls:
    kind: sports equipment
  archery set:
    kind: sports equipment
    names: bow and arrow, archery bow, recurve bow
  archery target:
    kind: sports equipment
  skateboard:
    kind: sports equipment
    models: Penny Board
  roller skates:
    kind: sports equipment
    names: quad skates
  inline skates:
    kind: sports equipment
    names: rollerblades
  skate ramp:
    kind: sports equipment
  skate pads:
    kind: sports equipment
  riding hat:
    kind: sports equipment
    names: riding helmet
  horse saddle:
    kind: sports equipment
    names: riding saddle
  fencing mask:
    kind: sports equipment
  stopwatch:
    kind: sports equipment
    jobs: time race
  scoreboard:
    kind: sports equipment
  power kite:
    kind: sports equipment
    names: traction kite
    models: Flexifoil
  mountainboard:
    kind: sports equipment
  longboard:
    kind: skateboard
    names: longboard skateboard
  tennis racket:
    kind: racket
    names: tennis racquet
    jobs: play tennis
  badminton racket:
    kind: racket
    names: badminton racquet
    jobs: play badminton
  squash racket:
    kind: racket
    names: squash racquet
    jobs: play squash
  padel racket:
    kind: racket
    names: padel bat
    jobs: play padel
  pickleball paddle:
    kind: racket
    names: pickleball set
    jobs: play pickleball
  golf driver:
    kind: golf club
  putter:
    kind: golf club
    names: golf putter
    models: Scotty Cameron
  golf iron:
    kind: golf club
