const SIDE = 2 ** 18;

const cellOf = (degrees) => Math.floor((degrees / 360) * (SIDE - 1));

/** How far along a Hilbert curve over the map a point lies. Close on the curve means close on the ground. */
export function placeOnCurve({ lat, lng }) {
  let [x, y] = [cellOf(lng + 180), cellOf(lat + 90)];
  let place = 0;
  for (let half = SIDE / 2; half >= 1; half /= 2) {
    const [east, north] = [(x & half) > 0, (y & half) > 0];
    const quarter = north ? (east ? 2 : 1) : east ? 3 : 0;
    place += quarter * half * half;
    // The curve runs through the two southern quarters mirrored.
    if (!north) [x, y] = east ? [SIDE - 1 - y, SIDE - 1 - x] : [y, x];
  }
  return place;
}
