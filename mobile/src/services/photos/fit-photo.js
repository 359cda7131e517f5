import { LIMITS } from '@nearlend/rules/limits';

export const JPEG_QUALITY = 0.82;

/** The size to upload at. A small photo is never enlarged. */
export function fittedSize({ width, height }) {
  const scale = Math.min(1, LIMITS.photoEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
