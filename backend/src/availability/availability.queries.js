/*
 * The one answer to "are these dates free?", as parts for the statements of the feed,
 * items and bookings. Each argument is SQL. OFFSET 0 keeps a test a lookup for one item.
 */
import { columns, nestedRows } from '../database/sql.js';

/** The row of `bookings` by this name holds its dates. */
export const holdsDatesSql = (booking, now) =>
  `(${booking}.holding AND (${booking}.frees_at <= ${now}) IS NOT TRUE)`;

const blocksOn = (item) =>
  `FROM blocked_periods period WHERE period.item_id = ${item}`;
const holdsOn = (item, now) =>
  `FROM bookings period WHERE period.item_id = ${item} AND ${holdsDatesSql('period', now)}`;
const isLate = (now) => `(period.late_from <= ${now}) IS TRUE`;

/** A blocked day or a booking, other than `except`, covers some of the period. */
export function isTakenSql({ item, start, end, now, except }) {
  const overlaps = `period.start_at < ${end} AND period.end_at > ${start}`;
  const isOther = except ? `period.id <> ${except}` : true;
  return `(EXISTS (SELECT ${blocksOn(item)} AND ${overlaps} OFFSET 0)
    OR EXISTS (SELECT ${holdsOn(item, now)} AND ${overlaps} AND ${isOther} OFFSET 0))`;
}

/** Nobody knows when an item that is not back will be free. */
export const isNotBackSql = ({ item, now }) =>
  `EXISTS (SELECT ${holdsOn(item, now)} AND ${isLate(now)} OFFSET 0)`;

/** Two columns: the item's `blockedPeriods`, and the `holds` of its bookings. */
export const calendarSql = ({ item, now }) => `
  ${nestedRows(`SELECT ${columns('period', ['start', 'end'])} ${blocksOn(item)}`)} AS "blockedPeriods",
  ${nestedRows(`SELECT ${columns('period', ['start', 'end', 'borrowerId', 'status'])}, ${isLate(now)} AS "isLate" ${holdsOn(item, now)}`)} AS holds`;
