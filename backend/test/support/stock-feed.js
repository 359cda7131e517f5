import { randomUUID } from 'node:crypto';
import { DAY } from '@nearlend/rules/time';
import { newLender, period, publish } from '../../../testing/factories.js';
import { insertItems } from '../../src/sample/sample-items.js';
import { IndexCounts } from '../../src/search/index-counts.js';
import { Vocabulary } from '../../src/search/vocabulary.js';
import { CROWD, sampleListings } from './feed-generators.js';
import { startServer } from './test-server.js';

export const insertListings = (server, some) =>
  server.database.transaction(async (tx) => {
    const counts = new IndexCounts();
    const rows = some.map(({ blocked, ...row }) => row);
    await insertItems(tx, rows, server.app.get(Vocabulary), counts);
    await counts.save(tx);
  });

/** A server with thousands of generated `items`. Those that are `blocked` are so for the `blockedDates`. */
export async function stockFeed() {
  const server = await startServer();
  const lender = await newLender(server);
  const owner = await newLender(server);
  const { coverPhotoId } = await server.db.item.findUnique({
    where: { id: (await publish(lender, { lat: 33, lng: 33 })).id },
  });
  const items = sampleListings().map((fields, index) => ({
    ...fields,
    id: randomUUID(),
    ownerId: index < CROWD ? owner.id : lender.id,
    meetupPref: '',
    coverPhotoId,
    coverPlaceholder: '',
    status: 'active',
    createdAt: new Date(),
  }));
  const blockedDates = period(server, DAY, DAY);
  await insertListings(server, items);
  await server.db.blockedPeriod.createMany({
    data: items
      .filter(({ blocked }) => blocked)
      .map(({ id }) => ({ itemId: id, ...blockedDates })),
  });
  await server.database.pool.query('ANALYZE');
  return { server, lender, items, blockedDates };
}
