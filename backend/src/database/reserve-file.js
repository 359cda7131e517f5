import { randomBytes } from 'node:crypto';
import { appendFileSync, statSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { FREE_FOR_UPLOADS, freeBytes, MB } from '../common/free-space.js';

// Two files of the write-ahead log, which is all that the engine needs to go on reusing them.
const RESERVE_BYTES = 32 * MB;

/**
 * Disk space that the embedded engine keeps for itself. Other programs can fill
 * the disk whatever we refuse, and even a read may have to write to the log.
 */
export class ReserveFile {
  constructor(dataDir) {
    this.dataDir = dataDir;
    this.path = join(dataDir, 'database-reserve');
  }

  get bytes() {
    return statSync(this.path, { throwIfNoEntry: false })?.size ?? 0;
  }

  /** Takes only space that nothing is refused for. */
  fill() {
    try {
      while (
        this.bytes < RESERVE_BYTES &&
        freeBytes(this.dataDir) > FREE_FOR_UPLOADS + RESERVE_BYTES
      ) {
        // Zeros would take no space on a file system that compresses.
        appendFileSync(this.path, randomBytes(MB));
      }
    } catch (error) {
      if (!['ENOSPC', 'EDQUOT'].includes(error.code)) throw error;
    }
  }

  /** Runs `write`, and gives up space for as long as it fails for want of some. */
  spendOn(write) {
    for (;;) {
      try {
        return write();
      } catch (error) {
        if (error.code !== 'ENOSPC' || this.bytes === 0) throw error;
        this.giveUpSome();
      }
    }
  }

  giveUpSome() {
    if (this.bytes > 0) truncateSync(this.path, Math.max(0, this.bytes - MB));
  }
}
