import { publish } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';
import { OFFLINE_READY, shellIsCached } from './support/helpers.js';
import { fillBasics, publishForm } from './support/listing.js';

test.describe('the draft', () => {
  test('survives a reload in mid-upload, photos included', async ({
    open,
    lender,
  }) => {
    const app = await open(lender, '/upload');
    await app.addPhotos(['tall.jpg']);
    await app.uploaded(1);
    await app.page.route('**/api/media', () => {}, { times: 1 });
    await Promise.all([
      app.page.waitForRequest('**/api/media'),
      app.addPhotos(['cmyk.jpg']),
    ]);
    await app.fill({
      Title: 'Half a kayak',
      Price: '7',
      Description: 'Typed before the reload',
    });
    await app.stored('Typed before the reload');
    await expect.poll(() => app.keptPhotoCount()).toBe(2);

    await app.page.reload();
    await expect(app.field('Description')).toHaveValue(
      'Typed before the reload',
    );
    await app.uploaded(2);
    expect(await publishForm(app, lender)).toMatchObject({
      title: 'Half a kayak',
      price: 700,
      photos: [{ height: 1600 }, {}],
    });
    await expect.poll(() => app.keptPhotoCount()).toBe(0);
  });

  test('can be written offline, outlives the closed app, and goes up on reconnect', async ({
    open,
    lender,
  }) => {
    const app = await open(lender, '/upload', OFFLINE_READY);
    const context = app.page.context();
    await Promise.all([shellIsCached(app.page), app.stored('USD')]);
    await context.setOffline(true);
    await fillBasics(app, 'Offline tent');
    await expect(app.button('Publish')).toBeDisabled();
    await Promise.all([app.stored('Offline tent'), app.stored('failed')]);

    await app.page.goto('about:blank');
    await app.page.goto('/my-items');
    await app.tap(/^Continue your draft/);
    await context.setOffline(false);
    await app.uploaded(1);
    expect((await publishForm(app, lender)).title).toBe('Offline tent');
  });

  test('never mixes with an edit, and can be discarded', async ({
    open,
    lender,
  }) => {
    await publish(lender, { title: 'Listed saw' });
    const app = await open(lender, '/my-items');
    await app.onItem('Listed saw', 'Edit');
    await app.fill({ Title: 'Abandoned edit' });
    await app.tap('Close');
    await app.tap('Discard');
    await app.tap('Upload item');
    await expect(app.field('Title')).toHaveValue('');

    await fillBasics(app, 'New draft');
    await app.tap('Close');
    await app.onItem('Listed saw', 'Edit');
    await expect(app.field('Title')).toHaveValue('Listed saw');
    await app.tap('Close');
    await app.tap(/^Continue your draft New draft/);
    await app.tap('Discard draft');
    await app.tap('Discard');
    await expect(app.field('Title')).toHaveValue('');
    await app.sees('0 of 8');
  });
});
