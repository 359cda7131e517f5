import * as WebBrowser from 'expo-web-browser';
import { useDispatch } from 'react-redux';
import { api } from '../api';
import { accountCalls } from '../api/accounts';
import { toastShown } from '../store/toast';

/** Opens the onboarding page. The result arrives by socket, or when the app is in front again. */
export function usePayoutSetup() {
  const dispatch = useDispatch();
  const [createLink] = accountCalls.useCreatePayoutLinkMutation();
  return async () => {
    const { data, error } = await createLink();
    if (error) return dispatch(toastShown(error.message));
    await WebBrowser.openBrowserAsync(data.url);
    dispatch(api.util.invalidateTags(['Me']));
  };
}
