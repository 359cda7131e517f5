water:
  # Broad kinds
  water sports gear:
    names: water sports equipment
    models: Jobe, Gul, O'Neill, Rip Curl
  boat:
    names: watercraft
    jobs: go boating
  fishing gear:
    names: fishing tackle, fishing equipment, angling gear
    models: Daiwa, Abu Garcia, Korda
    jobs: go fishing, catch fish
  pool equipment:
    models: Intex, Bestway
  boat gear:
    kind: water sports gear
    names: boat equipment, boat accessory, marine equipment
  diving gear:
    kind: water sports gear
    names: scuba gear, dive gear, diving equipment
    models: Scubapro, Mares, Cressi, Aqualung, Apeks
    jobs: go diving

  # Paddling
  kayak:
    kind: boat
    models: Pyranha, Sevylor, Itiwit, Perception Pescador, Wilderness Systems, Feelfree
    jobs: go kayaking, paddle river
  canoe:
    kind: boat
    names: canadian canoe, open canoe
    models: Old Town Discovery, Mad River
    jobs: go canoeing, paddle river
  raft:
    kind: boat
    names: inflatable raft
    jobs: go rafting
  packraft:
    kind: raft
    models: Alpacka, Kokopelli
  inflatable kayak:
    kind: kayak
    names: blow up kayak
    models: 'Intex Explorer K2, Intex Challenger K#, Advanced Elements'
  sit on top kayak:
    kind: kayak
    names: sit on top, sit on kayak
  sea kayak:
    kind: kayak
    names: touring kayak
  tandem kayak:
    kind: kayak
    names: double kayak
  fishing kayak:
    kind: kayak
  whitewater kayak:
    kind: kayak
  folding kayak:
    kind: kayak
    models: Oru
  surf ski:
    kind: kayak
  paddleboard:
    kind: water sports gear
    names: sup, stand up paddleboard, sup board, isup
    models: Red Paddle, Aqua Marina, Bluefin Cruise, Aquaplanet
    jobs: go paddleboarding
  paddle:
    kind: water sports gear
  oar:
    kind: water sports gear
  spray deck:
    kind: water sports gear
    names: spray skirt
  kayak trolley:
    kind: water sports gear
    names: kayak cart, canoe trolley
  kayak seat:
    kind: water sports gear
  paddleboard pump:
    kind: water sports gear
    names: sup pump
    jobs: inflate paddleboard
  dry bag:
    kind: water sports gear
    names: dry sack, waterproof bag
    jobs: keep gear dry
  throw line:
    kind: water sports gear
    names: throw bag
  kayak paddle:
    kind: paddle
  canoe paddle:
    kind: paddle
  paddleboard paddle:
    kind: paddle
    names: sup paddle

  # Boards and towed sports
  surfboard:
    kind: water sports gear
    models: Al Merrick, Torq
    jobs: go surfing, learn surfing
  bodyboard:
    kind: water sports gear
    names: boogie board
  skimboard:
    kind: water sports gear
  surf leash:
    kind: water sports gear
    names: surfboard leash, leg rope
  surfboard bag:
    kind: water sports gear
    names: board bag
  windsurfer:
    kind: water sports gear
    names: windsurf board, sailboard, windsurfing board
    jobs: go windsurfing
  windsurf sail:
    kind: water sports gear
    names: windsurfing rig
  kiteboard:
    kind: water sports gear
    names: kitesurf board
    jobs: go kitesurfing
  kitesurfing kite:
    kind: water sports gear
    names: kitesurf kite
    models: Cabrinha
    jobs: go kitesurfing
  kitesurfing harness:
    kind: water sports gear
    names: kite harness
  wing foil:
    kind: water sports gear
    names: wingsurfer
  foil board:
    kind: water sports gear
    names: hydrofoil board
  electric surfboard:
    kind: water sports gear
    names: efoil, jet board
    models: Fliteboard
  wakeboard:
    kind: water sports gear
    models: Hyperlite, Liquid Force
    jobs: go wakeboarding
  kneeboard:
    kind: water sports gear
  water skis:
    kind: water sports gear
    jobs: go water skiing
  towable tube:
    kind: water sports gear
    names: ringo, ski tube, towable
  ski rope:
    kind: water sports gear
    names: wakeboard rope
  foam surfboard:
    kind: surfboard
    names: foamie, softboard, soft top surfboard
  longboard surfboard:
    kind: surfboard
    names: malibu surfboard, longboard
  mini mal:
    kind: surfboard
  shortboard:
    kind: surfboard

  # Boats
  dinghy:
    kind: boat
  rowing boat:
    kind: boat
    names: rowboat
    jobs: row on lake
  sailing boat:
    kind: boat
    names: sailboat
    jobs: go sailing
  motorboat:
    kind: boat
    names: powerboat, speedboat
    models: Bayliner, Sea Ray
  fishing boat:
    kind: boat
    names: tinnie
  narrowboat:
    kind: boat
    names: canal boat
  pontoon boat:
    kind: boat
  pedalo:
    kind: boat
    names: pedal boat
  punt:
    kind: boat
  jet ski:
    kind: boat
    names: personal watercraft
    models: Sea-Doo, WaveRunner
  inflatable boat:
    kind: dinghy
    names: inflatable dinghy, rubber dinghy
    models: Intex Seahawk, Intex Excursion, Honwave
  sailing dinghy:
    kind: dinghy, sailing boat
    models: Laser Pico, RS Feva, RS Tera, ILCA
  yacht:
    kind: sailing boat
    models: Beneteau, Jeanneau
  catamaran:
    kind: sailing boat
    models: Hobie Cat
  rigid inflatable boat:
    kind: motorboat
    names: rib boat, rhib
  cabin cruiser:
    kind: motorboat
  sculling boat:
    kind: rowing boat
    names: scull
  outboard motor:
    kind: boat gear
    names: outboard, outboard engine, boat engine
    models: Tohatsu, Evinrude, Torqeedo, ePropulsion
  trolling motor:
    kind: boat gear
    models: Minn Kota
  anchor:
    kind: boat gear
    names: boat anchor
  boat fender:
    kind: boat gear
  boat hook:
    kind: boat gear
  boat cover:
    kind: boat gear
  boat ladder:
    kind: boat gear
    names: boarding ladder
  bilge pump:
    kind: boat gear
  launching trolley:
    kind: boat gear
    names: dinghy trolley
  marine radio:
    kind: boat gear
    names: vhf radio, marine vhf
    models: Standard Horizon
  chartplotter:
    kind: boat gear
    names: marine gps
    models: Raymarine
  life raft:
    kind: boat gear
  lifebuoy:
    kind: boat gear
    names: life ring
  bosuns chair:
    kind: boat gear

  # Clothing and safety
  life jacket:
    kind: water sports gear
    names: life vest, buoyancy aid, pfd, personal flotation device
    models: Crewsaver
    jobs: stay afloat
  wetsuit:
    kind: water sports gear
    jobs: swim in cold water
  drysuit:
    kind: water sports gear
  wetsuit boots:
    kind: water sports gear
    names: neoprene boots
  wetsuit gloves:
    kind: water sports gear
    names: neoprene gloves
  water shoes:
    kind: water sports gear
    names: aqua shoes, reef shoes
  rash vest:
    kind: water sports gear
    names: rash guard, rashie
  changing robe:
    kind: water sports gear
    names: dryrobe, surf poncho
  sailing jacket:
    kind: water sports gear
    names: oilskins, foul weather gear
    models: Musto
  watersports helmet:
    kind: water sports gear
    names: kayak helmet
  waterproof phone case:
    kind: water sports gear
    names: waterproof phone pouch

  # Swimming and diving
  snorkel:
    kind: water sports gear
    names: snorkel set, snorkelling gear, snorkeling gear
    jobs: go snorkelling
  diving mask:
    kind: water sports gear
    names: snorkel mask, dive mask, scuba mask
    models: Easybreath
  flippers:
    kind: water sports gear
    names: fins, swim fins, diving fins
  swimming goggles:
    kind: water sports gear
    names: swim goggles
  tow float:
    kind: water sports gear
    names: swim buoy
    jobs: swim open water
  sea scooter:
    kind: water sports gear
    names: underwater scooter
    models: Sublue, Seabob
  scuba tank:
    kind: diving gear
    names: dive cylinder, diving cylinder, dive tank
  scuba regulator:
    kind: diving gear
    names: dive regulator, diving regulator
  buoyancy compensator:
    kind: diving gear
    names: bcd
  dive computer:
    kind: diving gear
    models: 'Shearwater, Suunto Zoop, Suunto D#'
  dive torch:
    kind: diving gear, torch
    names: dive light
  dive weights:
    kind: diving gear
    names: diving weight belt
  surface marker buoy:
    kind: diving gear
    names: dsmb

  # Fishing
  fishing rod:
    kind: fishing gear
    names: fishing pole, rod and reel
    models: Ugly Stik
  fishing reel:
    kind: fishing gear
    models: Baitrunner
  landing net:
    kind: fishing gear
    names: fishing net
  tackle box:
    kind: fishing gear
  fish finder:
    kind: fishing gear
    names: depth sounder
    models: Lowrance, Humminbird, Deeper Pro
  bait boat:
    kind: fishing gear
  bite alarm:
    kind: fishing gear
  rod pod:
    kind: fishing gear
    names: rod rest
  fishing shelter:
    kind: fishing gear
    names: bivvy, fishing umbrella
  fishing chair:
    kind: fishing gear
    names: bedchair
  seat box:
    kind: fishing gear
  waders:
    kind: fishing gear
    names: chest waders
  crab pot:
    kind: fishing gear
    names: crab trap, lobster pot
  fishing magnet:
    kind: fishing gear
    names: magnet fishing kit
  fly rod:
    kind: fishing rod
    names: fly fishing rod
  carp rod:
    kind: fishing rod
  spinning rod:
    kind: fishing rod
  sea fishing rod:
    kind: fishing rod
    names: beachcaster, surf rod

  # Pools and tubs
  hot tub:
    kind: pool equipment
    names: jacuzzi, inflatable spa, spa pool
    models: Lay-Z-Spa, Lazy Spa, PureSpa, MSpa, CleverSpa
  swimming pool:
    kind: pool equipment
    names: above ground pool, frame pool, pool
  paddling pool:
    kind: pool equipment
    names: kiddie pool, wading pool, inflatable pool, pool
    jobs: keep children cool
  ice bath:
    kind: pool equipment
    names: cold plunge, plunge tub
  pool float:
    kind: pool equipment
    names: lilo, pool inflatable
  pool pump:
    kind: pool equipment
    names: pool filter
  pool heater:
    kind: pool equipment
  pool cover:
    kind: pool equipment
  pool ladder:
    kind: pool equipment
  pool skimmer:
    kind: pool equipment
    names: pool net
  water slide:
    kind: pool equipment
    names: slip n slide, slip and slide
  water pistol:
    kind: pool equipment
    names: water gun, super soaker
  floating dock:
    kind: pool equipment
    names: floating mat, inflatable dock
