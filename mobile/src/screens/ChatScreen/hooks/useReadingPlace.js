import { useCallback, useEffect, useRef, useState } from 'react';
import { useLatest } from '../../../hooks/useLatest';

/** Scrolled no further than this, the thread counts as at its end. */
export const NEAR_END = 24;
const UNMEASURED_HEIGHT = 70;
// After the first layout, heights and the scroll offset are reported separately, so both get time to arrive.
const SETTLE_MS = 120;

// The same before and after the server has stored it.
export const keyOf = ({ authorId, clientId }) => `${authorId} ${clientId}`;

/**
 * Follows how far down an inverted list the member has read, and counts the
 * unread rows below that. It adds up heights itself, since in a browser a list's
 * own idea of what is visible goes wrong once rows are added at its start.
 */
export function useReadingPlace(rows, { canRead, isUnread, markSeen }) {
  const list = useRef(null);
  const view = useRef({ offset: 0, height: 0, rowHeights: new Map() });
  const newestMet = useRef(0);
  const timer = useRef(null);
  const wait = useRef(0);
  const [unreadBelow, setUnreadBelow] = useState(0);

  const scrollTo = useCallback((offset) => {
    view.current.offset = offset;
    list.current.scrollToOffset({ offset, animated: false });
  }, []);

  const look = useLatest(() => {
    const { offset, height, rowHeights } = view.current;
    if (!canRead || height === 0) return;
    wait.current = SETTLE_MS;
    const bottoms = [0];
    for (const row of rows)
      bottoms.push(
        bottoms.at(-1) + (rowHeights.get(keyOf(row)) ?? UNMEASURED_HEIGHT),
      );

    // If more has come than fits, reading starts from the first of it.
    const newest = rows.find(isUnread)?.position;
    if (newest > newestMet.current) {
      newestMet.current = newest;
      const overflow = bottoms[rows.findLastIndex(isUnread) + 1] - height;
      if (offset <= NEAR_END && overflow > 0) scrollTo(overflow + NEAR_END);
    }

    const isBelow = (index) => bottoms[index] < view.current.offset - NEAR_END;
    markSeen(rows.filter((row, index) => !isBelow(index)));
    setUnreadBelow(
      rows.filter((row, index) => isBelow(index) && isUnread(row)).length,
    );
  });

  const lookSoon = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => look.current(), wait.current);
  }, [look]);

  useEffect(() => {
    lookSoon();
    return () => clearTimeout(timer.current);
  }, [canRead, lookSoon, rows]);

  return {
    unreadBelow,
    scrollTo,
    measure:
      (row) =>
      ({ nativeEvent }) => {
        view.current.rowHeights.set(keyOf(row), nativeEvent.layout.height);
        lookSoon();
      },
    listProps: {
      ref: list,
      onLayout({ nativeEvent }) {
        view.current.height = nativeEvent.layout.height;
        lookSoon();
      },
      onScroll({ nativeEvent }) {
        view.current.offset = nativeEvent.contentOffset.y;
        lookSoon();
      },
    },
  };
}
