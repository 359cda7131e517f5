import { CARD_SHAPE } from '../../theme';

/*
 * A framing is `{ turns, crops, zoom, x, y }`: quarter turns to the right, and a frame of the
 * card's shape that is `zoom` times smaller than would fit, around a centre given in fractions.
 */

export const UNTOUCHED = Object.freeze({
  turns: 0,
  crops: false,
  zoom: 1,
  x: 0.5,
  y: 0.5,
});

// Past this, a stored photo has fewer pixels left than a card shows.
export const MOST_ZOOM = 2.5;

const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

export const turned = ({ width, height }, { turns }) =>
  turns % 2 === 0 ? { width, height } : { width: height, height: width };

/** The frame on a photo that is turned already, in the units of its `size`. */
export function frameOn(size, { zoom, x, y }) {
  const width = Math.min(size.width, size.height * CARD_SHAPE) / zoom;
  const height = width / CARD_SHAPE;
  return {
    left: clamp(x * size.width - width / 2, 0, size.width - width),
    top: clamp(y * size.height - height / 2, 0, size.height - height),
    width,
    height,
  };
}

/** Moves the frame by fractions of the photo, from where it really is. */
export function moved(size, framing, right, down) {
  const { left, top, width, height } = frameOn(size, framing);
  return {
    ...framing,
    crops: true,
    x: (left + width / 2) / size.width + right,
    y: (top + height / 2) / size.height + down,
  };
}

export const zoomed = (framing, by) => ({
  ...framing,
  crops: true,
  zoom: clamp(framing.zoom + by, 1, MOST_ZOOM),
});

/** The whole pixels to keep of a photo that is turned already. */
export function pixelsToKeep({ width, height }, framing) {
  if (!framing.crops) return { originX: 0, originY: 0, width, height };
  const frame = frameOn({ width, height }, framing);
  return {
    originX: Math.floor(Math.max(0, frame.left)),
    originY: Math.floor(Math.max(0, frame.top)),
    width: Math.max(1, Math.floor(frame.width)),
    height: Math.max(1, Math.floor(frame.height)),
  };
}
