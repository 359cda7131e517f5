import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import {
  itemFields,
  LONDON,
  newLender,
  newMember,
  photoForm,
  rental,
  signIn,
} from '../../testing/factories.js';
import { MB } from '../src/common/free-space.js';
import { DiskSpaceService } from '../src/http/disk-space.service.js';
import { refused, startServer } from './support/test-server.js';

// The drill does the same on a file system that is really full.
const embedded = globalThis.DATABASE_KIND === 'embedded';
const DISK_FULL = refused(503, 'disk_full');

let server, disk, lender, booking;
const leaveFree = (bytes) => {
  disk.measure = () => bytes;
  disk.look();
};

beforeAll(async () => {
  server = await startServer();
  disk = server.app.get(DiskSpaceService);
  lender = await newLender(server);
  const borrower = await newMember(server);
  ({ booking } = await rental({ lender, borrower }, 'approved'));
});
afterEach(() => leaveFree(1000 * MB));

const sendPhoto = () => lender.send('POST', '/api/media', photoForm());
const sendItem = async () =>
  lender.send('POST', '/api/items', await itemFields(lender));
const health = () => server.visitor.send('GET', '/api/health');

test('uploads stop below 64 MB, while other writes go on', async () => {
  leaveFree(64 * MB);
  expect((await sendPhoto()).status).toBe(201);
  leaveFree(64 * MB - 1);
  expect(await sendPhoto()).toMatchObject(DISK_FULL);
  leaveFree(32 * MB);
  expect([(await sendItem()).status, (await health()).status]).toEqual([
    201, 200,
  ]);
});

test('uploads that are still arriving count as written', async () => {
  leaveFree(70 * MB);
  const arriving = new EventEmitter();
  disk.makeRoomForUpload(20 * MB, arriving);
  expect(await sendPhoto()).toMatchObject(DISK_FULL);
  arriving.emit('close');
  expect((await sendPhoto()).status).toBe(201);
});

test('below 32 MB health fails, writes stop if the database is on that disk, and both come back', async () => {
  const socket = await lender.connect();
  const attempts = async () => ({
    health: (await health()).status,
    publish: (await sendItem()).status,
    message: (
      await socket.emitWithAck('message:send', {
        chatId: booking.chatId,
        clientId: randomUUID(),
        body: 'Hello',
      })
    ).code,
    background: await server.db.installation
      .create({ data: { name: randomUUID(), value: '' } })
      .then(
        () => 'written',
        () => 'refused',
      ),
  });
  const taken = { publish: 201, message: undefined, background: 'written' };
  const stopped = {
    publish: 503,
    message: 'unavailable',
    background: 'refused',
  };

  leaveFree(32 * MB - 1);
  expect(await attempts()).toEqual({
    health: 503,
    ...(embedded ? stopped : taken),
  });
  leaveFree(32 * MB);
  expect(await attempts()).toEqual({ health: 200, ...taken });
});

test('on a full disk members still sign in, stay signed in and read', async () => {
  leaveFree(0);
  const again = await signIn(server, lender.email);
  server.clock.advance(16 * 60_000);
  expect((await again.get('/api/items', LONDON)).items).not.toEqual([]);
  expect((await again.get(`/api/bookings/${booking.id}`)).id).toBe(booking.id);
});

test('the log names the disk once for each change, however many calls are refused', async () => {
  const before = server.logLines.length;
  leaveFree(10 * MB);
  await sendPhoto();
  await sendPhoto();
  leaveFree(500 * MB);
  const disks = `The disk that holds ${server.settings.dataDir} has`;
  expect(
    server.logLines
      .slice(before)
      .map((line) => JSON.parse(line).msg)
      .filter(Boolean),
  ).toEqual([
    expect.stringMatching(`^${disks} 10 MB free.* refused`),
    expect.stringMatching(`^${disks} 500 MB free.* taken again`),
  ]);
});

test('a database that runs out of space by itself is answered the same way', async () => {
  const { pool } = server.database;
  await pool.query(`
    CREATE FUNCTION no_space() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE disk_full; END $$;
    CREATE TRIGGER no_space BEFORE INSERT ON items EXECUTE FUNCTION no_space()`);
  const answer = await sendItem();
  await pool.query('DROP FUNCTION no_space CASCADE');
  expect(answer).toMatchObject(DISK_FULL);
});
