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

export const WIDTH = { readable: 640, wide: 1200 };

/** Width over height of a card's photo, at any size. */
export const CARD_SHAPE = 16 / 9;

export const TAB_BAR = { height: 70, margin: 15 };

const font = (fontSize, fontWeight, lineHeight) => ({
  fontFamily: 'System',
  letterSpacing: 0,
  fontSize,
  fontWeight,
  lineHeight,
});

export const TYPE = {
  title: font(28, '700', 34),
  headline: font(22, '800', 28),
  price: font(20, '800', 26),
  heading: font(18, '700', 24),
  strong: font(16, '700', 22),
  body: font(16, '400', 23),
  label: font(14, '700', 20),
  small: font(14, '400', 20),
  caption: font(12, '400', 17),
  tag: font(11, '700', 15),
};
