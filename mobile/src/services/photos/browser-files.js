/** The files of a browser's picker, drop or paste. Many systems know no type for HEIC. */
export const filesOfList = (list) =>
  [...list].map((blob) => ({
    blob,
    isPhoto: /^(image\/|application\/octet-stream$|$)/.test(blob.type),
  }));
