import { createStore, del, get, set } from 'idb-keyval';

/* A picked file's URL dies with the page, so a draft keeps the bytes in IndexedDB. */

const files = createStore('picked-photos', 'files');

export const keepFile = (name, { blob }) => set(name, blob, files);

export async function openFile(name) {
  const blob = await get(name, files);
  return blob && { blob, uri: URL.createObjectURL(blob) };
}

export const removeFile = (name) => del(name, files);

export const formPartOf = ({ blob }) => blob;
