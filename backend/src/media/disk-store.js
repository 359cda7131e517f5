import { readFile, rm, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { makeSyncedFolder, syncPath } from '../common/synced-files.js';

function nullIfAbsent(error) {
  if (error.code === 'ENOENT') return null;
  throw error;
}

export class DiskStore {
  static async open(folder) {
    await makeSyncedFolder(folder);
    return Object.assign(new DiskStore(), { folder });
  }

  pathOf(name) {
    return join(this.folder, basename(name));
  }

  /** Resolves once the bytes and the name are on the disk. */
  async put(name, bytes) {
    await writeFile(this.pathOf(name), bytes, { flush: true });
    await syncPath(this.folder);
  }

  get(name) {
    return readFile(this.pathOf(name)).catch(nullIfAbsent);
  }

  async sizeOf(name) {
    return (await stat(this.pathOf(name)).catch(nullIfAbsent))?.size ?? 0;
  }

  async remove(name) {
    await rm(this.pathOf(name), { force: true });
  }
}
