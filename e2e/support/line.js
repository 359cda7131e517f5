import { setTimeout as sleep } from 'node:timers/promises';

export const Leg = Object.freeze({ OUT: 'out', BACK: 'back' });

const EVERYTHING = /./;

const matches = (pattern, name) =>
  typeof pattern === 'string'
    ? pattern === name.split('?')[0]
    : pattern.test(name);

/**
 * The line between one device and the server. Whatever crosses it has a name:
 *
 *   POST /api/bookings    an HTTP call, with its query if it has one
 *   GET /socket.io/       the socket's handshake
 *   EMIT message:send     an event from the app, whose answer is its acknowledgement
 *   PUSH notice           an event from the server, which has no answer
 *
 * A pattern is a whole name without the query, or a RegExp.
 */
export class Line {
  #faults = new Set();
  #delivered = [];
  #open = new Set();
  isCut = false;
  /** The sockets that the server has accepted, and that are still open. */
  sockets = new Set();

  /** Takes `ms` each way, until the returned function is called. */
  delay(ms, pattern = EVERYTHING) {
    return this.#add({ pattern, effect: () => sleep(ms, true) });
  }

  /** Keeps calls from arriving, until the returned function is called. */
  hold(pattern = EVERYTHING) {
    return this.#holdOn(Leg.OUT, pattern);
  }

  /** The server acts, but its answers wait until the returned function is called. */
  holdAnswers(pattern = EVERYTHING) {
    return this.#holdOn(Leg.BACK, pattern);
  }

  /** The next `times` calls never arrive. Resolves after the last, and `thenCut` cuts the line there. */
  drop(pattern, options) {
    return this.#loseOn(Leg.OUT, pattern, options);
  }

  /** The same, but only after the server has acted. */
  loseAnswer(pattern, options) {
    return this.#loseOn(Leg.BACK, pattern, options);
  }

  /** Breaks what is under way, and lets nothing through. As on a weak signal, the device is not told. */
  cut() {
    this.isCut = true;
    for (const breakOff of this.#open) breakOff();
  }

  /** A good line again: ends a cut and every other fault. */
  restore() {
    this.isCut = false;
    for (const fault of this.#faults) fault.end();
  }

  /** What has arrived so far, each as `{ name, body }`. */
  delivered(pattern = EVERYTHING) {
    return this.#delivered.filter(({ name }) => matches(pattern, name));
  }

  /** For the relay: waits as long as the line would, and gives whether `call` gets across. */
  async carries(call, leg) {
    if (this.isCut) return false;
    for (const fault of [...this.#faults]) {
      const applies =
        this.#faults.has(fault) &&
        (fault.leg ?? leg) === leg &&
        matches(fault.pattern, call.name);
      if (applies && !(await fault.effect())) return false;
    }
    if (this.isCut) return false;
    if (leg === Leg.OUT) this.#delivered.push(call);
    return true;
  }

  /** For the relay: a cut calls `breakOff`, until the returned function is called. */
  onCut(breakOff) {
    this.#open.add(breakOff);
    return () => this.#open.delete(breakOff);
  }

  #add(fault) {
    this.#faults.add(fault);
    fault.end = () => {
      this.#faults.delete(fault);
      fault.onEnd?.(true);
    };
    return fault.end;
  }

  #holdOn(leg, pattern) {
    let onEnd;
    const released = new Promise((resolve) => (onEnd = resolve));
    return this.#add({ leg, pattern, onEnd, effect: () => released });
  }

  #loseOn(leg, pattern, { times = 1, thenCut = false } = {}) {
    return new Promise((onEnd) => {
      const effect = () => {
        times -= 1;
        if (times > 0) return false;
        end();
        if (thenCut) this.cut();
        return false;
      };
      const end = this.#add({ leg, pattern, onEnd, effect });
    });
  }
}
