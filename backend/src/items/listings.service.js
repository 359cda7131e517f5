import {
  blockedPeriodProblems,
  mergePeriods,
  overlaps,
} from '@nearlend/rules/periods';
import { REFUSALS } from '@nearlend/rules/refusals';
import { ItemStatus } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { stillHolding } from '../bookings/held-dates.js';
import { Clock } from '../common/clock.js';
import { requireTogether } from '../common/field-pairs.js';
import { Refusal, rejectFields } from '../common/refusal.js';
import { Database, lockRow } from '../database/database.js';
import { reindexItem } from '../feed/feed-index.js';
import { attachPhotos } from '../media/attach-photos.js';
import { Items, notDeleted } from './items.service.js';

const coverOf = ([cover]) =>
  cover && { coverPhotoId: cover.id, coverPlaceholder: cover.placeholder };

/** A lender's changes to their items. */
@Injectable()
@Dependencies(Database, Clock, Items)
export class Listings {
  constructor(database, clock, items) {
    this.database = database;
    this.clock = clock;
    this.items = items;
  }

  async publish(member, id, input) {
    const { client } = this.database;
    // A repeat of a publish whose answer a crash kept from being remembered.
    if (await client.item.count({ where: { id } }))
      return this.edit(member, id, input);
    const { payoutsEnabled } = await client.user.findUnique({
      where: { id: member.id },
    });
    if (!payoutsEnabled) throw new Refusal(REFUSALS.PAYOUTS_REQUIRED);

    return this.save(member, input, (tx, fields) =>
      tx.item.create({
        data: {
          ...fields,
          id,
          ownerId: member.id,
          status: ItemStatus.ACTIVE,
          createdAt: this.clock.now(),
        },
      }),
    );
  }

  edit(member, id, input) {
    requireTogether(input, 'lat', 'lng');
    const checkAllowed = async (tx) => {
      // Requests take the same lock, so none can slip in between these checks and the write.
      await lockRow(tx, 'items', id);
      const item = notDeleted(
        await tx.item.findUnique({
          where: { id },
          include: { bookings: { where: { holding: true } } },
        }),
      );
      if (item.ownerId !== member.id) throw new Refusal(REFUSALS.NOT_YOURS);
      const holding = stillHolding(item.bookings, this.clock.now());
      if (input.status === ItemStatus.DELETED && holding.length > 0)
        throw new Refusal(REFUSALS.ITEM_HAS_BOOKINGS);
      if (
        input.blockedPeriods?.some((period) =>
          holding.some((booking) => overlaps(period, booking)),
        )
      ) {
        throw new Refusal(REFUSALS.BLOCK_OVER_BOOKING, {
          fields: { blockedPeriods: REFUSALS.BLOCK_OVER_BOOKING.message },
        });
      }
    };
    return this.save(
      member,
      input,
      (tx, data) => tx.item.update({ where: { id }, data }),
      checkAllowed,
    );
  }

  remove(member, id) {
    return this.edit(member, id, { status: ItemStatus.DELETED });
  }

  async save(
    member,
    { photoUrls = [], blockedPeriods, ...fields },
    writeRow,
    checkAllowed,
  ) {
    rejectFields(blockedPeriodProblems(blockedPeriods ?? [], this.clock.now()));
    const id = await this.database.transaction(async (tx) => {
      await checkAllowed?.(tx);
      const photos = await attachPhotos(tx, {
        ownerId: member.id,
        field: 'photoUrls',
        urls: photoUrls,
      });
      const item = await writeRow(tx, { ...fields, ...coverOf(photos) });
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
      await reindexItem(tx, item);
      return item.id;
    });
    return this.items.present(member, await this.items.load(id));
  }
}

async function replaceRows(model, itemId, rows) {
  await model.deleteMany({ where: { itemId } });
  await model.createMany({ data: rows.map((row) => ({ ...row, itemId })) });
}
