import { CLAIM_WINDOW } from '@nearlend/rules/booking-flow';
import { claimWindowRefusal } from '@nearlend/rules/claims';
import { REFUSALS } from '@nearlend/rules/refusals';
import { Dependencies, Injectable } from '@nestjs/common';
import {
  OwnAccountService,
  requireProof,
} from '../accounts/own-account.service.js';
import { SessionsService } from '../accounts/sessions.service.js';
import { DeadlinesService } from '../bookings/deadlines.service.js';
import { unhurried } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { LOG } from '../common/log.js';
import { refuseIf } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { ListingsService } from '../listings/listings.service.js';
import { PhotoSweepService } from '../media/photo-sweep.service.js';
import { lockUser, updateUser } from '../users/users.queries.js';
import { eraseMember, findLooseEnds } from './deletion.queries.js';

@Injectable()
@Dependencies(
  Database,
  Clock,
  OwnAccountService,
  SessionsService,
  DeadlinesService,
  ListingsService,
  PhotoSweepService,
  LOG,
)
export class DeletionService {
  constructor(
    database,
    clock,
    account,
    sessions,
    deadlines,
    listings,
    photos,
    log,
  ) {
    this.database = database;
    this.clock = clock;
    this.account = account;
    this.sessions = sessions;
    this.deadlines = deadlines;
    this.listings = listings;
    this.photos = photos;
    this.log = log;
  }

  async deleteAccount(member, proof, ip) {
    const { id } = member;
    requireProof(proof);
    await this.deadlines.catchUp({
      OR: [{ borrowerId: id }, { lenderId: id }],
    });
    // Before the proof too, so that a refusal does not use up a code.
    await this.#checkMayLeave(this.database, id);
    await this.account.prove(member, proof, ip);

    await unhurried(() =>
      this.database.transaction(async (tx) => {
        // A request takes the lock of its borrower and of its item, so none can follow the check.
        await lockUser(tx, id);
        await this.listings.takeDownAllOf(tx, id);
        await this.#checkMayLeave(tx, id);
        await eraseMember(tx, id);
        updateUser(tx, id, { deletedAt: this.clock.now() });
        await this.sessions.endAllOf(tx, id);
      }),
    );
    await this.photos
      .removeDoomed()
      .catch((err) =>
        this.log.error({ err }, 'deleted photos are left for the timer'),
      );
  }

  async #checkMayLeave(database, id) {
    const now = this.clock.now();
    const bookings = await findLooseEnds(
      database,
      id,
      this.clock.after(-CLAIM_WINDOW),
    );
    for (const [refusal, standsInTheWay] of [
      [REFUSALS.STILL_BOOKED, ({ holding }) => holding],
      [REFUSALS.STILL_CLAIMED, ({ openClaims }) => openClaims > 0],
      [
        REFUSALS.STILL_CLAIMABLE,
        (booking) => !claimWindowRefusal(booking, now),
      ],
      [REFUSALS.STILL_OWED, ({ isOwed }) => isOwed],
    ])
      refuseIf(bookings.some(standsInTheWay) && refusal);
  }
}
