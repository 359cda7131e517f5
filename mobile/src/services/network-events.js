import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from '../api/server-address';

export function onNetworkEvent(listener) {
  // By default NetInfo would poll an address of Google's.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/api/health`,
    reachabilityShouldRun: () => false,
  });
  NetInfo.addEventListener(listener);
}
