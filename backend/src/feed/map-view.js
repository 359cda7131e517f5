/*
 * A view is the asked box, widened to whole cells so that counting cells and counting entries agree.
 * Its `south`, `west`, `height`, `width` and bins are in the cells' millionths of a degree.
 */
import { sidesOf, toSpace } from '@nearlend/rules/geography';
import { CELL_SIZES, MICRODEGREES, UNITS } from '../search/map-cells.js';

export const AROUND = 360 * MICRODEGREES;
const KM_PER_MICRODEGREE =
  sidesOf({ south: 0, north: 1, west: 0, east: 0 }).height / MICRODEGREES;

// They bound an answer at 72 pins.
const BINS = { shortSide: 6, longSide: 12 };
// In bins. A pin is wider than it is high.
const PIN_ROOM = { north: 0.7, east: 0.95 };

const toSixPlaces = (degrees) => Math.round(degrees * 1e6) / 1e6;

const pointOf = (view, north, east) => ({
  lat: toSixPlaces((view.south + north) / MICRODEGREES - 90),
  lng: toSixPlaces(((view.west + east) % AROUND) / MICRODEGREES - 180),
});

function binKmOf({ width, height }) {
  const [short, long] = [width, height].sort((a, b) => a - b);
  return Math.max(short / BINS.shortSide, long / BINS.longSide);
}

export function viewOf(box) {
  const binKm = binKmOf(sidesOf(box));
  const fitting = CELL_SIZES.findLast(
    (size) => 1.5 * size * KM_PER_MICRODEGREE <= binKm,
  );
  const size = fitting ?? CELL_SIZES[0];
  const cellOf = (degrees) =>
    Math.floor(Math.round(degrees * MICRODEGREES) / size);
  const [row, column] = [cellOf(box.south + 90), cellOf(box.west + 180)];
  const east = box.east + (box.east < box.west ? 360 : 0);
  const view = {
    size,
    hasFineCells: Boolean(fitting),
    south: row * size,
    west: (column * size) % AROUND,
    height: (cellOf(box.north + 90) + 1 - row) * size,
    width: Math.min(AROUND, (cellOf(east + 180) + 1 - column) * size),
  };

  const [low, high] = [
    pointOf(view, 0, 0),
    pointOf(view, view.height, view.width),
  ];
  const bounds = {
    south: low.lat,
    north: Math.min(90, high.lat),
    ...(view.width === AROUND
      ? { west: -180, east: 180 }
      : { west: low.lng, east: high.lng }),
  };
  const sides = sidesOf(bounds);
  const binOf = (span, km) =>
    Math.ceil(span / Math.max(1, Math.round(km / binKmOf(sides))));
  return {
    ...view,
    bounds,
    binHeight: binOf(view.height, sides.height),
    binWidth: binOf(view.width, sides.width),
    origin: toSpace(pointOf(view, view.height / 2, view.width / 2)),
    reach: 1000 * Math.hypot(sides.width / 2, sides.height / 2) + 1,
  };
}

/** Joins the `bins` whose pins would touch. One whose items all share a public point shows the lowest price there. */
export function pinsOf(view, bins) {
  const apart = (a, b, way) => Math.abs(a[way] / a.count - b[way] / b.count);
  const pins = [];
  for (const bin of bins.toSorted((a, b) => b.count - a.count)) {
    const near = pins.find(
      (pin) =>
        apart(pin, bin, 'north') < PIN_ROOM.north * view.binHeight &&
        apart(pin, bin, 'east') < PIN_ROOM.east * view.binWidth,
    );
    if (!near) pins.push({ ...bin });
    else {
      for (const sum of ['count', 'north', 'east']) near[sum] += bin[sum];
      near.offer = null;
    }
  }
  return pins.map(({ count, north, east, offer }) => ({
    ...pointOf(view, north / count, east / count),
    count,
    price: offer?.[0] ?? null,
    priceUnit: offer ? UNITS[offer[1] - 1] : null,
  }));
}
