/** Two taps on one spot, whatever is there by the second. The page times them, so that a busy machine cannot stretch the gap. */
export async function doubleTap(control, gapMs = 500) {
  await control.click({ trial: true });
  const wasHit = await control.evaluate(async (element, gap) => {
    const { left, top, width, height } = element.getBoundingClientRect();
    const [clientX, clientY] = [left + width / 2, top + height / 2];
    function tap() {
      const target = document.elementFromPoint(clientX, clientY);
      const init = {
        clientX,
        clientY,
        bubbles: true,
        cancelable: true,
        view: window,
      };
      for (const type of ['mousedown', 'mouseup', 'click'])
        target.dispatchEvent(new MouseEvent(type, init));
    }
    // Something that has loaded meanwhile may have moved it under the tab bar.
    if (!element.contains(document.elementFromPoint(clientX, clientY)))
      return false;
    const due = new Promise((resolve) => setTimeout(resolve, gap));
    tap();
    await due;
    tap();
    return true;
  }, gapMs);
  if (!wasHit) await doubleTap(control, gapMs);
}

const STEP_MS = 20;

/** Two taps 500 ms apart, with the page's clock slowed so that `successor` is sure to be there for the second. */
export async function doubleTapOnto(control, successor) {
  const page = control.page();
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const tap = () => page.mouse.click(x + width / 2, y + height / 2);

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await tap();
  for (let passed = 0; passed < 500; passed += STEP_MS) {
    if (!(await successor.isVisible())) await page.waitForTimeout(300);
    await page.clock.runFor(STEP_MS);
  }
  await successor.waitFor();
  await tap();
  await page.clock.resume();
}

/** Counts the taps that a member makes from now on. The page's own clicks and the keyboard are not among them. */
export async function countTaps({ page }) {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => (window.taps += 1), true);
  });
  return () => page.evaluate(() => window.taps);
}
