import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { accountCalls } from '../../api/accounts';
import { useOnline } from '../../hooks/useOnline';
import { clearUpAfterSignIns } from '../../services/session/leaving';

const RETRY_MS = 10_000;

/** Clears up after each sign-in, and tells the server of each sign-out as soon as it can be reached. */
export function useSignOutDuties() {
  const dispatch = useDispatch();
  const online = useOnline();
  const untold = useSelector((state) => state.session.untoldSignOuts[0]);

  useEffect(() => clearUpAfterSignIns(dispatch), [dispatch]);

  useEffect(() => {
    if (!online || untold === undefined) return;
    const tell = () =>
      dispatch(
        accountCalls.endpoints.endSession.initiate(untold, { track: false }),
      );
    tell();
    const retry = setInterval(tell, RETRY_MS);
    return () => clearInterval(retry);
  }, [dispatch, online, untold]);
}
