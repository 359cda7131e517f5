import { DAY, HOUR } from '@nearlend/rules/time';
import {
  act,
  newLender,
  newMember,
  rental,
  requestFields,
} from '../../testing/factories.js';
import { later, newsFor, readAs, tryAct } from './support/booking-steps.js';
import { expectBooksToBalance } from './support/expect-books.js';
import { refused, startServer, statusesOf } from './support/test-server.js';

const ALL_BACK = {
  status: 'cancelled',
  payment: { refunded: 6900, paidOut: 0 },
};
const LATE_CANCEL = {
  status: 'cancelled',
  payment: { refunded: 3450, paidOut: 2850 },
};
const MONEY_WAITS = {
  status: 'approved',
  disputedAt: expect.any(String),
  disputeClosedAt: null,
  payment: { captured: 6900, refunded: 0, paidOut: 0 },
};

let server, agent, pair, lender, borrower, item, booking;
beforeAll(async () => {
  server = await startServer();
  [agent, lender, borrower] = await Promise.all([
    server.newAgent(),
    newLender(server),
    newMember(server),
  ]);
  pair = { lender, borrower };
});
beforeEach(async () => {
  ({ item, booking } = await rental(pair, 'approved', {
    item: { price: 6000, priceUnit: 'month' },
    request: { length: 30 * DAY },
  }));
});
afterEach(() => expectBooksToBalance(server));

const fromStart = (offset) => server.clock.moveTo(later(booking.start, offset));
const fromEnd = (offset) => server.clock.moveTo(later(booking.end, offset));
const read = () => readAs(borrower, booking);
const otherThan = (party) => (party === 'lender' ? borrower : lender);
const isQueued = async (query) =>
  (await agent.getAll('/api/agent/disputes', query)).some(
    ({ id }) => id === booking.id,
  );
const settle = (outcome, by = agent) =>
  by.send('POST', `/api/agent/disputes/${booking.id}/outcome`, {
    outcome,
    note: 'Both were heard.',
  });

function report(party, body) {
  fromStart(2 * HOUR);
  return pair[party].post(`/api/bookings/${booking.id}/no-show`, body);
}

describe('cancelling', () => {
  test('the lender’s cancel gives all back, however late', async () => {
    fromStart(-12 * HOUR);
    expect(await act(lender, booking, 'cancel')).toMatchObject(ALL_BACK);
  });

  test('a borrower who has confirmed the handover cannot cancel', async () => {
    fromStart(-HOUR);
    await act(borrower, booking, 'handover');
    expect(await tryAct(borrower, booking, 'cancel')).toMatchObject(
      refused(409, 'cancel_after_handover'),
    );
  });

  test('a borrower’s cancel against the lender’s confirmation goes to the agents', async () => {
    fromStart(-HOUR);
    await act(lender, booking, 'handover');
    expect(
      await tryAct(borrower, booking, 'cancel', { expectedRefund: 3450 }),
    ).toMatchObject({ status: 409, body: { refund: 0 } });
    expect(await act(borrower, booking, 'cancel')).toMatchObject(MONEY_WAITS);
    expect(await isQueued()).toBe(true);
    expect(await act(lender, booking, 'cancel')).toMatchObject(ALL_BACK);
    expect(await isQueued()).toBe(false);
  });
});

describe.each([
  ['borrower', ALL_BACK],
  ['lender', LATE_CANCEL],
])('the %s’s report of a no-show', (party, outcome) => {
  test('opens 2 hours after the start, is told to the other, and is theirs to answer', async () => {
    fromStart(2 * HOUR - 1);
    expect(await tryAct(pair[party], booking, 'no-show')).toMatchObject(
      refused(409, 'no_show_too_early'),
    );
    expect(await report(party)).toMatchObject({
      status: 'approved',
      noShowBy: party,
    });
    expect(await newsFor(otherThan(party), booking)).toContainEqual(
      expect.stringMatching(/no-show.*48 hours/),
    );
    for (const action of ['no-show', 'no-show/agree', 'no-show/object'])
      expect((await tryAct(pair[party], booking, action)).status).toBe(409);
  });

  test('cancels the booking and frees the dates once it is agreed', async () => {
    await report(party);
    expect(await act(otherThan(party), booking, 'no-show/agree')).toMatchObject(
      outcome,
    );
    const again = requestFields(server, item);
    expect((await borrower.post('/api/bookings', again)).status).toBe(
      'requested',
    );
  });

  test('does the same after 48 hours of silence', async () => {
    await report(party);
    server.clock.advance(48 * HOUR - 1);
    expect((await read()).status).toBe('approved');
    server.clock.advance(1);
    expect(
      await tryAct(otherThan(party), booking, 'no-show/object'),
    ).toMatchObject(refused(409));
    expect(await read()).toMatchObject(outcome);
  });

  test('keeps its 48 hours when the rental ends first', async () => {
    fromEnd(-HOUR);
    await act(pair[party], booking, 'no-show');
    fromEnd(46 * HOUR);
    expect((await read()).status).toBe('approved');
    fromEnd(47 * HOUR);
    expect(await read()).toMatchObject(outcome);
  });

  test.each(['no-show/object', 'no-show'])(
    'goes to the agents when the other answers with %s, and no time settles it',
    async (answer) => {
      await report(party, { note: 'I waited an hour.' });
      await tryAct(otherThan(party), booking, answer, { note: 'I was there.' });
      fromEnd(60 * DAY);
      await server.runTimers();
      expect(await read()).toMatchObject(MONEY_WAITS);
      expect(await isQueued()).toBe(true);
      const { timeline } = await agent.get(`/api/agent/disputes/${booking.id}`);
      expect(timeline.map(({ note }) => note).filter(Boolean)).toEqual([
        'I waited an hour.',
        'I was there.',
      ]);
      expect(await newsFor(agent, booking)).toHaveLength(1);
    },
  );

  test('lapses when the borrower confirms the handover after all', async () => {
    await report(party);
    await act(borrower, booking, 'handover');
    server.clock.advance(3 * DAY);
    expect(await read()).toMatchObject({ status: 'approved', noShowBy: null });
    expect((await tryAct(pair[party], booking, 'no-show')).status).toBe(409);
  });
});

test('with no report and no confirmation, all goes back at the end', async () => {
  fromEnd(0);
  expect(await read()).toMatchObject(ALL_BACK);
});

test('a lender’s latest word counts: a confirmation takes back a report, and a report a confirmation', async () => {
  await report('lender');
  expect((await act(lender, booking, 'handover')).noShowBy).toBeNull();
  expect((await act(lender, booking, 'no-show')).lenderHandoverAt).toBeNull();
});

test('the silence of a lender who has confirmed the handover is no agreement', async () => {
  fromStart(0);
  await act(lender, booking, 'handover');
  await report('borrower');
  server.clock.advance(48 * HOUR);
  expect(await read()).toMatchObject(MONEY_WAITS);
});

describe('when only the lender has confirmed by the end', () => {
  beforeEach(async () => {
    fromStart(0);
    await act(lender, booking, 'handover');
    fromEnd(0);
  });

  test('the money waits and the booking is in the queue, timer or not', async () => {
    expect(await isQueued()).toBe(true);
    expect(await read()).toMatchObject(MONEY_WAITS);
    expect(await agent.getAll('/api/notices')).toContainEqual(
      expect.objectContaining({ bookingId: booking.id, queue: 'disputes' }),
    );
  });

  test.each([
    ['refund_all', ALL_BACK],
    ['late_cancel', LATE_CANCEL],
    ['handed_over', { status: 'return_pending', payment: { refunded: 0 } }],
  ])('an agent can pick %s, once', async (outcome, expected) => {
    const answers = await Promise.all([settle(outcome), settle(outcome)]);
    expect(statusesOf(answers)).toEqual([200, 409]);
    expect(await read()).toMatchObject(expected);
    expect(await settle('refund_all')).toMatchObject(
      refused(409, 'dispute_closed'),
    );
    expect([await isQueued(), await isQueued({ state: 'closed' })]).toEqual([
      false,
      true,
    ]);
  });

  test('a late finding of a handover still leaves the lender 7 days to claim', async () => {
    fromEnd(20 * DAY);
    await settle('handed_over');
    server.clock.advance(7 * DAY);
    const claim = { type: 'not_returned', description: 'Still out.' };
    expect((await tryAct(lender, booking, 'claims', claim)).status).toBe(201);
    const times = (await read()).timeline.map(({ at }) => at);
    expect(times).toEqual([...times].sort());
  });

  test('the borrower’s late confirmation ends the dispute, and the lender is paid', async () => {
    server.clock.advance(HOUR);
    expect((await act(borrower, booking, 'handover')).status).toBe(
      'return_pending',
    );
    expect(await isQueued()).toBe(false);
    expect((await act(lender, booking, 'return')).payment.paidOut).toBe(5700);
  });
});

test('agents see only disputed bookings, never the meetup spot, and cannot settle their own', async () => {
  const open = () => agent.send('GET', `/api/agent/disputes/${booking.id}`);
  expect(await open()).toMatchObject(refused(404));
  expect(await settle('refund_all')).toMatchObject(refused(404));

  await report('lender');
  await act(borrower, booking, 'no-show/object');
  expect(await open()).toMatchObject({ status: 200, body: { meetup: null } });

  ({ booking } = await rental({ lender, borrower: agent }, 'approved'));
  await report('lender');
  await act(agent, booking, 'no-show/object');
  expect(await settle('refund_all')).toMatchObject(refused(403, 'own_dispute'));
});
