import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream, mkdirSync } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { HOUR } from '@nearlend/rules/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { Settings } from '../common/settings.js';

const HEAD_BYTES = 4100;

/** A multer storage engine. Uploads wait on disk, so that many large ones cost little memory. */
@Injectable()
@Dependencies(Settings)
export class IncomingFilesService {
  constructor(settings) {
    this.folder = join(settings.dataDir, 'incoming');
    mkdirSync(this.folder, { recursive: true, mode: 0o700 });
  }

  _handleFile(request, file, done) {
    const path = join(this.folder, randomUUID());
    // However the request ends, the file goes. What a crash leaves is cleared later.
    request.res.once('close', () => rm(path, { force: true }).catch(() => {}));

    const hash = createHash('sha256');
    let head = Buffer.alloc(0);
    async function* observe(chunks) {
      for await (const chunk of chunks) {
        hash.update(chunk);
        if (head.length < HEAD_BYTES)
          head = Buffer.concat([head, chunk]).subarray(0, HEAD_BYTES);
        yield chunk;
      }
    }
    pipeline(file.stream, observe, createWriteStream(path)).then(
      () => done(null, { path, head, digest: hash.digest('hex') }),
      done,
    );
  }

  _removeFile(request, file, done) {
    done();
  }

  async clearAbandoned() {
    for (const name of await readdir(this.folder)) {
      const path = join(this.folder, name);
      const file = await stat(path).catch(() => null);
      if (file && file.mtimeMs < Date.now() - HOUR)
        await rm(path, { force: true });
    }
  }
}
