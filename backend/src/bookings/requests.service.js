import { handoverProblems } from '@nearlend/rules/handover-days';
import { LIMITS } from '@nearlend/rules/limits';
import { rentalPeriodProblems } from '@nearlend/rules/periods';
import { quote } from '@nearlend/rules/pricing';
import { REFUSALS } from '@nearlend/rules/refusals';
import { ItemStatus, MoneyMove } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import pick from 'lodash/pick.js';
import { Clock } from '../common/clock.js';
import { Refusal, refuseIf, rejectFields } from '../common/refusal.js';
import { Settings } from '../common/settings.js';
import { Database } from '../database/database.js';
import { notDeleted } from '../items/items.service.js';
import { MoneyMovesService } from '../payments/money-moves.service.js';
import { AUTHORIZING } from './authorizing.js';
import {
  findBooking,
  findObstacles,
  insertBooking,
  lockForRequest,
} from './bookings.queries.js';
import { BookingsService } from './bookings.service.js';
import { DeadlinesService } from './deadlines.service.js';
import { SettlementService } from './settlement.service.js';

/** What a booking keeps of its item, whatever becomes of that. */
const AS_REQUESTED = [
  'title',
  'coverPhotoId',
  'price',
  'priceUnit',
  'condition',
  'worth',
  'timeZone',
];

function checkWeekdays(item, period) {
  const fields = handoverProblems(item, period);
  if (!fields) return;
  const message = fields.start ?? fields.end;
  throw new Refusal(REFUSALS.WRONG_WEEKDAY, { message, fields });
}

/** Turns a borrower's request into a booking: hold the dates, then hold the money. */
@Injectable()
@Dependencies(
  Database,
  Clock,
  Settings,
  MoneyMovesService,
  SettlementService,
  DeadlinesService,
  BookingsService,
)
export class RequestsService {
  constructor(
    database,
    clock,
    settings,
    moves,
    settlement,
    deadlines,
    bookings,
  ) {
    this.database = database;
    this.clock = clock;
    this.settings = settings;
    this.moves = moves;
    this.settlement = settlement;
    this.deadlines = deadlines;
    this.bookings = bookings;
  }

  async request(member, id, input) {
    const { authorize, earlier } = await this.database.transaction((tx) =>
      this.#holdDates(tx, { ...input, id, borrowerId: member.id }),
    );
    if (authorize) return this.#holdMoney(member, authorize);

    // A repeat of the same Idempotency-Key may find what an earlier try left behind.
    if (earlier === AUTHORIZING) await this.#clearAway(id);
    else if (earlier) return this.bookings.read(member, id);
    else await this.deadlines.catchUp({ itemId: input.itemId });
    return this.request(member, id, input);
  }

  /** Gives the move that must `authorize` the card, or the status of an `earlier` try, or neither if the item's bookings are behind the clock. */
  async #holdDates(tx, { expectedTotal, message = '', ...asked }) {
    const now = this.clock.now();
    const [item, obstacles] = await Promise.all([
      lockForRequest(tx, asked.borrowerId, asked.itemId),
      findObstacles(tx, asked, now),
    ]);
    if (obstacles.earlier || obstacles.isBehind) return obstacles;

    rejectFields(rentalPeriodProblems(asked, now));
    refuseIf(
      notDeleted(item).ownerId === asked.borrowerId && REFUSALS.OWN_ITEM,
    );
    refuseIf(obstacles.hasLeft && REFUSALS.NOT_SIGNED_IN);
    refuseIf((obstacles.isBlocked || item.heldBack) && REFUSALS.ITEM_UNLISTED);
    refuseIf(item.status !== ItemStatus.ACTIVE && REFUSALS.ITEM_PAUSED);
    refuseIf(obstacles.isNotBack && REFUSALS.ITEM_NOT_BACK);
    // The database's exclusion constraint backs this up.
    refuseIf(obstacles.isTaken && REFUSALS.DATES_UNAVAILABLE);
    refuseIf(obstacles.wasDenied && REFUSALS.DENIED_RECENTLY);
    checkWeekdays(item, asked);
    const charges = quote(item, asked);
    if (expectedTotal !== undefined && expectedTotal !== charges.total)
      throw new Refusal(REFUSALS.PRICE_CHANGED, { total: charges.total });
    if (obstacles.unanswered >= LIMITS.unansweredRequests)
      throw new Refusal(REFUSALS.TOO_MANY_UNANSWERED);

    const booking = {
      ...asked,
      ...charges,
      ...pick(item, AS_REQUESTED),
      message,
      lenderId: item.ownerId,
      currency: this.settings.currency,
      status: AUTHORIZING,
      holding: true,
      timeline: [],
      createdAt: now,
      updatedAt: now,
    };
    insertBooking(tx, booking);
    return {
      authorize: this.moves.intendTotal(tx, booking, MoneyMove.AUTHORIZE),
    };
  }

  async #holdMoney(member, authorize) {
    const { declined } = await this.settlement.attend(authorize);
    if (declined)
      throw new Refusal(REFUSALS.CARD_DECLINED, { message: declined });
    const booking = await this.bookings.find(member, authorize.bookingId);
    refuseIf(!booking && REFUSALS.PAYMENTS_UNAVAILABLE);
    return booking;
  }

  async #clearAway(id) {
    await this.settlement.retry({ bookingId: id });
    const left = await findBooking(this.database, id, this.clock.now());
    refuseIf(left && REFUSALS.PAYMENTS_UNAVAILABLE);
  }
}
