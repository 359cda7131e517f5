import { LIMITS } from '@nearlend/rules/limits';
import { newMember, photoForm } from '../../testing/factories.js';
import { waitFor } from '../../testing/wait-for.js';
import { currentCaller } from '../src/common/caller.js';
import {
  refused,
  startServer,
  statusesOf,
  times,
} from './support/test-server.js';

let server, greedy, neighbour;
// The members who asked the pool for a connection, and who got one, in order.
let asked, served;

beforeAll(async () => {
  server = await startServer({ RATE_LIMIT_SCALE: '1' });
  const { pool } = server.database;
  const connect = pool.connect.bind(pool);
  pool.connect = (callback) => {
    const memberId = currentCaller()?.memberId;
    if (!memberId || !callback) return connect(callback);
    asked.push(memberId);
    return connect((...lent) => {
      served.push(memberId);
      callback(...lent);
    });
  };
});

beforeEach(async () => {
  [asked, served] = [[], []];
  [greedy, neighbour] = await times(2, () => newMember(server));
});

const call = (member) => member.send('GET', '/api/me');

/** Takes every connection, once both sign-ins have been checked. Gives the function that hands them back. */
async function occupyDatabase() {
  await call(neighbour);
  await times(10, () => call(greedy));
  [asked, served] = [[], []];
  const { pool, embedded } = server.database;
  // On PostgreSQL, one is already listening for other servers.
  const held = await times(embedded ? 1 : pool.options.max - 1, () =>
    pool.connect(),
  );
  return () => held.forEach((connection) => connection.release());
}

test('a member’s call does not wait behind another’s backlog', async () => {
  const handBack = await occupyDatabase();
  const backlog = times(40, () => call(greedy));
  await waitFor(() => asked.length > 0);
  const single = call(neighbour);
  await waitFor(() => asked.includes(neighbour.id));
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
