// For the seed. Title, usual price in whole currency units, unit, and what comes with it.
const BY_CATEGORY = {
  tools: [
    ['Cordless drill', 9, 'day', 'Two batteries, a charger and a set of bits.'],
    [
      'Hammer drill',
      12,
      'day',
      'Goes through brick and concrete. Masonry bits included.',
    ],
    ['Circular saw', 14, 'day', 'With a guide rail and a spare blade.'],
    [
      'Extension ladder',
      10,
      'day',
      'Aluminium, and reaches a first-floor gutter.',
    ],
    ['Pressure washer', 16, 'day', 'Patio head and a long hose.'],
    ['Lawn mower', 15, 'day', 'Electric, with a grass box.'],
    ['Socket wrench set', 4, 'day', 'Metric and imperial sizes in a case.'],
    ['Hand saw', 1, 'day', 'Sharp, for timber and boards.'],
    ['Paint sprayer', 13, 'day', 'Good for fences, sheds and ceilings.'],
    ['Garden shovel', 2, 'day', 'Steel blade, ash handle.'],
  ],
  vehicles: [
    ['City bike', 3, 'hour', 'Helmet, lock and lights included.'],
    ['Cargo bike', 28, 'day', 'Carries two children or a week of shopping.'],
    ['Electric scooter', 5, 'hour', 'Folds, and runs about 25 km on a charge.'],
    ['Box trailer', 24, 'day', 'With straps and a rain cover.'],
    ['Camper van', 95, 'day', 'Sleeps two, with a small kitchen.'],
    ['Skateboard', 4, 'day', 'Soft wheels, and pads if you want them.'],
  ],
  water: [
    ['Two-seat kayak', 9, 'hour', 'Paddles and life jackets included.'],
    ['Paddle board', 22, 'day', 'Inflatable, with a pump and a leash.'],
    ['Snorkel set', 4, 'day', 'Mask, snorkel and fins.'],
    [
      'Sailing dinghy',
      60,
      'day',
      'On a launching trolley. For sailors with some experience.',
    ],
    ['Fishing rod', 6, 'day', 'With a reel, a net and a tackle box.'],
  ],
  outdoor: [
    ['Four-person tent', 18, 'day', 'Waterproof, and up in ten minutes.'],
    ['Hiking backpack', 5, 'day', 'Sixty litres, with a rain cover.'],
    ['Camping stove', 4, 'day', 'Two burners. Bring your own gas.'],
    ['Skis and poles', 20, 'day', 'Waxed and sharpened this season.'],
    ['Binoculars', 5, 'day', 'Bright enough for birds at dusk.'],
    ['Golf clubs', 17, 'day', 'Right-handed, in a carry bag.'],
    ['Telescope', 14, 'day', 'Shows the rings of Saturn. Tripod included.'],
  ],
  electronics: [
    ['HD projector', 6, 'hour', 'With an HDMI cable and a fold-up screen.'],
    [
      'Mirrorless camera',
      32,
      'day',
      'Zoom lens, two batteries and a memory card.',
    ],
    ['Camera drone', 38, 'day', 'Three batteries and a controller.'],
    ['Games console', 13, 'day', 'Two controllers and a few party games.'],
    ['Computer monitor', 30, 'month', 'Height adjustable, with cables.'],
    ['Podcast microphone', 7, 'day', 'USB, with a stand and a pop filter.'],
  ],
  party: [
    ['Party speaker', 20, 'day', 'Bluetooth, and loud enough for a garden.'],
    ['Folding table', 5, 'day', 'Seats eight, and fits in a hatchback.'],
    ['Festoon lights', 6, 'day', 'Twenty metres of warm white bulbs.'],
    ['Karaoke machine', 15, 'day', 'Two wireless microphones.'],
    ['Charcoal barbecue', 12, 'day', 'With tongs and a chimney starter.'],
    ['Bouncy castle', 55, 'day', 'Blower and ground pegs included.'],
  ],
  home: [
    [
      'Carpet cleaner',
      17,
      'day',
      'With an upholstery tool for sofas and car seats.',
    ],
    ['Stand mixer', 8, 'day', 'Dough hook, whisk and beater.'],
    ['Air mattress', 5, 'day', 'A double, with a built-in pump.'],
    ['Dehumidifier', 45, 'month', 'Quiet, with a laundry mode.'],
    ['Travel cot', 6, 'day', 'With a clean mattress and a carry bag.'],
    ['Steam iron', 2, 'day', 'With a tabletop board.'],
  ],
  other: [
    ['Acoustic guitar', 35, 'month', 'New strings, a tuner and a soft case.'],
    ['Digital piano', 60, 'month', 'Weighted keys, a pedal and headphones.'],
    ['Large suitcase', 3, 'day', 'Hard shell, four wheels.'],
    ['Dumbbell set', 20, 'month', 'Adjustable plates and a mat.'],
    ['Wheelchair', 8, 'day', 'Folds flat for a car boot.'],
  ],
};

const PICTURES = {
  tools: 'toolbox',
  vehicles: 'bicycle',
  water: 'canoe',
  outdoor: 'tent',
  electronics: 'camera',
  party: 'party-popper',
  home: 'couch-and-lamp',
  other: 'guitar',
};

export const THINGS = Object.entries(BY_CATEGORY).flatMap(
  ([category, things]) =>
    things.map(([title, usualPrice, priceUnit, detail]) => ({
      category,
      title,
      picture: PICTURES[category],
      usualPrice,
      priceUnit,
      detail,
    })),
);
