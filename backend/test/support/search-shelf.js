import { travel } from '@nearlend/rules/geography';
import { publish } from '../../../testing/factories.js';

let placesUsed = 0;

/** Publishes titles, or items' fields, nearest first and far from any others. Gives ways to search there. */
export async function stock(lender, listings) {
  placesUsed += 1;
  const place = { lat: Math.floor(placesUsed / 100), lng: placesUsed % 100 };
  const items = [];
  for (const [index, listing] of listings.entries()) {
    const fields = typeof listing === 'string' ? { title: listing } : listing;
    const point = travel(place, index + 1, 0);
    items.push(
      await publish(lender, { category: 'other', ...fields, ...point }),
    );
  }
  const find = (q, query) =>
    lender.getAll('/api/items', { ...place, q, ...query });
  return {
    place,
    items,
    nearest: async (q) => (await find(q)).map(({ title }) => title),
    /** A partial match has "~" before its title. */
    best: async (q, query) =>
      (await find(q, { sort: 'best', ...query })).map(({ title, match }) =>
        match === 'full' ? title : `~${title}`,
      ),
  };
}
