import { decide, transitionBy } from '@nearlend/rules/booking-flow';
import {
  BookingAction,
  BookingStatus,
  MoneyMove,
  Party,
  SocketEvent,
} from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { MoneyMovesService } from '../payments/money-moves.service.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { AUTHORIZING } from './authorizing.js';
import { deleteBooking, updateBooking } from './bookings.queries.js';
import { TransitionsService } from './transitions.service.js';

const REQUEST = { event: 'requested', to: BookingStatus.REQUESTED };

/**
 * What the provider's answer to a move, or the lack of one, does to its booking.
 * `attended` means that the member who asked for the move is still waiting on it.
 */
@Injectable()
@Dependencies(Clock, MoneyMovesService, TransitionsService, RealtimeGateway)
export class ProviderAnswersService {
  constructor(clock, moves, transitions, realtime) {
    this.clock = clock;
    this.moves = moves;
    this.transitions = transitions;
    this.realtime = realtime;
  }

  async answered(tx, booking, { move, answer, attended }) {
    if (move.kind === MoneyMove.CAPTURE) {
      const event = answer.declined ? 'charge_failed' : 'approved';
      return this.afterApproval(tx, booking, move, event, attended);
    }
    if (move.kind !== MoneyMove.AUTHORIZE) return this.afterPaying(tx, booking);
    if (answer.declined) return dropIfNeverMade(tx, booking);

    const card = {
      paymentMethod: move.paymentMethod,
      paymentIntentId: answer.intentId,
    };
    // A borrower who was told that it failed must not be left with a hold.
    if (!(attended && (await this.useHold(tx, booking, card)))) {
      freeIfNeverMade(tx, booking);
      this.moves.intend(
        tx,
        { ...booking, ...card },
        { [MoneyMove.RELEASE]: move.amount },
      );
    }
  }

  async missed(tx, booking, { move, attended }) {
    if (move.kind === MoneyMove.CAPTURE)
      await this.afterApproval(tx, booking, move, 'approval_pending', attended);
    else freeIfNeverMade(tx, booking);
  }

  afterApproval(tx, booking, move, event, attended) {
    return this.transitions.take(
      tx,
      booking,
      transitionBy('event', event, booking),
      {
        party: Party.LENDER,
        at: move.createdAt,
        attended,
      },
    );
  }

  /** Makes the request with a new hold, or sends it again. False if that is no longer possible. */
  async useHold(tx, booking, changes) {
    const party = Party.BORROWER;
    const isNew = booking.status === AUTHORIZING;
    const at = isNew ? booking.createdAt : this.clock.now();
    const transition = isNew
      ? booking.holding && REQUEST
      : decide(booking, BookingAction.RESEND, party, at).transition;
    if (transition)
      await this.transitions.take(tx, booking, transition, {
        party,
        at,
        changes,
      });
    return Boolean(transition);
  }

  afterPaying(tx, booking) {
    if (booking.status === AUTHORIZING) return dropIfNeverMade(tx, booking);
    this.transitions.update(tx, booking, {});
    tx.afterCommit(() =>
      this.realtime.emit(
        [booking.borrowerId, booking.lenderId],
        SocketEvent.PAYMENT,
        {
          bookingId: booking.id,
        },
      ),
    );
  }
}

function freeIfNeverMade(tx, { id, status }) {
  if (status === AUTHORIZING) updateBooking(tx, id, { holding: false });
}

function dropIfNeverMade(tx, { id, status }) {
  if (status === AUTHORIZING) deleteBooking(tx, id);
}
