import { REFUSALS } from '@nearlend/rules/refusals';
import pLimit from 'p-limit';
import { NO_ANSWER } from '../../api/http';
import { uploadPhoto } from '../../api/media';
import { persistor } from '../../store';
import {
  photoAdded,
  photoByKey,
  photoChanged,
  photoProgressed,
  photoRemoved,
  PhotoState,
} from '../../store/photos';
import { selectUser } from '../../store/session';
import { newId } from '../../utils/ids';
import { formPartOf } from './photo-files';
import { preparePhoto, removeKept } from './prepare-photo';

/* Takes each picked photo through keep, compress and upload, whichever screen is open. */

const uploadInTurn = pLimit(3);

const UNREADABLE =
  'This photo is damaged or cannot be read. Remove it and add another.';
const HOPELESS = [
  REFUSALS.PHOTO_DAMAGED,
  REFUSALS.PHOTO_FORMAT,
  REFUSALS.PHOTO_HEIC,
  REFUSALS.PHOTO_TOO_LARGE,
].map(({ code }) => code);

const running = new Map();

export const isUnderWay = (key) => running.has(key);

// If decoding ends the app, the next launch must find this count in storage.
function countRead(key, { dispatch, getState }) {
  const { unfinishedReads = 0 } = photoByKey(getState().photos, key);
  dispatch(photoChanged({ key, unfinishedReads: unfinishedReads + 1 }));
  return persistor.flush();
}

async function upload(key, file, store) {
  const { dispatch, getState } = store;

  dispatch(photoProgressed({ key, previewUri: file.uri, progress: 0 }));

  const { data, error } = await uploadInTurn(() => {
    const { ownerId, purpose } = photoByKey(getState().photos, key);
    // Somebody else may have signed in while this waited its turn.
    if (ownerId !== selectUser(getState())?.id)
      return { error: REFUSALS.NOT_SIGNED_IN };
    return uploadPhoto(
      {
        formPart: formPartOf(file),
        purpose,
        onProgress: (progress) => dispatch(photoProgressed({ key, progress })),
      },
      store,
    );
  });
  if (error)
    return {
      state: HOPELESS.includes(error.code)
        ? PhotoState.UNUSABLE
        : PhotoState.FAILED,
      problem: error.message,
    };
  return { state: PhotoState.UPLOADED, url: data.url };
}

const outcomeOfFailed = (failure) =>
  failure?.code === NO_ANSWER
    ? { state: PhotoState.FAILED, problem: failure.message }
    : { state: PhotoState.UNUSABLE, problem: UNREADABLE };

async function process(key, picked, store) {
  store.dispatch(
    photoChanged({ key, state: PhotoState.WORKING, problem: null }),
  );
  const { file, failure, keeping } = await preparePhoto(key, picked, {
    signal: store.signal,
    beforeReading: () => countRead(key, store),
  });
  store.dispatch(photoChanged({ key, unfinishedReads: 0 }));
  const outcome = file
    ? await upload(key, file, store)
    : outcomeOfFailed(failure);
  await keeping;
  return outcome;
}

/** Uploads a photo, or uploads it again. */
export const sendPhoto = (key, picked) => (dispatch, getState) => {
  if (running.has(key)) return;
  const abort = new AbortController();
  const finished = process(key, picked, {
    dispatch,
    getState,
    signal: abort.signal,
  }).then((outcome) => {
    running.delete(key);
    dispatch(photoChanged({ key, ...outcome }));
  });
  running.set(key, { abort, finished });
};

/** Starts on picked files, and gives their keys in the same order. */
export const addPhotos = (files, purpose) => (dispatch, getState) =>
  files.map((file) => {
    const key = newId();
    dispatch(
      photoAdded({
        key,
        purpose,
        ownerId: selectUser(getState()).id,
      }),
    );
    dispatch(sendPhoto(key, file));
    return key;
  });

export const discardPhotos = (keys) => (dispatch) =>
  Promise.all(
    keys.map(async (key) => {
      const work = running.get(key);
      work?.abort.abort();
      dispatch(photoRemoved(key));
      await work?.finished;
      await removeKept(key);
    }),
  );

/** Waits for the uploads under way among `getKeys()`, which may change meanwhile. Gives the photos. */
export const awaitPhotos = (getKeys) => async (dispatch, getState) => {
  const underWay = () => getKeys().filter(isUnderWay);
  while (underWay().length > 0) await running.get(underWay()[0]).finished;
  return getKeys().map((key) => photoByKey(getState().photos, key));
};

/** Why these photos cannot be used yet, or undefined. */
export const photosProblem = (photos) =>
  photos.some(
    ({ state }) => state === PhotoState.FAILED || state === PhotoState.UNUSABLE,
  )
    ? 'A photo did not upload. Retry it or remove it.'
    : undefined;
