import { lenderShare } from '@nearlend/rules/pricing';
import { millis } from '@nearlend/rules/time';
import { Dependencies, Injectable } from '@nestjs/common';
import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import { Clock } from '../common/clock.js';
import { Settings } from '../common/settings.js';
import { Database } from '../database/database.js';
import { pageOf } from '../database/paging.js';
import { cardPath } from '../media/photo-paths.js';
import { findEarnings, monthOf } from './earnings.queries.js';

/** A payout that has yet to move is due now, and a share once its rental has ended. */
const dueOf = (now) => (owed) => ({
  itemId: owed.itemId,
  month: monthOf(owed.payout ? now : Math.max(now, millis(owed.end)), owed),
  upcoming: owed.payout ?? lenderShare(owed.subtotal),
});

const totalsOf = (rows = []) => ({
  paid: sumBy(rows, ({ paid = 0 }) => paid),
  upcoming: sumBy(rows, ({ upcoming = 0 }) => upcoming),
});

@Injectable()
@Dependencies(Database, Clock, Settings)
export class EarningsService {
  constructor(database, clock, settings) {
    this.database = database;
    this.clock = clock;
    this.settings = settings;
  }

  async read(member, query) {
    const { owed, months, items } = await findEarnings(
      this.database,
      member.id,
      query,
    );
    const due = owed.map(dueOf(this.clock.now()));
    const all = [...months, ...due];
    const dueByItem = groupBy(due, 'itemId');
    return {
      ...totalsOf(all),
      currency: this.settings.currency,
      months: Object.entries(groupBy(all, 'month'))
        .map(([month, rows]) => ({ month, ...totalsOf(rows) }))
        .sort((a, b) => b.month.localeCompare(a.month)),
      ...pageOf(
        items,
        query,
        ({ paid, id }) => [paid, id],
        ({ coverPhotoId, ...item }) => ({
          ...totalsOf(dueByItem[item.id]),
          ...item,
          cardUrl: cardPath({ id: coverPhotoId }),
        }),
      ),
    };
  }
}
