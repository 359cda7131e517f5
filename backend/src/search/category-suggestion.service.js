import { Category } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import { Database } from '../database/database.js';
import { votingWords } from './item-keys.js';
import { categoryVote } from './keys.js';
import { readTitle } from './read-title.js';
import { lookUpWords } from './search.queries.js';
import { Vocabulary } from './vocabulary.js';

const CATEGORIES = Object.values(Category);
// Fewer listings than this may be one lender's slip, and do not overrule the vocabulary.
const VOTES_TO_OVERRULE = 3;

// A bag or a stand belongs wherever the thing that it is for does.
const categoriesOf = ({ things }) =>
  things
    .filter(({ kinds, name }) => ![name, kinds[0]?.name].includes('accessory'))
    .map(({ category }) => category);

/** The thing's own category. The title's other names decide between meanings. */
function byVocabulary({ names, main }) {
  const named = names.flatMap(categoriesOf);
  const own = main ? categoriesOf(main) : [];
  return maxBy(
    own.length > 0 ? own : named,
    (category) => named.filter((other) => other === category).length,
  );
}

@Injectable()
@Dependencies(Database, Vocabulary)
export class CategorySuggestionService {
  constructor(database, vocabulary) {
    this.database = database;
    this.vocabulary = vocabulary;
  }

  async suggest(title) {
    const read = readTitle(title, this.vocabulary);
    const known = byVocabulary(read);
    const { category, votes, isMajority } = await this.#chosenFor(read);
    const isTrusted = known
      ? isMajority && votes >= VOTES_TO_OVERRULE
      : votes > 0;
    return isTrusted ? category : (known ?? null);
  }

  /** What this installation's lenders most often chose for such titles. */
  async #chosenFor(read) {
    const words = votingWords(read);
    const keysFor = (category) =>
      words.map((word) => categoryVote(word, category));
    const rows = await lookUpWords(this.database, {
      stems: CATEGORIES.flatMap(keysFor),
    });
    const votesFor = (category) =>
      sumBy(
        rows.filter(({ word }) => keysFor(category).includes(word)),
        'mentions',
      );
    const category = maxBy(CATEGORIES, votesFor);
    const votes = votesFor(category);
    return { category, votes, isMajority: 2 * votes > sumBy(rows, 'mentions') };
  }
}
