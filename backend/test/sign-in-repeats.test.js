import { LIMITS } from '@nearlend/rules/limits';
import { DAY, MINUTE } from '@nearlend/rules/time';
import {
  idempotencyKey,
  newEmail,
  newMember,
  PASSWORD,
  signIn,
} from '../../testing/factories.js';
import { SessionsService } from '../src/accounts/sessions.service.js';
import {
  refused,
  startServer,
  statusesOf,
  times,
} from './support/test-server.js';

let server;
beforeAll(
  async () =>
    (server = await startServer({ RATE_LIMIT_SCALE: '1', PROXY_HOPS: '1' })),
);

const post = (...call) => server.visitor.send('POST', ...call);
const refresh = ({ refreshToken }) =>
  post('/api/sessions/refresh', { refreshToken });

let phonesUsed = 0;
const newPhone = () => `+447400${123000 + ++phonesUsed}`;

async function phoneWithCode() {
  const phone = newPhone();
  await post('/api/phone-codes', { phone });
  return { phone, code: server.codeSentTo(phone) };
}

async function resetFields({ email }) {
  await post('/api/reset-codes', { email });
  return { email, code: server.codeSentTo(email), password: 'a new password' };
}

describe('after a lost answer', () => {
  test.each([
    [
      '/api/accounts',
      () => ({ email: newEmail(), password: PASSWORD }),
      'email_taken',
    ],
    ['/api/sessions/phone', phoneWithCode, 'wrong_code'],
    [
      '/api/sessions/reset',
      async () => resetFields(await newMember(server)),
      'wrong_code',
    ],
  ])(
    '%s signs in again with the same key, and with no other',
    async (path, makeFields, code) => {
      const [fields, key] = [await makeFields(), idempotencyKey()];
      const first = await post(path, fields, key);
      for (const other of [idempotencyKey(), {}])
        expect((await post(path, fields, other)).body.code).toBe(code);
      const repeat = await post(path, fields, key);
      expect(repeat).toMatchObject({
        status: first.status,
        body: { user: first.body.user },
      });
      expect((await refresh(repeat.body)).status).toBe(200);
      expect(
        JSON.stringify(await server.db.rememberedWrite.findMany()),
      ).not.toMatch(/Token/);
    },
  );

  test('a sign-up’s key is no use without its password', async () => {
    const [email, key] = [newEmail(), idempotencyKey()];
    await post('/api/accounts', { email, password: PASSWORD }, key);
    expect(
      await post('/api/accounts', { email, password: 'another password' }, key),
    ).toMatchObject(refused(409, 'email_taken'));
  });

  test('a used code’s key is no use once the code has expired', async () => {
    const [fields, key] = [await phoneWithCode(), idempotencyKey()];
    await post('/api/sessions/phone', fields, key);
    server.clock.advance(10 * MINUTE);
    expect(await post('/api/sessions/phone', fields, key)).toMatchObject(
      refused(401, 'wrong_code'),
    );
  });

  test('a repeated call for a code sends one to each number', async () => {
    const [phones, key] = [[newPhone(), newPhone()], idempotencyKey()];
    for (const phone of [...phones, ...phones])
      expect((await post('/api/phone-codes', { phone }, key)).status).toBe(202);
    const sentTo = (phone) =>
      server.logLines.filter((line) => line.includes(`code for ${phone}`))
        .length;
    expect(phones.map(sentTo)).toEqual([1, 1]);
  });

  test('a recall gives a write’s answer, and never makes the write', async () => {
    const [member, key] = [await newMember(server), idempotencyKey()];
    const rename = (headers) =>
      member.send(
        'PATCH',
        '/api/me',
        { displayName: 'Sample' },
        { ...key, ...headers },
      );
    const recall = () => rename({ 'Idempotency-Recall': '1' });
    expect(await recall()).toMatchObject(refused(404, 'nothing_to_recall'));
    expect((await member.get('/api/me')).displayName).toBe('');
    const { body } = await rename();
    expect(await recall()).toMatchObject({ status: 200, body });
  });
});

test('from the fifth wrong guess on, the answer says that a new code is needed', async () => {
  const { phone, code } = await phoneWithCode();
  const wrong = code === '000000' ? '111111' : '000000';
  const saysSo = [];
  for (const guess of [...Array(5).fill(wrong), code]) {
    const { body } = await post('/api/sessions/phone', { phone, code: guess });
    saysSo.push(/another code/.test(body.message));
  }
  expect(saysSo).toEqual([false, false, false, false, true, true]);
});

test('a reset lifts the wrong-password lockout, from whichever address it is made', async () => {
  const member = await newMember(server);
  const enter = (password) =>
    post(
      '/api/sessions',
      { email: member.email, password },
      { 'X-Forwarded-For': '203.0.113.7' },
    );
  expect(statusesOf(await times(11, () => enter('wrong')))).toContain(429);
  const fields = await resetFields(member);
  await post('/api/sessions/reset', fields);
  expect((await enter(fields.password)).status).toBe(200);
});

test('an old token without its signature ends its own session, and can do nothing else', async () => {
  const member = await newMember(server);
  const elsewhere = await signIn(server, member.email);
  const unsignedToken = member.session.sessionToken.replace(/[^.]+$/, '');
  const asBearer = { Authorization: `Bearer ${unsignedToken}` };
  expect(
    (await server.visitor.send('GET', '/api/me', undefined, asBearer)).status,
  ).toBe(401);

  server.clock.advance(DAY);
  const [header] = unsignedToken.split('.');
  for (const token of [
    'nonsense',
    `${header}.e30.`,
    `${header}.bm8.`,
    unsignedToken,
    unsignedToken,
  ])
    expect(
      (await post('/api/sessions/end', { unsignedToken: token })).status,
    ).toBe(204);
  expect((await refresh(member.session)).status).toBe(401);
  expect((await refresh(elsewhere.session)).status).toBe(200);
});

test('one session past the limit ends the longest unused, and the sign-in succeeds', async () => {
  const member = await newMember(server);
  const user = await server.db.user.findUnique({ where: { id: member.id } });
  const count = () => server.db.session.count({ where: { userId: user.id } });
  const startMany = (many) =>
    times(many, () => server.app.get(SessionsService).start(user));
  server.clock.advance(MINUTE);
  const unused = await signIn(server, member.email);
  server.clock.advance(MINUTE);
  await refresh(member.session);

  await startMany(LIMITS.sessions - 2);
  expect([await count(), (await unused.send('GET', '/api/me')).status]).toEqual(
    [100, 200],
  );

  const newest = await signIn(server, member.email);
  const reads = await Promise.all(
    [member, unused, newest].map((each) => each.send('GET', '/api/me')),
  );
  expect(reads.map(({ status }) => status)).toEqual([200, 401, 200]);
  await startMany(10);
  expect(await count()).toBe(100);
});
