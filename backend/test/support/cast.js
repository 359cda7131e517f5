import { newLender, newMember } from '../../../testing/factories.js';
import { startServer } from './test-server.js';

/** A new server, with everyone who can have a part in a booking. */
export async function startWithCast() {
  const server = await startServer();
  const [agent, lender, borrower, neighbour] = await Promise.all([
    server.newAgent(),
    newLender(server),
    newMember(server),
    newMember(server),
  ]);
  return {
    server,
    agent,
    lender,
    borrower,
    neighbour,
    pair: { lender, borrower },
  };
}
