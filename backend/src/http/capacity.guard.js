import { LIMITS } from '@nearlend/rules/limits';
import { REFUSALS } from '@nearlend/rules/refusals';
import { Dependencies, Injectable } from '@nestjs/common';
import { currentCaller } from '../common/caller.js';
import { Refusal } from '../common/refusal.js';
import { Settings } from '../common/settings.js';
import { DiskSpaceService } from './disk-space.service.js';

// Nobody could go on reading without these, and they write only a few bytes.
const SIGN_IN_ROUTE = /^\/api\/(sessions|phone-codes)(\/|$)/;

const needsDiskSpace = ({ method, route }) =>
  method !== 'GET' && method !== 'HEAD' && !SIGN_IN_ROUTE.test(route.path);

// Uploads have a count of their own, so that a batch of photos cannot crowd out their sender's other calls.
const isUpload = ({ route }) => route.path === '/api/media';

/** Registered once for every route, after the sign-in is checked. */
@Injectable()
@Dependencies(Settings, DiskSpaceService)
export class CapacityGuard {
  #openCalls = new Map();

  constructor(settings, disk) {
    this.callsAtOnce =
      LIMITS.callsAtOnce * Math.max(1, settings.rateLimitScale);
    this.disk = disk;
  }

  canActivate(context) {
    const request = context.switchToHttp().getRequest();
    if (needsDiskSpace(request)) this.disk.admitWrite();

    const caller = currentCaller();
    caller.admitted = true;
    if (request.member) {
      caller.memberId = request.member.id;
      if (!isUpload(request)) this.#countUntilClosed(caller, request.res);
    } else {
      caller.address = request.ip;
    }
    return true;
  }

  #countUntilClosed(caller, response) {
    const { memberId } = caller;
    const open = this.#openCalls.get(memberId) ?? 0;
    if (open >= this.callsAtOnce) {
      throw new Refusal(REFUSALS.TOO_FAST, {
        message: 'Too many calls at once. Wait for the others to finish.',
        retryAfterSeconds: 1,
      });
    }
    caller.gone = response.closed;
    if (caller.gone) return;

    this.#openCalls.set(memberId, open + 1);
    response.once('close', () => {
      caller.gone = true;
      const left = this.#openCalls.get(memberId) - 1;
      if (left === 0) this.#openCalls.delete(memberId);
      else this.#openCalls.set(memberId, left);
    });
  }
}
