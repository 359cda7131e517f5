import { randomUUID } from 'node:crypto';
import pg from 'pg';

// Silence is counted in ticks, so a pause of our own process never counts against the database.
const TICK_MS = 1000;
const PING_AFTER_MS = 3000;
const PING_DEADLINE_MS = 5000;
// A database that is alive cancels a late statement itself. This leaves it time to say so.
const GRACE_MS = 1000;

const SILENCE = 'The database went silent, so its connection was dropped.';

/**
 * After a failover a connection can stay open and never answer, and a relay on
 * the way answers TCP's keepalive for it. So this one pings while it has nothing
 * to do, which covers LISTEN, and destroys itself when an answer is overdue.
 */
export class WatchedConnection extends pg.Client {
  #terms = {};
  #bytesRead = 0;
  #silentMs = 0;
  #pinging = false;
  #remote;
  #statementNames = new Map();

  constructor(options) {
    super(options);
    this.#remote = options.remote;
    // A drop fails the query that was on the connection. Unheard, it would end the process too.
    this.on('error', () => {});
    this.once('connect', () => {
      const watch = setInterval(() => this.#tick(), TICK_MS).unref();
      this.connection.stream.once('close', () => clearInterval(watch));
    });
  }

  /** Takes on the `{ sql, deadlineMs }` of whoever borrows it. */
  async agreeTo(terms) {
    const changed = terms.sql !== this.#terms.sql;
    this.#terms = terms;
    if (!this.#pinging) this.#silentMs = 0;
    if (changed) await this.query(terms.sql);
  }

  /** Statements that are sent in one go share one write to the socket. */
  query(...args) {
    const { stream } = this.connection;
    stream.cork();
    queueMicrotask(() => stream.uncork());
    return super.query(...args);
  }

  /** Plain SQL, planned once. The text must come from a fixed set. */
  prepared(text, values) {
    const names = this.#statementNames;
    // Embedded connections share one session, so a name must never be used twice.
    if (!names.has(text)) names.set(text, randomUUID());
    return this.query({ name: names.get(text), text, values });
  }

  #tick() {
    const { stream } = this.connection;
    const heard = stream.bytesRead !== this.#bytesRead;
    this.#bytesRead = stream.bytesRead;
    this.#silentMs = heard ? 0 : this.#silentMs + TICK_MS;

    const idle = this.readyForQuery || this.#pinging;
    const deadlineMs = idle
      ? PING_AFTER_MS + PING_DEADLINE_MS
      : this.#terms.deadlineMs + GRACE_MS;
    if (this.#remote && this.#silentMs >= deadlineMs)
      stream.destroy(Object.assign(new Error(SILENCE), { code: 'ETIMEDOUT' }));
    else if (this.readyForQuery && this.#silentMs >= PING_AFTER_MS)
      void this.#ping();
  }

  /** Inside a transaction, it also shows the database that we have not stalled. */
  async #ping() {
    if (!this.#remote && this.getTransactionStatus() === 'I') return;
    this.#pinging = true;
    await this.query(';').catch(() => {});
    this.#pinging = false;
  }
}
