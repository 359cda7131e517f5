import { LIMITS } from '@nearlend/rules/limits';
import { Dependencies, Injectable } from '@nestjs/common';
import difference from 'lodash/difference.js';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { NoticesService } from '../notifications/notices.service.js';
import { readSearch } from '../search/read-search.js';
import { Vocabulary } from '../search/vocabulary.js';
import { lockUser } from '../users/users.queries.js';
import {
  findCandidates,
  findFreshItems,
  foldIntoNotices,
  takeFreshItem,
  testConditions,
} from './alerts.queries.js';
import { probesOfItem } from './probes.js';

/** Tells members of the new items that their alerts match. */
@Injectable()
@Dependencies(Database, Clock, Vocabulary, NoticesService)
export class MatchingService {
  constructor(database, clock, vocabulary, notices) {
    this.database = database;
    this.clock = clock;
    this.vocabulary = vocabulary;
    this.notices = notices;
  }

  async announceFresh(signal) {
    for (;;) {
      const items = await findFreshItems(this.database);
      if (items.length === 0) return;
      for (const item of items) {
        if (signal.aborted) return;
        await this.#tell(item.keys ? await this.#whoWants(item) : [], item);
      }
    }
  }

  async #whoWants(item) {
    const { database, vocabulary } = this;
    const candidates = await findCandidates(
      database,
      item,
      probesOfItem(item.keys),
    );
    if (candidates.length === 0) return [];
    const conditions = [];
    for (const { q: text } of candidates) {
      const read =
        text && (await readSearch(database, vocabulary, { text, regions: [] }));
      conditions.push(read.ranking?.full.condition);
    }
    const met = await testConditions(database, item.id, conditions);
    const matched = candidates.filter(({ q }, at) => !q || met[at]);
    return [...new Set(matched.flatMap(({ userIds }) => userIds))];
  }

  #tell(userIds, { id, title, ownerId }) {
    return this.database.transaction(async (tx) => {
      if (!(await takeFreshItem(tx, id)) || userIds.length === 0) return;
      // So that two servers, each with an item of one batch, make one notice between them.
      const actor = await lockUser(tx, ownerId);
      const since = this.clock.after(-LIMITS.alertsFoldWithin);
      const told = await foldIntoNotices(tx, { ownerId, userIds, since });
      this.notices.raise(
        tx,
        difference(userIds, told).map((userId) => ({
          userId,
          actor,
          itemId: id,
          event: 'alert_matched',
          details: { title, more: 0 },
        })),
      );
    });
  }
}
