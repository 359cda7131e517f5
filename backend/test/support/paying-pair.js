import { MINUTE } from '@nearlend/rules/time';
import { newLender, newMember } from '../../../testing/factories.js';
import { expectBooksToBalance } from './expect-books.js';
import { startServer } from './test-server.js';

/** Mends the provider, and lets the timers finish what it missed. */
export async function retryPayments(server) {
  server.provider.recover();
  server.clock.advance(MINUTE);
  await server.runTimers();
}

/** Hands `use` the file's `{ server, lender, borrower, pair }`. After each test, a retry must leave the books balanced. */
export function withPayingPair(use) {
  let server;
  beforeAll(async () => {
    server = await startServer();
    const pair = {
      lender: await newLender(server),
      borrower: await newMember(server),
    };
    use({ server, pair, ...pair });
  });
  afterEach(async () => {
    await retryPayments(server);
    await expectBooksToBalance(server);
  });
}
