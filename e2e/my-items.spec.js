import { publish, request } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';
import { doubleTap } from './support/taps.js';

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

    await app.onItem('Ladder', 'Edit');
    await app.uploaded(1);
    await app.fill({ Title: 'Steps' });
    await app.tap('Save');
    await feedShows(['Steps']);
    await app.onItem('Steps', 'Pause');
    await app.sees(/^Paused$/);
    await feedShows([]);
    await app.onItem('Steps', 'Resume');
    await feedShows(['Steps']);
    await app.onItem('Steps', 'Delete');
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
    await app.scrollTo(app.menuOf('Oldest'));
    await app.onItem('Oldest', 'Delete');
    await app.tap('Delete');
    await app.sees('This item has bookings under way');
  });

  test('a refusal is never drawn behind the tab bar, and offers Pause', async ({
    open,
    lender,
    borrower,
  }) => {
    await request(borrower, await publish(lender, { title: 'Booked' }));
    const app = await open(lender, '/my-items', {
      viewport: { width: 390, height: 310 },
    });
    await app.onItem('Booked', 'Delete');
    await app.tap('Delete');
    const isOnTop = (element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return element.contains(
        document.elementFromPoint(x + width / 2, y + height / 2),
      );
    };
    await expect
      .poll(() => app.text('has bookings under way').evaluate(isOnTop))
      .toBe(true);
    await app.tap('Pause it');
    await expect(app.button('Paused: Booked')).toBeVisible();
  });

  test('Pause and Delete show what happened, whatever the line does', async ({
    open,
    lender,
  }) => {
    await publish(lender, { title: 'Kayak' });
    const app = await open(lender, '/my-items');
    app.line.drop(/^PATCH/, { times: 2 });
    await app.onItem('Kayak', 'Pause');
    await app.sees('did not go through');
    await app.sees('Available');

    app.line.loseAnswer(/^(PATCH|DELETE)/, { times: Infinity });
    await app.menuOf('Kayak').click();
    await doubleTap(app.button('Pause'));
    await app.sees(/^Paused$/);
    await app.onItem('Kayak', 'Delete');
    await app.tap('Delete');
    await app.sees('Lend your first item');
  });
});
