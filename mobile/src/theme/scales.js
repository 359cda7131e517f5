import { textSize } from './text-size';

export const RADIUS = {
  field: 10,
  button: 12,
  card: 16,
  feedCard: 20,
  pill: 32,
};

/** The smallest target for a thumb. */
export const TOUCH = 44;
export const TEXT_BOX_HEIGHT = 56;
export const GUTTER = 16;
/** The rows of a list have half a gap around them each, which also spaces the columns of a grid. */
export const HALF_GAP = 6;

export const WIDTH = {
  cramped: 280,
  readable: 640,
  sideBySide: 900,
  wide: 1200,
};

/** Width over height of a card's photo, at any size. */
export const CARD_SHAPE = 16 / 9;

export const TAB_BAR = { height: 70, margin: 15, sideWidth: 104 };

// Size, weight and line height.
const STEPS = {
  title: [28, '700', 34],
  headline: [22, '800', 28],
  price: [20, '800', 26],
  heading: [18, '700', 24],
  strong: [16, '700', 22],
  body: [16, '400', 23],
  label: [14, '700', 20],
  small: [14, '400', 20],
  caption: [12, '400', 17],
  tag: [11, '700', 15],
};

/** A step's size, for text that may grow to `most` times it. */
export const sizeOfType = (type, most) => ({
  fontSize: textSize(STEPS[type][0], most),
  lineHeight: textSize(STEPS[type][2], most),
});

export const TYPE = Object.fromEntries(
  Object.entries(STEPS).map(([type, [, fontWeight]]) => [
    type,
    { fontFamily: 'System', letterSpacing: 0, fontWeight, ...sizeOfType(type) },
  ]),
);
