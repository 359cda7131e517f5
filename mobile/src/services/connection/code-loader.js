import { watched } from '../../utils/watched';
import { isOutdated } from './offline-shell';

const RETRY_MS = 3000;

/**
 * Code that a browser fetches apart from the rest. Its state is empty, then `{ code }`
 * or `{ failed, outdated }`. Once asked to `load`, it tries until it has the code, unless
 * it is `outdated`: a newer release has replaced the file.
 */
export function codeLoader(importCode) {
  const { get, set, subscribe } = watched({});
  let loading = false;
  let retry;

  async function load() {
    if (loading || get().code) return;
    loading = true;
    clearTimeout(retry);
    const state = await importCode().then(
      (code) => ({ code }),
      async () => ({ failed: true, outdated: await isOutdated() }),
    );
    loading = false;
    if (state.failed && !state.outdated) retry = setTimeout(load, RETRY_MS);
    set(state);
  }

  return { get, subscribe, load };
}
