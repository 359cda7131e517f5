import pLimit from 'p-limit';
import { useEffect, useState } from 'react';

const WIDTH = 256;

const inTurn = pLimit(1);

async function shrink(uri) {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob(), {
    resizeWidth: WIDTH,
    resizeQuality: 'medium',
  });
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('bitmaprenderer').transferFromImageBitmap(bitmap);
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg' }),
  );
}

/** A browser keeps each photo that it shows decoded whole, at 8 MB however small it is drawn. Undefined until the copy is made. */
export function useSmallCopy(uri) {
  const [copy, setCopy] = useState(null);
  useEffect(() => {
    if (!uri) return undefined;
    // A photo that cannot be read says so in its row.
    const making = inTurn(shrink, uri).catch(() => undefined);
    making.then((small) => setCopy({ of: uri, small }));
    return () => void making.then(URL.revokeObjectURL);
  }, [uri]);
  return copy?.of === uri ? copy?.small : undefined;
}
