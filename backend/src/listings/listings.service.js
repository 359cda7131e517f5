import { blockedPeriodProblems, mergePeriods } from '@nearlend/rules/periods';
import { ItemStatus } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { rejectFields } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { requireTogether } from '../http/field-pairs.js';
import { ItemsService } from '../items/items.service.js';
import { attachPhotos } from '../media/attach-photos.js';
import { SearchIndexService } from '../search/search-index.service.js';
import {
  checkIsRepeat,
  checkMayChange,
  checkMayPublish,
} from './listing-checks.js';

const coverOf = ([cover]) =>
  cover && { coverPhotoId: cover.id, coverPlaceholder: cover.placeholder };

/** A lender's changes to their items. */
@Injectable()
@Dependencies(Database, Clock, ItemsService, SearchIndexService)
export class ListingsService {
  #pinListeners = [];

  constructor(database, clock, items, index) {
    this.database = database;
    this.clock = clock;
    this.items = items;
    this.index = index;
  }

  /** `listener(tx, before, after)` runs in the transaction that moves an item's pin. */
  onPinMoved(listener) {
    this.#pinListeners.push(listener);
  }

  async publish(member, id, input) {
    // A crash, or time, can leave a key with an item but no remembered answer.
    const made = await this.items.load(id);
    if (made) {
      checkIsRepeat(made, input);
      return this.items.present(member, made);
    }

    return this.save(member, input, {
      check: (tx) => checkMayPublish(tx, member),
      writeRow: (tx, fields) =>
        tx.item.create({
          data: {
            ...fields,
            id,
            ownerId: member.id,
            status: ItemStatus.ACTIVE,
            createdAt: this.clock.now(),
          },
        }),
    });
  }

  edit(member, id, input) {
    requireTogether(input, 'lat', 'lng');
    return this.save(member, input, {
      check: (tx) =>
        checkMayChange(tx, { member, id, input, now: this.clock.now() }),
      writeRow: async (tx, data, before) => {
        const after = await tx.item.update({ where: { id }, data });
        if (after.lat !== before.lat || after.lng !== before.lng)
          for (const listener of this.#pinListeners)
            await listener(tx, before, after);
        return after;
      },
    });
  }

  /** Takes an active item off the feed, in the caller's transaction. */
  async pause(tx, id) {
    const [item] = await tx.item.updateManyAndReturn({
      where: { id, status: ItemStatus.ACTIVE },
      data: { status: ItemStatus.PAUSED },
    });
    if (item) await this.index.update(tx, item);
  }

  remove(member, id) {
    return this.edit(member, id, { status: ItemStatus.DELETED });
  }

  async save(
    member,
    { photoUrls = [], blockedPeriods, ...fields },
    { check, writeRow },
  ) {
    rejectFields(blockedPeriodProblems(blockedPeriods ?? [], this.clock.now()));
    const id = await this.database.transaction(async (tx) => {
      const before = await check(tx);
      const photos = await attachPhotos(tx, {
        ownerId: member.id,
        field: 'photoUrls',
        urls: photoUrls,
      });
      const item = await writeRow(
        tx,
        { ...fields, ...coverOf(photos) },
        before,
      );
      if (photos.length > 0) {
        await replaceRows(
          tx.itemPhoto,
          item.id,
          photos.map((photo, position) => ({ photoId: photo.id, position })),
        );
      }
      if (blockedPeriods)
        await replaceRows(
          tx.blockedPeriod,
          item.id,
          mergePeriods(blockedPeriods),
        );
      await this.index.update(tx, item);
      return item.id;
    });
    return this.items.present(member, await this.items.load(id));
  }
}

async function replaceRows(model, itemId, rows) {
  await model.deleteMany({ where: { itemId } });
  await model.createMany({ data: rows.map((row) => ({ ...row, itemId })) });
}
