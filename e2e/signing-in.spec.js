import { newEmail, newMember, PASSWORD, rental } from '../testing/factories.js';
import { waitFor } from '../testing/wait-for.js';
import { expect, test } from './support/fixtures.js';
import { doubleTap } from './support/taps.js';

const codesSentTo = (server, address) =>
  server.log.filter((line) => line.includes(`code for ${address}:`)).length;

async function askForCode(app, server, phone) {
  await app.tap('Use a phone code');
  await app.fill({ 'Phone number': phone });
  await app.tap('Send code');
  await expect(app.field('Code')).toBeVisible();
  return waitFor(() => server.codeSentTo(phone));
}

for (const [locale, typed, full] of [
  ['en-GB', '07400 123456', '+44 7400 123456'],
  ['en-US', '(202) 555-0143', '+1 202 555 0143'],
]) {
  test(`in ${locale}, ${typed} is read as ${full}`, async ({
    open,
    server,
  }) => {
    const app = await open(server, '/', { locale });
    await app.tap('Use a phone code');
    await app.fill({ 'Phone number': typed });
    await app.sees(`The code goes to ${full}`);
    await app.tap('Send code');
    await app.sees('look in its log');
    await app.fill({
      Code: await waitFor(() => server.codeSentTo(full.replaceAll(' ', ''))),
    });
    await app.tap('Sign in');
    await app.sees('Set up your profile');
  });
}

test('a doubled submit key sends one code', async ({ open, server }) => {
  const app = await open(server);
  await app.tap('Use a phone code');
  await app.fill({ 'Phone number': '+447400123001' });
  const release = app.line.holdAnswers('POST /api/phone-codes');
  await app.field('Phone number').press('Enter');
  await app.field('Phone number').press('Enter');
  release();
  await app.sees('look in its log');
  expect(app.line.delivered('POST /api/phone-codes')).toHaveLength(1);
});

test('five wrong guesses call for a new code, and Get another code sends one', async ({
  open,
  server,
}) => {
  const phone = '+447400123002';
  const app = await open(server);
  const code = await askForCode(app, server, phone);
  for (const guess of [1, 2, 3, 4, 5]) {
    await app.fill({ Code: `${(Number(code[0]) + guess) % 10}00000` });
    await app.tap('Sign in');
    await app.sees(guess < 5 ? 'wrong or has expired' : 'Too many wrong tries');
  }
  await doubleTap(app.button('Get another code'));
  await expect(app.field('Code')).toHaveValue('');
  await app.seesNo('Too many wrong tries');
  await expect.poll(() => codesSentTo(server, phone)).toBe(2);
  await app.fill({ Code: server.codeSentTo(phone) });
  await app.tap('Sign in');
  await app.sees('Set up your profile');
});

test.describe('after a lost answer', () => {
  test('a sign-up goes on once the line is back', async ({ open, server }) => {
    const app = await open(server);
    await app.tap(/^New here/);
    await app.fill({ Email: newEmail(), Password: PASSWORD });
    app.line.loseAnswer('POST /api/accounts', { thenCut: true });
    await app.tap('Create account');
    await app.sees(/^Offline$/);
    app.line.restore();
    await app.sees('Set up your profile');
  });

  test('a reset goes on at the next tap', async ({
    open,
    server,
    borrower,
  }) => {
    const app = await open(server);
    await app.fill({ Email: borrower.email });
    await app.tap('Forgot your password?');
    await app.tap('Send code');
    await app.fill({
      Code: await waitFor(() => server.codeSentTo(borrower.email)),
      'New password': 'remembered now',
    });
    app.line.loseAnswer('POST /api/sessions/reset', { times: Infinity });
    await app.tap('Set password and sign in');
    await app.sees('cannot be reached');
    app.line.restore();
    await app.tap('Try again');
    await app.sees(/^Nearby$/);
  });

  test('a phone sign-in goes on by itself, with one code', async ({
    open,
    server,
  }) => {
    const phone = '+447400123003';
    const app = await open(server);
    app.line.loseAnswer('POST /api/phone-codes');
    app.line.loseAnswer('POST /api/sessions/phone');
    await app.fill({ Code: await askForCode(app, server, phone) });
    await app.tap('Sign in');
    await app.sees('Set up your profile');
    expect(codesSentTo(server, phone)).toBe(1);
  });
});

test('Try again is offered only where it can work', async ({
  open,
  lender,
  borrower,
  server,
}) => {
  const { booking } = await rental(
    { lender, borrower: await newMember(server) },
    'requested',
  );
  const app = await open(borrower, `/bookings/${booking.id}`, {
    prepare: (page, line) =>
      void line.drop(`GET /api/bookings/${booking.id}`, { times: Infinity }),
  });
  await expect(app.button('Try again')).toBeVisible();
  app.line.restore();
  await app.page.reload();
  await app.sees('That could not be found');
  await expect(app.button('Try again')).toHaveCount(0);
  await app.page.goto('/admin');
  await app.sees('lender services only');
  await expect(app.button('Try again')).toHaveCount(0);
});
