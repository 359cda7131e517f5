export const EARTH_RADIUS_M = 6_371_008.8;

const RADIANS = Math.PI / 180;
// Rows of 0.00225°, which is 250 m.
const GRID_ROWS = 80_000;

const toSixPlaces = (degrees) => Math.round(degrees * 1e6) / 1e6;

/** The grid square of about 250 m that holds a point: its id and centre. */
export function gridSquare({ lat, lng }) {
  const row = Math.min(
    GRID_ROWS - 1,
    Math.floor(((lat + 90) / 180) * GRID_ROWS),
  );
  const centreLat = ((row + 0.5) / GRID_ROWS) * 180 - 90;
  const columns = Math.round(2 * GRID_ROWS * Math.cos(centreLat * RADIANS));
  const column = Math.floor(((lng + 180) / 360) * columns) % columns;
  return {
    id: row * 2 * GRID_ROWS + column,
    lat: toSixPlaces(centreLat),
    lng: toSixPlaces(((column + 0.5) / columns) * 360 - 180),
  };
}

/** What strangers learn of a pin. */
export function publicPoint(pin) {
  const { lat, lng } = gridSquare(pin);
  return { lat, lng };
}

/** Metres from the Earth's centre, where poles and the antimeridian are nothing special. */
export function toSpace({ lat, lng }) {
  const fromAxis = EARTH_RADIUS_M * Math.cos(lat * RADIANS);
  return [
    fromAxis * Math.cos(lng * RADIANS),
    fromAxis * Math.sin(lng * RADIANS),
    EARTH_RADIUS_M * Math.sin(lat * RADIANS),
  ];
}

export const chordToKm = (metres) =>
  (2 * EARTH_RADIUS_M * Math.asin(Math.min(1, metres / (2 * EARTH_RADIUS_M)))) /
  1000;

export const kmToChord = (km) =>
  2 * EARTH_RADIUS_M * Math.sin((km * 1000) / (2 * EARTH_RADIUS_M));

export function distanceKm(from, to) {
  const [a, b] = [toSpace(from), toSpace(to)];
  return chordToKm(Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]));
}

/** The point `km` away along a bearing, in radians clockwise from north. */
export function travel({ lat, lng }, km, bearing) {
  const arc = (km * 1000) / EARTH_RADIUS_M;
  const [sinLat, cosLat] = [Math.sin(lat * RADIANS), Math.cos(lat * RADIANS)];
  const sinEnd =
    sinLat * Math.cos(arc) + cosLat * Math.sin(arc) * Math.cos(bearing);
  const turn = Math.atan2(
    Math.sin(bearing) * Math.sin(arc),
    cosLat * Math.cos(arc) - sinLat * Math.sin(arc) * Math.cos(bearing),
  );
  return {
    lat: Math.asin(sinEnd) / RADIANS,
    lng: ((lng + turn / RADIANS + 540) % 360) - 180,
  };
}

/** A map's `{ south, west, north, east }` in km. Its width is taken where it is widest, and `east` is below `west` across the antimeridian. */
export function sidesOf({ south, west, north, east }) {
  const kmPerDegree = (EARTH_RADIUS_M * RADIANS) / 1000;
  const widest = Math.max(south, Math.min(0, north));
  const degrees = east - west + (east < west ? 360 : 0);
  return {
    height: (north - south) * kmPerDegree,
    width: degrees * kmPerDegree * Math.cos(widest * RADIANS),
  };
}

export const fromSpace = ([x, y, z]) => ({
  lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS,
  lng: Math.atan2(y, x) / RADIANS,
});
