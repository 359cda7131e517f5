import { jest } from '@jest/globals';
import { DAY } from '@nearlend/rules/time';
import {
  idempotencyKey,
  itemFields,
  LONDON,
  newLender,
  newMember,
  period,
  publish,
  rental,
  requestFields,
} from '../../testing/factories.js';
import { currentCaller } from '../src/common/caller.js';
import { WatchedConnection } from '../src/database/connection.js';
import { startServer } from './support/test-server.js';

// These come only now and then: the check of a sign-in, and the settings of a connection.
const OCCASIONAL = /FROM sessions|^SET /;

let server, lender, borrower, item, booking;

beforeAll(async () => {
  server = await startServer();
  [lender, borrower] = [await newLender(server), await newMember(server)];
  for (const status of ['requested', 'approved', 'approved', 'active'])
    ({ item, booking } = await rental({ lender, borrower }, status));
});

/** Every statement that a call sends, with BEGIN, COMMIT and the news for other servers. */
async function statementsOf(call) {
  const sent = [];
  const { query } = WatchedConnection.prototype;
  const spy = jest
    .spyOn(WatchedConnection.prototype, 'query')
    .mockImplementation(function record(statement, ...rest) {
      if (currentCaller()?.memberId) sent.push(statement.text ?? statement);
      return query.call(this, statement, ...rest);
    });
  await call().finally(() => spy.mockRestore());
  return sent.filter((text) => !OCCASIONAL.test(text));
}

async function expectAtMost(most, call) {
  const sent = await statementsOf(call);
  expect(sent.length).toBeGreaterThan(0);
  expect(sent).toEqual(sent.slice(0, most));
}

test.each([
  ['The feed', () => borrower.get('/api/items', LONDON)],
  ['An item', () => borrower.get(`/api/items/${item.id}`)],
  ['My items', () => lender.get('/api/me/items')],
  [
    'A search of My items',
    () => lender.get('/api/me/items', { q: 'drill', status: 'out' }),
  ],
  ['Saved items', () => lender.get('/api/me/saved-items')],
  ['Earnings', () => lender.get('/api/me/earnings')],
  ['A lender’s items', () => borrower.get(`/api/users/${lender.id}/items`)],
  ['The inbox', () => lender.get('/api/chats')],
  ['Open chats', () => lender.get('/api/chats', { only: 'open' })],
  ['The bookings list', () => lender.get('/api/bookings')],
  [
    'Bookings by status',
    () => lender.get('/api/bookings', { side: 'lending', order: 'status' }),
  ],
  ['One booking', () => lender.get(`/api/bookings/${booking.id}`)],
])('%s takes one statement', (_, call) => expectAtMost(1, call));

test('a feed page takes one statement with a block too', async () => {
  const member = await newMember(server);
  await member.call('PUT', `/api/me/blocks/${lender.id}`);
  await expectAtMost(1, async () =>
    expect((await member.get('/api/items', LONDON)).items).toEqual([]),
  );
});

test('a publish with its key takes at most 10 statements', async () => {
  const fields = await itemFields(lender, {
    blockedPeriods: [period(server, DAY, DAY)],
  });
  await expectAtMost(10, () =>
    lender.post('/api/items', fields, idempotencyKey()),
  );
});

test('with their keys, a request takes at most 16 statements and its approval 14', async () => {
  const fields = requestFields(server, await publish(lender));
  let id;
  await expectAtMost(16, async () => {
    ({ id } = await borrower.post('/api/bookings', fields, idempotencyKey()));
  });
  await expectAtMost(14, () =>
    lender.post(`/api/bookings/${id}/approve`, {}, idempotencyKey()),
  );
});
