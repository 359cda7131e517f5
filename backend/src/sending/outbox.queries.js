/** One statement, even for no messages. */
export const queueMessages = (tx, messages, now) =>
  tx.later({
    table: 'outgoing_messages',
    text: `INSERT INTO outgoing_messages (id, topic, channel, recipient, subject, body, tries, due_at, expires_at)
      SELECT gen_random_uuid(), coalesce(topic, gen_random_uuid()::text), channel, recipient, subject, body, 0, $2, "expiresAt"
      FROM json_to_recordset($1) AS message(topic text, channel text, recipient text, subject text, body text, "expiresAt" timestamptz)
      ON CONFLICT (topic) DO UPDATE SET (id, subject, body, tries, due_at, expires_at) =
        (excluded.id, excluded.subject, excluded.body, 0, excluded.due_at, excluded.expires_at)`,
    values: [JSON.stringify(messages), now],
  });

/** Sets each one's next try before this one is made, so a crash loses none and no other server takes it. New ones go first. */
export const takeDueMessages = (
  database,
  { channel, now, count, firstWaitMs, longestWaitMs },
) =>
  database.all(
    `UPDATE outgoing_messages
     SET tries = tries + 1, due_at = $2::timestamptz + least($4::float8 * 2 ^ tries, $5::float8) * interval '1 ms'
     WHERE id = ANY (ARRAY(
       SELECT id FROM outgoing_messages WHERE channel = $1 AND due_at <= $2 AND expires_at > $2
       ORDER BY tries, due_at LIMIT $3 FOR UPDATE SKIP LOCKED))
     RETURNING id, recipient, subject, body, tries`,
    [channel, now, count, firstWaitMs, longestWaitMs],
  );

export const deleteMessage = (database, id) =>
  database.prepared('DELETE FROM outgoing_messages WHERE id = $1', [id]);

export const deleteExpiredMessages = (database, now) =>
  database.prepared('DELETE FROM outgoing_messages WHERE expires_at <= $1', [
    now,
  ]);
