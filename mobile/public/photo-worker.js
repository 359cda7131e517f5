// Scales and encodes a photo off the page's thread, so that typing goes on meanwhile.
self.onmessage = async ({ data: { bitmap, width, height, quality } }) => {
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d', { willReadFrequently: true });
  // JPEG would turn transparency black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'medium';
  pen.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  self.postMessage(
    await canvas
      .convertToBlob({ type: 'image/jpeg', quality })
      .catch(() => null),
  );
};
