import { LIMITS } from '@nearlend/rules/limits';
import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

const CARD_EDGE = 640;
const HASH_EDGE = 32;

// Each photo is read once, so a cache would only hold memory.
sharp.cache(false);

const within = (edge) => ({
  width: edge,
  height: edge,
  fit: 'inside',
  withoutEnlargement: true,
});

/** An upright sRGB full size, a card size and a placeholder, none with metadata. */
export async function renderPhoto(input) {
  // Cameras write many harmless oddities that the default level would refuse.
  const { data, info } = await sharp(input, {
    failOn: 'error',
    limitInputPixels: LIMITS.photoPixels,
  })
    .autoOrient()
    .resize(within(LIMITS.photoEdge))
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const pixels = () => sharp(data, { raw: { width, height, channels } });

  const makeCard = () =>
    pixels()
      .resize(within(CARD_EDGE))
      .webp({ quality: 75, effort: 2 })
      .toBuffer();
  const makeFullAndTiny = async () => [
    await pixels().jpeg({ quality: 82 }).toBuffer(),
    await pixels()
      .resize(within(HASH_EDGE))
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true }),
  ];
  const [card, [full, tiny]] = await Promise.all([
    makeCard(),
    makeFullAndTiny(),
  ]);
  const hash = rgbaToThumbHash(tiny.info.width, tiny.info.height, tiny.data);
  return {
    full,
    card,
    width,
    height,
    placeholder: Buffer.from(hash).toString('base64'),
  };
}
