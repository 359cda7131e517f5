import { REFUSALS } from '@nearlend/rules/refusals';
import { act, publish, rental, request } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';
import { dayAhead } from './support/helpers.js';

const REQUEST = 'POST /api/bookings';
const SAVE = 'PATCH /api/me';

const bookingsOf = (member) =>
  member.getAll('/api/bookings', { side: 'borrowing' });

async function sendRequest({ open, lender, borrower }, spoilLine) {
  const item = await publish(lender);
  const app = await open(borrower, `/items/${item.id}/request`);
  await app.fillRequest();
  spoilLine(app.line);
  await app.tap(/^Send request/);
  return app;
}

async function reconnect(app) {
  await app.sees('Reconnect to see if this went through');
  app.line.restore();
}

const refuse = (app, url, { status, ...json }) =>
  app.page.route(url, (route) =>
    route.request().method() === 'GET'
      ? route.fallback()
      : route.fulfill({ status, json }),
  );

test.describe('a request', () => {
  const showsBooking = (app) =>
    expect(app.button('Cancel booking')).toBeVisible();

  for (const thenCut of [false, true]) {
    test(`whose answer is lost leads to its booking${thenCut ? ' once the line is back' : ''}`, async ({
      open,
      lender,
      borrower,
    }) => {
      const app = await sendRequest({ open, lender, borrower }, (line) =>
        line.loseAnswer(REQUEST, { thenCut }),
      );
      if (thenCut) await reconnect(app);
      await showsBooking(app);
      expect(await bookingsOf(borrower)).toHaveLength(1);
    });
  }

  test('that never arrived is not sent later unasked', async ({
    open,
    lender,
    borrower,
  }) => {
    const app = await sendRequest({ open, lender, borrower }, (line) =>
      line.drop(REQUEST, { thenCut: true }),
    );
    await reconnect(app);
    await app.sees('this did not go through');
    expect(await bookingsOf(borrower)).toEqual([]);
    await app.tap(/^Send request/);
    await showsBooking(app);
  });

  test('that stays in doubt makes no second booking, even on other dates', async ({
    open,
    lender,
    borrower,
  }) => {
    const app = await sendRequest({ open, lender, borrower }, (line) =>
      line.loseAnswer(REQUEST, { times: Infinity }),
    );
    await app.sees('may or may not have gone through');
    app.line.restore();
    await app.fillRequest({
      start: `${dayAhead(20)}T10:00`,
      end: `${dayAhead(21)}T10:00`,
    });
    await app.tap(/^Send request/);
    await app.sees('Your earlier try went through after all');
    await showsBooking(app);
    expect(await bookingsOf(borrower)).toHaveLength(1);
  });
});

test('an approval, a pause and a delete each show after a lost answer', async ({
  open,
  lender,
  borrower,
}) => {
  const { booking } = await rental({ lender, borrower }, 'requested');
  await publish(lender, { title: 'Kayak' });
  const app = await open(lender, `/bookings/${booking.id}`);
  app.line.loseAnswer(/approve$/);
  await app.tap('Approve');
  await expect(app.button(/^Chat/)).toBeEnabled();
  await expect(
    app.page.getByRole('alert').filter({ hasText: /reached|moved on/ }),
  ).toHaveCount(0);

  await app.tap('Back');
  await app.goTo('My items');
  app.line.loseAnswer(/^PATCH/);
  await app.onItem('Kayak', 'Pause');
  await expect(app.button('Paused: Kayak')).toBeVisible();

  app.line.loseAnswer(/^DELETE/, { thenCut: true });
  await app.onItem('Kayak', 'Delete');
  await app.tap('Delete');
  await reconnect(app);
  await expect(app.button('Paused: Kayak')).toHaveCount(0);
});

test('a review whose answer is lost is posted, and the other party’s rating shows it', async ({
  open,
  lender,
  borrower,
}) => {
  const { booking } = await rental({ lender, borrower }, 'completed');
  const profile = await open(lender, '/profile');
  await profile.sees(/^–$/);
  await profile.goTo('Bookings');
  await profile.isListening();
  const app = await open(borrower, `/bookings/${booking.id}/review`);
  await app.choose('4 stars');
  app.line.loseAnswer(/^POST .*reviews/, { thenCut: true });
  await app.tap('Post review');
  await reconnect(app);
  await app.sees('Your review is posted');
  await profile.goTo('Profile');
  await profile.sees(/^4\.0$/);
});

test('a claim whose answer is lost leads to its status', async ({
  open,
  lender,
  borrower,
}) => {
  const { booking } = await rental({ lender, borrower }, 'active');
  const app = await open(lender, `/bookings/${booking.id}/claim`);
  await app.choose('Damaged');
  await app.fill({ Description: 'The chuck is bent.' });
  app.line.loseAnswer(/^POST .*claims/, { times: 2 });
  await app.tap('Send claim');
  await expect(app.page).toHaveURL(/\/claims\//);
  expect((await lender.get(`/api/bookings/${booking.id}`)).claims).toHaveLength(
    1,
  );
});

test.describe('leaving during a slow save', () => {
  async function leaveWhileSaving(app, hold) {
    await app.tap(/^Edit profile/);
    await app.fill({ 'Display name': 'Sample rename' });
    hold();
    await app.tap('Save');
    await app.tap('Back');
    await app.sees('This is still being sent');
  }

  test('promises nothing, and the save does not close another screen', async ({
    open,
    borrower,
  }) => {
    const app = await open(borrower, '/profile');
    await leaveWhileSaving(app, () => app.line.hold(SAVE));
    await app.tap('Leave');
    app.line.restore();
    await expect(app.role('heading', 'Sample rename')).toBeVisible();
  });

  test('drops the question once the save is done', async ({
    open,
    borrower,
  }) => {
    const app = await open(borrower, '/profile');
    await leaveWhileSaving(app, () => app.line.holdAnswers(SAVE));
    app.line.restore();
    await app.seesNo('This is still being sent');
    await expect(app.role('heading', 'Sample rename')).toBeVisible();
  });

  test('still tells of a save that then fails', async ({ open, borrower }) => {
    const app = await open(borrower, '/profile');
    await leaveWhileSaving(app, () => app.line.drop(SAVE, { thenCut: true }));
    await app.tap('Leave');
    app.line.restore();
    await app.sees(/sent earlier.*did not go through/);
  });
});

test('an error goes once the form has changed', async ({
  open,
  server,
  borrower,
}) => {
  const app = await open(server);
  await app.signIn(borrower.email, 'forgotten');
  await app.sees('password is wrong');
  await app.fill({ Password: 'remembered' });
  await app.seesNo('password is wrong');
});

test('an error does not show on the next booking opened from a toast', async ({
  open,
  lender,
  borrower,
}) => {
  const { booking } = await rental({ lender, borrower }, 'requested');
  const other = await request(
    borrower,
    await publish(lender, { title: 'Kayak' }),
  );
  const app = await open(lender, `/bookings/${booking.id}`);
  await refuse(app, '**/approve', REFUSALS.SERVER_FAULT);
  await app.tap('Approve');
  await app.sees(REFUSALS.SERVER_FAULT.message);
  await app.stored(other.id);
  await app.isListening();
  await act(borrower, other, 'cancel');
  await app.tap('Open');
  await app.sees(/^Kayak$/);
  await app.seesNo(REFUSALS.SERVER_FAULT.message);
});
