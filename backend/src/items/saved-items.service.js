import { LIMITS } from '@nearlend/rules/limits';
import { REFUSALS } from '@nearlend/rules/refusals';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { refuseIf } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { pageOf } from '../database/paging.js';
import { lockUser } from '../users/users.queries.js';
import { presentCard } from './item.presenter.js';
import { findItemRow } from './items.queries.js';
import { notDeleted } from './items.service.js';
import {
  countSaved,
  deleteSaved,
  findSavedItems,
  insertSaved,
} from './saved-items.queries.js';

@Injectable()
@Dependencies(Database, Clock)
export class SavedItemsService {
  constructor(database, clock) {
    this.database = database;
    this.clock = clock;
  }

  async list(member, query) {
    return pageOf(
      await findSavedItems(this.database, member, query),
      query,
      (row) => [row.savedAt, row.id],
      (row) => ({
        ...presentCard(row, member.id),
        status: row.status,
        savedAt: row.savedAt,
      }),
    );
  }

  async save({ id: userId }, itemId) {
    await this.database.transaction(async (tx) => {
      const [, item, { count, isAmong }] = await Promise.all([
        lockUser(tx, userId),
        findItemRow(tx, itemId),
        countSaved(tx, userId, itemId),
      ]);
      notDeleted(item);
      if (isAmong) return;
      refuseIf(count >= LIMITS.savedItems && REFUSALS.TOO_MANY_SAVED);
      insertSaved(tx, { userId, itemId, savedAt: this.clock.now() });
    });
    return { id: itemId, saved: true };
  }

  async remove(member, itemId) {
    await deleteSaved(this.database, member.id, itemId);
    return { id: itemId, saved: false };
  }
}
