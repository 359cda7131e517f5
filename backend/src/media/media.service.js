import { randomUUID } from 'node:crypto';
import { REFUSALS } from '@nearlend/rules/refusals';
import { PhotoPurpose } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { found, Refusal } from '../common/refusal.js';
import { PhotoAllowanceService } from './photo-allowance.service.js';
import { PhotoLinksService } from './photo-links.service.js';
import { pathOfName, photoOfName } from './photo-paths.js';
import {
  discardPhoto,
  PHOTO_STORE,
  putPhoto,
  storeFailed,
} from './photo-store.js';
import { readUpload } from './read-upload.js';

const RESTRICTED_PURPOSES = [PhotoPurpose.CHAT, PhotoPurpose.CLAIM];

@Injectable()
@Dependencies(PhotoAllowanceService, PHOTO_STORE, PhotoLinksService, Clock)
export class MediaService {
  constructor(allowance, store, links, clock) {
    this.allowance = allowance;
    this.store = store;
    this.links = links;
    this.clock = clock;
  }

  async upload(member, purpose, file) {
    const { full, card, ...shape } = await readUpload(file, member.id);
    const photo = {
      id: randomUUID(),
      restricted: RESTRICTED_PURPOSES.includes(purpose),
    };
    // Files first, so that no row ever points at a photo that is not there.
    await putPhoto(this.store, photo, { full, card }).catch(storeFailed);
    try {
      await this.allowance.record({
        ...photo,
        ...shape,
        ownerId: member.id,
        bytes: full.length + card.length,
        createdAt: this.clock.now(),
      });
    } catch (error) {
      // After any other failure the row may have been written.
      if (error instanceof Refusal) await discardPhoto(this.store, photo);
      throw error;
    }
    return { ...this.links.of(photo), ...shape };
  }

  async read(name, signature) {
    const { restricted } = found(photoOfName(name));
    if (restricted && !this.links.isValid(pathOfName(name), signature))
      throw new Refusal(REFUSALS.LINK_EXPIRED);
    return {
      restricted,
      bytes: found(await this.store.get(name).catch(storeFailed)),
    };
  }
}
