import { LRUCache } from 'lru-cache';
import pluralize from 'pluralize';
import { stem } from 'porter2';

pluralize.addSingularRule(/^(lens|canvas|gas)(e|es)?$/, '$1');
pluralize.addSingularRule(/^(axe|hose|vise|canoe|oboe)s$/, '$1');
pluralize.addSingularRule(/^childrens$/, 'child');
pluralize.addSingularRule(/^(wom|m)ens$/, '$1an');

/** For work on a single word: the same few come up again and again. */
export function remembering(work) {
  const answers = new LRUCache({ max: 20_000 });
  return (word) => {
    let answer = answers.get(word);
    if (answer === undefined) answers.set(word, (answer = work(word)));
    return answer;
  };
}

const americanized = (word) =>
  word
    .replace(/(?<=\w{3}[iy])s(?=(e|er|ed|ing|ation)$)/, 'z')
    .replace(/(?<=\w{3})our(?=(ed|ing|ful)?$)/, 'or')
    .replace(/(?<=\w{2}[bt])re$/, 'er')
    .replace(/(?<=\w{3}og)ue$/, '')
    .replace(/^mould/, 'mold')
    .replace(/^aluminium$/, 'aluminum')
    .replace(/^grey$/, 'gray')
    .replace(/^tyre$/, 'tire');

/** Singular, in one spelling. Names are compared like this, since a deck is not decking. */
export const plainForm = remembering((word) =>
  americanized(word.length > 2 ? pluralize.singular(word) : word),
);

export const stemOf = remembering((word) => stem(plainForm(word)));

/** What does the verb: "cutter" for "cut" or "cutting". Some guesses are no words, and match nothing. */
export const doersOf = (verb) =>
  verb.endsWith('ing')
    ? [verb.replace(/ing$/, 'er')]
    : [verb.replace(/e?$/, 'er'), `${verb}${verb.at(-1)}er`];

/** What a tool does: "cutting" for "cutter". */
export const doingOf = (word) =>
  plainForm(word).replace(/(?<=\w{3})er$/, 'ing');
