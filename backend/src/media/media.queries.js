import { insertLater } from '../database/sql.js';

/** The `installation` row in which a backup says until when it needs every photo. */
export const SWEEP_PAUSE = 'sweep_paused_until';

const IS_UNUSED = `
  NOT EXISTS (SELECT FROM item_photos WHERE photo_id = photo.id)
  AND NOT EXISTS (SELECT FROM users WHERE photo_id = photo.id)
  AND NOT EXISTS (SELECT FROM bookings WHERE cover_photo_id = photo.id)
  AND NOT EXISTS (SELECT FROM messages WHERE photo_id = photo.id)
  AND NOT EXISTS (SELECT FROM claim_photos WHERE photo_id = photo.id)`;

/** They are held until the transaction ends, so that the sweep cannot take one before it is in use. */
export const holdPhotos = (tx, ids) =>
  tx.all(
    'SELECT id, owner_id AS "ownerId", restricted, placeholder FROM photos WHERE id = ANY ((SELECT $1::uuid[])::uuid[]) FOR KEY SHARE',
    [ids],
  );

export const insertPhotos = (tx, photos) => insertLater(tx, 'photos', photos);

/** False if its owner's photos have `mostBytes` already, or are not all measured. */
export async function insertPhotoIfUnder(database, photo, mostBytes) {
  const { rowCount } = await database.prepared(
    `INSERT INTO photos (id, owner_id, restricted, width, height, placeholder, bytes, created_at)
     SELECT $1, $2, $3, $4, $5, $6, $7, $8 FROM photos WHERE owner_id = $2
     HAVING count(bytes) = count(*) AND coalesce(sum(bytes), 0) < $9`,
    [
      photo.id,
      photo.ownerId,
      photo.restricted,
      photo.width,
      photo.height,
      photo.placeholder,
      photo.bytes,
      photo.createdAt,
      mostBytes,
    ],
  );
  return rowCount === 1;
}

export const lockOwner = (tx, id) =>
  tx.prepared('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [id]);

export async function bytesOwned(tx, ownerId, { unusedOnly = false } = {}) {
  const { total } = await tx.first(
    `SELECT coalesce(sum(bytes), 0)::float8 AS total FROM photos photo WHERE owner_id = $1 AND ${unusedOnly ? IS_UNUSED : true}`,
    [ownerId],
  );
  return total;
}

export const findUnmeasured = (database, ownerId, take) =>
  database.client.photo.findMany({ where: { ownerId, bytes: null }, take });

export const storeSizes = (database, ids, sizes) =>
  database.prepared(
    'UPDATE photos SET bytes = measured.bytes FROM unnest($1::uuid[], $2::int[]) AS measured (id, bytes) WHERE photos.id = measured.id',
    [ids, sizes],
  );

export async function photoIdsAfter(database, id, count) {
  const rows = await database.all(
    'SELECT id FROM photos WHERE id > $1 ORDER BY id LIMIT $2',
    [id, count],
  );
  return rows.map((row) => row.id);
}

// Every use of a photo is a foreign key, so a use that IS_UNUSED misses fails the delete.
export const deleteUnusedAmong = (database, ids, { madeBefore, now }) =>
  database.all(
    `DELETE FROM photos WHERE id IN (
       SELECT id FROM photos photo
       WHERE id = ANY ($1) AND created_at < $2
         AND NOT EXISTS (SELECT FROM installation WHERE name = '${SWEEP_PAUSE}' AND value > $3)
         AND ${IS_UNUSED}
       FOR UPDATE SKIP LOCKED)
     RETURNING id, restricted`,
    [ids, madeBefore, now.toISOString()],
  );

export const findDoomed = (database, count) =>
  database.all('SELECT id, restricted FROM doomed_photos LIMIT $1', [count]);

export const deleteDoomed = (database, ids) =>
  database.prepared('DELETE FROM doomed_photos WHERE id = ANY ($1)', [ids]);
