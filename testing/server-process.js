import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { loggedCode } from './logged-code.js';

const BUILT_COMMAND = fileURLToPath(
  new URL('../dist/server/nearlend.js', import.meta.url),
);
const MOVABLE_CLOCK = new URL('movable-clock.js', import.meta.url).href;
const LINES_KEPT = 2000;
const PORT_TRIES = 20;

export const scratchFolder = () =>
  mkdtempSync(join(tmpdir(), 'nearlend-test-'));

// The developer's own settings must not reach a test server.
const environment = (env) => ({ PATH: process.env.PATH, PORT: '0', ...env });

// Set by the test runners alone.
const preload = () =>
  process.env.TEST_PRELOAD ? ['--import', process.env.TEST_PRELOAD] : [];

/** Runs a `nearlend` command to its end: `{ code, output }`. */
export const runCommand = (args, env, command = BUILT_COMMAND) =>
  new Promise((resolve) => {
    execFile(
      process.execPath,
      [...preload(), command, ...args],
      { env: environment(env) },
      (error, stdout, stderr) =>
        resolve({
          code: error ? (error.code ?? error.signal) : 0,
          output: stdout + stderr,
        }),
    );
  });

export async function mustRun(...args) {
  const { code, output } = await runCommand(...args);
  if (code !== 0) throw new Error(output);
}

/** The built server as a real process. It keeps its port across restarts. */
export class ServerProcess {
  log = [];
  #offset = 0;

  clock = {
    now: () => new Date(Date.now() + this.#offset),
    moveTo: async (instant) => {
      this.#offset = new Date(instant) - Date.now();
      this.child.send({ offset: this.#offset });
      await once(this.child, 'message');
    },
  };

  constructor(
    env,
    { args = ['start'], command = BUILT_COMMAND, wrapper = [] } = {},
  ) {
    this.env = { ...env };
    this.commandLine = [
      ...wrapper,
      process.execPath,
      ...preload(),
      '--import',
      MOVABLE_CLOCK,
      command,
      ...args,
    ];
  }

  async start() {
    for (let tries = 1; ; tries += 1) {
      try {
        return await this.#launch();
      } catch (error) {
        // While the server was down, the system may have lent its port to another test.
        const portLent =
          this.url && this.log.at(-1)?.includes('using that PORT');
        if (!portLent || tries === PORT_TRIES) throw error;
      }
    }
  }

  async #launch() {
    const [program, ...args] = this.commandLine;
    this.#offset = 0;
    this.child = spawn(program, args, {
      env: environment(this.env),
      stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    });
    this.exited = once(this.child, 'close');
    this.url = await new Promise((resolve, reject) => {
      for (const input of [this.child.stdout, this.child.stderr]) {
        createInterface({ input }).on('line', (line) => {
          if (this.log.push(line) > 2 * LINES_KEPT)
            this.log.splice(0, LINES_KEPT);
          if (line.includes(' is ready at ')) resolve(line.split(' ').at(-1));
        });
      }
      this.exited.then(() => reject(new Error(this.log.join('\n'))), reject);
    });
    this.env.PORT = new URL(this.url).port;
    return this;
  }

  /** Gives the exit code. */
  async stop(signal = 'SIGTERM') {
    this.child.kill(signal);
    return (await this.exited)[0];
  }

  codeSentTo(address) {
    return loggedCode(this.log, address);
  }
}
