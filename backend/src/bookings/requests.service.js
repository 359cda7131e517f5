import { LIMITS } from '@nearlend/rules/limits';
import { rentalPeriodProblems } from '@nearlend/rules/periods';
import { quote } from '@nearlend/rules/pricing';
import { REFUSALS } from '@nearlend/rules/refusals';
import {
  BookingStatus,
  ItemStatus,
  MoneyMove,
} from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import pick from 'lodash/pick.js';
import {
  checkDatesFree,
  checkItemIsBack,
} from '../availability/check-dates.js';
import { AUTHORIZING } from '../availability/held-dates.js';
import { Clock } from '../common/clock.js';
import { Refusal, rejectFields } from '../common/refusal.js';
import { Settings } from '../common/settings.js';
import { Database, lockRow } from '../database/database.js';
import { notDeleted } from '../items/items.service.js';
import { MoneyMovesService } from '../payments/money-moves.service.js';
import { BookingsService } from './bookings.service.js';
import { DeadlinesService } from './deadlines.service.js';
import { SettlementService } from './settlement.service.js';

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
    const statusNow = async () =>
      (await this.database.client.booking.findUnique({ where: { id } }))
        ?.status;
    const isMade = (status) => status && status !== AUTHORIZING;

    // A repeat of the same Idempotency-Key may find what an earlier try left behind.
    const earlier = await statusNow();
    if (isMade(earlier)) return this.bookings.read(member, id);
    if (earlier) {
      await this.settlement.retry({ bookingId: id });
      if (await statusNow()) throw new Refusal(REFUSALS.PAYMENTS_UNAVAILABLE);
    }

    rejectFields(rentalPeriodProblems(input, this.clock.now()));
    await this.deadlines.catchUp({ itemId: input.itemId, holding: true });
    const authorize = await this.database.transaction((tx) =>
      this.holdDates(tx, member, id, input),
    );

    const { declined } = await this.settlement.attend(authorize);
    if (declined)
      throw new Refusal(REFUSALS.CARD_DECLINED, { message: declined });
    if (!isMade(await statusNow()))
      throw new Refusal(REFUSALS.PAYMENTS_UNAVAILABLE);
    return this.bookings.read(member, id);
  }

  async holdDates(tx, member, id, { expectedTotal, message = '', ...asked }) {
    await lockRow(tx, 'users', member.id);
    await lockRow(tx, 'items', asked.itemId);
    const item = notDeleted(
      await tx.item.findUnique({ where: { id: asked.itemId } }),
    );
    if (item.ownerId === member.id) throw new Refusal(REFUSALS.OWN_ITEM);
    if (item.status !== ItemStatus.ACTIVE)
      throw new Refusal(REFUSALS.ITEM_PAUSED);
    const now = this.clock.now();
    await checkItemIsBack(tx, item.id, now);
    await checkDatesFree(tx, { id, ...asked });

    const charges = quote(item, asked);
    if (expectedTotal !== undefined && expectedTotal !== charges.total)
      throw new Refusal(REFUSALS.PRICE_CHANGED, { total: charges.total });

    const waiting = {
      status: { in: [AUTHORIZING, BookingStatus.REQUESTED] },
      OR: [{ deadlineAt: null }, { deadlineAt: { gt: now } }],
    };
    if (
      (await tx.booking.count({
        where: { borrowerId: member.id, holding: true, ...waiting },
      })) >= LIMITS.unansweredRequests
    ) {
      throw new Refusal(REFUSALS.TOO_MANY_UNANSWERED);
    }

    const booking = await tx.booking.create({
      data: {
        ...asked,
        ...charges,
        ...pick(item, ['title', 'coverPhotoId', 'price', 'priceUnit']),
        id,
        message,
        borrowerId: member.id,
        lenderId: item.ownerId,
        currency: this.settings.currency,
        status: AUTHORIZING,
        holding: true,
        timeline: [],
        createdAt: now,
        updatedAt: now,
      },
    });
    return this.moves.intendTotal(tx, booking, MoneyMove.AUTHORIZE);
  }
}
