import { upload } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';

test('Edit profile shows what changed elsewhere, and sends only what changed here', async ({
  open,
  borrower,
}) => {
  const app = await open(borrower, '/profile');
  await app.sees('Sample borrower');
  await app.page.waitForLoadState('networkidle');
  await borrower.patch('/api/me', { displayName: 'Sample elsewhere' });
  await app.tap(/^Edit profile/);
  await expect(app.field('Display name')).toHaveValue('Sample elsewhere');

  await app.fill({ 'Display name': 'Sample here' });
  const elsewhere = {
    photoUrl: (await upload(borrower, undefined, 'profile')).url,
    homeLat: 1,
    homeLng: 2,
  };
  await borrower.patch('/api/me', elsewhere);
  app.line.loseAnswer('PATCH /api/me');
  await app.tap('Save');
  await expect(app.role('heading', 'Sample here')).toBeVisible();
  expect(await borrower.get('/api/me')).toMatchObject(elsewhere);

  await app.tap(/^Edit profile/);
  await app.tap('Remove the photo');
  await app.tap('Save');
  await expect(app.role('heading', 'Sample here')).toBeVisible();
  expect(app.line.delivered('PATCH /api/me').at(-1).body).toEqual({
    photoUrl: null,
  });
});

test('“A photo did not upload” goes after a good retry', async ({
  open,
  borrower,
}) => {
  const app = await open(borrower, '/profile/edit');
  app.line.drop('POST /api/media', { times: Infinity });
  await app.addPhotos(['clear.png']);
  await app.tap('Save');
  await app.sees('A photo did not upload');
  app.line.restore();
  await app.tap('Retry');
  await app.seesNo('A photo did not upload');
});
