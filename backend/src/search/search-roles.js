/* What each word of a search is doing there. */
import uniqBy from 'lodash/uniqBy.js';
import { ANY_THING, FILLER, PACKAGING } from './common-words.js';
import { pairWord } from './keys.js';
import { isNumber, isUnitAfter, MARK } from './measures.js';

const touches = (first, second) =>
  first && second && !/\s/.test(second.gap) && second.word !== 'x';

/** "ft" in "6 ft", "mk" in "mk 4" and "d" in "5d" mean something only beside their number. Gives that pair. */
function measureAt(words, index) {
  const [before, each, after] = [-1, 0, 1].map((step) => words[index + step]);
  const { word, character } = each;
  if (character || isNumber(word) || word === 'x') return null;
  const isShort = word.length <= 2;
  if (
    isUnitAfter(before?.word, word) ||
    (isShort && isNumber(before?.word) && touches(before, each))
  )
    return pairWord(before.word, word);
  const leads = word === MARK || (isShort && touches(each, after));
  return leads && isNumber(after?.word) ? pairWord(word, after.word) : null;
}

function isFillerAt(words, index, names) {
  const [each, next] = [words[index], words[index + 1]?.word];
  if (names.some((name) => name.words.length > 1 && name.words.includes(each)))
    return false;
  return (
    FILLER.has(each.word) ||
    (ANY_THING.has(each.word) && ['for', 'to', 'that'].includes(next)) ||
    (isNumber(each.word) && /^(hour|day|week|month)s?$/.test(next))
  );
}

/** The 8 of "8 chairs", which asks for no chair with an 8 in its title. */
function countIn(kept, measures) {
  const [first, second] = kept;
  if (!second || !/^\d+$/.test(first.word) || touches(first, second))
    return null;
  if (isNumber(second.word) || measures.get(second)) return null;
  const isMany = kept.some(({ word }) => word.endsWith('s'));
  return isMany || first.word === '1' ? first : null;
}

/** The occasion in "a tent for a festival". In "a lens for Canon" or "a rack for bikes" it is part of the thing. */
function occasionIn({ words, names, main }, kept, spelling) {
  if (!main || !kept.includes(main.words[0])) return [];
  const after = words.slice(words.indexOf(main.words.at(-1)));
  const start = after.findIndex(({ word }) => ['for', 'to'].includes(word));
  return (start < 0 ? [] : after.slice(start)).filter(
    (each) =>
      spelling.isEnglish(each.word) &&
      !names.some((name) => name.words.includes(each)),
  );
}

/**
 * - `kept` are the words less repeats and filler, or the last if all are filler: "a can" may become "a canoe".
 * - `measures` maps a word to its pair, if it has one.
 * - `asides` improve a match, but no item has to have them.
 */
export function rolesIn(read, spelling) {
  const { words, names } = read;
  const measures = new Map(
    words.map((each, at) => [each, measureAt(words, at)]),
  );
  const meaningful = words.filter(
    (each, at) => measures.get(each) || !isFillerAt(words, at, names),
  );
  // A number may rightly come twice, as in "3 x 3".
  const kept = uniqBy(
    meaningful.length > 0 ? meaningful : words.slice(-1),
    (each) => (isNumber(each.word) ? each : (measures.get(each) ?? each.word)),
  );
  const packaging = kept
    .slice(1)
    .filter(
      (each) =>
        PACKAGING.has(each.word) &&
        !names.some((name) => name.words.includes(each)),
    );
  const asides = [
    countIn(kept, measures),
    ...packaging,
    ...occasionIn(read, kept, spelling),
  ].filter((each) => !measures.get(each));
  const isAllAside = kept.every((each) => asides.includes(each));
  return { kept, measures, asides: isAllAside ? [] : asides };
}
