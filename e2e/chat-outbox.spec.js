import { act } from '../testing/factories.js';
import {
  bubbles,
  expect,
  quietMoment,
  send,
  SEND,
  sent,
  test,
} from './support/chat.js';
import { OFFLINE_READY, shellIsCached } from './support/helpers.js';
import { doubleTap } from './support/taps.js';

const UPLOAD = 'POST /api/media';

async function openChat({ open, borrower, chat }, options) {
  const app = await open(borrower, chat.path, options);
  await app.sees('No messages yet');
  return app;
}

const MOVABLE_CLOCK = { prepare: (page) => page.clock.install() };

/** Moves the page's clock past each wait for an answer, until `text` shows. */
const waitOutUntil = (app, text) =>
  expect(async () => {
    await app.page.clock.fastForward(8000);
    await expect(app.text(text).first()).toBeVisible({ timeout: 1000 });
  }).toPass({ intervals: [0], timeout: 60_000 });

test('a message whose answer is lost ends as sent, and the same words can be sent again', async ({
  open,
  borrower,
  chat,
}) => {
  const app = await openChat({ open, borrower, chat });
  app.line.drop('PUSH message:new');
  const lost = app.line.loseAnswer(SEND, { thenCut: true });
  await send(app, 'ok');
  await lost;
  await expect(bubbles(app)).toHaveText([/^ok.*Waiting for a connection/]);
  await app.seesNo('Not sent');
  await expect(app.button('Send')).toBeDisabled();

  app.line.restore();
  await expect(bubbles(app)).toHaveText([sent('ok')]);
  await send(app, 'ok');
  await expect(bubbles(app)).toHaveText([sent('ok'), sent('ok')]);
  await chat.holds(['ok', 'ok']);
});

test('a lost answer does not hold up the next message', async ({
  open,
  borrower,
  chat,
}) => {
  const app = await openChat({ open, borrower, chat });
  app.line.loseAnswer(SEND, { times: Infinity });
  for (const body of ['one', 'two', 'three']) await send(app, body);
  await expect(bubbles(app)).toHaveText(['three', 'two', 'one'].map(sent));
});

test('on a slow line each Send clears the box, and the messages go in order', async ({
  open,
  borrower,
  chat,
}) => {
  const app = await openChat({ open, borrower, chat });
  app.line.delay(600);
  const release = app.line.hold(SEND);
  await app.field('Message').pressSequentially('one\ntwo\nthree\n');
  await expect(app.field('Message')).toHaveValue('');
  await expect(bubbles(app)).toHaveText([/^three.*Sending/, /^two/, /^one/]);
  release();
  await expect(bubbles(app)).toHaveText(['three', 'two', 'one'].map(sent));
  await chat.holds(['one', 'two', 'three']);
});

test('a double tap on Send sends once, and too long a message stays in the box', async ({
  open,
  borrower,
  chat,
}) => {
  const app = await openChat({ open, borrower, chat });
  await send(app, 'x'.repeat(4001));
  await app.sees(/4,?000/);
  await app.fill({ Message: 'Once' });
  await app.seesNo(/4,?000/);
  await doubleTap(app.button('Send'), 0);
  await send(app, 'Next');
  await chat.holds(['Once', 'Next']);
});

test('a photo that is picked while another uploads waits for its own Send', async ({
  open,
  borrower,
  chat,
}) => {
  const app = await openChat({ open, borrower, chat });
  const release = app.line.hold(UPLOAD);
  await app.addPhotos(['tall.jpg']);
  await send(app, 'The gate');
  await app.addPhotos(['geotagged.jpg']);
  release();
  await chat.holds(['The gate']);
  await app.uploaded(1);
  await expect(app.button('Chat photo 1').locator('img')).toHaveJSProperty(
    'naturalHeight',
    1600,
  );

  await send(app, 'The shed');
  await chat.holds(['The gate', 'The shed']);
  await expect.poll(() => app.keptPhotoCount()).toBe(0);
});

test('waiting messages and their photos survive a restart, and go in order from any screen', async ({
  open,
  borrower,
  chat,
}) => {
  const app = await openChat({ open, borrower, chat }, OFFLINE_READY);
  await shellIsCached(app.page);
  app.line.hold(UPLOAD);
  await app.addPhotos(['geotagged.jpg']);
  await send(app, 'The gate');
  await send(app, 'At noon');
  await app.imageLoads(bubbles(app).locator('img'));
  await app.stored('At noon');
  await expect.poll(() => app.keptPhotoCount()).toBe(1);

  app.line.cut();
  await app.page.reload();
  await expect(bubbles(app)).toHaveText([
    /^At noon.*Waiting/,
    /^The gate.*Waiting/,
  ]);
  await app.imageLoads(bubbles(app).locator('img'));
  await app.page.goto('/');
  await app.sees('Offline');
  app.line.restore();
  await chat.holds(['The gate', 'At noon']);
  expect((await chat.stored())[0].mediaUrl).toContain('/media/');
});

test('a photo that will not upload fails alone, says so on any screen, and can be retried', async ({
  open,
  borrower,
  chat,
}) => {
  const app = await openChat({ open, borrower, chat });
  const release = app.line.hold(UPLOAD);
  app.line.drop(UPLOAD, { times: Infinity });
  await app.addPhotos(['geotagged.jpg']);
  await send(app, 'The gate');
  await send(app, 'At noon');
  await app.tap('Back');
  await app.goTo('Inbox');
  release();
  await app.sees('A message was not sent.');
  await expect(app.role('link', /Not sent/i)).toBeVisible();
  await chat.holds(['At noon']);

  app.line.restore();
  await app.follow('Cordless drill');
  await expect(bubbles(app)).toHaveText([
    sent('At noon'),
    /^The gate.*Not sent/,
  ]);
  await doubleTap(app.button('Retry'));
  await expect(bubbles(app)).toHaveText(['The gate', 'At noon'].map(sent));
  await chat.holds(['At noon', 'The gate']);
});

test('messages that never arrive fail together, stay failed after a restart, and can be retried or removed', async ({
  open,
  borrower,
  chat,
}) => {
  const app = await openChat({ open, borrower, chat }, MOVABLE_CLOCK);
  app.line.drop(SEND, { times: Infinity });
  await send(app, 'one');
  await send(app, 'two');
  await waitOutUntil(app, 'Not sent');
  app.line.restore();
  await app.stored('failure');
  await app.page.reload();
  await expect(app.button('Retry')).toHaveCount(2);
  await quietMoment(app);
  await chat.holds([]);

  await app.tap('Retry');
  await chat.holds(['one']);
  await app.tap('Remove');
  await app.tap('Yes, remove');
  await expect(bubbles(app)).toHaveText([sent('one')]);
});

test('a stored message is never called "Not sent", even if the socket says nothing of it', async ({
  open,
  borrower,
  chat,
}) => {
  const app = await openChat({ open, borrower, chat }, MOVABLE_CLOCK);
  app.line.drop('PUSH message:new', { times: Infinity });
  app.line.loseAnswer(SEND, { times: Infinity });
  await send(app, 'ok');
  await chat.holds(['ok']);
  app.line.drop('GET /socket.io/', { times: Infinity });
  await waitOutUntil(app, /Not sent|\d:\d\d/);
  await expect(bubbles(app)).toHaveText([sent('ok')]);
});

test('a refused message shows why and keeps its text, with no Retry that cannot work', async ({
  open,
  lender,
  borrower,
  chat,
}) => {
  const app = await openChat({ open, borrower, chat });
  await app.fill({ Message: 'On my way' });
  await act(lender, chat.booking, 'cancel');
  await app.tap('Send');
  await expect(bubbles(app)).toHaveText([
    /^On my way.*Not sent. This booking has ended, so its chat is read-only./,
  ]);
  await expect(app.button('Retry')).toHaveCount(0);
});

test('the next member on the device neither sees nor sends what the last one left waiting', async ({
  open,
  lender,
  borrower,
  chat,
}) => {
  const app = await openChat(
    { open, borrower, chat },
    { prepare: (page, line) => void line.hold('GET /socket.io/') },
  );
  await send(app, 'Left behind');
  await app.tap('Back');
  await app.signOut();
  app.line.restore();
  await app.signIn(lender.email);
  await app.goTo('Inbox');
  await app.follow('Cordless drill');
  await send(app, 'Mine');
  await chat.holds(['Mine']);
  await expect(bubbles(app)).toHaveText([sent('Mine')]);
  expect(
    await app.page.evaluate(() => JSON.stringify(localStorage)),
  ).not.toContain('Left behind');
});
