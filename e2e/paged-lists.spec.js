import { rental } from '../testing/factories.js';
import { test } from './support/desk.js';

const PAGE = 20;

// The feed, Search, My items, reviews and a chat's messages are tried beside their other tests.
test('Bookings, Inbox, Updates and the claim queue each load their next page after a reconnect', async ({
  open,
  lender,
  borrower,
  agent,
}) => {
  for (let number = 1; number <= PAGE + 1; number += 1) {
    const { booking } = await rental({ lender, borrower }, 'active', {
      item: { title: `Thing ${number}` },
    });
    await lender.post(`/api/bookings/${booking.id}/claims`, {
      type: 'damaged',
      description: 'It leaks.',
    });
  }

  for (const [member, path, last] of [
    [borrower, '/bookings', 1],
    [borrower, '/inbox', 1],
    [borrower, '/notices', 1],
    [agent, '/admin', PAGE + 1],
  ]) {
    await test.step(path, async () => {
      const app = await open(member, path, {
        prepare: (page, line) => void line.hold(/cursor=/),
      });
      await app.sees(/Thing \d/);
      app.line.cut();
      await app.scrollTo(app.text('Reconnect to see more.'));
      app.line.restore();
      await app.scrollTo(app.text(new RegExp(`Thing ${last}\\b`)).last());
      await app.page.close();
    });
  }
});
