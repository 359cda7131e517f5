import { createContext } from 'react';

/** How far the offline banner has pushed screens down, which keyboard avoidance must allow for. */
export const BannerHeight = createContext(0);
