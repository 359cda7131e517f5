import { LIMITS } from '@nearlend/rules/limits';
import { DAY } from '@nearlend/rules/time';
import { Channel } from '@nearlend/rules/vocabulary';
import { Dependencies, Injectable } from '@nestjs/common';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { Clock } from '../common/clock.js';
import { Settings } from '../common/settings.js';
import { Database } from '../database/database.js';
import { OutboxService } from '../sending/outbox.service.js';
import { presentNotice } from './notice.presenter.js';
import { takeNoticesToMail } from './notices.queries.js';

const BATCH = 200;

// A subject holds nothing that a member wrote.
const SUBJECTS = {
  requested: 'You have a new request',
  resent: 'A request was sent again',
  approved: 'Your request was approved',
  denied: 'Your request was denied',
  charge_failed: 'A card could not be charged',
  cancelled: 'A booking was cancelled',
  called_off: 'A booking was cancelled',
  offered_back: 'An item is coming back early',
  no_show_reported: 'A no-show was reported',
  not_back: 'An item is not back yet',
  claim_replied: 'A claim has an answer',
  claim_closed: 'A claim was decided',
  claim_escalated: 'A claim was escalated',
  dispute_opened: 'A handover is disputed',
  payment_stuck: 'A payment is stuck',
};

/** Emails the notices that need action and stay unseen. */
@Injectable()
@Dependencies(Database, Clock, Settings, OutboxService)
export class NoticeMailService {
  constructor(database, clock, settings, outbox) {
    this.database = database;
    this.clock = clock;
    this.settings = settings;
    this.outbox = outbox;
  }

  whenToMail({ event, seen }) {
    return this.settings.mail && SUBJECTS[event] && !seen
      ? this.clock.after(LIMITS.noticeMailedAfter)
      : null;
  }

  /** One mail for all that has fallen due for a member. */
  async queueDue(signal) {
    const count = await this.database.transaction(async (tx) => {
      const due = await takeNoticesToMail(tx, this.clock.now(), BATCH);
      const wanted = sortBy(
        due.filter(({ email }) => email),
        'createdAt',
      );
      const mails = Object.values(groupBy(wanted, 'userId'));
      if (mails.length > 0)
        this.outbox.queue(
          tx,
          mails.map((notices) => this.#mailOf(notices)),
        );
      return due.length;
    });
    if (count === BATCH && !signal.aborted) await this.queueDue(signal);
  }

  #mailOf(notices) {
    const [{ email, event }] = notices;
    const { publicUrl } = this.settings;
    return {
      channel: Channel.EMAIL,
      recipient: email,
      subject:
        notices.length === 1
          ? `${SUBJECTS[event]} on Nearlend`
          : `You have ${notices.length} updates on Nearlend`,
      body: [
        'This is waiting for you on Nearlend:',
        ...notices.map((notice) => presentNotice(notice).body),
        publicUrl ? `Open ${publicUrl}/notices` : 'Open Nearlend to see more.',
        'You can turn these emails off in Profile, under Your account.',
      ].join('\n\n'),
      expiresAt: this.clock.after(DAY),
    };
  }
}
