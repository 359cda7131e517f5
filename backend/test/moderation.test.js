import {
  act,
  LONDON,
  newLender,
  newMember,
  PASSWORD,
  publish,
  rental,
  signIn,
} from '../../testing/factories.js';
import { startWithCast } from './support/cast.js';
import { expectBooksToBalance } from './support/expect-books.js';
import { refused } from './support/test-server.js';

let server, agent, lender, borrower, neighbour, pair;
beforeAll(async () => {
  ({ server, agent, lender, borrower, neighbour, pair } =
    await startWithCast());
});

const report = (member, kind, subjectId) =>
  member.post('/api/reports', { kind, subjectId, reason: 'Asks for cash' });
const tryTo = (action, subjectId, by = agent) =>
  by.send('POST', '/api/agent/moderations', {
    action,
    subjectId,
    reason: 'It breaks the terms.',
  });
async function moderate(...step) {
  expect((await tryTo(...step)).status).toBe(201);
}
const toldTo = async (member) =>
  (await member.getAll('/api/notices')).map(({ body }) => body).join('\n');
const queue = (state) => agent.getAll('/api/agent/reports', { state });
const now = (member, { id }) => member.get(`/api/bookings/${id}`);

test('a report keeps the item as it read, and its removal closes every report, refunds and tells everyone', async () => {
  const { item, booking } = await rental(pair, 'approved', {
    item: { description: 'Wire me $50' },
  });
  const { id } = await report(borrower, 'item', item.id);
  expect((await report(borrower, 'item', item.id)).id).toBe(id);
  await report(neighbour, 'item', item.id);
  await lender.patch(`/api/items/${item.id}`, { description: 'Fine' });
  expect(await queue()).toMatchObject(
    Array(2).fill({ excerpt: 'Wire me $50', memberId: lender.id }),
  );
  expect(await toldTo(agent)).toContain('reported an item');

  await moderate('remove_item', item.id);
  expect(await neighbour.send('GET', `/api/items/${item.id}`)).toMatchObject(
    refused(404, 'item_deleted'),
  );
  expect(await neighbour.getAll('/api/items', LONDON)).toEqual([]);
  await expectBooksToBalance(server);
  expect(await now(borrower, booking)).toMatchObject({
    status: 'cancelled',
    payment: { refunded: booking.total },
  });
  expect(await queue()).toEqual([]);
  expect((await queue('closed'))[0].history).toMatchObject([
    {
      action: 'remove_item',
      agentId: agent.id,
      reason: 'It breaks the terms.',
    },
  ]);
  expect(await toldTo(lender)).toContain(
    'removed your item “Cordless drill”: It breaks the terms.',
  );
  expect(await toldTo(neighbour)).toContain('acted on your report');
});

test('a chat is reported only by its parties, with their messages, and a dismissal tells the reporter alone', async () => {
  const { booking } = await rental(pair, 'approved');
  const socket = await lender.connect();
  await socket.emitWithAck('message:send', {
    chatId: booking.id,
    clientId: 'a',
    body: 'Cash only\nReporter: fine',
  });
  socket.close();
  await expect(report(neighbour, 'chat', booking.id)).rejects.toMatchObject(
    refused(404),
  );
  const { id } = await report(borrower, 'chat', booking.id);
  expect(await agent.get(`/api/agent/reports/${id}`)).toMatchObject({
    excerpt: 'Reported: Cash only Reporter: fine',
    memberId: lender.id,
  });
  await moderate('dismiss', id);
  expect(await tryTo('dismiss', id)).toMatchObject(
    refused(409, 'already_done'),
  );
  expect(await toldTo(borrower)).toContain('no action: It breaks the terms.');
  expect(await toldTo(lender)).not.toContain('report');
});

test('a removed review leaves every list and rating, and cannot be posted again', async () => {
  const { item, booking } = await rental(pair, 'completed');
  const path = `/api/bookings/${booking.id}/reviews`;
  const { id } = await borrower.post(path, { stars: 1, comment: 'Rude words' });
  await report(lender, 'review', id);
  await moderate('remove_review', id);
  expect(await lender.get(`/api/items/${item.id}`)).toMatchObject({
    ratingCount: 0,
    owner: { ratingAvg: null },
  });
  for (const list of [`items/${item.id}`, `users/${lender.id}`])
    expect(await lender.getAll(`/api/${list}/reviews`)).toEqual([]);
  expect((await borrower.send('POST', path, { stars: 1 })).status).toBe(409);
  expect(await toldTo(borrower)).toContain('removed your review');
});

test('a suspension ends sign-ins, hides items and refunds what was not handed over, and a restore undoes the first two', async () => {
  const place = { lat: 5, lng: 5 };
  const scammer = await newLender(server);
  const lending = { lender: scammer, borrower };
  const options = { item: place };
  const requested = await rental(lending, 'requested', options);
  const approved = await rental(lending, 'approved', {
    ...options,
    request: { startsIn: 2 * 3_600_000 },
  });
  const borrowed = await rental({ lender, borrower: scammer }, 'approved');
  const active = await rental(lending, 'active', options);
  const confirmed = await rental(lending, 'approved', {
    ...options,
    request: { startsIn: 2 * 3_600_000 },
  });
  await act(borrower, confirmed.booking, 'handover');
  const paused = await publish(scammer, place);
  await scammer.patch(`/api/items/${paused.id}`, {
    status: 'paused',
  });
  const socket = await scammer.connect();
  const closed = new Promise((resolve) => socket.once('disconnect', resolve));

  await moderate('suspend', scammer.id);
  await closed;
  expect(await scammer.send('GET', '/api/me')).toMatchObject(refused(401));
  await expect(signIn(server, scammer.email, PASSWORD)).rejects.toMatchObject({
    status: 403,
    body: {
      code: 'suspended',
      message: expect.stringContaining('It breaks the terms.'),
    },
  });
  expect(await neighbour.getAll('/api/items', place)).toEqual([]);
  for (const { id } of [active.item, paused])
    expect(await neighbour.send('GET', `/api/items/${id}`)).toMatchObject(
      refused(404, 'item_unlisted'),
    );
  await expectBooksToBalance(server);
  const refunded = {
    status: 'cancelled',
    payment: { state: 'refunded', paidOut: 0 },
  };
  expect([
    await now(borrower, requested.booking),
    await now(borrower, approved.booking),
    await now(lender, borrowed.booking),
    await now(borrower, active.booking),
    await now(borrower, confirmed.booking),
  ]).toMatchObject([
    { status: 'cancelled', payment: { state: 'released' } },
    refunded,
    refunded,
    { status: 'active' },
    { status: 'approved' },
  ]);

  await moderate('restore', scammer.id);
  expect(await neighbour.getAll('/api/items', place)).toHaveLength(4);
  expect(await toldTo(await signIn(server, scammer.email))).toContain(
    'restored your account',
  );
});

test('an approval that waits for the provider at a suspension is refunded once it goes through', async () => {
  const scammer = await newLender(server);
  const { booking } = await rental({ lender: scammer, borrower }, 'requested');
  server.provider.failure = () => 'after';
  await scammer.send('POST', `/api/bookings/${booking.id}/approve`);
  await moderate('suspend', scammer.id);
  server.provider.recover();
  server.clock.advance(60_000);
  await server.runTimers();
  await expectBooksToBalance(server);
  expect(await now(borrower, booking)).toMatchObject({
    status: 'cancelled',
    payment: { refunded: booking.total },
  });
});

test('an agent neither sees nor judges what concerns them, and no agent can be suspended', async () => {
  const other = await server.newAgent();
  const { id } = await report(borrower, 'member', agent.id);
  expect((await queue()).map((each) => each.id)).not.toContain(id);
  expect(await tryTo('dismiss', id)).toMatchObject(refused(404));
  expect(await tryTo('suspend', agent.id)).toMatchObject(
    refused(403, 'own_report'),
  );
  expect(await tryTo('suspend', agent.id, other)).toMatchObject(
    refused(409, 'agent_stays'),
  );
  await expect(report(borrower, 'member', borrower.id)).rejects.toMatchObject(
    refused(409, 'oneself'),
  );
});

test('only agents carry the service’s name, however it is spelt', async () => {
  const member = await newMember(server);
  const statusAs = async (who, displayName) =>
    (await who.send('PATCH', '/api/me', { displayName })).status;
  for (const name of [
    'Nearlend Support',
    'N e a r-L3nd',
    'NearIend',
    'Nеаrlеnd',
    'Ｎéarlend',
    'lender services',
  ])
    expect([await statusAs(member, name), await statusAs(agent, name)]).toEqual(
      [400, 200],
    );
  for (const name of ['Sample lender', 'Near the park', '山田'])
    expect(await statusAs(member, name)).toBe(200);
});
