import { HOUR } from '@nearlend/rules/time';
import { act, upload } from '../testing/factories.js';
import {
  bubbles,
  expect,
  numbered,
  quietMoment,
  READ_MESSAGES,
  send,
  test,
} from './support/chat.js';
import { OFFLINE_READY, shellIsCached } from './support/helpers.js';

const topOf = async (locator) => Math.round((await locator.boundingBox()).y);

const scrollUpTo = (app, text) => app.scrollTo(app.text(text), -600);

/** Gives the chat a past that the borrower has already read. */
async function alreadyRead(chat, borrower, count) {
  await chat.lenderSays(...numbered(count));
  const socket = await borrower.connect();
  await socket.emitWithAck('read', { chatId: chat.booking.id });
  socket.close();
}

test('Booking detail counts unread messages, and the chat’s header names the item', async ({
  open,
  borrower,
  chat,
}) => {
  await chat.lenderSays('Hello');
  const app = await open(borrower, `/bookings/${chat.booking.id}`);
  await app.sees('1 new');
  await chat.lenderSays('Still there?');
  await app.sees('2 new');
  await app.tap('Chat');
  await app.sees('Still there?');
  await expect(app.role('heading', 'Sample lender')).toBeVisible();
  await app.sees('Cordless drill');
  await app.tap('Back');
  await app.seesNo(/\d new/);
});

test('a failed catch-up is shown, leaves what it missed unread, and is retried by itself', async ({
  open,
  borrower,
  chat,
}) => {
  await chat.lenderSays('Before');
  const app = await open(borrower, chat.path);
  await expect.poll(chat.unread).toBe(0);
  app.line.cut();
  await chat.lenderSays('Missed');
  await app.sees('Offline');
  app.line.restore();
  app.line.drop(READ_MESSAGES, { times: Infinity });
  await app.sees('Some messages may be missing.');
  await app.isListening();
  await quietMoment(app);
  await chat.lenderSays('After');
  await app.sees('After');
  await quietMoment(app);
  expect(await chat.unread()).toBe(2);

  app.line.restore();
  await expect(bubbles(app)).toHaveText([/^After/, /^Missed/, /^Before/]);
  await app.seesNo('Some messages may be missing.');
  await expect.poll(chat.unread).toBe(0);
});

test('a message whose event was lost is fetched when the next one shows the gap', async ({
  open,
  borrower,
  chat,
}) => {
  await chat.lenderSays('One');
  const app = await open(borrower, chat.path);
  await expect.poll(chat.unread).toBe(0);
  await quietMoment(app);
  app.line.drop('PUSH message:new');
  await chat.lenderSays('Two', 'Three');
  await expect(bubbles(app)).toHaveText([/^Three/, /^Two/, /^One/]);
});

test('a message stays unread while the app is in the background', async ({
  open,
  borrower,
  chat,
}) => {
  const app = await open(borrower, chat.path);
  await app.sees('No messages yet');
  await app.becomes('hidden');
  await chat.lenderSays('Are you there?');
  await app.sees('Are you there?');
  await quietMoment(app);
  expect(await chat.unread()).toBe(1);
  await app.becomes('visible');
  await expect.poll(chat.unread).toBe(0);
});

test('a read mark that is lost is sent again', async ({
  open,
  borrower,
  chat,
}) => {
  const app = await open(borrower, chat.path);
  await app.sees('No messages yet');
  const gone = app.line.drop('EMIT read', { thenCut: true });
  await chat.lenderSays('Hello');
  await gone;
  app.line.restore();
  await expect.poll(chat.unread).toBe(0);
});

test('scrolled up, new messages stay unread behind a marker, and the page holds still', async ({
  open,
  borrower,
  chat,
}) => {
  await alreadyRead(chat, borrower, 30);
  const app = await open(borrower, chat.path);
  await scrollUpTo(app, 'Line 15.');
  await quietMoment(app);
  const top = await topOf(app.text('Line 15.'));
  await chat.lenderSays('Running late', 'Ten minutes');
  await quietMoment(app);
  expect(await chat.unread()).toBe(2);
  await expect(app.button('2 new messages')).toBeVisible();
  expect(await topOf(app.text('Line 15.'))).toBe(top);

  await app.tap('2 new messages');
  await expect(app.text('Ten minutes')).toBeInViewport();
  await expect.poll(chat.unread).toBe(0);
  await expect(app.button(/new messages?$/)).toHaveCount(0);

  await scrollUpTo(app, 'Line 15.');
  await send(app, 'No hurry');
  await expect(app.text('No hurry')).toBeInViewport();
});

test('a chat with more unread than fits opens at the first of them', async ({
  open,
  borrower,
  chat,
}) => {
  await alreadyRead(chat, borrower, 10);
  await chat.lenderSays(...numbered(25, 11));
  const app = await open(borrower, chat.path);
  await expect(app.text('Line 11.')).toBeInViewport();
  await quietMoment(app);
  expect(await chat.unread()).toBeGreaterThan(10);
  await app.scrollTo(app.text('Line 35.'));
  await app.scrollBy(700);
  await expect.poll(chat.unread).toBe(0);
});

test('earlier messages load on scrolling up, also after a failure', async ({
  open,
  borrower,
  chat,
}) => {
  await alreadyRead(chat, borrower, 110);
  const app = await open(borrower, chat.path);
  await app.sees('Line 110.');
  app.line.cut();
  await scrollUpTo(app, 'Reconnect to see more.');
  app.line.restore();
  await app.sees('Line 60.');
  await scrollUpTo(app, 'Line 1.');
});

test('recent messages are readable offline, even of a chat never opened, until the booking ends', async ({
  open,
  lender,
  borrower,
  chat,
}) => {
  await chat.lenderSays('Meet at the blue gate', 'Bring a bag');
  const app = await open(borrower, '/', OFFLINE_READY);
  await shellIsCached(app.page);
  await app.stored('blue gate');
  await chat.lenderSays('Ring twice');
  await app.stored('Ring twice', 'persist:threads');
  await app.stored('lastMessage', 'persist:cache');
  await quietMoment(app);

  app.line.cut();
  await app.page.reload();
  await app.goTo('Inbox');
  await app.follow('Cordless drill');
  await expect(bubbles(app)).toHaveText([/^Ring twice/, /^Bring/, /^Meet at/]);
  await expect(app.button('Send')).toBeDisabled();

  await act(lender, chat.booking, 'cancel');
  app.line.restore();
  await app.page.waitForFunction(
    () => !JSON.stringify(localStorage).includes('blue gate'),
  );
  await app.sees('Meet at the blue gate');
});

test('a kept photo whose link has run out loads again', async ({
  open,
  server,
  lender,
  borrower,
  chat,
}) => {
  const { url: mediaUrl } = await upload(lender, undefined, 'chat');
  await chat.lenderSays({ mediaUrl }, 'That gate');
  const app = await open(borrower);
  await app.stored('signature');
  await server.clock.moveTo(Date.now() + 2 * HOUR);
  await app.page.goto(chat.path);
  await app.imageLoads(app.button('Chat photo 1').locator('img').last());
});
