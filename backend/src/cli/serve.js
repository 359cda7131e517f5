import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Settings } from '../common/settings.js';
import { connectDatabase } from '../database/open-database.js';
import { keepDataPrivate } from './private-data.js';

function addressOf({ publicUrl, host }, port) {
  if (publicUrl) return publicUrl;
  if (['0.0.0.0', '::'].includes(host)) return `http://localhost:${port}`;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

/** Serves until told to stop, or until the embedded engine dies. `prepare(app)` runs before the port opens. */
async function serve(settings, { clock, prepare } = {}) {
  console.log('Opening the database…');
  await keepDataPrivate(settings.dataDir);
  // The database opens in its own thread while the framework loads in this one.
  const [database, { createServer }] = await Promise.all([
    connectDatabase(settings),
    import('../server.js'),
  ]);
  try {
    const server = await createServer(settings, database, { clock });
    try {
      await prepare?.(server.app);
      const port = await server.listen();
      // npm passes on a signal that the terminal also sent. The repeat must not cut the shutdown short.
      const signals = ['SIGINT', 'SIGTERM'].map((signal) =>
        once(
          process.on(signal, () => {}),
          signal,
        ),
      );
      console.log(`Nearlend is ready at ${addressOf(settings, port)}`);
      await database.whileAlive(Promise.race(signals));
    } finally {
      await server.close();
    }
  } finally {
    await database.close();
  }
}

export async function start() {
  await serve(new Settings(process.env));
  process.exit(0);
}

// Its sample members have addresses that nobody must write to.
const DEMO = {
  demo: true,
  logsCodes: true,
  s3: false,
  mail: false,
  sms: false,
};

export async function demo() {
  const { DemoClock, fillDemo } = await import('../sample/demo.js');
  const settings = new Settings(process.env);
  const dataDir = await mkdtemp(join(tmpdir(), 'nearlend-demo-'));
  const prepare = async (app) => {
    const signIns = await fillDemo(app);
    settings.sampleSignIns = signIns;
    console.log('This is sample data, and nothing is kept. Sign in as:');
    for (const { email, password } of signIns)
      console.log(`  ${email.padEnd(22)} ${password}`);
  };
  try {
    await serve(Object.assign(settings, { ...DEMO, dataDir }), {
      clock: new DemoClock(),
      prepare,
    });
  } finally {
    await rm(dataDir, { recursive: true, force: true });
  }
  process.exit(0);
}
