import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR } from '../theme';

/** The floating tab bar's distance from the bottom, and the room that content must leave for it. */
export function useTabBarRoom() {
  const bottom = Math.max(useSafeAreaInsets().bottom, TAB_BAR.margin);
  return { bottom, room: bottom + TAB_BAR.height + TAB_BAR.margin };
}
