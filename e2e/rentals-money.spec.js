import { REFUSALS } from '@nearlend/rules/refusals';
import { DAY, HOUR } from '@nearlend/rules/time';
import {
  act,
  newMember,
  publish,
  rental,
  request,
} from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';

const pathOf = ({ id }) => `/bookings/${id}`;
const SOON = { request: { startsIn: 12 * HOUR } };

/** Lays `change(booking)` over the server's answers about a booking, until the returned function is called. */
async function disguise(page, { id }, change) {
  const url = `**/api/bookings/${id}`;
  await page.route(url, async (route) => {
    const booking = await (await route.fetch()).json();
    await route.fulfill({ json: { ...booking, ...change(booking) } });
  });
  return () => page.unroute(url);
}

test('a lender sees their own share, and that their late cancel gives all back', async ({
  open,
  lender,
  borrower,
}) => {
  await rental({ lender, borrower }, 'approved', SOON);
  const app = await open(lender, '/bookings?side=lending');
  await app.sees('$57.00');
  await app.seesNo('$69.00');
  await app.follow('Cordless drill');
  await app.sees(/Lending fee \(5%\)-\$3.00/);
  await app.tap('Cancel booking');
  await app.sees('The borrower gets $69.00 of $69.00 back.');
  await app.tap('Yes, cancel');
  await app.sees('refunded in full');
});

test('a cancel is priced by the server’s clock', async ({
  open,
  lender,
  borrower,
}) => {
  const { booking } = await rental({ lender, borrower }, 'approved', {
    request: { startsIn: 25 * HOUR },
  });
  const app = await open(borrower, pathOf(booking), {
    prepare: (page) => page.clock.setSystemTime(Date.now() + 2 * HOUR),
  });
  await app.tap('Cancel booking');
  await app.sees('You get $69.00 of $69.00 back.');
});

test('the handover asks first, and a borrower who has confirmed is not told to again', async ({
  open,
  lender,
  borrower,
}) => {
  const { booking } = await rental({ lender, borrower }, 'approved', SOON);
  const app = await open(borrower, pathOf(booking));
  await app.tap('Confirm handover');
  await app.sees('Do you have the item?');
  await app.tap('Not now');
  expect(app.line.delivered(/handover$/)).toEqual([]);

  await app.tap('Confirm handover');
  app.line.hold(/^GET .api.bookings/);
  await app.tap('Yes, I have it');
  await app.sees('You have confirmed the handover. Due back on');
  await app.seesNo('Confirm the handover when');
  await expect(app.button('Cancel booking')).toBeDisabled();
});

test('after a failed charge the borrower sends another card, and the lender’s error goes', async ({
  open,
  lender,
  borrower,
}) => {
  const { booking } = await rental({ lender, borrower }, 'requested', {
    request: { paymentMethod: 'card_capture_fails' },
  });
  const [lending, borrowing] = [
    await open(lender, pathOf(booking)),
    await open(borrower, pathOf(booking)),
  ];
  await lending.tap('Approve');
  await lending.sees('could not be charged. The borrower can send another');
  await borrowing.sees('Your card could not be charged. Send');

  await borrowing.choose('Is declined');
  await borrowing.tap('Send again · $69.00');
  await borrowing.sees('Your card was declined.');
  await borrowing.choose('Succeeds');
  await borrowing.seesNo('Your card was declined.');
  await borrowing.tap('Send again · $69.00');

  await lending.sees('Answer by');
  // Only the timeline still tells of it.
  await expect(lending.text('could not be charged')).toHaveText([
    'The card could not be charged',
  ]);
  await lending.tap('Approve');
  await borrowing.sees('The card has been charged.');
});

test('an approval that waits for the provider reads as pending on both sides', async ({
  open,
  lender,
  borrower,
}) => {
  const { booking } = await rental({ lender, borrower }, 'requested');
  const pending = () => ({ approvalPending: true });
  const lending = await open(lender, pathOf(booking));
  await expect(lending.button('Approve')).toBeVisible();
  await disguise(lending.page, booking, pending);
  await lending.page.route('**/approve', (route) =>
    route.fulfill({
      status: 503,
      json: {
        ...REFUSALS.APPROVAL_PENDING,
        code: 'payments_unavailable',
        ...pending(),
      },
    }),
  );
  await lending.tap('Approve');
  const borrowing = await open(borrower, pathOf(booking), {
    prepare: (page) => disguise(page, booking, pending),
  });
  for (const app of [lending, borrowing]) {
    await app.sees(/^Approval pending$/);
    await expect(app.button(/^(Approve|Deny|Cancel booking)$/)).toHaveCount(0);
  }
});

test('an open booking says that a refund is on its way, and then that it has moved', async ({
  open,
  lender,
  borrower,
}) => {
  const { booking } = await rental({ lender, borrower }, 'approved');
  const app = await open(borrower, pathOf(booking));
  await app.sees('The card has been charged.');
  await app.isListening();
  const moveMoney = await disguise(app.page, booking, () => ({
    payment: { ...booking.payment, pending: { refund: 6900 } },
  }));
  const tell = app.line.hold('PUSH payment');
  await act(lender, booking, 'cancel');
  await app.sees('A refund of $69.00 is on its way.');
  await moveMoney();
  tell();
  await app.sees('The charge was refunded in full.');
  await app.seesNo('on its way');
});

test('the lender and the next borrower see that an item is not back, and a claim pauses it', async ({
  open,
  server,
  lender,
  borrower,
}) => {
  const { item, booking } = await rental({ lender, borrower }, 'active');
  const neighbour = await newMember(server, {
    displayName: 'Sample neighbour',
  });
  const next = await act(
    lender,
    await request(neighbour, item, { startsIn: 8 * DAY }),
    'approve',
  );
  await server.clock.moveTo(Date.parse(booking.end) + 2 * DAY);

  const app = await open(lender, '/my-items');
  await expect(app.button(/^Not back yet: /)).toBeVisible();
  await app.goTo('Bookings');
  await app.choose('Lending');
  await expect(
    app.page.getByRole('link').filter({ hasText: 'To Sample borrower' }),
  ).toContainText('Not back yet');
  await (
    await open(neighbour, pathOf(next))
  ).sees('not back yet from an earlier rental');

  await app.follow('To Sample borrower');
  await app.tap('File a claim');
  await app.choose(/^Not returned/);
  await app.fill({ Description: 'No word from them.' });
  await app.tap('Send claim');
  await app.sees('Response due by');
  await app.tap('Back');
  await app.tap('Back');
  await app.goTo('My items');
  await expect(app.button(/^Paused: /)).toBeVisible();
});

test('a status group never loads above what has been read', async ({
  open,
  lender,
  borrower,
}) => {
  const item = await publish(lender);
  const book = (day) =>
    request(borrower, item, { startsIn: day * DAY, length: DAY });
  await book(2);
  for (let day = 3; day < 24; day += 1)
    await act(lender, await book(day), 'approve');

  const app = await open(borrower, '/bookings', {
    prepare: (page, line) => void line.hold(/bookings.*cursor=/),
  });
  await expect(app.role('heading', 'Requested')).toBeInViewport();
  await expect(app.role('heading', 'Approved')).toBeInViewport();
});
