import { decide, transitionBy } from '@nearlend/rules/booking-flow';
import {
  BookingAction,
  BookingStatus,
  MoneyMove,
  Party,
  SocketEvent,
} from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { AUTHORIZING } from '../availability/held-dates.js';
import { Clock } from '../common/clock.js';
import { Database } from '../database/database.js';
import { MoneyMovesService } from '../payments/money-moves.service.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { TransitionsService } from './transitions.service.js';

const REQUEST = { event: 'requested', to: BookingStatus.REQUESTED };

/**
 * What the provider's answer to a move, or the lack of one, does to its booking.
 * `attended` means that the member who asked for the move is still waiting on it.
 */
@Injectable()
@Dependencies(
  Clock,
  MoneyMovesService,
  TransitionsService,
  RealtimeGateway,
  Database,
)
export class ProviderAnswersService {
  constructor(clock, moves, transitions, realtime, database) {
    this.clock = clock;
    this.moves = moves;
    this.transitions = transitions;
    this.realtime = realtime;
    this.database = database;
  }

  async answered(tx, move, answer, attended) {
    const booking = await bookingOf(tx, move);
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
      await freeIfNeverMade(tx, booking);
      await this.moves.intend(
        tx,
        { ...booking, ...card },
        { [MoneyMove.RELEASE]: move.amount },
      );
    }
  }

  async missed(tx, move, attended) {
    const booking = await bookingOf(tx, move);
    if (move.kind === MoneyMove.CAPTURE)
      await this.afterApproval(tx, booking, move, 'approval_pending', attended);
    else await freeIfNeverMade(tx, booking);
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

  async afterPaying(tx, booking) {
    if (booking.status === AUTHORIZING) return dropIfNeverMade(tx, booking);
    await this.transitions.update(tx, booking, {});
    this.database.afterCommit(tx, () =>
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

const bookingOf = (tx, move) =>
  tx.booking.findUnique({ where: { id: move.bookingId } });

const neverMade = ({ id }) => ({ id, status: AUTHORIZING });

const freeIfNeverMade = (tx, booking) =>
  tx.booking.updateMany({
    where: neverMade(booking),
    data: { holding: false },
  });

const dropIfNeverMade = (tx, booking) =>
  tx.booking.deleteMany({ where: neverMade(booking) });
