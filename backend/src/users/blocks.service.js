import { LIMITS } from '@nearlend/rules/limits';
import { REFUSALS } from '@nearlend/rules/refusals';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { found, refuseIf } from '../common/refusal.js';
import { Database } from '../database/database.js';
import { byCreation, pageOf } from '../database/paging.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import {
  countBlocks,
  deleteBlock,
  findBlocks,
  insertBlock,
} from './blocks.queries.js';
import { presentUser } from './user.presenter.js';
import { findUser, lockUser } from './users.queries.js';

/** Blocks are read with the check of a sign-in, so they add no statement to a feed page. */
@Injectable()
@Dependencies(Database, Clock, RealtimeGateway)
export class BlocksService {
  constructor(database, clock, realtime) {
    this.database = database;
    this.clock = clock;
    this.realtime = realtime;
  }

  async list(member, query) {
    const rows = await findBlocks(this.database, member.id, query);
    return pageOf(rows, query, byCreation, (row) => presentUser(row.member));
  }

  async read(member, id) {
    const { isAmong } = await countBlocks(this.database, member.id, id);
    return { id, blocked: isAmong };
  }

  async block({ id: blockerId }, blockedId) {
    refuseIf(blockerId === blockedId && REFUSALS.ONESELF);
    await this.database.transaction(async (tx) => {
      const [, other, { count, isAmong }] = await Promise.all([
        lockUser(tx, blockerId),
        findUser(tx, blockedId),
        countBlocks(tx, blockerId, blockedId),
      ]);
      found(other);
      if (isAmong) return;
      refuseIf(count >= LIMITS.blocks && REFUSALS.TOO_MANY_BLOCKS);
      insertBlock(tx, { blockerId, blockedId, createdAt: this.clock.now() });
      tx.afterCommit(() => this.realtime.recheckSessions());
    });
    return { id: blockedId, blocked: true };
  }

  async unblock(member, id) {
    const { rowCount } = await deleteBlock(this.database, member.id, id);
    if (rowCount > 0) this.realtime.recheckSessions();
    return { id, blocked: false };
  }
}
