import { randomUUID } from 'node:crypto';
import { REFUSALS } from '@nearlend/rules/refusals';
import { PhotoPurpose } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { found, Refusal } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { PhotoLinks } from './photo-links.service.js';
import { pathOfName, photoOfName } from './photo-paths.js';
import { PHOTO_STORE, putPhoto } from './photo-store.js';
import { readUpload } from './read-upload.js';

const RESTRICTED_PURPOSES = [PhotoPurpose.CHAT, PhotoPurpose.CLAIM];

function storeFailed(error) {
  throw new Refusal(REFUSALS.PHOTOS_UNAVAILABLE, {}, error);
}

@Injectable()
@Dependencies(Database, PHOTO_STORE, PhotoLinks, Clock)
export class Media {
  constructor(database, store, links, clock) {
    this.database = database;
    this.store = store;
    this.links = links;
    this.clock = clock;
  }

  async upload(member, purpose, file) {
    const { full, card, ...shape } = await readUpload(file);
    const photo = {
      id: randomUUID(),
      restricted: RESTRICTED_PURPOSES.includes(purpose),
    };
    // Files first, so that no row ever points at a photo that is not there.
    await putPhoto(this.store, photo, { full, card }).catch(storeFailed);
    await this.database.prepared(
      'INSERT INTO photos (id, owner_id, restricted, width, height, placeholder, created_at) VALUES ($1, $2, $3, $4, $5, $6, $7)',
      [
        photo.id,
        member.id,
        photo.restricted,
        shape.width,
        shape.height,
        shape.placeholder,
        this.clock.now(),
      ],
    );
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
