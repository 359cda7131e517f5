import { once } from 'node:events';
import { launch } from './run.js';

const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const TIME_TO_TIDY_UP_MS = 5000;

function signalGroup({ pid }, signal) {
  try {
    process.kill(-pid, signal);
  } catch {
    // Nothing of it is left.
  }
}

/** The tools that are running. Each leads a process group, so that all that it starts ends with it. */
class Tools {
  #running = new Set();
  #stopped = false;

  /** Rejects unless the tool succeeds. */
  async run(write, command, args, options) {
    if (this.#stopped) throw new Error('Interrupted');
    const child = launch(command, args, {
      ...options,
      stdio: ['ignore', 'pipe', 'pipe'],
      detached: true,
    });
    this.#running.add(child);
    child.stdout.on('data', write);
    child.stderr.on('data', write);
    child.once('exit', () => {
      this.#running.delete(child);
      signalGroup(child, 'SIGKILL');
    });
    const [code] = await once(child, 'close');
    if (this.#stopped) throw new Error('Interrupted');
    if (code !== 0) throw new Error(`Failed: ${command} ${args.join(' ')}`);
  }

  stop = () => {
    this.#stopped = true;
    for (const child of this.#running) signalGroup(child, 'SIGINT');
    setTimeout(this.kill, TIME_TO_TIDY_UP_MS).unref();
  };

  kill = () => {
    for (const child of this.#running) signalGroup(child, 'SIGKILL');
  };
}

const verdictOf = ({ name, passed, seconds }) =>
  `${name} ${passed ? 'passed' : 'FAILED'} after ${seconds} s`;

const show = (outcome) =>
  console.log(
    `\n── ${verdictOf(outcome)} ──\n${Buffer.concat(outcome.output)}`,
  );

/**
 * Runs every part to its end, and says whether all passed. A part is a function
 * that is given `run(command, args, options)`. Its output is shown whole once it
 * has passed, or last of all if it has failed. A lone part's is shown as it comes.
 */
export async function runSideBySide(parts) {
  const tools = new Tools();
  for (const signal of SIGNALS) process.on(signal, tools.stop);
  process.on('exit', tools.kill);
  const isAlone = Object.keys(parts).length === 1;
  const started = performance.now();

  async function runPart([name, part]) {
    const outcome = { name, passed: true, output: [] };
    const write = (bytes) =>
      isAlone ? process.stdout.write(bytes) : outcome.output.push(bytes);
    try {
      await part((...tool) => tools.run(write, ...tool));
    } catch (error) {
      outcome.passed = false;
      write(Buffer.from(`\n${error.message}\n`));
    }
    outcome.seconds = Math.round((performance.now() - started) / 1000);
    if (outcome.passed && !isAlone) show(outcome);
    return outcome;
  }

  const outcomes = await Promise.all(Object.entries(parts).map(runPart));
  const failed = outcomes.filter(({ passed }) => !passed);
  if (!isAlone) failed.forEach(show);
  console.log(`\n${outcomes.map(verdictOf).join('\n')}`);
  return failed.length === 0;
}
