import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { FIX_WAIT_MS, readPosition, within } from '../services/position';
import { fixArrived, fixDelayed, fixFailed, Where } from '../store/browsing';
import { selectUser } from '../store/session';
import { useResume } from './useResume';

// Long enough to answer the permission prompt.
const PATIENT_WAIT_MS = 15_000;
export const NO_POSITION =
  'Your position is not available. Allow location for Nearlend, or choose a place on the map.';

/** Gives `{ point, metres }`, or nothing after `wait`. A late fix still reaches the store. */
const locate = (wait, options) => async (dispatch, getState) => {
  const reading = readPosition(options).then((fix) => {
    if (selectUser(getState()))
      dispatch(fix.point ? fixArrived(fix) : fixFailed(fix));
    return fix;
  });
  const fix = await within(wait, reading);
  if (!fix) dispatch(fixDelayed());
  return fix?.point && fix;
};

const followDevice = (resumed) => (dispatch, getState) => {
  const { where, fix } = getState().browsing;
  // Closing a prompt resumes the app, so asking again after a refusal would never end.
  const mayAsk = !resumed || Boolean(fix);
  if (where === Where.DEVICE) dispatch(locate(FIX_WAIT_MS, { mayAsk }));
};

/** For when the member asks for their position, so the system may ask them for what it needs. */
export function useLocate({ forPin } = {}) {
  const dispatch = useDispatch();
  return () =>
    dispatch(
      locate(PATIENT_WAIT_MS, { mayAsk: true, mayAskToTurnOn: true, forPin }),
    );
}

/** If lists are measured from the device, asks for a fix now and on each return to the app. Gives a function that asks again. */
export function useFollowDevice() {
  const dispatch = useDispatch();
  const follow = useCallback(() => dispatch(followDevice(false)), [dispatch]);
  useEffect(follow, [follow]);
  useResume(() => dispatch(followDevice(true)));
  return follow;
}
