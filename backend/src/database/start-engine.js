import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { describeDisk } from '../common/free-space.js';
import { OperatorError } from '../common/operator-error.js';
import { Database } from './database.js';

// A socket's name holds a port number, though no port is opened.
const [GUEST_PORT, OWN_PORT] = [5432, 5433];
const socketIn = (socketDir, port) => join(socketDir, `.s.PGSQL.${port}`);

export const guestSocketIn = (socketDir) => socketIn(socketDir, GUEST_PORT);

const connectTo = (host, port, engine) =>
  new Database(
    { host, port, user: 'postgres', database: 'postgres', ssl: false },
    { embedded: true, engine },
  );

export const joinEngine = (socketDir) => connectTo(socketDir, GUEST_PORT);

/** Resolves with why the worker's engine ended. */
const deathOf = (worker) =>
  new Promise((resolve) => {
    worker.on('message', ({ lastWords }) => lastWords && resolve(lastWords));
    worker.on('error', ({ message }) => resolve(message));
  });

/** Gives the Database of a new engine on `folder`, or in memory. Only a `durable` one syncs its writes. */
export async function startEngine({ folder, durable = false } = {}) {
  const socketDir = await mkdtemp(join(tmpdir(), 'nearlend-'));
  const worker = new Worker(new URL('./embedded-engine.js', import.meta.url), {
    workerData: {
      folder,
      durable,
      enginePath: socketIn(socketDir, OWN_PORT),
      guestPath: guestSocketIn(socketDir),
    },
  });
  const says = (word) =>
    new Promise((resolve) =>
      worker.on('message', (message) => message === word && resolve()),
    );
  // Ending the thread closes its sockets, which fails every query that waits on them.
  const end = async () => {
    await worker.terminate();
    await rm(socketDir, { recursive: true, force: true });
  };
  const died = deathOf(worker).then((reason) => {
    void end();
    const disk = folder ? ` ${describeDisk(dirname(folder))}` : '';
    throw new OperatorError(
      `The embedded database stopped: ${reason.replace(/ +/g, ' ')}.${disk}`,
    );
  });
  const whileAlive = (work) => Promise.race([died, work]);

  await whileAlive(says('ready')).catch(async (error) => {
    await end();
    throw error;
  });
  return connectTo(socketDir, OWN_PORT, {
    socketDir,
    whileAlive,
    async stop() {
      worker.postMessage('stop');
      await whileAlive(says('stopped')).finally(end);
    },
  });
}
