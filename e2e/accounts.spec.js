import { HOUR } from '@nearlend/rules/time';
import { PASSWORD, publish, signIn } from '../testing/factories.js';
import { waitFor } from '../testing/wait-for.js';
import { expect, test } from './support/fixtures.js';

test('a phone code signs a new member in', async ({ open, server }) => {
  const app = await open(server);
  await app.tap('Use a phone code');
  await app.fill({ 'Phone number': '07911 123456' });
  await app.tap('Send code');
  await app.sees('Enter the number with its country code');
  await app.fill({ 'Phone number': '+44 (0)7911-123456' });
  await app.tap('Send code');
  const code = await waitFor(() => server.codeSentTo('+447911123456'));
  await app.fill({ Code: `${code.slice(0, 3)} ${code.slice(3)}` });
  await app.tap('Sign in');
  await app.sees('Set up your profile');
});

test('a wrong password shows the server’s message, and a reset is the way back in', async ({
  open,
  server,
  borrower,
}) => {
  const app = await open(server);
  await app.signIn(borrower.email, 'forgotten');
  await app.sees('The email address or password is wrong.');
  await app.tap('Forgot your password?');
  await app.tap('Send code');
  await app.fill({
    Code: await waitFor(() => server.codeSentTo(borrower.email)),
    'New password': 'remembered now',
  });
  await app.tap('Set password and sign in');
  await app.sees(/^Nearby$/);
});

test('a slow sign-in shows a spinner, gives up after 15 s and can be tried again', async ({
  open,
  server,
  borrower,
}) => {
  const app = await open(server);
  await app.page.route('**/api/sessions', () => {}, { times: 1 });
  await app.signIn(borrower.email);
  await expect(app.button('Sign in')).toHaveAttribute('aria-busy', 'true');
  await expect(app.role('progressbar', 'Loading')).toBeVisible();
  await expect(app.text('took too long')).toBeVisible({ timeout: 25_000 });
  await app.tap('Try again');
  await app.sees(/^Nearby$/);
});

test('calls that meet an expired token share one refresh', async ({
  open,
  server,
  borrower,
}) => {
  const app = await open(borrower);
  await app.sees('No items within');
  await app.isListening();
  // Until it is answered, every call has only the expired token.
  const refresh = app.line.hold('POST /api/sessions/refresh');
  await server.clock.moveTo(Date.now() + HOUR);
  const answers = [];
  app.page.on('response', (response) =>
    answers.push(`${response.status()} ${new URL(response.url()).pathname}`),
  );
  const both = (status) =>
    expect.arrayContaining([`${status} /api/items`, `${status} /api/me`]);
  // A resume repeats no call that is still under way from the start.
  await expect(async () => {
    await app.becomes('hidden', 'visible');
    expect(answers).toEqual(both(401));
  }).toPass({ timeout: 15_000 });
  refresh();
  await expect.poll(() => answers).toEqual(both(200));
  expect(answers.filter((answer) => answer.endsWith('/refresh'))).toEqual([
    '200 /api/sessions/refresh',
  ]);
});

test('a sign-in that ends elsewhere leads to Welcome, and keeps the draft for that account alone', async ({
  open,
  server,
  lender,
  borrower,
}) => {
  const app = await open(lender, '/upload');
  await app.addPhotos(['tall.jpg']);
  await app.fill({ Title: 'Half a listing' });
  await app.uploaded(1);
  await app.stored('Half a listing');

  const endSignIns = async ({ email }) => {
    const elsewhere = await signIn(server, email);
    await elsewhere.post('/api/reset-codes', { email });
    await elsewhere.post('/api/sessions/reset', {
      email,
      code: await waitFor(() => server.codeSentTo(email)),
      password: PASSWORD,
    });
    await app.sees('Your sign-in has ended');
  };
  const openForm = async () => {
    await app.sees(/^Nearby$/);
    await app.stored('displayName', 'persist:session');
    await app.page.goto('/upload');
  };
  await endSignIns(lender);
  await app.signIn(borrower.email);
  await openForm();
  await expect(app.field('Title')).toHaveValue('');
  await endSignIns(borrower);
  await app.signIn(lender.email);
  await openForm();
  await expect(app.field('Title')).toHaveValue('Half a listing');
  await app.uploaded(1);
});

test('signing out wipes the cache, the draft and its photos', async ({
  open,
  place,
  lender,
}) => {
  await publish(lender, { ...place, title: 'Cached thing' });
  const app = await open(lender, '/upload');
  await app.addPhotos(['tall.jpg']);
  await app.fill({ Title: 'Private draft' });
  await app.uploaded(1);
  await app.tap('Close');
  await Promise.all([app.stored('Cached thing'), app.stored('Private draft')]);
  expect(await app.keptPhotoCount()).toBe(1);

  await app.signOut();
  await expect
    .poll(() => app.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Cached thing|Private draft|Token|Sample lender/);
  await expect.poll(() => app.keptPhotoCount()).toBe(0);
  await expect(app.page).toHaveURL('/');
});

test('the theme is a saved choice, and unsaved profile changes are not lost without a question', async ({
  open,
  borrower,
}) => {
  const app = await open(borrower, '/profile');
  const titleColour = (colour) =>
    expect(app.role('heading', 'Profile')).toHaveCSS('color', colour);
  await titleColour('rgb(255, 255, 255)');
  await app.choose('Light');
  await app.stored('light');
  await app.page.reload();
  await titleColour('rgb(17, 24, 39)');

  await app.tap(/^Edit profile/);
  await app.fill({ 'Display name': 'Sample rename' });
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.tap('Save');
  await expect(app.role('heading', 'Sample rename')).toBeVisible();
});
