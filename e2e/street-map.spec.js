import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { scratchFolder } from '../testing/server-process.js';
import { streetMap } from '../testing/street-map.js';
import { expect, test as base } from './support/fixtures.js';

/** The brightness of the land, and of the road through the middle of a tile. */
const shadesOf = (tile) =>
  tile.evaluate((canvas) =>
    [0.25, 0.5].map(
      (share) =>
        canvas
          .getContext('2d')
          .getImageData(canvas.width * share, canvas.height / 4, 1, 1).data[0],
    ),
  );

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  async settings({}, use) {
    const folder = scratchFolder();
    const MAP_FILE = join(folder, 'town.pmtiles');
    await writeFile(MAP_FILE, streetMap());
    await use({ MAP_FILE });
    await rm(folder, { recursive: true });
  },
});

test('the operator’s extract is drawn with its streets and credit, and follows the theme', async ({
  open,
  borrower,
}) => {
  const app = await open(borrower, '/map', {
    appearance: 'system',
    colorScheme: 'dark',
  });
  await app.sees('Sample streets');
  const tile = app.page.locator('canvas.leaflet-tile-loaded').first();
  const isDrawn = (isLight) => async () => {
    const [land, road] = await shadesOf(tile);
    return land > 128 === isLight && land !== road;
  };
  await expect.poll(isDrawn(false)).toBe(true);
  await app.page.emulateMedia({ colorScheme: 'light' });
  await expect.poll(isDrawn(true)).toBe(true);
  await app.seesNo('Natural Earth');
});
