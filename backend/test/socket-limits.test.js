import { LIMITS } from '@nearlend/rules/limits';
import { WebSocket } from 'undici';
import { newMember, signIn } from '../../testing/factories.js';
import { waitFor } from '../../testing/wait-for.js';
import { startServer, times } from './support/test-server.js';

let server;
beforeAll(async () => (server = await startServer()));

/** Speaks Socket.IO by hand, and unlike its client never closes the link itself. */
async function bareLink(token) {
  const link = new WebSocket(
    `${server.url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket`,
  );
  const frames = [];
  link.onmessage = ({ data }) => frames.push(data);
  await waitFor(() => frames.length === 1);
  link.send(`40${JSON.stringify({ token })}`);
  await waitFor(() => frames.length === 2);
  return { link, answer: frames[1] };
}

// Well before Socket.IO would close it by itself, after 45 seconds.
const closes = (link) =>
  waitFor(() => link.readyState === WebSocket.CLOSED, 20_000);

test('a member’s sockets are limited across sign-ins, and closing one makes room', async () => {
  const member = await newMember(server);
  const elsewhere = await signIn(server, member.email);
  const outcomes = await Promise.allSettled(
    Array.from({ length: LIMITS.socketsAtOnce + 1 }, (_, index) =>
      (index % 2 ? member : elsewhere).connect(),
    ),
  );
  expect(outcomes.filter(({ reason }) => reason)).toMatchObject([
    { reason: { data: { code: 'too_many_sockets' } } },
  ]);
  expect((await (await newMember(server)).connect()).connected).toBe(true);

  outcomes.find(({ value }) => value).value.close();
  await waitFor(() => member.connect().catch(() => false));
});

test('sockets that have come and gone do not count', async () => {
  const member = await newMember(server);
  for (let round = 0; round < 5; round += 1)
    await times(LIMITS.socketsAtOnce / 4, async () =>
      (await member.connect()).close(),
    );
  expect((await member.connect()).connected).toBe(true);
});

test('a link is closed once its socket is refused, or has left', async () => {
  const stranger = await bareLink('not a token');
  expect(stranger.answer).toContain('not_signed_in');
  await closes(stranger.link);

  const { link } = await bareLink(
    (await newMember(server)).session.sessionToken,
  );
  link.send('41');
  await closes(link);
});
