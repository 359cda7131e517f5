import { readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { makeSyncedFolder, syncPath } from '../common/synced-files.js';
import { photoOfName } from './photo-paths.js';

export class DiskStore {
  constructor(folder) {
    this.folder = folder;
  }

  pathOf(name) {
    return join(this.folder, photoOfName(name).id.slice(0, 2), name);
  }

  /** Resolves once the bytes and the name are on the disk. */
  async put(name, bytes) {
    const path = this.pathOf(name);
    await makeSyncedFolder(dirname(path));
    await writeFile(path, bytes, { flush: true });
    await syncPath(dirname(path));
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
