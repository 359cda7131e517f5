import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR } from '../theme';
import { useRoom } from './useRoom';

/** The floating tab bar's distance from the bottom, and the room that content must leave for it. At the side it needs none. */
export function useTabBarRoom() {
  const bottom = Math.max(useSafeAreaInsets().bottom, TAB_BAR.margin);
  const bar = useRoom().isWide ? 0 : TAB_BAR.height + TAB_BAR.margin;
  return { bottom, room: bottom + bar };
}
