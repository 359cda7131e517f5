import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from '../../api/server-address';

// By default NetInfo would poll an address of Google's. Configuring it drops its listeners, so this comes first.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/api/health`,
  reachabilityShouldRun: () => false,
});

// NetInfo also reports the state at the start and each change of signal strength, which break no connection.
const networkOf = ({ type, isConnected, details }) =>
  [type, isConnected, details?.ipAddress].join();

/** Calls `listener` when the device leaves one network for another, until the returned function is called. */
export function onNetworkChange(listener) {
  let current;
  return NetInfo.addEventListener((state) => {
    const previous = current;
    current = networkOf(state);
    if (previous && previous !== current) listener();
  });
}

export const onNetworkEvent = onNetworkChange;
