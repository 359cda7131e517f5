import { MINUTE } from '@nearlend/rules/time';
import { startWithCast } from './cast.js';
import { expectBooksToBalance } from './expect-books.js';

/** Mends the provider, and lets the timers finish what it missed. */
export async function retryPayments(server) {
  server.provider.recover();
  server.clock.advance(MINUTE);
  await server.runTimers();
}

/** Hands `use` the file's server and members. After each test, a retry must leave the books balanced. */
export function withPayingPair(use) {
  let server;
  beforeAll(async () => {
    const cast = await startWithCast();
    ({ server } = cast);
    use(cast);
  });
  afterEach(async () => {
    await retryPayments(server);
    await expectBooksToBalance(server);
  });
}
