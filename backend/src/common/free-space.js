import { statfsSync } from 'node:fs';

export const MB = 2 ** 20;

/** How much of the disk must stay free for each to be taken. */
export const FREE_FOR_UPLOADS = 64 * MB;
export const FREE_FOR_WRITES = 32 * MB;

export function freeBytes(folder) {
  const { blocks, bavail, bsize } = statfsSync(folder);
  // A file system with no set size reports no blocks at all.
  return blocks === 0 ? Infinity : bavail * bsize;
}

export const describeDisk = (folder, free = freeBytes(folder)) =>
  `The disk that holds ${folder} has ${Math.floor(free / MB)} MB free.`;
