import { randomUUID } from 'node:crypto';
import { DAY } from '@nearlend/rules/time';
import {
  act,
  idempotencyKey,
  newMember,
  publish,
  rental,
  requestFields,
} from '../../testing/factories.js';
import { tryAct } from './support/booking-steps.js';
import { retryPayments, withPayingPair } from './support/paying-pair.js';
import { refused, statusesOf, times } from './support/test-server.js';

let server, lender, borrower, pair;
withPayingPair((made) => ({ server, pair, lender, borrower } = made));

const read = (booking) => borrower.get(`/api/bookings/${booking.id}`);

test('50 simultaneous requests for one period give one booking and one hold', async () => {
  const [item, borrowers] = await Promise.all([
    publish(lender),
    times(10, () => newMember(server)),
  ]);
  const holds = await server.db.localIntent.count();
  const responses = await times(50, (index) =>
    borrowers[index % 10].send(
      'POST',
      '/api/bookings',
      requestFields(server, item),
    ),
  );
  expect(statusesOf(responses)).toEqual([201, ...Array(49).fill(409)]);
  expect(
    responses.filter(({ body }) => body.message === 'Dates unavailable'),
  ).toHaveLength(49);
  expect(await server.db.localIntent.count()).toBe(holds + 1);
});

test('the database itself refuses an overlap', async () => {
  const { booking } = await rental(pair, 'approved');
  const row = await server.db.booking.findUnique({ where: { id: booking.id } });
  await expect(
    server.db.booking.create({ data: { ...row, id: randomUUID() } }),
  ).rejects.toThrow(/bookings_never_overlap/);
});

test('simultaneous answers to a request have one outcome', async () => {
  for (let round = 0; round < 6; round += 1) {
    const { booking } = await rental(pair, 'requested');
    const [approve, deny] = await Promise.all([
      tryAct(lender, booking, 'approve'),
      tryAct(lender, booking, 'deny'),
    ]);
    expect(statusesOf([approve, deny])).toEqual([200, 409]);
    expect((await read(booking)).status).toBe(
      approve.status === 200 ? 'approved' : 'denied',
    );
  }
});

test('a cancel that meets an approval under way is refused, not charged a late fee', async () => {
  const { booking } = await rental(pair, 'requested', {
    request: { startsIn: DAY / 2 },
  });
  const capture = server.provider.hold('capture');
  const approval = tryAct(lender, booking, 'approve');
  await capture.reached;
  expect(await tryAct(borrower, booking, 'cancel')).toMatchObject(refused(409));
  capture.release();
  expect(await approval).toMatchObject({
    status: 200,
    body: { status: 'approved', payment: { captured: 6900, refunded: 0 } },
  });
});

test('a request approved in time does not expire while the card is charged', async () => {
  const { booking } = await rental(pair, 'requested');
  const capture = server.provider.hold('capture');
  const approval = tryAct(lender, booking, 'approve');
  await capture.reached;
  server.clock.advance(DAY);
  await server.runTimers();
  capture.release();
  expect((await approval).body.timeline.map(({ status }) => status)).toEqual([
    'requested',
    'approved',
  ]);
});

test.each(['before', 'after'])(
  'a request whose authorization failed %s the provider acted leaves no hold and no booking',
  async (when) => {
    const item = await publish(lender);
    server.provider.failure = () => when;
    expect(
      await borrower.send('POST', '/api/bookings', requestFields(server, item)),
    ).toMatchObject(refused(503));
    expect(
      (await borrower.getAll('/api/bookings')).map(({ itemId }) => itemId),
    ).not.toContain(item.id);
    await retryPayments(server);
    expect(await server.db.booking.count({ where: { itemId: item.id } })).toBe(
      0,
    );
  },
);

test('a request that stalls is released by the timer, and its late answer makes no booking', async () => {
  const item = await publish(lender);
  const authorize = server.provider.hold('authorize');
  const stalled = borrower.send(
    'POST',
    '/api/bookings',
    requestFields(server, item),
  );
  await authorize.reached;
  await retryPayments(server);
  authorize.release();
  expect(await stalled).toMatchObject(refused(503));
  expect(await server.db.booking.count({ where: { itemId: item.id } })).toBe(0);
});

test('a failed request can be retried at once with its key', async () => {
  const [fields, key] = [
    requestFields(server, await publish(lender)),
    idempotencyKey(),
  ];
  server.provider.failure = () => 'after';
  await borrower.send('POST', '/api/bookings', fields, key);
  server.provider.recover();
  expect(await borrower.post('/api/bookings', fields, key)).toMatchObject({
    status: 'requested',
    payment: { state: 'authorized' },
  });
});

test('a capture and a refund whose answers were lost each happen once', async () => {
  const { booking } = await rental(pair, 'requested');
  server.provider.failure = () => 'after';
  expect(await tryAct(lender, booking, 'approve')).toMatchObject(refused(503));
  await retryPayments(server);
  server.provider.failure = () => 'after';
  expect(await act(borrower, booking, 'cancel')).toMatchObject({
    status: 'cancelled',
    payment: { refunded: 0 },
  });
  await retryPayments(server);
  expect((await read(booking)).payment).toMatchObject({
    captured: 6900,
    refunded: 6900,
  });
});
