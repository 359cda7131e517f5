import { AsyncLocalStorage } from 'node:async_hooks';

/*
 * Who the running code works for, which decides how the database treats it.
 * Timers and other background work have no caller. A caller may have:
 *
 *   memberId   or else `address`: whose share of the database it spends
 *   admitted   it passed the check for disk space, so it may finish its writes
 *   gone       nobody waits for its answer any more
 *   unhurried  its statements may take any time
 */
const callers = new AsyncLocalStorage();

export const currentCaller = () => callers.getStore();

export const onBehalfOf = (caller, work, ...args) =>
  callers.run(caller, work, ...args);

/** For migrations and bulk loads. */
export const unhurried = (work) => onBehalfOf({ unhurried: true }, work);
