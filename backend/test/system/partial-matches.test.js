import { hasKey } from '../../src/search/conditions.js';
import { rankingOf } from '../../src/search/ranking.js';

/** What a partial match of "makita drill" must have, given how many items have "drill". */
function sharedWhen(drills, itemCount) {
  const termOf = (word, count, isMain) => {
    const has = hasKey(word, count);
    return {
      isMain,
      needed: true,
      telling: true,
      worth: 1,
      anywhere: has,
      hinted: has,
      shared: has,
    };
  };
  const terms = [termOf('makita', 30, false), termOf('drill', drills, true)];
  const { partial } = rankingOf({ terms, pairs: [], brief: [] }, itemCount);
  return partial.condition.write('');
}

test.each([
  [2000, 3000, "('makita'|'drill')"],
  [2001, 3000, "'makita'"],
  [10_000, 100_000, "('makita'|'drill')"],
  [10_001, 100_000, "'makita'"],
])(
  'with the thing asked for in %i of %i items, a partial match needs %s',
  (drills, itemCount, shared) => {
    expect(sharedWhen(drills, itemCount)).toBe(shared);
  },
);
