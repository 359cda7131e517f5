import { createHmac } from 'node:crypto';
import { MINUTE } from '@nearlend/rules/time';
import {
  act,
  newEmail,
  newLender,
  newMember,
  PASSWORD,
  publish,
  request,
} from '../../testing/factories.js';
import { startGateway, startMailServer } from '../../testing/senders.js';
import { waitFor } from '../../testing/wait-for.js';
import { sendersOf } from '../src/sending/senders.js';
import { afterFile } from './support/installation.js';
import { refused, startServer } from './support/test-server.js';

const phone = '+447911123456';
const THROUGH_PROXY = { 'X-Forwarded-For': '203.0.113.9' };

let server, inbox, gateway;
beforeAll(async () => {
  [inbox, gateway] = [await startMailServer(), await startGateway()];
  afterFile(inbox.close);
  afterFile(gateway.close);
  server = await startServer({
    ...inbox.env,
    ...gateway.env,
    PUBLIC_URL: 'https://town.example.com',
  });
});

async function pass(time) {
  server.clock.advance(time);
  // The first round queues what has fallen due.
  await server.runTimers();
  await server.runTimers();
}

async function verified(member) {
  await member.post('/api/me/email/codes');
  await server.runTimers();
  await member.post('/api/me/email/verification', {
    code: inbox.codeFor(member.email),
  });
  inbox.mails.length = 0;
  return member;
}

describe('with senders', () => {
  test('a reset code arrives by mail, only where there is an account, and is never logged', async () => {
    const { email } = await newMember(server);
    const stranger = newEmail();
    for (const address of [email, stranger])
      expect(
        await server.visitor.post('/api/reset-codes', { email: address }),
      ).toEqual({ destination: 'email' });
    await server.runTimers();
    const code = inbox.codeFor(email);
    expect(inbox.to(email)).toMatchObject([
      { from: { value: [{ address: 'town@example.com' }] } },
    ]);
    expect(inbox.to(stranger)).toEqual([]);
    await server.visitor.post('/api/sessions/reset', {
      email,
      code,
      password: 'another sample',
    });
    expect(server.logLines.join()).not.toMatch(/One-time code/);
    expect(await server.database.all('TABLE outgoing_messages')).toEqual([]);
  });

  test('a phone code is posted to the gateway, signed, and only the newest is sent', async () => {
    for (let asked = 0; asked < 2; asked += 1)
      await server.visitor.post('/api/phone-codes', { phone }, THROUGH_PROXY);
    await server.runTimers();
    expect(gateway.calls).toHaveLength(1);
    const { headers, body } = gateway.calls.pop();
    expect(headers['nearlend-signature']).toBe(
      `sha256=${createHmac('sha256', gateway.env.SMS_WEBHOOK_SECRET).update(body).digest('hex')}`,
    );
    expect(JSON.parse(body)).toEqual({
      to: phone,
      text: expect.stringMatching(/^\d{6} is your/),
    });
    await server.visitor.post('/api/sessions/phone', {
      phone,
      code: JSON.parse(body).text.slice(0, 6),
    });
  });

  test('a failed message is tried again within 30 s, then less often, and not once its code has expired', async () => {
    const { email } = await newMember(server);
    inbox.mode = gateway.mode = 'fail';
    await server.visitor.post('/api/phone-codes', { phone });
    await server.visitor.post('/api/reset-codes', { email });
    const tries = [];
    for (const seconds of [0, 25, 25, 25]) {
      await pass(seconds * 1000);
      tries.push(gateway.calls.length);
    }
    expect(tries).toEqual([1, 2, 2, 3]);
    expect(
      new Set(gateway.calls.map(({ headers }) => headers['idempotency-key']))
        .size,
    ).toBe(1);

    inbox.mode = 'accept';
    await pass(2 * MINUTE);
    expect(inbox.to(email)).toHaveLength(1);
    expect(server.logLines.join()).not.toMatch(/is your Nearlend code/);
    gateway.calls.length = 0;
    gateway.mode = 'accept';
    await pass(10 * MINUTE);
    expect(gateway.calls).toEqual([]);
  });

  test('senders that hang hold up no answer, are given up on, and are tried again', async () => {
    const { email } = await newMember(server);
    const triesBefore = inbox.tries;
    inbox.mode = gateway.mode = 'hang';
    await server.visitor.post('/api/phone-codes', { phone });
    await server.visitor.post('/api/reset-codes', { email });
    let isGivenUp = false;
    const round = server.runTimers().then(() => (isGivenUp = true));
    await waitFor(
      () => gateway.calls.length === 1 && inbox.tries > triesBefore,
    );
    await server.visitor.post('/api/reset-codes', { email: newEmail() });
    expect(isGivenUp).toBe(false);

    await round;
    inbox.mode = gateway.mode = 'accept';
    await pass(25_000);
    expect([gateway.calls.length, inbox.to(email).length]).toEqual([2, 1]);
  });

  test('a request that stays unseen is mailed once, with members’ words as plain text in the body alone', async () => {
    const lender = await verified(await newLender(server));
    const borrower = await newMember(server, {
      displayName: '<b>Al</b>\r\nBcc: x@example.com',
    });
    const title = '=?utf-8?q?x?= <script> Ünï 🪚';
    await request(borrower, await publish(lender, { title }));
    await pass(9 * MINUTE);
    expect(inbox.mails).toEqual([]);
    await pass(MINUTE);
    await pass(60 * MINUTE);

    expect(inbox.mails).toMatchObject([
      {
        recipients: [lender.email],
        subject: 'You have a new request on Nearlend',
        html: false,
      },
    ]);
    const [{ text, headerLines }] = inbox.mails;
    expect(text).toContain(
      `<b>Al</b> Bcc: x@example.com requested “${title}”.`,
    );
    expect(text).toContain('https://town.example.com/notices');
    expect(JSON.stringify(headerLines)).not.toMatch(/x@example|script/);
  });

  test('an address with a comma is one recipient', async () => {
    const email = '"a@example.org,b"@example.com';
    await server.visitor.post('/api/accounts', { email, password: PASSWORD });
    await server.visitor.post('/api/reset-codes', { email });
    await server.runTimers();
    expect(inbox.mails.flatMap(({ recipients }) => recipients)).not.toContain(
      'a@example.org',
    );
    await pass(10 * MINUTE);
  });

  test('nothing is mailed once seen, unverified, turned off, or to an address that has changed', async () => {
    const borrower = await verified(await newMember(server));
    const [seen, off, moved] = [
      await verified(await newLender(server)),
      await verified(await newLender(server)),
      await verified(await newLender(server)),
    ];
    const unverified = await newLender(server);
    for (const lender of [seen, off, moved])
      await request(borrower, await publish(lender));
    await act(
      unverified,
      await request(borrower, await publish(unverified)),
      'approve',
    );
    await seen.post('/api/notices/seen', { until: server.clock.now() });
    await off.patch('/api/me/account', { mailsNotices: false });
    await moved.call('PUT', '/api/me/email', {
      email: newEmail(),
      password: PASSWORD,
    });
    await pass(10 * MINUTE);
    expect(
      inbox.mails
        .map(({ recipients, subject }) => [...recipients, subject])
        .sort(),
    ).toEqual(
      [
        [moved.email, 'Your Nearlend email address was changed'],
        [borrower.email, 'Your request was approved on Nearlend'],
      ].sort(),
    );
  });
});

describe('the login to a mail server', () => {
  const LOGIN = { username: 'town@example.com', password: 'p:ss/w@rd %' };
  const STARTTLS = { disabledCommands: [] };
  // The test server's certificate is self-signed.
  const TRUSTING = '?tls.rejectUnauthorized=false';

  test.each([
    ['goes over TLS', 'smtps', { secure: true }, TRUSTING, [true]],
    ['goes after STARTTLS', 'smtp', STARTTLS, TRUSTING, [true]],
    [
      'is kept from a certificate that nobody vouches for',
      'smtp',
      STARTTLS,
      '',
      [],
    ],
    ['is kept from a server without TLS', 'smtp', {}, '', []],
    [
      'goes in the clear only when told to',
      'smtp',
      {},
      '?requireTLS=false',
      [false],
    ],
  ])('%s', async (name, scheme, options, query, secured) => {
    const relay = await startMailServer(options);
    afterFile(relay.close);
    const login = Object.values(LOGIN).map(encodeURIComponent).join(':');
    const { host } = new URL(relay.env.SMTP_URL);
    const send = sendersOf({
      mail: {
        url: `${scheme}://${login}@${host}${query}`,
        from: relay.env.MAIL_FROM,
      },
    }).email;
    await Promise.allSettled([
      send({ recipient: newEmail(), subject: 'Hello', body: 'Hello' }),
    ]);
    expect(relay.logins).toEqual(
      secured.map((secure) => ({ ...LOGIN, secure })),
    );
    expect(relay.mails).toHaveLength(secured.length);
  });
});

describe('with no sender', () => {
  let plain;
  beforeAll(async () => {
    plain = await startServer({ CONTACT_EMAIL: 'desk@example.com' });
  });

  test.each([
    THROUGH_PROXY,
    { Forwarded: 'for=127.0.0.1' },
    { 'X-Real-IP': '127.0.0.1' },
    { 'X-Forwarded-For': '127.0.0.1' },
  ])(
    'a call with %j is told whom to ask, and nothing is logged',
    async (headers) => {
      const member = await newMember(plain);
      for (const [path, body] of [
        ['/api/phone-codes', { phone }],
        ['/api/reset-codes', { email: member.email }],
        ['/api/reset-codes', { email: newEmail() }],
        ['/api/me/codes', {}],
      ]) {
        const answer = await member.send('POST', path, body, headers);
        expect(answer).toMatchObject(refused(409, 'not_set_up'));
        expect(answer.body.message).toContain('Ask desk@example.com');
      }
      expect(plain.logLines.join()).not.toMatch(/One-time code/);
    },
  );

  test('the operator’s own call is logged, and anyone’s with LOG_CODES', async () => {
    const open = await startServer({ LOG_CODES: '1' });
    for (const [at, headers] of [[plain], [open, THROUGH_PROXY]]) {
      expect(
        await at.visitor.post('/api/phone-codes', { phone }, headers),
      ).toEqual({ destination: 'log' });
      expect(at.codeSentTo(phone)).toMatch(/^\d{6}$/);
    }
  });
});
