import { existsSync } from 'node:fs';
import { chmod, opendir, readdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { unlessGone } from '../common/synced-files.js';

const OTHERS = 0o077;
const OURS = /^(database(-.+)?|photos|incoming|made-private)$/;
// Saves looking at every photo at each start. Its own mode shows if the folder was opened up since.
const MARKER = 'made-private';

const isOpen = async (path) => ((await stat(path)).mode & OTHERS) !== 0;

async function closeOne(path, { mode }) {
  if ((mode & OTHERS) === 0) return;
  await chmod(path, mode & ~OTHERS).catch((error) => {
    if (error.code !== 'EPERM') throw error;
    console.warn(`Other users can open ${path}. Only its owner can close it.`);
  });
}

async function closeTree(path) {
  const entry = await stat(path);
  await closeOne(path, entry);
  if (!entry.isDirectory()) return;
  for await (const child of await opendir(path)) {
    if (!child.isSymbolicLink() && child.name !== 'lost+found')
      await closeTree(join(path, child.name)).catch(unlessGone);
  }
}

/** Closes all that we keep in the data folder to other users, and all that this process writes from now on. */
export async function keepDataPrivate(dataDir) {
  process.umask(OTHERS);
  if (!existsSync(dataDir)) return;

  const names = await readdir(dataDir);
  const marker = join(dataDir, MARKER);
  const closedBefore = names.includes(MARKER) && !(await isOpen(marker));
  const close = async (path) => {
    if (!closedBefore || (await isOpen(path))) await closeTree(path);
  };
  for (const name of names.filter((each) => OURS.test(each)))
    await close(join(dataDir, name)).catch(unlessGone);
  if (!closedBefore) await writeFile(marker, '');

  // A folder that holds other things too is not ours to close.
  if (names.every((name) => OURS.test(name) || name === 'lost+found'))
    await closeOne(dataDir, await stat(dataDir));
}
