import { DAY, HOUR } from '@nearlend/rules/time';
import {
  act,
  LONDON,
  newEmail,
  newMember,
  publish,
  rental,
  request,
} from '../testing/factories.js';
import { expect, profileAt, test } from './support/fixtures.js';
import {
  dayAhead,
  nextMonth,
  OFFLINE_READY,
  ownItems,
  shellIsCached,
} from './support/helpers.js';

const after = (instant, offset) =>
  new Date(new Date(instant).getTime() + offset);

test('1. Empty feed', async ({ open, server }) => {
  const app = await open(server, '/', { position: LONDON });
  await app.signUp(newEmail(), 'Sample member');
  await app.tap('Continue');
  await app.sees('No items within 25 km yet');
  await app.tap('Widen to 50 km');
  await app.sees('No items within 50 km yet');
});

test('2. Upload without payouts', async ({ open, borrower }) => {
  const app = await open(borrower, '/upload');
  await app.addPhotos(['tall.jpg']);
  await app.fill({ Title: 'Cordless drill', Price: '12' });
  await app.tap('Publish');
  await app.sees('Set up payouts first');
  expect(await ownItems(borrower)).toEqual([]);

  await app.setUpPayouts();
  await expect(app.field('Title')).toHaveValue('Cordless drill');
  await app.uploaded(1);
  await app.tap('Publish');
  await expect(app.menuOf('Cordless drill')).toBeVisible();
});

test('3. Total calculation', async ({ open, lender, borrower }) => {
  const item = await publish(lender, { price: 2000 });
  const app = await open(borrower, `/items/${item.id}`);
  await app.tap('Request');
  await app.fillRequest({
    start: `${dayAhead(2)}T10:00`,
    end: `${dayAhead(5)}T10:00`,
  });
  const lines =
    /Subtotal: 3 days at \$20\$60\.00Service fee \(10%\)\$6\.00Insurance \(5%\)\$3\.00Total\$69\.00/;
  await app.sees(lines);
  await app.tap(/^Send request/);
  await app.sees('The card is authorized');
  await app.sees(lines);
  expect(await borrower.getAll('/api/bookings')).toMatchObject([
    { subtotal: 6000, serviceFee: 600, insuranceFee: 300, total: 6900 },
  ]);
});

test('4. Overlap', async ({ open, server, lender, borrower }) => {
  const item = await publish(lender);
  const day = (number) => `${nextMonth(10 + number)}T10:00`;
  await act(
    lender,
    await request(await newMember(server), item, {
      start: `${day(1)}Z`,
      end: `${day(3)}Z`,
    }),
    'approve',
  );

  const app = await open(borrower, `/items/${item.id}/request`);
  await app.fillRequest({ start: day(2), end: day(4) });
  await app.sees(/^Taken: /);
  const [refusal] = await Promise.all([
    app.page.waitForResponse('**/api/bookings'),
    app.tap(/^Send request/),
  ]);
  expect(await refusal.json()).toMatchObject({ message: 'Dates unavailable' });
  await expect(app.text('Dates unavailable').last()).toBeInViewport();
  expect(await borrower.getAll('/api/bookings')).toEqual([]);
});

test('5. Approve', async ({ open, lender, borrower }) => {
  const { booking } = await rental({ lender, borrower }, 'requested');
  const apps = [
    await open(lender, `/bookings/${booking.id}`),
    await open(borrower, `/bookings/${booking.id}`),
  ];
  await expect(apps[1].button('Chat')).toBeDisabled();
  await apps[0].tap('Approve');
  for (const app of apps) {
    await app.sees(/^Approved$/);
    await app.sees('The card has been charged');
    await app.tap('Chat');
    await expect(app.field('Message')).toBeEditable();
  }
});

test('6. Expiry', async ({ open, server, lender, borrower }) => {
  const { booking } = await rental({ lender, borrower }, 'requested');
  await server.clock.moveTo(after(booking.createdAt, DAY));
  const app = await open(borrower, '/bookings');
  await app.follow('Expired');
  await app.sees('The card hold was released');
});

test('7. Late cancel', async ({ open, lender, borrower }) => {
  const { booking } = await rental({ lender, borrower }, 'approved', {
    request: { startsIn: 12 * HOUR },
  });
  const app = await open(borrower, `/bookings/${booking.id}`);
  await app.tap('Cancel booking');
  await app.sees('You get $34.50 of $69.00 back');
  await app.tap('Yes, cancel');
  await app.sees('Refunded$34.50');
});

test('8. Early not-returned claim', async ({
  open,
  server,
  lender,
  borrower,
}) => {
  const { booking } = await rental({ lender, borrower }, 'active');
  await server.clock.moveTo(after(booking.end, 2 * HOUR));
  const app = await open(lender, `/bookings/${booking.id}`);
  await app.tap('File a claim');
  await app.sees('within 2 to 48 hours.');
  await expect(app.role('radio', /Not returned Possible from/)).toBeDisabled();
  await expect(app.role('radio', /Damaged/)).toBeEnabled();
});

test('9. High severity', async ({ open, lender, borrower, agent }) => {
  const { booking } = await rental({ lender, borrower }, 'active', {
    item: { title: 'Urgent ladder' },
  });
  const claim = await lender.post(`/api/bookings/${booking.id}/claims`, {
    type: 'damaged',
    description: 'A rung is bent.',
  });
  const app = await open(agent, '/profile');
  await app.tap(/^Admin console/);
  await app.follow('Urgent ladder');
  await app.choose(/^High/);
  await app.sees('SeverityHigh');
  const dueBy = after(claim.filedAt, 2 * HOUR);
  expect((await lender.get(`/api/claims/${claim.id}`)).dueBy).toBe(
    dueBy.toISOString(),
  );
  await app.sees(
    new RegExp(
      `Response due by.*${dueBy.getUTCHours() % 12 || 12}:${dueBy.toISOString().slice(14, 16)}`,
    ),
  );
});

test('10. Single review', async ({ open, place, lender, borrower }) => {
  const { booking } = await rental({ lender, borrower }, 'completed', {
    item: place,
  });
  const app = await open(borrower, `/bookings/${booking.id}`);
  await app.tap('Leave a review');
  await app.choose('4 stars');
  await app.tap('Post review');
  await app.sees('Your review is posted');
  await expect(app.button('Leave a review')).toHaveCount(0);

  await app.page.goto(`/bookings/${booking.id}/review`);
  await app.choose('1 star');
  await app.tap('Post review');
  await app.sees('You have already reviewed this booking');
  await app.page.goto('/');
  await expect(app.cards).toContainText('4.0 (1)');
});

test('11. Offline', async ({ open, lender, borrower }) => {
  const { booking } = await rental({ lender, borrower }, 'requested');
  const app = await open(lender, '/', OFFLINE_READY);
  await Promise.all([shellIsCached(app.page), app.stored(booking.id)]);
  await app.page.context().setOffline(true);
  await app.page.reload();

  await app.goTo('Bookings');
  await app.choose('Lending');
  await app.sees(/^Offline$/);
  await app.follow('Cordless drill');
  await expect(app.button('Approve')).toBeDisabled();
  await app.sees('Reconnect to continue');
  await app.page.context().setOffline(false);
  await expect(app.button('Approve')).toBeEnabled();
});

test('12. Profile photo', async ({ open, server, place, lender }) => {
  const item = await publish(lender, place);
  const app = await open(lender, '/profile');
  await app.tap('Change your photo');
  await app.addPhotos(['geotagged.jpg']);
  await app.tap('Save');
  await app.sees('Member since');

  const neighbour = await open(
    await newMember(server, profileAt('Sample neighbour', place)),
    `/items/${item.id}`,
  );
  const photo = neighbour.role('img', 'Photo of Sample lender');
  await expect(photo).toHaveAttribute(
    'src',
    server.url + (await lender.get('/api/me')).photoUrl,
  );
  await neighbour.imageLoads(photo);
});
