import { jest } from '@jest/globals';
import { LIMITS } from '@nearlend/rules/limits';
import memoize from 'lodash/memoize.js';
import { newMember, photoForm } from '../../testing/factories.js';
import { waitFor } from '../../testing/wait-for.js';
import { SessionsService } from '../src/accounts/sessions.service.js';
import { currentCaller } from '../src/common/caller.js';
import {
  refused,
  startServer,
  statusesOf,
  times,
} from './support/test-server.js';

let server, sessions, greedy, neighbour;
// The members who asked the pool for a connection, and who got one, in order.
let asked, served;

beforeAll(async () => {
  server = await startServer({ RATE_LIMIT_SCALE: '1' });

  // The server checks a sign-in again after a few seconds, which it could not do while a test holds the database.
  sessions = server.app.get(SessionsService);
  const authenticate = memoize(sessions.authenticate.bind(sessions));
  jest.spyOn(sessions, 'authenticate').mockImplementation(authenticate);

  const { pool } = server.database;
  const connect = pool.connect.bind(pool);
  pool.connect = (callback) => {
    const memberId = currentCaller()?.memberId;
    if (!memberId) return connect(callback);
    asked.push(memberId);
    const note = () => served.push(memberId);
    if (!callback) return connect().finally(note);
    return connect((...lent) => {
      note();
      callback(...lent);
    });
  };
});

const call = (member) => member.send('GET', '/api/me');

// However fast or slow the machine, some time in the database is more than none.
beforeEach(async () => {
  [asked, served] = [[], []];
  [greedy, neighbour] = await times(2, () => newMember(server));
  await sessions.authenticate(neighbour.session.sessionToken);
  await call(greedy);
  expect(new Set(served)).toEqual(new Set([greedy.id]));
  [asked, served] = [[], []];
});

/** Takes every connection. Gives the function that hands back `count` of them, or all. */
async function occupyDatabase() {
  const { pool, embedded } = server.database;
  // On PostgreSQL, one is already listening for other servers.
  const held = await times(embedded ? 1 : pool.options.max - 1, () =>
    pool.connect(),
  );
  return (count = held.length) =>
    held.splice(0, count).forEach((connection) => connection.release());
}

test('a member’s call does not wait behind another’s backlog', async () => {
  const handBack = await occupyDatabase();
  const backlog = times(40, () => call(greedy));
  await waitFor(() => asked.length >= 40);
  const single = call(neighbour);
  await waitFor(() => asked.includes(neighbour.id));
  // Only one, since several that are lent in order may come ready in any order.
  handBack(1);
  await waitFor(() => served.length > 0);
  handBack();
  await Promise.all([backlog, single]);
  expect([asked[0], served[0]]).toEqual([greedy.id, neighbour.id]);
});

test('50 calls at once wait and are answered, and only the next is refused', async () => {
  const handBack = await occupyDatabase();
  const calls = Array.from({ length: LIMITS.callsAtOnce + 1 }, () =>
    call(greedy),
  );
  const first = await Promise.race(calls);
  const others = [
    call(neighbour),
    greedy.send('POST', '/api/media', photoForm()),
  ];
  await waitFor(() => asked.includes(neighbour.id));
  handBack();

  expect(first).toMatchObject(refused(429, 'too_fast'));
  expect(first.headers.get('retry-after')).toBe('1');
  expect(statusesOf(await Promise.all(calls))).toEqual([
    ...Array(50).fill(200),
    429,
  ]);
  expect(statusesOf(await Promise.all(others))).toEqual([200, 201]);
  expect(statusesOf(await times(50, () => call(greedy)))).toEqual(
    Array(50).fill(200),
  );
});
