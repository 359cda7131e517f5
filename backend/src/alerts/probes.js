/*
 * A search's words cannot be stored as a condition, since how they are read depends on what is listed.
 * So an alert stores probes: any item that it could match has one. Search itself then decides.
 */
import maxBy from 'lodash/maxBy.js';
import { EVERY_ITEM, filingOf, readKey } from '../search/keys.js';
import { depthOf, readTitle } from '../search/read-title.js';
import { termsOf } from '../search/search-terms.js';
import { isCorrectable, nearSpellings } from '../search/slips.js';

const starting = (start) => `>${start}`;
const slipsOf = (word) => nearSpellings(word).map((near) => `%${near}`);

/** A full match has every needed term, so one of them is enough to go by. */
function probesOfText(text, vocabulary) {
  const needed = termsOf(text, vocabulary, []).terms.filter(
    (term) => term.needed,
  );
  const term = maxBy(
    needed,
    ({ source, isWhole }) => source.word.length + (isWhole ? 100 : 0),
  );
  if (!term) return [];
  const { stems, perhaps, start, isWhole, source } = term;
  return [
    ...stems,
    ...perhaps,
    ...(start ? [starting(start)] : []),
    ...(!isWhole && isCorrectable(source.word) ? slipsOf(source.word) : []),
  ];
}

/** `readings` are a search as typed, and as corrected. */
export const probesOfSearch = (readings, vocabulary) =>
  readings.length === 0
    ? [EVERY_ITEM]
    : [...new Set(readings.flatMap((text) => probesOfText(text, vocabulary)))];

export function probesOfItem(keys) {
  const probes = keys.flatMap((key) => {
    const { word } = readKey(key);
    const letters = [...word];
    return [
      filingOf(word),
      ...letters.map((_, at) => starting(letters.slice(0, at + 1).join(''))),
      ...(isCorrectable(word) ? slipsOf(word) : []),
    ];
  });
  return [...new Set([EVERY_ITEM, ...probes])];
}

/** The vocabulary's name for what a search asks for, unless that is as broad as "tools". */
export function thingOf(text, category, vocabulary) {
  const { main } = readTitle(text, vocabulary);
  if (!main || depthOf(main) === 1) return null;
  const { things } = main;
  return (things.find((thing) => thing.category === category) ?? things[0])
    .name;
}
