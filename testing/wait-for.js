import { setTimeout as sleep } from 'node:timers/promises';

/** Polls until `check` gives something truthy, and gives that. A throw counts as not yet. */
export async function waitFor(check, timeoutMs = 60_000) {
  const giveUpAt = performance.now() + timeoutMs;
  let cause;
  while (performance.now() < giveUpAt) {
    try {
      const result = await check();
      if (result) return result;
    } catch (error) {
      cause = error;
    }
    await sleep(25);
  }
  throw new Error(`Timed out waiting for ${check}`, { cause });
}
