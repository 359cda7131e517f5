import { newLender, newMember, publish, signIn } from '../testing/factories.js';
import { expect, profileAt, test } from './support/fixtures.js';
import { ownItems } from './support/helpers.js';
import { fillBasics, movePin, publishForm } from './support/listing.js';
import { doubleTap } from './support/taps.js';

const PUBLISH = 'POST /api/items';
const UPLOAD = 'POST /api/media';

const titlesOf = async (lender) =>
  (await ownItems(lender)).map(({ title }) => title);

async function startKayak(open, lender, prepare) {
  const app = await open(lender, '/my-items');
  prepare?.(app.line);
  await app.tap('Upload item');
  await fillBasics(app, 'Kayak');
  return app;
}

test.describe('when the answer to Publish is lost', () => {
  async function publishUnanswered(open, lender) {
    const app = await startKayak(open, lender);
    await Promise.all([
      app.line.loseAnswer(PUBLISH, { thenCut: true }),
      app.tap('Publish'),
    ]);
    await app.sees(/^Offline$/);
    return app;
  }

  test('the draft ends as soon as the line is back', async ({
    open,
    lender,
  }) => {
    const app = await publishUnanswered(open, lender);
    app.line.restore();
    await app.sees('Published');
    await app.tap('Upload item');
    await expect(app.field('Title')).toHaveValue('');
    expect(await titlesOf(lender)).toEqual(['Kayak']);
  });

  test('a reworked draft becomes a second item, and the first stays as it is', async ({
    open,
    lender,
  }) => {
    const app = await publishUnanswered(open, lender);
    await app.tap('Stop publishing');
    await app.sees('It was already on its way');
    await app.fill({ Title: 'Projector' });
    app.line.restore();
    await app.sees('“Kayak” was published from this draft');
    await expect(app.field('Title')).toHaveValue('Projector');
    await publishForm(app, lender);
    expect(await titlesOf(lender)).toEqual(['Projector', 'Kayak']);
  });

  for (const deleted of [false, true]) {
    test(`a restart ends the draft${deleted ? ', and brings back no deleted item' : ''}`, async ({
      open,
      lender,
    }) => {
      const app = await publishUnanswered(open, lender);
      const [kayak] = await ownItems(lender);
      if (deleted) await lender.call('DELETE', `/api/items/${kayak.id}`);
      await app.page.goto('about:blank');
      app.line.restore();
      await app.page.goto('/my-items');
      await expect.poll(() => app.keptPhotoCount()).toBe(0);
      await app.seesNo(/Continue your draft|Publishing/);
      await expect(app.text('Published.')).toHaveCount(deleted ? 0 : 1);
      expect(await titlesOf(lender)).toEqual(deleted ? [] : ['Kayak']);
    });
  }
});

test.describe('a Publish that waits for a photo', () => {
  async function publishAndClose(open, lender) {
    const app = await startKayak(open, lender, (line) => line.hold(UPLOAD));
    await app.tap('Publish');
    await app.tap('Close');
    await expect(app.button(/^Publishing… Kayak/)).toBeVisible();
    return app;
  }

  test('shows in My items and in the form, and can be stopped for newer work', async ({
    open,
    lender,
  }) => {
    const app = await publishAndClose(open, lender);
    await app.tap(/^Publishing… Kayak/);
    await app.sees('Waiting for 1 photo');
    await doubleTap(app.button('Stop publishing'));
    await app.fill({ Price: '50' });
    app.line.restore();
    await app.uploaded(1);
    await expect(app.field('Title')).toHaveValue('Kayak');
    expect((await publishForm(app, lender)).price).toBe(5000);
    expect(app.line.delivered(PUBLISH)).toHaveLength(1);
  });

  test('can be stopped from My items', async ({ open, lender }) => {
    const app = await publishAndClose(open, lender);
    await app.tap('Stop publishing Kayak');
    app.line.restore();
    await app.tap(/^Continue your draft Kayak/);
    await app.uploaded(1);
    await app.tap('Discard draft');
    await app.tap('Discard');
    expect(app.line.delivered(PUBLISH)).toEqual([]);
  });

  test('ends with the sign-in, and nothing of it reaches the next member', async ({
    open,
    server,
    place,
    lender,
  }) => {
    const next = await newLender(server, profileAt('Sample neighbour', place));
    const app = await publishAndClose(open, lender);
    await app.signOut();
    await app.signIn(next.email);
    await app.goTo('My items');
    app.line.restore();
    await app.tap('Upload item');
    await app.sees('0 of 8');
    await fillBasics(app, 'Tent');
    await publishForm(app, next);
    const first = await signIn(server, lender.email);
    expect([await titlesOf(first), await titlesOf(next)]).toEqual([
      [],
      ['Tent'],
    ]);
  });

  test('goes on after a restart', async ({ open, lender }) => {
    const app = await publishAndClose(open, lender);
    await app.stored('runId');
    await app.page.reload();
    await expect(app.button(/^Publishing… Kayak/)).toBeVisible();
    app.line.restore();
    await expect(app.menuOf('Kayak')).toBeVisible();
    expect(await titlesOf(lender)).toEqual(['Kayak']);
  });

  test('says so if the photo fails, until a retry works', async ({
    open,
    lender,
  }) => {
    const app = await open(lender, '/my-items');
    const release = app.line.hold(UPLOAD);
    app.line.loseAnswer(UPLOAD);
    await app.tap('Upload item');
    await fillBasics(app, 'Kayak');
    await app.tap('Publish');
    await app.tap('Close');
    release();
    await app.sees('“Kayak” was not published.');
    await app.tap(/^Not published Kayak/);
    await app.sees('A photo did not upload');
    await app.imageLoads(app.button('Retry photo 1').locator('img').last());
    await app.tap('Retry photo 1');
    await app.uploaded(1);
    await app.seesNo('A photo did not upload');
  });
});

test('a double tap on Publish, over a slow line that drops it once, makes one item', async ({
  open,
  lender,
}) => {
  const app = await startKayak(open, lender, (line) => line.delay(200, /api/));
  app.line.drop(PUBLISH);
  await doubleTap(app.button('Publish'));
  await app.sees('Published');
  expect(await titlesOf(lender)).toEqual(['Kayak']);
});

test('a double tap on Remove, during the uploads, takes one photo', async ({
  open,
  lender,
}) => {
  const app = await startKayak(open, lender, (line) => line.hold(UPLOAD));
  await app.addPhotos(['tall.jpg', 'cmyk.jpg']);
  await doubleTap(app.button('Remove photo 1'), 200);
  app.line.restore();
  expect((await publishForm(app, lender)).photos).toMatchObject([
    { height: 1600 },
    {},
  ]);
});

test('a file that is no image leaves the photos beside it', async ({
  open,
  lender,
}) => {
  const app = await open(lender, '/upload');
  await app.addPhotos(['clear.png', '../factories.js', 'cmyk.jpg']);
  await app.uploaded(2);
  await app.sees('1 file is not a photo, and was left out.');
  await app.sees('2 of 8');
});

test('back from payout setup, the form says that it worked, beside Publish', async ({
  open,
  server,
  place,
}) => {
  const member = await newMember(server, profileAt('Sample lender', place));
  const app = await startKayak(open, member);
  await app.tap('Publish');
  await app.setUpPayouts();
  await expect(
    app.text('Payouts are set up. You can publish now.'),
  ).toBeInViewport();
  await expect(app.button('Publish')).toBeInViewport();
  expect((await publishForm(app, member)).title).toBe('Kayak');
});

test('after a move, a new listing starts at the new home', async ({
  open,
  place,
  lender,
}) => {
  const app = await startKayak(open, lender);
  await movePin(app);
  await publishForm(app, lender);
  // A restart that still found the draft would finish publishing it, and close the form.
  await expect(app.page).toHaveURL(/my-items/);
  await app.page.waitForFunction(
    () => !localStorage['persist:drafts'].includes('Kayak'),
  );
  const home = { ...place, lat: place.lat + 0.125 };
  await lender.patch('/api/me', profileAt('Sample lender', home));
  await app.page.goto('/upload');
  await expect(app.button('Location: Home area')).toBeVisible();
  await fillBasics(app);
  expect(await publishForm(app, lender)).toMatchObject(home);
});

test('a new item is in sight at once, however far My items was scrolled', async ({
  open,
  lender,
}) => {
  await publish(lender, { title: 'Oldest' });
  for (let index = 0; index < 9; index += 1) await publish(lender);
  const app = await open(lender, '/my-items');
  await app.scrollTo(app.menuOf('Oldest'));
  await app.tap('Upload item');
  await fillBasics(app, 'Kayak');
  app.line.hold('GET /api/me/items');
  await publishForm(app, lender);
  await expect(app.menuOf('Kayak')).toBeInViewport();
});

test('a meetup chip leaves what was typed exactly as it is', async ({
  open,
  lender,
}) => {
  const app = await open(lender, '/upload');
  const typed = 'Allow 1,5 hours,not Weekends';
  await app.fill({ 'Preferred meetup time': typed });
  for (const [chip, text] of [
    ['Weekends', `${typed}, Weekends`],
    ['Mornings', `${typed}, Weekends, Mornings`],
    ['Weekends', `${typed}, Mornings`],
    ['Mornings', typed],
  ]) {
    await app.role('checkbox', chip).click();
    await expect(app.field('Preferred meetup time')).toHaveValue(text);
  }
});
