import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { completionsOf } from '../search/completions.js';
import { GRADES } from '../search/ranking.js';
import { Vocabulary } from '../search/vocabulary.js';
import { areaOf, findMatches } from './find-nearest.js';

const TITLES_READ = 50;

@Injectable()
@Dependencies(Database, Vocabulary)
export class SuggestionsService {
  constructor(database, vocabulary) {
    this.database = database;
    this.vocabulary = vocabulary;
  }

  /** Ways to finish a search. They come from its own matches, so each finds something. */
  async complete({ hiddenIds }, { q, category, ...area }) {
    const { rows, reading } = await findMatches(
      this.database,
      this.vocabulary,
      {
        ...areaOf(area),
        count: TITLES_READ,
        text: q,
        graded: true,
        category,
        hiddenIds,
      },
    );
    const titles = rows
      .filter(({ grade }) => grade >= GRADES.lowestFull)
      .map(({ title }) => title);
    return completionsOf(
      { text: q, corrected: reading.corrected },
      titles,
      this.vocabulary,
    );
  }
}
