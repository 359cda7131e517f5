import { distanceKm, publicPoint } from '@nearlend/rules/geography';
import { REFUSALS } from '@nearlend/rules/refusals';
import { ItemStatus } from '@nearlend/rules/vocabulary';
import { shallowEqual, useSelector } from 'react-redux';
import { itemCalls } from '../../../api/items';
import { selectArea } from '../../../store/browsing';
import { selectListedItem } from '../../../store/item-copies';

const { ITEM_DELETED, ITEM_UNLISTED, NOT_FOUND, INVALID_INPUT } = REFUSALS;

function whyGone(item, code) {
  if (code === ITEM_DELETED.code || item?.status === ItemStatus.DELETED)
    return ITEM_DELETED.message;
  if (code === ITEM_UNLISTED.code) return ITEM_UNLISTED.message;
  if (code === NOT_FOUND.code || code === INVALID_INPUT.code)
    return 'The link may be incomplete.';
  return null;
}

/** The item, or its card from a list until it has loaded. */
export function useShownItem(id) {
  const { origin } = useSelector(selectArea);
  const query = itemCalls.useItemQuery(id, { refetchOnFocus: true });
  const item = useSelector(
    (state) => query.currentData ?? selectListedItem(state, id, origin),
    shallowEqual,
  );
  return {
    query,
    item,
    whyGone: whyGone(item, query.error?.code),
    distanceKm:
      origin && item?.lat !== undefined
        ? distanceKm(origin, publicPoint(item))
        : item?.distanceKm,
  };
}
