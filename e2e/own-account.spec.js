import { readFile } from 'node:fs/promises';
import { newEmail, PASSWORD, publish, signIn } from '../testing/factories.js';
import { startMailServer } from '../testing/senders.js';
import { runCommand } from '../testing/server-process.js';
import { waitFor } from '../testing/wait-for.js';
import { expect, test } from './support/fixtures.js';

test('a member changes their email and password, signs out elsewhere and downloads their data', async ({
  open,
  server,
  lender,
}) => {
  await publish(lender);
  const elsewhere = await signIn(server, lender.email);
  const app = await open(lender, '/profile');
  await app.sees(lender.email);
  await app.tap(/^Your account/);
  await app.tap('Sign out other devices');
  await app.tap('Yes, sign out');
  await app.sees('Other devices are signed out.');
  expect((await elsewhere.send('GET', '/api/me')).status).toBe(401);

  const email = newEmail();
  await app.tap(/^Change email/);
  await app.fill({ 'New email': email, 'Current password': 'wrong' });
  await app.tap('Save address');
  await app.sees('That is not your password.');
  await app.fill({ 'Current password': PASSWORD });
  await app.tap('Save address');
  await app.sees(email);

  await app.tap('Change password');
  await app.tap('Use a code instead');
  await app.tap('Send me a code');
  await app.sees('look in its log');
  await app.fill({
    'New password': 'another sample',
    Code: await waitFor(() => server.codeSentTo(email)),
  });
  // The code works once, so only the first answer can say that it did.
  app.line.loseAnswer('PUT /api/me/password');
  await app.tap('Save password');
  await app.sees('Your password is saved');
  await signIn(server, email, 'another sample');

  const download = app.page.waitForEvent('download');
  await app.tap('Download my data');
  const copy = JSON.parse(await readFile(await (await download).path()));
  expect(copy).toMatchObject({
    account: { email },
    items: [{ title: 'Cordless drill' }],
  });
  expect((await fetch(copy.photos[0].url)).status).toBe(200);
});

for (const answer of ['heard', 'lost'])
  test(`a deleted account leaves nothing on the device, with its answer ${answer}`, async ({
    open,
    server,
    lender,
  }) => {
    const app = await open(lender, '/account');
    await app.tap('Delete my account');
    await app.fill({ 'Current password': PASSWORD });
    if (answer === 'lost') app.line.loseAnswer('DELETE /api/me');
    await app.tap('Delete for good');
    await app.sees(/your account is deleted/i);
    await expect(app.button('I have a code')).toBeVisible();
    await expect
      .poll(() => app.page.evaluate(() => JSON.stringify(localStorage)))
      .not.toContain('Sample lender');
    await expect(signIn(server, lender.email)).rejects.toMatchObject({
      status: 401,
    });
  });

test('a visitor from outside is told whom to ask, and signs in with the operator’s code', async ({
  open,
  server,
  lender,
}) => {
  const app = await open(server, '/', {
    extraHTTPHeaders: { 'X-Forwarded-For': '203.0.113.9' },
  });
  await app.tap('Forgot your password?');
  await app.fill({ Email: lender.email });
  await app.tap('Send code');
  await app.sees('not set up to send email. Ask whoever runs it');
  await app.tap('Back');

  const { output } = await runCommand(['code', lender.email], server.env);
  await app.tap('I have a code');
  await app.fill({
    'Email or phone number': lender.email,
    Code: output.match(/: (\d{6})/)[1],
    'New password': 'another sample',
  });
  await app.tap('Set password and sign in');
  await expect(app.role('tab', 'Profile')).toBeVisible();
});

const withEmail = test.extend({
  // eslint-disable-next-line no-empty-pattern
  async inbox({}, use) {
    const inbox = await startMailServer();
    await use(inbox);
    await inbox.close();
  },
  settings: ({ inbox }, use) =>
    use({
      ...inbox.env,
      CONTACT_EMAIL: 'desk@example.com',
      TERMS_URL: 'https://example.com/terms',
    }),
});

withEmail(
  'with email set up, an address is verified by a mailed code, and Help has the town’s links',
  async ({ open, server, inbox, borrower: member }) => {
    const visitor = await open(server);
    await expect(visitor.button('Terms')).toBeVisible();
    await expect(visitor.button('Privacy')).toHaveCount(0);
    await visitor.tap('How it works');
    await visitor.sees('a 10% service fee and 5% for insurance');
    await visitor.sees('Write to desk@example.com');

    const app = await open(member, '/account');
    await app.tap('Verify your email');
    await app.fill({
      Code: await waitFor(() => inbox.codeFor(member.email)),
    });
    await app.tap('Verify');
    await expect(app.button('Verify your email')).toHaveCount(0);
    await app.choose('Off');
    await expect(app.role('radio', 'Off')).toBeChecked();
    expect(await member.get('/api/me/account')).toMatchObject({
      emailVerified: true,
      mailsNotices: false,
    });
  },
);
