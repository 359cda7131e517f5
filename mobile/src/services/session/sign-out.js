import { addListener, isAnyOf } from '@reduxjs/toolkit';
import { sessionExpired, signedOut } from '../../api/events';
import {
  clearTokens,
  onTokensCleared,
  readTokens,
} from '../../api/token-storage';
import { selectUser, signOutNoted } from '../../store/session';
import { forgetCachedPhotos } from '../connection/offline-shell';
import { discardPhotos } from '../photos/uploads';
import { forgetLink } from './pending-link';

const SIGNATURE = /[^.]+$/;

/** What is kept to tell the server with cannot sign in. */
function leave(dispatch, tokens) {
  dispatch(signedOut());
  if (tokens)
    dispatch(signOutNoted(tokens.sessionToken.replace(SIGNATURE, '')));
}

/** Does not wait for the server, so it works offline. */
export const signOut = () => async (dispatch, getState) => {
  await dispatch(discardPhotos(Object.keys(getState().photos.kept)));
  leave(dispatch, await readTokens());
  await clearTokens();
};

/** However a sign-in ends, this clears what the store does not hold. Gives a function that stops it. */
export function clearUpAfterSignIns(dispatch) {
  const stops = [
    onTokensCleared((tokens) => leave(dispatch, tokens)),
    dispatch(
      addListener({
        matcher: isAnyOf(signedOut, sessionExpired),
        async effect(action, { getOriginalState }) {
          if (!selectUser(getOriginalState())) return;
          forgetLink();
          await forgetCachedPhotos();
        },
      }),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}
