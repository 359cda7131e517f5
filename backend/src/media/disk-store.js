import { readFile, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { makeSyncedFolder, syncPath } from '../common/synced-files.js';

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

  async get(name) {
    try {
      return await readFile(this.pathOf(name));
    } catch (error) {
      if (error.code === 'ENOENT') return null;
      throw error;
    }
  }

  async remove(name) {
    await rm(this.pathOf(name), { force: true });
  }
}
