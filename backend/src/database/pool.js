import pg from 'pg';
import { currentCaller, onBehalfOf } from '../common/caller.js';
import { WatchedConnection } from './connection.js';
import { Turns } from './turns.js';

/**
 * A pool that members share fairly, and that outlives database restarts. Prisma
 * and the socket adapter never give back a connection that died in their hands,
 * so it takes those back itself.
 */
export class Pool extends pg.Pool {
  // Each connection that is out, with the function that ends its borrower's turn.
  #lent = new Map();
  #turns;
  #memberCameAt = -Infinity;

  /** `termsFor(caller)` gives what a connection must agree to before it is lent. */
  constructor({ lead, termsFor, ...options }) {
    super({ ...options, Client: WatchedConnection });
    this.termsFor = termsFor;
    this.#turns = new Turns({ slots: options.max, lead });
    this.on('release', (error, connection) => {
      this.#lent.get(connection)?.();
      this.#lent.delete(connection);
    });
    // An idle connection's drop needs no action. Unheard, it would end the process.
    this.on('error', () => {});
    this.on('connect', (connection) =>
      connection.on('end', () => this.#takeBack(connection)),
    );
  }

  /** How long ago a member last asked for a connection. */
  get quietForMs() {
    return performance.now() - this.#memberCameAt;
  }

  connect(callback) {
    const lending = this.#lend(currentCaller());
    if (!callback) return lending;
    lending.then(
      (connection) => callback(undefined, connection, connection.release),
      callback,
    );
  }

  async #lend(caller) {
    if (caller?.memberId) this.#memberCameAt = performance.now();
    const endTurn = await this.#turns.take(caller);
    let connection;
    try {
      // A new connection's events must not belong, ever after, to whoever first needed it.
      connection = await onBehalfOf(undefined, () => super.connect());
      this.#lent.set(connection, endTurn);
      await connection.agreeTo(this.termsFor(caller));
      return connection;
    } catch (error) {
      if (connection) this.#takeBack(connection);
      else endTurn();
      throw error;
    }
  }

  #takeBack(connection) {
    if (!this.#lent.has(connection)) return;
    connection.release(true);
    connection.release = () => {};
  }

  /** Call once the work is done: it does not wait for connections that are still out. */
  end() {
    const ended = super.end();
    for (const connection of this.#lent.keys()) this.#takeBack(connection);
    return ended;
  }
}
