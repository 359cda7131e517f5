import { REFUSALS } from '@nearlend/rules/refusals';
import { SESSION } from './support/fake-server';
import { phone } from './support/photo-modules';
import { launch, newPhone } from './support/relaunch';

jest.useFakeTimers();
afterEach(newPhone);

const ACCOUNT = {
  email: 'lender@example.com',
  phone: null,
  hasPassword: true,
  emailVerified: false,
  mailsNotices: true,
};

async function openAccount(routes) {
  const app = await launch({ 'GET /me/account': ACCOUNT, ...routes });
  await app.press('Profile');
  app.sees(ACCOUNT.email);
  await app.press('Your account');
  return app;
}

test('a copy of my data goes to the share sheet, and leaves the phone with the deleted account', async () => {
  const app = await openAccount({
    'GET /me/export': { account: ACCOUNT, photos: [{ url: '/media/a.jpg' }] },
    'DELETE /me': {},
  });
  await app.press('Download my data');
  const [[uri]] = require('expo-sharing').shareAsync.mock.calls;
  expect(JSON.parse(phone.files.get(uri).text)).toEqual({
    account: ACCOUNT,
    photos: [{ url: expect.stringMatching(/^http.+\/media\/a\.jpg$/) }],
  });

  await app.press('Delete my account');
  await app.type('Current password', 'a sample password');
  await app.press('Delete for good');
  expect(app.bodiesOf('DELETE /me')).toEqual([
    { password: 'a sample password' },
  ]);
  app.sees('Your account is deleted.');
  expect([phone.files.has(uri), app.has('Password')]).toEqual([false, true]);
});

test('a deletion that is refused says why, and keeps the sign-in', async () => {
  const app = await openAccount({ 'DELETE /me': REFUSALS.STILL_BOOKED });
  await app.press('Delete my account');
  await app.type('Current password', 'a sample password');
  await app.press('Delete for good');
  app.sees(REFUSALS.STILL_BOOKED.message);
  expect(app.has('Password')).toBe(false);
});

test('a member who stayed signed in is offered verification once the server can send email', async () => {
  await launch();
  const app = await openAccount({
    'GET /installation': { currency: 'USD', sendsEmail: true },
    'POST /me/email/codes': { destination: 'email' },
    'POST /me/email/verification': { ...ACCOUNT, emailVerified: true },
  });
  await app.press('Verify your email');
  await app.type('Code', '123 456');
  await app.press('Verify');
  expect(app.bodiesOf('POST /me/email/verification')).toEqual([
    { code: '123456' },
  ]);
  app.sees('Your address is verified.');
});

test('a code from the operator signs a phone number in', async () => {
  const app = await launch(
    { 'POST /sessions/phone': SESSION },
    { signsIn: false },
  );
  await app.press('I have a code');
  await app.type('Email or phone number', '+44 7911 123456');
  await app.type('Code', '123456');
  await app.press('Sign in');
  expect(app.bodiesOf('POST /sessions/phone')).toEqual([
    { phone: '+447911123456', code: '123456' },
  ]);
  expect(app.has('Profile')).toBe(true);
});
