import { finished } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS } from '@nearlend/rules/limits';
import { REFUSALS } from '@nearlend/rules/refusals';
import pLimit from 'p-limit';
import { Refusal } from '../common/refusal.js';

const PLACES_EACH = 3;
const SLOW_AFTER_MS = 1000;
const RETRY_AFTER_SECONDS = 5;

/** Lets in a few of each member's uploads at a time. The rest wait with their bodies unread, which costs nothing. */
export class UploadGate {
  #members = new Map();

  /** Resolves when the body may be read. */
  async enter(request) {
    const { id } = request.member;
    const member = this.#members.get(id) ?? {
      inFlight: 0,
      inTurn: pLimit(PLACES_EACH),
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

    await new Promise((letIn) =>
      member.inTurn(async () => {
        letIn();
        await Promise.race([ended, sleep(SLOW_AFTER_MS)]);
        // A slow or dead line is no load, and must not keep out the same member's next try.
        if (request.complete) await ended;
      }),
    );
  }
}
