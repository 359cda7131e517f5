import { promisify } from 'node:util';
import { LIMITS } from '@nearlend/rules/limits';
import { REFUSALS } from '@nearlend/rules/refusals';
import { Dependencies, Injectable } from '@nestjs/common';
import multer from 'multer';
import { invalidFields, Refusal } from '../common/refusal.js';
import { DiskSpaceService } from '../http/disk-space.service.js';
import { RateLimitsService } from '../http/rate-limits.service.js';
import { IncomingFilesService } from './incoming-files.service.js';
import { storeFailed } from './photo-store.js';
import { UploadGate } from './upload-gate.js';

const FORM_OVERHEAD_BYTES = 16 * 1024;

const noFile = () =>
  invalidFields({
    file: 'Send one photo as multipart form data, in a part named "file".',
  });

/** A guard, so that it runs after sign-in is checked and before an Idempotency-Key is compared. */
@Injectable()
@Dependencies(IncomingFilesService, RateLimitsService, DiskSpaceService)
export class ReceivePhotoGuard {
  #gate = new UploadGate();

  constructor(storage, rateLimits, disk) {
    this.rateLimits = rateLimits;
    this.disk = disk;
    const limits = {
      fileSize: LIMITS.photoBytes,
      files: 1,
      fields: 4,
      fieldSize: 100,
      fieldNestingDepth: 0,
    };
    this.receive = promisify(multer({ storage, limits }).single('file'));
  }

  async canActivate(context) {
    const request = context.switchToHttp().getRequest();
    const bytes = Number(
      request.headers['content-length'] ?? LIMITS.photoBytes,
    );
    if (bytes > LIMITS.photoBytes + FORM_OVERHEAD_BYTES)
      throw new Refusal(REFUSALS.PHOTO_TOO_LARGE);
    await this.rateLimits.spend('uploadsByMember', request.member.id);
    await this.#gate.enter(request, bytes);
    // Multer would wait for good on a request that was abandoned at the gate.
    if (request.readableAborted) throw noFile();
    this.disk.makeRoomForUpload(bytes, request.res);

    try {
      await this.receive(request, request.res);
    } catch (error) {
      if (error.code === 'LIMIT_FILE_SIZE')
        throw new Refusal(REFUSALS.PHOTO_TOO_LARGE);
      if (error.syscall) storeFailed(error);
      throw noFile();
    }
    if (!request.file) throw noFile();
    return true;
  }
}
