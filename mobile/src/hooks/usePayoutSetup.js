import * as WebBrowser from 'expo-web-browser';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { api } from '../api';
import { accountCalls } from '../api/accounts';
import { selectUser } from '../store/session';
import { toastShown } from '../store/toast';

const NO_BROWSER =
  'Payout setup needs a web browser, and none could be opened.';

/** Opens the onboarding page. The result arrives by socket, or when the app is in front again. */
export function usePayoutSetup() {
  const dispatch = useDispatch();
  const [createLink] = accountCalls.useCreatePayoutLinkMutation();
  const isSetUp = useSelector((state) => selectUser(state)?.payoutsEnabled);
  const browsing = useRef(false);

  // Only on iOS is the browser the app's own to close.
  useEffect(() => {
    if (isSetUp && browsing.current && Platform.OS === 'ios')
      WebBrowser.dismissBrowser();
  }, [isSetUp]);

  return async () => {
    const { data, error } = await createLink();
    if (error) return dispatch(toastShown(error.message));
    browsing.current = true;
    await WebBrowser.openBrowserAsync(data.url).catch(() =>
      dispatch(toastShown(NO_BROWSER)),
    );
    browsing.current = false;
    dispatch(api.util.invalidateTags(['Me']));
  };
}
