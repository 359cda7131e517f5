import { addListener } from '@reduxjs/toolkit';
import { endsSignIn, signedOut } from '../../api/events';
import { onTokensCleared } from '../../api/token-storage';
import { selectUser, signOutNoted } from '../../store/session';
import { forgetCachedPhotos } from '../connection/offline-shell';
import { forgetLink } from './pending-link';

const SIGNATURE = /[^.]+$/;

/** What is kept to tell the server with cannot sign in. */
export function leave(dispatch, tokens) {
  dispatch(signedOut());
  if (tokens)
    dispatch(signOutNoted(tokens.sessionToken.replace(SIGNATURE, '')));
}

/** However a sign-in ends, this clears what the store does not hold. Gives a function that stops it. */
export function clearUpAfterSignIns(dispatch) {
  const stops = [
    onTokensCleared((tokens) => leave(dispatch, tokens)),
    dispatch(
      addListener({
        matcher: endsSignIn,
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
