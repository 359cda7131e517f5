import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useLatest } from './useLatest';

/** Calls `onEvent(payload)` for each such action, wherever it was dispatched from. */
export function useStoreEvent(actionCreator, onEvent) {
  const dispatch = useDispatch();
  const latest = useLatest(onEvent);
  useEffect(() => {
    const effect = ({ payload }) => latest.current(payload);
    return dispatch(addListener({ actionCreator, effect }));
  }, [actionCreator, dispatch, latest]);
}
