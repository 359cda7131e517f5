tools:
  # Broad kinds
  tool:
    names: diy tool
    models: Draper, Sealey, Silverline, Wolfcraft, Kincrome, Stanley, Clarke
  power tool:
    kind: tool
    names: electric tool, cordless tool
    models: DeWalt, Makita, Milwaukee, Ryobi, Festool, Black & Decker, Hilti, Metabo, HiKOKI, Einhell, Erbauer, Mac Allister, Worx, Parkside, Ozito, Ridgid, Porter-Cable, Skil, Mafell, Fein, Bosch, Hitachi
  hand tool:
    kind: tool
    models: Stanley FatMax, Bahco, Irwin, Wera, Wiha, Estwing, Faithfull, Roughneck, Magnusson, Snap-on Tools
  garden tool:
    kind: tool
    names: gardening tool, garden equipment, gardening equipment, garden machinery, yard tool
    models: Stihl, Husqvarna, Flymo, Qualcast, McCulloch, Greenworks, Gardena, Wolf-Garten, Spear & Jackson, Fiskars, Ego Power
  access equipment:
    kind: tool
    models: Youngman, Zarges
  plant machinery:
    kind: tool
    names: heavy equipment, construction machinery
    models: JCB, Kubota, Wacker Neuson
  building tool:
    kind: tool
    names: builders tool, masonry tool
    models: Marshalltown, Refina
  decorating tool:
    kind: tool
    names: decorating equipment, painting tool
  flooring tool:
    kind: tool
  tiling tool:
    kind: tool
  plumbing tool:
    kind: tool
    models: Rothenberger
  electrical tool:
    kind: tool
    names: electricians tool
  car tool:
    kind: tool
    names: mechanics tool, garage equipment, automotive tool
    jobs: fix car
  measuring tool:
    kind: tool
    names: measuring equipment, survey equipment
  lifting equipment:
    kind: tool
    names: lifting gear
  site equipment:
    kind: tool
  safety equipment:
    kind: tool
    names: safety gear, ppe, protective equipment
  workshop equipment:
    kind: tool
    names: workshop machine
    models: Axminster, Record Power, Scheppach
  tool accessory:

  # Drilling, breaking and fixing
  drill:
    kind: power tool
    names: power drill, electric drill
    jobs: drill holes, put up shelves, hang pictures, hang curtain pole, assemble furniture, mount tv
  impact driver:
    kind: power tool
    models: 'Makita DTD#, DCF887'
    jobs: drive screws, build deck
  impact wrench:
    kind: power tool
    names: impact gun, rattle gun, nut runner
    models: 'Makita DTW#'
    jobs: remove wheel nuts, undo seized bolts
  drywall screw gun:
    kind: power tool
    names: screw gun, collated screwdriver, drywall screwdriver
    jobs: fix plasterboard
  breaker:
    kind: power tool
    names: jackhammer, demolition hammer, concrete breaker, kango, kango hammer, demo hammer, road breaker, pneumatic drill
    models: 'Bosch GSH, Makita HM#'
    jobs: break concrete, demolish wall, dig up driveway, remove floor tiles
  nail gun:
    kind: power tool
    names: nailer
    models: Paslode, Senco
    jobs: drive nails
  rivet gun:
    kind: power tool
    names: pop riveter, riveter
    jobs: set rivets
  paddle mixer:
    kind: power tool
    names: plaster mixer, mixing drill, mortar stirrer
    jobs: mix plaster, mix adhesive
  heat gun:
    kind: power tool
    names: hot air gun
    jobs: strip paint, shrink tubing
  air compressor:
    kind: power tool
    names: compressor
    jobs: power air tools, inflate tyres
  air tool:
    kind: power tool
    names: pneumatic tool
  sandblaster:
    kind: air tool
    names: grit blaster, shot blaster, soda blaster
    jobs: remove rust, strip paint
  needle scaler:
    kind: air tool
    names: needle gun
    jobs: remove rust
  air hammer:
    kind: air tool
    names: air chisel
  air ratchet:
    kind: air tool
  electric screwdriver:
    kind: power tool, screwdriver
    names: cordless screwdriver, power screwdriver
    models: Bosch IXO
    jobs: assemble furniture, build flat pack
  cordless drill:
    kind: drill
    names: drill driver, battery drill
    models: 'Bosch PSR, Bosch GSR, Makita DDF#, DCD#'
    jobs: drive screws
  hammer drill:
    kind: drill
    names: percussion drill, impact drill, masonry drill
    models: Bosch PSB, Bosch GSB
    jobs: drill masonry, drill brick, drill wall
  core drill:
    kind: drill
    names: diamond core drill, diamond drill
    jobs: cut vent hole, core concrete
  pillar drill:
    kind: drill
    names: drill press, bench drill
    jobs: drill metal
  right angle drill:
    kind: drill
    names: angle drill
    jobs: drill joists
  magnetic drill:
    kind: drill
    names: mag drill
    jobs: drill steel
  sds drill:
    kind: hammer drill
    names: rotary hammer, rotary hammer drill, sds hammer drill, sds plus drill, sds max drill
    models: 'Bosch GBH, Makita HR#, Makita DHR#, DCH#, Hilti TE'
    jobs: drill concrete, remove tiles
  combi drill:
    kind: hammer drill, cordless drill
    names: combination drill, combi hammer drill
    models: 'Makita DHP#'

  # Saws and cutters
  saw:
    kind: tool
    jobs: cut wood, cut timber
  power saw:
    kind: saw, power tool
    names: electric saw
  circular saw:
    kind: power saw
    names: skill saw, skilsaw, circ saw
    models: 'Bosch GKS, Bosch PKS, Makita DSS#, Makita DHS#'
    jobs: cut plywood, cut decking, cut sleepers
  mitre saw:
    kind: power saw
    names: chop saw, drop saw, compound mitre saw, sliding mitre saw, compound saw
    models: 'Kapex, Bosch GCM, Makita LS#, DWS774, DWS780'
    jobs: cut skirting board, cut angles, cut architrave, cut decking
  table saw:
    kind: power saw
    names: bench saw, saw bench
    models: Bosch GTS
    jobs: rip timber, cut plywood
  jigsaw:
    kind: power saw
    models: 'Bosch PST, Bosch GST, Makita DJV#, Carvex'
    jobs: cut curves, cut worktop, cut laminate
  reciprocating saw:
    kind: power saw
    names: recip saw, sabre saw, sawzall
    models: 'Makita DJR#'
    jobs: cut pallets, cut roots, cut metal
  band saw:
    kind: power saw
    jobs: cut curves, resaw timber
  scroll saw:
    kind: power saw
    jobs: cut fretwork
  radial arm saw:
    kind: power saw
  metal cut off saw:
    kind: power saw
    names: metal chop saw, cold saw, abrasive saw
    jobs: cut steel, cut metal
  disc cutter:
    kind: power saw
    names: concrete saw, cut off saw, stihl saw, demolition saw, stone saw, consaw
    models: 'Stihl TS#, Husqvarna K#'
    jobs: cut concrete, cut paving slabs, cut stone
  masonry saw:
    kind: power saw
    names: brick saw, block saw
    jobs: cut bricks
  floor saw:
    kind: power saw
    names: road saw
    jobs: cut asphalt
  door trimming saw:
    kind: power saw
    names: undercut saw, jamb saw, door trimmer
    jobs: trim doors
  plunge saw:
    kind: circular saw
    names: track saw, rail saw
    models: 'Festool TS#, Makita SP6000'
    jobs: cut worktop, trim doors, cut sheet material
  chainsaw:
    kind: power saw, garden tool
    models: 'Stihl MS#, Stihl MSA'
    jobs: cut logs, fell tree, cut down tree, cut firewood, cut branches
  pole saw:
    kind: saw, garden tool
    names: pole pruner, pole chainsaw, tree pruner, long reach pruner
    models: 'Stihl HT#'
    jobs: prune tree, cut high branches
  pruning saw:
    kind: saw, garden tool
    models: Silky Zubat, Gomboy
    jobs: prune tree, cut branches
  bow saw:
    kind: saw, garden tool
    names: bush saw
    jobs: cut logs, cut branches
  hand saw:
    kind: saw, hand tool
    names: wood saw
  hacksaw:
    kind: hand saw
    jobs: cut metal, cut pipe
  tenon saw:
    kind: hand saw
    names: back saw
    jobs: cut joints
  coping saw:
    kind: hand saw
    jobs: scribe skirting
  fret saw:
    kind: hand saw
  japanese saw:
    kind: hand saw
    names: pull saw
  plasterboard saw:
    kind: hand saw
    names: drywall saw, jab saw, pad saw
    jobs: cut plasterboard
  multi tool:
    kind: power tool
    names: oscillating tool, oscillating multi tool, multi cutter, oscillating saw
    models: 'MultiMaster, Bosch PMF, Bosch GOP, Makita DTM#'
    jobs: remove grout, cut skirting board, cut floorboards
  rotary tool:
    kind: power tool
    names: dremel
    models: Proxxon
    jobs: engrave glass, polish jewellery
  angle grinder:
    kind: power tool
    names: grinder, disc grinder
    models: 'Bosch GWS, Bosch PWS, Makita DGA#'
    jobs: cut metal, grind metal, cut paving slabs, cut lock
  bench grinder:
    kind: power tool
    jobs: sharpen tools
  die grinder:
    kind: power tool
  concrete grinder:
    kind: power tool
    names: floor grinder
    jobs: grind concrete, polish concrete
  concrete planer:
    kind: power tool
    names: scabbler, floor planer
    jobs: level concrete
  wall chaser:
    kind: power tool
    names: chasing machine
    jobs: chase walls, cut cable channels
  nibbler:
    kind: power tool
    names: metal nibbler
    jobs: cut sheet metal
  hot wire cutter:
    kind: power tool
    names: foam cutter
    jobs: cut polystyrene
  engraver:
    kind: power tool
    names: engraving pen
    jobs: engrave metal

  # Sanding and woodwork
  sander:
    kind: power tool
    names: electric sander, power sander, sanding machine
    models: Mirka
    jobs: sand wood, sand deck, sand furniture, sand door, sand table, remove varnish, sand decking, sand floor
  wood router:
    kind: power tool
    names: router
    models: 'Trend T#, Bosch POF, Festool OF#'
    jobs: cut grooves, shape edges, join worktops
  planer:
    kind: power tool
    names: electric planer, power planer, electric plane
    models: Bosch PHO, Bosch GHO
    jobs: plane door, plane wood
  biscuit jointer:
    kind: power tool
    names: biscuit joiner, plate joiner
    models: Lamello
    jobs: join boards
  domino jointer:
    kind: power tool
    names: domino joiner
    models: Festool Domino
    jobs: join boards
  belt sander:
    kind: sander
    jobs: sand deck, sand floorboards
  orbital sander:
    kind: sander
    names: sheet sander, finishing sander
  detail sander:
    kind: sander
    names: mouse sander, delta sander, corner sander
    jobs: sand corners
  palm sander:
    kind: sander
  floor sander:
    kind: sander
    names: drum sander
    models: Hiretech HT8, Lagler
    jobs: sand floor, sand floorboards, sand deck, restore parquet
  edging sander:
    kind: sander
    names: floor edger, edge sander
    jobs: sand floor edges, sand stairs
  drywall sander:
    kind: sander
    names: wall sander, giraffe sander, plaster sander, pole sander
    models: Planex
    jobs: sand walls, sand ceiling, sand plaster
  disc sander:
    kind: sander
  spindle sander:
    kind: sander
    names: bobbin sander
  power file:
    kind: sander
    names: finger sander, file sander
  random orbital sander:
    kind: orbital sander
    names: random orbit sander, da sander
    models: Rotex, Deros, Bosch PEX, Bosch GEX
  plunge router:
    kind: wood router
  palm router:
    kind: wood router
    names: trim router, laminate trimmer
  thicknesser:
    kind: workshop equipment
    names: thickness planer, planer thicknesser
    jobs: plane boards
  surface planer:
    kind: workshop equipment
    names: jointer
    jobs: flatten boards
  lathe:
    kind: workshop equipment
  mortiser:
    kind: workshop equipment
    names: morticer, mortising machine
    jobs: cut mortises
  milling machine:
    kind: workshop equipment
    jobs: mill metal
  cnc machine:
    kind: workshop equipment
    names: cnc router, cnc
    models: Shapeoko, X-Carve
  laser cutter:
    kind: workshop equipment
    names: laser engraver
    models: Glowforge, xTool
    jobs: engrave wood, cut acrylic
  router table:
    kind: workshop equipment
  dust extractor:
    kind: workshop equipment
    names: dust collector, chip extractor
    models: Festool CTL, Festool CTM
    jobs: extract dust
  workbench:
    kind: workshop equipment
    names: work table, workmate
  sawhorse:
    kind: workshop equipment
    names: saw trestle, trestle
    jobs: support timber
  vice:
    kind: workshop equipment
    names: vise, bench vice
    jobs: hold workpiece
  anvil:
    kind: workshop equipment
  forge:
    kind: workshop equipment
    names: gas forge
    jobs: forge steel
  hydraulic press:
    kind: workshop equipment
    names: shop press, bearing press
    jobs: press bearings
  sheet metal folder:
    kind: workshop equipment
    names: metal brake, metal bender
    jobs: bend sheet metal
  wetstone sharpener:
    kind: workshop equipment
    names: wet grinder
    models: Tormek
    jobs: sharpen chisels
  parts washer:
    kind: workshop equipment
    jobs: degrease parts
  roller stand:
    kind: workshop equipment
    names: outfeed roller
  wood lathe:
    kind: lathe
    names: woodturning lathe
    jobs: turn bowls, turn wood
  metal lathe:
    kind: lathe
    models: Myford
    jobs: turn metal

  # Welding and soldering
  welder:
    kind: power tool
    names: welding machine
    jobs: weld metal, weld steel, repair gate
  plasma cutter:
    kind: power tool
    models: Hypertherm
    jobs: cut steel
  mig welder:
    kind: welder
    names: gasless welder
    jobs: weld car
  tig welder:
    kind: welder
    jobs: weld aluminium
  arc welder:
    kind: welder
    names: stick welder, mma welder
  spot welder:
    kind: welder
  plastic welder:
    kind: welder
  soldering iron:
    kind: tool
    names: soldering station, soldering gun
    models: Hakko, Antex
    jobs: solder wires, repair electronics
  hot air rework station:
    kind: tool
    names: rework station
  blowtorch:
    kind: tool
    names: blow lamp, gas torch, propane torch
    models: Bernzomatic
    jobs: solder pipes
  glue gun:
    kind: tool
    names: hot glue gun
    jobs: glue crafts
  staple gun:
    kind: tool
    names: tacker, upholstery stapler
    jobs: upholster chair, fix roofing felt
  tool kit:
    kind: tool
    names: tool set
    jobs: do diy, assemble furniture

  # Hand tools
  hammer:
    kind: hand tool
    jobs: knock in nails, hang pictures
  mallet:
    kind: hand tool
    names: rubber mallet
    jobs: knock in pegs
  screwdriver:
    kind: hand tool
    jobs: tighten screws, assemble furniture
  spanner:
    kind: hand tool
    names: wrench
    jobs: undo nuts, tighten bolts
  socket set:
    kind: hand tool
    names: socket wrench, ratchet set, ratchet wrench
    jobs: undo bolts, fix car
  breaker bar:
    kind: hand tool
    jobs: undo seized bolts
  allen key:
    kind: hand tool
    names: hex key, allen wrench
    jobs: build flat pack
  torx key:
    kind: hand tool
    names: star key
  pliers:
    kind: hand tool
    models: Knipex
  wire cutter:
    kind: hand tool
    names: side cutter, cable cutter
    jobs: cut wire
  bolt cutter:
    kind: hand tool
    names: bolt cropper
    jobs: cut padlock, cut chain, cut lock
  tin snips:
    kind: hand tool
    names: aviation snips, metal shears
    jobs: cut sheet metal
  crowbar:
    kind: hand tool
    names: pry bar, wrecking bar, jemmy, pinch bar
    jobs: lift floorboards, pull nails
  pallet breaker:
    kind: hand tool
    names: pallet buster
    jobs: dismantle pallets
  nail puller:
    kind: hand tool
    names: pincers
    jobs: pull nails
  chisel:
    kind: hand tool
  hand plane:
    kind: hand tool
    names: wood plane, block plane, jack plane, smoothing plane
    jobs: plane door
  spokeshave:
    kind: hand tool
  drawknife:
    kind: hand tool
    jobs: strip bark
  hand file:
    kind: hand tool
    names: metal file
    jobs: file metal
  rasp:
    kind: hand tool
    names: surform
  hand drill:
    kind: hand tool
    names: brace and bit
  clamp:
    kind: hand tool
    names: cramp
    jobs: clamp wood, hold glued joints
  utility knife:
    kind: hand tool
    names: stanley knife, box cutter
    jobs: cut carpet
  glass cutter:
    kind: hand tool
    jobs: cut glass
  tap and die:
    kind: hand tool
    names: thread cutter
    jobs: cut threads
  thread repair kit:
    kind: hand tool
    names: helicoil
    jobs: repair threads
  screw extractor:
    kind: hand tool
    names: stud extractor, bolt extractor
    jobs: remove broken screw
  centre punch:
    kind: hand tool
  nail punch:
    kind: hand tool
  mitre box:
    kind: hand tool
    names: mitre block
    jobs: cut coving
  sharpening stone:
    kind: hand tool
    names: whetstone, oil stone
    jobs: sharpen knives, sharpen chisels
  wire brush:
    kind: hand tool
    jobs: remove rust
  eyelet press:
    kind: hand tool
    names: grommet tool, eyelet punch
  magnetic sweeper:
    kind: hand tool
    jobs: collect nails
  claw hammer:
    kind: hammer
  sledgehammer:
    kind: hammer
    jobs: demolish wall, break concrete, drive stakes
  club hammer:
    kind: hammer
    names: lump hammer
  ball pein hammer:
    kind: hammer
    names: ball peen hammer
  brick hammer:
    kind: hammer
    names: masons hammer
  adjustable spanner:
    kind: spanner
    names: adjustable wrench, shifter, crescent wrench
  torque wrench:
    kind: spanner
    names: tension wrench
    models: Norbar
    jobs: torque bolts, tighten wheel nuts
  ratchet spanner:
    kind: spanner
  strap wrench:
    kind: spanner
  locking pliers:
    kind: pliers
    names: mole grips, vise grips
  long nose pliers:
    kind: pliers
    names: needle nose pliers
  water pump pliers:
    kind: pliers
    names: slip joint pliers, multigrips
  circlip pliers:
    kind: pliers
    names: snap ring pliers
  fencing pliers:
    kind: pliers
  wood chisel:
    kind: chisel
    jobs: fit door hinges, fit door lock
  cold chisel:
    kind: chisel
    jobs: cut bricks
  bolster chisel:
    kind: chisel
    names: brick bolster
    jobs: cut bricks
  carving chisel:
    kind: chisel
    names: gouge, wood carving tool
    jobs: carve wood
  turning chisel:
    kind: chisel
    names: woodturning tool
  g clamp:
    kind: clamp
    names: c clamp
  sash clamp:
    kind: clamp
    names: bar clamp, sash cramp
  f clamp:
    kind: clamp
    names: quick grip clamp
  corner clamp:
    kind: clamp
    names: mitre clamp
  band clamp:
    kind: clamp
    names: strap clamp

  # Garden
  lawn mower:
    kind: garden tool
    names: mower, grass cutter
    models: Rotak, Mountfield, Hayter, Atco, Honda Izy, Honda HRX, Victa, Masport
    jobs: mow lawn, cut grass, mow grass, cut lawn
  strimmer:
    kind: garden tool
    names: grass trimmer, string trimmer, line trimmer, whipper snipper, weed whacker, weed wacker, weed eater
    models: Stihl FSA, Bosch ART
    jobs: trim grass, cut long grass, edge lawn, cut weeds
  brush cutter:
    kind: garden tool
    names: clearing saw
    models: 'Stihl FS#'
    jobs: clear brambles, clear overgrown garden, cut long grass
  hedge trimmer:
    kind: garden tool
    names: hedge cutter, hedger
    models: 'Stihl HS#, Stihl HSA, Bosch AHS'
    jobs: trim hedge, cut hedge, trim bushes, shape shrubs
  garden multi tool:
    kind: garden tool
    names: combi engine
    models: 'Stihl KM#'
  leaf blower:
    kind: garden tool
    names: garden blower, blower
    models: 'Stihl BG#, Stihl BR#, Stihl BGA'
    jobs: clear leaves, blow leaves
  garden vacuum:
    kind: garden tool
    names: leaf vacuum, garden vac, blower vac
    jobs: collect leaves
  garden shredder:
    kind: garden tool
    names: shredder, mulcher, branch shredder
    models: Bosch AXT
    jobs: shred branches, make mulch
  wood chipper:
    kind: garden tool
    names: chipper
    models: Timberwolf, Forest Master
    jobs: chip branches
  log splitter:
    kind: garden tool
    names: wood splitter
    jobs: split logs, split firewood
  stump grinder:
    kind: garden tool
    jobs: remove tree stump
  rotavator:
    kind: garden tool
    names: rotovator, tiller, rototiller, cultivator, rotary hoe
    models: Mantis Tiller, Merry Tiller
    jobs: turn soil, dig allotment, dig garden, prepare ground
  scarifier:
    kind: garden tool
    names: dethatcher, lawn raker, power rake
    jobs: remove moss, scarify lawn
  lawn aerator:
    kind: garden tool
    names: aerator, lawn corer, hollow tiner, lawn spiker
    jobs: aerate lawn
  lawn roller:
    kind: garden tool
    names: garden roller
    jobs: flatten lawn, lay turf
  turf cutter:
    kind: garden tool
    names: sod cutter
    jobs: lift turf, remove lawn
  lawn spreader:
    kind: garden tool
    names: seed spreader, fertiliser spreader, broadcast spreader
    jobs: sow grass seed, feed lawn
  lawn edger:
    kind: garden tool
    names: edging iron, half moon edger
    jobs: edge lawn
  lawn leveller:
    kind: garden tool
    names: levelling rake, lawn lute
    jobs: level lawn
  lawn sweeper:
    kind: garden tool
    names: leaf sweeper
    jobs: collect leaves
  garden sprayer:
    kind: garden tool
    names: pressure sprayer, knapsack sprayer, weed sprayer, backpack sprayer
    jobs: spray weeds
  weed burner:
    kind: garden tool
    names: weed torch, flame gun
    jobs: kill weeds
  weed puller:
    kind: garden tool
    names: weeder
    jobs: pull weeds
  post hole digger:
    kind: garden tool
    names: post hole borer, earth auger, auger, post hole auger, fence post digger
    jobs: dig post holes, put up fence
  post driver:
    kind: garden tool
    names: post rammer, post knocker, star picket driver
    jobs: drive fence posts, put up fence
  wire strainer:
    kind: garden tool
    names: fence strainer
    jobs: tension fence wire
  wheelbarrow:
    kind: garden tool
    names: barrow
    jobs: move soil, move gravel, move rubble, carry compost
  garden cart:
    kind: garden tool
    names: garden trolley, dump cart
    jobs: move plants
  spade:
    kind: garden tool
    names: garden spade
    jobs: dig hole, dig garden, plant tree
  shovel:
    kind: garden tool
    jobs: move gravel, move sand, dig hole
  garden fork:
    kind: garden tool
    names: digging fork, border fork
    jobs: turn soil, dig garden
  pitchfork:
    kind: garden tool
    names: hay fork, manure fork
    jobs: turn compost
  broadfork:
    kind: garden tool
  rake:
    kind: garden tool
    names: garden rake
    jobs: level soil
  hoe:
    kind: garden tool
    names: dutch hoe, draw hoe
    jobs: weed beds
  mattock:
    kind: garden tool
    names: grubbing hoe
    jobs: dig out roots
  pickaxe:
    kind: garden tool
    names: pick ax
    jobs: break hard ground
  digging bar:
    kind: garden tool
    names: fencing bar
    jobs: break hard ground
  axe:
    kind: garden tool
    names: ax
    jobs: chop wood, split logs
  machete:
    kind: garden tool
    jobs: clear brambles
  billhook:
    kind: garden tool
    jobs: lay hedge
  slasher:
    kind: garden tool
  scythe:
    kind: garden tool
    jobs: cut meadow
  sickle:
    kind: garden tool
    names: grass hook
  loppers:
    kind: garden tool
    names: branch cutter
    jobs: prune tree, cut branches
  secateurs:
    kind: garden tool
    names: pruning shears, pruner
    models: Felco
    jobs: prune roses
  garden shears:
    kind: garden tool
    names: hedge shears, hedge clippers, shears
    jobs: trim hedge
  edging shears:
    kind: garden tool
    names: lawn shears, grass shears
    jobs: edge lawn
  garden trowel:
    kind: garden tool
    names: trowel, hand trowel
    jobs: plant flowers
  bulb planter:
    kind: garden tool
    jobs: plant bulbs
  seed drill:
    kind: garden tool
    names: garden seeder
    jobs: sow seeds
  soil sieve:
    kind: garden tool
    names: garden sieve, garden riddle
    jobs: sieve soil
  garden hose:
    kind: garden tool
    names: hose, hosepipe
    models: Hozelock
    jobs: water garden, fill pool
  hose reel:
    kind: garden tool
  sprinkler:
    kind: garden tool
    names: lawn sprinkler
    jobs: water lawn
  watering can:
    kind: garden tool
    jobs: water plants
  fruit picker:
    kind: garden tool
    names: apple picker
    jobs: pick apples
  garden incinerator:
    kind: garden tool
    names: burn bin
    jobs: burn garden waste
  propagator:
    kind: garden tool
    names: heated propagator
    jobs: raise seedlings
  chainsaw sharpener:
    kind: garden tool
    names: chain sharpener
    jobs: sharpen chainsaw
  log lifter:
    kind: garden tool
    names: cant hook, timberjack
  snow blower:
    kind: garden tool
    names: snow thrower
    jobs: clear snow
  salt spreader:
    kind: garden tool
    names: grit spreader
    jobs: grit paths
  yard broom:
    kind: garden tool
    names: broom, push broom
    jobs: sweep yard
  power sweeper:
    kind: garden tool
    names: power broom, artificial grass brush
    jobs: brush artificial grass
  litter picker:
    kind: garden tool
    jobs: pick litter
  ride on mower:
    kind: lawn mower
    names: riding mower, lawn tractor, garden tractor, sit on mower, ride on lawn mower, zero turn mower
    jobs: mow paddock
  hover mower:
    kind: lawn mower
  cylinder mower:
    kind: lawn mower
    names: reel mower
    models: Allett
  robot mower:
    kind: lawn mower
    names: robotic mower, robot lawn mower
    models: Automower, Landroid
  flail mower:
    kind: lawn mower
    names: rough cut mower, field mower
    jobs: cut meadow
  long reach hedge trimmer:
    kind: hedge trimmer
    names: pole hedge trimmer, telescopic hedge trimmer, long reach hedge cutter
    models: 'Stihl HL#'
    jobs: cut tall hedge
  leaf rake:
    kind: rake
    names: lawn rake, spring tine rake
    jobs: rake leaves
  landscape rake:
    kind: rake
    names: landscaping rake
    jobs: level gravel
  hatchet:
    kind: axe
    names: hand axe
    jobs: chop kindling
  splitting maul:
    kind: axe
    names: splitting axe, maul
  snow shovel:
    kind: shovel
    jobs: clear snow

  # Access
  ladder:
    kind: access equipment
    jobs: reach roof, clean gutters, paint ceiling, reach high places, clean upstairs windows
  scaffolding:
    kind: access equipment
    names: scaffold
    models: Kwikstage
    jobs: paint house
  work platform:
    kind: access equipment
    names: hop up, hop up platform
    jobs: plaster ceiling
  scaffold board:
    kind: access equipment
    names: scaffold plank, staging board
  builders trestle:
    kind: access equipment
    names: trestle
  ladder stand off:
    kind: access equipment
    names: ladder stay, ladder stabiliser
  step stool:
    kind: access equipment
    names: kick stool
  cherry picker:
    kind: access equipment
    names: boom lift, mewp
    models: Niftylift
    jobs: work at height
  scissor lift:
    kind: access equipment
    models: Skyjack
    jobs: work at height
  stepladder:
    kind: ladder
    names: a frame ladder, folding steps, platform steps
    jobs: change light bulb, decorate room
  extension ladder:
    kind: ladder
    names: extending ladder, extendable ladder, double ladder, triple ladder
  telescopic ladder:
    kind: ladder
    names: collapsible ladder
    models: Telesteps
  combination ladder:
    kind: ladder
    names: multi purpose ladder, combi ladder, articulated ladder, 3 way ladder
    models: Little Giant
    jobs: paint stairwell
  roof ladder:
    kind: ladder
    names: cat ladder
    jobs: repair roof
  loft ladder:
    kind: ladder
    names: attic ladder
    jobs: reach loft
  tripod ladder:
    kind: ladder
    names: orchard ladder
    models: Niwaki, Henchman
    jobs: cut tall hedge
  scaffold tower:
    kind: scaffolding
    names: tower scaffold, access tower, mobile scaffold, scaffolding tower
  podium steps:
    kind: work platform
    names: podium platform

  # Plant and site
  digger:
    kind: plant machinery
    names: excavator
    models: Takeuchi
    jobs: dig foundations, dig trench, dig pond
  dumper:
    kind: plant machinery
    names: dumper truck, site dumper
    jobs: move soil
  power barrow:
    kind: plant machinery
    names: muck truck, motorised wheelbarrow, mini dumper
    jobs: move rubble
  skid steer:
    kind: plant machinery
    names: skid steer loader, bobcat, mini loader
  backhoe:
    kind: plant machinery
    names: backhoe loader
  tractor:
    kind: plant machinery
    names: compact tractor
  trencher:
    kind: plant machinery
    names: trenching machine
    models: Ditch Witch
    jobs: dig trench
  plate compactor:
    kind: plant machinery
    names: wacker plate, whacker plate, vibrating plate, compactor, wacker, compactor plate
    jobs: compact hardcore, lay patio, compact gravel, lay driveway
  trench rammer:
    kind: plant machinery
    names: jumping jack, tamping rammer
    jobs: compact trench
  road roller:
    kind: plant machinery
    names: vibrating roller
    models: Bomag
    jobs: roll tarmac
  forklift:
    kind: plant machinery
    names: forklift truck
    jobs: lift pallets
  telehandler:
    kind: plant machinery
  conveyor:
    kind: plant machinery
    names: conveyor belt
    jobs: move soil
  mini digger:
    kind: digger
    names: mini excavator, micro digger
  cement mixer:
    kind: building tool
    names: concrete mixer, mortar mixer, mixer
    models: Belle Minimix
    jobs: mix concrete, mix cement, mix mortar
  concrete vibrator:
    kind: building tool
    names: vibrating poker, concrete poker
    jobs: settle concrete
  power float:
    kind: building tool
    names: power trowel
    jobs: finish concrete
  bull float:
    kind: building tool
    names: concrete float
    jobs: smooth concrete
  screed board:
    kind: building tool
    names: concrete screed, power screed
    jobs: level concrete
  hand tamper:
    kind: building tool
    names: earth rammer, tamper
    jobs: compact soil
  block splitter:
    kind: building tool
    names: slab splitter, block cutter, brick cutter
    jobs: cut block paving
  slab lifter:
    kind: building tool
    names: paving lifter
    jobs: lay slabs
  brick trowel:
    kind: building tool
    names: trowel, bricklaying trowel
    jobs: lay bricks
  pointing trowel:
    kind: building tool
    names: brick jointer
    jobs: repoint wall
  pointing gun:
    kind: building tool
    names: mortar gun
    jobs: repoint wall, point patio
  brick tongs:
    kind: building tool
    names: brick carrier
    jobs: carry bricks
  plastering trowel:
    kind: building tool
    names: plastering float, finishing trowel
    jobs: plaster wall, skim wall
  plasterers hawk:
    kind: building tool
    names: plastering hawk
  skimming blade:
    kind: building tool
    names: speedskim
    jobs: skim wall
  feather edge:
    kind: building tool
    names: plastering darby
    jobs: level render
  render sprayer:
    kind: building tool
    names: tyrolean gun, hopper gun
    jobs: render wall
  mixing tub:
    kind: building tool
    names: mixing bucket, gorilla tub
  rebar cutter:
    kind: building tool
    jobs: cut rebar
  rebar bender:
    kind: building tool
    jobs: bend rebar
  slate cutter:
    kind: building tool
    jobs: cut slates
  slate ripper:
    kind: building tool
    jobs: replace roof slates
  roofing torch:
    kind: building tool
    jobs: lay roofing felt
  generator:
    kind: site equipment
    names: genny, genset, portable generator
    jobs: power event, survive power cut, power site
  petrol generator:
    kind: generator
  diesel generator:
    kind: generator
  site transformer:
    kind: site equipment
    names: '110v transformer, transformer'
  extension lead:
    kind: site equipment
    names: extension cord, extension cable, cable reel, extension reel
  power distribution box:
    kind: site equipment
    names: distro box, power distro
  work light:
    kind: site equipment
    names: site light, floodlight, work lamp
    jobs: light site
  lighting tower:
    kind: site equipment
  inspection lamp:
    kind: site equipment
  water pump:
    kind: site equipment
    jobs: pump water, drain pond, empty pool
  acrow prop:
    kind: site equipment
    names: acro prop, acrow, steel prop, jack post
    jobs: support wall, support ceiling
  strongboy:
    kind: site equipment
    names: wall support
    jobs: fit lintel
  rubble chute:
    kind: site equipment
    names: rubbish chute
  temporary fencing:
    kind: site equipment
    names: heras fencing, site fencing
  traffic cone:
    kind: site equipment
    names: road cone, witches hat
    jobs: reserve parking
  road sign:
    kind: site equipment
  ground protection mat:
    kind: site equipment
    names: track mat
  tarpaulin:
    kind: site equipment
    names: tarp
    jobs: cover roof
  site box:
    kind: site equipment
    names: tool vault
    models: Armorgard, Van Vault
  water bowser:
    kind: site equipment
    names: bowser
  jerry can:
    kind: site equipment
    names: fuel can, petrol can, gas can
    jobs: carry fuel
  fume extractor:
    kind: site equipment
    names: ventilation blower
    jobs: extract fumes
  inverter generator:
    kind: generator
    names: suitcase generator, silent generator
    models: 'Honda EU#'
  submersible pump:
    kind: water pump
    names: sump pump, dirty water pump, puddle pump, flood pump
    jobs: drain flooded cellar, empty hot tub

  # Decorating, tiling and flooring
  wallpaper stripper:
    kind: decorating tool
    names: wallpaper steamer, steam stripper, wallpaper remover
    jobs: strip wallpaper, remove wallpaper
  paint sprayer:
    kind: decorating tool
    names: spray gun, paint gun, hvlp sprayer, paint spray gun
    models: Wagner, DeVilbiss
    jobs: spray paint, paint fence, paint walls, paint kitchen cabinets
  paint roller:
    kind: decorating tool
    jobs: paint walls, paint ceiling, paint room
  paint brush:
    kind: decorating tool
    jobs: paint woodwork
  paint pad:
    kind: decorating tool
  roller pole:
    kind: decorating tool
    names: extension pole
  pasting table:
    kind: decorating tool
    names: wallpaper table, paste table
    jobs: hang wallpaper
  dust sheet:
    kind: decorating tool
    names: drop cloth, drop sheet
    jobs: protect furniture
  paint scraper:
    kind: decorating tool
    names: scraper, stripping knife
    jobs: scrape paint
  infrared paint stripper:
    kind: decorating tool
    names: paint stripper
    models: Speedheater
    jobs: strip paint
  filling knife:
    kind: decorating tool
    names: putty knife, taping knife
    jobs: fill cracks
  caulking gun:
    kind: decorating tool
    names: sealant gun, mastic gun, silicone gun, caulk gun
    jobs: seal bath
  sanding block:
    kind: decorating tool
    names: hand sander
  plasterers stilts:
    kind: decorating tool
    names: drywall stilts
  airless sprayer:
    kind: paint sprayer
    names: airless paint sprayer
    models: Graco Magnum
  fence sprayer:
    kind: paint sprayer
  tile cutter:
    kind: tiling tool
    names: tile cutting machine
    models: Rubi, Montolit
    jobs: cut tiles, tile bathroom, tile floor, cut porcelain, cut ceramic
  tile nippers:
    kind: tiling tool
    names: tile nibbler
    jobs: shape tiles
  notched trowel:
    kind: tiling tool
    names: tiling trowel, adhesive trowel
    jobs: lay tiles
  grout float:
    kind: tiling tool
    jobs: grout tiles
  grout remover:
    kind: tiling tool
    names: grout rake
    jobs: remove grout
  tile levelling system:
    kind: tiling tool
    names: tile leveller
  wet tile saw:
    kind: tile cutter, power saw
    names: tile saw, wet saw, electric tile cutter, wet tile cutter
  manual tile cutter:
    kind: tile cutter
    names: score and snap cutter
  carpet stretcher:
    kind: flooring tool
    names: knee kicker, carpet kicker
    jobs: fit carpet, lay carpet
  carpet seaming iron:
    kind: flooring tool
    names: seam iron
    jobs: join carpet
  laminate cutter:
    kind: flooring tool
    names: laminate floor cutter, flooring cutter
    jobs: cut laminate, lay laminate
  laminate fitting kit:
    kind: flooring tool
    names: pull bar, tapping block
    jobs: lay laminate
  floor scraper:
    kind: flooring tool
    names: floor stripper, tile lifter
    jobs: lift vinyl, remove floor tiles
  floor roller:
    kind: flooring tool
    names: vinyl roller, lino roller
    jobs: lay vinyl
  framing nailer:
    kind: nail gun
    names: first fix nailer, first fix nail gun, 1st fix nail gun, framing gun
    models: IM350
    jobs: build stud wall, build fence
  finish nailer:
    kind: nail gun
    names: second fix nailer, second fix nail gun, 2nd fix nail gun
    models: IM65
    jobs: fix skirting board
  brad nailer:
    kind: nail gun
    names: brad gun
    jobs: fix trim
  floor nailer:
    kind: nail gun
    names: flooring nailer, secret nailer
    jobs: lay wood floor
  roofing nailer:
    kind: nail gun
    names: coil nailer

  # Plumbing and electrical
  pipe cutter:
    kind: plumbing tool
    names: tube cutter, pipe slice
    jobs: cut pipe
  pipe bender:
    kind: plumbing tool
    names: tube bender, conduit bender
    jobs: bend pipe
  pipe threader:
    kind: plumbing tool
    jobs: thread pipe
  pipe freezer:
    kind: plumbing tool
    names: pipe freezing kit
    jobs: freeze pipe
  pipe press tool:
    kind: plumbing tool
    names: press fit tool, pex crimper
    jobs: join pipes
  drain rod:
    kind: plumbing tool
    names: drainage rod
    jobs: unblock drain, clear blocked drain
  drain snake:
    kind: plumbing tool
    names: drain auger, plumbers snake, drain unblocker, drain cleaner
    jobs: unblock sink, unblock toilet, unblock drain
  toilet auger:
    kind: drain snake
  plunger:
    kind: plumbing tool
    jobs: unblock toilet, unblock sink
  power flush machine:
    kind: plumbing tool
    names: power flusher
    models: Kamco, MagnaCleanse
    jobs: flush radiators
  pressure test pump:
    kind: plumbing tool
    names: pressure tester
    jobs: test pipework
  radiator key:
    kind: plumbing tool
    names: bleed key
    jobs: bleed radiators
  refrigerant gauge:
    kind: plumbing tool
    names: manifold gauge
    jobs: service air conditioning
  vacuum pump:
    kind: plumbing tool
  flue gas analyser:
    kind: plumbing tool
    names: combustion analyser
    jobs: test boiler
  chimney brush:
    kind: plumbing tool
    names: chimney sweep kit, chimney rod, flue brush
    jobs: sweep chimney
  pipe wrench:
    kind: plumbing tool, spanner
    names: stillson, monkey wrench
  basin wrench:
    kind: plumbing tool, spanner
    names: tap wrench, tap spanner
    jobs: change tap
  immersion heater spanner:
    kind: plumbing tool, spanner
  multimeter:
    kind: electrical tool
    names: multi tester, voltmeter
    models: 'Fluke #'
    jobs: test circuit, measure voltage
  clamp meter:
    kind: electrical tool
    jobs: measure current
  voltage tester:
    kind: electrical tool
    names: voltage detector, mains tester
    jobs: check live wires
  socket tester:
    kind: electrical tool
    names: outlet tester
  pat tester:
    kind: electrical tool
    names: portable appliance tester
    models: Seaward
    jobs: test appliances
  installation tester:
    kind: electrical tool
    names: multifunction tester
    models: Megger, Kewtech
    jobs: test wiring
  insulation tester:
    kind: electrical tool
  wire stripper:
    kind: electrical tool
    names: cable stripper
    jobs: strip wire
  crimping tool:
    kind: electrical tool
    names: crimper
    jobs: crimp cables
  cable rod:
    kind: electrical tool
    names: fish tape, cable puller, draw tape
    jobs: pull cables
  network tester:
    kind: electrical tool
    names: cable tester
    jobs: test network cable
  oscilloscope:
    kind: electrical tool
    models: Rigol, Tektronix
  bench power supply:
    kind: electrical tool
    names: lab power supply
  signal generator:
    kind: electrical tool
    names: function generator

  # Car and bike repair
  car jack:
    kind: car tool
    names: jack
    jobs: lift car, change tyre, change wheel
  axle stand:
    kind: car tool
    names: jack stand
    jobs: support car
  car ramp:
    kind: car tool
    names: service ramp
    jobs: change oil
  mechanics creeper:
    kind: car tool
    names: car creeper
  engine hoist:
    kind: car tool
    names: engine crane
    jobs: lift engine
  engine stand:
    kind: car tool
  engine support beam:
    kind: car tool
    names: engine support bar
  transmission jack:
    kind: car tool
    names: gearbox jack
  motorcycle lift:
    kind: car tool
    names: motorbike lift
  paddock stand:
    kind: car tool
    names: motorcycle stand, motorbike stand
  code reader:
    kind: car tool
    names: obd reader, obd2 scanner, obd scanner, obd2 reader, car diagnostic tool, diagnostic scanner, fault code reader
    models: 'OBD#, VCDS, iCarsoft, OBDeleven, MaxiCOM'
    jobs: read fault codes, diagnose car, reset engine light
  jump leads:
    kind: car tool
    names: jumper cables, booster cables, jumper leads
    jobs: jump start car, start flat battery
  jump starter:
    kind: car tool
    names: jump pack, battery booster, booster pack
    models: Noco Boost
    jobs: jump start car, start flat battery
  car battery charger:
    kind: car tool
    names: trickle charger
    models: CTEK, Optimate
    jobs: charge car battery
  battery tester:
    kind: car tool
  tyre inflator:
    kind: car tool
    names: tire inflator, tyre pump, car pump, tyre compressor
    jobs: inflate tyres, pump up tyres
  tyre pressure gauge:
    kind: car tool
    names: tire gauge
  tyre changer:
    kind: car tool
    names: tire changer, bead breaker
  wheel brace:
    kind: car tool
    names: lug wrench, tire iron, wheel wrench
    jobs: change wheel
  wheel alignment gauge:
    kind: car tool
    names: tracking gauge
  car polisher:
    kind: car tool
    names: polisher, machine polisher, car buffer
    models: Rupes, DAS-6
    jobs: polish car, remove scratches
  dual action polisher:
    kind: car polisher
    names: da polisher
  rotary polisher:
    kind: car polisher
  brake bleeder:
    kind: car tool
    names: brake bleeding kit
    models: Eezibleed
    jobs: bleed brakes
  brake caliper tool:
    kind: car tool
    names: caliper wind back tool, brake rewind tool
    jobs: change brake pads
  flaring tool:
    kind: car tool
    names: brake pipe flarer
  spring compressor:
    kind: car tool
    names: coil spring compressor, strut compressor
    jobs: change suspension springs
  ball joint splitter:
    kind: car tool
    names: ball joint separator
  bearing puller:
    kind: car tool
    names: gear puller
    jobs: remove bearings
  hub puller:
    kind: bearing puller
  slide hammer:
    kind: car tool
  dent puller:
    kind: car tool
    names: dent repair kit
    jobs: remove dents
  compression tester:
    kind: car tool
    jobs: test engine
  timing tool:
    kind: car tool
    names: timing locking kit
    jobs: change cambelt
  timing light:
    kind: car tool
  clutch alignment tool:
    kind: car tool
    jobs: change clutch
  oil filter wrench:
    kind: car tool
    names: oil filter remover
    jobs: change oil
  oil extractor:
    kind: car tool
    names: oil suction pump
    jobs: change oil
  oil drain pan:
    kind: car tool
    names: oil drip tray
    jobs: change oil
  grease gun:
    kind: car tool
  trim removal tool:
    kind: car tool
    jobs: remove car trim
  spark plug socket:
    kind: car tool
    names: spark plug spanner
  trolley jack:
    kind: car jack
    names: floor jack
  bottle jack:
    kind: car jack
  scissor jack:
    kind: car jack
  farm jack:
    kind: car jack
    names: high lift jack
  bike tool:
    kind: tool
    names: bicycle tool, bike tool kit, bike repair kit
    models: Park Tool
    jobs: fix bike, service bike
  bike repair stand:
    kind: bike tool
    names: bike work stand, bike stand, bicycle repair stand, bike maintenance stand
  chain tool:
    kind: bike tool
    names: chain splitter, chain breaker
  chain whip:
    kind: bike tool
  cassette tool:
    kind: bike tool
  crank puller:
    kind: bike tool
    names: crank extractor
  bottom bracket tool:
    kind: bike tool
  headset press:
    kind: bike tool
  truing stand:
    kind: bike tool
    names: wheel jig
    jobs: true wheel
  puncture repair kit:
    kind: bike tool
    jobs: fix puncture
  tyre lever:
    kind: bike tool

  # Measuring and finding
  tape measure:
    kind: measuring tool
    names: measuring tape
    jobs: measure room
  spirit level:
    kind: measuring tool
    names: bubble level
    models: Stabila
    jobs: level shelves
  laser level:
    kind: measuring tool
    names: cross line laser, line laser
    models: Bosch GLL, Bosch Quigo, Huepar, DW088
    jobs: level shelves, align tiles, hang pictures
  laser measure:
    kind: measuring tool
    names: laser distance meter, laser tape measure, distance measurer
    models: Leica Disto, Bosch GLM, Bosch PLR
    jobs: measure room
  dumpy level:
    kind: measuring tool
    names: optical level, automatic level, site level
    jobs: survey site
  theodolite:
    kind: measuring tool
    jobs: survey site
  total station:
    kind: measuring tool
    models: Trimble, Topcon
    jobs: survey site
  measuring wheel:
    kind: measuring tool
    names: trundle wheel, surveyors wheel
    jobs: measure distance
  stud finder:
    kind: measuring tool
    names: stud detector, wall scanner
    jobs: locate studs, find hidden pipes
  pipe detector:
    kind: measuring tool
    names: cable detector, pipe and cable detector
    jobs: find hidden pipes
  cable locator:
    kind: measuring tool
    names: cable avoidance tool, cat scanner
    models: Radiodetection
    jobs: find buried cables
  damp meter:
    kind: measuring tool
    names: moisture meter, damp tester
    models: Protimeter
    jobs: check damp, test firewood
  thermal camera:
    kind: measuring tool
    names: thermal imaging camera, thermal imager, infrared camera, heat camera
    models: FLIR, Seek Thermal, Hikmicro
    jobs: find heat loss, trace draughts, trace leak
  infrared thermometer:
    kind: measuring tool
    names: laser thermometer, temperature gun
  inspection camera:
    kind: measuring tool
    names: borescope, endoscope, drain camera, snake camera
    jobs: inspect drain
  sound level meter:
    kind: measuring tool
    names: decibel meter, noise meter
    jobs: measure noise
  air quality monitor:
    kind: measuring tool
    names: co2 monitor
    jobs: test air
  gas detector:
    kind: measuring tool
    names: gas leak detector
    jobs: find gas leak
  radon detector:
    kind: measuring tool
    names: radon monitor
  energy monitor:
    kind: measuring tool
    names: plug in power meter
    models: Kill A Watt
    jobs: measure electricity use
  anemometer:
    kind: measuring tool
    names: wind meter
  geiger counter:
    kind: measuring tool
  calipers:
    kind: measuring tool
    names: vernier caliper, digital caliper, callipers
  micrometer:
    kind: measuring tool
  dial gauge:
    kind: measuring tool
    names: dial indicator
  feeler gauge:
    kind: measuring tool
  paint thickness gauge:
    kind: measuring tool
    names: paint depth gauge
  carpenters square:
    kind: measuring tool
    names: framing square
  combination square:
    kind: carpenters square
  speed square:
    kind: carpenters square
  try square:
    kind: carpenters square
  angle finder:
    kind: measuring tool
    names: digital protractor, sliding bevel
  contour gauge:
    kind: measuring tool
    names: profile gauge
  chalk line:
    kind: measuring tool
  plumb bob:
    kind: measuring tool
    names: plumb line
  crane scale:
    kind: measuring tool
    names: hanging scale
  rotary laser:
    kind: laser level
    names: rotating laser, rotary laser level
    jobs: level ground

  # Lifting
  hoist:
    kind: lifting equipment
    names: electric hoist
    jobs: lift heavy load
  winch:
    kind: lifting equipment
    names: hand winch, come along
    models: Tirfor
    jobs: pull stump, recover vehicle
  pallet truck:
    kind: lifting equipment
    names: pallet jack, pump truck
    jobs: move pallets
  material lift:
    kind: lifting equipment
    names: genie lift
    jobs: lift steel beam
  plasterboard lifter:
    kind: lifting equipment
    names: drywall lift, panel lifter, board lifter, plasterboard hoist
    jobs: board ceiling
  support rod:
    kind: lifting equipment
    names: support prop
  glass lifter:
    kind: lifting equipment
    names: suction lifter, glass sucker
    jobs: carry glass
  door lifter:
    kind: lifting equipment
    jobs: hang door
  machine skates:
    kind: lifting equipment
    names: machinery skates
    jobs: move machinery
  lifting sling:
    kind: lifting equipment
    names: lifting strop
  lift table:
    kind: lifting equipment
    names: scissor table
  toe jack:
    kind: lifting equipment
  loading ramp:
    kind: lifting equipment
    names: van ramp
    jobs: load van, load motorbike
  ratchet strap:
    kind: lifting equipment
    names: tie down, tie down strap, lashing strap
    jobs: secure load
  chain hoist:
    kind: hoist
    names: chain block, block and tackle
  scaffold hoist:
    kind: hoist
    names: gin wheel

  # Safety
  hard hat:
    kind: safety equipment
    names: safety helmet
  ear defenders:
    kind: safety equipment
    names: ear muffs, hearing protection
  safety glasses:
    kind: safety equipment
    names: safety goggles, eye protection
  respirator:
    kind: safety equipment
    names: dust mask
  face shield:
    kind: safety equipment
    names: face visor
  welding helmet:
    kind: safety equipment
    names: welding mask
  safety harness:
    kind: safety equipment
    names: fall arrest harness, roof harness
    jobs: work at height
  hi vis vest:
    kind: safety equipment
    names: high visibility vest, hi vis jacket, hi viz
  knee pads:
    kind: safety equipment
  work gloves:
    kind: safety equipment
    names: gardening gloves
  safety boots:
    kind: safety equipment
    names: steel toe boots
  chainsaw trousers:
    kind: safety equipment
    names: chainsaw chaps
  chainsaw helmet:
    kind: safety equipment
    names: forestry helmet
  fire extinguisher:
    kind: safety equipment
  first aid kit:
    kind: safety equipment

  # Bits, blades and jigs
  drill bit:
    kind: tool accessory
  screwdriver bit:
    kind: tool accessory
    names: driver bit
  router bit:
    kind: tool accessory
    names: router cutter
  chisel bit:
    kind: tool accessory
    names: breaker point, sds chisel
  saw blade:
    kind: tool accessory
  cutting disc:
    kind: tool accessory
    names: cut off wheel, angle grinder disc
  grinding disc:
    kind: tool accessory
    names: flap disc, grinding wheel
  sandpaper:
    kind: tool accessory
    names: sanding disc, sanding belt, sanding sheet
  polishing pad:
    kind: tool accessory
    names: buffing pad
  chainsaw chain:
    kind: tool accessory
    names: saw chain
  strimmer line:
    kind: tool accessory
    names: trimmer line
  mower blade:
    kind: tool accessory
    names: lawn mower blade
  mixing paddle:
    kind: tool accessory
  guide rail:
    kind: tool accessory
    names: saw track, saw guide
  mitre saw stand:
    kind: tool accessory
    names: saw stand
  drill stand:
    kind: tool accessory
    names: drill guide
  power tool battery:
    kind: tool accessory
    names: drill battery, tool battery
  power tool charger:
    kind: tool accessory
    names: drill charger
  air hose:
    kind: tool accessory
    names: compressor hose
  toolbox:
    kind: tool accessory
    names: tool chest, tool case
    models: Systainer, TSTAK, Packout, Makpac
  tool bag:
    kind: tool accessory
  tool belt:
    kind: tool accessory
  woodworking jig:
    kind: tool accessory
    names: jig
  worktop jig:
    kind: woodworking jig
    names: kitchen worktop jig
    jobs: join worktops, fit kitchen
  pocket hole jig:
    kind: woodworking jig
    names: kreg jig
    models: Kreg
  dovetail jig:
    kind: woodworking jig
    jobs: cut dovetails
  hinge jig:
    kind: woodworking jig
    jobs: fit door hinges
  lock jig:
    kind: woodworking jig
    names: lock mortiser
    jobs: fit door lock
  dowel jig:
    kind: woodworking jig
    names: dowelling jig
  masonry bit:
    kind: drill bit
    names: masonry drill bit
  sds bit:
    kind: drill bit
    names: sds drill bit
  hole saw:
    kind: drill bit
    names: hole cutter
    jobs: cut downlight holes
  core bit:
    kind: drill bit
    names: diamond core bit, core drill bit
  forstner bit:
    kind: drill bit
  spade bit:
    kind: drill bit
    names: flat bit
  auger bit:
    kind: drill bit
  step bit:
    kind: drill bit
    names: step drill bit
  tile bit:
    kind: drill bit
    names: tile drill bit
    jobs: drill tiles
  countersink:
    kind: drill bit
    names: countersink bit
  circular saw blade:
    kind: saw blade
  jigsaw blade:
    kind: saw blade
  diamond blade:
    kind: saw blade
    names: diamond disc
  multi tool blade:
    kind: saw blade
  # Materials, which are also what many tools are named after
  building material:
  timber:
    kind: building material
    names: lumber
  plasterboard:
    kind: building material
    names: drywall, sheetrock, gyprock, gypsum board, wallboard
  skirting board:
    kind: building material
    names: skirting, baseboard, base moulding
  coving:
    kind: building material
    names: cornice, crown moulding
  paving slab:
    kind: building material
    names: paver, paving stone, flagstone
  sealant:
    kind: building material
    names: caulk, caulking, mastic, sealer
  glue:
    kind: building material
    names: adhesive
  filler:
    kind: building material
    names: spackle, spackling, polyfilla
  acrylic sheet:
    kind: building material
    names: perspex, plexiglass
  cladding:
    kind: building material
    names: siding, weatherboard
  downpipe:
    kind: building material
    names: downspout, drainpipe
  draught excluder:
    kind: building material
    names: weatherstrip, weatherstripping
  cable tie:
    kind: building material
    names: zip tie
  white spirit:
    kind: building material
    names: mineral spirits, paint thinner, turps
