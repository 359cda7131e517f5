import { LIMITS } from '@nearlend/rules/limits';
import { REFUSALS } from '@nearlend/rules/refusals';
import { Refusal } from '../common/refusal.js';

/** Counts each member's sockets on this server. */
export class SocketPlaces {
  #taken = new Map();

  /** Holds a place until the socket's link closes, or refuses. */
  take({ member: { id }, conn }) {
    // It may have closed while its sign-in was checked.
    if (conn.readyState === 'closed') return;
    if (this.#taken.get(id) >= LIMITS.socketsAtOnce)
      throw new Refusal(REFUSALS.TOO_MANY_SOCKETS);
    this.#count(id, 1);
    conn.once('close', () => this.#count(id, -1));
  }

  #count(id, change) {
    const taken = (this.#taken.get(id) ?? 0) + change;
    if (taken > 0) this.#taken.set(id, taken);
    else this.#taken.delete(id);
  }
}
