import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { api } from '../api';
import { endsSignIn } from '../api/events';
import { browsingSlice } from './browsing';
import { connectionSlice } from './connection';
import { deviceSlice } from './device';
import { draftsSlice } from './drafts';
import { spreadItemNews } from './item-news';
import { boundCache } from './offline-cache';
import { outboxSlice } from './outbox';
import { photosSlice } from './photos';
import { sessionSlice } from './session';
import { boundThreads, threadsSlice } from './threads';
import { toastDismissed, toastSlice } from './toast';

// Each part has its own row, so that a cache write can never overwrite a draft.
// With no timeout, slow storage is waited for instead of being taken as empty.
const kept = (key, reducer, options) =>
  persistReducer(
    { key, version: 1, storage: AsyncStorage, timeout: 0, ...options },
    reducer,
  );

export function createStore() {
  const listeners = createListenerMiddleware();
  listeners.startListening({
    matcher: endsSignIn,
    effect(action, { dispatch, getOriginalState }) {
      // Calls that were under way report the same end again.
      if (!getOriginalState().session.user) return;
      dispatch(api.util.resetApiState());
      dispatch(toastDismissed());
    },
  });
  return configureStore({
    reducer: {
      api: kept('cache', api.reducer, {
        whitelist: ['queries'],
        transforms: [boundCache],
        throttle: 200,
      }),
      browsing: kept('browsing', browsingSlice.reducer, {
        blacklist: ['locating', 'askedOrigin'],
      }),
      connection: connectionSlice.reducer,
      device: kept('device', deviceSlice.reducer),
      drafts: kept('drafts', draftsSlice.reducer),
      outbox: kept('outbox', outboxSlice.reducer),
      photos: kept('photos', photosSlice.reducer, { whitelist: ['kept'] }),
      session: kept('session', sessionSlice.reducer),
      threads: kept('threads', threadsSlice.reducer, {
        whitelist: ['byId'],
        transforms: [boundThreads],
      }),
      toast: toastSlice.reducer,
    },
    // redux-persist's own actions carry functions.
    middleware: (defaults) =>
      defaults({ serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware, spreadItemNews),
  });
}

export const store = createStore();
export const persistor = persistStore(store);
