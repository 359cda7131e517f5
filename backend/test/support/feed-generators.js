import { publicPoint, travel } from '@nearlend/rules/geography';
import fc from 'fast-check';
import { LONDON } from '../../../testing/factories.js';

export const SEED = 20270106;
export const CENTRES = [
  LONDON,
  { lat: 90, lng: 0 },
  { lat: -89.95, lng: 40 },
  { lat: -16.8, lng: 180 },
  { lat: 0, lng: 0 },
];
export const CROWD = 3500;
const CATEGORIES = ['tools', 'water', 'home'];

const fraction = fc
  .noBias(fc.integer({ min: 0, max: 1_000_000 }))
  .map((value) => value / 1_000_000);
const near = (centre, maxKm) =>
  fc
    .tuple(fraction, fraction)
    .map(([out, around]) =>
      travel(centre, out ** 3 * maxKm, around * 2 * Math.PI),
    );
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const skewed = (weights) =>
  fc.oneof(
    ...Object.entries(weights).map(([value, weight]) => ({
      arbitrary: fc.constant(value),
      weight,
    })),
  );

const item = (centre) =>
  fc.record({
    point: fc.oneof(
      { arbitrary: near(centre, 60), weight: 5 },
      { arbitrary: fc.constant(centre), weight: 1 },
    ),
    title: skewed({
      'red drill': 40,
      'blue drill': 20,
      'drill bit set': 10,
      'bosch drill': 4,
      'bosch jigsaw': 8,
      'red kayak': 3,
      'blue banjo': 1,
    }),
    description: skewed({
      '': 4,
      'Comes with a kayak': 1,
      'Barely used': 20,
    }),
    category: skewed({ tools: 60, water: 10, home: 1 }),
    priceUnit: skewed({ day: 9, hour: 1 }),
    price: fraction.map((share) => 1 + Math.floor(share * 1000)),
    blocked: fc.boolean(),
  });

/** The first centre has more items than a filtered walk will test, so both statements are used. */
export const sampleListings = () =>
  CENTRES.flatMap((centre, index) =>
    fc.sample(item(centre), {
      seed: SEED + index,
      numRuns: index === 0 ? CROWD : 600,
    }),
  ).map(({ point, ...fields }) => ({ ...fields, ...point }));

export const searchWords = fc.constantFrom(
  ...['drill', 'kayak', 'banj', 'barely', 'blue drill', 'kayak blue'],
  ...['bosch drill', 'bosch kayak banjo', 'barely used jigsaw', 'drill harp'],
);

export const searches = fc.constantFrom(...CENTRES).chain((centre) =>
  fc.record({
    origin: fc.oneof(near(centre, 40), fc.constant(publicPoint(centre))),
    radius: fc.constantFrom(0.7, 5, 25, 50),
    limit: fc.constantFrom(7, 50, 50),
    category: maybe(fc.constantFrom(...CATEGORIES)),
    q: maybe(searchWords),
    maxPrice: maybe(fc.constantFrom(8, 500)),
    priceUnit: maybe(fc.constant('hour')),
    free: fc.boolean(),
  }),
);
