import { randomUUID } from 'node:crypto';
import {
  newEmail,
  newLender,
  newMember,
  PASSWORD,
  photoForm,
  rental,
} from '../../testing/factories.js';
import { RateLimitsService, RATES } from '../src/http/rate-limits.service.js';
import {
  refused,
  startServer,
  statusesOf,
  times,
} from './support/test-server.js';

let direct, proxied, small;
beforeAll(async () => {
  direct = await startServer({ RATE_LIMIT_SCALE: '1', PROXY_HOPS: '0' });
  proxied = await startServer({ RATE_LIMIT_SCALE: '1', PROXY_HOPS: '1' });
  small = await startServer({ RATE_LIMIT_SCALE: '0.05' });
});

const signIn = (server, email, password, forwardedFor) =>
  server.visitor.send(
    'POST',
    '/api/sessions',
    { email, password },
    { 'X-Forwarded-For': forwardedFor },
  );
const exhausted = (allowed, status) =>
  [...Array(allowed).fill(status), 429].sort();

test.each(Object.entries(RATES))(
  '%s allows its count and refuses the next',
  async (rate, { points }) => {
    const [limits, key] = [small.app.get(RateLimitsService), randomUUID()];
    for (let spent = 0; spent < Math.ceil(points * 0.05); spent += 1)
      await limits.spend(rate, key);
    await expect(limits.spend(rate, key)).rejects.toMatchObject({
      status: 429,
    });
    await limits.spend(rate, randomUUID());
  },
);

test('wrong passwords are limited, whatever address the caller claims', async () => {
  const { email } = await newMember(direct);
  expect(
    statusesOf(
      await times(11, (index) =>
        signIn(direct, email, 'wrong', `203.0.113.${index}`),
      ),
    ),
  ).toEqual(exhausted(10, 401));
  const response = await signIn(direct, email, PASSWORD, '203.0.113.99');
  expect(response).toMatchObject(refused(429, 'too_fast'));
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

test('behind a proxy only its own entry counts, so a guesser cannot lock the owner out', async () => {
  const { email } = await newMember(proxied);
  expect(
    statusesOf(
      await times(11, (index) =>
        signIn(proxied, email, 'wrong', `203.0.113.${index}, 198.51.100.1`),
      ),
    ),
  ).toEqual(exhausted(10, 401));
  expect((await signIn(proxied, email, PASSWORD, '198.51.100.2')).status).toBe(
    200,
  );
});

test('right passwords never count, so many members can share an address', async () => {
  const members = await times(15, () => newMember(direct));
  for (const { email } of [...members, ...Array(12).fill(members[0])])
    expect((await signIn(direct, email, PASSWORD, '')).status).toBe(200);
});

test('codes to one recipient are limited, account or not', async () => {
  const email = newEmail();
  expect(
    statusesOf(
      await times(6, () =>
        direct.visitor.send('POST', '/api/reset-codes', { email }),
      ),
    ),
  ).toEqual(exhausted(5, 202));
});

test('one member’s reads, writes and uploads are limited, and a neighbour’s are not', async () => {
  const [busy, uploader, neighbour] = await times(3, () => newMember(small));
  const read = () => busy.send('GET', '/api/me');
  expect(
    statusesOf([...(await times(31, read)), ...(await times(30, read))]),
  ).toEqual(exhausted(60, 200));
  expect(
    statusesOf(await times(16, () => busy.send('PATCH', '/api/me', {}))),
  ).toEqual(exhausted(15, 200));
  expect(
    statusesOf(
      await times(16, () => uploader.send('POST', '/api/media', photoForm())),
    ),
  ).toEqual(exhausted(15, 201));
  expect((await neighbour.send('GET', '/api/me')).status).toBe(200);
});

test('chat messages are limited', async () => {
  const pair = {
    lender: await newLender(small),
    borrower: await newMember(small),
  };
  const { chatId } = (await rental(pair, 'approved')).booking;
  const socket = await pair.borrower.connect();
  const answers = await times(7, (index) =>
    socket.emitWithAck('message:send', {
      chatId,
      clientId: `${index}`,
      body: 'Hello',
    }),
  );
  expect(answers.map(({ code }) => code)).toEqual([
    ...Array(6).fill(undefined),
    'too_fast',
  ]);
});
