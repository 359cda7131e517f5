import { MINUTE } from '@nearlend/rules/time';
import { act, newLender, newMember, rental } from '../../testing/factories.js';
import { refused, startServer } from './support/test-server.js';

let server, lender, borrower;
beforeAll(async () => (server = await startServer()));
beforeEach(async () => {
  [lender, borrower] = [await newLender(server), await newMember(server)];
});

test('the list puts live bookings first, by side, across pages', async () => {
  const made = [];
  for (let index = 0; index < 5; index += 1) {
    made.unshift((await rental({ lender, borrower }, 'requested')).booking);
    server.clock.advance(MINUTE);
  }
  for (const index of [0, 2, 3]) await act(lender, made[index], 'deny');
  const listed = await borrower.getAll('/api/bookings', {
    side: 'borrowing',
    limit: 2,
  });
  expect(listed.map(({ id }) => id)).toEqual(
    [1, 4, 0, 2, 3].map((index) => made[index].id),
  );
  expect(
    (await borrower.get('/api/bookings', { side: 'lending' })).items,
  ).toEqual([]);
});

test('in order of status, each group is whole before the next begins, across pages', async () => {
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
