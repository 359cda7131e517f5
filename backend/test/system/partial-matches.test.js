import { filingOf } from '../../src/search/keys.js';
import { rankingOf } from '../../src/search/ranking.js';
import { termsOf } from '../../src/search/search-terms.js';
import { matchesOf } from '../../src/search/term-matches.js';
import { loadVocabulary } from '../../src/search/vocabulary.js';

const vocabulary = loadVocabulary();

test.each([
  ['drill', 2900, 3000, "('zorvex'|'drill')"],
  ['tools', 2000, 3000, "('zorvex'|'tools')"],
  ['tools', 2001, 3000, "'zorvex'"],
  ['tools', 10_000, 100_000, "('zorvex'|'tools')"],
  ['tools', 10_001, 100_000, "'zorvex'"],
])(
  'with "%s" in %i of %i items, a partial match of a brand of it needs %s',
  (thing, count, itemCount, shared) => {
    const rows = Object.entries({ zorvex: 30, [thing]: count }).map(
      ([word, mentions]) => ({ word, stem: filingOf(word), mentions }),
    );
    const read = termsOf(`zorvex ${thing}`, vocabulary, []);
    const { partial } = rankingOf(matchesOf(read, rows, itemCount), itemCount);
    expect(partial.condition.write('')).toBe(shared);
  },
);
