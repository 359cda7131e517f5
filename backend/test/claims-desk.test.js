import { HOUR, MINUTE } from '@nearlend/rules/time';
import { newLender, newMember, rental } from '../../testing/factories.js';
import { later, newsFor } from './support/booking-steps.js';
import { startServer } from './support/test-server.js';

let server, agent, pair;
beforeAll(async () => {
  server = await startServer();
  agent = await server.newAgent();
  pair = { lender: await newLender(server), borrower: await newMember(server) };
});

async function newClaim() {
  const { booking } = await rental(pair, 'active');
  return pair.lender.post(`/api/bookings/${booking.id}/claims`, {
    type: 'damaged',
    description: 'Bent.',
  });
}

const setSeverity = ({ id }, severity) =>
  agent.patch(`/api/agent/claims/${id}`, { severity });

test('lowering the severity ends an escalation, and a new one comes before the new deadline', async () => {
  const claim = await newClaim();
  const alertsAfter = async (time) => {
    server.clock.moveTo(later(claim.filedAt, time));
    await server.runTimers();
    const news = await newsFor(agent, claim.booking);
    return news.filter((body) => body.startsWith('Escalated')).length;
  };
  await setSeverity(claim, 'high');
  expect(await alertsAfter(HOUR)).toBe(1);
  expect((await setSeverity(claim, 'low')).escalatedAt).toBeNull();
  expect(await alertsAfter(47 * HOUR - 1)).toBe(1);
  expect(await alertsAfter(47 * HOUR)).toBe(2);

  expect((await setSeverity(claim, 'medium')).escalatedAt).not.toBeNull();
  expect(await alertsAfter(48 * HOUR)).toBe(2);
});

test('closed claims are listed apart, latest first', async () => {
  const claims = [await newClaim(), await newClaim(), await newClaim()];
  for (const { id } of [claims[1], claims[0]]) {
    server.clock.advance(MINUTE);
    await agent.post(`/api/agent/claims/${id}/outcome`, {
      status: 'rejected',
      resolution: 'Wear and tear.',
    });
  }
  const closed = await agent.getAll('/api/agent/claims', {
    state: 'closed',
    limit: 1,
  });
  expect(closed.map(({ id }) => id)).toEqual([claims[0].id, claims[1].id]);
});
