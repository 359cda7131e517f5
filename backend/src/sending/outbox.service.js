import { MINUTE } from '@nearlend/rules/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { LOG } from '../common/log.js';
import { Settings } from '../common/settings.js';
import { Database } from '../database/database.js';
import {
  deleteExpiredMessages,
  deleteMessage,
  queueMessages,
  takeDueMessages,
} from './outbox.queries.js';
import { PATIENCE_MS, sendersOf } from './senders.js';

const TURN = {
  count: 20,
  firstWaitMs: 2 * PATIENCE_MS,
  longestWaitMs: 10 * MINUTE,
};

/** Emails and text messages wait in the database, so that no answer waits for them. */
@Injectable()
@Dependencies(Database, Clock, Settings, LOG)
export class OutboxService {
  constructor(database, clock, settings, log) {
    this.database = database;
    this.clock = clock;
    this.senders = sendersOf(settings);
    this.log = log;
  }

  canSend(channel) {
    return Boolean(this.senders[channel]);
  }

  /** Each has a `channel`, `recipient`, `subject`, `body` and `expiresAt`, and perhaps a `topic`. */
  queue(tx, messages) {
    queueMessages(tx, messages, this.clock.now());
  }

  async sendDue(channel, signal) {
    while (this.canSend(channel) && !signal.aborted) {
      const due = await takeDueMessages(this.database, {
        ...TURN,
        channel,
        now: this.clock.now(),
      });
      if (due.length === 0) return;
      await Promise.all(due.map((message) => this.#send(channel, message)));
    }
  }

  async #send(channel, message) {
    try {
      await this.senders[channel](message);
    } catch (error) {
      // A mail server's own words may quote the message.
      const cause = error.responseCode ?? error.cause?.code ?? error.message;
      return this.log.error(
        { channel, tries: message.tries, cause },
        'a message was not sent, and will be tried again',
      );
    }
    await deleteMessage(this.database, message.id);
  }

  forgetExpired() {
    return deleteExpiredMessages(this.database, this.clock.now());
  }
}
