import { crowdingIn, crowdingStems } from './crowding.js';
import { SUBJECT, thingWord } from './keys.js';
import { fullMatchesOnly } from './ranking.js';
import { meaningIn, readTitle } from './read-title.js';
import { lookUpWords } from './search.queries.js';
import { hasWordFrom } from './term-matches.js';
import { stemOf } from './word-forms.js';

/** What a title offers, narrowest first: a hammer drill is also a drill, but not just any power tool. */
export function kindsOfTitle(title, category, vocabulary) {
  const { main, lastWord } = readTitle(title, vocabulary);
  const [thing] = main?.words.includes(lastWord)
    ? meaningIn(main, category)
    : [];
  if (!thing) return lastWord ? [stemOf(lastWord.word)] : [];
  return thing.lineage
    .filter(({ key }) => thing.key.endsWith(key))
    .map(thingWord);
}

/** Like `readSearch`, for the items that are one of `kindsOfTitle`. */
export async function readKind(database, kind, where) {
  const rows = await lookUpWords(database, {
    stems: [kind, ...crowdingStems(where)],
  });
  const condition = hasWordFrom(
    SUBJECT,
    rows.filter(({ stem }) => stem === kind),
  );
  return {
    crowding: crowdingIn(rows, where),
    ranking: fullMatchesOnly([condition]),
  };
}
