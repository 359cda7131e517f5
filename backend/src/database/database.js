import { PrismaClient } from '#prisma';
import { HOUR } from '@nearlend/rules/time';
import { PrismaPg } from '@prisma/adapter-pg';
import { Pool } from './pool.js';
import { embeddedTerms, leftAsFound, postgresTerms } from './session-terms.js';
import { Statements } from './statements.js';
import { Transaction } from './transaction.js';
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

export class Database extends Statements {
  #closers = [];
  #writesPaused = false;

  /** `connection` holds pg's options. `engine` is the embedded one, if this process runs it. */
  constructor(connection, { embedded, engine }) {
    super();
    this.embedded = embedded;
    this.engine = engine;
    this.pool = new Pool({
      ...connection,
      ...(embedded ? EMBEDDED_POOL : POSTGRES_POOL),
      idleTimeoutMillis: 0,
      pipeline: true,
    });

    this.client = new PrismaClient({
      adapter: new PrismaPg(this.pool),
      errorFormat: 'minimal',
      // The pool decides how long to wait for a connection.
      transactionOptions: { maxWait: HOUR, timeout: WAIT_MS },
    });
  }

  /** Inside `work`, use only the `Transaction` that it is given: anything else would wait forever on a pool of one. */
  transaction(work) {
    return this.withConnection((connection) =>
      new Transaction(connection).run(work),
    );
  }

  prepared(text, values) {
    return this.withConnection((connection) =>
      connection.prepared(text, values),
    );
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
