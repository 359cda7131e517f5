import { jest } from '@jest/globals';
import { HOUR } from '@nearlend/rules/time';
import {
  newLender,
  newMember,
  photoBytes,
  photoPath,
  rental,
} from '../../testing/factories.js';
import { waitFor } from '../../testing/wait-for.js';
import { onBehalfOf } from '../src/common/caller.js';
import { FairLane } from '../src/media/fair-lane.js';
import { readUpload } from '../src/media/read-upload.js';
import { later, tryAct } from './support/booking-steps.js';
import { startServer } from './support/test-server.js';

let server;
beforeAll(async () => (server = await startServer()));

test('a note on a report, an objection or an outcome takes 1,000 characters, and not one more', async () => {
  const [lender, borrower, agent] = await Promise.all([
    newLender(server),
    newMember(server),
    server.newAgent(),
  ]);
  const { booking } = await rental({ lender, borrower }, 'approved');
  server.clock.moveTo(later(booking.start, 2 * HOUR));
  for (const send of [
    (note) => tryAct(lender, booking, 'no-show', { note }),
    (note) => tryAct(borrower, booking, 'no-show/object', { note }),
    (note) =>
      agent.send('POST', `/api/agent/disputes/${booking.id}/outcome`, {
        outcome: 'refund_all',
        note,
      }),
  ]) {
    expect(await send('x'.repeat(1001))).toMatchObject({
      status: 400,
      body: { fields: { note: expect.any(String) } },
    });
    expect((await send('x'.repeat(1000))).status).toBe(200);
  }
});

test('200 photos can wait to be processed, and one more only from a member with none waiting', async () => {
  const file = { path: photoPath('clear.png'), head: photoBytes('clear.png') };
  let finish;
  const processing = new Promise((resolve) => (finish = resolve));
  const { run } = FairLane.prototype;
  const joined = jest
    .spyOn(FairLane.prototype, 'run')
    .mockImplementation(function (memberId) {
      return run.call(this, memberId, () => processing);
    });
  const send = (memberId) =>
    readUpload(file, memberId).catch(({ status }) => status);

  // Two are being processed.
  const backlog = Array.from({ length: 202 }, () => send('greedy'));
  await waitFor(() => joined.mock.calls.length === 202);
  expect(await send('greedy')).toBe(503);
  backlog.push(send('neighbour'));
  await waitFor(() => joined.mock.calls.length === 203);

  joined.mockRestore();
  finish('done');
  expect(await Promise.all(backlog)).toEqual(Array(203).fill('done'));
});

test('PostgreSQL gives a statement 10 seconds in a call, and 30 in a timer', async () => {
  const allowed = async () =>
    (await server.database.pool.query('SHOW statement_timeout')).rows[0]
      .statement_timeout;
  expect([
    await onBehalfOf({ memberId: 'member' }, allowed),
    await allowed(),
  ]).toEqual(server.database.embedded ? ['0', '0'] : ['10s', '30s']);
});
