import { jest } from '@jest/globals';
import fc from 'fast-check';
import mean from 'lodash/mean.js';
import { Turns, WAIT_MS } from '../../src/database/turns.js';

// All time here is simulated, so the figures are exact and no test waits.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
const oneConnection = () => new Turns({ slots: 1, lead: 0.1 });

/** Gives how long a statement of `ms` took, with its wait. */
async function run(turns, caller, ms) {
  const started = performance.now();
  const end = await turns.take(caller);
  await sleep(ms);
  end();
  return performance.now() - started;
}

/** Starts `count` calls, `everyMs` apart, whether or not the last was answered. */
const stream = (count, everyMs, call) =>
  Promise.all(
    Array.from({ length: count }, (_, index) =>
      sleep(index * everyMs).then(call),
    ),
  );

async function backToBack(count, call) {
  const took = [];
  while (took.length < count) took.push(await call());
  return took;
}

test.each([
  ['now and then', (call) => stream(80, 97, call)],
  ['back to back', (call) => backToBack(600, () => sleep(2).then(call))],
])(
  'beside costly calls 19 times a second, a member who calls %s is at most 3 times slower, and the sender only waits',
  async (_, pattern) => {
    const turns = oneConnection();
    const costly = stream(100, 53, () => run(turns, { memberId: 'a' }, 80));
    await pass(1000);
    const light = pattern(() => run(turns, { memberId: 'b' }, 3));
    await pass(60_000);
    expect(mean(await light)).toBeLessThanOrEqual(3 * 3);
    expect(await costly).toHaveLength(100);
  },
);

test('a member who is in nobody’s way never rests', async () => {
  const turns = oneConnection();
  const took = backToBack(20, async () => {
    await run(turns, { memberId: 'light' }, 1);
    return run(turns, { memberId: 'heavy' }, 500);
  });
  await pass(20 * 501);
  expect(await took).toEqual(Array(20).fill(500));
});

test('timers and visitors make no member rest', async () => {
  const turns = oneConnection();
  const took = backToBack(20, () => run(turns, { memberId: 'heavy' }, 100));
  void stream(20, 100, () => run(turns, undefined, 1));
  void stream(20, 100, () => run(turns, { address: '::1' }, 1));
  await pass(3000);
  expect(Math.max(...(await took))).toBeLessThan(110);
});

test('resting is never a failure, unless the caller has gone', async () => {
  const turns = oneConnection();
  void stream(300, 500, () => run(turns, { memberId: 'b' }, 1));
  const backlog = stream(20, 0, () => run(turns, { memberId: 'a' }, 500));
  await pass(1);
  const abandoned = run(turns, { memberId: 'a', gone: true }, 1).catch(
    ({ code }) => code,
  );
  await pass(150_000);
  expect((await backlog).at(-1)).toBeGreaterThan(2 * WAIT_MS);
  expect(await abandoned).toBe('ETIMEDOUT');
});

test('a database that is stuck fails those who wait for it, and then serves again', async () => {
  const turns = oneConnection();
  const end = await turns.take();
  const waiting = turns.take({ memberId: 'a' }).catch(({ code }) => code);
  await pass(WAIT_MS);
  expect(await waiting).toBe('ETIMEDOUT');
  end();
  expect(await turns.take({ memberId: 'a' })).toEqual(expect.any(Function));
});

test('whatever the calls, each gets its turn and no more run than there are connections', async () => {
  const call = fc.record({
    memberId: fc.constantFrom('a', 'b', 'c', undefined),
    at: fc.nat(500),
    ms: fc.integer({ min: 1, max: 300 }),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 4 }),
      fc.array(call, { maxLength: 30, size: 'max' }),
      async (slots, calls) => {
        const turns = new Turns({ slots, lead: 0.1 });
        let [running, most, done] = [0, 0, 0];
        for (const { memberId, at, ms } of calls) {
          setTimeout(async () => {
            const end = await turns.take({ memberId });
            most = Math.max(most, ++running);
            await sleep(ms);
            [running, done] = [running - 1, done + 1];
            end();
          }, at);
        }
        await pass(30_000);
        expect([done, most <= slots]).toEqual([calls.length, true]);
      },
    ),
    { seed: 12, numRuns: 25 },
  );
});
