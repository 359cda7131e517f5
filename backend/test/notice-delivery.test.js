import { act, newLender, newMember, rental } from '../../testing/factories.js';
import { waitFor } from '../../testing/wait-for.js';
import { startServer } from './support/test-server.js';

let server, lender, borrower, pair;
beforeAll(async () => (server = await startServer()));
beforeEach(async () => {
  lender = await newLender(server, { displayName: 'Sample lender' });
  borrower = await newMember(server);
  pair = { lender, borrower };
});

test('each side hears of each change: live if connected, later if not', async () => {
  const { booking } = await rental(pair, 'requested');
  const socket = await borrower.connect();
  await act(lender, booking, 'approve');
  await waitFor(() => socket.heard.length > 0);
  expect(socket.heard).toMatchObject([
    [
      'notice',
      {
        bookingId: booking.id,
        body: expect.stringMatching(/^Sample lender approved/),
      },
    ],
  ]);
  socket.close();

  server.clock.moveTo(booking.start);
  await server.runTimers();
  await server.runTimers();
  const notices = await borrower.get('/api/notices');
  expect([notices.unseen, notices.items[0].body]).toEqual([
    2,
    expect.stringMatching(/starts now/),
  ]);
  expect(
    (await lender.getAll('/api/notices')).filter(
      ({ bookingId }) => bookingId === booking.id,
    ),
  ).toHaveLength(3);
  await borrower.post('/api/notices/seen', {
    until: notices.items[0].createdAt,
  });
  expect((await borrower.get('/api/notices')).unseen).toBe(0);
});

test('notices can be marked seen one by one, and only by their owner', async () => {
  for (let count = 0; count < 2; count += 1) await rental(pair, 'approved');
  const unseenIds = async () =>
    (await borrower.getAll('/api/notices'))
      .filter(({ seen }) => !seen)
      .map(({ id }) => id);
  const [first, second] = await unseenIds();
  const until = server.clock.now();
  await borrower.post('/api/notices/seen', { until, ids: [first] });
  await lender.post('/api/notices/seen', { until, ids: [second] });
  expect(await unseenIds()).toEqual([second]);
});
