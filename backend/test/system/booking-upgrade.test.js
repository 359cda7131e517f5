import { fileURLToPath } from 'node:url';
import { nextDeadline } from '@nearlend/rules/booking-flow';
import { DAY, HOUR } from '@nearlend/rules/time';
import { act, signIn } from '../../../testing/factories.js';
import { mustRun } from '../../../testing/server-process.js';
import { later, newsFor, tryAct } from '../support/booking-steps.js';
import { expectOutlookToFollowRules } from '../support/expect-availability.js';
import { expectBooksToBalance } from '../support/expect-books.js';
import { temporaryFolder } from '../support/installation.js';
import { refused, startServer } from '../support/test-server.js';

/*
 * Written by release 0.1.0, with its clock just before `BACKED_UP_AT` and its
 * provider down at the last. Each booking is three days for $69.00, and its title
 * is its state. Those yet to start do so 12 hours later.
 */
const BACKUP = fileURLToPath(
  new URL('fixtures/0.1.0-bookings.backup', import.meta.url),
);
const BACKED_UP_AT = '2090-06-01T12:00:00Z';

async function upgrade() {
  const env = { DATA_DIR: temporaryFolder() };
  await mustRun(['restore', BACKUP], env);
  const server = await startServer(env);
  // Nothing is due yet.
  server.clock.moveTo(later(BACKED_UP_AT, -5 * DAY));
  const [lender, borrower, agent] = await Promise.all(
    ['lender', 'borrower', 'agent'].map((name) =>
      signIn(server, `${name}@example.com`),
    ),
  );
  const stored = await server.db.booking.findMany();
  return {
    server,
    lender,
    borrower,
    agent,
    stored,
    titled: (title) => stored.find((booking) => booking.title === title),
    runTimersAfter(time) {
      server.clock.moveTo(later(BACKED_UP_AT, time));
      return server.runTimers();
    },
  };
}

test('left alone, a booking of 0.1.0 in any state goes on to the right end', async () => {
  const { server, lender, borrower, agent, stored, titled, runTimersAfter } =
    await upgrade();
  expect(
    stored.map(({ title, deadlineAt }) => [title, deadlineAt?.getTime()]),
  ).toEqual(
    stored.map((each) => [each.title, nextDeadline(each)?.at.getTime()]),
  );
  stored
    .filter(({ status }) => status !== 'authorizing')
    .forEach(expectOutlookToFollowRules);

  const worded = await server.db.notice.findMany({
    where: { userId: lender.id, event: null },
    select: { id: true, body: true },
  });
  expect(worded.length).toBeGreaterThan(stored.length);
  expect(await lender.getAll('/api/notices')).toEqual(
    expect.arrayContaining(worded.map((each) => expect.objectContaining(each))),
  );

  const toldNotBack = async () =>
    (await lender.getAll('/api/notices'))
      .flatMap(({ body }) => body.match(/^“(.+)” is not back yet/)?.[1] ?? [])
      .sort();
  await runTimersAfter(0);
  expect(await toldNotBack()).toEqual([
    'claim open',
    'claim upheld',
    'overdue',
  ]);
  await expectBooksToBalance(server);
  await runTimersAfter(22 * HOUR);
  expect(await toldNotBack()).toContain('return pending');

  await runTimersAfter(12 * DAY);
  const endings = (await lender.getAll('/api/bookings')).map(
    ({ title, status, payment }) => [
      title,
      [status, payment.refunded, payment.paidOut],
    ],
  );
  expect(Object.fromEntries(endings)).toEqual({
    requested: ['expired', 0, 0],
    'charge failed': ['expired', 0, 0],
    'capture pending': ['cancelled', 6900, 0],
    denied: ['denied', 0, 0],
    expired: ['expired', 0, 0],
    withdrawn: ['cancelled', 0, 0],
    approved: ['cancelled', 6900, 0],
    'lender confirmed': ['approved', 0, 0],
    'borrower confirmed': ['completed', 0, 5700],
    // It was settled under the rule of its day, and the ledger does not change.
    'cancelled by the lender': ['cancelled', 3450, 0],
    'refund owed': ['cancelled', 3450, 2850],
    active: ['completed', 0, 5700],
    'return pending': ['completed', 0, 5700],
    overdue: ['completed', 0, 5700],
    'claim open': ['return_pending', 0, 0],
    'claim upheld': ['completed', 0, 5700],
    completed: ['completed', 0, 5700],
  });
  expect(await agent.getAll('/api/agent/disputes')).toMatchObject([
    { title: 'lender confirmed' },
  ]);
  expect((await newsFor(borrower, titled('claim upheld')))[0]).toMatch(
    /is complete\.$/,
  );
  await expectBooksToBalance(server);
});

test('the new rules hold for the bookings of 0.1.0', async () => {
  const { server, lender, borrower, titled, runTimersAfter } = await upgrade();
  expect(
    await tryAct(borrower, titled('capture pending'), 'cancel'),
  ).toMatchObject(refused(409, 'approval_pending'));

  await runTimersAfter(0);
  expect((await act(lender, titled('requested'), 'approve')).status).toBe(
    'approved',
  );
  expect(
    (await act(lender, titled('capture pending'), 'cancel')).payment.refunded,
  ).toBe(6900);
  expect(
    await tryAct(borrower, titled('borrower confirmed'), 'cancel'),
  ).toMatchObject(refused(409, 'cancel_after_handover'));

  await runTimersAfter(14 * HOUR);
  await act(lender, titled('approved'), 'no-show');
  expect(
    (await act(borrower, titled('approved'), 'no-show/agree')).payment,
  ).toMatchObject({ refunded: 3450, paidOut: 2850 });
  await expectBooksToBalance(server);
});
