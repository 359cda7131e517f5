import {
  changesFrom,
  holdsDates,
  isUnderWay,
  nextDeadline,
} from '@nearlend/rules/booking-flow';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { forAgents } from '../notifications/for-agents.js';
import { NoticesService } from '../notifications/notices.service.js';
import { MoneyMovesService } from '../payments/money-moves.service.js';
import { bookingNotices, disputeNotice } from './booking-notices.js';
import { forNextBorrower } from './next-borrower.js';

const WITH_PARTIES = { borrower: true, lender: true };

/** Of a step that repeats, such as a pin moved again, only the latest is kept. */
function withStep(timeline, step) {
  const last = timeline.at(-1);
  const repeats = last?.event === step.event && last.by === step.by;
  return [...(repeats ? timeline.slice(0, -1) : timeline), step];
}

/** Writes changes to a booking. Each method needs the booking's row locked in `tx`. */
@Injectable()
@Dependencies(Clock, MoneyMovesService, NoticesService)
export class TransitionsService {
  constructor(clock, moves, notices) {
    this.clock = clock;
    this.moves = moves;
    this.notices = notices;
  }

  /**
   * The one place where a status changes, whoever or whatever changed it. `note`
   * joins the timeline, `changes` are stored too, and the rest is for the notices.
   */
  async take(
    tx,
    booking,
    transition,
    { party = null, at, note, changes, ...news },
  ) {
    const { event, to, passing } = transition;
    const opensChat = !booking.chatId && isUnderWay({ status: to });
    const step = {
      event,
      status: to,
      by: party,
      at: at.toISOString(),
      ...(note && { note }),
    };
    const changed = await this.update(tx, booking, {
      ...changes,
      ...changesFrom(transition, booking, party, at),
      ...(opensChat && { chatId: booking.id }),
      ...(!passing && { timeline: withStep(booking.timeline, step) }),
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
    // On the card that the booking had until now.
    await this.moves.intend(
      tx,
      booking,
      transition.moves?.(booking, party, at) ?? {},
    );
    const opensDispute = !booking.disputedAt && changed.disputedAt;
    await this.notices.raise(tx, [
      ...bookingNotices(changed, event, party, news),
      ...(await forNextBorrower(tx, changed, event, this.clock.now())),
      ...(opensDispute
        ? await forAgents(tx, changed, disputeNotice(changed))
        : []),
    ]);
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
