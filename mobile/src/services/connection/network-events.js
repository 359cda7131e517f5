import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from '../../api/server-address';

// By default NetInfo would poll an address of Google's. Configuring it drops its listeners, so this comes first.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/api/health`,
  reachabilityShouldRun: () => false,
});

// NetInfo also reports each change of signal strength, which breaks no connection.
const networkOf = ({ type, isConnected, details }) =>
  [type, isConnected, details?.ipAddress].join();

export const onNetworkEvent = (listener) => NetInfo.addEventListener(listener);

/** Calls `listener` when the device leaves one network for another, until the returned function is called. */
export function onNetworkChange(listener) {
  let current;
  return onNetworkEvent((state) => {
    const previous = current;
    current = networkOf(state);
    if (previous && previous !== current) listener();
  });
}
