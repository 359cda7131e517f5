import { randomUUID } from 'node:crypto';
import { ItemStatus } from '@nearlend/rules/vocabulary';
import pick from 'lodash/pick.js';
import { AlertsService } from '../alerts/alerts.service.js';
import { SavedItemsService } from '../items/saved-items.service.js';
import { ListingsService } from '../listings/listings.service.js';
import { fullPath } from '../media/photo-paths.js';
import { SAMPLE_CENTRE } from './sample-items.js';

/** The borrower saves a few items, of which one is then paused, and keeps a search that a new item meets. */
export async function playSampleBrowsing(app, { lender, borrower, items }) {
  const listings = app.get(ListingsService);
  const others = items.filter(({ ownerId }) => ownerId !== lender.id);
  for (const { id } of others.slice(2, 6))
    await app.get(SavedItemsService).save(borrower, id);
  await listings.edit({ id: others[2].ownerId }, others[2].id, {
    status: ItemStatus.PAUSED,
  });

  await app
    .get(AlertsService)
    .keep(borrower, randomUUID(), { ...SAMPLE_CENTRE, q: 'bell tent' });
  const tent = others.find(
    ({ title, category }) => title.includes('tent') && category === 'outdoor',
  );
  await listings.publish({ id: tent.ownerId }, randomUUID(), {
    ...pick(tent, [
      'category',
      'price',
      'priceUnit',
      'description',
      'lat',
      'lng',
    ]),
    title: 'Canvas bell tent',
    photoUrls: [fullPath({ id: tent.coverPhotoId })],
  });
}
