import pg from 'pg';

/**
 * A pool that outlives database restarts. Prisma and the socket adapter never
 * give back a connection that died in their hands, so it takes those back itself.
 */
export class Pool extends pg.Pool {
  #lent = new Set();

  constructor(options) {
    super(options);
    this.on('acquire', (connection) => this.#lent.add(connection));
    this.on('release', (error, connection) => this.#lent.delete(connection));
    // A drop fails the query that was on the connection. Unheard, it would end the process too.
    this.on('error', () => {});
    this.on('connect', (connection) =>
      connection
        .on('error', () => {})
        .on('end', () => this.#takeBack(connection)),
    );
  }

  #takeBack(connection) {
    if (!this.#lent.has(connection)) return;
    connection.release(true);
    connection.release = () => {};
  }

  /** Call once the work is done: it does not wait for connections that are still out. */
  end() {
    const ended = super.end();
    for (const connection of this.#lent) this.#takeBack(connection);
    return ended;
  }
}
