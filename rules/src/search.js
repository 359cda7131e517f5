import { oneOf } from './checks.js';

export const SearchOrder = Object.freeze({ BEST: 'best', NEAREST: 'nearest' });

/** A full match has every word of the search. */
export const Match = Object.freeze({ FULL: 'full', PARTIAL: 'partial' });

export const searchOrder = oneOf('an order', SearchOrder);
