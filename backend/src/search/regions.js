import { EARTH_RADIUS_M } from '@nearlend/rules/geography';

// Regions are cubes in space. They are stored with each entry, so changing this needs a migration.
const REGION_SIDE_M = 32_000;
const PER_AXIS = 512;

const stepOf = (metres) => Math.floor(metres / REGION_SIDE_M);
const regionAt = (steps) =>
  steps.reduce((id, step) => id * PER_AXIS + step + PER_AXIS / 2, 0);

export const regionOf = (point) => regionAt(point.map(stepOf));

function stepsBetween(low, high) {
  return Array.from(
    { length: stepOf(high) - stepOf(low) + 1 },
    (_, index) => stepOf(low) + index,
  );
}

const nearestIn = (steps, point) =>
  Math.hypot(
    ...steps.map((step, axis) =>
      Math.max(
        step * REGION_SIDE_M - point[axis],
        point[axis] - (step + 1) * REGION_SIDE_M,
        0,
      ),
    ),
  );

const farthestFromCentre = (steps) =>
  Math.hypot(...steps.map((step) => Math.max(-step, step + 1) * REGION_SIDE_M));

const meetsSurface = (steps) =>
  nearestIn(steps, [0, 0, 0]) <= EARTH_RADIUS_M + 1 &&
  farthestFromCentre(steps) >= EARTH_RADIUS_M - 1;

/** Every region that can hold a point of the Earth's surface within `reach` metres of `origin`. */
export function regionsWithin(origin, reach) {
  const [xs, ys, zs] = origin.map((metres) =>
    stepsBetween(metres - reach, metres + reach),
  );
  return xs
    .flatMap((x) => ys.flatMap((y) => zs.map((z) => [x, y, z])))
    .filter((steps) => nearestIn(steps, origin) <= reach && meetsSurface(steps))
    .map(regionAt);
}
