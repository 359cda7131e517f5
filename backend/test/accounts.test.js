import { once } from 'node:events';
import { MINUTE } from '@nearlend/rules/time';
import { ApiClient } from '../../testing/api-client.js';
import {
  newEmail,
  newMember,
  PASSWORD,
  signIn,
  upload,
} from '../../testing/factories.js';
import {
  refused,
  startServer,
  statusesOf,
  times,
} from './support/test-server.js';

let server;
beforeAll(async () => (server = await startServer()));

const post = (path, body) => server.visitor.send('POST', path, body);
const readMeWith = (sessionToken) =>
  new ApiClient(server, { sessionToken }).send('GET', '/api/me');
const refresh = (refreshToken) =>
  post('/api/sessions/refresh', { refreshToken });

describe('passwords', () => {
  test('an address is one account however it is typed', async () => {
    const { body } = await post('/api/accounts', {
      email: ' Name@Example.com ',
      password: PASSWORD,
    });
    expect((await signIn(server, 'name@example.com')).id).toBe(body.user.id);
    expect(
      await post('/api/accounts', {
        email: 'NAME@example.com',
        password: PASSWORD,
      }),
    ).toMatchObject(refused(409, 'email_taken'));
  });

  test('simultaneous sign-ups make one account', async () => {
    const email = newEmail();
    expect(
      statusesOf(
        await times(4, () =>
          post('/api/accounts', { email, password: PASSWORD }),
        ),
      ),
    ).toEqual([201, 409, 409, 409]);
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { email } = await newMember(server);
    const wrong = await post('/api/sessions', {
      email,
      password: 'not the password',
    });
    expect(wrong).toMatchObject(refused(401));
    expect(
      (await post('/api/sessions', { email: newEmail(), password: PASSWORD }))
        .body,
    ).toEqual(wrong.body);
  });

  test('every character of a long password counts', async () => {
    const [email, stem] = [newEmail(), 'x'.repeat(80)];
    await post('/api/accounts', { email, password: `${stem}a` });
    expect(
      (await post('/api/sessions', { email, password: `${stem}b` })).status,
    ).toBe(401);
    expect(
      (await post('/api/sessions', { email, password: `${stem}a` })).status,
    ).toBe(200);
  });

  test('a reset sets the password and ends every other sign-in', async () => {
    const { email, session } = await newMember(server);
    await post('/api/reset-codes', { email });
    const reset = await post('/api/sessions/reset', {
      email,
      code: server.codeSentTo(email),
      password: 'a new password',
    });

    expect((await readMeWith(reset.body.sessionToken)).status).toBe(200);
    expect((await readMeWith(session.sessionToken)).status).toBe(401);
    expect((await refresh(session.refreshToken)).status).toBe(401);
    expect(
      (await post('/api/sessions', { email, password: PASSWORD })).status,
    ).toBe(401);
    expect(
      (await post('/api/sessions', { email, password: 'a new password' }))
        .status,
    ).toBe(200);
  });

  test('a reset does not reveal whether an address has an account', async () => {
    const attempt = async (email) =>
      [
        await post('/api/reset-codes', { email }),
        await post('/api/sessions/reset', {
          email,
          code: server.codeSentTo(email) === '000000' ? '111111' : '000000',
          password: PASSWORD,
        }),
      ].map(({ status, body }) => ({ status, body }));
    const stranger = newEmail();
    expect(await attempt(stranger)).toEqual(
      await attempt((await newMember(server)).email),
    );
    expect(server.codeSentTo(stranger)).toBeUndefined();
  });
});

describe('phone codes', () => {
  const phone = '+447911123456';
  async function sendCode(typed = phone) {
    const response = await post('/api/phone-codes', { phone: typed });
    expect([response.status, response.body]).toEqual([
      202,
      { destination: 'log' },
    ]);
    return server.codeSentTo(phone);
  }
  const enter = (code) => post('/api/sessions/phone', { phone, code });

  test('a number is one account however it is typed, and a pasted code works once', async () => {
    const code = await sendCode('+44 7911 123456');
    const first = await enter(`${code.slice(0, 3)} ${code.slice(3)}`);
    expect(await enter(code)).toMatchObject(refused(401, 'wrong_code'));
    const second = await enter(await sendCode('+44 (0)7911-123456'));
    expect(second.body.user.id).toBe(first.body.user.id);
  });

  test('a code expires', async () => {
    const code = await sendCode();
    server.clock.advance(10 * MINUTE);
    expect((await enter(code)).status).toBe(401);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])(
    'after %i wrong guesses the right code gets a %i',
    async (guesses, status) => {
      const code = await sendCode();
      await times(guesses, () =>
        enter(code === '000000' ? '111111' : '000000'),
      );
      expect((await enter(code)).status).toBe(status);
    },
  );
});

describe('sessions', () => {
  test('a session token is short-lived, and a refresh renews it', async () => {
    const { session } = await newMember(server);
    expect((await readMeWith(session.sessionToken)).status).toBe(200);
    server.clock.advance(15 * MINUTE);
    expect(await readMeWith(session.sessionToken)).toMatchObject(
      refused(401, 'not_signed_in'),
    );
    expect(
      (
        await readMeWith(
          (await refresh(session.refreshToken)).body.sessionToken,
        )
      ).status,
    ).toBe(200);
  });

  test('a refresh can be retried until its answer is used', async () => {
    const original = (await newMember(server)).session.refreshToken;
    const { refreshToken } = (await refresh(original)).body;
    expect(refreshToken).not.toBe(original);
    expect((await refresh(original)).body.refreshToken).toBe(refreshToken);
    await refresh(refreshToken);
    expect((await refresh(original)).status).toBe(401);
  });

  test('a token with a changed signature, or none, is refused', async () => {
    const [, claims] = (await newMember(server)).session.sessionToken.split(
      '.',
    );
    const header = (alg) =>
      Buffer.from(JSON.stringify({ alg })).toString('base64url');
    for (const token of [
      `${header('none')}.${claims}.`,
      `${header('HS256')}.${claims}.AAAA`,
    ]) {
      expect((await readMeWith(token)).status).toBe(401);
    }
  });

  test('signing out ends both tokens and closes the socket, on that device only', async () => {
    const member = await newMember(server);
    const otherDevice = await signIn(server, member.email);
    const closed = once(await member.connect(), 'disconnect');
    await member.call('DELETE', '/api/sessions/current');
    await closed;
    expect((await member.send('GET', '/api/me')).status).toBe(401);
    expect((await otherDevice.send('GET', '/api/me')).status).toBe(200);
  });

  test('no password or token is stored or logged', async () => {
    const member = await newMember(server);
    const { url } = await member.post('/api/me/payout-link');
    await member.get(url);
    await member.send('POST', `${url}x`);
    const kept = JSON.stringify([
      await server.db.session.findMany(),
      await server.db.account.findMany(),
      await server.db.payoutLink.findMany(),
      server.logLines,
    ]);
    expect(kept).toContain('/payouts/:token');
    for (const secret of [
      PASSWORD,
      member.session.refreshToken,
      member.session.sessionToken,
      url.split('/').at(-1),
    ]) {
      expect(kept).not.toContain(secret);
    }
  });
});

describe('profile', () => {
  test('saves a name, a photo and a home area at zero', async () => {
    const member = await newMember(server);
    const profile = {
      displayName: 'Sample <b>name</b>',
      photoUrl: (await upload(member, undefined, 'profile')).url,
      homeLat: 0,
      homeLng: 0,
    };
    await member.patch('/api/me', profile);
    expect(await member.get('/api/me')).toMatchObject({
      ...profile,
      ratingAvg: null,
      payoutsEnabled: false,
    });
    expect(await member.patch('/api/me', { photoUrl: null })).toMatchObject({
      ...profile,
      photoUrl: null,
    });
  });

  test.each([
    { role: 'agent' },
    { payoutsEnabled: true },
    { homeLat: 1 },
    { photoUrl: 'https://example.com/a.jpg' },
  ])('refuses %j', async (body) => {
    const member = await newMember(server);
    expect(await member.send('PATCH', '/api/me', body)).toMatchObject(
      refused(400),
    );
    expect(await member.get('/api/me')).toEqual(member.session.user);
  });

  test('the payout page shows the name as text, and works once', async () => {
    const member = await newMember(server, { displayName: '<script>' });
    const { url } = await member.post('/api/me/payout-link');
    expect(String(await server.visitor.get(url))).toMatch(
      /Test mode[^]*&lt;script&gt;/,
    );
    expect((await member.get('/api/me')).payoutsEnabled).toBe(false);
    expect(statusesOf(await times(2, () => post(url)))).toEqual([200, 404]);
    expect((await member.get('/api/me')).payoutsEnabled).toBe(true);
  });

  test('the payout page expires', async () => {
    const { url } = await (await newMember(server)).post('/api/me/payout-link');
    server.clock.advance(15 * MINUTE);
    expect((await post(url)).status).toBe(404);
  });
});
