import { act, newMember, rental } from '../../testing/factories.js';
import { openChat } from './support/open-chat.js';
import { refused, startServer, times } from './support/test-server.js';

let server, lender, borrower, booking, sockets, say;
beforeAll(async () => (server = await startServer()));
beforeEach(async () => {
  ({ lender, borrower, booking, sockets, say } = await openChat(server));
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
