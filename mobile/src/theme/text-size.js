/** A phone scales its text by itself, as far as each `maxFontSizeMultiplier` allows. */
export const textSize = (points) => points;

export const BROWSER_TEXT_SCALE = 1;
