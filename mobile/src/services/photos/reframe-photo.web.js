import { pixelsToKeep, turned } from './framing';

export async function reframePhoto(uri, framing) {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const size = turned(image, framing);
  const { originX, originY, width, height } = pixelsToKeep(size, framing);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  pen.translate(size.width / 2 - originX, size.height / 2 - originY);
  pen.rotate((framing.turns * Math.PI) / 2);
  pen.drawImage(image, -image.width / 2, -image.height / 2);
  return {
    blob: await canvas.convertToBlob({ type: 'image/jpeg', quality: 1 }),
  };
}
