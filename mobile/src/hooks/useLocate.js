import { useCallback, useEffect } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { FIX_WAIT_MS, readPosition, within } from '../services/position';
import { areaChosen, fixArrived, Where } from '../store/browsing';

// Long enough to answer the permission prompt.
export const PATIENT_WAIT_MS = 15_000;
export const NO_POSITION =
  'Your position is not available. Allow location for Nearlend, or choose a place on the map.';

/** Asks the device where it is. Gives the point, or nothing after `wait`. A late fix still reaches the store. */
export function useLocate() {
  const dispatch = useDispatch();
  return useCallback(
    async (wait = FIX_WAIT_MS) => {
      const point = await within(
        wait,
        readPosition().then((fix) => dispatch(fixArrived(fix)).payload),
      );
      if (point === undefined) dispatch(areaChosen({ locating: false }));
      return point;
    },
    [dispatch],
  );
}

/** Asks for a fix now, if lists are measured from the device. Gives a function that asks again. */
export function useFollowDevice() {
  const locate = useLocate();
  const store = useStore();
  const follow = useCallback(() => {
    if (store.getState().browsing.where === Where.DEVICE) locate();
  }, [locate, store]);
  useEffect(follow, [follow]);
  return follow;
}
