import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isSignedOut } from '../api/http';
import { toastShown } from '../store/toast';
import { useIsMounted } from './useIsMounted';
import { useOnline } from './useOnline';

/**
 * State for a failure that goes when its cause has: when `cause` changes, when
 * the connection that it lacked is back, or when its own `holds(state)` turns
 * false. One that comes after the member has left the screen shows as a toast.
 */
export function useFailure(cause) {
  const dispatch = useDispatch();
  const isMounted = useIsMounted();
  const online = useOnline();
  const [failure, setFailure] = useState(null);
  const holds = useSelector((state) => failure?.holds?.(state) ?? true);

  useLayoutEffect(() => setFailure(null), [cause]);
  useLayoutEffect(() => {
    if (!holds) setFailure(null);
  }, [holds]);
  useEffect(() => {
    if (online) setFailure((shown) => (shown?.untilOnline ? null : shown));
  }, [online]);

  const report = useCallback(
    (failed) => {
      if (isMounted()) setFailure(failed ?? null);
      else if (failed && !isSignedOut(failed))
        dispatch(toastShown(`About what you sent earlier: ${failed.message}`));
    },
    [dispatch, isMounted],
  );
  return [failure, report];
}
