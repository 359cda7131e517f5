import { randomUUID } from 'node:crypto';
import { HOUR } from '@nearlend/rules/time';
import { rental } from '../testing/factories.js';
import { reject, test as base } from './support/desk.js';
import { expect } from './support/fixtures.js';

const DESK = { viewport: { width: 1280, height: 900 } };

const test = base.extend({
  /** Files a claim about an item with a title of its own. */
  newClaim: ({ lender, borrower }, use) =>
    use(async () => {
      const { booking } = await rental({ lender, borrower }, 'active', {
        item: { title: `Tent ${randomUUID().slice(0, 6)}` },
      });
      return lender.post(`/api/bookings/${booking.id}/claims`, {
        type: 'damaged',
        description: 'It leaks.',
      });
    }),
});

const entryOf = (app, { title }) =>
  app.page.getByRole('link').filter({ hasText: title });

test('a no-show is reported, objected to and settled by an agent', async ({
  open,
  server,
  lender,
  borrower,
  agent,
}) => {
  const { booking } = await rental({ lender, borrower }, 'approved');
  await server.clock.moveTo(Date.parse(booking.start) + 2 * HOUR);
  const desk = await open(agent, '/admin', DESK);
  const lending = await open(lender, `/bookings/${booking.id}`);
  await expect(lending.button('Report a no-show')).toBeEnabled();
  await lending.tap('Report a no-show');
  await lending.sees('The borrower gets $34.50 of $69.00 back.');
  await lending.fill({ 'What happened?': 'I waited an hour.' });
  await lending.tap('Send report');
  await lending.sees('You reported a no-show.');

  const borrowing = await open(borrower, `/bookings/${booking.id}`);
  await borrowing.sees('The lender reported a no-show.');
  await borrowing.tap('Object');
  await borrowing.fill({ 'What happened?': 'Nobody came to the door.' });
  await desk.isListening();
  await borrowing.tap('Send objection');
  await desk.tap('Open');
  await lending.sees(/^Disputed$/);

  for (const note of ['I waited an hour.', 'Nobody came to the door.'])
    await desk.sees(note);
  await desk.choose(/^Refund all/);
  await desk.fill({ Reason: 'The bell was broken.' });
  await desk.tap('Settle');
  await desk.tap('Yes, settle');
  await borrowing.sees('The charge was refunded in full.');
  await borrowing.sees('The bell was broken.');
  await expect(desk.button('Settle')).toHaveCount(0);
});

test('Refresh brings the open claim up to date, and the queue shows severity and closed claims', async ({
  open,
  agent,
  newClaim,
}) => {
  const claim = await newClaim();
  const app = await open(agent, `/admin?claim=${claim.id}`, DESK);
  await app.sees('Medium, until an agent sets it');
  await agent.patch(`/api/agent/claims/${claim.id}`, { severity: 'high' });
  await app.tap('Refresh');
  await expect(app.role('radio', 'High · 2 h')).toBeChecked();
  await expect(entryOf(app, claim)).toContainText('High');

  await reject(agent, claim);
  await app.tap('Refresh');
  await app.sees('Outcome: rejected');
  await expect(entryOf(app, claim)).toHaveCount(0);
  await app.choose('Closed');
  await app.sees(/^Closed \w/);
  await app.scrollTo(entryOf(app, claim));
  await expect(entryOf(app, claim)).toContainText('Rejected');
});

test('an outcome asks first, and one that another agent got to first says so and keeps its text', async ({
  open,
  agent,
  newClaim,
}) => {
  const claim = await newClaim();
  const app = await open(agent, `/admin?claim=${claim.id}`, DESK);
  await app.fill({ Outcome: 'The repair is covered.' });
  await app.tap('Resolve');
  await app.sees('Resolve this claim?');
  await app.tap('Not now');
  expect(app.line.delivered(/outcome$/)).toEqual([]);

  await app.tap('Resolve');
  await reject(agent, claim);
  await app.tap('Yes, resolve');
  await app.sees('Outcome: rejected');
  await app.sees('This claim already has an outcome.');
  await app.sees('The repair is covered.');
});

test('typed text is kept on changing claim, and leaving it behind asks first', async ({
  open,
  agent,
  newClaim,
}) => {
  const claims = [await newClaim(), await newClaim()];
  for (const { id } of claims)
    await agent.patch(`/api/agent/claims/${id}`, { severity: 'high' });
  const app = await open(agent, `/admin?claim=${claims[0].id}`, DESK);
  await app.fill({ Reply: 'Please send a photo.', Outcome: 'Covered.' });
  await app.follow(claims[1].title);
  await expect(app.field('Reply')).toHaveValue('');
  await app.follow(claims[0].title);
  await expect(app.field('Reply')).toHaveValue('Please send a photo.');
  await app.tap('Send reply');
  await expect(app.field('Reply')).toHaveValue('');
  await expect(app.field('Outcome')).toHaveValue('Covered.');
  await app.tap('Back');
  await app.sees('Discard your changes?');
});

test('the console lists payments that are stuck', async ({ open, agent }) => {
  const stuck = {
    id: randomUUID(),
    bookingId: randomUUID(),
    title: 'Cordless drill',
    kind: 'refund',
    amount: 6900,
    paymentIntentId: 'local_1',
    failures: 8,
    createdAt: new Date(),
    retryAt: new Date(),
  };
  const app = await open(agent, '/admin?queue=payments', {
    prepare: (page) =>
      page.route('**/stuck-payments', (route) =>
        route.fulfill({ json: { items: [stuck], nextCursor: null } }),
      ),
  });
  await expect(app.role('radio', 'Payments · 1')).toBeChecked();
  await app.sees('Refund of $69.00');
  await app.sees('local_1');
});
