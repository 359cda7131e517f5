import { publish, request } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';

test.describe('My items', () => {
  test('edit, pause, resume and delete each show in the feed at once', async ({
    open,
    place,
    lender,
  }) => {
    await publish(lender, { ...place, title: 'Ladder' });
    const app = await open(lender);
    const feedShows = async (titles) => {
      await app.goTo('Feed');
      await app.seesCards(titles);
      await app.goTo('My items');
    };
    await expect(app.cards).toContainText('Yours');
    await feedShows(['Ladder']);

    await app.tap('Edit Ladder');
    await app.uploaded(1);
    await app.fill({ Title: 'Steps' });
    await app.tap('Save');
    await feedShows(['Steps']);
    await app.tap('Pause Steps');
    await app.sees(/^paused$/);
    await feedShows([]);
    await app.tap('Resume Steps');
    await feedShows(['Steps']);
    await app.tap('Delete Steps');
    await app.tap('Delete');
    await app.sees('Lend your first item');
    await feedShows([]);
  });

  test('pages, and says why a booked item cannot be deleted', async ({
    open,
    lender,
    borrower,
  }) => {
    await request(borrower, await publish(lender, { title: 'Oldest' }));
    for (let index = 0; index < 24; index += 1) await publish(lender);
    const app = await open(lender, '/my-items');
    await app.scrollTo(app.button('Delete Oldest'));
    await app.tap('Delete Oldest');
    await app.tap('Delete');
    await app.sees('This item has bookings under way');
  });
});
