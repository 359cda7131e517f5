import { chordToKm } from '@nearlend/rules/geography';
import { presentCard } from '../items/item.presenter.js';

export function presentNearby(row, viewerId) {
  const card = presentCard(row, viewerId);
  card.distanceKm = Math.round(chordToKm(row.distance) * 1000) / 1000;
  return card;
}
