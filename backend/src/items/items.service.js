import { publicPoint } from '@nearlend/rules/geography';
import { REFUSALS } from '@nearlend/rules/refusals';
import { ItemStatus } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { found, Refusal, refuseIf } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { byCreation, pageOf } from '../database/paging.js';
import { presentCard, presentItem } from './item.presenter.js';
import { findActiveItems, findItem, findOwnItems } from './items.queries.js';

export function notDeleted(item) {
  if (found(item).status === ItemStatus.DELETED)
    throw new Refusal(REFUSALS.ITEM_DELETED);
  return item;
}

const isKeptFrom = (member, item) =>
  item.ownerSuspended || member.hiddenIds.includes(item.ownerId);

/** Reads items. `ListingsService` changes them. */
@Injectable()
@Dependencies(Database, Clock)
export class ItemsService {
  constructor(database, clock) {
    this.database = database;
    this.clock = clock;
  }

  async read(member, id) {
    const item = await findItem(this.database, id, this.clock.now(), member.id);
    const isBooked = notDeleted(item).holds.some(
      ({ borrowerId }) => borrowerId === member.id,
    );
    refuseIf(isKeptFrom(member, item) && !isBooked && REFUSALS.ITEM_UNLISTED);
    return presentItem(item, member.id);
  }

  async listOwn({ id }, query) {
    const rows = await findOwnItems(this.database, id, query, this.clock.now());
    return pageOf(rows, query, byCreation, (item) => presentItem(item, id));
  }

  async listOfLender(member, ownerId, query) {
    const rows = await findActiveItems(
      this.database,
      ownerId,
      query,
      member.id,
    );
    const shown = member.hiddenIds.includes(ownerId) ? [] : rows;
    return pageOf(shown, query, byCreation, (item) => ({
      ...presentCard(item, member.id),
      ...publicPoint(item),
    }));
  }
}
