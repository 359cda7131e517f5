import { accountCalls } from '../api/accounts';
import { forgetLink } from '../navigation/pending-link';
import { signedOut } from '../store/events';
import { forgetCachedPhotos } from './offline-shell';
import { discardPhotos } from './photos/uploads';
import { clearTokens } from './token-storage';

/** Works offline too: the device forgets the sign-in, even if the server cannot be told. */
export const signOut = () => async (dispatch, getState) => {
  await dispatch(accountCalls.endpoints.endSession.initiate());
  await dispatch(discardPhotos(Object.keys(getState().photos.kept)));
  await Promise.all([clearTokens(), forgetCachedPhotos()]);
  dispatch(signedOut());
  forgetLink();
};
