/* global document, window */

/* Times taken inside the page, so that they hold none of the test driver's delays. */

export const CARD = '[data-testid="item-card"]';

function install(card) {
  const isShown = (element) =>
    element.checkVisibility({
      opacityProperty: true,
      visibilityProperty: true,
    });

  async function shownAt([selector, text]) {
    const matches = (element) =>
      element.textContent.includes(text) && isShown(element);
    for (const end = performance.now() + 60_000; performance.now() < end;) {
      await new Promise(window.requestAnimationFrame);
      if ([...document.querySelectorAll(selector)].some(matches))
        return performance.now();
    }
    throw new Error(`"${text}" did not show in ${selector}.`);
  }

  // A card counts once it has its price, which ends in "/day" or the like.
  window.pageClock = { shownAt, firstCardAt: shownAt([card, '/']) };
}

/** Call this before the page loads. */
export const addPageClock = (page) => page.addInitScript(install, CARD);

/** Milliseconds from the start of the page's load to the first frame with a card. */
export const firstCardAt = (page) =>
  page.evaluate(() => window.pageClock.firstCardAt);

/** Milliseconds from the tap or the typing in `act` to the first frame in which `selector` shows `text`. */
export async function timeToShow(page, act, selector, text) {
  await page.evaluate(
    (wanted) => {
      const acted = new Promise((resolve) => {
        for (const type of ['pointerup', 'input'])
          window.addEventListener(type, resolve, { capture: true });
      });
      window.pageClock.took = acted.then(
        async ({ timeStamp }) =>
          (await window.pageClock.shownAt(wanted)) - timeStamp,
      );
    },
    [selector, text],
  );
  await act();
  return page.evaluate(() => window.pageClock.took);
}
