import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { WIDTH } from '../theme';
import { BROWSER_TEXT_SCALE } from '../theme/text-size';

/** The width that the tabs take from a screen, when they are at its side. */
export const SideTabsWidth = createContext(0);

/** The `width` that a screen has, how much larger than usual its text is, whether the window `isWide`, and whether it `fitsTwo` columns of that text. */
export function useRoom() {
  const { width, fontScale } = useWindowDimensions();
  const textScale = fontScale * BROWSER_TEXT_SCALE;
  return {
    width: width - useContext(SideTabsWidth),
    textScale,
    isWide: width >= WIDTH.sideBySide,
    fitsTwo: width / textScale >= WIDTH.sideBySide,
  };
}

/** A zoomed phone, where ornaments give way to words. */
export const useIsCramped = () => useWindowDimensions().width < WIDTH.cramped;
