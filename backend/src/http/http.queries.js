import { WITHOUT_WAITING_FOR_DISK } from '../database/sql.js';

export const ping = (database) => database.prepared('SELECT 1');

/** What rate-limiter-flexible runs its own statements on. */
export const limiterStore = (database) => ({
  query: ({ text, values }) => database.prepared(text, values),
});

const HOLD_WRITE = `
  INSERT INTO remembered_writes AS first (id, fingerprint, held_until, member_id) VALUES ($1, $2, $3, $5)
  ON CONFLICT (id) DO UPDATE SET fingerprint = $2, held_until = $3
  WHERE first.answer IS NULL AND first.held_until < $4
  RETURNING ${WITHOUT_WAITING_FOR_DISK}`;

/** False if the write has an answer, or somebody else holds it. */
export const holdWrite = async (
  database,
  { id, fingerprint, memberId = null, until, now },
) =>
  Boolean(
    await database.first(HOLD_WRITE, [id, fingerprint, until, now, memberId]),
  );

export const renewHold = (database, id, heldUntil) =>
  database.client.rememberedWrite.updateMany({
    where: { id, answer: null },
    data: { heldUntil },
  });

export const dropHold = (database, id) =>
  database.prepared(
    'DELETE FROM remembered_writes WHERE id = $1 AND answer IS NULL',
    [id],
  );

export const storeAnswer = (database, id, answer) =>
  database.prepared(
    'UPDATE remembered_writes SET answer = $2 WHERE id = $1 AND answer IS NULL',
    [id, answer],
  );

export const findWrite = (database, id) =>
  database.client.rememberedWrite.findUnique({ where: { id } });

export const deleteWritesBefore = (database, instant) =>
  database.client.rememberedWrite.deleteMany({
    where: { heldUntil: { lt: instant } },
  });
