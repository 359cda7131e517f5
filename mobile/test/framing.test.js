import fc from 'fast-check';
import {
  MOST_ZOOM,
  moved,
  pixelsToKeep,
  UNTOUCHED,
  zoomed,
} from '../src/services/photos/framing';
import { CARD_SHAPE } from '../src/theme';

const side = fc.integer({ min: 1, max: 1600 });
const fraction = fc.double({ min: -2, max: 2, noNaN: true });

test('however the frame is moved, the crop is inside the photo and of the card’s shape', () => {
  fc.assert(
    fc.property(
      fc.record({ width: side, height: side }),
      fc.double({ min: -1, max: 2 * MOST_ZOOM, noNaN: true }),
      fraction,
      fraction,
      (size, zoom, right, down) => {
        const framing = moved(size, zoomed(UNTOUCHED, zoom), right, down);
        const { originX, originY, width, height } = pixelsToKeep(size, framing);
        expect(
          Math.min(originX, originY, width - 1, height - 1),
        ).toBeGreaterThanOrEqual(0);
        expect(originX + width).toBeLessThanOrEqual(size.width);
        expect(originY + height).toBeLessThanOrEqual(size.height);
        expect(Math.abs(width / CARD_SHAPE - height)).toBeLessThanOrEqual(1);
      },
    ),
    { seed: 14, numRuns: 500 },
  );
});
