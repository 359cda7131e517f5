import { REFUSALS } from '@nearlend/rules/refusals';
import pLimit from 'p-limit';
import { listingCalls, readFreshItem } from '../../api/listings';
import {
  draftRefused,
  draftRenewed,
  draftSent,
  partsOfName,
  runStarted,
  selectProgress,
  selectStoredDraft,
  Sent,
} from '../../store/drafts';
import { toastShown } from '../../store/toast';
import { newId } from '../../utils/ids';
import { awaitPhotos, sendPhoto } from '../photos/uploads';
import { changesLists, requestOf } from './draft';
import { INCOMPLETE } from './failures';
import { selectListing } from './select-listing';
import { finishEdit, finishListing, lookUpListing } from './settle';
import { suggestCategory } from './suggest-category';

const { publishItem, changeItem } = listingCalls.endpoints;

/** A batch has many runs, and the server takes only so many calls at once. */
export const inTurn = pLimit(4);

const isReused = (failure) => failure.code === REFUSALS.KEY_REUSED.code;

// After a fault on the server's side, the write may have been made all the same.
const isRefusal = (failure) =>
  REFUSALS[failure.code?.toUpperCase()]?.status < 500 && !isReused(failure);

/** Waits for everything that the draft needs, and gives it ready to send. */
async function prepare({ name, dispatch, getState, checkWanted }, shownItem) {
  const { itemId } = partsOfName(name);
  const stored = selectStoredDraft(getState(), name);
  const [category] = await Promise.all([
    itemId || stored.category
      ? undefined
      : dispatch(suggestCategory(stored.title)),
    dispatch(awaitPhotos(() => stored.photoKeys ?? [])),
  ]);
  checkWanted();
  const needsItem = itemId && (!shownItem || changesLists(stored));
  const item = needsItem ? await dispatch(readFreshItem(itemId)) : shownItem;
  checkWanted();
  const listing = selectListing(getState(), name, item, category);
  if (Object.keys(listing.problems).length > 0) throw INCOMPLETE;
  return listing;
}

async function sendEdit({ name, runId, dispatch, getState }, listing) {
  const edit = { id: listing.item.id, key: runId, ...requestOf(listing) };
  const { error } = await dispatch(changeItem.initiate(edit));
  // The form names the clash once it has the item's new bookings.
  if (error?.code === REFUSALS.BLOCK_OVER_BOOKING.code)
    await dispatch(readFreshItem(edit.id));
  // A reused key means that this very run got through before a restart.
  if (error && !isReused(error)) throw error;
  if (selectStoredDraft(getState(), name) === listing.stored)
    dispatch(finishEdit(name));
  else if (selectStoredDraft(getState(), name))
    dispatch(toastShown('Your earlier changes were saved.'));
}

async function sendListing({ name, dispatch }, listing) {
  const post = (fields) =>
    dispatch(
      publishItem.initiate({ key: listing.stored.requestId, fields }),
    ).unwrap();
  const { timeZone, ...fields } = requestOf(listing);
  const item = await post({ ...fields, timeZone }).catch((failure) => {
    // The server may not know the name of this device's zone, which no member could put right.
    if (!failure.fields?.timeZone) throw failure;
    return post(fields);
  });
  dispatch(finishListing(name, listing.stored, item, { isItsAnswer: true }));
}

/** Gives whether an earlier try has made an item, which this run must then leave alone. */
async function meetsEarlierItem({
  name,
  runId,
  dispatch,
  getState,
  checkWanted,
}) {
  const version = selectStoredDraft(getState(), name);
  const { item, deleted } = await inTurn(
    dispatch,
    lookUpListing(name, version),
  );
  checkWanted();
  if (item) dispatch(finishListing(name, version, item));
  if (deleted) {
    dispatch(draftRenewed({ name, requestId: newId() }));
    dispatch(runStarted({ name, runId }));
  }
  return Boolean(item);
}

/** `run` holds the draft's `name`, its `runId`, the store's functions, and `checkWanted`, which throws once it is stopped. */
export async function sendDraft(run, shownItem, mayRepeat = true) {
  const { name, dispatch, getState, checkWanted } = run;
  const isEdit = Boolean(partsOfName(name).itemId);
  const isFirst = selectProgress(getState(), name).sent === Sent.NOTHING;
  if (!isEdit && !isFirst && (await meetsEarlierItem(run))) return;

  const listing = await prepare(run, shownItem);
  try {
    await inTurn(() => {
      checkWanted();
      dispatch(draftSent(name));
      return (isEdit ? sendEdit : sendListing)(run, listing);
    });
  } catch (failure) {
    checkWanted();
    if (isFirst && isRefusal(failure)) dispatch(draftRefused(name));
    // The server sweeps uploads that stay unused for a month. The draft still has the files.
    const swept = listing.photos.filter(
      ({ key, url }) => key !== url && failure.unknownUrls?.includes(url),
    );
    if (!mayRepeat || (swept.length === 0 && !isReused(failure))) throw failure;
    for (const { key } of swept) dispatch(sendPhoto(key));
    await sendDraft(run, shownItem, false);
  }
}
