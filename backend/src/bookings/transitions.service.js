import {
  changesFrom,
  isUnderWay,
  nextDeadline,
} from '@nearlend/rules/booking-flow';
import { AgentQueue } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import { outlookOf } from '../availability/outlook.js';
import { Clock } from '../common/clock.js';
import { NoticesService } from '../notifications/notices.service.js';
import { MoneyMovesService } from '../payments/money-moves.service.js';
import { forNextBorrower, forParties } from './booking-notices.js';
import { openChat, updateBooking } from './bookings.queries.js';

const DISPUTE_NOTICE = { event: 'dispute_opened', queue: AgentQueue.DISPUTES };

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
    const changed = this.update(tx, booking, {
      ...changes,
      ...changesFrom(transition, booking, party, at),
      ...(opensChat && { chatId: booking.id }),
      ...(!passing && { timeline: withStep(booking.timeline, step) }),
    });
    if (opensChat) openChat(tx, booking, at);
    // On the card that the booking had until now.
    this.moves.intend(
      tx,
      booking,
      transition.moves?.(booking, party, at) ?? {},
    );
    this.notices.raise(tx, [
      ...forParties(changed, event, party, news),
      ...(await forNextBorrower(tx, changed, event, this.clock.now())),
    ]);
    if (!booking.disputedAt && changed.disputedAt)
      await this.notices.tellAgents(tx, changed, DISPUTE_NOTICE);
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

  /** Stores fields together with those that follow from them, and gives the booking as it then is. */
  update(tx, booking, changes) {
    const all = {
      ...changes,
      ...outlookOf({ ...booking, ...changes }),
      updatedAt: this.clock.now(),
    };
    updateBooking(tx, booking.id, all);
    return { ...booking, ...all };
  }
}
