import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { launch } from './run.js';
import { setUp } from './set-up.js';

await setUp();

// Request lines would scroll the QR code away. One-time codes are logged at any level.
const env = {
  HOST: process.env.HOST ?? '0.0.0.0',
  LOG_CODES: '1',
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
};
const server = launch(process.execPath, ['dist/server/nearlend.js', 'start'], {
  env,
  stdio: ['ignore', 'pipe', 'inherit'],
});

let expo;
createInterface({ input: server.stdout }).on('line', (line) => {
  console.log(line);
  if (!line.startsWith('Nearlend is ready')) return;
  // The app finds the server on the computer that sent it the bundle, at this port.
  expo = launch('expo', ['start', '--go'], {
    cwd: 'mobile',
    env: { NEARLEND_PORT: process.env.PORT ?? '4000' },
  });
  expo.on('exit', () => server.kill());
});

for (const signal of ['SIGINT', 'SIGTERM'])
  process.on(signal, () => server.kill());
const [code] = await once(server, 'exit');
expo?.kill();
process.exit(code ?? 1);
