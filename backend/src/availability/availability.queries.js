/*
 * The one answer to "are these dates free?", as parts for the statements of the feed,
 * items and bookings. Each argument is SQL. OFFSET 0 keeps a test a lookup for one item.
 */
import { handoverWeekdaysOf } from '@nearlend/rules/handover-days';
import { columns, nestedRows } from '../database/sql.js';

/** The row of `bookings` by this name holds its dates. */
export const holdsDatesSql = (booking, now) =>
  `(${booking}.holding AND (${booking}.frees_at <= ${now}) IS NOT TRUE)`;

const blocksOn = (item) =>
  `FROM blocked_periods period WHERE period.item_id = ${item}`;
const holdsOn = (item, now) =>
  `FROM bookings period WHERE period.item_id = ${item} AND ${holdsDatesSql('period', now)}`;
const isLate = (now) => `(period.late_from <= ${now}) IS TRUE`;

const overlapping = (start, end) =>
  `period.start_at < ${end} AND period.end_at > ${start}`;

/** A blocked day or a booking, other than `except`, covers some of the period. */
export function isTakenSql({ item, start, end, now, except }) {
  const overlaps = overlapping(start, end);
  const isOther = except ? `period.id <> ${except}` : true;
  return `(EXISTS (SELECT ${blocksOn(item)} AND ${overlaps} OFFSET 0)
    OR EXISTS (SELECT ${holdsOn(item, now)} AND ${overlaps} AND ${isOther} OFFSET 0))`;
}

/** The member is away for some of the period. That bars a new request, and leaves earlier ones be. */
export const isAwaySql = ({ owner, start, end }) =>
  `EXISTS (SELECT FROM users, jsonb_to_recordset(away_periods) away(start timestamptz, "end" timestamptz)
    WHERE users.id = ${owner} AND away.start < ${end} AND away."end" > ${start} OFFSET 0)`;

/** The row of `items` by this name allows the weekdays that `weekdaysByZone` names for its zone. */
export const handsOverSql = (item, weekdaysByZone) =>
  `(${item}.handover_days IS NULL OR ${item}.time_zone IS NULL
    OR to_jsonb(${item}.handover_days) @> (${weekdaysByZone} -> lower(${item}.time_zone)))`;

/** The ids of all items that the tests here could find unavailable for the period, and some more. They can repeat. */
export const mayBeUnavailableSql = ({ start, end, now }) => `
  SELECT item_id FROM blocked_periods period WHERE ${overlapping(start, end)}
  UNION ALL SELECT item_id FROM bookings period WHERE holding AND (${overlapping(start, end)} OR ${isLate(now)})
  UNION ALL SELECT id FROM items WHERE handover_days IS NOT NULL
  UNION ALL SELECT id FROM items WHERE owner_id = ANY (ARRAY(
    SELECT id FROM users lender WHERE away_periods <> '[]' AND ${isAwaySql({ owner: 'lender.id', start, end })}))`;

// Steps from each zone to the next, so the cost follows the zones and not the items.
const HANDOVER_ZONES = `
  WITH RECURSIVE zones(zone) AS (
    SELECT '' UNION ALL
    SELECT (SELECT min(lower(time_zone)) FROM items WHERE handover_days IS NOT NULL AND lower(time_zone) > zone)
    FROM zones WHERE zone IS NOT NULL)
  SELECT zone FROM zones WHERE zone <> ''`;

/** For `handsOverSql`. A database's list of zones may differ from ours, so it is never asked for a weekday. */
export async function findWeekdaysByZone(database, period) {
  const zones = await database.all(HANDOVER_ZONES);
  return JSON.stringify(
    Object.fromEntries(
      zones.map(({ zone }) => [zone, handoverWeekdaysOf(period, zone)]),
    ),
  );
}

/** Nobody knows when an item that is not back will be free. */
export const isNotBackSql = ({ item, now }) =>
  `EXISTS (SELECT ${holdsOn(item, now)} AND ${isLate(now)} OFFSET 0)`;

/** Two columns: the item's `blockedPeriods`, and the `holds` of its bookings. */
export const calendarSql = ({ item, now }) => `
  ${nestedRows(`SELECT ${columns('period', ['start', 'end'])} ${blocksOn(item)}`)} AS "blockedPeriods",
  ${nestedRows(`SELECT ${columns('period', ['id', 'start', 'end', 'borrowerId', 'status'])}, ${isLate(now)} AS "isLate" ${holdsOn(item, now)}`)} AS holds`;
