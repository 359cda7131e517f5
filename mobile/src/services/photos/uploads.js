import { REFUSALS } from '@nearlend/rules/refusals';
import pLimit from 'p-limit';
import { NO_ANSWER } from '../../api/http';
import { uploadPhoto } from '../../api/media';
import {
  photoAdded,
  photoByKey,
  photoChanged,
  photoProgressed,
  photoRemoved,
  PhotoState,
} from '../../store/photos';
import { selectUser } from '../../store/session';
import { newId } from '../ids';
import { compressPhoto } from './compress-photo';
import { keepFile, openFile, removeFile } from './photo-files';

/* Takes each picked photo through keep, compress and upload, whichever screen is open. */

const compressInTurn = pLimit(2);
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
const originalOf = (key) => `${key}-original`;

// If the device's storage is full, the upload can still go ahead from memory.
const attempt = (promise) =>
  promise.then(
    () => true,
    () => false,
  );

/** Gives the compressed `file`, or a `failure`. The upload need not wait for `keeping`, the copy onto the device. */
async function prepare(key, picked, signal) {
  const open = (name) => openFile(name).catch(() => null);
  const done = !picked && (await open(key));
  if (done) return { file: done };

  const originalKept = picked && attempt(keepFile(originalOf(key), picked));
  const original = picked ?? (await open(originalOf(key)));
  const { file, failure } = await compressInTurn(
    () => !signal.aborted && compressPhoto(original),
  ).then(
    (file) => ({ file }),
    (failure) => ({ failure }),
  );
  async function keepInPlaceOfOriginal() {
    await originalKept;
    if (file && (await attempt(keepFile(key, file))))
      await attempt(removeFile(originalOf(key)));
  }
  return { file, failure, keeping: keepInPlaceOfOriginal() };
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
        file,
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
  const { file, failure, keeping } = await prepare(key, picked, store.signal);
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
        previewUri: file.uri,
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
      await Promise.all(
        [key, originalOf(key)].map((name) => attempt(removeFile(name))),
      );
    }),
  );

/** Waits for the uploads under way among `getKeys()`, which may change meanwhile. Gives the photos. */
export const awaitPhotos = (getKeys) => async (dispatch, getState) => {
  const underWay = () => getKeys().filter((key) => running.has(key));
  while (underWay().length > 0) await running.get(underWay()[0]).finished;
  return getKeys().map((key) => photoByKey(getState().photos, key));
};

/** Picks up where a reload, a sign-in or a lost connection left off. */
export const resumePhotos = () => async (dispatch, getState) => {
  const { photos } = getState();
  for (const [key, { ownerId, state }] of Object.entries(photos.kept)) {
    if (ownerId !== selectUser(getState())?.id) continue;
    if (state === PhotoState.WORKING || state === PhotoState.FAILED)
      dispatch(sendPhoto(key));
    else if (!photos.live[key])
      dispatch(
        photoProgressed({
          key,
          previewUri: (await openFile(key).catch(() => null))?.uri,
        }),
      );
  }
};

/** Only drafts outlive their screen, so at launch any other photo is left over. */
export const discardStrayPhotos = () => (dispatch, getState) => {
  const { drafts, photos } = getState();
  const inDrafts = Object.values(drafts.byName).flatMap(
    ({ photoKeys }) => photoKeys,
  );
  return dispatch(
    discardPhotos(
      Object.keys(photos.kept).filter((key) => !inDrafts.includes(key)),
    ),
  );
};

/** Why these photos cannot be used yet, or undefined. */
export const photosProblem = (photos) =>
  photos.some(
    ({ state }) => state === PhotoState.FAILED || state === PhotoState.UNUSABLE,
  )
    ? 'A photo did not upload. Retry it or remove it.'
    : undefined;
