import {
  changesFrom,
  holdsDates,
  isUnderWay,
  nextDeadline,
} from '@nearlend/rules/booking-flow';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { Notices } from '../notifications/notices.service.js';
import { MoneyMoves } from '../payments/money-moves.service.js';
import { bookingNotices } from './booking-notices.js';

const WITH_PARTIES = { borrower: true, lender: true };

/** Writes changes to a booking. Each method needs the booking's row locked in `tx`. */
@Injectable()
@Dependencies(Clock, MoneyMoves, Notices)
export class Transitions {
  constructor(clock, moves, notices) {
    this.clock = clock;
    this.moves = moves;
    this.notices = notices;
  }

  /** The one place where a status changes, whether a person or a timer changed it. */
  async take(tx, booking, transition, { party = null, at }) {
    const { event, to } = transition;
    const opensChat = !booking.chatId && isUnderWay({ status: to });
    const changed = await this.update(tx, booking, {
      ...changesFrom(transition, party, at),
      ...(opensChat && { chatId: booking.id }),
      timeline: [
        ...booking.timeline,
        { event, status: to, by: party, at: at.toISOString() },
      ],
    });
    if (opensChat) {
      await tx.chatSeat.createMany({
        data: [booking.borrowerId, booking.lenderId].map((userId) => ({
          chatId: booking.id,
          userId,
          activeAt: at,
        })),
      });
    }
    await this.moves.intend(
      tx,
      changed,
      transition.moves?.(booking, party, at) ?? {},
    );
    await this.notices.raise(tx, bookingNotices(changed, event, party));
    return changed;
  }

  /** Takes every deadline that has passed, each at its own instant. */
  async takeDue(tx, booking, now) {
    if (!booking.deadlineAt || booking.deadlineAt > now) return booking;
    const { transition, at } = nextDeadline(booking);
    return this.takeDue(
      tx,
      await this.take(tx, booking, transition, { at }),
      now,
    );
  }

  /** Stores fields together with the two columns that follow from them. */
  update(tx, booking, changes) {
    const next = { ...booking, ...changes };
    return tx.booking.update({
      where: { id: booking.id },
      data: {
        ...changes,
        holding: holdsDates(next),
        deadlineAt: nextDeadline(next)?.at ?? null,
        updatedAt: this.clock.now(),
      },
      include: WITH_PARTIES,
    });
  }
}
