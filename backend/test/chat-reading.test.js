import { randomUUID } from 'node:crypto';
import { act, newLender, newMember, rental } from '../../testing/factories.js';
import { refused, startServer, times } from './support/test-server.js';

let server, lender, borrower, booking, sockets;
beforeAll(async () => (server = await startServer()));
beforeEach(async () => {
  [lender, borrower] = await Promise.all([
    newLender(server),
    newMember(server),
  ]);
  ({ booking } = await rental({ lender, borrower }, 'approved'));
  sockets = {
    lender: await lender.connect(),
    borrower: await borrower.connect(),
  };
});

const say = (party, body = 'Hello') =>
  sockets[party].emitWithAck('message:send', {
    chatId: booking.id,
    clientId: randomUUID(),
    body,
  });
const readUpTo = (position) =>
  sockets.lender.emitWithAck('read', { chatId: booking.id, position });
const unread = async () => (await lender.get('/api/chats')).unreadTotal;

test('"read" with a position leaves the other party’s later messages unread', async () => {
  for (const party of ['borrower', 'borrower', 'lender', 'borrower'])
    await say(party);
  const counts = [];
  for (const position of [1, 3, 1, 4]) {
    await readUpTo(position);
    counts.push(await unread());
  }
  expect(counts).toEqual([2, 1, 1, 0]);
});

test('messages that arrive while an earlier one is being read stay unread', async () => {
  await say('borrower');
  await times(30, () => Promise.all([say('borrower'), readUpTo(1)]));
  expect(await unread()).toBe(30);
});

test('one chat is given as the inbox lists it, and only to its parties', async () => {
  await say('borrower');
  const path = `/api/chats/${booking.id}`;
  expect([await lender.get(path)]).toEqual(await lender.getAll('/api/chats'));
  expect(await (await newMember(server)).send('GET', path)).toMatchObject(
    refused(404),
  );
});

test('the inbox can leave out the chats of bookings that have ended', async () => {
  const ended = (await rental({ lender, borrower }, 'approved')).booking;
  await act(borrower, ended, 'cancel');
  expect(await lender.getAll('/api/chats')).toHaveLength(2);
  expect(await lender.getAll('/api/chats', { only: 'open' })).toMatchObject([
    { id: booking.id },
  ]);
});

test('earlier messages are read from a position', async () => {
  await times(5, () => say('borrower'));
  const earlier = await lender.getAll(`/api/chats/${booking.id}/messages`, {
    before: 4,
    limit: 2,
  });
  expect(earlier.map(({ position }) => position)).toEqual([3, 2, 1]);
});

test('notices can be marked seen one by one, and only by their owner', async () => {
  await rental({ lender, borrower }, 'approved');
  const unseenIds = async () =>
    (await borrower.getAll('/api/notices'))
      .filter(({ seen }) => !seen)
      .map(({ id }) => id);
  const [first, second] = await unseenIds();
  const until = server.clock.now();
  await borrower.post('/api/notices/seen', { until, ids: [first] });
  await lender.post('/api/notices/seen', { until, ids: [second] });
  expect(await unseenIds()).toEqual([second]);
});
