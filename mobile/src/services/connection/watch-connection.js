import { addListener } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { api } from '../../api';
import {
  connectionDoubted,
  serverAnswered,
  writeLeftInDoubt,
} from '../../api/events';
import { serverAnswers } from '../../api/http';
import { connectionChanged } from '../../store/connection';
import { onNetworkEvent } from './network-events';

const PROBE_EVERY_MS = 3000;

/** Offline means that our server does not answer. Everything else is only a reason to ask it. */
export function watchConnection({ dispatch, getState }) {
  let nextProbe;
  let latest = 0;
  const reloadAll = () => dispatch(api.internalActions.onOnline());

  async function probe() {
    clearTimeout(nextProbe);
    const asked = ++latest;
    const online = await serverAnswers();
    if (asked !== latest) return;
    if (online) dispatch(serverAnswered());
    else nextProbe = setTimeout(probe, PROBE_EVERY_MS);
    if (online === getState().connection.online) return;
    dispatch(connectionChanged(online));
    if (online) reloadAll();
  }

  onNetworkEvent(probe);
  dispatch(addListener({ actionCreator: connectionDoubted, effect: probe }));
  dispatch(addListener({ actionCreator: writeLeftInDoubt, effect: reloadAll }));
  AppState.addEventListener(
    'change',
    (state) => state === 'active' && dispatch(api.internalActions.onFocus()),
  );
}
