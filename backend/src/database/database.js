import { randomUUID } from 'node:crypto';
import { PrismaClient } from '#prisma';
import { HOUR } from '@nearlend/rules/time';
import { PrismaPg } from '@prisma/adapter-pg';
import { Pool } from './pool.js';
import { embeddedTerms, leftAsFound, postgresTerms } from './session-terms.js';
import { WAIT_MS } from './turns.js';
import { tidyTables, trimLog } from './upkeep.js';

const EMBEDDED_POOL = {
  // The engine is one session, so more connections would only queue there.
  max: 1,
  lead: 0.1,
  termsFor: leftAsFound,
  connectionTimeoutMillis: WAIT_MS,
};

const POSTGRES_POOL = {
  max: 12,
  lead: 1,
  termsFor: postgresTerms,
  connectionTimeoutMillis: 10_000,
  remote: true,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

export class Database {
  #commitListeners = new WeakMap();
  #statementNames = new WeakMap();
  #closers = [];
  #writesPaused = false;

  /** `connection` holds pg's options. `engine` is the embedded one, if this process runs it. */
  constructor(connection, { embedded, engine }) {
    this.embedded = embedded;
    this.engine = engine;
    this.pool = new Pool({
      ...connection,
      ...(embedded ? EMBEDDED_POOL : POSTGRES_POOL),
      idleTimeoutMillis: 0,
    });

    this.client = new PrismaClient({
      adapter: new PrismaPg(this.pool),
      errorFormat: 'minimal',
    });
  }

  /** Inside `work`, use only the client that it is given: the outer one would wait forever on a pool of one. */
  async transaction(work, { timeout = WAIT_MS } = {}) {
    const listeners = [];
    const result = await this.client.$transaction(
      (tx) => {
        this.#commitListeners.set(tx, listeners);
        return work(tx);
      },
      // The pool decides how long to wait for a connection.
      { maxWait: HOUR, timeout },
    );
    for (const listener of listeners) listener();
    return result;
  }

  afterCommit(tx, listener) {
    this.#commitListeners.get(tx).push(listener);
  }

  /** Plain SQL, planned once for each connection. The text must come from a fixed set. */
  prepared(text, values) {
    return this.withConnection((connection) => {
      if (!this.#statementNames.has(connection))
        this.#statementNames.set(connection, new Map());
      const names = this.#statementNames.get(connection);
      // Embedded connections share one session, so a name must never be used twice.
      if (!names.has(text)) names.set(text, randomUUID());
      return connection.query({ name: names.get(text), text, values });
    });
  }

  async withConnection(work) {
    const connection = await this.pool.connect();
    try {
      return await work(connection);
    } finally {
      connection.release();
    }
  }

  /** For a full disk. Callers that were already admitted may still write. */
  pauseWrites(paused) {
    this.#writesPaused = paused;
    if (this.embedded) this.pool.termsFor = embeddedTerms(paused);
  }

  /** Upkeep of the embedded database. Gives the tables that needed some. */
  async tidy(signal) {
    if (!this.embedded) return [];
    await trimLog(this.pool);
    return this.#writesPaused ? [] : tidyTables(this.pool, signal);
  }

  /** Settles as `work` does, unless the embedded engine dies first. Then it throws the reason. */
  async whileAlive(work) {
    return this.engine ? this.engine.whileAlive(work) : work;
  }

  afterClose(closer) {
    this.#closers.push(closer);
  }

  /** If the embedded engine has died, this throws the reason, which says more than any failed query. */
  async close() {
    await this.client.$disconnect();
    await this.pool.end();
    try {
      await this.engine?.stop();
    } finally {
      for (const closer of this.#closers) await closer();
    }
  }
}

/** Holds a row until the transaction ends, and says whether it got it. `table` is never user input. */
export async function lockRow(tx, table, id, { skipLocked = false } = {}) {
  const wait = skipLocked ? 'SKIP LOCKED' : '';
  const rows = await tx.$queryRawUnsafe(
    `SELECT 1 AS held FROM ${table} WHERE id = $1::uuid FOR NO KEY UPDATE ${wait}`,
    id,
  );
  return rows.length === 1;
}

/** Runs `work` on a plain connection, between `begin` and COMMIT. */
export async function inPlainTransaction(connection, begin, work) {
  await connection.query(begin);
  try {
    const result = await work();
    await connection.query('COMMIT');
    return result;
  } catch (error) {
    await connection.query('ROLLBACK');
    throw error;
  }
}
