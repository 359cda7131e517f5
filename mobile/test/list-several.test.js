import { REFUSALS } from '@nearlend/rules/refusals';
import { writeIdOf } from '@nearlend/rules/write-ids';
import { USER } from './support/fake-server';
import { phone } from './support/photo-modules';
import { launch, newPhone } from './support/relaunch';

jest.useFakeTimers();
beforeEach(newPhone);

const shots = (count) =>
  Array(count).fill({ name: 'IMG_1.HEIC', width: 4000, height: 3000 });

async function openBatch(count, routes) {
  const app = await launch(routes);
  await app.press('My items');
  await app.press('List several');
  phone.choice = shots(count);
  await app.press(/from the gallery/);
  return app;
}

async function fillRow(app, number, title, price) {
  await app.type(`Title of item ${number}`, title);
  await app.type(`Price of item ${number}`, price);
}

test('photos become rows that share their days, and a row with no price stays a draft', async () => {
  const app = await openBatch(3);
  expect(phone.pickersOpened).toMatchObject([{ selectionLimit: 40 }]);
  phone.choice = shots(1);
  await app.press(/with the camera/);
  await app.press('Join item 2 to the one above');
  await fillRow(app, 1, 'Sample tent', '12');
  await fillRow(app, 2, 'Sample stove', '');
  await fillRow(app, 3, 'Sample lamp', '2,50');
  await app.press('Weekends only');
  await app.press('Publish all');

  const shared = {
    category: 'outdoor',
    handoverDays: [6, 7],
    lat: USER.homeLat,
  };
  expect(app.bodiesOf('POST /items')).toMatchObject([
    { title: 'Sample tent', price: 1200, photoUrls: { length: 2 }, ...shared },
    { title: 'Sample lamp', price: 250, photoUrls: { length: 1 }, ...shared },
  ]);
  app.sees('Published 2 items. 1 draft left.');
  app.sees('Enter a price.');
});

test('the Next key goes from a title to its price, and on to the next title', async () => {
  const app = await openBatch(2);
  const { focus } = require('react-native').TextInput.prototype;
  const box = (label) => app.screen.getAllByLabelText(label).at(-1);
  const walk = [
    'Title of item 1',
    'Price of item 1',
    'Title of item 2',
    'Price of item 2',
  ];
  for (const [step, label] of walk.slice(0, -1).entries()) {
    await app.settle(() => box(label).props.onSubmitEditing());
    expect(focus.mock.contexts.at(-1).props['aria-label']).toBe(walk[step + 1]);
  }
  expect(walk.map((label) => box(label).props.returnKeyType)).toEqual([
    'next',
    'next',
    'next',
    'done',
  ]);
});

test('forty large photos hold no more pixels at once than two', async () => {
  await openBatch(2);
  const withTwo = phone.mostPixelsHeld;
  newPhone();
  const app = await openBatch(40);
  expect(app.callsTo('POST /media')).toHaveLength(40);
  expect([phone.mostPixelsHeld, phone.pixelsHeld]).toEqual([withTwo, 0]);
});

test('a batch that the system ends part way publishes the rest at the next launch, and nothing twice', async () => {
  const made = [];
  const routes = {
    'POST /items': ({ data, headers }) => {
      const key = headers['Idempotency-Key'];
      const id = writeIdOf({
        memberId: USER.id,
        method: 'POST',
        path: '/api/items',
        key,
      });
      const item = {
        ...JSON.parse(data),
        id,
        ownerId: USER.id,
        status: 'active',
      };
      made.push(item);
      routes[`GET /items/${id}`] = item;
      return made.length <= 4 ? new Promise(() => {}) : item;
    },
  };
  let app = await openBatch(6, routes);
  const titles = [1, 2, 3, 4, 5, 6].map((number) => `Sample chair ${number}`);
  for (const [index, title] of titles.entries())
    await fillRow(app, index + 1, title, '2');
  await app.press('Publish all');
  app.sees('0 of 6 published');
  expect(made).toHaveLength(4);

  app = await launch({ ...routes, 'GET /items/*': REFUSALS.NOT_FOUND });
  app.sees('Published 6 items.');
  expect(made.map(({ title }) => title).sort()).toEqual(titles);
});
