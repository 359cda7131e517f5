import { createContext } from 'react';

/** How many of a screen's buttons are waiting on a write. */
export const WritesUnderWay = createContext(0);

/** Adds to that count, or takes from it. */
export const CountWrites = createContext(() => {});
