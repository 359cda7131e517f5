import { REFUSALS } from '@nearlend/rules/refusals';
import { writeIdOf } from '@nearlend/rules/write-ids';
import FIRST_WITH_EDIT from './fixtures/0.1.0-device-with-edit.json';
import FIRST from './fixtures/0.1.0-device.json';
import SECOND from './fixtures/0.2.0-device.json';
import { launch, phoneWith, stored } from './support/relaunch';

// The fixtures' blocked days are still ahead when the fake clock starts.
jest.useFakeTimers();

/** `published` is what the server has made of the new listing's request id. */
async function launchOver(
  { rows, item },
  { published = REFUSALS.NOT_FOUND, profile } = {},
) {
  const user = stored(rows, 'session', 'user');
  const id = writeIdOf({
    memberId: user.id,
    method: 'POST',
    path: '/api/items',
    key: stored(rows, 'drafts', 'byName')[`${user.id}/new`].requestId,
  });
  phoneWith(rows);
  const app = await launch({
    'GET /me': { ...user, ...profile },
    [`GET /items/${id}`]: { id, ...published },
    [`GET /items/${item?.id}`]: { ...item, timeZone: 'UTC' },
    [`PATCH /items/${item?.id}`]: item,
  });
  await app.press('My items');
  return app;
}

test('a new listing stored by the first release is published whole', async () => {
  const app = await launchOver(
    { rows: FIRST },
    { profile: { homeLat: 1, homeLng: 2 } },
  );
  await app.press('Continue your draft');
  await app.press('Publish');
  expect(app.bodiesOf('POST /items')).toMatchObject([
    {
      title: 'Sample tent',
      category: 'outdoor',
      price: 1800,
      priceUnit: 'day',
      description: 'Sleeps four.',
      photoUrls: ['/media/292dea7f-a016-4e07-8d74-4e25c8a239ed.jpg'],
      lat: 1,
      lng: 2,
    },
  ]);
});

test.each([
  ['0.1.0', FIRST_WITH_EDIT],
  ['0.2.0', SECOND],
])(
  'an edit, a new listing and a last pin stored by %s open whole',
  async (release, fixture) => {
    const { rows, item } = fixture;
    const [tentPhoto, addedPhoto] = Object.values(
      stored(rows, 'photos', 'kept'),
    );
    const [{ lat, lng }] = Object.values(stored(rows, 'drafts', 'lastPins'));
    const app = await launchOver(fixture);

    await app.press('Continue your edit');
    app.sees(
      'Unsaved changes: photos, title, price, description, blocked days.',
    );
    await app.press('Save');
    expect(app.bodiesOf(`PATCH /items/${item.id}`)).toMatchObject([
      {
        title: 'Sample steps',
        price: 750,
        description: 'Five treads.',
        photoUrls: [...item.photoUrls, addedPhoto.url],
        blockedPeriods: [
          ...item.blockedPeriods,
          {
            start: '2027-02-12T00:00:00.000Z',
            end: '2027-02-13T00:00:00.000Z',
          },
        ],
      },
    ]);

    await app.press('Continue your draft');
    await app.press('Publish');
    expect(app.bodiesOf('POST /items')).toMatchObject([
      {
        title: 'Sample tent',
        price: 1200,
        photoUrls: [tentPhoto.url],
        blockedPeriods: [{ start: new Date(2027, 1, 5).toISOString() }],
        lat,
        lng,
      },
    ]);
    app.seesNo(/^Continue your/);
  },
);

test('a first-release draft that was reworked after a lost answer leaves its item alone, and a far home drops its last pin', async () => {
  const app = await launchOver(FIRST_WITH_EDIT, {
    published: { ...FIRST_WITH_EDIT.item, id: 'kayak', title: 'Sample kayak' },
    profile: { homeLat: 12.5 },
  });
  await app.press('Continue your draft');
  app.sees(/^“Sample kayak” was published from this draft/);
  await app.press('Publish');
  expect(app.bodiesOf('POST /items')).toMatchObject([
    { title: 'Sample tent', lat: 12.5 },
  ]);
  expect(FIRST_WITH_EDIT.rows['persist:drafts']).not.toContain(
    app.callsTo('POST /items')[0].headers['Idempotency-Key'],
  );
});
