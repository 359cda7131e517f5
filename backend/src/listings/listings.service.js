import { mergePeriods, reachProblems } from '@nearlend/rules/periods';
import { ItemStatus } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { rejectFields } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { requireTogether } from '../http/field-pairs.js';
import { presentItem } from '../items/item.presenter.js';
import { findItem } from '../items/items.queries.js';
import { attachPhotos } from '../media/attach-photos.js';
import { SearchIndexService } from '../search/search-index.service.js';
import { lockUser } from '../users/users.queries.js';
import {
  checkHasZone,
  checkIsRepeat,
  checkMayChange,
  checkMayPublish,
  checkOwnsAll,
} from './listing-checks.js';
import {
  findShelf,
  insertItem,
  insertLists,
  lockItem,
  lockItems,
  lockItemsOf,
  markFresh,
  markHeldBack,
  replaceLists,
  updateItem,
  updateStatuses,
} from './listings.queries.js';

const isDeleted = ({ status }) => status === ItemStatus.DELETED;

/** A lender's changes to their items. */
@Injectable()
@Dependencies(Database, Clock, SearchIndexService)
export class ListingsService {
  #pinListeners = [];

  constructor(database, clock, index) {
    this.database = database;
    this.clock = clock;
    this.index = index;
  }

  /** `listener(tx, before, after)` runs in the transaction that moves an item's pin. */
  onPinMoved(listener) {
    this.#pinListeners.push(listener);
  }

  publish(member, id, input) {
    return this.#write(member, id, async (tx) => {
      const [user, { listed, isMade }] = await Promise.all([
        lockUser(tx, member.id),
        findShelf(tx, member.id, id),
      ]);
      const now = this.clock.now();
      // A crash, or time, can leave a key with an item but no remembered answer.
      if (isMade) return checkIsRepeat(await findItem(tx, id, now), input);
      checkMayPublish(user, listed);

      const { fields, lists } = await this.#rowsFrom(tx, member, input);
      const item = {
        description: '',
        ...fields,
        id,
        ownerId: member.id,
        status: ItemStatus.ACTIVE,
        createdAt: now,
      };
      checkHasZone(item);
      insertItem(tx, item);
      insertLists(tx, id, lists);
      this.index.add(tx, [item]);
      markFresh(tx, item);
    });
  }

  edit(member, id, input) {
    requireTogether(input, 'lat', 'lng');
    return this.#write(member, id, async (tx) => {
      const before = await lockItem(tx, id);
      checkMayChange(member, await findItem(tx, id, this.clock.now()), input);

      const { fields, lists } = await this.#rowsFrom(tx, member, input);
      const after = { ...before, ...fields };
      checkHasZone(after);
      updateItem(tx, after);
      replaceLists(tx, id, lists);
      if (after.lat !== before.lat || after.lng !== before.lng)
        for (const listener of this.#pinListeners)
          await listener(tx, before, after);
      await this.index.update(tx, after);
    });
  }

  setStatuses(member, { ids, status }) {
    return this.database.transaction(async (tx) => {
      const items = await lockItems(tx, ids);
      checkOwnsAll(member, ids, items);
      await this.#setStatus(tx, items, status);
      return {
        items: items.map((item) => ({
          id: item.id,
          status: isDeleted(item) ? item.status : status,
        })),
      };
    });
  }

  /** Takes an active item off the feed, in the caller's transaction. */
  async pause(tx, id) {
    await this.#setStatus(tx, [await lockItem(tx, id)], ItemStatus.PAUSED);
  }

  /** An agent's removal, whatever bookings it has. */
  async takeDown(tx, id) {
    await this.#setStatus(tx, [await lockItem(tx, id)], ItemStatus.DELETED);
  }

  async takeDownAllOf(tx, ownerId) {
    await this.#setStatus(
      tx,
      await lockItemsOf(tx, ownerId),
      ItemStatus.DELETED,
    );
  }

  /** Pauses a suspended member's active items, or with `heldBack` false resumes those same ones. */
  async holdBack(tx, ownerId, heldBack) {
    const items = (await lockItemsOf(tx, ownerId)).filter((item) =>
      heldBack ? item.status === ItemStatus.ACTIVE : item.heldBack,
    );
    markHeldBack(
      tx,
      items.map(({ id }) => id),
      heldBack,
    );
    await this.#setStatus(
      tx,
      items,
      heldBack ? ItemStatus.PAUSED : ItemStatus.ACTIVE,
    );
  }

  async #setStatus(tx, items, status) {
    const changed = items
      .filter((item) => item.status !== status && !isDeleted(item))
      .map((item) => ({ ...item, status }));
    if (changed.length === 0) return;
    updateStatuses(
      tx,
      changed.map(({ id }) => id),
      status,
    );
    await this.index.update(tx, ...changed);
  }

  remove(member, id) {
    return this.edit(member, id, { status: ItemStatus.DELETED });
  }

  async #write(member, id, change) {
    await this.database.transaction(change);
    const item = await findItem(this.database, id, this.clock.now(), member.id);
    return presentItem(item, member.id);
  }

  /** Splits the input into the item's own `fields`, and those of its `lists` that were given. */
  async #rowsFrom(tx, member, { photoUrls, blockedPeriods, ...fields }) {
    const lists = {};
    if (blockedPeriods) {
      rejectFields(
        reachProblems('blockedPeriods', blockedPeriods, this.clock.now()),
      );
      lists.blockedPeriods = mergePeriods(blockedPeriods);
    }
    if (photoUrls) {
      const photos = await attachPhotos(tx, {
        ownerId: member.id,
        field: 'photoUrls',
        urls: photoUrls,
      });
      lists.photos = photos.map(({ id }, position) => ({
        photoId: id,
        position,
      }));
      fields.coverPhotoId = photos[0].id;
      fields.coverPlaceholder = photos[0].placeholder;
    }
    return { fields, lists };
  }
}
