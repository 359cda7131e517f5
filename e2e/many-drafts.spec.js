import { newLender, publish, upload } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';
import { ownItems } from './support/helpers.js';
import { fillBasics, publishForm } from './support/listing.js';
import { countTaps } from './support/taps.js';

test('My items lists many drafts, each to resume or discard', async ({
  open,
  lender,
}) => {
  const app = await open(lender, '/my-items');
  for (const title of ['Tent', 'Kayak', 'Ladder', 'Projector']) {
    await app.tap('Upload item');
    await expect(app.field('Title')).toHaveValue('');
    await app.addPhotos(['small.png']);
    await app.fill({ Title: title });
    await app.uploaded(1);
    await app.tap('Close');
  }
  await app.sees('Needs a price.');
  await app.tap('Show all 4 drafts');
  await app.tap('Discard Tent');
  await app.tap('Discard');
  await expect.poll(() => app.keptPhotoCount()).toBe(3);

  await app.tap(/^Continue your draft Ladder/);
  await app.fill({ Price: '123' });
  await app.stored('123', 'persist:drafts');
  await app.page.reload();
  await expect(app.field('Title')).toHaveValue('Ladder');
  expect(await publishForm(app, lender)).toMatchObject({
    title: 'Ladder',
    price: 12_300,
  });
  await expect(app.button(/^Continue your draft/)).toHaveText([
    /Projector/,
    /Kayak/,
  ]);
});

test('one more like this one takes three taps and no upload', async ({
  open,
  lender,
}) => {
  const { url } = await upload(lender);
  const { id, createdAt, ...original } = await publish(lender, {
    title: 'Folding chair',
    photoUrls: [url, (await upload(lender)).url],
    price: 250,
    description: 'Green.',
    meetupPref: 'Evenings',
    handoverDays: [1, 3],
    timeZone: 'UTC',
    condition: 'like_new',
    worth: 1_500_050,
    pickupNote: 'Side gate',
  });
  const app = await open(lender, '/my-items');
  const taps = await countTaps(app);
  await app.onItem('Folding chair', 'Duplicate');
  const copy = await publishForm(app, lender);
  expect(await taps()).toBe(3);
  expect(copy).toMatchObject(original);
  expect([copy.id === id, copy.createdAt > createdAt]).toEqual([false, true]);
  expect(app.line.delivered('POST /api/media')).toEqual([]);
});

test('List another opens a blank form with the last meetup time, which can be cleared', async ({
  open,
  lender,
}) => {
  const app = await open(lender, '/upload');
  const meetup = app.field('Preferred meetup time');
  await fillBasics(app);
  await meetup.fill('After 7 pm');
  await publishForm(app, lender);
  await app.tap('List another');
  await expect(app.field('Title')).toHaveValue('');
  await expect(meetup).toHaveValue('After 7 pm');
  await app.seesNo('Draft saved');
  await fillBasics(app, 'Sea kayak');
  await app.tap('Publish');
  await app.tap('List another');
  await meetup.fill('');
  await expect(meetup).toHaveValue('');
  expect(await ownItems(lender)).toMatchObject([
    { title: 'Sea kayak', meetupPref: 'After 7 pm' },
    {},
  ]);
});

for (const [accuracy, isPinned] of [
  [20, true],
  [900, false],
])
  test(`with no home area, one tap ${isPinned ? 'takes' : 'does not take'} a position good to ${accuracy} m`, async ({
    open,
    server,
    place,
  }) => {
    const lender = await newLender(server, { displayName: 'Sample lender' });
    const app = await open(lender, '/upload', {
      position: place,
      geolocation: { latitude: place.lat, longitude: place.lng, accuracy },
    });
    await fillBasics(app);
    await app.tap('Publish');
    await expect(app.button('It is here, where I am')).toBeInViewport();
    await app.tap('It is here, where I am');
    await app.sees(isPinned ? 'Pinned' : 'Your position is only approximate');
    if (isPinned) expect(await publishForm(app, lender)).toMatchObject(place);
  });
