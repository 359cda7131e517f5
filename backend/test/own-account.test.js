import { ApiClient } from '../../testing/api-client.js';
import {
  idempotencyKey,
  newEmail,
  newMember,
  PASSWORD,
  rental,
  signIn,
} from '../../testing/factories.js';
import { startWithCast } from './support/cast.js';
import { refused } from './support/test-server.js';

let server, lender, borrower, pair;
beforeAll(async () => {
  ({ server, lender, borrower, pair } = await startWithCast());
});

const newPassword = 'another sample password';
const isSignedIn = async (member) =>
  (await member.send('GET', '/api/me')).status === 200;

test('a new password needs the old one, and ends the other sign-ins', async () => {
  const member = await newMember(server);
  const elsewhere = await signIn(server, member.email);
  const change = (proof) =>
    member.sendOnce('PUT', '/api/me/password', { newPassword, ...proof });
  expect(await change({})).toMatchObject(refused(400));
  expect(await change({ password: 'wrong' })).toMatchObject(
    refused(401, 'wrong_password'),
  );
  expect(await change({ code: '000000' })).toMatchObject(
    refused(401, 'wrong_code'),
  );
  expect(await isSignedIn(elsewhere)).toBe(true);

  await change({ password: PASSWORD });
  expect([await isSignedIn(member), await isSignedIn(elsewhere)]).toEqual([
    true,
    false,
  ]);
  await signIn(server, member.email, newPassword);
});

test('no stored digest of a write depends on a password', async () => {
  for (const password of [PASSWORD, 'a second sample']) {
    const member = await newMember(server);
    await member.call(
      'PUT',
      '/api/me/password',
      { password: PASSWORD, newPassword: password },
      idempotencyKey(),
    );
  }
  const digests = await server.db.rememberedWrite.findMany();
  expect(digests).toHaveLength(2);
  expect(digests[0].fingerprint).toBe(digests[1].fingerprint);
});

test('a phone member proves themselves by a code, once, and can add an address that is free', async () => {
  const phone = '+447911123456';
  await server.visitor.post('/api/phone-codes', { phone });
  const member = new ApiClient(
    server,
    await server.visitor.post('/api/sessions/phone', {
      phone,
      code: server.codeSentTo(phone),
    }),
  );
  async function freshCode() {
    await member.post('/api/me/codes');
    return server.codeSentTo(phone);
  }
  const change = (email, code) =>
    member.sendOnce('PUT', '/api/me/email', { email, code });
  expect(await member.send('POST', '/api/me/email/codes')).toMatchObject(
    refused(409, 'no_email'),
  );
  expect(await change(lender.email, await freshCode())).toMatchObject(
    refused(409, 'email_taken'),
  );
  const [email, code] = [newEmail(), await freshCode()];
  expect((await change(email, code)).body).toEqual({
    email,
    phone,
    hasPassword: false,
    emailVerified: false,
    mailsNotices: true,
  });
  expect(await change(newEmail(), code)).toMatchObject(
    refused(401, 'wrong_code'),
  );
});

test('signing out other devices leaves this one', async () => {
  const member = await newMember(server);
  const elsewhere = await signIn(server, member.email);
  await elsewhere.call('DELETE', '/api/sessions/others');
  expect([await isSignedIn(member), await isSignedIn(elsewhere)]).toEqual([
    false,
    true,
  ]);
});

test('a copy of my data has what is mine, and nothing secret of the other party’s', async () => {
  const { item, booking } = await rental(pair, 'approved', {
    item: { lat: 12.345678, worth: 987_654, pickupNote: 'Side gate' },
  });
  const [lent, borrowed] = [
    await lender.get('/api/me/export'),
    await borrower.get('/api/me/export'),
  ];
  expect(lent).toMatchObject({
    account: { email: lender.email },
    items: [{ id: item.id, lat: 12.345678, photoIds: [lent.photos[0].id] }],
    bookings: [{ id: booking.id }],
    payments: [{ amount: booking.total }, { amount: booking.total }],
  });
  expect((await lender.send('GET', lent.photos[0].url)).status).toBe(200);
  expect(borrowed.bookings).toHaveLength(1);
  for (const secret of [
    '12.345678',
    '987654',
    'Side gate',
    lender.email,
    '$2b$',
  ])
    expect(JSON.stringify(borrowed)).not.toContain(secret);
});
