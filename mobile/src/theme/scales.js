export const RADIUS = {
  field: 10,
  button: 12,
  card: 16,
  feedCard: 20,
  pill: 32,
};

/** The smallest target for a thumb. */
export const TOUCH = 44;
export const GUTTER = 16;

export const WIDTH = { readable: 640, wide: 1200 };

export const TAB_BAR = { height: 70, margin: 15 };

/** Size, weight and line height. */
export const TYPE = {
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
