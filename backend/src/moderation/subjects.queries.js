import { ItemStatus, ReportKind } from '@nearlend/rules/vocabulary';

const MESSAGES_SHOWN = 50;

// Each gives whose it is, with a title and its words. $2 is the member who asks.
const SUBJECTS = {
  [ReportKind.ITEM]: `SELECT owner_id, title, description FROM items WHERE id = $1 AND status <> '${ItemStatus.DELETED}'`,
  [ReportKind.MEMBER]: `SELECT id, display_name, '' FROM users WHERE id = $1`,
  [ReportKind.REVIEW]: `
    SELECT author_id, (SELECT title FROM bookings WHERE id = booking_id), stars || ' of 5. ' || comment
    FROM reviews WHERE id = $1 AND NOT removed`,
  // A message is put on one line, so that none can pass for the other party's.
  [ReportKind.CHAT]: `
    SELECT CASE $2::uuid WHEN lender_id THEN borrower_id ELSE lender_id END, title, (
      SELECT coalesce(string_agg(
        CASE author_id WHEN $2 THEN 'Reporter: ' ELSE 'Reported: ' END || regexp_replace(body, '[\\s\\u2028\\u2029]+', ' ', 'g')
          || CASE WHEN photo_id IS NULL THEN '' ELSE ' [a photo]' END, E'\\n' ORDER BY position), '')
      FROM (SELECT * FROM messages WHERE chat_id = $1 ORDER BY position DESC LIMIT ${MESSAGES_SHOWN}) latest)
    FROM bookings WHERE id = $1 AND chat_id IS NOT NULL AND $2 IN (borrower_id, lender_id)`,
};

/** What can be reported or removed, unless it is gone. A chat exists only for its parties. */
export const findSubject = (tx, kind, id, askerId) =>
  tx.first(
    `SELECT subject.*, "memberId" = $2::uuid AS "isOwn" FROM (${SUBJECTS[kind]}) subject("memberId", title, excerpt)
     WHERE EXISTS (SELECT FROM users WHERE id = "memberId" AND deleted_at IS NULL)`,
    [id, askerId],
  );
