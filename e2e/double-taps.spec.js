import { HOUR } from '@nearlend/rules/time';
import { publish, rental } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';
import { dayAhead } from './support/helpers.js';
import { doubleTap, doubleTapOnto } from './support/taps.js';

test('a double tap on Approve only approves', async ({
  open,
  lender,
  borrower,
}) => {
  const { booking } = await rental({ lender, borrower }, 'requested', {
    request: { startsIn: 3 * HOUR },
  });
  const app = await open(lender, `/bookings/${booking.id}`);
  await doubleTapOnto(app.button('Approve'), app.button('Confirm handover'));
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await app.tap(/^Chat/);
  await expect(app.field('Message')).toBeVisible();
  expect(app.line.delivered(/^POST .api.bookings/)).toHaveLength(1);
});

test('a double tap on Remove takes one photo', async ({ open, lender }) => {
  const app = await open(lender, '/upload');
  await app.addPhotos(['clear.png', 'tall.jpg', 'mirrored.jpg']);
  await app.uploaded(3);
  await doubleTap(app.button('Remove photo 1'));
  await app.sees('2 of 8');
  await app.tap('Remove photo 1');
  await app.sees('1 of 8');
});

test('a double tap leaves an item paused, and a question open', async ({
  open,
  lender,
}) => {
  await publish(lender);
  const app = await open(lender, '/my-items');
  await doubleTapOnto(app.menuOf('Cordless drill'), app.button('Pause'));
  await doubleTapOnto(app.button('Pause'), app.button(/^Paused: /));
  await app.tap(/^Paused: /);
  await doubleTap(app.button('Delete'), 200);
  await app.tap('Keep it');
  await expect(app.button(/^Paused: /)).toBeVisible();
  expect(app.line.delivered(/^(PATCH|DELETE)/)).toHaveLength(1);
});

test('a question that opens under the finger is not answered by it', async ({
  open,
  borrower,
}) => {
  // On a screen this tall the second tap lands on the backdrop, which means no.
  const app = await open(borrower, '/profile', {
    viewport: { width: 390, height: 1100 },
  });
  await doubleTap(app.button('Sign out'), 300);
  await expect(app.role('dialog', 'Sign out?')).toBeVisible();
});

test('a double tap on Back goes back one screen', async ({
  open,
  lender,
  borrower,
}) => {
  const { booking } = await rental({ lender, borrower }, 'approved');
  const app = await open(lender, `/bookings/${booking.id}`);
  await app.tap(/^Chat/);
  await expect(app.field('Message')).toBeVisible();
  await doubleTap(app.button('Back'), 300);
  await expect(app.role('heading', 'Booking')).toBeVisible();
});

test('quick taps on a control that stays what it is all count', async ({
  open,
  place,
  lender,
  borrower,
}) => {
  const item = await publish(lender, place);
  const app = await open(borrower, `/items/${item.id}/request`);
  await doubleTap(app.button('Next month'), 100);
  // The form opens on tomorrow, which may be in the next month.
  const first = new Date(dayAhead(1));
  await app.sees(
    new Date(
      first.getUTCFullYear(),
      first.getUTCMonth() + 2,
    ).toLocaleDateString('en-US', { month: 'long', year: 'numeric' }),
  );
});
