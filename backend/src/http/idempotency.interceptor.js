import { setTimeout as sleep } from 'node:timers/promises';
import { uuid } from '@nearlend/rules/checks';
import { REFUSALS } from '@nearlend/rules/refusals';
import { DAY } from '@nearlend/rules/time';
import { writeIdOf } from '@nearlend/rules/write-ids';
import { Dependencies, Injectable, SetMetadata } from '@nestjs/common';
import isPlainObject from 'lodash/isPlainObject.js';
import omit from 'lodash/omit.js';
import { from, lastValueFrom } from 'rxjs';
import { Clock } from '../common/clock.js';
import { invalidFields, Refusal } from '../common/refusal.js';
import { digest } from '../common/secrets.js';
import { Database } from '../database/database.js';
import {
  deleteWritesBefore,
  dropHold,
  findWrite,
  holdWrite,
  renewHold,
  storeAnswer,
} from './http.queries.js';

const HOLD_MS = 6000;
const POLL_MS = 50;
const REMEMBER_FOR = 30 * DAY;

// A stored digest of one would be quick to guess from.
const SECRETS = ['password', 'newPassword', 'code'];

const REMEMBERS_VISITORS = Symbol('remembers visitors');

/** Honours keys on an open route. Its body's digest and its answer are stored, so neither may hold a secret. */
export const RemembersVisitors = () => SetMetadata(REMEMBERS_VISITORS, true);

const sortKeys = (key, value) =>
  isPlainObject(value)
    ? Object.fromEntries(
        Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)),
      )
    : value;

/**
 * Gives each Idempotency-Key one effect and one answer. The first caller holds
 * the key while it works, and repeats wait. If a crash comes between the effect
 * and the stored answer, the repeat runs again with the same `WriteId`, and
 * finds the row that is already there.
 */
@Injectable()
@Dependencies(Database, Clock)
export class IdempotencyInterceptor {
  constructor(database, clock) {
    this.database = database;
    this.clock = clock;
  }

  intercept(context, next) {
    const request = context.switchToHttp().getRequest();
    const header = request.headers['idempotency-key'];
    const honoured =
      request.member ||
      Reflect.getMetadata(REMEMBERS_VISITORS, context.getHandler());
    if (header === undefined || !honoured) return next.handle();

    const key = uuid(header).value;
    if (!key)
      throw invalidFields({
        'Idempotency-Key': 'The Idempotency-Key must be a UUID.',
      });
    const fingerprint = digest(
      JSON.stringify(
        [omit(request.body, SECRETS), request.file?.digest],
        sortKeys,
      ),
    );
    const { member, method, path } = request;
    // A visitor's key belongs to what they sent.
    const memberId = member?.id ?? fingerprint;
    request.writeId = writeIdOf({ memberId, method, path, key });
    const answer = () =>
      this.once(
        { id: request.writeId, fingerprint, memberId: member?.id },
        () => lastValueFrom(next.handle()),
      );
    return from(
      request.headers['idempotency-recall'] === undefined
        ? answer()
        : this.requireArrived(request.writeId).then(answer),
    );
  }

  /** A recall asks for the answer to an earlier call, and must not stand in for one that never came. */
  async requireArrived(id) {
    if (!(await findWrite(this.database, id)))
      throw new Refusal(REFUSALS.NOTHING_TO_RECALL);
  }

  async once(call, write) {
    const { id, fingerprint } = call;
    while (!(await this.hold(call))) {
      const first = await findWrite(this.database, id);
      if (first?.answer) return replay(first, fingerprint);
      await sleep(POLL_MS);
    }

    const renew = () => renewHold(this.database, id, this.clock.after(HOLD_MS));
    // A failed renewal only lets a repeat in early, which the shared WriteId makes safe.
    const renewal = setInterval(() => renew().catch(() => {}), HOLD_MS / 3);
    try {
      const answer = await write();
      await storeAnswer(this.database, id, JSON.stringify(answer ?? null));
      return answer;
    } catch (error) {
      await dropHold(this.database, id);
      throw error;
    } finally {
      clearInterval(renewal);
    }
  }

  hold(call) {
    const [now, until] = [this.clock.now(), this.clock.after(HOLD_MS)];
    return holdWrite(this.database, { ...call, until, now });
  }

  forgetExpired() {
    return deleteWritesBefore(this.database, this.clock.after(-REMEMBER_FOR));
  }
}

function replay(first, fingerprint) {
  const answer = JSON.parse(first.answer);
  if (first.fingerprint === fingerprint) return answer;
  throw new Refusal(REFUSALS.KEY_REUSED, { firstId: answer?.id });
}
