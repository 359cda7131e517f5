import { Dimensions, Platform } from 'react-native';
import { USER } from './support/fake-server';
import { launch, newPhone } from './support/relaunch';

jest.useFakeTimers();
beforeEach(newPhone);

const page = (items, more) => ({ items, nextCursor: null, ...more });
const CARD = {
  id: 'kayak',
  title: 'Sample kayak',
  category: 'water',
  price: 900,
  priceUnit: 'day',
  ratingCount: 0,
  distanceKm: 3.2,
  saved: false,
  match: 'full',
};
const ITEM = {
  ...CARD,
  status: 'active',
  ownerId: 'other',
  owner: { ...USER, id: 'other' },
  photos: [],
  unavailablePeriods: [],
};

const start = (routes) =>
  launch({ 'GET /items': page([CARD]), 'GET /items/kayak': ITEM, ...routes });
const visit = (app, ...screen) =>
  app.settle(() =>
    require('../src/services/navigator').navigator.navigate(...screen),
  );

test('the map asks for what it shows, waits after a drag, and opens a pin’s card', async () => {
  const spot = {
    lat: 51.51,
    lng: -0.11,
    count: 1,
    price: 900,
    priceUnit: 'day',
  };
  const cluster = { lat: 51.49, lng: -0.09, count: 1200, price: null };
  const app = await start({
    'GET /map': { count: 1201, pins: [spot, cluster] },
  });
  require('expo-constants').default.executionEnvironment = 'storeClient';
  await app.press('Water');
  await app.press('Map');
  const map = () => app.screen.getByTestId('map').props;
  const restsAt = (latitude) =>
    app.settle(() =>
      map().onRegionChangeComplete({
        latitude,
        longitude: 0,
        latitudeDelta: 0.5,
        longitudeDelta: 0.25,
      }),
    );
  const boxesAsked = () => app.callsTo('GET /map').map(({ params }) => params);

  await restsAt(51);
  expect(boxesAsked()).toEqual([
    {
      south: 50.75,
      north: 51.25,
      west: -0.125,
      east: 0.125,
      category: 'water',
    },
  ]);
  app.sees('1k+');
  await app.settle(() => map().onTouchStart());
  await restsAt(52);
  expect(boxesAsked()).toHaveLength(1);
  await app.press('Search this area');
  expect(boxesAsked()[1].south).toBe(51.75);

  await app.press(/9 per day$/);
  expect(app.callsTo('GET /items').at(-1).params).toMatchObject({
    lat: spot.lat,
    radius: 0.02,
    category: 'water',
  });
  app.sees('1.3 km');
  await app.press('1200 items. Zoom in');
  await restsAt(51.5);
  expect(boxesAsked()).toHaveLength(3);
  app.seesNo('1.3 km');
});

test('an Android build with no map key leads back to the list', async () => {
  const app = await start();
  const constants = require('expo-constants').default;
  Object.assign(constants, {
    executionEnvironment: 'standalone',
    expoConfig: { extra: {} },
  });
  await app.press('Map');
  expect(app.has('Back to the list')).toBe(Platform.OS === 'android');
});

test('a saved item, two columns and miles are still there at the next launch, with no server', async () => {
  const size = { ...Dimensions.get('window'), width: 390, fontScale: 1 };
  const onPhone = (app) =>
    app.settle(() =>
      require('react-native').Dimensions.set({ window: size, screen: size }),
    );
  let app = await start({
    'PUT /me/saved-items/kayak': { id: 'kayak', saved: true },
    'GET /me/saved-items': page([{ ...CARD, saved: true, status: 'paused' }]),
  });
  await onPhone(app);
  for (const label of [
    'Save Sample kayak',
    'Show two columns',
    'Profile',
    'Miles',
  ])
    await app.press(label);

  const never = () => new Promise(() => {});
  app = await launch({ 'GET /items': never, 'GET /me/saved-items': never });
  await onPhone(app);
  app.sees('2.0 mi');
  expect(app.has('Show one column')).toBe(true);
  expect(
    app.screen.getByRole('checkbox', {
      name: 'Save Sample kayak',
      checked: true,
    }),
  ).toBeTruthy();
  await app.press('Saved');
  app.sees('Not taking requests for now');
});

test('Search counts, gives the total for its dates, and is kept without them', async () => {
  const app = await start({ 'POST /me/alerts': {} });
  await visit(app, 'Search', {
    q: 'kayak',
    from: '2027-01-14',
    to: '2027-01-16',
  });
  app.sees('1 match');
  app.sees(/20\.70 total for 2 days$/);
  await app.press('Tell me when one appears');
  expect(app.bodiesOf('POST /me/alerts')).toMatchObject([
    { q: 'kayak', radius: 25 },
  ]);
  expect(Object.keys(app.bodiesOf('POST /me/alerts')[0]).sort()).toEqual([
    'lat',
    'lng',
    'q',
    'radius',
  ]);
});

test('an alert’s notice opens the item, which leads to similar ones, the insurance and its lender', async () => {
  const notice = {
    id: 'n',
    body: 'New nearby',
    itemId: 'kayak',
    seen: true,
    createdAt: '2027-01-07T10:00Z',
  };
  const app = await start({
    'GET /notices': page([notice], { unseen: 0 }),
    'GET /items/kayak/similar': {
      items: [{ ...CARD, id: 'canoe', title: 'Sample canoe' }],
    },
    'GET /users/other': { ...ITEM.owner, ratingCount: 1, ratingAvg: 4 },
    'GET /users/other/reviews': page([
      {
        id: 'r',
        author: USER,
        stars: 4,
        comment: 'On time.',
        createdAt: notice.createdAt,
      },
    ]),
  });
  await visit(app, 'Notices');
  await app.press('New nearby');
  for (const text of ['Sample canoe', 'Every day is free.', 'No reviews yet'])
    app.sees(text);
  await app.press('Insured for both of you');
  app.sees('How to file one');
  await app.press('Close');
  await app.press('Sample lender');
  app.sees('On time.');
});

test('an empty feed says what is wanted, and a tap starts that listing', async () => {
  const wish = { thing: 'tile cutter', inWords: 'a tile cutter', people: 1 };
  const app = await launch({ 'GET /wanted': { items: [wish] } });
  await app.press('1 person near you wants a tile cutter');
  expect(app.screen.getAllByLabelText('Title').at(-1).props.value).toBe(
    'Tile cutter',
  );
});

test('the demo’s Welcome signs in with one tap', async () => {
  const account = { email: 'lender@example.com', password: 'sample-password' };
  const app = await launch(
    {
      'GET /installation': {
        currency: 'USD',
        demo: true,
        sampleSignIns: [{ name: 'lender', ...account }],
      },
    },
    { signsIn: false },
  );
  await app.press('Try as the lender');
  expect(app.bodiesOf('POST /sessions')).toEqual([account]);
});
