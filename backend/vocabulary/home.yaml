home:
  # Broad kinds
  household item:
    names: homeware, household goods
  furniture:
  baby gear:
    names: baby equipment
    models: Mamas & Papas, Chicco, Joie, Graco, Nuna, Stokke, Cosatto, Mothercare, Tommee Tippee, Cybex, Hauck
  appliance:
    kind: household item
    names: home appliance
    models: Miele, Hotpoint, Beko, Russell Hobbs, Morphy Richards, Dyson

  # Cleaning
  cleaning equipment:
    kind: household item
    names: cleaning tool
  cleaning machine:
    kind: cleaning equipment
    models: Karcher, Nilfisk, Vax, Bissell, Numatic
  mop:
    kind: cleaning equipment
    names: mop and bucket, spin mop
    jobs: mop floor
  window cleaning pole:
    kind: cleaning equipment
    names: water fed pole, window cleaning kit
    jobs: clean upstairs windows, clean conservatory roof, clean solar panels
  squeegee:
    kind: cleaning equipment
    jobs: clean windows
  extendable duster:
    kind: cleaning equipment
    names: cobweb brush
  carpet sweeper:
    kind: cleaning equipment
  gutter cleaning tool:
    kind: cleaning equipment
    names: gutter scoop
    jobs: clean gutters
  patio cleaner attachment:
    kind: cleaning equipment
    names: patio cleaner, surface cleaner
    models: T-Racer
    jobs: clean patio
  snow foam lance:
    kind: cleaning equipment
    names: foam lance
    jobs: wash car
  pressure washer hose:
    kind: cleaning equipment
  pressure washer lance:
    kind: cleaning equipment
  pressure washer:
    kind: cleaning machine
    names: jet wash, jet washer, power washer, water blaster, gerni, pressure cleaner, high pressure cleaner, power wash
    models: 'Karcher K#, Nilfisk Core, Nilfisk C#, Aquatak, Bosch AQT, Kranzle, Stihl RE#'
    jobs: clean patio, clean decking, clean driveway, wash car, clean paving, wash bike, clean deck, wash patio
  vacuum cleaner:
    kind: cleaning machine
    names: vacuum, hoover, vac
    models: 'Dyson V#, Dyson DC#, Dyson Ball, Numatic Henry, Henry HVR, Sebo, Shark Lift-Away, Miele C#'
    jobs: vacuum carpet, clean house, clean car interior
  carpet cleaner:
    kind: cleaning machine
    names: carpet washer, carpet shampooer, carpet cleaning machine, carpet extractor
    models: Rug Doctor, Puzzi, ProHeat, Bissell Big Green, Vax Platinum, Vax Rapid Power, Vax Dual Power, Britex, Prochem
    jobs: clean carpet, wash rug, remove stains, clean sofa
  upholstery cleaner:
    kind: cleaning machine
    names: spot cleaner, sofa cleaner
    models: SpotClean, SpotWash, Bissell Little Green
    jobs: clean sofa, clean car seats, clean mattress, remove stains
  steam cleaner:
    kind: cleaning machine
    models: 'Karcher SC#, Polti, Vaporetto, Dupray'
    jobs: clean oven, clean grout, clean tiles, kill bed bugs
  floor polisher:
    kind: cleaning machine
    names: floor buffer, polisher
    jobs: polish floor
  floor scrubber:
    kind: cleaning machine
    names: scrubber dryer, hard floor cleaner, floor cleaner
    models: 'Karcher FC#, CrossWave, Tineco'
    jobs: scrub floor
  window vacuum:
    kind: cleaning machine
    names: window vac, window cleaner
    models: 'Karcher WV#'
    jobs: clean windows, remove condensation
  gutter vacuum:
    kind: cleaning machine
    names: gutter vac
    models: SkyVac
    jobs: clean gutters
  pond vacuum:
    kind: cleaning machine
    names: pond vac
    models: PondoVac
    jobs: clean pond
  pool cleaner:
    kind: cleaning machine
    names: pool vacuum
    jobs: clean pool
  ultrasonic cleaner:
    kind: cleaning machine
    names: ultrasonic bath
    jobs: clean jewellery, clean carburettor
  ozone generator:
    kind: cleaning machine
    names: ozone machine
    jobs: remove smells
  disinfectant fogger:
    kind: cleaning machine
    names: ulv fogger
    jobs: disinfect room
  spin scrubber:
    kind: cleaning machine
    names: electric scrubber
    jobs: scrub bathroom
  steam mop:
    kind: steam cleaner
    names: floor steamer
    jobs: clean floor
  wet and dry vacuum:
    kind: vacuum cleaner
    names: wet vac, shop vac, wet dry vac, wet and dry vac, wet and dry vacuum cleaner, wet and dry hoover
    models: 'Karcher WD#, Numatic George'
    jobs: suck up water, clear building dust
  cordless vacuum:
    kind: vacuum cleaner
    names: stick vacuum, cordless vacuum cleaner, cordless hoover
  handheld vacuum:
    kind: vacuum cleaner
    names: dustbuster, car vacuum, handheld vacuum cleaner, handheld hoover
  robot vacuum:
    kind: vacuum cleaner
    names: robot hoover, robot vacuum cleaner, robovac
    models: Roomba, Roborock
  ash vacuum:
    kind: vacuum cleaner
    names: ash vac
    jobs: clean fireplace

  # Laundry and sewing
  clothes iron:
    kind: appliance
    names: iron, steam iron
    jobs: iron clothes
  clothes steamer:
    kind: appliance
    names: garment steamer, steamer
    models: Fridja
    jobs: steam dress, remove creases
  trouser press:
    kind: appliance
  washing machine:
    kind: appliance
    names: clothes washer
    jobs: wash clothes
  tumble dryer:
    kind: appliance
    names: clothes dryer, dryer
    jobs: dry clothes
  spin dryer:
    kind: appliance
  fabric shaver:
    kind: appliance
    names: lint remover, debobbler
  sewing machine:
    kind: appliance
    models: 'Janome, Bernina, Pfaff, Elna, Juki, Innov-is, Singer Heavy Duty, Singer #, Husqvarna Viking'
    jobs: sew clothes, hem trousers, make curtains, mend clothes, alter dress
  knitting machine:
    kind: appliance
    models: Sentro, Addi Express
    jobs: knit jumper
  overlocker:
    kind: sewing machine
    names: serger, overlock machine
    models: Brother 1034D
    jobs: finish seams
  coverstitch machine:
    kind: sewing machine
    names: coverstitch
  embroidery machine:
    kind: sewing machine
    jobs: embroider logo
  ironing board:
    kind: household item
    jobs: iron clothes
  clothes airer:
    kind: household item
    names: airer, clothes horse, drying rack
    jobs: dry clothes
  heated airer:
    kind: clothes airer
  dressmakers dummy:
    kind: household item
    names: dress form, tailors dummy
    jobs: fit dress
  mannequin:
    kind: household item
    jobs: display clothes
  sewing kit:
    kind: household item
    names: sewing box
  fabric scissors:
    kind: household item
    names: dressmaking shears, pinking shears
    jobs: cut fabric
  rotary cutter:
    kind: household item
    jobs: cut fabric
  cutting mat:
    kind: household item

  # Kitchen
  kitchen appliance:
    kind: appliance
    names: kitchen gadget, kitchen equipment
    models: Breville, Tefal, Cuisinart, Kenwood, De'Longhi
  cookware:
    kind: household item
    names: kitchenware, pots and pans
    models: Le Creuset
  bakeware:
    kind: household item
    names: baking equipment
  kitchen utensil:
    kind: household item
    names: kitchen tool
  food mixer:
    kind: kitchen appliance
    names: mixer, cake mixer, kitchen mixer
    jobs: bake cake, whip cream
  food processor:
    kind: kitchen appliance
    models: Magimix, Robot Coupe
    jobs: chop vegetables, make pastry
  blender:
    kind: kitchen appliance
    names: smoothie maker, liquidiser
    models: NutriBullet, Vitamix, Blendtec, Nutri Ninja
    jobs: make smoothies, blend soup
  juicer:
    kind: kitchen appliance
    names: juice extractor, slow juicer
    models: Hurom, Kuvings
    jobs: make juice
  coffee machine:
    kind: kitchen appliance
    names: coffee maker
    models: Nespresso, Tassimo, Dolce Gusto, Keurig, Moccamaster
    jobs: make coffee
  coffee grinder:
    kind: kitchen appliance
    names: burr grinder, grinder
    models: Baratza, Mazzer, Niche Zero
    jobs: grind coffee
  milk frother:
    kind: kitchen appliance
    models: Aeroccino
  kettle:
    kind: kitchen appliance
    names: electric kettle
    jobs: boil water
  toaster:
    kind: kitchen appliance
    jobs: make toast
  microwave:
    kind: kitchen appliance
    names: microwave oven
    jobs: heat food
  mini oven:
    kind: kitchen appliance
    names: toaster oven, countertop oven, portable oven
  halogen oven:
    kind: kitchen appliance
  portable hob:
    kind: kitchen appliance
    names: hot plate, portable cooktop, hob
    jobs: cook without kitchen
  induction hob:
    kind: portable hob
  air fryer:
    kind: kitchen appliance
    models: ActiFry, Cosori
  deep fat fryer:
    kind: kitchen appliance
    names: deep fryer, fryer
    jobs: fry chips
  slow cooker:
    kind: kitchen appliance
    names: crock pot
    jobs: cook stew
  pressure cooker:
    kind: kitchen appliance
  multi cooker:
    kind: kitchen appliance
    names: instant pot
    models: Thermomix, Ninja Foodi
  rice cooker:
    kind: kitchen appliance
    models: Zojirushi
    jobs: cook rice
  food steamer:
    kind: kitchen appliance
    names: steamer
    jobs: steam vegetables
  sous vide:
    kind: kitchen appliance
    names: immersion circulator, sous vide machine
    models: Anova
  soup maker:
    kind: kitchen appliance
    jobs: make soup
  bread maker:
    kind: kitchen appliance
    names: bread machine
    jobs: bake bread
  ice cream maker:
    kind: kitchen appliance
    names: ice cream machine, gelato maker
    models: Ninja Creami
    jobs: make ice cream
  yoghurt maker:
    kind: kitchen appliance
    names: yogurt maker
  waffle maker:
    kind: kitchen appliance
    names: waffle iron
    jobs: make waffles
  crepe maker:
    kind: kitchen appliance
    names: pancake maker
    jobs: make pancakes
  sandwich toaster:
    kind: kitchen appliance
    names: toastie maker, panini press, jaffle maker, sandwich press
  electric grill:
    kind: kitchen appliance
    names: health grill
    models: George Foreman
  raclette grill:
    kind: kitchen appliance
    names: raclette
  fondue set:
    kind: kitchen appliance
    names: fondue
  hot pot cooker:
    kind: kitchen appliance
    names: steamboat pot
  pasta maker:
    kind: kitchen appliance
    names: pasta machine, pasta roller
    models: Marcato, Imperia
    jobs: make pasta
  food dehydrator:
    kind: kitchen appliance
    names: dehydrator
    jobs: dry fruit, make jerky
  vacuum sealer:
    kind: kitchen appliance
    names: vacuum packer
    models: FoodSaver
    jobs: seal food
  meat mincer:
    kind: kitchen appliance
    names: meat grinder, mincer
    jobs: mince meat
  sausage stuffer:
    kind: kitchen appliance
    names: sausage maker
    jobs: make sausages
  meat slicer:
    kind: kitchen appliance
    names: food slicer, deli slicer
    jobs: slice ham
  electric carving knife:
    kind: kitchen appliance
    names: electric knife
    jobs: carve turkey
  grain mill:
    kind: kitchen appliance
    names: flour mill
    jobs: mill flour
  soda maker:
    kind: kitchen appliance
    names: sodastream
  chocolate tempering machine:
    kind: kitchen appliance
    names: chocolate melter
  fridge:
    kind: kitchen appliance
    names: refrigerator
    jobs: chill food, chill drinks
  freezer:
    kind: kitchen appliance
    names: deep freeze
    jobs: freeze food
  chest freezer:
    kind: freezer
  dishwasher:
    kind: kitchen appliance
    jobs: wash dishes
  water cooler:
    kind: kitchen appliance
    names: water dispenser
  mini fridge:
    kind: fridge
    names: bar fridge, drinks fridge, beer fridge
  wine fridge:
    kind: fridge
    names: wine cooler
  stand mixer:
    kind: food mixer
    models: KitchenAid, Kenwood Chef, kMix
    jobs: knead dough
  hand mixer:
    kind: food mixer
    names: electric whisk, hand beater
  hand blender:
    kind: blender
    names: stick blender, immersion blender
    models: Bamix
  espresso machine:
    kind: coffee machine
    names: espresso maker
    models: Gaggia, Sage Barista, Barista Express, La Marzocco, Rancilio
  stock pot:
    kind: cookware
    names: cooking pot
    jobs: cook for crowd
  saucepan:
    kind: cookware
  frying pan:
    kind: cookware
    names: skillet
  wok:
    kind: cookware
  casserole dish:
    kind: cookware
    names: dutch oven
  roasting tin:
    kind: cookware
    names: roasting pan
    jobs: roast turkey
  jam pan:
    kind: cookware
    names: preserving pan, maslin pan
    jobs: make jam, make marmalade
  pressure canner:
    kind: cookware
    names: canner
    jobs: preserve food
  fish kettle:
    kind: cookware
    jobs: poach salmon
  tagine:
    kind: cookware
  cake tin:
    kind: bakeware
    names: cake pan, cake mould
    jobs: bake cake
  muffin tin:
    kind: bakeware
    names: cupcake tray
  cake decorating kit:
    kind: bakeware
    names: piping set, icing set
    jobs: decorate cake
  cake turntable:
    kind: bakeware
    names: icing turntable
    jobs: decorate cake
  cookie cutter:
    kind: bakeware
    names: biscuit cutter
  chocolate mould:
    kind: bakeware
  proving basket:
    kind: bakeware
    names: banneton
  kitchen scales:
    kind: kitchen utensil
    names: food scale
    jobs: weigh ingredients
  kitchen knife:
    kind: kitchen utensil
    names: chefs knife
  knife sharpener:
    kind: kitchen utensil
    jobs: sharpen knives
  mandoline:
    kind: kitchen utensil
    names: mandoline slicer
  spiraliser:
    kind: kitchen utensil
  meat thermometer:
    kind: kitchen utensil
    names: food thermometer
    models: Thermapen, Meater
  cafetiere:
    kind: kitchen utensil
    names: french press, coffee plunger
  fruit press:
    kind: kitchen utensil
    jobs: press apples, make cider
  apple press:
    kind: fruit press
    names: cider press
  wine press:
    kind: fruit press
  fruit crusher:
    kind: kitchen utensil
    names: apple crusher, scratter
    jobs: crush apples
  home brew kit:
    kind: kitchen utensil
    names: brewing kit, brewing equipment
    models: Grainfather, BrewZilla
    jobs: brew beer
  fermenter:
    kind: kitchen utensil
    jobs: make wine
  demijohn:
    kind: fermenter
    names: carboy
  bottle capper:
    kind: kitchen utensil
    jobs: bottle beer
  wine corker:
    kind: kitchen utensil
    names: corker
    jobs: bottle wine
  sushi kit:
    kind: kitchen utensil
    jobs: make sushi

  # Heating, cooling and drying
  heater:
    kind: appliance
    names: space heater, portable heater
    jobs: heat room, keep warm
  fan:
    kind: appliance
    names: electric fan, cooling fan
    jobs: cool room, keep cool
  air conditioner:
    kind: appliance
    names: air con, air conditioning unit, ac unit, portable ac, air con unit
    jobs: cool room, cool bedroom, keep cool
  air cooler:
    kind: appliance
    names: evaporative cooler, swamp cooler
    jobs: cool room
  dehumidifier:
    kind: appliance
    models: Meaco, Ebac
    jobs: remove damp, dry room, dry plaster, stop mould, dry laundry
  humidifier:
    kind: appliance
  air purifier:
    kind: appliance
    names: air cleaner, air scrubber
    models: Blueair, Levoit
    jobs: clean air, remove pollen
  air mover:
    kind: appliance
    names: carpet dryer, floor dryer
    jobs: dry carpet, dry flood damage
  electric blanket:
    kind: appliance
    names: heated blanket, heated throw
  electric heater:
    kind: heater
    models: Dimplex
  gas heater:
    kind: heater
    names: propane heater, calor heater
    models: Superser
  diesel heater:
    kind: heater
    jobs: heat workshop
  paraffin heater:
    kind: heater
    names: kerosene heater
  fan heater:
    kind: electric heater
    names: blow heater
  oil filled radiator:
    kind: electric heater
    names: oil heater, column heater, electric radiator
  convector heater:
    kind: electric heater
    names: panel heater
  infrared heater:
    kind: electric heater
    names: halogen heater, radiant heater
  pedestal fan:
    kind: fan
    names: standing fan
  tower fan:
    kind: fan
  desk fan:
    kind: fan
    names: table fan
  floor fan:
    kind: fan
    names: drum fan, industrial fan

  # Furniture and guests
  chair:
    kind: furniture
    jobs: seat guests
  table:
    kind: furniture
  stool:
    kind: furniture
  bench:
    kind: furniture
  sofa:
    kind: furniture
    names: couch, settee
  bed:
    kind: furniture
    jobs: sleep guests
  bean bag:
    kind: furniture
  clothes rail:
    kind: furniture
    names: garment rack, clothes rack, clothing rail, coat rack
    jobs: hang clothes, hang coats
  room divider:
    kind: furniture
    names: folding screen, privacy screen
  mirror:
    kind: furniture
  full length mirror:
    kind: mirror
  shelving unit:
    kind: furniture
  bookcase:
    kind: shelving unit
    names: bookshelf
  desk:
    kind: furniture
    jobs: work from home
  rug:
    kind: furniture
  lamp:
    kind: furniture
  floor lamp:
    kind: lamp
  table lamp:
    kind: lamp
  garden furniture:
    kind: furniture
    names: patio furniture, outdoor furniture, patio set
  parasol:
    kind: garden furniture
    names: garden umbrella, patio umbrella
    jobs: shade table
  sun lounger:
    kind: garden furniture
    names: lounger
  dining chair:
    kind: chair
  office chair:
    kind: chair
    names: desk chair
    models: Aeron
  armchair:
    kind: chair
  gaming chair:
    kind: chair
  rocking chair:
    kind: chair
    names: nursing chair
  deckchair:
    kind: chair
  dining table:
    kind: table
  coffee table:
    kind: table
  picnic table:
    kind: table
    names: picnic bench
  card table:
    kind: table
  standing desk:
    kind: desk
    names: sit stand desk
  guest bed:
    kind: bed
    names: spare bed
  air bed:
    kind: guest bed
    names: air mattress, inflatable mattress, blow up bed, blow up mattress, inflatable bed
    models: AeroBed, ReadyBed
  folding bed:
    kind: guest bed
    names: z bed, rollaway bed, fold up bed
  sofa bed:
    kind: guest bed
    names: futon, sleeper sofa
  mattress:
    kind: household item
    jobs: sleep guests
  mattress topper:
    kind: household item
  bedding:
    kind: household item
    names: bed linen
  cushion:
    kind: household item
  floor cushion:
    kind: cushion
  blackout blind:
    kind: household item
    names: travel blind
  safe box:
    kind: household item
    names: lock box
  bathroom scales:
    kind: household item
    names: body scale
  sad lamp:
    kind: household item
    names: light therapy lamp, daylight lamp
    models: Lumie
  grow light:
    kind: household item
    names: grow lamp
    jobs: grow seedlings
  humane trap:
    kind: household item
    names: mouse trap, live trap
    jobs: catch mice
  bug zapper:
    kind: household item
    names: insect killer
  duvet:
    kind: bedding
    names: doona, comforter, quilt
  pillow:
    kind: bedding
  blanket:
    kind: bedding

  # Moving
  moving equipment:
    kind: household item
    names: removal equipment
    jobs: move house
  sack truck:
    kind: moving equipment
    names: hand truck, sack barrow, sack trolley, hand trolley, trolley
    jobs: move boxes, move fridge, move washing machine
  platform trolley:
    kind: moving equipment
    names: flatbed trolley, platform truck, trolley
    jobs: move boxes
  furniture dolly:
    kind: moving equipment
    names: dolly, furniture skate, moving dolly, piano dolly, furniture trolley
    jobs: move sofa, move piano, move furniture
  furniture slider:
    kind: moving equipment
    names: furniture mover, furniture lifter
    jobs: move sofa, move furniture
  appliance roller:
    kind: moving equipment
    jobs: move washing machine
  moving strap:
    kind: moving equipment
    names: lifting strap, carrying strap
    models: Shoulder Dolly
    jobs: move sofa, carry furniture
  moving blanket:
    kind: moving equipment
    names: removal blanket, furniture blanket, furniture pad
    jobs: protect furniture
  moving box:
    kind: moving equipment
    names: packing box, moving crate, removal crate, removal box
    jobs: pack belongings
  storage box:
    kind: moving equipment
    names: storage crate, plastic crate
  mattress bag:
    kind: moving equipment
    jobs: move mattress
  tape gun:
    kind: moving equipment
    names: tape dispenser
  shopping trolley:
    kind: moving equipment
    names: shopping cart
  stair climber trolley:
    kind: sack truck
    names: stair climbing sack truck, stair climber sack truck, stair dolly

  # Babies and children
  pushchair:
    kind: baby gear
    names: pram, stroller, buggy, baby carriage
    models: Bugaboo, iCandy, Silver Cross, UPPAbaby, Maclaren, Baby Jogger, Quinny, Phil & Teds, Mountain Buggy, Xplory, Cybex Priam, Nuna Mixx, Ickle Bubba
    jobs: push baby
  buggy board:
    kind: baby gear
    names: stroller board
    models: Lascal
  pushchair rain cover:
    kind: baby gear
    names: pram rain cover, buggy rain cover
  footmuff:
    kind: baby gear
    names: cosy toes
  child car seat:
    kind: baby gear
    names: car seat, child seat, child restraint
    models: Maxi-Cosi, Britax, BeSafe, Cybex Sirona, Axkid
    jobs: drive with child
  isofix base:
    kind: baby gear
    names: car seat base
  cot:
    kind: baby gear
    names: crib, baby cot, baby bed
  cot bed:
    kind: cot
  moses basket:
    kind: baby gear
    names: bassinet
  carrycot:
    kind: baby gear
  baby carrier:
    kind: baby gear
    names: baby sling, baby wrap, papoose
    models: Ergobaby, BabyBjorn, Tula, Manduca
    jobs: carry baby
  high chair:
    kind: baby gear
    names: baby chair, feeding chair
    models: Tripp Trapp, Antilop
    jobs: feed baby
  baby floor seat:
    kind: baby gear
    names: bumbo
  baby bouncer:
    kind: baby gear
    names: bouncer chair, baby rocker
    models: BabyBjorn Bouncer
  baby swing:
    kind: baby gear
    models: mamaRoo
  baby jumper:
    kind: baby gear
    names: jumperoo, activity centre
  door bouncer:
    kind: baby gear
  baby walker:
    kind: baby gear
    names: push walker
  playpen:
    kind: baby gear
    names: play yard
  play mat:
    kind: baby gear
    names: baby gym
  baby nest:
    kind: baby gear
    names: baby lounger
    models: Sleepyhead, DockATot
  baby monitor:
    kind: baby gear
    names: baby camera
    models: Angelcare, Owlet, Nanit
    jobs: watch baby
  stair gate:
    kind: baby gear
    names: baby gate, safety gate
    jobs: block stairs
  bed guard:
    kind: baby gear
    names: bed rail
  baby bath:
    kind: baby gear
    names: baby bathtub
    models: Shnuggle
    jobs: bath baby
  changing table:
    kind: baby gear
    names: changing unit, change table
  changing bag:
    kind: baby gear
    names: nappy bag, diaper bag
  bottle steriliser:
    kind: baby gear
    names: steriliser
    jobs: sterilise bottles
  bottle warmer:
    kind: baby gear
  formula maker:
    kind: baby gear
    models: Perfect Prep, Baby Brezza
  breast pump:
    kind: baby gear
    models: 'Medela, Elvie, Spectra S#'
    jobs: express milk
  nursing pillow:
    kind: baby gear
    names: feeding pillow
  pregnancy pillow:
    kind: baby gear
    names: maternity pillow
  baby scales:
    kind: baby gear
    jobs: weigh baby
  birth pool:
    kind: baby gear
    names: birthing pool
    jobs: give birth
  potty:
    kind: baby gear
    names: toilet training seat
  reusable nappy:
    kind: baby gear
    names: cloth nappy, cloth diaper
  white noise machine:
    kind: baby gear
    names: sleep machine
  double pushchair:
    kind: pushchair
    names: double buggy, double stroller, twin pram, double pram, twin stroller
    models: Bugaboo Donkey
  travel pushchair:
    kind: pushchair
    names: travel stroller, travel buggy, travel pram, umbrella stroller
    models: Babyzen, Babyzen Yoyo, Pockit, Bugaboo Butterfly, Joolz Aer
    jobs: fly with baby
  running buggy:
    kind: pushchair
    names: jogging stroller, running pram, running stroller
    models: Urban Glide, Out n About
    jobs: run with baby
  travel system:
    kind: pushchair
  baby car seat:
    kind: child car seat
    names: infant car seat, baby capsule, infant carrier
    models: CabrioFix, Maxi-Cosi Pebble
  booster seat:
    kind: child car seat
    names: high back booster, car booster
    models: Mifold, BubbleBum
  travel cot:
    kind: cot
    names: portacot, pack n play, pack and play, travel crib, portable crib, portable cot
    jobs: sleep visiting baby
  bedside crib:
    kind: cot
    names: co sleeper, bedside cot
    models: Next2Me, SnuzPod, Snoo
  child carrier backpack:
    kind: baby carrier
    names: baby backpack, hiking baby carrier, toddler carrier, child carrier, baby carrier backpack
    models: Osprey Poco, Kid Comfort, LittleLife
    jobs: hike with toddler

  # Care and grooming
  care equipment:
    kind: household item
    names: daily living aid
  beauty equipment:
    kind: household item
    names: grooming equipment
  hospital bed:
    kind: care equipment
    names: profiling bed, care bed
  pressure mattress:
    kind: care equipment
    names: pressure relief mattress
  patient hoist:
    kind: care equipment
    names: patient lift, mobile hoist
    jobs: lift patient
  commode:
    kind: care equipment
    names: commode chair
  shower chair:
    kind: care equipment
    names: shower stool, shower seat
  bath lift:
    kind: care equipment
  bath board:
    kind: care equipment
    names: bath seat
  raised toilet seat:
    kind: care equipment
    names: toilet riser
  toilet frame:
    kind: care equipment
  overbed table:
    kind: care equipment
  riser recliner:
    kind: care equipment
    names: lift chair, rise and recline chair
  perching stool:
    kind: care equipment
  transfer board:
    kind: care equipment
    names: slide board
  reacher:
    kind: care equipment
    names: grabber, reaching aid
  blood pressure monitor:
    kind: care equipment
    jobs: check blood pressure
  pulse oximeter:
    kind: care equipment
    names: oximeter
  tens machine:
    kind: care equipment
    names: tens unit
    jobs: ease labour pain
  nebuliser:
    kind: care equipment
  cold therapy machine:
    kind: care equipment
    names: ice therapy machine
    models: Cryo Cuff, Game Ready
  massage table:
    kind: beauty equipment
    names: massage bed, massage couch, treatment couch
    jobs: give massage
  massage chair:
    kind: beauty equipment
  massage gun:
    kind: beauty equipment
    names: percussion massager
    models: Theragun, Hypervolt
    jobs: ease sore muscles
  foot spa:
    kind: beauty equipment
    names: foot bath
  hair dryer:
    kind: beauty equipment
    names: blow dryer
    models: Dyson Supersonic, Parlux
    jobs: dry hair
  hair straightener:
    kind: beauty equipment
    names: flat iron, straightener
    models: GHD
    jobs: straighten hair
  hair curler:
    kind: beauty equipment
    names: curling tongs, curling wand, curling iron, hair styler
    models: Airwrap
    jobs: curl hair
  hair clippers:
    kind: beauty equipment
    names: clippers, hair trimmer
    models: Wahl
    jobs: cut hair
  nail lamp:
    kind: beauty equipment
    names: gel nail lamp
    jobs: cure gel nails
  makeup mirror:
    kind: beauty equipment
    names: hollywood mirror, vanity mirror
  makeup chair:
    kind: beauty equipment
  directors chair:
    kind: chair
  spray tan machine:
    kind: beauty equipment
    names: spray tan kit
  facial steamer:
    kind: beauty equipment
  led face mask:
    kind: beauty equipment
  portable sauna:
    kind: beauty equipment
    names: sauna tent, sauna
  # Fittings, which are also what many tools are named after
  fitting:
  cooker:
    kind: appliance
    names: stove, range, range cooker
  oven:
    kind: appliance
  cooktop:
    kind: appliance
    names: hob, stovetop
  cooker hood:
    kind: appliance
    names: range hood, extractor hood, vent hood
  extractor fan:
    kind: fan
    names: exhaust fan, ventilation fan, vent fan
  water heater:
    kind: appliance
    names: hot water heater, hot water tank, hot water system
  waste disposal unit:
    kind: appliance
    names: garbage disposal, garbage disposer, waste disposer
  cupboard:
    kind: furniture
    names: cabinet
  wardrobe:
    kind: furniture
    names: closet, armoire
  chest of drawers:
    kind: furniture
    names: dresser, tallboy
  bedside table:
    kind: furniture
    names: nightstand
  worktop:
    kind: fitting
    names: countertop, benchtop
  tap:
    kind: fitting
    names: faucet, spigot
  sink:
    kind: fitting
    names: basin, washbasin
  bath:
    kind: fitting
    names: bathtub, tub
  toilet:
    kind: fitting
    names: loo, wc
  light fitting:
    kind: fitting
    names: light fixture, lighting fixture, luminaire
  light bulb:
    kind: fitting
    names: bulb, light globe
  plug socket:
    kind: fitting
    names: outlet, power outlet, receptacle, power point, wall socket
  switch plate:
    kind: fitting
    names: wall plate, faceplate, outlet cover, switch cover
  window blind:
    kind: fitting
    names: blind, window shade
  curtain:
    kind: fitting
    names: drape
  handrail:
    kind: fitting
    names: banister, stair rail
  grab rail:
    kind: fitting
    names: grab bar
  smoke alarm:
    kind: fitting
    names: smoke detector
  rubbish bin:
    kind: household item
    names: dustbin, trash can, garbage can, waste bin, wastebasket
  bin bag:
    kind: household item
    names: trash bag, garbage bag, bin liner, rubbish bag
