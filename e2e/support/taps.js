/** Two taps on one spot, whatever is there by the second. The page times them, so that a busy machine cannot stretch the gap. */
export async function doubleTap(control, gapMs = 500) {
  await control.click({ trial: true });
  await control.evaluate(async (element, gap) => {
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
    const due = new Promise((resolve) => setTimeout(resolve, gap));
    tap();
    await due;
    tap();
  }, gapMs);
}
