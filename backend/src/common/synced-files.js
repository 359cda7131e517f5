import { rmSync } from 'node:fs';
import { mkdir, open } from 'node:fs/promises';
import { dirname } from 'node:path';

/** Forces a file, or a folder's list of names, onto the disk. */
export async function syncPath(path) {
  const handle = await open(path, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Makes a folder that only this user can open, and that survives a power cut. */
export async function makeSyncedFolder(path) {
  const firstMade = await mkdir(path, { recursive: true, mode: 0o700 });
  if (!firstMade) return;
  for (let made = path; made !== dirname(firstMade); made = dirname(made))
    await syncPath(dirname(made));
}

/** A `catch` for work on the files of a running server, which may remove one at any moment. */
export function unlessGone(error) {
  if (error.code !== 'ENOENT') throw error;
}

/** Removes `path` when `work` ends, or when the process exits first. */
export async function removedAfter(path, work) {
  const remove = () =>
    rmSync(path, { recursive: true, force: true, maxRetries: 3 });
  process.once('exit', remove);
  try {
    return await work();
  } finally {
    process.off('exit', remove);
    remove();
  }
}
