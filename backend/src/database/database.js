import { randomUUID } from 'node:crypto';
import { PrismaClient } from '#prisma';
import { PrismaPg } from '@prisma/adapter-pg';
import { Pool } from './pool.js';

const WAIT_MS = 20_000;

export class Database {
  #commitListeners = new WeakMap();
  #statementNames = new WeakMap();
  #stopEngine;

  /** `connection` holds pg's options. `stopEngine` runs once the pool has closed. */
  constructor(connection, { embedded, stopEngine }) {
    this.embedded = embedded;
    this.#stopEngine = stopEngine;
    this.pool = new Pool({
      ...connection,
      // The embedded engine is one session, so more connections would only queue there.
      max: embedded ? 1 : 12,
      idleTimeoutMillis: 0,
      connectionTimeoutMillis: WAIT_MS,
      options: '-c TimeZone=UTC -c jit=off',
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
      { maxWait: WAIT_MS, timeout },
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

  /** The embedded engine has no background workers to do this. */
  async tidy() {
    if (this.embedded) await this.pool.query('VACUUM ANALYZE');
  }

  async close() {
    await this.client.$disconnect();
    await this.pool.end();
    await this.#stopEngine?.();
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
