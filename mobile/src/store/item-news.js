import { REFUSALS } from '@nearlend/rules/refusals';
import { ItemStatus } from '@nearlend/rules/vocabulary';
import { isFulfilled, isPending } from '@reduxjs/toolkit';
import { api } from '../api';
import { holdsCards, holdsItems, itemsOf, reviseCopies } from './item-copies';

const WRITES = ['changeItem', 'deleteItem'];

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
  return holdsCards(endpointName)
    ? items.map(({ distanceKm, lat, lng, ...card }) => ({
        ...card,
        status: ItemStatus.ACTIVE,
      }))
    : items;
}

function merged(older, newer) {
  const byId = new Map();
  for (const item of [...older, ...newer])
    byId.set(item.id, { ...byId.get(item.id), ...item });
  return byId;
}

/** Middleware that shows what any answer says of an item wherever the item appears. */
export function spreadItemNews({ dispatch }) {
  // Each call under way, in the order of asking, with the news that has overtaken it.
  const underWay = new Map();

  function settle(action) {
    const { requestId, arg } = action.meta;
    const order = [...underWay.keys()];
    const wrote = WRITES.includes(arg.endpointName);
    // A slow answer must not bring back what a later call has corrected. A write outranks any read beside it.
    const news = merged(
      newsOf(action),
      wrote ? [] : underWay.get(requestId).values(),
    );
    const overtaken = wrote ? order : order.slice(0, order.indexOf(requestId));
    for (const id of overtaken)
      underWay.set(id, merged(underWay.get(id).values(), news.values()));
    underWay.delete(requestId);
    if (news.size > 0) dispatch(reviseCopies(news));
  }

  return (next) => (action) => {
    const result = next(action);
    const { requestId, arg } = action.meta ?? {};
    if (api.util.resetApiState.match(action)) underWay.clear();
    else if (isPending(action)) {
      if (holdsItems(arg?.endpointName) || WRITES.includes(arg?.endpointName))
        underWay.set(requestId, new Map());
    } else if (underWay.has(requestId)) settle(action);
    return result;
  };
}
