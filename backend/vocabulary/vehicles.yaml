vehicles:
  # Broad kinds
  vehicle:
  bike accessory:
    names: cycling gear, cycling accessory
    models: Topeak
  car accessory:
    names: vehicle accessory
    models: Thule

  # Bikes
  bike:
    kind: vehicle
    names: bicycle, cycle, pushbike, pedal bike
    models: Raleigh, Cannondale, Boardman, Carrera, Btwin, Bianchi, Pinarello, Orbea, Ridgeback, Dawes, Ribble, Whyte, Merida, Cervelo, Colnago, Marin, Specialized
    jobs: go cycling, ride to work
  tricycle:
    kind: vehicle
    names: trike
  unicycle:
    kind: vehicle
  pedicab:
    kind: vehicle
    names: rickshaw
  mountain bike:
    kind: bike
    names: mtb, mountain bicycle
    models: Rockhopper, Stumpjumper, Trek Marlin, Trek Fuel, Giant Talon, Giant Trance, Rockrider, Voodoo Bizango, Canyon Spectral, Scott Scale, Scott Spark, Cube Aim, Carrera Vengeance
    jobs: ride trails
  hardtail:
    kind: mountain bike
    names: hardtail mountain bike
  full suspension bike:
    kind: mountain bike
    names: full suspension mountain bike
  road bike:
    kind: bike
    names: racing bike, road bicycle
    models: 'Specialized Allez, Specialized Tarmac, Specialized Roubaix, Domane, Emonda, Madone, Giant Defy, Giant TCR, Giant Contend, CAAD#, Cannondale Synapse, Endurace, Triban, Van Rysel'
    jobs: ride sportive
  hybrid bike:
    kind: bike
    names: hybrid bicycle, commuter bike
    models: Sirrus, Trek FX, Giant Escape, Carrera Subway, Cannondale Quick
  city bike:
    kind: bike
    names: dutch bike, town bike
    models: Pashley, Elops, Tokyobike
  gravel bike:
    kind: bike
    models: Specialized Diverge, Topstone, Canyon Grail, Trek Checkpoint, Croix de Fer
    jobs: go bikepacking
  cyclocross bike:
    kind: bike
    names: cx bike
  touring bike:
    kind: bike
    names: touring bicycle
    models: Dawes Galaxy, Long Haul Trucker
  folding bike:
    kind: bike
    names: folding bicycle, fold up bike, foldable bike
    models: Brompton, Dahon, Tern Link
  electric bike:
    kind: bike
    names: ebike, electric bicycle, pedelec
    models: VanMoof, Rad Power, Haibike, Gocycle, Turbo Vado, Turbo Levo, Fiido, Riese & Muller
  cargo bike:
    kind: bike
    names: bakfiets, box bike
    models: Urban Arrow, Babboe, Tern GSD, Bullitt, RadWagon, Christiania
    jobs: carry children
  tandem:
    kind: bike
    names: tandem bike, tandem bicycle
  bmx:
    kind: bike
    names: bmx bike
  kids bike:
    kind: bike
    names: childrens bike, childs bike, junior bike
    models: 'Islabikes, Frog #, Woom'
  fixie:
    kind: bike
    names: fixed gear bike
  single speed bike:
    kind: bike
  track bike:
    kind: bike
  time trial bike:
    kind: bike
    names: triathlon bike, tt bike
    jobs: race triathlon
  fat bike:
    kind: bike
  cruiser bike:
    kind: bike
    names: beach cruiser
  recumbent bike:
    kind: bike
    names: recumbent
  balance bike:
    kind: kids bike
    models: Strider
  bike helmet:
    kind: bike accessory
    names: cycle helmet, cycling helmet, bicycle helmet
  bike lock:
    kind: bike accessory
    names: bicycle lock, d lock, u lock
    models: Kryptonite, Hiplok, Litelok
  bike pump:
    kind: bike accessory
    names: bicycle pump, track pump
    models: Joe Blow
    jobs: pump up tyres
  bike light:
    kind: bike accessory
    names: bicycle light, cycle light
    models: Cateye
  pannier:
    kind: bike accessory
    names: pannier bag, bike pannier
    models: Ortlieb
  pannier rack:
    kind: bike accessory
  bikepacking bag:
    kind: bike accessory
    names: frame bag, saddle bag, handlebar bag
    models: Apidura, Restrap
  bike basket:
    kind: bike accessory
  child bike seat:
    kind: bike accessory
    names: bike child seat, baby bike seat, kids bike seat
    models: Hamax, Thule Yepp, WeeRide
    jobs: cycle with toddler
  bike trailer:
    kind: bike accessory
    names: bicycle trailer, cycle trailer
    models: Burley, Croozer, Thule Chariot
    jobs: cycle with children
  tag along:
    kind: bike accessory
    names: trailer bike, tag along bike
    models: Trail-Gator, FollowMe Tandem
  bike box:
    kind: bike accessory
    names: bike travel case, bike bag, bike travel bag, bike case
    models: BikeBox Alan, Scicon, Evoc
    jobs: fly with bike
  bike computer:
    kind: bike accessory
    names: cycling computer, bike gps
    models: Garmin Edge, Wahoo Elemnt
  cycling shoes:
    kind: bike accessory
  bike wheel:
    kind: bike accessory
    names: wheelset
  bike cover:
    kind: bike accessory

  # Scooters and motorbikes
  scooter:
    kind: vehicle
  electric skateboard:
    kind: skateboard
    names: e skateboard
    models: Boosted Board, Onewheel
  hoverboard:
    kind: vehicle
    names: self balancing scooter, segway, swegway
  electric unicycle:
    kind: vehicle
  motorbike:
    kind: vehicle
    names: motorcycle
    models: 'Harley-Davidson, Ducati, Royal Enfield, Triumph Bonneville, Kawasaki Ninja, Honda CB#, Honda CBR, Yamaha MT, Yamaha YBR, KTM, Aprilia'
  quad bike:
    kind: vehicle
    names: atv, four wheeler
  golf buggy:
    kind: vehicle
    names: golf cart
  snowmobile:
    kind: vehicle
    names: skidoo
  electric scooter:
    kind: scooter
    names: e scooter
    models: Ninebot, Xiaomi M365, Pure Air
  kick scooter:
    kind: scooter
    names: push scooter
    models: Mini Micro, Maxi Micro
  moped:
    kind: scooter
    names: motor scooter
    models: Vespa, Lambretta, Piaggio, Honda PCX, Yamaha NMAX
  dirt bike:
    kind: motorbike
    names: motocross bike, pit bike
  motorbike gear:
    names: motorcycle gear
    models: Alpinestars, Dainese
  motorbike helmet:
    kind: motorbike gear
    names: motorcycle helmet, crash helmet
    models: Shoei, Arai
  motorbike jacket:
    kind: motorbike gear
    names: motorcycle jacket
  motorbike luggage:
    kind: motorbike gear
    names: motorcycle luggage, motorcycle pannier, tank bag
    models: Givi, Kriega

  # Cars and vans
  car:
    kind: vehicle
    names: automobile, motor car
    models: Toyota, BMW, Audi, Mercedes, Volkswagen, Vauxhall, Nissan, Kia, Skoda, Mazda, Volvo, Renault, Citroen, Fiat, Lexus, Subaru, Ford, Peugeot, VW
    jobs: take road trip
  van:
    kind: vehicle
    names: panel van, cargo van
    models: Ford Transit, Transit Custom, Mercedes Sprinter, Mercedes Vito, Vivaro, Renault Trafic, Renault Master, Berlingo, Kangoo, VW Transporter, VW Caddy, VW Crafter, Peugeot Boxer, Ducato, HiAce
    jobs: move house, move sofa, move furniture, collect furniture
  pickup truck:
    kind: vehicle
    names: ute
    models: Hilux, Ford Ranger, Navara, Mitsubishi L200, Ford F-150, Amarok
    jobs: haul load
  lorry:
    kind: vehicle
    names: truck
  minibus:
    kind: vehicle
    names: passenger van
    jobs: carry team
  campervan:
    kind: vehicle
    names: camper
    models: VW California, Mazda Bongo, Westfalia
    jobs: take road trip
  motorhome:
    kind: vehicle
    names: rv
    models: Winnebago, Hymer, Auto-Trail
    jobs: take road trip
  caravan:
    kind: vehicle
    names: travel trailer, touring caravan
    models: Airstream, Elddis, Eriba
  horsebox:
    kind: vehicle
    names: horse lorry
    jobs: transport horse
  food truck:
    kind: vehicle
    names: catering van
  hatchback:
    kind: car
    models: Ford Fiesta, Ford Focus, VW Golf, Volkswagen Golf, VW Polo, Corsa, Vauxhall Astra, Yaris, Clio, Micra, Fiat 500, Mini Cooper, Honda Jazz, Honda Civic
  saloon car:
    kind: car
    names: sedan
  estate car:
    kind: car
    names: station wagon
  suv:
    kind: car
    names: four wheel drive, 4wd
    models: Land Rover, Range Rover, Jeep, Qashqai, RAV4, Land Cruiser, Sportage, Tiguan
  people carrier:
    kind: car
    names: minivan, mpv, people mover
    models: Ford Galaxy, Zafira, Touran, Sharan
  convertible car:
    kind: car
    names: cabriolet, roadster
    models: Mazda MX-5
  sports car:
    kind: car
    models: Porsche, Ferrari, Lamborghini, Aston Martin
  electric car:
    kind: car
    models: Tesla, Nissan Leaf, Renault Zoe, Polestar, BMW i3
  classic car:
    kind: car
    names: vintage car
    models: Morris Minor, Jaguar E-Type, MGB
  wedding car:
    kind: car
  limousine:
    kind: car
    names: limo
  luton van:
    kind: van
    names: box van, box truck, moving truck, removal van
  tipper van:
    kind: van
    names: tipper, tipper truck
  refrigerated van:
    kind: van
    names: fridge van, chiller van

  # Trailers
  trailer:
    kind: vehicle
    models: Ifor Williams, Erde, Brenderup, Anssems
    jobs: take rubbish away, haul load
  box trailer:
    kind: trailer
  flatbed trailer:
    kind: trailer
  tipping trailer:
    kind: trailer
    names: tipper trailer, dump trailer
  car transporter:
    kind: trailer
    names: car transporter trailer, car hauler
    jobs: transport car
  motorbike trailer:
    kind: trailer
    names: motorcycle trailer
  boat trailer:
    kind: trailer
    jobs: tow boat
  horse trailer:
    kind: trailer
    names: horse float
    jobs: transport horse
  livestock trailer:
    kind: trailer
  plant trailer:
    kind: trailer
  camping trailer:
    kind: trailer
  trailer tent:
    kind: trailer
    names: folding camper, camper trailer, pop up camper
  fridge trailer:
    kind: trailer
    names: refrigerated trailer

  # Racks and car accessories
  roof box:
    kind: car accessory
    names: car roof box, cargo box, roof pod, car top carrier, rooftop carrier
    models: Thule Motion, Thule Ocean, Thule Force, Thule Touring, Kamei, Hapro
    jobs: carry extra luggage
  roof bag:
    kind: car accessory
    names: rooftop cargo bag
    jobs: carry extra luggage
  roof rack:
    kind: car accessory
    names: roof bars, cross bars
    models: WingBar, SquareBar, Rhino-Rack, HandiRack
    jobs: carry long load
  bike rack:
    kind: car accessory
    names: bike carrier, cycle carrier, bicycle rack, cycle rack, bicycle carrier
    models: Saris Bones, Thule ProRide, Thule FreeRide, Thule OutWay
    jobs: carry bikes, transport bikes
  kayak rack:
    kind: car accessory
    names: kayak carrier, j bars
    models: Hullavator
    jobs: transport kayak
  ski rack:
    kind: car accessory
    names: ski carrier
    models: SnowPack
    jobs: transport skis
  surfboard rack:
    kind: car accessory
    names: surf rack
  ladder rack:
    kind: car accessory
    names: ladder clamp
  towbar box:
    kind: car accessory
    names: hitch cargo carrier
  tow bar:
    kind: car accessory
    names: tow hitch, trailer hitch
  tow rope:
    kind: car accessory
    names: tow strap
    jobs: tow car
  tow dolly:
    kind: car accessory
  towing mirror:
    kind: car accessory
    names: caravan mirror
  trailer board:
    kind: car accessory
    names: trailer light board
  caravan mover:
    kind: car accessory
    names: motor mover
  levelling ramp:
    kind: car accessory
    names: levelling block
  wheel chock:
    kind: car accessory
  wheel clamp:
    kind: car accessory
  hitch lock:
    kind: car accessory
  steering lock:
    kind: car accessory
    names: steering wheel lock
    models: Disklok, Stoplock
  snow chains:
    kind: car accessory
    names: tyre chains, tire chains
    jobs: drive in snow
  snow socks:
    kind: car accessory
    names: tyre socks
    models: AutoSock
    jobs: drive in snow
  recovery tracks:
    kind: car accessory
    names: recovery boards, sand ladder
    models: Maxtrax
  dash cam:
    kind: car accessory
    names: dashboard camera, dash camera
    models: Nextbase, BlackVue
  car cover:
    kind: car accessory
  car seat cover:
    kind: car accessory
  dog guard:
    kind: car accessory
    names: dog barrier
  boot liner:
    kind: car accessory
    names: trunk liner
  ev charging cable:
    kind: car accessory
    names: ev charger, type 2 cable, granny charger
    jobs: charge electric car
  european driving kit:
    kind: car accessory
    names: continental driving kit
    jobs: drive abroad
  warning triangle:
    kind: car accessory
  leisure battery:
    kind: car accessory
    names: deep cycle battery
  car phone holder:
    kind: car accessory
  towbar bike rack:
    kind: bike rack
    names: towbar bike carrier, hitch bike rack
    models: VeloCompact, Thule EasyFold, Atera Strada
