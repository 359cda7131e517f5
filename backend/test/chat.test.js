import { MINUTE } from '@nearlend/rules/time';
import { act, newMember, rental, upload } from '../../testing/factories.js';
import { waitFor } from '../../testing/wait-for.js';
import { heardBy, openChat } from './support/open-chat.js';
import { startServer, times } from './support/test-server.js';

let server, lender, borrower, booking, sockets, say;
beforeAll(async () => (server = await startServer()));
beforeEach(async () => {
  ({ lender, borrower, booking, sockets, say } = await openChat(server));
});

const thread = (query) =>
  lender.getAll(`/api/chats/${booking.chatId}/messages`, query);

test('a message is stored, then reaches the other party and nobody else', async () => {
  const stranger = await (await newMember(server)).connect();
  const sent = await say('borrower', '<b>Hello</b> 👋');
  expect(await thread()).toEqual([
    { ...sent, authorId: borrower.id, body: '<b>Hello</b> 👋' },
  ]);
  await waitFor(() => heardBy(sockets.lender, 'message:new').length > 0);
  expect([heardBy(sockets.lender, 'message:new'), stranger.heard]).toEqual([
    [sent],
    [],
  ]);
});

test('the handshake takes a bearer header, and refuses a bad token', async () => {
  expect(
    (
      await lender.connect({
        extraHeaders: {
          Authorization: `Bearer ${lender.session.sessionToken}`,
        },
      })
    ).connected,
  ).toBe(true);
  await expect(
    lender.connect({ auth: { token: { not: 'text' } } }),
  ).rejects.toMatchObject({ data: { code: 'not_signed_in' } });
});

test('an open socket stops working when its token expires', async () => {
  server.clock.advance(15 * MINUTE);
  expect(await say('lender', 'Too late')).toMatchObject({
    code: 'not_signed_in',
  });
});

test('a resend does not repeat a message', async () => {
  const answers = await times(3, () =>
    say('borrower', 'Once', { clientId: 'same' }),
  );
  expect(await thread()).toEqual([answers[0]]);
  expect(answers[2]).toEqual(answers[0]);
});

test('messages that share a sentAt keep their order, and catching up misses none', async () => {
  const sent = await times(7, (index) => say('borrower', `Message ${index}`));
  expect(new Set(sent.map(({ sentAt }) => sentAt)).size).toBe(1);
  expect(await thread({ since: sent[3].sentAt, limit: 2 })).toEqual(sent);
  expect(await thread({ limit: 3 })).toEqual(sent.reverse());
});

test('sentAt never goes back with the clock', async () => {
  const first = await say('borrower', 'First');
  server.clock.advance(-MINUTE);
  const second = await say('lender', 'Second');
  expect(await thread({ since: first.sentAt })).toEqual([first, second]);
});

test('a photo must be the sender’s own chat upload, and opens by its signed URL', async () => {
  const { url } = await upload(borrower, undefined, 'chat');
  expect(await say('lender', '', { mediaUrl: url })).toMatchObject({
    code: 'unknown_photo',
  });
  const { mediaUrl } = await say('borrower', '', { mediaUrl: url });
  expect((await server.visitor.send('GET', mediaUrl)).status).toBe(200);
});

test('the inbox shows the last message, and counts unread until "read"', async () => {
  await say('borrower', 'One');
  await say('borrower', 'Two');
  expect(await lender.get('/api/chats')).toMatchObject({
    unreadTotal: 2,
    items: [
      {
        unreadCount: 2,
        lastMessage: { body: 'Two' },
        otherParty: { id: borrower.id },
      },
    ],
  });
  expect((await borrower.get('/api/chats')).unreadTotal).toBe(0);
  await sockets.lender.emitWithAck('read', { chatId: booking.chatId });
  expect((await lender.get('/api/chats')).unreadTotal).toBe(0);
  await waitFor(() => heardBy(sockets.borrower, 'read').length === 1);
});

test('a chat does not exist before approval, and is read-only once the booking ends', async () => {
  const requested = (await rental({ lender, borrower }, 'requested')).booking;
  expect(
    await say('borrower', 'Early', { chatId: requested.id }),
  ).toMatchObject({ code: 'not_found' });
  await say('borrower', 'In time');
  await act(borrower, booking, 'cancel');
  expect(await say('borrower', 'Late')).toMatchObject({
    code: 'chat_read_only',
  });
  expect(await thread()).toMatchObject([{ body: 'In time' }]);
});

test('bad messages get an error and are not stored', async () => {
  for (const body of ['x'.repeat(4001), '  ', 'a\0', 7])
    expect(await say('lender', body)).toMatchObject({ code: 'invalid_input' });
  for (const payload of [null, 'text', [], Buffer.from('x'), {}]) {
    expect(
      await sockets.lender.emitWithAck('message:send', payload),
    ).toMatchObject({ code: 'invalid_input' });
  }
  await say('lender', '🛶'.repeat(4000));
  expect(await thread()).toHaveLength(1);
});
