import { jest } from '@jest/globals';
import { Turns } from '../../src/database/turns.js';
import { callProvider } from '../../src/payments/payment-provider.js';

// All time here is simulated, so the edges are exact and no test waits.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

const refundTaking = (ms) =>
  callProvider({ refund: () => sleep(ms) }, 'refund', {});

async function connectionFreeAfter(ms) {
  const turns = new Turns({ slots: 1, lead: 1 });
  setTimeout(await turns.take(), ms);
  return turns.take({ memberId: 'member' });
}

test.each([
  ['a call to the payment provider', 10_000, refundTaking],
  ['the wait for a connection', 20_000, connectionFreeAfter],
])('%s may take %i ms, and no longer', async (_, limit, start) => {
  const outcomes = Promise.allSettled([start(limit - 1), start(limit + 1)]);
  await jest.advanceTimersByTimeAsync(limit + 1);
  expect(await outcomes).toMatchObject([
    { status: 'fulfilled' },
    { status: 'rejected' },
  ]);
});
