import { amountGivenBack, decide } from '@nearlend/rules/booking-flow';
import { REFUSALS } from '@nearlend/rules/refusals';
import { BookingAction, MoneyMove } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { Refusal, refuseIf } from '../common/refusal.js';
import { MoneyMovesService } from '../payments/money-moves.service.js';
import { findMoves } from '../payments/payments.queries.js';
import { lockAndCheckDates, lockBooking } from './bookings.queries.js';
import { BookingsService } from './bookings.service.js';
import { SettlementService } from './settlement.service.js';
import { TransitionsService } from './transitions.service.js';

const cardDeclined = (message) =>
  new Refusal(REFUSALS.CARD_DECLINED, message && { message });

/** What a party does to a booking. */
@Injectable()
@Dependencies(
  BookingsService,
  TransitionsService,
  SettlementService,
  MoneyMovesService,
)
export class BookingActionsService {
  constructor(bookings, transitions, settlement, moves) {
    this.bookings = bookings;
    this.transitions = transitions;
    this.settlement = settlement;
    this.moves = moves;
  }

  async act(member, id, action, input = {}) {
    const needed = await this.bookings.whileHolding(
      member,
      id,
      (tx, held) => this.begin(tx, held, action, input),
      action === BookingAction.APPROVE ? lockAndCheckDates : lockBooking,
    );
    if (needed?.kind === MoneyMove.CAPTURE)
      return this.finishApproval(member, needed);
    if (needed) return this.finishResending(member, needed);
    await this.settlement.payOwed(id);
    return this.bookings.read(member, id);
  }

  /** Takes the action, or else gives the move that it needs first. */
  async begin(tx, { booking, party, now }, action, input) {
    const { expectedRefund, paymentMethod, note } = input;
    const { transition, refusal } = decide(booking, action, party, now);
    refuseIf(refusal);
    if (transition.needs === MoneyMove.CAPTURE)
      return this.beginApproval(tx, booking);
    if (transition.needs) {
      const onNewCard = { ...booking, paymentMethod, paymentIntentId: null };
      return this.moves.intendTotal(tx, onNewCard, transition.needs);
    }

    const refund = amountGivenBack(transition, booking, party, now);
    if (expectedRefund !== undefined && expectedRefund !== refund)
      throw new Refusal(REFUSALS.REFUND_CHANGED, { refund });
    await this.transitions.take(tx, booking, transition, {
      party,
      at: now,
      note,
    });
    return null;
  }

  async beginApproval(tx, booking) {
    const kind = MoneyMove.CAPTURE;
    if (booking.approvalPending)
      return (await findMoves(tx, booking.id)).find(
        (move) => move.kind === kind,
      );
    refuseIf(booking.isTaken && REFUSALS.DATES_UNAVAILABLE);
    this.transitions.update(tx, booking, { approvalPending: true });
    return this.moves.intendTotal(tx, booking, kind);
  }

  async finishApproval(lender, capture) {
    const { declined } = await this.settlement
      .attend(capture)
      .catch((error) => {
        if (error.code !== REFUSALS.PAYMENTS_UNAVAILABLE.code) throw error;
        const { message } = REFUSALS.APPROVAL_PENDING;
        throw new Refusal(
          REFUSALS.PAYMENTS_UNAVAILABLE,
          { message, approvalPending: true },
          error.cause,
        );
      });
    const booking = await this.bookings.read(lender, capture.bookingId);
    if (booking.payment.captured === 0) throw cardDeclined(declined);
    return booking;
  }

  async finishResending(borrower, authorize) {
    const { declined, intentId } = await this.settlement.attend(authorize);
    if (declined) throw cardDeclined(declined);
    await this.settlement.payOwed(authorize.bookingId);
    const booking = await this.bookings.read(borrower, authorize.bookingId);
    if (booking.paymentIntentId !== intentId)
      throw new Refusal(REFUSALS.WRONG_STATUS);
    return booking;
  }
}
