import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const TOOL_ENV = {
  PATH: join(ROOT, 'node_modules/.bin') + delimiter + process.env.PATH,
  EXPO_NO_TELEMETRY: '1',
  // Offline, Expo ignores its sign-in, which Expo Go on an iPhone insists on.
  EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
  CHECKPOINT_DISABLE: '1',
  SCARF_ANALYTICS: 'false',
};

export const launch = (
  command,
  args,
  { cwd = '.', env, stdio = 'inherit', detached = false } = {},
) =>
  spawn(command, args, {
    cwd: join(ROOT, cwd),
    env: { ...process.env, ...TOOL_ENV, ...env },
    stdio,
    detached,
  });

/** Runs a tool to its end, and exits if it fails. With `quiet`, its output shows only then. */
export async function run(command, args, { quiet = false, ...options } = {}) {
  const child = launch(command, args, {
    ...options,
    stdio: quiet ? ['ignore', 'pipe', 'pipe'] : 'inherit',
  });
  const output = [];
  for (const stream of [child.stdout, child.stderr])
    stream?.on('data', (chunk) => output.push(chunk));
  const [code] = await once(child, 'close');
  if (code === 0) return;
  console.error(
    `${Buffer.concat(output)}\nFailed: ${command} ${args.join(' ')}`,
  );
  process.exit(code ?? 1);
}
