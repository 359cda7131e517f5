// What PostgreSQL's background workers do, for the embedded engine, which has none.
// Nothing else runs during a step, so each is small and is followed by a rest.
import { setTimeout as sleep } from 'node:timers/promises';
import { MB } from '../common/free-space.js';

/** The session setting in which a backup says until when it needs the write-ahead log. */
export const KEEP_LOG_UNTIL = 'nearlend.keep_log_until';

const CHECKPOINT_AFTER = 8 * MB;
const REST_PER_STEP = 3;
const QUIET_MS = 3000;
const MOST_CHANGED_ROWS = 1000;
const SMALL_INDEXES = 16 * MB;
const FREEZE_AT_AGE = 200_000_000;
// A sample of 3,000 rows, where the default reads 30,000.
const STATISTICS_TARGET = 10;

// The counters start from nothing at each start, so a table's growth counts too.
const TABLES = `
  SELECT relid::regclass::text AS name,
    (n_mod_since_analyze > many AND relid <> 'pg_statistic'::regclass)
      OR pg_relation_size(relid) / 8192 > 10 + relpages * 1.1
      OR age(relfrozenxid) > ${FREEZE_AT_AGE} AS changed,
    n_dead_tup > many AS littered,
    n_dead_tup < reltuples / 5 AND pg_indexes_size(relid) > ${SMALL_INDEXES} AS "canWait"
  FROM pg_stat_all_tables JOIN pg_class ON pg_class.oid = relid,
    least(50 + reltuples / 10, ${MOST_CHANGED_ROWS}) AS many
  WHERE relkind = 'r' ORDER BY name`;

async function step(pool, sql) {
  const started = performance.now();
  await pool.query(sql);
  if (pool.quietForMs < QUIET_MS)
    await sleep(REST_PER_STEP * (performance.now() - started));
}

/** Vacuums and analyses the tables that need it, and gives their names. */
export async function tidyTables(pool, signal) {
  await pool.query('SELECT pg_stat_force_next_flush()');
  const { rows } = await pool.query(TABLES);
  const tidied = [];
  for (const { name, changed, littered, canWait } of rows) {
    if (signal?.aborted) break;
    // Cleaning reads every index whole, so for large ones it waits until no member is about.
    const cleans = !canWait || pool.quietForMs >= QUIET_MS;
    if (!changed && !(littered && cleans)) continue;
    await step(pool, `VACUUM (INDEX_CLEANUP ${cleans}) ${name}`);
    await step(
      pool,
      `SET LOCAL default_statistics_target = ${STATISTICS_TARGET}; ANALYZE ${name}`,
    );
    tidied.push(name);
  }
  return tidied;
}

/** Without checkpoints the log would grow until the next stop, and a start after a crash would replay it all. */
export async function trimLog(pool) {
  const { rows } = await pool.query(
    `SELECT pg_current_wal_lsn() - redo_lsn > ${CHECKPOINT_AFTER} AS long,
       current_setting('${KEEP_LOG_UNTIL}', true) AS "keepUntil"
     FROM pg_control_checkpoint()`,
  );
  const [{ long, keepUntil }] = rows;
  if (long && Number(keepUntil) < Date.now()) await pool.query('CHECKPOINT');
}
