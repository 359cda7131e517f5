import sharp from 'sharp';

function colourName([red, green, blue]) {
  if (Math.min(red, green, blue) > 230) return 'white';
  if (red > 150 && Math.max(green, blue) < 110) return 'red';
  return blue > red + 50 && blue > green + 50 ? 'blue' : 'other';
}

/** The test photos have a red block at top left and a blue one at bottom right when upright. */
export async function describePhoto(bytes) {
  const { data, info } = await sharp(bytes)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const at = (x, y) =>
    colourName(
      data.subarray(
        (Math.floor(y * height) * width + Math.floor(x * width)) * 3,
      ),
    );
  return {
    width,
    height,
    topLeft: at(0.15, 0.15),
    topRight: at(0.85, 0.15),
    bottomRight: at(0.85, 0.85),
  };
}

export const UPRIGHT = { topLeft: 'red', bottomRight: 'blue' };

export const plainPhoto = (width, height, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });
