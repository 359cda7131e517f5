import { selectOutboxPhotoKeys } from '../../store/outbox';
import {
  photoByKey,
  photoChanged,
  photoProgressed,
  PhotoState,
} from '../../store/photos';
import { selectUser } from '../../store/session';
import { openKept } from './prepare-photo';
import { discardPhotos, isUnderWay, sendPhoto } from './uploads';

// A photo that uses up the phone's memory would otherwise end the app at every launch.
const MOST_UNFINISHED_READS = 2;
const MOST_RETRIES = 5;

const ENDED_THE_APP =
  'Nearlend closed while reading this photo. Retry it, or add another.';
const INTERRUPTED = 'The upload was interrupted. Retry it.';

/** Tries a photo again unasked, a limited number of times. After that it waits for the member's Retry. */
export const resumePhoto = (key) => async (dispatch, getState) => {
  const { photos, connection } = getState();
  const photo = photoByKey(photos, key);
  const { ownerId, state, unfinishedReads = 0, retries = 0 } = photo;
  if (ownerId !== selectUser(getState())?.id || isUnderWay(key)) return;

  if (state === PhotoState.WORKING || state === PhotoState.FAILED) {
    const problem =
      (unfinishedReads >= MOST_UNFINISHED_READS && ENDED_THE_APP) ||
      (retries >= MOST_RETRIES && (photo.problem ?? INTERRUPTED));
    if (!problem) {
      if (connection.online)
        dispatch(photoChanged({ key, retries: retries + 1 }));
      return dispatch(sendPhoto(key));
    }
    dispatch(photoChanged({ key, state: PhotoState.FAILED, problem }));
  }
  if (!photos.live[key])
    dispatch(photoProgressed({ key, previewUri: (await openKept(key))?.uri }));
};

/** Picks up where a reload, a sign-in or a lost connection left off. */
export const resumePhotos = () => (dispatch, getState) => {
  for (const key of Object.keys(getState().photos.kept))
    dispatch(resumePhoto(key));
};

/** Only drafts and unsent messages outlive their screen, so at launch any other photo is left over. */
export const discardStrayPhotos = () => (dispatch, getState) => {
  const { drafts, photos } = getState();
  const inUse = [
    ...Object.values(drafts.byName).flatMap(({ photoKeys = [] }) => photoKeys),
    ...selectOutboxPhotoKeys(getState()),
  ];
  return dispatch(
    discardPhotos(
      Object.keys(photos.kept).filter((key) => !inUse.includes(key)),
    ),
  );
};
