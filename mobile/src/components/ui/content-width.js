import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { WIDTH } from '../../theme';

/** Scrolling parts span the window, so that the wheel works anywhere, and centre their content within this. */
export const ContentWidth = createContext(WIDTH.readable);

/** The empty room on each side of the content. */
export const useSideRoom = () =>
  Math.max(0, (useWindowDimensions().width - useContext(ContentWidth)) / 2);
