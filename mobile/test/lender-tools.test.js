import { periodOfDays } from '@nearlend/rules/days';
import { USER } from './support/fake-server';
import { phone } from './support/photo-modules';
import { launch, newPhone } from './support/relaunch';

// The clock starts on Thursday 7 January.
jest.useFakeTimers();
beforeEach(newPhone);

jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));

const day = (number) => `2027-01-${String(number).padStart(2, '0')}`;
const days = (first, last) => periodOfDays(day(first), day(last));
const named = (number) =>
  new RegExp(`^(January ${number},|${number} January) 2027`);
const page = (items, more) => ({ items, nextCursor: null, ...more });

const ITEM = {
  id: 'tent',
  mine: true,
  ownerId: USER.id,
  owner: USER,
  title: 'Sample tent',
  category: 'outdoor',
  price: 1250,
  priceUnit: 'day',
  status: 'active',
  lat: 51.5,
  lng: -0.1,
  description: '',
  meetupPref: '',
  ratingCount: 0,
  photoUrls: ['/media/a.jpg'],
  photos: [{ url: '/media/a.jpg' }],
  blockedPeriods: [],
  unavailablePeriods: [],
};
const REQUEST = {
  id: 'request',
  title: 'Sample tent',
  status: 'requested',
  party: 'lender',
  borrower: { displayName: 'Sample borrower' },
  subtotal: 1250,
  payment: {},
  createdAt: '2027-01-07T11:00Z',
  ...days(10, 11),
};

async function openMyItems(routes, item = ITEM) {
  const app = await launch({
    'GET /me/items': page([item]),
    'GET /items/tent': item,
    'PATCH /items/tent': item,
    ...routes,
  });
  await app.press('My items');
  return app;
}

async function fromMenu(app, action) {
  await app.press('Actions for Sample tent');
  await app.press(action);
}

test('rows say how their items stand, and several are paused at once', async () => {
  const withBooking = (id, status, period, notBackYet) => ({
    ...ITEM,
    id,
    title: id,
    bookings: [{ id, status, ...period, notBackYet }],
  });
  const app = await openMyItems({
    'GET /me/items': page([
      withBooking('Saw', 'requested', days(13, 14)),
      withBooking('Kayak', 'active', days(6, 10)),
      withBooking('Bike', 'approved', days(20, 21)),
      withBooking('Drill', 'return_pending', days(1, 1), true),
      { ...ITEM, status: 'paused' },
    ]),
  });
  for (const state of [
    'Request waiting: Saw',
    /^Out until Monday.*: Kayak$/,
    /^Next booking Wed.*20.*: Bike$/,
    'Not back yet: Drill',
    'Paused: Sample tent',
  ])
    expect([state, app.has(state)]).toEqual([state, true]);

  await app.type('Search my items', 'a');
  await app.press('On loan');
  expect(app.callsTo('GET /me/items').at(-1).params).toEqual({
    q: 'a',
    status: 'out',
  });
  for (const label of ['Select', 'Saw', 'Bike', 'Pause'])
    await app.press(label);
  expect(app.bodiesOf('PATCH /me/items')).toEqual([
    { ids: ['Saw', 'Bike'], status: 'paused' },
  ]);
});

test('an edit sends a range, weekdays and details, with the zone that they need', async () => {
  const app = await openMyItems();
  await fromMenu(app, 'Edit');
  for (const label of [
    /^Blocked days/,
    named(12),
    named(8),
    'Done',
    'Weekdays only',
    'More details',
    'Good',
  ])
    await app.press(label);
  await app.type('Replacement value', '300');
  await app.type('Pickup note', 'Side gate');
  await app.press('Save');
  expect(app.bodiesOf('PATCH /items/tent')).toEqual([
    {
      blockedPeriods: [days(8, 12)],
      handoverDays: [1, 2, 3, 4, 5],
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      condition: 'good',
      worth: 30_000,
      pickupNote: 'Side gate',
    },
  ]);
});

test('a duplicate needs no upload, and List another remembers its meetup time beside a second draft', async () => {
  const app = await openMyItems({}, { ...ITEM, meetupPref: 'Evenings' });
  await app.press('Upload item');
  await app.type('Title', 'Sample stove');
  await app.press('Close');
  await fromMenu(app, 'Duplicate');
  await app.press('Publish');
  expect(app.bodiesOf('POST /items')).toMatchObject([
    { title: ITEM.title, photoUrls: ITEM.photoUrls },
  ]);
  expect(app.callsTo('POST /media')).toEqual([]);
  app.sees('Needs a photo and a price.');
  await app.press('List another');
  const typedIn = (label) =>
    app.screen.getAllByLabelText(label).at(-1).props.value;
  expect([typedIn('Title'), typedIn('Preferred meetup time')]).toEqual([
    '',
    'Evenings',
  ]);
});

test('Away saves its days and shows a clash, and the Bookings tab opens on the request', async () => {
  const app = await openMyItems({
    'GET /bookings': ({ params }) =>
      page(params.side === 'borrowing' ? [] : [REQUEST]),
    'PATCH /me': USER,
  });
  for (const label of ['Away', named(8), named(21)]) await app.press(label);
  app.sees('1 booking on these days');
  await app.press('Save');
  expect(app.bodiesOf('PATCH /me')).toEqual([{ awayPeriods: [days(8, 21)] }]);
  await app.press('Bookings, 1 to answer');
  app.sees('To Sample borrower');
});

test('Earnings shows its totals, months and items', async () => {
  const totals = { paid: 5700, upcoming: 1900 };
  const app = await openMyItems({
    'GET /me/earnings': page(
      [{ id: 'kayak', title: 'Sample kayak', ...totals }],
      {
        ...totals,
        months: [{ month: '2027-02', ...totals }],
      },
    ),
  });
  await app.press('Earnings');
  for (const text of [
    /57\.00$/,
    /19\.00 to come$/,
    'February 2027',
    'Sample kayak',
  ])
    app.sees(text);
});

test('a published photo is turned and cropped, and goes up in its place', async () => {
  const app = await openMyItems();
  const { mediaUri } = require('../src/api/http');
  phone.files.set(mediaUri('/media/a.jpg'), { width: 1600, height: 1200 });
  await fromMenu(app, 'Edit');
  for (const label of [
    /^Photo 1/,
    'Rotate or crop',
    'Rotate',
    'Crop to the card',
    'Done',
    'Save',
  ])
    await app.press(label);

  const [, file] = app.callsTo('POST /media')[0].data.getParts();
  expect(phone.files.get(file.uri)).toEqual({ width: 1200, height: 675 });
  expect(app.bodiesOf('PATCH /items/tent')).toEqual([
    { photoUrls: [expect.stringMatching(/\d\.jpg$/)] },
  ]);
  expect(phone.pixelsHeld).toBe(0);
});

test('the pickup note is copied with the spot', async () => {
  const app = await openMyItems(
    {},
    { ...ITEM, exactPin: true, pickupNote: 'Side gate' },
  );
  await app.press('Sample tent');
  await app.press('Copy the note and spot');
  expect(require('expo-clipboard').setStringAsync).toHaveBeenCalledWith(
    'Side gate\n51.50000, -0.10000',
  );
});
