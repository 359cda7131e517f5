import { createSelector } from '@reduxjs/toolkit';
import { selectBatch } from '../../store/batch';
import {
  batchStarted,
  draftRemoved,
  rowsAdded,
  runEnded,
  selectProgress,
  selectStoredDraft,
  sharedChanged,
} from '../../store/drafts';
import { PhotoState } from '../../store/photos';
import { selectUser } from '../../store/session';
import { sendPhoto } from '../photos/uploads';
import { sumUpBatch } from './batch-outcome';
import { selectRemembered } from './defaults';
import { INCOMPLETE } from './failures';
import { addDraft } from './new-drafts';
import { publishDraft, stopPublishing } from './publish';
import { selectListing } from './select-listing';
import { applyChanges, discardDraft } from './settle';

/* What a member does to their batch. Each row is a draft, and is changed and published as any other is. */

const userIdOf = (getState) => selectUser(getState()).id;
const rowsOf = (getState) => selectBatch(getState()).names;
const change = (name, changes) => applyChanges(name, undefined, changes);

/** The parts that a new row starts with. */
export const selectShared = createSelector(
  [selectRemembered, (state) => selectBatch(state).shared],
  (remembered, shared) => ({ ...remembered, ...shared }),
);

/** A row for each photo. */
export const addRows = (photoKeys, after) => (dispatch, getState) => {
  const shared = selectShared(getState());
  const names = photoKeys.map((key) =>
    dispatch(addDraft({ ...shared, photoKeys: [key] })),
  );
  dispatch(sharedChanged({ userId: userIdOf(getState), changes: shared }));
  dispatch(rowsAdded({ userId: userIdOf(getState), names, after }));
};

/** The row above takes this one's photos, and its title and price if it has none. */
export const joinToAbove = (name, above) => (dispatch, getState) => {
  const [row, target] = [name, above].map(
    (each) => selectListing(getState(), each).draft,
  );
  dispatch(
    change(above, {
      photoKeys: [...target.photoKeys, ...row.photoKeys],
      title: target.title || row.title,
      priceText: target.priceText || row.priceText,
    }),
  );
  dispatch(draftRemoved(name));
};

export const splitOffLastPhoto = (name) => (dispatch, getState) => {
  const { photoKeys } = selectStoredDraft(getState(), name);
  dispatch(addRows(photoKeys.slice(-1), name));
  dispatch(change(name, { photoKeys: photoKeys.slice(0, -1) }));
};

export const changeAllRows = (changes) => (dispatch, getState) => {
  dispatch(sharedChanged({ userId: userIdOf(getState), changes }));
  for (const name of rowsOf(getState)) dispatch(change(name, changes));
};

export const discardBatch = () => (dispatch, getState) => {
  for (const name of rowsOf(getState)) dispatch(discardDraft(name));
};

const publishRow = (name) => (dispatch, getState) => {
  const { runId, publishedAs } = selectProgress(getState(), name);
  // One that has made an item already would make a second, which only its own form may ask for.
  if (runId || publishedAs) return;
  for (const { key, state } of selectListing(getState(), name).photos)
    if (state === PhotoState.FAILED) dispatch(sendPhoto(key));

  const { draft, pin, problems } = selectListing(getState(), name);
  // The run asks for the suggested category.
  if (Object.keys(problems).some((field) => field !== 'category')) {
    dispatch(runEnded({ name, failure: INCOMPLETE }));
    return;
  }
  // The default moves with each item that is published elsewhere meanwhile.
  if (!draft.pin) dispatch(change(name, { pin }));
  dispatch(publishDraft(name));
};

export const publishAll = () => (dispatch, getState) => {
  dispatch(batchStarted({ userId: userIdOf(getState) }));
  for (const name of rowsOf(getState)) dispatch(publishRow(name));
  dispatch(sumUpBatch());
};

export const stopBatch = () => (dispatch, getState) => {
  for (const name of rowsOf(getState))
    if (selectProgress(getState(), name).runId) dispatch(stopPublishing(name));
  dispatch(sumUpBatch());
};
