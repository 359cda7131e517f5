import { finished } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS } from '@nearlend/rules/limits';
import { REFUSALS } from '@nearlend/rules/refusals';
import pLimit from 'p-limit';
import { Refusal } from '../common/refusal.js';

const SMALL_AT_ONCE = 3;
// The app's photos are well under this.
const LARGE_BYTES = 2 * 2 ** 20;
const SLOW_AFTER_MS = 1000;
const RETRY_AFTER_SECONDS = 5;

/** Lets in a few of each member's uploads at a time. The rest wait with their bodies unread, which costs nothing. */
export class UploadGate {
  #members = new Map();

  /** Resolves when the body, of `bytes`, may be read. */
  async enter(request, bytes) {
    const { id } = request.member;
    const member = this.#members.get(id) ?? {
      inFlight: 0,
      small: pLimit(SMALL_AT_ONCE),
      large: pLimit(1),
    };
    if (member.inFlight >= LIMITS.uploadsAtOnce)
      throw new Refusal(REFUSALS.TOO_MANY_UPLOADS, {
        retryAfterSeconds: RETRY_AFTER_SECONDS,
      });

    this.#members.set(id, member);
    member.inFlight += 1;
    const leave = () => {
      member.inFlight -= 1;
      if (member.inFlight === 0) this.#members.delete(id);
    };
    const ended = finished(request.res).then(leave, leave);

    const inTurn = bytes > LARGE_BYTES ? member.large : member.small;
    await new Promise((letIn) =>
      inTurn(async () => {
        letIn();
        await Promise.race([ended, sleep(SLOW_AFTER_MS, null, { ref: false })]);
        // A slow or dead line is no load, and must not keep out the same member's next try.
        if (request.complete) await ended;
      }),
    );
  }
}
