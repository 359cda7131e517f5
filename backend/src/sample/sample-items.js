import { randomUUID } from 'node:crypto';
import { travel } from '@nearlend/rules/geography';
import { ItemStatus } from '@nearlend/rules/vocabulary';
import sample from 'lodash/sample.js';
import { insertLater } from '../database/sql.js';
import { entryOf } from '../search/index-entries.js';
import { insertEntries } from '../search/search.queries.js';

export const SAMPLE_CENTRE = { lat: 51.5074, lng: -0.1278 };

const MEETUPS = [
  'Weekdays after 6 pm',
  'Weekends',
  'Mornings',
  'Any time, message first',
  '',
];
const REMARKS = [
  'Barely used.',
  'A few scratches, works perfectly.',
  'Serviced recently.',
  'Please return it clean.',
  'Happy to show you how it works.',
  'Good for beginners.',
  'Lighter than it looks.',
  'Ask about longer rentals.',
  'The manual is in the box.',
  'From a smoke-free house.',
  'Spare parts available.',
  'Collection from the garage.',
  'Stored indoors all winter.',
  'Popular on holidays, so book early.',
];

/** Scattered around a centre, thinning out with distance. Half fall within 1.2 times `spreadKm`. */
export const scatter = (centre, spreadKm) =>
  travel(
    centre,
    spreadKm * Math.sqrt(-2 * Math.log(1 - Math.random())),
    Math.random() * 2 * Math.PI,
  );

export const sampleItem = (
  thing,
  { point, ownerId, createdAt, title = thing.title },
) => ({
  id: randomUUID(),
  ownerId,
  title,
  category: thing.category,
  description: `Sample item. ${thing.detail} ${sample(REMARKS)}`,
  price:
    Math.max(1, Math.round(thing.usualPrice * 2 ** (2 * Math.random() - 1))) *
    100,
  priceUnit: thing.priceUnit,
  meetupPref: sample(MEETUPS),
  coverPhotoId: thing.photo.id,
  coverPlaceholder: thing.photo.placeholder,
  status: ItemStatus.ACTIVE,
  createdAt,
  ...point,
});

/** Inserts items in bulk, and adds their words to `counts`, for the caller to save. */
export function insertItems(tx, items, vocabulary, counts) {
  insertLater(tx, 'items', items);
  insertLater(
    tx,
    'item_photos',
    items.map(({ id, coverPhotoId }) => ({
      itemId: id,
      position: 0,
      photoId: coverPhotoId,
    })),
  );
  const entries = items.map((item) => entryOf(item, vocabulary));
  insertEntries(tx, entries);
  counts.add(entries, 1);
  return tx.flush();
}
