import { REFUSALS } from '@nearlend/rules/refusals';
import { ItemStatus } from '@nearlend/rules/vocabulary';
import { isFulfilled, isPending } from '@reduxjs/toolkit';
import { api } from '../api';
import { holdsCards, holdsItems, itemsOf, reviseCopies } from './item-copies';

const WRITES = ['changeItem', 'saveItem', 'setStatuses', 'deleteItem'];

const tellsOfItems = (endpointName) =>
  holdsItems(endpointName) || WRITES.includes(endpointName);

// A card's other fields, such as its distance, hold only in its own list.
const CARD_FACTS = [
  'id',
  'title',
  'category',
  'price',
  'priceUnit',
  'cardUrl',
  'placeholder',
  'ratingAvg',
  'ratingCount',
  'saved',
];

const factsOf = (card) => ({
  ...Object.fromEntries(CARD_FACTS.map((field) => [field, card[field]])),
  status: ItemStatus.ACTIVE,
});

/** What the end of a call says about items. */
function newsOf(action) {
  const { payload, meta } = action;
  const { endpointName, originalArgs, direction } = meta.arg;
  const deleted = isFulfilled(action)
    ? endpointName === 'deleteItem'
    : payload?.code === REFUSALS.ITEM_DELETED.code;
  if (deleted)
    return [
      { id: originalArgs.id ?? originalArgs, status: ItemStatus.DELETED },
    ];
  if (!isFulfilled(action)) return [];

  // A next page comes with the earlier ones, as they were when it was asked for.
  const items = itemsOf(direction ? payload.pages.at(-1) : payload);
  return holdsCards(endpointName) ? items.map(factsOf) : items;
}

function latestOf(answers) {
  const byId = new Map();
  for (const { news } of answers.sort((a, b) => a.turn - b.turn))
    for (const item of news)
      byId.set(item.id, { ...byId.get(item.id), ...item });
  return byId;
}

/** Middleware that shows what any answer says of an item wherever the item appears. */
export function spreadItemNews({ dispatch }) {
  // A slow answer must not undo a quick one, so each call under way keeps the answers that arrive meanwhile.
  const underWay = new Map();
  let turns = 0;

  function settle(action) {
    const { requestId, arg } = action.meta;
    const { askedTurn, meanwhile } = underWay.get(requestId);
    underWay.delete(requestId);
    // A read is only as new as its asking, and a write is as new as its answer.
    const turn = WRITES.includes(arg.endpointName) ? ++turns : askedTurn;
    const known = latestOf([...meanwhile, { turn, news: newsOf(action) }]);
    for (const other of underWay.values())
      other.meanwhile.push({ turn, news: [...known.values()] });
    dispatch(reviseCopies(known));
  }

  return (next) => (action) => {
    const result = next(action);
    const { requestId, arg } = action.meta ?? {};
    if (api.util.resetApiState.match(action)) underWay.clear();
    else if (isPending(action) && tellsOfItems(arg?.endpointName))
      underWay.set(requestId, { askedTurn: ++turns, meanwhile: [] });
    else if (underWay.has(requestId)) settle(action);
    return result;
  };
}
