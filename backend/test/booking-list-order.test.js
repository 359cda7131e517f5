import { MINUTE } from '@nearlend/rules/time';
import { act, newLender, newMember, rental } from '../../testing/factories.js';
import { refused, startServer } from './support/test-server.js';

test('in order of status, each group is whole before the next begins, across pages', async () => {
  const server = await startServer();
  const [lender, borrower] = [await newLender(server), await newMember(server)];
  const made = [];
  for (const answer of [null, 'deny', 'approve', null, 'approve', 'deny']) {
    const { booking } = await rental({ lender, borrower }, 'requested');
    made.push(answer ? await act(lender, booking, answer) : booking);
    server.clock.advance(MINUTE);
  }
  for (const limit of [1, 3, 20]) {
    const listed = await lender.getAll('/api/bookings', {
      order: 'status',
      limit,
    });
    expect(listed.map(({ id }) => id)).toEqual(
      [3, 0, 4, 2, 5, 1].map((index) => made[index].id),
    );
  }

  const { nextCursor } = await lender.get('/api/bookings', { limit: 1 });
  expect(
    await lender.send('GET', `/api/bookings?order=status&cursor=${nextCursor}`),
  ).toMatchObject(refused(400));
});
