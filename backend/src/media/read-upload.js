import { LIMITS } from '@nearlend/rules/limits';
import { REFUSALS } from '@nearlend/rules/refusals';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { Refusal } from '../common/refusal.js';
import { FairLane } from './fair-lane.js';
import { renderPhoto } from './render-photo.js';

const READABLE = ['jpg', 'png', 'apng', 'webp', 'avif'];
const LARGE_PIXELS = 8_000_000;
const MAX_WAITING = 200;

// A large photo can take hundreds of megabytes to decode, so those go one at a
// time, in a lane of their own where they do not hold up the app's small ones.
const smallLane = new FairLane(2);
const largeLane = new FairLane(1);

function damaged() {
  throw new Refusal(REFUSALS.PHOTO_DAMAGED);
}

/** Renders an uploaded file, judged by its bytes alone. */
export async function readUpload({ path, head }, memberId) {
  const type = await fileTypeFromBuffer(head).catch(() => undefined);
  if (type?.ext === 'heic') throw new Refusal(REFUSALS.PHOTO_HEIC);
  if (!READABLE.includes(type?.ext)) throw new Refusal(REFUSALS.PHOTO_FORMAT);

  const { width, height } = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(damaged);
  if (width * height > LIMITS.photoPixels)
    throw new Refusal(REFUSALS.PHOTO_TOO_LARGE);

  const lane = width * height > LARGE_PIXELS ? largeLane : smallLane;
  // Those who filled the lane cannot shut out a member who has nothing in it.
  if (lane.waiting >= MAX_WAITING && lane.hasWaiting(memberId))
    throw new Refusal(REFUSALS.PHOTOS_UNAVAILABLE);
  return lane.run(memberId, () => renderPhoto(path).catch(damaged));
}
