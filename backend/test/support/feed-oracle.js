// What the feed must answer, worked out by brute force from a plain list of items.
import { distanceKm, publicPoint } from '@nearlend/rules/geography';

const kmFrom = (origin, item) => distanceKm(origin, publicPoint(item));

const hasWord =
  ({ title, description }) =>
  (word) =>
    ` ${title} ${description}`.toLowerCase().includes(` ${word}`);

function matchOf(item, { q = '', sort }) {
  const words = q.split(' ');
  if (words.every(hasWord(item))) return 'full';
  // Nearly every item is "barely used", so sharing that says nothing.
  const telling = words.filter(
    (word) => !['blue', 'barely', 'used'].includes(word),
  );
  return sort === 'best' && telling.some(hasWord(item)) ? 'partial' : null;
}

export const bruteForce = (
  items,
  { radius, category, q, sort, maxPrice, priceUnit, start, ...origin },
) =>
  items.filter(
    (item) =>
      item.status === 'active' &&
      (!category || item.category === category) &&
      (!priceUnit || item.priceUnit === priceUnit) &&
      (!maxPrice || item.price <= maxPrice) &&
      (!start || !item.blocked) &&
      matchOf(item, { q, sort }) &&
      kmFrom(origin, item) <= radius,
  );

export function expectNearestFirst(items, origin, cards) {
  const byId = new Map(items.map((item) => [item.id, item]));
  const distances = cards.map(({ id }) => kmFrom(origin, byId.get(id)));
  expect(
    distances.filter((km, index) => km < distances[index - 1] - 1e-9),
  ).toEqual([]);
  expect(
    cards.filter(
      (card, index) => Math.abs(card.distanceKm - distances[index]) > 0.001,
    ),
  ).toEqual([]);
}

/** Items with the same words have the same grade, so they come in one run that is nearest first. */
export function expectInGrades(items, query, cards) {
  const byId = new Map(items.map((item) => [item.id, item]));
  const matches = cards.map(({ id }) => matchOf(byId.get(id), query));
  expect(cards.map(({ match }) => match)).toEqual(matches.toSorted());
  expect(matches).toEqual(matches.toSorted());

  let run = 0;
  const runs = new Map();
  for (const [index, { id, distanceKm: km }] of cards.entries()) {
    if (km < cards[index - 1]?.distanceKm) run += 1;
    const words = `${byId.get(id).title}: ${byId.get(id).description}`;
    runs.set(words, (runs.get(words) ?? new Set()).add(run));
  }
  expect([...runs].filter(([, { size }]) => size > 1)).toEqual([]);
}
