import { REFUSALS } from '@nearlend/rules/refusals';
import { listingCalls } from '../../api/listings';
import { draftRemoved, pinUsed } from '../../store/drafts';
import {
  awaitPhotos,
  discardPhotos,
  photosProblem,
  sendPhoto,
} from '../photos/uploads';

const { publishItem, changeItem } = listingCalls.endpoints;

export const discardDraft = (name) => (dispatch, getState) => {
  const photoKeys = getState().drafts.byName[name]?.photoKeys ?? [];
  dispatch(draftRemoved(name));
  return dispatch(discardPhotos(photoKeys));
};

async function send(dispatch, { itemId, key, fields }) {
  if (itemId)
    return dispatch(changeItem.initiate({ id: itemId, ...fields })).unwrap();
  try {
    return await dispatch(publishItem.initiate({ key, fields })).unwrap();
  } catch (failure) {
    // An earlier try got through but its answer was lost, and the form has changed since.
    // If that item was then deleted, its id serves as the key of a new one.
    if (failure.code !== REFUSALS.KEY_REUSED.code) throw failure;
    return send(dispatch, { itemId: failure.firstId, fields }).catch(
      (refusal) => {
        if (refusal.code !== REFUSALS.ITEM_DELETED.code) throw refusal;
        return send(dispatch, { key: failure.firstId, fields });
      },
    );
  }
}

/**
 * Waits for the photos, then publishes the draft or saves the edit. `current()`
 * gives the latest `{ draft, fields }`, since typing goes on during the wait.
 */
export const publishDraft =
  ({ name, itemId, current }) =>
  async (dispatch) => {
    async function attempt(mayResend) {
      const photos = await dispatch(
        awaitPhotos(() => current().draft.photoKeys),
      );
      const { draft, fields, problems } = current();
      const photoProblem = photosProblem(photos);
      if (photoProblem || Object.keys(problems).length > 0)
        throw {
          fields: {
            ...problems,
            ...(photoProblem && { photoUrls: photoProblem }),
          },
        };
      try {
        return await send(dispatch, {
          itemId,
          key: draft.requestId,
          fields: { ...fields, photoUrls: photos.map(({ url }) => url) },
        });
      } catch (failure) {
        // The server sweeps uploads that stay unused for a month. The draft still has the files.
        const swept = photos.filter(
          ({ key, url }) => key !== url && failure.unknownUrls?.includes(url),
        );
        if (!mayResend || swept.length === 0) throw failure;
        for (const { key } of swept) dispatch(sendPhoto(key));
        return attempt(false);
      }
    }

    const item = await attempt(true);
    if (!itemId && current().draft.pin)
      dispatch(pinUsed({ userId: item.ownerId, pin: current().draft.pin }));
    dispatch(discardDraft(name));
    return item;
  };
