import { LRUCache } from 'lru-cache';

// Time in the database is forgotten at this pace.
const MEMORY_MS = 4000;
// How long a member counts as being in another's way.
const RIVALRY_MS = 3000;
const LOOK_AGAIN_MS = 10;
export const WAIT_MS = 20_000;

/** One member's, or one address's, use of the database. */
class Share {
  waiting = [];
  held = 0;
  restedAt = -Infinity;
  #used = { ms: 0, at: 0 };
  #rival = null;

  constructor(isMember) {
    this.isMember = isMember;
  }

  usedMs(now) {
    return this.#used.ms * Math.exp((this.#used.at - now) / MEMORY_MS);
  }

  charge(ms, now, most) {
    this.#used = { ms: Math.min(most, this.usedMs(now) + ms), at: now };
  }

  /** The lightest member who lately asked for a turn while this one had or wanted one. */
  rival(now) {
    return this.#rival?.until > now ? this.#rival.share : null;
  }

  meet(share, now) {
    if (share === this || !this.isMember || !share.isMember) return;
    if (share.usedMs(now) <= (this.rival(now)?.usedMs(now) ?? Infinity))
      this.#rival = { share, until: now + RIVALRY_MS };
  }
}

/**
 * Hands out the pool's connections. Whoever has used the least time goes first.
 * That alone is not enough, since a costly statement cannot be interrupted and
 * everyone would arrive in the middle of one. So a member who is far ahead of a
 * rival also rests, even if the database then stands idle.
 */
export class Turns {
  #shares = new LRUCache({ max: 20_000 });
  #present = new Set();
  #free;
  #mostHeld;
  #leadMs;
  #alarm = null;

  /** `lead` is how much of one connection's time a member may use beyond what a rival does. */
  constructor({ slots, lead }) {
    this.#free = slots;
    this.#mostHeld = Math.ceil(slots / 2);
    this.#leadMs = lead * MEMORY_MS;
  }

  /** Resolves with the function that ends the turn. */
  take(caller = {}) {
    const share = this.#shareOf(caller);
    const now = performance.now();
    for (const other of this.#present) other.meet(share, now);
    this.#present.add(share);

    return new Promise((resolve, reject) => {
      const waiter = { caller, resolve, reject };
      share.waiting.push(waiter);
      this.#handOut();
      if (share.waiting.at(-1) === waiter)
        waiter.timer = setTimeout(() => this.#giveUp(share, waiter), WAIT_MS);
    });
  }

  #shareOf({ memberId, address }) {
    const key = memberId ?? address;
    if (!key) return new Share(false);
    if (!this.#shares.has(key))
      this.#shares.set(key, new Share(Boolean(memberId)));
    return this.#shares.get(key);
  }

  #handOut() {
    const now = performance.now();
    while (this.#free > 0) {
      const share = this.#next(now);
      if (!share) return;
      const { resolve, timer } = share.waiting.shift();
      clearTimeout(timer);
      this.#free -= 1;
      share.held += 1;
      resolve(() => this.#end(share, now));
    }
  }

  #next(now) {
    let [next, least] = [null, Infinity];
    for (const share of this.#present) {
      if (share.waiting.length === 0) continue;
      const used = share.usedMs(now);
      if (this.#isAhead(share, used, now)) this.#rest(share, now);
      else if (used < least) [next, least] = [share, used];
    }
    return next;
  }

  #isAhead(share, used, now) {
    const rival = share.rival(now);
    return (
      rival &&
      (share.held >= this.#mostHeld || used > rival.usedMs(now) + this.#leadMs)
    );
  }

  #rest(share, now) {
    share.restedAt = now;
    if (this.#alarm) return;
    this.#alarm = setTimeout(() => {
      this.#alarm = null;
      this.#handOut();
    }, LOOK_AGAIN_MS);
  }

  #end(share, startedAt) {
    const now = performance.now();
    // Time that nobody else wanted leaves no debt.
    share.charge(
      now - startedAt,
      now,
      share.rival(now) ? Infinity : this.#leadMs,
    );
    share.held -= 1;
    this.#free += 1;
    this.#dropIfDone(share);
    this.#handOut();
  }

  #giveUp(share, waiter) {
    // Waiting for one's own share is no fault of the database's.
    if (!waiter.caller.gone && performance.now() - share.restedAt < WAIT_MS) {
      waiter.timer.refresh();
      return;
    }
    share.waiting.splice(share.waiting.indexOf(waiter), 1);
    this.#dropIfDone(share);
    waiter.reject(
      Object.assign(new Error('No database connection came free in time.'), {
        code: 'ETIMEDOUT',
      }),
    );
  }

  #dropIfDone(share) {
    if (share.held === 0 && share.waiting.length === 0)
      this.#present.delete(share);
  }
}
