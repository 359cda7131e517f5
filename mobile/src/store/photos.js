import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from '../api/events';

export const PhotoState = Object.freeze({
  WORKING: 'working',
  UPLOADED: 'uploaded',
  FAILED: 'failed',
  UNUSABLE: 'unusable',
});

/**
 * Photos picked on this device, by key. `kept` outlives the app, and `live`
 * holds the preview and progress, which do not. `recovered` is a pick that waits
 * for the form that asked for it.
 */
export const photosSlice = createSlice({
  name: 'photos',
  initialState: { kept: {}, live: {}, recovered: null },
  reducers: {
    photoAdded(state, { payload: { key, ownerId, purpose } }) {
      state.kept[key] = { ownerId, purpose, state: PhotoState.WORKING };
      state.live[key] = { progress: 0 };
    },
    // A result for a photo that was removed meanwhile changes nothing.
    photoChanged(state, { payload: { key, ...changes } }) {
      if (state.kept[key]) Object.assign(state.kept[key], changes);
    },
    photoProgressed(state, { payload: { key, ...changes } }) {
      if (state.kept[key]) state.live[key] = { ...state.live[key], ...changes };
    },
    photoRemoved(state, { payload: key }) {
      delete state.kept[key];
      delete state.live[key];
    },
    pickRecovered(state, { payload: pick }) {
      state.recovered = pick;
    },
    pickTaken(state) {
      state.recovered = null;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, () => photosSlice.getInitialState()),
});

export const {
  photoAdded,
  photoChanged,
  photoProgressed,
  photoRemoved,
  pickRecovered,
  pickTaken,
} = photosSlice.actions;

/** A photo that an item already has is keyed by its URL, and needs no entry. */
export function photoByKey(photos, key) {
  if (key.startsWith('/')) return { key, state: PhotoState.UPLOADED, url: key };
  return {
    key,
    state: PhotoState.UNUSABLE,
    ...photos.kept[key],
    ...photos.live[key],
  };
}
