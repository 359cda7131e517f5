import { clearTokens, readTokens } from '../../api/token-storage';
import { forgetCopy } from '../data-copy';
import { discardPhotos } from '../photos/uploads';
import { leave } from './leaving';

/** Does not wait for the server, so it works offline. */
export const signOut = () => async (dispatch, getState) => {
  await dispatch(discardPhotos(Object.keys(getState().photos.kept)));
  forgetCopy();
  leave(dispatch, await readTokens());
  await clearTokens();
};
