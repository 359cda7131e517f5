import { setTimeout as sleep } from 'node:timers/promises';
import { ItemStatus } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { LOG } from '../common/log.js';
import { Database } from '../database/database.js';
import { IndexCounts } from './index-counts.js';
import { entryOf } from './index-entries.js';
import {
  deleteEntries,
  insertEntries,
  lockOutdatedItems,
} from './search.queries.js';
import { Vocabulary } from './vocabulary.js';

const REBUILD_BATCH = 100;
const RETRY_AFTER_MS = 10_000;

/** Keeps the index in step with the items, and with the vocabulary. */
@Injectable()
@Dependencies(Database, Vocabulary, LOG)
export class SearchIndexService {
  #stopping = new AbortController();

  constructor(database, vocabulary, log) {
    this.database = database;
    this.vocabulary = vocabulary;
    this.log = log;
  }

  /** Call in the same transaction as any change to the items, with their rows locked. */
  async update(tx, ...items) {
    const ids = items.map(({ id }) => id);
    this.add(tx, items, await deleteEntries(tx, ids));
  }

  /** For items that have no entries, or whose entries were `removed`. */
  add(tx, items, removed = []) {
    const entries = items
      .filter(({ status }) => status === ItemStatus.ACTIVE)
      .map((item) => entryOf(item, this.vocabulary));
    const counts = new IndexCounts();
    counts.add(removed, -1);
    counts.add(entries, 1);
    insertEntries(tx, entries);
    counts.save(tx);
  }

  // A small installation is up to date before it serves. A larger one goes on in the background.
  async onApplicationBootstrap() {
    const more = await this.#rebuildBatch().catch(() => true);
    this.rebuilding = more && this.#rebuildRest();
  }

  /** Each entry records its edition, so a rebuild that is cut short loses one batch at most. */
  #rebuildBatch() {
    return this.database.transaction(async (tx) => {
      const { edition } = this.vocabulary;
      const items = await lockOutdatedItems(tx, edition, REBUILD_BATCH);
      if (items.length > 0) await this.update(tx, ...items);
      return items.length > 0;
    });
  }

  async #rebuildRest() {
    const { signal } = this.#stopping;
    this.log.info('Rebuilding the search index');
    while (!signal.aborted) {
      try {
        if (!(await this.#rebuildBatch()))
          return this.log.info('The search index is up to date');
      } catch (err) {
        this.log.error({ err }, 'the rebuild failed and will go on');
        await sleep(RETRY_AFTER_MS, null, { signal }).catch(() => {});
      }
    }
  }

  async onApplicationShutdown() {
    this.#stopping.abort();
    await this.rebuilding;
  }
}
