import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import { putPhoto } from '../media/photo-store.js';
import { renderPhoto } from '../media/render-photo.js';
import { THINGS } from './things.js';

const HUES = {
  tools: 26,
  vehicles: 350,
  water: 192,
  outdoor: 142,
  electronics: 262,
  party: 318,
  home: 215,
  other: 45,
};

function drawing({ category, iconPath }, index) {
  const hue = HUES[category] + (index % 5) * 5 - 10;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720" viewBox="0 0 80 60">
    <linearGradient id="ground" x2="1" y2="1">
      <stop stop-color="hsl(${hue},80%,38%)"/><stop offset="1" stop-color="hsl(${hue},70%,21%)"/>
    </linearGradient>
    <rect width="80" height="60" fill="url(#ground)"/>
    <path transform="translate(28 18)" d="${iconPath}" fill="#fff" fill-opacity=".88"/>
  </svg>`);
}

/** Draws and stores one picture for each sample thing. Gives the things, each with its `photo` row. */
export function drawThings(store, ownerOf, createdAt) {
  const inTurn = pLimit(3);
  const draw = async (thing, index) => {
    const { full, card, ...shape } = await renderPhoto(drawing(thing, index));
    const photo = {
      id: randomUUID(),
      ownerId: ownerOf(index),
      restricted: false,
      createdAt,
      ...shape,
    };
    await putPhoto(store, photo, { full, card });
    return { ...thing, photo };
  };
  return Promise.all(THINGS.map((thing, index) => inTurn(draw, thing, index)));
}
