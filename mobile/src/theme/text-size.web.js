const USUAL_PX = 16;

/** Follows the browser's font size, up to `most` times the usual. */
export const textSize = (points, most) =>
  most
    ? `min(${points / USUAL_PX}rem, ${points * most}px)`
    : `${points / USUAL_PX}rem`;

/** As it was when the page loaded. */
export const BROWSER_TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_PX;
