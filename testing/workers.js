import { availableParallelism } from 'node:os';

/** For each of the two long parts, server and browser. They run side by side, and either alone still keeps most cores busy. */
export const WORKERS = Math.max(2, Math.floor(availableParallelism() * 0.75));
