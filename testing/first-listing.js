import { LONDON, newLender, newMember, publish } from './factories.js';

/** Uses a running server as a new lender and a neighbour would, and says what came of it. */
export async function tryFirstListing(server) {
  await publish(await newLender(server), { title: 'First drill' });
  const neighbour = await newMember(server);
  const [card] = (await neighbour.get('/api/items', { ...LONDON, q: 'first' }))
    .items;
  const page = String(await neighbour.get('/items/any'));
  const scripts = await Promise.all(
    Array.from(page.matchAll(/src="([^"]+\.js)"/g), ([, path]) =>
      neighbour.get(path),
    ),
  );
  return {
    found: card.title,
    hasPhoto: (await neighbour.get(card.cardUrl)).length > 0,
    hasWebApp: Buffer.concat(scripts).length > 100_000,
  };
}

export const FIRST_LISTING_WORKS = {
  found: 'First drill',
  hasPhoto: true,
  hasWebApp: true,
};
