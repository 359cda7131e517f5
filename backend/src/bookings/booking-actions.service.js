import { amountGivenBack, decide } from '@nearlend/rules/booking-flow';
import { REFUSALS } from '@nearlend/rules/refusals';
import { Dependencies, Injectable } from '@nestjs/common';
import { Refusal, refuseIf } from '../common/refusal.js';
import { decidesBooking, MoneyMoves } from '../payments/money-moves.service.js';
import { Bookings } from './bookings.service.js';
import { checkDatesFree } from './check-dates.js';
import { Settlement } from './settlement.service.js';
import { Transitions } from './transitions.service.js';

const DONE = 'done';
const AWAITS_PROVIDER = 'awaits provider';
const BEHIND_APPROVAL = 'behind an approval';

/** What a party does to a booking: approve, deny, cancel, or confirm handover or return. */
@Injectable()
@Dependencies(Bookings, Transitions, Settlement, MoneyMoves)
export class BookingActions {
  constructor(bookings, transitions, settlement, moves) {
    this.bookings = bookings;
    this.transitions = transitions;
    this.settlement = settlement;
    this.moves = moves;
  }

  async act(member, id, action, expected = {}) {
    const step = await this.bookings.whileHolding(member, id, (tx, held) =>
      this.begin(tx, held, action, expected),
    );
    if (step === DONE) {
      await this.settlement.payOwed(id);
      return this.bookings.read(member, id);
    }

    const { declined } = await this.settlement.resolve(id);
    const booking = await this.bookings.read(member, id);
    const approved = booking.payment.captured > 0;
    if (step === BEHIND_APPROVAL) {
      // The action was meant for a request. On an approved booking it could cost money.
      if (approved) throw new Refusal(REFUSALS.WRONG_STATUS);
      return this.act(member, id, action, expected);
    }
    if (!approved)
      throw new Refusal(
        REFUSALS.CARD_DECLINED,
        declined && { message: declined },
      );
    return booking;
  }

  async begin(tx, { booking, party, now }, action, { expectedRefund }) {
    const { transition, refusal } = decide(booking, action, party, now);
    refuseIf(refusal);
    const inFlight = (
      await tx.pendingMove.findMany({ where: { bookingId: booking.id } })
    ).find(decidesBooking);
    if (inFlight)
      return inFlight.kind === transition.needs
        ? AWAITS_PROVIDER
        : BEHIND_APPROVAL;

    if (transition.needs) {
      await checkDatesFree(tx, booking);
      await this.moves.intend(tx, booking, {
        [transition.needs]: booking.total,
      });
      // The lender answered in time, so the request cannot expire while the card is charged.
      await tx.booking.update({
        where: { id: booking.id },
        data: { deadlineAt: null },
      });
      return AWAITS_PROVIDER;
    }

    const refund = amountGivenBack(transition, booking, party, now);
    if (expectedRefund !== undefined && expectedRefund !== refund)
      throw new Refusal(REFUSALS.REFUND_CHANGED, { refund });
    await this.transitions.take(tx, booking, transition, { party, at: now });
    return DONE;
  }
}
