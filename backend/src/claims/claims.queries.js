import { Prisma } from '#prisma';
import { QueueState } from '@nearlend/rules/vocabulary';
import { findPage } from '../database/paging.js';
import {
  columns,
  insertLater,
  nestedRow,
  updateLater,
} from '../database/sql.js';

const inOrder = { orderBy: { position: 'asc' } };
const include = {
  photos: inOrder,
  replies: inOrder,
  booking: { select: { title: true } },
};

const QUEUES = {
  [QueueState.OPEN]: {
    where: { closedAt: null },
    by: ['dueBy', 'id'],
    direction: 'asc',
  },
  [QueueState.CLOSED]: {
    where: { closedAt: { not: null } },
    by: ['closedAt', 'id'],
  },
};

export const findQueue = (database, state, query, present) =>
  findPage(
    database.client.claim,
    { ...QUEUES[state], include },
    query,
    present,
  );

export const findClaim = (database, id) =>
  database.client.claim.findUnique({ where: { id }, include });

const ROWS = `SELECT ${columns('claims', Prisma.ClaimScalarFieldEnum)} FROM claims`;

export const findClaimRow = (tx, id) => tx.first(`${ROWS} WHERE id = $1`, [id]);

export const findClaimsBy = (tx, bookingId, filerId) =>
  tx.all(`${ROWS} WHERE booking_id = $1 AND filer_id = $2`, [
    bookingId,
    filerId,
  ]);

export function insertClaim(tx, claim, photos) {
  insertLater(tx, 'claims', [claim]);
  insertLater(
    tx,
    'claim_photos',
    photos.map(({ id }, position) => ({
      claimId: claim.id,
      photoId: id,
      position,
    })),
  );
}

export const updateClaim = (tx, id, changes) =>
  updateLater(tx, 'claims', id, changes);

/** A repeat with the same id adds nothing. */
export const appendReply = (tx, { id, claimId, agentId, body, at }) =>
  tx.later({
    table: 'claim_replies',
    text: `INSERT INTO claim_replies (id, claim_id, position, agent_id, body, at)
           SELECT $1, $2, count(*), $3, $4, $5 FROM claim_replies WHERE claim_id = $2 ON CONFLICT DO NOTHING`,
    values: [id, claimId, agentId, body, at],
  });

const ESCALATE = `
  UPDATE claims SET escalated_at = $2
  WHERE id = (
    SELECT id FROM claims WHERE closed_at IS NULL AND answered_at IS NULL AND escalated_at IS NULL AND due_by <= $1
    LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED)
  RETURNING id, ${nestedRow(`SELECT ${columns('bookings', ['id', 'title', 'borrowerId', 'lenderId'])} FROM bookings WHERE id = booking_id`)} AS booking`;

/** Stamps one unanswered claim that is due by then, and gives it. The stamp is set in the statement that finds it, so each is escalated once. */
export const escalateNext = (tx, dueBy, now) =>
  tx.first(ESCALATE, [dueBy, now]);
