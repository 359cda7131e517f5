import fc from 'fast-check';
import { distanceKm, publicPoint, travel } from '../src/geography.js';

fc.configureGlobal({ seed: 2, numRuns: 1000 });

const degrees = (limit) =>
  fc.oneof(
    fc.constantFrom(-limit, 0, limit),
    fc
      .noBias(fc.integer({ min: -limit * 1e6, max: limit * 1e6 }))
      .map((micro) => micro / 1e6),
  );
const points = fc.record({ lat: degrees(90), lng: degrees(180) });

test('London to Paris is 344 km', () => {
  expect(
    distanceKm({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }),
  ).toBeCloseTo(343.6, 0);
});

test('a public point is within 250 m of its pin, and is its own public point', () => {
  fc.assert(
    fc.property(points, (pin) => {
      const shown = publicPoint(pin);
      expect(distanceKm(pin, shown)).toBeLessThan(0.25);
      expect(publicPoint(shown)).toEqual(shown);
    }),
  );
});

test('every pin within 70 m of a public point shares it, so it tells little', () => {
  fc.assert(
    fc.property(points, fc.integer({ min: 0, max: 359 }), (pin, bearing) => {
      const shown = publicPoint(pin);
      expect(
        publicPoint(travel(shown, 0.07, (bearing * Math.PI) / 180)),
      ).toEqual(shown);
    }),
  );
});
