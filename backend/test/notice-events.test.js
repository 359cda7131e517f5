import { newLender, newMember, rental } from '../../testing/factories.js';
import { startServer } from './support/test-server.js';

test('a notice is stored as its event, with no name in it, and is worded when read', async () => {
  const server = await startServer();
  const lender = await newLender(server);
  const borrower = await newMember(server, { displayName: 'Sample first' });
  const { booking } = await rental({ lender, borrower }, 'requested');
  const told = async (member) =>
    (await member.getAll('/api/notices'))
      .filter(({ bookingId }) => bookingId === booking.id)
      .map(({ body }) => body);
  expect(await told(lender)).toEqual([
    'Sample first requested “Cordless drill”.',
  ]);

  await borrower.patch('/api/me', { displayName: 'Sample second' });
  expect([...(await told(lender)), ...(await told(borrower))]).toEqual([
    'Sample second requested “Cordless drill”.',
    'You requested “Cordless drill”.',
  ]);
  const stored = await server.db.notice.findMany({
    where: { bookingId: booking.id },
  });
  expect(stored).toMatchObject(
    Array(2).fill({ event: 'requested', body: null }),
  );
  expect(JSON.stringify(stored)).not.toContain('Sample');
});
