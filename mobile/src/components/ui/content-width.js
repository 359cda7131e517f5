import { createContext, useContext } from 'react';
import { useRoom } from '../../hooks/useRoom';
import { WIDTH } from '../../theme';

/** Scrolling parts span the window, so that the wheel works anywhere, and centre their content within this. */
export const ContentWidth = createContext(WIDTH.readable);

/** The empty room on each side of the content. */
export const useSideRoom = () =>
  Math.max(0, (useRoom().width - useContext(ContentWidth)) / 2);
