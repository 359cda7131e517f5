import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { jest } from '@jest/globals';
import pg from 'pg';
import { newLender, publish } from '../../../testing/factories.js';
import { mustRun, runCommand } from '../../../testing/server-process.js';
import { Settings } from '../../src/common/settings.js';
import { serveGuests } from '../../src/database/guest-socket.js';
import { connectDatabase } from '../../src/database/open-database.js';
import { guestSocketIn } from '../../src/database/start-engine.js';
import { KEEP_LOG_UNTIL } from '../../src/database/upkeep.js';
import {
  afterFile,
  newInstallation,
  preloading,
  runServer,
  temporaryFolder,
} from '../support/installation.js';

const NEXT_LOG_FILE =
  "SELECT pg_logical_emit_message(true, 'test', ''), pg_switch_wal()";

describe('upkeep', () => {
  let database, sql;
  beforeAll(async () => {
    database = await connectDatabase(new Settings(await newInstallation()));
    afterFile(() => database.close());
    sql = async (text) => (await database.pool.query(text)).rows;
    await sql(`
      CREATE TABLE busy AS SELECT generate_series(1, 5000) AS n; CREATE INDEX ON busy (n);
      CREATE TABLE calm AS TABLE busy`);
    await database.tidy();
  });
  const tidied = async () =>
    (await database.tidy()).filter((name) => !name.startsWith('pg_'));

  test('touches only the tables that have changed much, and each only once', async () => {
    await sql('UPDATE busy SET n = -n; UPDATE calm SET n = -n WHERE n < 10');
    expect([await tidied(), await tidied()]).toEqual([['busy'], []]);
  });

  test('keeps a table that is always changing from growing', async () => {
    const sizeAfterRewrite = async () => {
      await sql('UPDATE busy SET n = -n');
      await database.tidy();
      return (await sql("SELECT pg_relation_size('busy')::int AS n"))[0].n;
    };
    const first = await sizeAfterRewrite();
    await sizeAfterRewrite();
    expect(await sizeAfterRewrite()).toBeLessThan(1.1 * first);
  });

  test('cleans large indexes only once no member is about', async () => {
    await sql(`
      CREATE TABLE large AS SELECT n, md5(n::text) FROM generate_series(1, 40000) n;
      CREATE INDEX ON large (md5) WITH (fillfactor = 10)`);
    await database.tidy();
    const deadAfterUpkeep = async () => {
      await database.tidy();
      return (
        await sql("SELECT pg_stat_get_dead_tuples('large'::regclass)::int AS n")
      )[0].n;
    };

    await sql('DELETE FROM large WHERE n % 20 = 0');
    const quiet = jest
      .spyOn(database.pool, 'quietForMs', 'get')
      .mockReturnValue(0);
    expect(await deadAfterUpkeep()).toBe(2000);
    quiet.mockRestore();
    expect(await deadAfterUpkeep()).toBe(0);
  });

  test('lets the log be reused, except while a backup still needs it', async () => {
    const logStart = async () => {
      await database.tidy();
      return (await sql('SELECT * FROM pg_control_checkpoint()'))[0]
        .redo_wal_file;
    };
    const before = await logStart();
    await sql(NEXT_LOG_FILE);
    await sql(NEXT_LOG_FILE);
    await sql(`SET ${KEEP_LOG_UNTIL} = '${Date.now() + 60_000}'`);
    expect(await logStart()).toBe(before);
    await sql(`SET ${KEEP_LOG_UNTIL} = '${Date.now() - 1}'`);
    expect(await logStart()).not.toBe(before);
  });

  test('another process that stalls inside a transaction is cut off, and one outside is not', async () => {
    const host = temporaryFolder();
    const door = await serveGuests({
      path: guestSocketIn(host),
      enginePath: guestSocketIn(database.engine.socketDir),
      stalledAfterMs: 300,
    });
    const guest = new pg.Client({ host, port: 5432, user: 'postgres' });
    await guest.on('error', () => {}).connect();
    await sleep(600);
    await guest.query('BEGIN; DELETE FROM calm');

    expect(await sql('SELECT count(*)::int FROM calm')).toEqual([
      { count: 5000 },
    ]);
    await expect(guest.query('COMMIT')).rejects.toThrow();
    door.close();
  });
});

describe('a running server', () => {
  let server, lender, guest;
  beforeAll(async () => {
    server = await runServer(await newInstallation());
    lender = await newLender(server);
    await publish(lender);
    guest = await connectDatabase(new Settings(server.env), { mayJoin: true });
    afterFile(() => guest.close());
  });

  const copies = () =>
    readdirSync(server.env.DATA_DIR).filter((name) => name.includes('copy'));

  /** Starts a backup, and suspends it as it begins to copy. */
  async function suspendedBackup() {
    const folder = temporaryFolder();
    const file = join(folder, 'backup');
    const [node, ...args] = server.commandLine.slice(0, -1);

    const child = spawn(node, [...args, 'backup', file], {
      env: { ...server.env, ...preloading('waits-at-copy.js') },
    });
    afterFile(() => child.kill('SIGKILL'));
    let said = '';
    child.stderr.on('data', (text) => (said += text));
    await once(child.stdout, 'data');
    expect(copies()).toHaveLength(1);
    child.kill('SIGSTOP');
    child.stdin.end();
    return {
      file,
      async end(...signals) {
        for (const signal of signals) child.kill(signal);
        const [code] = await once(child, 'close');
        return { code, said, left: [...readdirSync(folder), ...copies()] };
      },
    };
  }

  test('goes on while a backup is suspended, which then holds what was written meanwhile', async () => {
    const backup = await suspendedBackup();
    await guest.pool.query(NEXT_LOG_FILE);
    const { id } = await publish(lender);
    expect(await backup.end('SIGCONT')).toEqual({
      code: 0,
      said: '',
      left: ['backup'],
    });

    const env = await newInstallation();
    await mustRun(['restore', backup.file], env);
    const restored = lender.at(await runServer(env));
    expect((await restored.get(`/api/items/${id}`)).id).toBe(id);
  });

  test('a backup that it has left behind fails, and leaves nothing', async () => {
    const backup = await suspendedBackup();
    await guest.pool.query(NEXT_LOG_FILE);
    await guest.pool.query('CHECKPOINT');
    expect(await backup.end('SIGCONT')).toEqual({
      code: 1,
      said: expect.stringMatching(/^The backup stalled.*Run it again.\n$/),
      left: [],
    });
  });

  test('a backup that is interrupted leaves nothing', async () => {
    const backup = await suspendedBackup();
    expect(await backup.end('SIGINT', 'SIGCONT')).toMatchObject({
      code: 1,
      left: [],
    });
  });

  test('exits with the reason if its engine dies, as does a start that cannot work, and loses nothing', async () => {
    const { id } = await publish(lender);
    const log = join(server.env.DATA_DIR, 'database', 'pg_wal');
    renameSync(log, `${log}-away`);
    await expect(
      guest.pool.query(`${NEXT_LOG_FILE}; ${NEXT_LOG_FILE}`),
    ).rejects.toThrow();

    const reason =
      /The embedded database stopped: .*pg_wal.* The disk that holds \S+ has \d+ MB free.\n?$/;
    expect((await server.exited)[0]).toBe(1);
    expect(server.log.at(-1)).toMatch(reason);
    expect(await runCommand(['start'], server.env)).toEqual({
      code: 1,
      output: expect.stringMatching(reason),
    });

    renameSync(`${log}-away`, log);
    await server.start();
    expect((await lender.get(`/api/items/${id}`)).id).toBe(id);
  });
});
