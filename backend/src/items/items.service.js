import { publicPoint } from '@nearlend/rules/geography';
import { REFUSALS } from '@nearlend/rules/refusals';
import { ItemStatus } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { stillHolding } from '../availability/held-dates.js';
import { Clock } from '../common/clock.js';
import { found, Refusal } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { findPage } from '../database/paging.js';
import { presentCard, presentItem } from './item.presenter.js';

const ITEM_PARTS = {
  owner: true,
  photos: { include: { photo: true }, orderBy: { position: 'asc' } },
  blockedPeriods: true,
  bookings: { where: { holding: true } },
};

export function notDeleted(item) {
  if (found(item).status === ItemStatus.DELETED)
    throw new Refusal(REFUSALS.ITEM_DELETED);
  return item;
}

/** Reads items. `ListingsService` changes them. */
@Injectable()
@Dependencies(Database, Clock)
export class ItemsService {
  constructor(database, clock) {
    this.items = database.client.item;
    this.clock = clock;
  }

  present(member, item) {
    const now = this.clock.now();
    return presentItem(item, member.id, stillHolding(item.bookings, now), now);
  }

  load(id) {
    return this.items.findUnique({ where: { id }, include: ITEM_PARTS });
  }

  async read(member, id) {
    return this.present(member, notDeleted(await this.load(id)));
  }

  listOwn(member, query) {
    const where = { ownerId: member.id, status: { not: ItemStatus.DELETED } };
    return findPage(this.items, { where, include: ITEM_PARTS }, query, (item) =>
      this.present(member, item),
    );
  }

  listOfLender(member, ownerId, query) {
    const where = { ownerId, status: ItemStatus.ACTIVE };
    return findPage(this.items, { where }, query, (item) => ({
      ...presentCard(item, member.id),
      ...publicPoint(item),
    }));
  }
}
