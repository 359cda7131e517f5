import { travel } from '@nearlend/rules/geography';
import { DAY } from '@nearlend/rules/time';
import { DESKTOP } from '../testing/browser.js';
import { LONDON, newEmail } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';

const onFirstStart = test.extend({ isFirstStart: true });

onFirstStart(
  'a new lender lists an item, and a new neighbour 3 km away finds it, also after a restart',
  async ({ open, server }) => {
    const lender = await open(server, '/', { position: LONDON });
    await lender.signUp(newEmail(), 'Sample lender');
    await lender.tap(/^Home area/);
    await lender.tap('Use my position');
    await lender.sees(/^You$/);
    await lender.tap('Confirm');
    await lender.setUpPayouts();
    await lender.sees('Payouts are set up');
    await lender.tap('Continue');
    await lender.goTo('My items');
    await lender.tap('List an item');
    await lender.addPhotos(['tall.jpg', 'mirrored.jpg']);
    await lender.fill({
      Title: 'Cordless drill',
      Price: '12,50',
      Description: 'Two batteries.',
      'Preferred meetup time': 'After six',
    });
    await lender.tap('Publish');
    await lender.sees('$12.50/day');

    const neighbour = await open(server, '/', {
      position: travel(LONDON, 3, 0),
    });
    await neighbour.signUp(newEmail(), 'Sample neighbour');
    await neighbour.tap('Continue');
    await expect(neighbour.cards).toContainText(
      /Cordless drill\$12\.50\/daytools.*(2\.9|3\.0|3\.1) km/,
    );
    await neighbour.cards.click();
    for (const text of [
      'Sample lender',
      'Two batteries.',
      'After six',
      'Insured for both of you',
      '1 / 2',
    ])
      await neighbour.sees(text);
    expect([...lender.errors, ...neighbour.errors]).toEqual([]);

    expect(await server.stop()).toBe(0);
    await server.start();
    const later = await open(server, '/', { position: LONDON });
    await later.signUp(newEmail(), 'Sample newcomer');
    await later.tap('Continue');
    await later.seesCards(['Cordless drill']);
    await later.imageLoads(later.cards.locator('img[src*="-card"]'));
  },
);

test('a lender, a borrower and an agent go through a whole rental', async ({
  open,
  server,
  lender,
  borrower,
  agent,
}) => {
  const lending = await open(lender, '/upload');
  await lending.addPhotos(['tall.jpg']);
  await lending.fill({ Title: 'Journey kayak', Price: '9' });
  await lending.choose('Hour');
  await lending.tap('Publish');
  await lending.sees('Published');

  const borrowing = await open(borrower);
  await borrowing.follow('Journey kayak');
  await borrowing.tap('Request');
  await borrowing.tap('One hour more');
  await borrowing.fill({ Message: 'For the canal, please.' });
  await borrowing.fillRequest();
  await borrowing.tap('Send request · $20.70');

  await lending.sees('Sample borrower requested “Journey kayak”');
  await lending.tap('Open');
  await lending.sees('For the canal, please.');
  await lending.tap('Approve');
  await lending.sees('Keep the item until the borrower has confirmed');
  await borrowing.sees('Meetup spot');

  await borrowing.tap('Chat');
  await borrowing.addPhotos(['geotagged.jpg']);
  await borrowing.fill({ Message: 'Is this the gate?' });
  await borrowing.tap('Send');
  await lending.tap('Chat');
  await lending.sees('Is this the gate?');
  await lending.imageLoads(lending.button('Chat photo 1').locator('img'));
  await lending.fill({ Message: 'That is the one.' });
  await lending.field('Message').press('Enter');
  await borrowing.sees('That is the one.');

  for (const app of [borrowing, lending]) {
    await app.tap('Back');
    await app.tap('Confirm handover');
    await app.tap(/^Yes, (I|they) have it/);
    await app.sees('Handover confirmed by you');
  }
  await borrowing.sees(/^Active$/);

  await server.clock.moveTo(Date.now() + DAY);
  for (const { page } of [borrowing, lending]) {
    await page.clock.setSystemTime(server.clock.now());
    await page.reload();
  }
  await lending.tap('Confirm return');
  await lending.tap('Yes, it is back');
  await lending.sees('Paid to you$17.10');

  await lending.tap('File a claim');
  await lending.choose(/Missing pieces/);
  await lending.fill({ Description: 'One paddle is missing.' });
  await lending.addPhotos(['cmyk.jpg']);
  await lending.tap('Send claim');
  await lending.sees('Medium, until an agent sets it');

  const desk = await open(agent, '/admin', { viewport: DESKTOP });
  await desk.follow('Journey kayak');
  await desk.imageLoads(desk.button('Claim photo 1').locator('img'));
  await desk.sees('Return confirmed by the lender');
  await desk.fill({ Reply: 'We are on it.' });
  await desk.tap('Send reply');
  await lending.sees('We are on it.');
  await desk.fill({ Outcome: 'The paddle will be replaced.' });
  await desk.tap('Resolve');
  await desk.tap('Yes, resolve');
  await lending.sees('The paddle will be replaced.');
  await expect(borrowing.button(/Claim: Missing pieces/)).toContainText(
    'Resolved',
  );

  await borrowing.tap('Leave a review');
  await borrowing.choose('5 stars');
  await borrowing.fill({ Comment: 'Steady and dry.' });
  await borrowing.tap('Post review');
  await borrowing.follow('Journey kayak');
  await borrowing.sees('5.0 (1)');
  await borrowing.sees('Steady and dry.');
});
