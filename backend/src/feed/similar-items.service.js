import { publicPoint } from '@nearlend/rules/geography';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { found } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { requireTogether } from '../http/field-pairs.js';
import { findItemRow } from '../items/items.queries.js';
import { kindsOfTitle, readKind } from '../search/read-kind.js';
import { Vocabulary } from '../search/vocabulary.js';
import { presentNearby } from './card.presenter.js';
import { areaOf, findByWords, findNearest } from './find-nearest.js';
import { filtersOf } from './search-filters.js';

const SHOWN = 6;

@Injectable()
@Dependencies(Database, Clock, Vocabulary)
export class SimilarItemsService {
  constructor(database, clock, vocabulary) {
    this.database = database;
    this.clock = clock;
    this.vocabulary = vocabulary;
  }

  /** The nearest of the same kind of thing or, with none, of the same category. The item itself may be deleted. */
  async near(member, id, query) {
    requireTogether(query, 'lat', 'lng');
    const { database } = this;
    const item = found(await findItemRow(database, id));
    const search = {
      ...(await filtersOf(database, member, query, this.clock.now())),
      ...areaOf({ ...publicPoint(item), ...query }),
      count: SHOWN + 1,
      viewerId: member.id,
      notOwnedBy: member.id,
    };
    const others = (rows) =>
      rows.filter((row) => row.id !== id).slice(0, SHOWN);

    const kind = kindsOfTitle(item.title, item.category, this.vocabulary).at(
      -1,
    );
    const { rows = [] } = kind
      ? await findByWords(database, search, (where) =>
          readKind(database, kind, where),
        )
      : {};
    const alike =
      others(rows).length > 0
        ? rows
        : await findNearest(database, { ...search, category: item.category });
    return { items: others(alike).map((row) => presentNearby(row, member.id)) };
  }
}
