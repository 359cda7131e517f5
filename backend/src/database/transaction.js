import noop from 'lodash/noop.js';
import { Statements } from './statements.js';

function asOneStatement(writes) {
  const values = [];
  const parts = writes.map((write) => {
    const before = values.length;
    values.push(...write.values);
    const text = write.text.replace(
      /\$(\d+)/g,
      (_, at) => `$${before + Number(at)}`,
    );
    return `to_${write.table} AS (${text})`;
  });
  return [`WITH ${parts.join(', ')} SELECT`, values];
}

/**
 * Sends statements without waiting for the answers before them. So one that
 * reads once, and then leaves its writes for `later`, takes two round trips.
 */
export class Transaction extends Statements {
  #connection;
  #unsent = [];
  #answered = Promise.resolve();
  #commitListeners = [];

  constructor(connection) {
    super();
    this.#connection = connection;
  }

  prepared(text, values) {
    this.#sendWrites();
    return this.#inOrder(this.#connection.prepared(text, values));
  }

  /** Takes a `{ table, text, values }` whose answer is not needed. Those in a row go as one statement, before the next read or the commit. */
  later(write) {
    // The parts of one statement cannot see each other's changes.
    if (this.#unsent.some(({ table }) => table === write.table))
      this.#sendWrites();
    this.#unsent.push(write);
  }

  /** Resolves once all that was left for `later` is written. */
  flush() {
    this.#sendWrites();
    return this.#answered;
  }

  afterCommit(listener) {
    this.#commitListeners.push(listener);
  }

  async run(work, begin = 'BEGIN') {
    void this.#inOrder(this.#connection.query(begin));
    let result;
    try {
      result = await work(this);
      this.#sendWrites();
      await this.#inOrder(this.#connection.query('COMMIT'));
    } catch (error) {
      // It fails only if the connection is gone, and the transaction with it.
      await this.#connection.query('ROLLBACK').catch(noop);
      throw error;
    }
    for (const listener of this.#commitListeners) listener();
    return result;
  }

  #sendWrites() {
    if (this.#unsent.length === 0) return;
    const statement = asOneStatement(this.#unsent.splice(0));
    void this.#inOrder(this.#connection.prepared(...statement));
  }

  /** Once a statement has failed, each later one throws that first error. */
  #inOrder(answer) {
    this.#answered = this.#answered.then(() => answer);
    for (const each of [answer, this.#answered]) each.catch(noop);
    return this.#answered;
  }
}
