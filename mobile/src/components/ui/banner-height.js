import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** How far the offline banner has pushed screens down, which keyboard avoidance must allow for. */
export const BannerHeight = createContext(0);

/** The room to leave for the status bar: none below the banner, which has left it already. */
export function useTopRoom() {
  const { top } = useSafeAreaInsets();
  return useContext(BannerHeight) > 0 ? 0 : top;
}
