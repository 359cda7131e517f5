import { REFUSALS } from '@nearlend/rules/refusals';
import { addListener } from '@reduxjs/toolkit';
import {
  messageQueued,
  messageRetried,
  selectOutboxPhotoKeys,
} from '../../store/outbox';
import { photoByKey, PhotoState } from '../../store/photos';
import { selectUser } from '../../store/session';
import { selectMessages } from '../../store/threads';
import { newId } from '../../utils/ids';
import { discardPhotos, sendPhoto } from '../photos/uploads';
import { deliver, selectWaiting } from './deliver';

/** `content` is `{ chatId, body, photoKey }`. From here on the photo is the outbox's to discard. */
export const sendMessage = (content) => (dispatch, getState) => {
  const authorId = selectUser(getState()).id;
  const after = selectMessages(getState(), content.chatId)[0]?.position ?? 0;
  dispatch(messageQueued({ ...content, authorId, after, clientId: newId() }));
};

export const selectCanRetry = (state, { failure, photoKey }) =>
  failure.code !== REFUSALS.CHAT_READ_ONLY.code &&
  !(
    photoKey && photoByKey(state.photos, photoKey).state === PhotoState.UNUSABLE
  );

export const retryMessage =
  ({ clientId, photoKey, failure }) =>
  (dispatch, getState) => {
    const needsUpload =
      photoKey &&
      (failure.code === REFUSALS.UNKNOWN_PHOTO.code ||
        photoByKey(getState().photos, photoKey).state === PhotoState.FAILED);
    if (needsUpload) dispatch(sendPhoto(photoKey));
    dispatch(messageRetried(clientId));
  };

/** Sends each chat's messages one after another, whichever screen is open, until the returned function is called. */
export const runOutbox = () => (dispatch, getState) => {
  const underWay = new Set();

  async function start(entry) {
    underWay.add(entry.clientId);
    await dispatch(deliver(entry));
    underWay.delete(entry.clientId);
    startNext();
  }

  function startNext() {
    for (const { chatId } of getState().outbox.entries) {
      const [first] = selectWaiting(getState(), chatId);
      if (first && !underWay.has(first.clientId)) start(first);
    }
  }

  function effect(action, { getOriginalState }) {
    const kept = selectOutboxPhotoKeys(getState());
    const earlier = selectOutboxPhotoKeys(getOriginalState());
    dispatch(discardPhotos(earlier.filter((key) => !kept.includes(key))));
    startNext();
  }

  const predicate = (action, state, before) =>
    state.outbox !== before.outbox || state.connection !== before.connection;

  startNext();
  return dispatch(addListener({ predicate, effect }));
};
