import { CARD } from './page-clock.js';

export const MOST_SCRIPT_KB = 400;

// Browsers ask for Brotli only over HTTPS and on localhost, so gzip is the larger, safer figure.
async function kbOf(url, encoding) {
  const headers = { 'Accept-Encoding': encoding };
  const answer = await fetch(url, { headers });
  await answer.body.cancel();
  return answer.headers.get('content-length') / 1000;
}

/** Opens the feed, and gives the KB of all scripts that the page had asked for when the first card was put in it. */
export async function scriptsBeforeFirstCard(page) {
  await page.addInitScript((card) => {
    const { document, MutationObserver } = globalThis;
    const asked = new Set();
    globalThis.scriptsAtFirstCard = new Promise((resolve) =>
      new MutationObserver(() => {
        for (const { src } of document.scripts) asked.add(src);
        if (document.querySelector(card)) resolve([...asked]);
      }).observe(document, { childList: true, subtree: true }),
    );
  }, CARD);
  await page.goto('/');
  const urls = await page.evaluate(() => globalThis.scriptsAtFirstCard);
  const total = async (encoding) =>
    (await Promise.all(urls.map((url) => kbOf(url, encoding)))).reduce(
      (sum, kb) => sum + kb,
    );
  return { gzip: await total('gzip'), brotli: await total('br') };
}
