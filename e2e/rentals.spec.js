import { HOUR } from '@nearlend/rules/time';
import { publish, rental } from '../testing/factories.js';
import { bubbles, expect, sent, test } from './support/chat.js';
import { dayAhead } from './support/helpers.js';

test('the request form spells out the units, and shows a decline and a changed price without charging', async ({
  open,
  lender,
  borrower,
}) => {
  const item = await publish(lender);
  const app = await open(borrower, `/items/${item.id}/request`);
  await app.fillRequest({
    start: `${dayAhead(3)}T10:00`,
    end: `${dayAhead(4)}T11:00`,
    card: 'Is declined',
  });
  await app.sees('25 h, billed as 2 days');
  const [call] = await Promise.all([
    app.page.waitForRequest('**/api/bookings'),
    // A refusal reloads the item. The price must change only after that.
    app.page.waitForResponse(`**/api/items/${item.id}`),
    app.tap(/^Send request/),
  ]);
  expect(call.postData()).not.toMatch(/4000 ?0000/);
  await app.sees('Your card was declined.');

  await lender.patch(`/api/items/${item.id}`, { price: 3000 });
  await app.choose('Succeeds');
  await app.tap('Send request · $46.00');
  await app.sees('the total is now $69.00. Nothing was charged.');
  expect(await borrower.getAll('/api/bookings')).toEqual([]);
  await app.tap('Send request · $69.00');
  await app.sees('The card is authorized');
});

test('each party sees the same instants in their own time zone', async ({
  open,
  lender,
  borrower,
}) => {
  const { booking } = await rental({ lender, borrower }, 'requested', {
    request: { start: `${dayAhead(3)}T12:00Z`, end: `${dayAhead(3)}T14:00Z` },
  });
  await (
    await open(lender, `/bookings/${booking.id}`, { timezoneId: 'Asia/Tokyo' })
  ).sees(/9:00\sPM – .*11:00\sPM/);
  await (
    await open(borrower, `/bookings/${booking.id}`, {
      timezoneId: 'Pacific/Honolulu',
    })
  ).sees(/2:00\sAM – .*4:00\sAM/);
});

test('a lender sees bookings by status, a failed capture, and can deny', async ({
  open,
  lender,
  borrower,
}) => {
  await rental({ lender, borrower }, 'approved');
  await rental({ lender, borrower }, 'requested', {
    item: { title: 'Risky saw' },
    request: { paymentMethod: 'card_capture_fails' },
  });
  const app = await open(lender, '/bookings');
  await app.sees('Nothing borrowed yet');
  await app.choose('Lending');
  for (const status of ['Requested', 'Approved'])
    await expect(app.role('heading', status)).toBeVisible();
  await app.follow('Risky saw');
  await app.tap('Approve');
  await app.sees('could not be charged');
  await app.tap('Deny');
  await app.tap('Yes, deny');
  await app.sees('The card hold was released');
});

test('news that came while the app was closed waits in the Inbox', async ({
  open,
  borrower,
  chat,
}) => {
  await chat.lenderSays('Hello', 'Still there?');

  const app = await open(borrower);
  await app.role('tab', 'Inbox, 3 unread').click();
  await app.sees('Still there?2 new');
  await app.tap('Updates · 1');
  await app.sees('Sample lender approved the request');
  await app.tap('Back');
  await app.follow('Still there?');
  await app.sees('Hello');
  await app.tap('Back');
  await expect(app.role('tab', 'Inbox')).toBeVisible();
});

test('a chat catches up after a dropped connection and an expired token, each message once', async ({
  open,
  server,
  lender,
  borrower,
}) => {
  const { booking } = await rental({ lender, borrower }, 'approved');
  const app = await open(borrower, `/bookings/${booking.id}/chat`);
  await app.fill({ Message: 'One' });
  await app.tap('Send');
  await expect(app.field('Message')).toHaveValue('');
  await expect(bubbles(app)).toHaveText([sent('One')]);

  await app.page.context().setOffline(true);
  await expect(app.button('Send')).toBeDisabled();
  await server.stop('SIGKILL');
  await server.start();
  await server.clock.moveTo(Date.now() + HOUR);
  await lender.get('/api/me');
  const socket = await lender.connect();
  await Promise.all(
    ['Two', 'Three'].map((body) =>
      socket.emitWithAck('message:send', {
        chatId: booking.id,
        clientId: body,
        body,
      }),
    ),
  );
  socket.close();

  await app.page.context().setOffline(false);
  await expect(bubbles(app)).toHaveText([/^Three/, /^Two/, /^One/]);
});

test('the console marks escalated and overdue claims, and is closed to members', async ({
  open,
  server,
  lender,
  borrower,
  agent,
}) => {
  const { booking } = await rental({ lender, borrower }, 'active', {
    item: { title: 'Forgotten tent' },
  });
  const claim = await borrower.post(`/api/bookings/${booking.id}/claims`, {
    type: 'damaged',
    description: 'It leaks.',
  });
  await (
    await open(borrower, '/admin')
  ).sees('This is for lender services only.');

  await server.clock.moveTo(Date.parse(claim.dueBy) + HOUR);
  const app = await open(agent, '/admin');
  await expect(
    app.page.getByRole('link').filter({ hasText: 'Forgotten tent' }),
  ).toContainText('EscalatedOverdue', { timeout: 40_000 });
  await app.follow('Forgotten tent');
  await app.fill({ Outcome: 'It was like that before.' });
  await app.tap('Reject');
  await app.tap('Yes, reject');
  await app.sees('Outcome: rejected');
});
