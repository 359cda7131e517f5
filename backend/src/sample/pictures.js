import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import pLimit from 'p-limit';
import { putPhoto } from '../media/photo-store.js';
import { renderPhoto } from '../media/render-photo.js';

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

const { icons } = createRequire(import.meta.url)(
  '@iconify-json/fluent-emoji-flat/icons.json',
);

// The set has no drill, the thing that is looked for most.
const DRILL = `<path d="M1 9.2h6v1.6H1z" fill="#9B9B9B"/><rect x="5" y="7" width="6" height="6" rx="1.5" fill="#533566"/>
  <path d="M18 13h7l1.5 11h-7z" fill="#433B6B"/><rect x="15.5" y="14" width="4" height="4" rx="1" fill="#F8312F"/>
  <rect x="9.5" y="5" width="20" height="10" rx="4" fill="#FFB02E"/><path d="M22 8h5v1h-5zm0 3h5v1h-5z" fill="#533566"/>
  <rect x="15" y="23" width="14" height="6" rx="1.5" fill="#FFB02E"/><path d="M15 26h14v3H15z" fill="#533566"/>`;

function drawing({ category, picture }, index) {
  const hue = HUES[category] + (index % 3) * 55;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="768" height="576" viewBox="0 0 80 60">
    <rect width="80" height="60" fill="hsl(${hue},70%,86%)"/>
    <circle cx="40" cy="30" r="21" fill="hsl(${hue},80%,94%)"/>
    <g transform="translate(24 14)">${picture === 'drill' ? DRILL : icons[picture].body}</g>
  </svg>`);
}

/** Draws and stores one picture for each of `things`. Gives them, each with its `photo` row. */
export function drawThings(store, things, ownerOf, createdAt) {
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
  return Promise.all(things.map((thing, index) => inTurn(draw, thing, index)));
}
