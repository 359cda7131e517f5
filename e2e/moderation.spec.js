import { PASSWORD, publish, rental } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';

test('a reported lender is suspended, shown why, and restored', async ({
  open,
  place,
  lender,
  borrower,
  agent,
}) => {
  const item = await publish(lender, { ...place, title: 'Cash only kayak' });
  const lending = await open(lender, '/my-items');
  await lending.sees('Cash only kayak');
  const app = await open(borrower, `/items/${item.id}`);
  await app.tap('Report this item');
  await app.tap('Send report');
  await app.sees(/reason/i);
  await app.fill({ 'What is wrong?': 'It asks for cash.' });
  app.line.loseAnswer('POST /api/reports');
  await app.button('Send report').dblclick();
  await app.sees('Lender services will look at it.');

  const desk = await open(agent, '/admin', {
    viewport: { width: 1280, height: 900 },
  });
  await desk.choose(/^Moderation · \d/);
  await expect(desk.text('It asks for cash.')).toHaveCount(1);
  await desk.follow('Cash only kayak');
  async function decide(action, Reason) {
    await desk.choose(action);
    await desk.fill({ Reason });
    await desk.tap('Decide');
    await desk.tap('Yes, do it');
    await desk.sees(new RegExp(`: ${Reason}`));
  }
  await decide(/^Suspend/, 'Payments outside the app');

  await lending.fill({ Email: lender.email, Password: PASSWORD });
  await lending.tap('Sign in');
  await lending.sees('gave this reason: Payments outside the app');
  await app.page.reload();
  await app.sees('This item is not available.');

  await decide(/^Restore/, 'A misunderstanding');
  await lending.tap('Sign in');
  await expect(lending.role('tab', 'Profile')).toBeVisible();
});

test('a review and a chat can be reported, and a block empties the feed until it is lifted', async ({
  open,
  place,
  lender,
  borrower,
  agent,
}) => {
  const { booking } = await rental({ lender, borrower }, 'completed', {
    item: place,
  });
  await lender.post(`/api/bookings/${booking.id}/reviews`, {
    stars: 1,
    comment: 'Rude words',
  });
  const app = await open(borrower, `/members/${borrower.id}`);
  async function report(kind) {
    await app.tap(`Report this ${kind}`);
    await app.fill({ 'What is wrong?': 'Abuse' });
    await app.tap('Send report');
    await app.sees('Lender services will look at it.');
  }
  await report('review');
  await app.page.goto(`/bookings/${booking.id}/chat`);
  await report('chat');

  await app.page.goto('/');
  await app.follow('Cordless drill');
  await app.follow('Sample lender');
  await report('member');
  await app.tap('Block Sample lender');
  await app.tap('Yes, block');
  await app.sees('their items are hidden');
  await app.tap('Back');
  await app.sees('This item is not available.');
  await app.tap('See what is nearby');
  await expect(app.cards).toHaveCount(0);
  const reports = await agent.getAll('/api/agent/reports');
  expect(
    reports
      .filter(({ memberId }) => memberId === lender.id)
      .map(({ kind }) => kind),
  ).toEqual(['review', 'chat', 'member']);

  await app.goTo('Profile');
  await app.tap(/^Your account/);
  await app.tap('Blocked members');
  await app.tap('Unblock Sample lender');
  await app.sees('Nobody is blocked');
  await app.tap('Back');
  await app.tap('Back');
  await app.goTo('Feed');
  await app.seesCards(['Cordless drill']);
});
