import { once } from 'node:events';
import { createServer } from 'node:net';
import { waitFor } from '../../../testing/wait-for.js';
import { fromCheckout, startScript } from '../support/node-script.js';

// A tool's process stays connected here for as long as it lives.
let door, alive, connects;

beforeEach(async () => {
  alive = new Set();
  door = createServer((link) => {
    alive.add(link);
    link.on('error', () => {}).on('close', () => alive.delete(link));
    link.resume().write('In');
  });
  await once(door.listen(0, '127.0.0.1'), 'listening');
  connects = `net.connect(${door.address().port}, '127.0.0.1').resume()`;
});
afterEach(() => {
  for (const link of alive) link.destroy();
  door.close();
});

/** Each part runs one tool, which is Node with the given source. */
const start = (sources) =>
  startScript(`
    import { runSideBySide } from ${fromCheckout('scripts/side-by-side.js')};
    const parts = Object.entries(${JSON.stringify(sources)}).map(
      ([name, source]) => [name, (run) => run('node', ['--eval', source])],
    );
    if (!(await runSideBySide(Object.fromEntries(parts)))) process.exitCode = 1;
  `);

const startsChild = (source) =>
  `child_process.spawn('node', ['--eval', ${JSON.stringify(source)}])`;

test('parts run at the same time, and each one’s output stays together', async () => {
  const says = (word) =>
    `console.log('${word} 1'); ${connects}.on('end', () => console.log('${word} 2'))`;
  const { ended } = start({ one: says('One'), two: says('Two') });
  await waitFor(() => alive.size === 2);
  for (const link of alive) link.end();
  const { code, output } = await ended;
  expect(code).toBe(0);
  expect(output).toMatch(/one passed.*\nOne 1\nOne 2\n/);
  expect(output).toMatch(/two passed.*\nTwo 1\nTwo 2\n/);
});

test.each([
  ['fails', 'process.exit(3)'],
  ['is killed', "process.kill(process.pid, 'SIGKILL')"],
])(
  'a part that %s fails the run, is shown last, and leaves no process behind',
  async (_, ends) => {
    const stray = startsChild(`${connects}.pipe(process.stdout)`);
    const { code, output } = await start({
      bad: `${stray}.stdout.once('data', () => { fs.writeSync(1, 'Why'); ${ends} })`,
      good: "console.log('Fine')",
    }).ended;
    expect(code).toBe(1);
    expect(output).toMatch(
      /Fine\n[^]*\nWhy\n[^]*bad FAILED.*\ngood passed.*\n$/,
    );
    await waitFor(() => alive.size === 0);
  },
);

test('an interrupted run fails, and ends even a process that ignores the signal', async () => {
  const { child, ended } = start({
    long: startsChild(`process.on('SIGINT', () => {}); ${connects}`),
  });
  await waitFor(() => alive.size === 1);
  child.kill('SIGTERM');
  expect(await ended).toEqual({
    code: 1,
    output: expect.stringMatching(/Interrupted[^]*long FAILED/),
  });
  await waitFor(() => alive.size === 0);
});
