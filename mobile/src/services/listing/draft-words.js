import { countOf, listInWords } from '@nearlend/rules/counting';
import { partsOfName } from '../../store/drafts';
import { PhotoState } from '../../store/photos';

/** A run reads the same wherever its draft appears. */
export function describeRun(name, photos) {
  const left = photos.filter(
    ({ state }) => state === PhotoState.WORKING,
  ).length;
  return {
    ...(partsOfName(name).itemId
      ? { doing: 'Saving…', stop: 'Stop saving' }
      : { doing: 'Publishing…', stop: 'Stop publishing' }),
    waiting: left > 0 ? `Waiting for ${countOf(left, 'photo')}.` : undefined,
  };
}

const NEEDS = {
  photoUrls: 'a photo',
  title: 'a title',
  price: 'a price',
  lat: 'a location',
};

/** What a new listing lacks, such as "Needs a title and a price." Only a `failure` shows that no category will be suggested. */
export function describeNeeds(problems, failure) {
  const needs = Object.keys(NEEDS)
    .filter((field) => problems[field])
    .map((field) => NEEDS[field]);
  if (needs.length > 0) return `Needs ${listInWords(needs)}.`;
  const { category, ...others } = problems;
  return Object.values(others)[0] ?? (failure && category);
}

export const DISCARD_DRAFT = {
  title: 'Discard this draft?',
  body: 'Its text and photos will be removed.',
  yes: 'Discard',
  no: 'Keep it',
  danger: true,
};

export const describeEarlierItem = (title) =>
  `“${title}” was published from this draft before your last changes. Publish would add a second item.`;

export const describeBatchRun = ({ published }, underWay) =>
  `${published} of ${published + underWay} published`;
