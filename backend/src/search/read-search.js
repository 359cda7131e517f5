import { correctionsFor, doubtfulIn } from './corrections.js';
import { crowdingIn, crowdingStems } from './crowding.js';
import { BRIEF_TITLES, briefWord, MENTION } from './keys.js';
import { fullMatchesOnly, rankingOf } from './ranking.js';
import { termsOf } from './search-terms.js';
import { lookUpWords } from './search.queries.js';
import { hasTermFrom, matchesOf } from './term-matches.js';

/**
 * Reads a search against the words that items have.
 *
 * `reading` is what it made of the words. Given back, it grades each item as
 * before, whatever has been listed since.
 */
export async function readSearch(database, vocabulary, search, reading) {
  const { corrected = null, lookalikes = [] } = reading ?? {};
  const read = termsOf(corrected ?? search.text, vocabulary, lookalikes);
  const { terms, pairs } = read;
  const doubtful = reading ? [] : doubtfulIn(terms, vocabulary);
  const rows = await lookUpWords(database, {
    stems: [
      ...crowdingStems(search),
      ...(search.graded ? BRIEF_TITLES.map(briefWord) : []),
      ...terms.flatMap(({ stems, perhaps, guesses, hints }) => [
        ...stems,
        ...perhaps,
        ...guesses,
        ...hints,
      ]),
      ...pairs.flatMap(({ stems }) => stems),
    ],
    starts: terms.map(({ start }) => start).filter(Boolean),
    slips: doubtful.map(({ source }) => source.word),
  });

  const corrections = correctionsFor(read, doubtful, rows, vocabulary);
  if (corrections) return readSearch(database, vocabulary, search, corrections);

  const crowding = crowdingIn(rows, search);
  const { itemCount } = crowding;
  const ranking = search.graded
    ? rankingOf(matchesOf(read, rows, itemCount), itemCount, reading)
    : fullMatchesOnly(
        terms
          .filter(({ needed }) => needed)
          .map((term) => hasTermFrom(MENTION, term, rows, itemCount)),
      );
  const { weights = [], deciding = [] } = ranking;
  return {
    crowding,
    ranking,
    reading: { corrected, lookalikes, weights, deciding },
  };
}
