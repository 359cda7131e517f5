electronics:
  # Cameras
  electronics:
    names: electronic device, gadget
    models: Sony, Panasonic, Samsung, Toshiba, Huawei, Anker, Logitech, Garmin, Belkin, Apple, LG, Microsoft, Epson, JVC, Xiaomi, Motorola, Elgato
  camera gear:
    names: camera equipment, photography equipment, photography gear, film equipment, filming equipment, video equipment
    models: Canon, Nikon, Fujifilm, Fuji, Olympus, Pentax, Leica, Hasselblad, Blackmagic, Arri, DJI, Kodak, Minolta, Tilta, SmallRig, Neewer, Zacuto, Wooden Camera, Lanparte, Redrock Micro, Vocas, Movcam, Chrosziel, Came-TV, PolarPro, Ulanzi, Ikan, Fotodiox, E-Mount, EF Mount, RF Mount, FE Mount, PL Mount, F-Mount, Z-Mount, L-Mount, MFT Mount, Canon Mount, Nikon Mount, Sony Mount, Micro Four Thirds
  camera:
    kind: camera gear
    names: cam, camera body
    jobs: take photos, take pictures, shoot video
  digital camera:
    kind: camera
    names: stills camera, digicam
    models: 'EOS, Lumix, Sony Alpha, Leica M#, Leica SL'
    jobs: photograph holiday
  dslr:
    kind: digital camera
    names: dslr camera, digital slr, digital slr camera
    models: 'Canon #D, EOS #D, Canon #DS, Canon #DX, 5D Mark, 5D Mk, 5D MkII, 5D MkIII, 5D MkIV, 5DS, 5DSR, 6D Mark, 7D Mark, 1DX, 1DC, Canon Rebel, EOS Rebel, Canon T#i, Nikon D#, Nikon Df, Pentax K#'
    jobs: photograph wedding, shoot portraits, learn photography
  mirrorless camera:
    kind: digital camera
    names: mirrorless, compact system camera
    models: 'Sony A#, Sony Alpha A#, A7S, A7SII, A7SIII, A7R, A7RII, A7RIII, A7RIV, A7II, A7III, A7IV, A7C, A6000, A6300, A6400, A6500, A6600, A6700, Sony NEX, Sony ZV-E#, EOS R, EOS RP, EOS M, Canon R#, Canon RP, Canon M#, Nikon Z#, Nikon Zf, Nikon Zfc, GH#, Lumix G#, Lumix GX#, Lumix S#, Panasonic G#, Panasonic GX#, Panasonic S#, Fuji XT#, Fujifilm XT#, X-Pro#, OM-D, Olympus OMD, Olympus Pen, OM System, Sigma fp, X-T1, X-T2, X-T3, X-T4, X-T5, X-T10, X-T20, X-T30, X-H1, X-H2, X-E2, X-E3, X-E4, X-S10, X-S20, E-M1, E-M5, E-M10'
    jobs: photograph wedding, film wedding, shoot portraits
  compact camera:
    kind: digital camera
    names: point and shoot, point and shoot camera, pocket camera
    models: 'RX100, Sony RX#, PowerShot, Ixus, G7X, Coolpix, Cyber-shot, Fuji X100, Fujifilm X100, X100F, X100T, X100V, X100VI, Ricoh GR, Leica Q, Lumix LX#, Lumix TZ#'
  bridge camera:
    kind: digital camera
    names: superzoom camera
    models: 'RX10, Lumix FZ#, Coolpix P#, Nikon P#, FinePix'
    jobs: photograph wildlife
  vlogging camera:
    kind: digital camera
    names: vlog camera
    models: 'ZV-#'
    jobs: film vlog
  medium format camera:
    kind: camera
    names: medium format
    models: 'GFX, Phase One, Mamiya, Bronica, Rolleiflex, Hasselblad H#, Hasselblad X#, Pentax 645, Pentax 67, RZ67, RB67, Hasselblad 500, Hasselblad 501, Hasselblad 503'
    jobs: shoot fashion
  film camera:
    kind: camera
    names: analogue camera, analog camera, 35mm camera, film slr
    models: 'Canon AE-#, Nikon FM, Nikon FE, Pentax K1000, Pentax ME, Olympus OM#, Olympus Mju, Olympus Trip, Contax T#, Contax G#, Yashica, Praktica, Zenit, Holga, Lomography'
    jobs: shoot analogue
  large format camera:
    kind: camera
    names: view camera, field camera
    models: Sinar, Linhof, Graflex
  instant camera:
    kind: camera
    names: polaroid, polaroid camera, instant film camera
    models: Instax
    jobs: take party photos
  underwater camera:
    kind: camera
    names: waterproof camera, dive camera
    models: 'Olympus Tough, Olympus TG#, SeaLife, Nikonos'
    jobs: photograph underwater
  trail camera:
    kind: camera
    names: wildlife camera, camera trap, game camera
    jobs: film wildlife
  time lapse camera:
    kind: camera
    models: Brinno
    jobs: film time lapse
  video camera:
    kind: camera
    names: movie camera
    jobs: film wedding, film event, record video, film interview
  camcorder:
    kind: video camera
    names: handycam
    models: 'Legria, Vixia, Canon XA#, Canon XF#, Canon XC#, Sony PXW, Sony PMW, Sony HXR, Sony FDR, Sony HVR, Sony EX#, Sony Z#, Sony AX#, XDCAM, NXCAM, Panasonic AG, Panasonic HC, HVX#, DVX#, JVC GY'
    jobs: film conference, film school play
  cinema camera:
    kind: video camera
    names: cine camera, digital cinema camera, production camera
    models: 'Sony FS#, Sony FX#, PXW-FS#, PXW-FX#, NEX-FS#, FS5, FS7, FS700, FX3, FX6, FX9, FX30, Sony F55, Sony F5, Sony Venice, Sony Burano, Canon C#, EOS C#, C100, C300, Cinema EOS, Arri Alexa, Alexa Mini, Alexa Classic, Alexa XT, Alexa LF, Amira, RED Epic, RED Scarlet, RED Dragon, RED Raven, RED Weapon, RED Helium, RED Gemini, RED Monstro, RED Komodo, V-Raptor, DSMC#, Ursa, BMPCC, BMCC, BMPC, Blackmagic Pocket, Blackmagic Micro, Pyxis, EVA#, VariCam, Panasonic AF#, Z Cam, Kinefinity, Ronin 4D, RED One MX, Pocket 4K, Pocket 6K, Blackmagic #K, Scarlet-W, Epic-W'
    jobs: shoot short film, film music video, film documentary, shoot commercial
  action camera:
    kind: video camera
    names: action cam, gopro, sports camera, helmet camera
    models: 'GoPro Hero, Hero #, Osmo Action, Akaso, Garmin Virb, Insta360 Go, Insta360 Ace'
    jobs: film underwater, film skiing, film cycling
  360 camera:
    kind: video camera
    names: '360 degree camera, vr camera, spherical camera'
    models: Insta360, Ricoh Theta, GoPro Max, GoPro Fusion, GoPro Omni, Gear 360, Kandao, Vuze, Matterport
    jobs: make virtual tour
  gimbal camera:
    kind: video camera
    models: Osmo Pocket, DJI Pocket, DJI Osmo, Osmo Pro, Osmo Plus, Osmo Raw, Osmo
    jobs: film vlog
  slow motion camera:
    kind: video camera
    names: high speed camera
    models: Phantom Flex, Phantom VEO, Phantom Miro, Chronos, Freefly Ember
    jobs: film slow motion
  broadcast camera:
    kind: video camera
    names: studio camera, eng camera
    jobs: film live show
  ptz camera:
    kind: video camera
    models: PTZOptics, BirdDog
    jobs: stream conference
  webcam:
    kind: video camera
    names: web camera
    models: 'Logitech C#, Logitech Brio, Facecam'
    jobs: make video calls
  super 8 camera:
    kind: video camera, film camera
    names: super 8, 8mm camera
    models: Nizo, Beaulieu, Canon 814, Canon 1014
  16mm camera:
    kind: video camera, film camera
    names: '16mm film camera'
    models: 'Bolex, Arriflex, Aaton, Krasnogorsk, Arri SR#'

  # Lenses
  lens:
    kind: camera gear
    names: camera lens, lense
    models: 'Canon EF, Canon RF, EF-S, Canon #mm, Nikon #mm, Sony #mm, Sony FE, G Master, Nikkor, Nikon AF-S, Sigma, Tamron, Tokina, Samyang, Rokinon, Zeiss, Voigtlander, Fujinon, Zuiko, Laowa, Viltrox, Meike, 7Artisans, TTArtisan, Irix, SLR Magic'
  prime lens:
    kind: lens
    names: prime, fixed lens
    models: 'Batis, Loxia, Otus, Milvus, Distagon, Zeiss Planar, Summicron, Summilux, Noctilux, Nocticron, Nokton, #mm f#, f# #mm'
  zoom lens:
    kind: lens
    models: '#-#mm f#, 24-70, 24-105, 18-35, 18-55, 17-55, 12-35, 28-75, Lumix G Vario, Vario-Tessar, Vario-Elmarit, #-#mm, #mm-#mm f#, #-# f#, f# #-#mm'
    jobs: photograph events
  wide angle lens:
    kind: lens
    names: wide lens, wide angle, ultra wide lens
    jobs: photograph landscapes, photograph interiors, photograph stars
  telephoto lens:
    kind: lens
    names: telephoto, tele lens, long lens
    jobs: photograph wildlife, photograph sport, photograph birds
  macro lens:
    kind: lens
    names: macro
    models: Micro-Nikkor, Canon MP-E
    jobs: shoot close ups, photograph jewellery, photograph insects
  fisheye lens:
    kind: lens
    names: fisheye
    models: '8-15mm'
    jobs: film skateboarding
  tilt shift lens:
    kind: lens
    names: tilt shift, perspective control lens
    models: TS-E, PC-E
    jobs: photograph architecture
  portrait lens:
    kind: lens
    jobs: shoot portraits, shoot headshots
  cine lens:
    kind: lens
    names: cinema lens
    models: Cooke, Angenieux, CN-E, DZOFilm, Fujinon MK, VDSLR
    jobs: shoot short film
  vintage lens:
    kind: lens
    names: legacy lens
    models: Helios, Takumar, Canon FD, Rokkor, Pentacon, Zeiss Jena, Contax Zeiss, Leica R
  effect lens:
    kind: lens
    names: creative lens
    models: Lensbaby, Petzval
  phone lens:
    kind: lens
    names: smartphone lens, clip on lens
    models: Olloclip
  probe lens:
    kind: macro lens
    names: periscope lens
    models: Laowa Probe
  pancake lens:
    kind: prime lens
  standard lens:
    kind: prime lens
    names: nifty fifty, normal lens
  anamorphic lens:
    kind: cine lens
    names: anamorphic
    models: Atlas Orion, Iscorama, Anamorphot
  cine prime:
    kind: cine lens, prime lens
    names: cine prime lens, cinema prime
    models: 'Xeen, Zeiss CP, Compact Prime, Ultra Prime, Master Prime, Zeiss Super Speed, Cooke S#, Panchro, Vespid, Schneider Xenon, #mm T#'
  cine zoom:
    kind: cine lens, zoom lens
    names: cine zoom lens, cinema zoom
    models: 'Optimo, Arri Alura, Fujinon Cabrio, Pictor, Canon CN#, #-#mm T#'
  telephoto zoom:
    kind: telephoto lens, zoom lens
    names: telephoto zoom lens
    models: '70-200, 100-400, 70-200mm, 70-200mm f2.8, 70-200mm f4, 70-300mm, 70-300mm f4, 70-300mm f4.5, 75-300mm, 75-300mm f4, 55-250mm, 55-250mm f4, 100-400mm, 100-400mm f4.5, 100-500mm, 100-500mm f4.5, 150-600mm, 150-600mm f5, 200-500mm, 200-500mm f5.6, 200-600mm, 200-600mm f5.6'
  wide angle zoom:
    kind: wide angle lens, zoom lens
    names: wide zoom, wide angle zoom lens
    models: '16-35mm, 16-35mm f2.8, 16-35mm f4, 17-40mm, 17-40mm f4, 14-24mm, 14-24mm f2.8, 11-16mm, 11-16mm f2.8, 10-18mm, 10-18mm f4, 10-18mm f4.5, 10-20mm, 10-20mm f3.5, 10-20mm f4, 10-22mm, 10-22mm f3.5, 12-24mm, 12-24mm f4, 7-14mm, 7-14mm f2.8, 7-14mm f4, 15-35mm, 15-35mm f2.8'

  # Filters and camera accessories
  camera accessory:
    kind: camera gear
  lens adapter:
    kind: camera accessory
    names: mount adapter, lens mount adapter, lens adaptor, mount adaptor, mount converter
    models: 'Metabones, MC-11, Commlite, Nikon FTZ, Novoflex, Sony LA-EA#'
    jobs: adapt lens
  teleconverter:
    kind: camera accessory
    names: lens extender, tele extender
    models: 'Canon Extender, Extender EF, Nikon TC-#'
  extension tube:
    kind: camera accessory
    names: macro tube
    models: Kenko
    jobs: shoot close ups
  lens hood:
    kind: camera accessory
    names: lens shade
  lens cap:
    kind: camera accessory
  step up ring:
    kind: camera accessory
    names: stepping ring, filter adapter ring
  lens filter:
    kind: camera accessory
    names: camera filter
    models: Tiffen, Hoya, Lee Filters, Cokin, Formatt, NiSi
  filter holder:
    kind: camera accessory
  matte box:
    kind: camera accessory
    models: Arri LMB, Bright Tangerine
    jobs: block lens flare
  follow focus:
    kind: camera accessory
    names: focus puller
    jobs: pull focus
  camera cage:
    kind: camera accessory
    names: cage rig
    jobs: rig camera
  camera rig:
    kind: camera accessory
    names: dslr rig, video rig
  camera handle:
    kind: camera accessory
  top handle:
    kind: camera handle
  side handle:
    kind: camera handle
  baseplate:
    kind: camera accessory
    names: bridge plate, dovetail plate
    models: VCT-14
  quick release plate:
    kind: camera accessory
    names: tripod plate
    models: Arca Swiss
  camera rod:
    kind: camera accessory
    names: '15mm rod, 15mm rail'
  viewfinder:
    kind: camera accessory
    names: evf, electronic viewfinder
    models: Z-Finder, Gratical
  directors viewfinder:
    kind: camera accessory
    names: directors finder
    jobs: scout locations
  camera battery:
    kind: camera accessory
    models: 'LP-E#, NP-F#, NP-FW#, NP-FZ#, EN-EL#, BP-U#, BP-A#, DMW-BLF#'
    jobs: power camera
  camera battery charger:
    kind: camera accessory
    names: camera charger
  v lock charger:
    kind: camera battery charger
    names: v mount charger
  battery grip:
    kind: camera accessory
    names: vertical grip
    models: 'BG-E#, MB-D#'
  battery plate:
    kind: camera accessory
    names: v lock plate, v mount plate
  d-tap cable:
    kind: camera accessory
  dummy battery:
    kind: camera accessory
    names: dc coupler
  camera bag:
    kind: camera accessory
    names: camera case
    models: Lowepro, Think Tank, Billingham, Tenba, Porta Brace, Domke, CineBags
    jobs: carry camera
  camera backpack:
    kind: camera bag
    names: camera rucksack
  hard case:
    kind: camera accessory
    names: peli case, pelican case, protective case
    models: Peli, Nanuk
    jobs: protect equipment
  camera strap:
    kind: camera accessory
    names: camera harness
    models: BlackRapid
  camera rain cover:
    kind: camera accessory
  underwater housing:
    kind: camera accessory
    names: waterproof housing, dive housing, camera housing
    models: Ikelite, Nauticam, Aquatech, Ewa-Marine, Meikon, SeaFrogs
    jobs: film underwater
  action camera mount:
    kind: camera accessory
    names: gopro mount, gopro accessories
  chest mount:
    kind: action camera mount
  helmet mount:
    kind: action camera mount
  shutter release:
    kind: camera accessory
    names: remote shutter, intervalometer, cable release, camera remote
    models: CamRanger
    jobs: shoot time lapse, shoot long exposure
  tether cable:
    kind: camera accessory
    names: tethering cable
    models: Tether Tools
  light meter:
    kind: camera accessory
    names: exposure meter, flash meter
    models: Sekonic, Gossen
    jobs: measure light
  colour checker:
    kind: camera accessory
    names: colour chart, grey card
    models: X-Rite
    jobs: set white balance
  clapperboard:
    kind: camera accessory
    names: clapper, film slate, clapboard
    jobs: mark takes
  teleprompter:
    kind: camera accessory
    names: autocue, prompter
    jobs: read script
  sensor cleaner:
    kind: camera accessory
    names: sensor cleaning kit
    jobs: clean sensor
  camera monitor:
    kind: camera accessory
    names: field monitor, on camera monitor, monitor
    models: SmallHD, Feelworld, Lilliput, TVLogic, Shinobi, Portkeys
    jobs: check focus
  directors monitor:
    kind: camera accessory
    names: production monitor, broadcast monitor, client monitor
    models: Flanders Scientific, Atomos Sumo, Sony PVM, Sony LMD
  video recorder:
    kind: camera accessory
    names: external recorder, monitor recorder
    models: Atomos, Atomos Ninja, Atomos Shogun, Ninja V, Ninja Flame, Ninja Inferno, Ninja Blade, Ninja Assassin, Shogun Inferno, Shogun Flame, Video Assist, Odyssey 7Q, Convergent Design, Samurai Blade
    jobs: record prores
  video transmitter:
    kind: camera accessory
    names: wireless video, video sender, wireless hdmi
    models: Teradek, Hollyland Mars, Vaxis, Accsoon, Paralinx
    jobs: transmit video
  vision mixer:
    kind: camera accessory
    names: video switcher, video mixer
    models: 'ATEM, TriCaster, Roland V-#'
    jobs: stream event, switch cameras
  capture card:
    kind: camera accessory
    names: video capture
    models: 'Cam Link, Elgato HD#, UltraStudio, AverMedia'
    jobs: stream games
  streaming encoder:
    kind: camera accessory
    names: live stream encoder
    models: LiveU, VidiU, Web Presenter, YoloBox
    jobs: stream event
  video converter:
    kind: camera accessory
    names: sdi converter, hdmi converter
    models: Decimator
  sdi cable:
    kind: camera accessory
    names: bnc cable
  photo enlarger:
    kind: camera accessory
    names: darkroom enlarger
    models: Durst
    jobs: print negatives
  developing tank:
    kind: camera accessory
    names: film developing kit
    jobs: develop film
  speed booster:
    kind: lens adapter
    names: focal reducer
  wireless follow focus:
    kind: follow focus
    names: remote follow focus, focus motor, lens control system
    models: Nucleus-M, Nucleus Nano, Tilta Nucleus, DJI Focus, Arri WCU, PDMovie
  v lock battery:
    kind: camera battery
    names: v mount battery, v lock, v mount
    models: IDX, Hawk-Woods, Swit, FXLion, PAGlink, Core SWX
  gold mount battery:
    kind: camera battery
    models: Anton Bauer
  nd filter:
    kind: lens filter
    names: neutral density filter, neutral density
    models: 'ND#, Big Stopper, Little Stopper, IRND'
    jobs: shoot long exposure
  polarising filter:
    kind: lens filter
    names: polariser, circular polariser, cpl, pola
    jobs: cut reflections
  uv filter:
    kind: lens filter
    names: skylight filter
  diffusion filter:
    kind: lens filter
    names: mist filter
    models: Pro-Mist, Glimmerglass, CineBloom, Hollywood Black Magic
    jobs: soften image
  effect filter:
    kind: lens filter
    names: fx filter
    models: Prism Lens FX
  close up filter:
    kind: lens filter
    names: dioptre
  infrared filter:
    kind: lens filter
    names: ir filter
  variable nd filter:
    kind: nd filter
    names: variable nd, vari nd, fader nd, vnd
  graduated filter:
    kind: nd filter
    names: grad filter, nd grad

  # Supports and grip
  camera support:
    kind: camera gear
    models: Manfrotto, Gitzo, Benro, Sirui, Giottos, Kessler, Edelkrone, Proaim, iFootage, Hague
  grip equipment:
    kind: camera gear
    names: grip gear, film grip
    models: Matthews, Avenger, Kupo
  tripod:
    kind: camera support
    names: camera tripod, tripod legs, camera stand
    models: Befree, Manfrotto 055, Manfrotto 190, 3 Legged Thing, Velbon, Slik, MeFoto, Vanguard Alta
    jobs: steady camera, shoot long exposure
  monopod:
    kind: camera support
    jobs: photograph sport
  tripod head:
    kind: camera support
  camera stabiliser:
    kind: camera support
    names: stabiliser, video stabiliser
    jobs: stabilise camera, shoot smooth video, steady footage
  shoulder rig:
    kind: camera support
    names: shoulder mount, shoulder support
    jobs: shoot handheld
  support vest:
    kind: camera support
    names: easyrig, gimbal vest
    models: Ready Rig, Flowcine
  camera slider:
    kind: camera support
    names: slider, video slider
    models: Konova, Glidetrack, SliderPlus, Rhino Slider, Shark Slider, CineSlider, Syrp Magic Carpet
    jobs: shoot tracking shots
  camera dolly:
    kind: camera support
    names: dolly, track dolly
    models: Dana Dolly, Wally Dolly, Indie Dolly
    jobs: shoot tracking shots
  doorway dolly:
    kind: camera dolly
  tripod dolly:
    kind: camera dolly
  dolly track:
    kind: camera support
    names: camera track
  camera jib:
    kind: camera support
    names: jib, camera crane, jib arm
    models: Jimmy Jib, Porta-Jib
    jobs: shoot crane shots
  motion control head:
    kind: camera support
    names: motion control, time lapse head
    models: Syrp Genie, eMotimo
    jobs: shoot time lapse
  star tracker:
    kind: camera support
    names: equatorial mount
    models: Star Adventurer, iOptron
    jobs: photograph stars
  camera car mount:
    kind: camera support
    names: suction mount, car rig, hostess tray
    jobs: film car
  cable cam:
    kind: camera support
    models: Wiral
  camera saddle:
    kind: camera support
    names: cinesaddle, camera bean bag
  selfie stick:
    kind: camera support
    names: camera pole
  overhead rig:
    kind: camera support
    names: copy stand
    jobs: shoot flat lay
  video tripod:
    kind: tripod
    names: fluid head tripod
    models: 'Sachtler, Vinten, Libec, Cartoni, Miller Solo, Miller Compass, Flowtech, E-Image, Ronford, Miller DS#, Miller Air'
  travel tripod:
    kind: tripod
    names: compact tripod
  mini tripod:
    kind: tripod
    names: tabletop tripod
    models: GorillaPod, Joby, Manfrotto Pixi
  fluid head:
    kind: tripod head
    names: video head
    models: 'OConnor, MVH#, Manfrotto 501, Manfrotto 502, Manfrotto 504'
  ball head:
    kind: tripod head
  geared head:
    kind: tripod head
  panoramic head:
    kind: tripod head
    names: pano head
    models: Nodal Ninja, GigaPan
    jobs: shoot panorama
  gimbal:
    kind: camera stabiliser
    names: gimbal stabiliser, camera gimbal, 3 axis gimbal, gimble
    models: 'Ronin, DJI RS#, DJI RSC, Zhiyun, Zhiyun Crane, Weebill, Movi, Freefly, Moza, Feiyu, FeiyuTech, Pilotfly, Letus Helix, Karma Grip, Crane 2, Crane 3, Crane Plus, Crane V2, Crane M#'
    jobs: film walking shots
  steadicam:
    kind: camera stabiliser
    names: steadycam
    models: Glidecam, Flycam
  phone gimbal:
    kind: gimbal
    names: smartphone gimbal, iphone gimbal, phone stabiliser
    models: 'Osmo Mobile, DJI OM#, Zhiyun Smooth, Insta360 Flow, Hohem'
  light stand:
    kind: grip equipment
    names: lighting stand
    jobs: hold light
  boom arm:
    kind: grip equipment
    names: lighting boom
  magic arm:
    kind: grip equipment
    names: articulating arm, friction arm, noga arm
  super clamp:
    kind: grip equipment
    names: grip clamp, k clamp
    models: Cardellini, Mafer
  grip head:
    kind: grip equipment
    names: gobo head, knuckle
  autopole:
    kind: grip equipment
    names: polecat
  apple box:
    kind: grip equipment
  shot bag:
    kind: grip equipment
    names: stand weight, sandbag
    jobs: weigh down stand
  lighting flag:
    kind: grip equipment
    names: floppy flag, flag kit, cutter flag
    jobs: block light
  camera cart:
    kind: grip equipment
    names: magliner
    models: Inovativ
  c stand:
    kind: light stand
    names: century stand
  wind up stand:
    kind: light stand
    names: crank stand
  combo stand:
    kind: light stand

  # Film and photo lighting
  film light:
    kind: camera gear
    names: video light, studio light, photography light, film lighting, studio lighting, photography lighting, video lighting, continuous light, continuous lighting, lighting kit, light kit
    models: Aputure, Amaran, Nanlite, Nanguang, Nanlux, Godox, Litepanels, Rotolight, Lupo, Falcon Eyes, Lowel, Photon Beard, Mole Richardson, Fiilex, Dracast, Westcott, Pixapro, Ianiro, GVM, LED Light
    jobs: light interview, light video, light photo shoot
  light modifier:
    kind: camera gear
    names: light shaper
    models: Lastolite, Chimera, Photoflex, MagMod
  backdrop:
    kind: camera gear
    names: photo backdrop, photography background, studio background, background paper
    models: Colorama
    jobs: shoot portraits
  backdrop stand:
    kind: camera gear
    names: background stand, background support, backdrop support
    jobs: hang backdrop
  light tent:
    kind: camera gear
    names: photo light box, photo cube, product table
    jobs: photograph products
  photo studio:
    kind: camera gear
    names: photography studio, film studio, studio space
  flash:
    kind: camera gear
    names: photo flash
    models: Yongnuo
    jobs: light portraits
  led panel:
    kind: film light
    names: led light panel, light panel, led video light, panel light
    models: SkyPanel, Litepanels Astra, Aputure Nova, Neewer 660, Neewer 480, Ledgo, YN300, YN600, 1x1 LED
  cob light:
    kind: film light
    names: led spotlight, led monolight
    models: 'Light Storm, Aputure #D, Aputure #X, Aputure LS, Nanlite Forza, Godox SL#, Godox VL#'
  fresnel:
    kind: film light
    names: fresnel light
    models: 'Arri #W, Arri 150, Arri 300, Arri 650, Arri Junior, Arri L#, Arri T#'
  tungsten light:
    kind: film light
    names: tungsten, hot light
    models: Arrilite, Dedolight, Dedo
  hmi:
    kind: film light
    names: hmi light
    models: 'Arri M#, Arrisun, Joker Bug, K5600'
  fluorescent film light:
    kind: film light
    names: kino flo, fluorescent bank
    models: Diva-Lite, Kino, 4Bank
  tube light:
    kind: film light
    names: led tube, light wand, pixel tube, light stick
    models: Astera, Titan Tube, PavoTube, Quasar, Ice Light
  led mat:
    kind: film light
    names: flexible led panel, flex light
    models: LiteMat, Aladdin Bi-Flex
  ring light:
    kind: film light
    names: selfie light, beauty light
    jobs: film makeup, light selfies
  on camera light:
    kind: film light
    names: camera light, top light, pocket light
    models: Aputure MC, Lume Cube
  china ball:
    kind: film light
    names: lantern softbox, space light
  redhead light:
    kind: tungsten light
    names: redhead
  blonde light:
    kind: tungsten light
    names: '2k blonde'
  flashgun:
    kind: flash
    names: speedlight, speedlite, camera flash, external flash, hot shoe flash
    models: 'Canon #EX, 430EX, 580EX, 600EX, Nikon SB, Godox V#, Godox TT#, YN560, Sony HVL, Profoto A#, Nissin, Metz'
  studio flash:
    kind: flash
    names: studio strobe, strobe, flash head, monolight, monobloc
    models: 'Profoto, Elinchrom, Bowens, Broncolor, Godox AD#, Interfit, Lencarta, AlienBees, D-Lite'
    jobs: shoot fashion
  ring flash:
    kind: flash
    names: macro flash
  flash trigger:
    kind: camera accessory
    names: wireless trigger, radio trigger
    models: PocketWizard, Godox XPro, Skyport, Profoto Air Remote
  lighting dimmer:
    kind: camera accessory
    names: dimmer, dimmer pack
  lighting ballast:
    kind: camera accessory
    names: hmi ballast
  softbox:
    kind: light modifier
    models: Light Dome, Rotalux, Ezybox
    jobs: soften light
  beauty dish:
    kind: light modifier
  photo umbrella:
    kind: light modifier
    names: lighting umbrella, studio umbrella, shoot through umbrella
  reflector:
    kind: light modifier
    names: bounce board, light reflector, 5 in 1 reflector
    models: Sunbounce, TriGrip
    jobs: bounce light
  scrim:
    kind: light modifier
    names: diffusion frame, butterfly frame, light diffuser
    models: Scrim Jim, Skylite
    jobs: diffuse sunlight
  lighting gel:
    kind: light modifier
    names: colour gel, gels
    models: Rosco
  barn doors:
    kind: light modifier
  snoot:
    kind: light modifier
  spotlight attachment:
    kind: light modifier
  octabox:
    kind: softbox
    names: octa, octagon softbox
  strip box:
    kind: softbox
    names: strip softbox
  green screen:
    kind: backdrop
    names: chroma key, chroma key backdrop
    jobs: replace background

  # Location and studio sound
  audio equipment:
    kind: electronics
    names: sound equipment, audio gear, sound gear, sound kit, recording equipment
    models: Sennheiser, Audio-Technica, AKG, Behringer, Tascam, Bose, JBL, Beyerdynamic, PreSonus, M-Audio, Saramonic, Bang & Olufsen, Peavey, Alto Professional, Denon, Marantz
  microphone:
    kind: audio equipment
    names: mic
    models: Rode, Shure, Neumann, Schoeps, DPA, Sanken, Audix, Sontronics, sE Electronics, Boya, Deity, Lewitt
    jobs: record sound, record audio, record voice
  audio recorder:
    kind: audio equipment
    names: sound recorder, field recorder, portable recorder, handy recorder, digital recorder, recorder
    models: 'Zoom H#, Zoom F#, H4n, Tascam DR, Portacapture, Sound Devices, MixPre, Marantz PMD, Sony PCM, Roland R-#, Nagra'
    jobs: record interview, record sound, record podcast
  field mixer:
    kind: audio equipment
    names: location mixer
    models: SQN
  boom pole:
    kind: audio equipment
    names: mic boom, fishpole
    models: K-Tek, Panamic
    jobs: record dialogue
  microphone windshield:
    kind: audio equipment
    names: blimp, dead cat, windjammer, softie
    models: Rycote
    jobs: cut wind noise
  shock mount:
    kind: audio equipment
    names: pistol grip
  microphone stand:
    kind: audio equipment
    names: mic stand
  pop filter:
    kind: audio equipment
    names: pop shield
  reflection filter:
    kind: audio equipment
    names: vocal booth, isolation shield
    models: Kaotica
    jobs: record vocals
  acoustic panel:
    kind: audio equipment
    names: acoustic foam, sound blanket
    jobs: deaden room
  timecode generator:
    kind: audio equipment
    names: timecode box
    models: Tentacle Sync, UltraSync, Lockit
    jobs: sync sound
  sound bag:
    kind: audio equipment
    names: audio bag, mixer bag
  xlr cable:
    kind: audio equipment
    names: xlr lead, microphone cable, mic lead
  xlr adapter:
    kind: audio equipment
    names: xlr handle
    models: 'Beachtek, XLR-K#, DMW-XLR#'
  audio interface:
    kind: audio equipment
    names: sound card, usb interface, recording interface
    models: 'Focusrite, Scarlett #i#, Scarlett Solo, Apollo Twin, Universal Audio, Audient, Apogee, MOTU, RME, Steinberg UR, Mbox'
    jobs: record music, record guitar
  microphone preamp:
    kind: audio equipment
    names: preamp, mic pre, channel strip
    models: Cloudlifter, FetHead, Neve
  audio compressor:
    kind: audio equipment
    names: compressor limiter
    models: dbx, LA-2A, Distressor
  graphic equaliser:
    kind: audio equipment
    names: equaliser, graphic eq
  di box:
    kind: audio equipment
    names: direct box, direct injection box
  podcast mixer:
    kind: audio equipment
    names: podcast console, podcast studio
    models: Rodecaster, PodTrak, GoXLR
    jobs: record podcast
  multitrack recorder:
    kind: audio equipment
    names: portastudio
    models: 'Zoom R#, LiveTrak'
    jobs: record band
  headphones:
    kind: audio equipment
    names: earphones
    models: 'HD25, MDR-#, DT 770, DT 990, ATH-M#, Beats Solo, Beats Studio'
    jobs: monitor sound
  headphone amplifier:
    kind: audio equipment
    names: headphone amp
  speaker:
    kind: audio equipment
    names: loudspeaker
    jobs: play music
  hi-fi:
    kind: audio equipment
    names: stereo, stereo system, hifi system
    jobs: play music
  hi-fi amplifier:
    kind: audio equipment
    names: stereo amplifier, av receiver, hifi amp
    models: Cambridge Audio, Onkyo, NAD
  record player:
    kind: audio equipment
    names: vinyl player, turntable, gramophone
    models: Crosley, Rega, Pro-Ject Debut
    jobs: play records, play vinyl
  cd player:
    kind: audio equipment
    models: Discman
    jobs: play cds
  cassette player:
    kind: audio equipment
    names: tape deck, cassette deck, tape player
    models: Walkman
    jobs: play tapes, digitise cassettes
  radio:
    kind: audio equipment
    names: dab radio, fm radio
  dictaphone:
    kind: audio recorder
    names: voice recorder
    jobs: record lecture, record meeting
  noise cancelling headphones:
    kind: headphones
    models: 'QuietComfort, Bose QC#, WH-1000XM#, AirPods Max'
    jobs: block noise
  earbuds:
    kind: headphones
    models: AirPods, Galaxy Buds
  gaming headset:
    kind: headphones
  studio monitor:
    kind: speaker
    names: monitor speaker, reference monitor, studio speaker
    models: 'KRK, Rokit, Genelec, Yamaha HS#, Yamaha NS#, Adam Audio'
    jobs: mix music
  bluetooth speaker:
    kind: speaker
    names: wireless speaker, portable speaker
    models: SoundLink, UE Boom, Megaboom, JBL Flip, JBL Charge, JBL Xtreme, Minirig, Beats Pill
  smart speaker:
    kind: speaker
    models: Sonos, Amazon Echo, Echo Dot, HomePod, Google Home
  soundbar:
    kind: speaker
  hi-fi speaker:
    kind: speaker
    names: bookshelf speaker
    models: Bowers & Wilkins, KEF
  shotgun microphone:
    kind: microphone
    names: shotgun mic, boom mic, boom microphone, rifle mic
    models: NTG, MKH, MKE 600, ME66, Sennheiser 416, S-Mic
    jobs: record dialogue
  lavalier microphone:
    kind: microphone
    names: lavalier, lavalier mic, lav, lav mic, lapel mic, lapel microphone, clip on mic, tie mic
    models: 'smartLav, COS-11, DPA 4060, Tram TR#, ECM-77'
    jobs: record interview
  wireless microphone:
    kind: microphone
    names: wireless mic, radio mic, radio microphone, cordless microphone
    models: 'Sennheiser G#, Sennheiser EW, EW 100, EW 112, Sennheiser AVX, Sennheiser XSW, RodeLink, Wireless Go, Rode Wireless, Sony UWP, DJI Mic, Hollyland Lark, Lectrosonics, Wisycom, Zaxcom, Shure BLX, Shure SLX'
    jobs: give speech, record interview
  on camera microphone:
    kind: microphone
    names: camera mic, camera microphone, video mic
    models: VideoMicro, MKE 400
    jobs: film vlog
  condenser microphone:
    kind: microphone
    names: condenser mic, studio microphone, studio mic
    models: 'Rode NT#, U87, Neumann TLM, AKG C#, AT2020, AT2035, Aston Origin, Aston Spirit'
    jobs: record vocals, record voiceover
  dynamic microphone:
    kind: microphone
    names: dynamic mic
    models: 'SM58, SM57, SM7B, Shure Beta, Sennheiser E#, RE20, PodMic, Procaster'
    jobs: sing live, record podcast
  usb microphone:
    kind: microphone
    names: usb mic
    models: 'Blue Yeti, Blue Snowball, NT-USB, QuadCast, Shure MV#'
    jobs: record podcast
  ribbon microphone:
    kind: microphone
    names: ribbon mic
    models: Royer, Coles 4038
  handheld microphone:
    kind: microphone
    names: handheld mic, reporter mic
    jobs: interview people
  headset microphone:
    kind: microphone
    names: headset mic
    jobs: teach class
  drum microphone:
    kind: microphone
    names: drum mic
    jobs: record drums
  boundary microphone:
    kind: microphone
    names: conference microphone, speakerphone
    models: Jabra Speak
    jobs: record meeting
  ambisonic microphone:
    kind: microphone
    names: ambisonic mic
    models: Ambeo
  in ear monitor:
    kind: audio equipment
    names: iem

  # Drones
  drone:
    kind: camera gear
    names: quadcopter, uav, camera drone
    models: 'Mavic, DJI Phantom, Phantom #, DJI Inspire, Inspire 1, Inspire 2, DJI Spark, DJI Mini, DJI Air, DJI Neo, Matrice, Parrot Bebop, Anafi, Autel Evo, Yuneec, Skydio, GoPro Karma, Tello, Hubsan, HoverAir'
    jobs: take aerial photos, film aerial footage, inspect roof
  fpv drone:
    kind: drone
    names: racing drone
    models: Avata, DJI FPV
  underwater drone:
    kind: drone
    names: rov
    models: Fifish
  drone battery:
    kind: camera accessory
    names: flight battery, mavic battery
  drone controller:
    kind: camera accessory
    names: drone remote
    models: DJI RC, CrystalSky, Cendence
  fpv goggles:
    kind: camera accessory
    names: drone goggles
    models: DJI Goggles
  drone landing pad:
    kind: camera accessory

  # Computers and phones
  computer:
    kind: electronics
    models: Dell, Lenovo, Asus, Acer, Alienware
  computer accessory:
    kind: electronics
    names: computer peripheral
  tablet:
    kind: electronics
    names: tablet computer
    models: iPad, Galaxy Tab, Kindle Fire, Amazon Fire, Surface Pro
  e-reader:
    kind: electronics
    names: ebook reader
    models: Kindle, Kobo
    jobs: read books
  phone:
    kind: electronics
    names: telephone
    jobs: make calls
  smartwatch:
    kind: electronics
    models: Apple Watch, Galaxy Watch
  fitness tracker:
    kind: electronics
    names: activity tracker, running watch, gps watch
    models: Fitbit, Forerunner, Garmin Fenix
    jobs: track run, count steps
  walkie talkie:
    kind: electronics
    names: two way radio, 2 way radio
    models: 'Baofeng, Motorola TLKR, Talkabout, Motorola DP#'
    jobs: talk to crew
  intercom:
    kind: electronics
    names: talkback, comms headset
    models: Solidcom, Eartec
  power bank:
    kind: electronics
    names: portable charger
    models: PowerCore
    jobs: charge phone
  portable power station:
    kind: electronics
    names: power station, solar generator, battery generator
    models: Jackery, EcoFlow, Bluetti, Goal Zero
    jobs: power campsite, survive power cut
  solar panel:
    kind: electronics
    names: solar charger
    jobs: charge off grid
  power inverter:
    kind: electronics
    names: inverter
  travel adapter:
    kind: electronics
    names: travel plug, plug adapter
  phone charger:
    kind: electronics
  sat nav:
    kind: electronics
    names: gps, gps navigator, satellite navigation
    models: TomTom, Garmin Nuvi, Garmin Drive
    jobs: plan route
  laptop:
    kind: computer
    names: notebook computer, laptop computer
    models: MacBook, ThinkPad, Chromebook, Dell XPS, Inspiron, ZenBook, VivoBook, EliteBook, IdeaPad, Surface Book, Razer Blade
    jobs: work remotely, edit video
  desktop computer:
    kind: computer
    names: desktop pc
    models: PC, iMac, Mac Mini, Mac Pro, Mac Studio, OptiPlex
    jobs: edit video
  gaming pc:
    kind: computer
    names: gaming computer
    jobs: play games
  single board computer:
    kind: computer
    models: Raspberry Pi, Arduino
    jobs: learn coding
  mobile phone:
    kind: phone
    names: smartphone, cell phone
    models: 'iPhone, Samsung Galaxy, Galaxy S#, Galaxy Note, Google Pixel, OnePlus, Xperia, Nokia'
    jobs: test app
  satellite phone:
    kind: phone
    names: sat phone
    models: Iridium, Inmarsat, Thuraya
  computer monitor:
    kind: computer accessory
    names: monitor, computer screen, pc monitor
    models: UltraSharp, Eizo, Thunderbolt Display, Studio Display, Iiyama
  computer keyboard:
    kind: computer accessory
    names: keyboard
    models: Magic Keyboard, Keychron
  computer mouse:
    kind: computer accessory
    names: mouse
    models: MX Master
  graphics tablet:
    kind: computer accessory
    names: drawing tablet, pen tablet
    models: Wacom, Cintiq, Intuos, Huion
    jobs: retouch photos, draw digitally
  stylus:
    kind: computer accessory
    models: Apple Pencil
  graphics card:
    kind: computer accessory
    names: gpu, egpu
    models: 'GeForce, Radeon, RTX #, GTX #'
  docking station:
    kind: computer accessory
    names: usb hub, laptop dock
  laptop charger:
    kind: computer accessory
    names: macbook charger
  laptop stand:
    kind: computer accessory
  tablet stand:
    kind: computer accessory
    names: ipad stand
  hard drive:
    kind: computer accessory
    names: external drive, hard disk, hdd
    models: LaCie, G-Drive, Seagate
    jobs: back up files
  ssd:
    kind: computer accessory
    names: solid state drive
    models: 'Samsung T#, RED Mini-Mag'
  usb stick:
    kind: computer accessory
    names: flash drive, memory stick, thumb drive
  network storage:
    kind: computer accessory
    names: nas
    models: Synology, QNAP
  memory card:
    kind: computer accessory
    models: SanDisk, Lexar, XQD, SxS
  card reader:
    kind: computer accessory
    names: memory card reader
  dvd drive:
    kind: computer accessory
    names: cd drive, disc drive
    models: SuperDrive
    jobs: burn discs, rip cds
  floppy drive:
    kind: computer accessory
    names: floppy disk drive
  monitor calibrator:
    kind: computer accessory
    names: screen calibrator, colorimeter
    models: Datacolor, ColorMunki, i1Display
    jobs: calibrate monitor
  editing console:
    kind: computer accessory
    names: grading panel, control surface
    models: Stream Deck, Loupedeck, Tangent Wave, Speed Editor
    jobs: grade video
  wifi router:
    kind: computer accessory
    names: router, wireless router, broadband router
    models: Netgear, TP-Link
  mobile hotspot:
    kind: computer accessory
    names: mifi, portable wifi, 4g router, 5g router, wifi dongle
    jobs: access internet
  wifi extender:
    kind: computer accessory
    names: wifi booster, range extender
    jobs: extend wifi
  satellite internet:
    kind: computer accessory
    models: Starlink
    jobs: access internet
  network switch:
    kind: computer accessory
    names: ethernet switch
  ethernet cable:
    kind: computer accessory
    names: network cable
  uninterruptible power supply:
    kind: computer accessory
    names: battery backup
  sd card:
    kind: memory card
    names: sdxc, sdhc
  micro sd card:
    kind: memory card
    names: micro sd
  compact flash card:
    kind: memory card
    names: cf card, compact flash
  cfast card:
    kind: memory card
    names: cfast
  cfexpress card:
    kind: memory card
    names: cfexpress

  # Games and virtual reality
  games console:
    kind: electronics
    names: gaming console, video game console, console
    models: Nintendo
    jobs: play video games
  gaming accessory:
    kind: electronics
  video game:
    kind: electronics
    names: computer game
    models: 'Mario Kart, FIFA #, Call of Duty, Guitar Hero, Just Dance'
  vr headset:
    kind: electronics
    names: virtual reality headset, vr, virtual reality, vr goggles
    models: 'Oculus, Meta Quest, HTC Vive, Vive Pro, Valve Index, PSVR, PlayStation VR, Gear VR, Pico #'
    jobs: play vr games
  ar headset:
    kind: electronics
    names: mixed reality headset, smart glasses
    models: HoloLens, Magic Leap, Vision Pro
  playstation:
    kind: games console
    models: PS2, PS3, PS4, PS5
  xbox:
    kind: games console
  nintendo switch:
    kind: games console
    models: Switch OLED, Switch Lite
  wii:
    kind: games console
    names: nintendo wii
  retro console:
    kind: games console
    models: SNES, NES, N64, Nintendo 64, GameCube, Mega Drive, Sega, Atari, Dreamcast
  handheld console:
    kind: games console
    models: Steam Deck, Game Boy, Nintendo DS, 3DS, PSP, PS Vita, ROG Ally
  game controller:
    kind: gaming accessory
    names: gamepad, joypad, xbox controller, playstation controller
    models: 'DualShock, DualSense, Joy-Con, PS# Controller'
  racing wheel:
    kind: gaming accessory
    names: gaming steering wheel, racing simulator
    models: Logitech G29, Logitech G920, Fanatec, Playseat
  joystick:
    kind: gaming accessory
    names: flight stick, hotas

  # Projection and television
  projector:
    kind: electronics
    names: video projector, data projector, digital projector, movie projector, beamer
    models: Optoma, BenQ, Epson EB, Epson EH, InFocus, Sony VPL, ViewSonic
    jobs: show film, watch movie, give presentation, screen football
  projector screen:
    kind: electronics
    names: projection screen, movie screen, cinema screen, fastfold screen
    jobs: show film
  projector stand:
    kind: electronics
    names: projector mount
  television:
    kind: electronics
    names: tv, telly, smart tv, flat screen
    models: Bravia
    jobs: watch football
  tv stand:
    kind: electronics
    names: tv trolley
  tv bracket:
    kind: electronics
    names: tv wall mount
  dvd player:
    kind: electronics
    jobs: play dvds
  blu-ray player:
    kind: electronics
  vhs player:
    kind: electronics
    names: vcr, video cassette recorder
    jobs: play video tapes, digitise vhs
  streaming stick:
    kind: electronics
    names: media player
    models: Chromecast, Apple TV, Roku, Fire Stick
  hdmi cable:
    kind: electronics
    names: hdmi lead
  hdmi splitter:
    kind: electronics
  led video wall:
    kind: electronics
    names: video wall, led screen
  mini projector:
    kind: projector
    names: pico projector, pocket projector, portable projector
    models: Nebula Capsule, XGIMI, PicoPix
  short throw projector:
    kind: projector
  home cinema projector:
    kind: projector
    names: home theatre projector
  slide projector:
    kind: projector
    models: Kodak Carousel
    jobs: view slides
  cine projector:
    kind: projector
    names: '8mm projector, super 8 projector, 16mm projector'
    jobs: watch cine film
  overhead projector:
    kind: projector
    names: ohp
    jobs: trace mural
  inflatable screen:
    kind: projector screen
    names: outdoor cinema screen

  # Office and security
  office equipment:
    kind: electronics
  security camera:
    kind: electronics
    names: cctv, cctv camera, surveillance camera
    models: Arlo, Nest Cam, Hikvision
    jobs: watch house
  video doorbell:
    kind: electronics
    models: Ring Doorbell
  printer:
    kind: office equipment
    models: LaserJet, DeskJet, OfficeJet, Pixma, EcoTank
    jobs: print documents
  3d printer:
    kind: office equipment
    models: 'Prusa, Creality, Ender #, Ultimaker, MakerBot, Bambu Lab, Anycubic, Elegoo'
    jobs: print prototype
  scanner:
    kind: office equipment
    names: document scanner, flatbed scanner
    models: ScanSnap, CanoScan, Epson Perfection
    jobs: scan documents, scan photos
  3d scanner:
    kind: office equipment
    models: EinScan, Revopoint
    jobs: scan object
  laminator:
    kind: office equipment
    names: laminating machine
    jobs: laminate signs
  paper shredder:
    kind: office equipment
    names: shredder, document shredder
    jobs: shred documents
  label maker:
    kind: office equipment
    names: label printer
    models: Dymo, P-touch
    jobs: print labels
  binding machine:
    kind: office equipment
    names: comb binder
    jobs: bind documents
  paper guillotine:
    kind: office equipment
    names: guillotine, paper trimmer, paper cutter
    models: Rotatrim
    jobs: cut paper
  presentation clicker:
    kind: office equipment
    names: clicker, presenter remote, laser pointer
    jobs: give presentation
  flip chart:
    kind: office equipment
    names: flip chart easel
    jobs: run workshop
  whiteboard:
    kind: office equipment
    names: dry erase board
    jobs: run workshop
  card machine:
    kind: office equipment
    names: card terminal, payment terminal
    models: SumUp, Zettle, iZettle
    jobs: take payments
  cash register:
    kind: office equipment
  barcode scanner:
    kind: office equipment
    jobs: count stock
  calculator:
    kind: office equipment
  typewriter:
    kind: office equipment
    models: Olivetti
  photo printer:
    kind: printer
    models: Selphy, Instax Link, HP Sprocket
    jobs: print photos
  film scanner:
    kind: scanner
    names: negative scanner, slide scanner
    models: Plustek, Coolscan
    jobs: scan negatives, digitise slides
