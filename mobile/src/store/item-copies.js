import { distanceKm, publicPoint } from '@nearlend/rules/geography';
import { ItemStatus } from '@nearlend/rules/vocabulary';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { api } from '../api';
// A stored answer can be revised only once its endpoint is defined, whether or not its screen has opened.
import '../api/items';
import '../api/listings';

/* The cache holds an item many times over: as a card in lists, and whole. */

const CARD_LISTS = [
  'feed',
  'search',
  'lenderItems',
  'memberItems',
  'similarItems',
];
const HOLDERS = [...CARD_LISTS, 'ownItems', 'foundOwnItems', 'item'];

export const holdsItems = (endpointName) => HOLDERS.includes(endpointName);
export const holdsCards = (endpointName) => CARD_LISTS.includes(endpointName);

/** An answer is pages of items, one page, or one item. */
export const itemsOf = (data) =>
  data.pages?.flatMap(itemsOf) ?? data.items ?? [data];

const selectHolders = (state) =>
  Object.values(state.api.queries).filter(
    ({ endpointName, data }) => data && holdsItems(endpointName),
  );

/** An item as some list has it, so that its screen can draw before it has loaded. Compare results shallowly. */
export function selectListedItem(state, id, origin) {
  let listed;
  for (const { data, originalArgs: from } of selectHolders(state)) {
    const copy = itemsOf(data).find((item) => item.id === id);
    if (!copy) continue;
    if (from?.lat === origin?.lat && from?.lng === origin?.lng) return copy;
    listed = { ...copy, distanceKm: undefined };
  }
  return listed;
}

/** A card takes only the fields that it has, and of a pin only its public point. */
function revisedCard(card, news, origin) {
  const known = { ...card, ...news };
  if (news.lat !== undefined) {
    Object.assign(known, publicPoint(news));
    if (card.distanceKm !== undefined && origin.lat !== undefined)
      known.distanceKm = Math.round(1000 * distanceKm(origin, known)) / 1000;
  }
  return Object.fromEntries(Object.keys(card).map((key) => [key, known[key]]));
}

function revised({ endpointName, originalArgs, data }, newsById) {
  const cards = holdsCards(endpointName);
  const belongs = ({ status = ItemStatus.ACTIVE }) =>
    cards ? status === ItemStatus.ACTIVE : status !== ItemStatus.DELETED;

  function revisedEntries(copy) {
    const news = newsById.get(copy.id);
    if (!news) return [copy];
    if (!belongs(news)) return [];
    return [
      cards ? revisedCard(copy, news, originalArgs) : { ...copy, ...news },
    ];
  }
  const revisedPage = (page) => ({
    ...page,
    items: page.items.flatMap(revisedEntries),
  });

  if (data.pages) return { ...data, pages: data.pages.map(revisedPage) };
  return data.items ? revisedPage(data) : { ...data, ...newsById.get(data.id) };
}

/** Brings every copy into line with `newsById`, where each item has any of its fields. */
export const reviseCopies = (newsById) => (dispatch, getState) => {
  for (const holder of selectHolders(getState())) {
    const { endpointName, originalArgs, data } = holder;
    if (!itemsOf(data).some(({ id }) => newsById.has(id))) continue;
    const next = copyWithStructuralSharing(data, revised(holder, newsById));
    if (next !== data)
      dispatch(
        api.util.updateQueryData(endpointName, originalArgs, () => next),
      );
  }
};
