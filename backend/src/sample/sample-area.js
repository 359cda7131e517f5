import { randomUUID } from 'node:crypto';
import { WEEKEND } from '@nearlend/rules/handover-days';
import { Wear } from '@nearlend/rules/vocabulary';
import sample from 'lodash/sample.js';
import shuffle from 'lodash/shuffle.js';
import { AlertsService } from '../alerts/alerts.service.js';
import { Settings } from '../common/settings.js';
import { Database } from '../database/database.js';
import { IndexCounts } from '../search/index-counts.js';
import { Vocabulary } from '../search/vocabulary.js';
import { insertItems, sampleItem, scatter } from './sample-items.js';
import { insertSampleReviews } from './sample-reviews.js';

// None of them is among the demo's things.
const WISHES = [
  'tile cutter',
  'tile cutter',
  'tile cutter',
  'pressure washer',
  'pressure washer',
  'sewing machine',
];

/** Lists each of `things` around a centre, and has the `neighbourIds` review each other's and wish for more. Gives the items. */
export async function stockArea(
  app,
  centre,
  { things, neighbourIds, createdAt },
) {
  const timeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  const items = shuffle(things).map((thing, index) => {
    const { ownerId } = thing.photo;
    const item = sampleItem(thing, {
      point: scatter(centre, 0.8 + index / 50),
      ownerId,
      createdAt,
    });
    return {
      ...item,
      timeZone,
      handoverDays:
        neighbourIds.includes(ownerId) && item.meetupPref === 'Weekends'
          ? WEEKEND
          : null,
      condition: sample([Wear.LIKE_NEW, Wear.GOOD, Wear.GOOD, Wear.FAIR]),
      worth: thing.usualPrice * 2000,
      pickupNote: 'Sample note: side gate, ring twice.',
    };
  });

  await app.get(Database).transaction(async (tx) => {
    const counts = new IndexCounts();
    await insertItems(tx, items, app.get(Vocabulary), counts);
    counts.save(tx);
    await insertSampleReviews(
      tx,
      items.filter(({ ownerId }) => neighbourIds.includes(ownerId)),
      neighbourIds,
      { now: Date.now(), currency: app.get(Settings).currency },
    );
  });
  for (const [index, q] of WISHES.entries())
    await app
      .get(AlertsService)
      .keep({ id: neighbourIds[index] }, randomUUID(), { ...centre, q });
  return items;
}
