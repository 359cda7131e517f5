import { HOUR, MINUTE } from '@nearlend/rules/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { Signer } from '../common/secrets.js';
import { cardPath, fullPath } from './photo-paths.js';

const LIFETIME = HOUR;
// Reads within this time get the same URL, so that devices can cache the photo.
const STEP = 10 * MINUTE;

/** Gives photos their URLs: plain for public ones, signed and short-lived for restricted ones. */
@Injectable()
@Dependencies(Signer, Clock)
export class PhotoLinksService {
  constructor(signer, clock) {
    this.signer = signer;
    this.clock = clock;
  }

  of(photo) {
    const link = (path) => (photo.restricted ? this.sign(path) : path);
    return { url: link(fullPath(photo)), cardUrl: link(cardPath(photo)) };
  }

  restrictedUrl(id) {
    return this.sign(fullPath({ id, restricted: true }));
  }

  sign(path) {
    const expires = Math.ceil(this.clock.after(LIFETIME) / STEP) * STEP;
    return `${path}?expires=${expires}&signature=${this.signer.sign('photo', `${path} ${expires}`)}`;
  }

  isValid(path, { expires, signature = '' }) {
    return (
      expires > this.clock.now() &&
      this.signer.verify('photo', `${path} ${expires}`, signature)
    );
  }
}
