import { REFUSALS } from '@nearlend/rules/refusals';
import { writeIdOf } from '@nearlend/rules/write-ids';
import { shallowEqual } from 'react-redux';
import { listFirst, readFreshItem } from '../../api/listings';
import { selectGoesWithBatch } from '../../store/batch';
import { selectHome } from '../../store/browsing';
import {
  draftChanged,
  draftFinished,
  draftRemoved,
  draftRenewed,
  meetupUsed,
  partsOfName,
  pinUsed,
  selectIsOwnDraft,
  selectProgress,
  selectStoredDraft,
  Sent,
} from '../../store/drafts';
import { toastShown } from '../../store/toast';
import { newId } from '../../utils/ids';
import { discardPhotos } from '../photos/uploads';
import { blockedDaysOf } from './blocked-days';
import { selectRemembered } from './defaults';
import { changeDraft } from './draft';
import { selectListing } from './select-listing';

/* How a draft changes, and how it ends: it is discarded, or its item is known to exist. */

const endDraft = (name, ended) => (dispatch, getState) => {
  const photoKeys = selectStoredDraft(getState(), name)?.photoKeys ?? [];
  dispatch(ended(name));
  return dispatch(discardPhotos(photoKeys));
};

export const discardDraft = (name) => endDraft(name, draftRemoved);

export const applyChanges = (name, item, changes) => (dispatch, getState) => {
  const stored = selectStoredDraft(getState(), name);
  const draft = changeDraft(
    {
      stored,
      item,
      kept: getState().photos.kept,
      remembered: item ? undefined : selectRemembered(getState()),
    },
    changes,
  );
  dispatch(
    draft
      ? draftChanged({ name, draft, itemTitle: item?.title })
      : draftRemoved(name),
  );
};

export const finishEdit = (name) => (dispatch) => {
  dispatch(toastShown('Changes saved'));
  dispatch(endDraft(name, draftFinished));
};

function isPublishedAs(item, state, name) {
  const { draft, fields, photos, problems } = selectListing(
    state,
    name,
    undefined,
    item.category,
  );
  return (
    Object.keys(problems).length === 0 &&
    Object.entries(fields).every(([field, value]) =>
      shallowEqual(item[field], value),
    ) &&
    shallowEqual(
      photos.map(({ url }) => url),
      item.photoUrls,
    ) &&
    shallowEqual(draft.blockedDays, blockedDaysOf(item))
  );
}

const isCurrent = (state, name, { requestId }) =>
  selectIsOwnDraft(state, name) &&
  selectStoredDraft(state, name)?.requestId === requestId;

const wasSentAsItIs = (state, name) =>
  selectProgress(state, name).sent === Sent.THIS_VERSION;

/** The request id of this `version` has made `item`. Work done since then stays, as another listing. */
export const finishListing =
  (name, version, item, { isItsAnswer } = {}) =>
  (dispatch, getState) => {
    const state = getState();
    if (!selectIsOwnDraft(state, name)) return;
    dispatch(listFirst(item));
    if (!isCurrent(state, name, version)) return;
    const holdsNothingNew =
      (isItsAnswer && selectStoredDraft(state, name) === version) ||
      wasSentAsItIs(state, name) ||
      isPublishedAs(item, state, name);
    if (!holdsNothingNew) {
      dispatch(
        draftRenewed({ name, requestId: newId(), publishedAs: item.title }),
      );
      return;
    }
    if (version.pin)
      dispatch(
        pinUsed({
          userId: item.ownerId,
          pin: version.pin,
          home: selectHome(state),
        }),
      );
    dispatch(meetupUsed({ userId: item.ownerId, meetupPref: item.meetupPref }));
    if (!selectGoesWithBatch(state, name))
      dispatch(
        toastShown(
          'Published. Neighbours can find it now.',
          ['UploadItem', { id: newId() }],
          'List another',
        ),
      );
    dispatch(endDraft(name, draftFinished));
  };

/** The item that a new listing's request id has made, as `{ item }`, or `{ deleted }`. Rejects if the server cannot say. */
export const lookUpListing =
  (name, { requestId }) =>
  async (dispatch) => {
    const id = writeIdOf({
      memberId: partsOfName(name).userId,
      method: 'POST',
      path: '/api/items',
      key: requestId,
    });
    try {
      return { item: await dispatch(readFreshItem(id)) };
    } catch (failure) {
      if (failure.code === REFUSALS.ITEM_DELETED.code) return { deleted: true };
      if (failure.code === REFUSALS.NOT_FOUND.code) return {};
      throw failure;
    }
  };

const settleListing = (name) => async (dispatch, getState) => {
  if (selectProgress(getState(), name).sent === Sent.NOTHING) return;
  const version = selectStoredDraft(getState(), name);
  const { item, deleted } = await dispatch(lookUpListing(name, version));
  if (item) dispatch(finishListing(name, version, item));
  if (!deleted || !isCurrent(getState(), name, version)) return;
  dispatch(
    wasSentAsItIs(getState(), name)
      ? discardDraft(name)
      : draftRenewed({ name, requestId: newId() }),
  );
};

const settleEdit = (name, itemId) => async (dispatch, getState) => {
  try {
    const item = await dispatch(readFreshItem(itemId));
    const { stored, changed } = selectListing(getState(), name, item);
    if (!stored || changed.length > 0) return;
    dispatch(
      wasSentAsItIs(getState(), name) ? finishEdit(name) : discardDraft(name),
    );
  } catch (failure) {
    if (failure.code !== REFUSALS.ITEM_DELETED.code) throw failure;
    dispatch(discardDraft(name));
  }
};

/** Asks the server whether a draft is done with, and sends nothing. Rejects if it cannot say. */
export function settleDraft(name) {
  const { itemId } = partsOfName(name);
  return itemId ? settleEdit(name, itemId) : settleListing(name);
}
