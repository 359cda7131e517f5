/* `feed_entries` holds each active item's public point, filters and keys. */
import { gridSquare, toSpace } from '@nearlend/rules/geography';
import { placeOnCurve } from './hilbert-curve.js';
import { keysOf } from './item-keys.js';
import { regionOf } from './regions.js';

export function entryOf(item, vocabulary) {
  const square = gridSquare(item);
  const [x, y, z] = toSpace(square);
  const { id, price, category, priceUnit: unit } = item;
  return {
    id,
    spot: square.id,
    curve: placeOnCurve(square),
    x,
    y,
    z,
    region: regionOf([x, y, z]),
    price,
    category,
    unit,
    keys: keysOf(item, vocabulary),
    edition: vocabulary.edition,
  };
}
