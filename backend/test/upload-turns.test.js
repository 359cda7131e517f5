import { once } from 'node:events';
import fs, { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { jest } from '@jest/globals';
import { LIMITS } from '@nearlend/rules/limits';
import sharp from 'sharp';
import { newMember, photoForm, upload } from '../../testing/factories.js';
import { plainPhoto } from '../../testing/photo-checks.js';
import { waitFor } from '../../testing/wait-for.js';
import { FREE_FOR_UPLOADS } from '../src/common/free-space.js';
import { DiskSpaceService } from '../src/http/disk-space.service.js';
import { RateLimitsService } from '../src/http/rate-limits.service.js';
import { PHOTO_STORE } from '../src/media/photo-store.js';
import {
  refused,
  startServer,
  statusesOf,
  times,
} from './support/test-server.js';

let server, member, spend;
beforeAll(async () => {
  server = await startServer({ RATE_LIMIT_SCALE: '1' });
  spend = jest.spyOn(server.app.get(RateLimitsService), 'spend');
});
beforeEach(async () => (member = await newMember(server)));

/** Each of the member's uploads is counted just before it takes its place in the queue. */
const uploadsArrived = () =>
  spend.mock.calls.filter(
    ([rate, key]) => rate === 'uploadsByMember' && key === member.id,
  ).length;

const tryUpload = (who = member) => who.send('POST', '/api/media', photoForm());

/** Uploads that have sent all but their last bytes. Resolves once the server has them all. */
async function stalledUploads(count) {
  const form = new Response(photoForm());
  const body = Buffer.from(await form.arrayBuffer());
  const calls = await times(count, async () => {
    const call = request(`${server.url}/api/media`, {
      method: 'POST',
      agent: false,
      headers: {
        'content-type': form.headers.get('content-type'),
        'content-length': body.length,
        authorization: `Bearer ${member.session.sessionToken}`,
        expect: '100-continue',
      },
    });
    const answer = new Promise((resolve) =>
      call.on('response', resolve).on('error', resolve),
    );
    await once(call, 'continue');
    call.write(body.subarray(0, -100));
    return { call, answer };
  });
  await waitFor(() => uploadsArrived() === count);
  return {
    abandon: () => calls.forEach(({ call }) => call.destroy()),
    finish: () =>
      Promise.all(
        calls.map(async ({ call, answer }) => {
          call.end(body.subarray(-100));
          return (await answer).resume().statusCode;
        }),
      ),
  };
}

test('another member’s upload does not wait behind a burst', async () => {
  const photo = await plainPhoto(1600, 1200).jpeg().toBuffer();
  const other = await newMember(server);
  // The burst's full sizes stop at the store, so it is still under way however slow the other's line is.
  const store = server.app.get(PHOTO_STORE);
  const put = store.put.bind(store);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  let rendered = 0;
  const holding = jest
    .spyOn(store, 'put')
    .mockImplementation(async (name, bytes) => {
      if ((await sharp(bytes).metadata()).width === 1600) {
        rendered += 1;
        await released;
      }
      return put(name, bytes);
    });

  const burst = times(40, () => upload(member, photo));
  await waitFor(() => uploadsArrived() === 40 && rendered > 0);
  let overtook;
  void upload(other).then(() => (overtook = rendered));
  await waitFor(() => overtook).finally(release);
  await burst;
  holding.mockRestore();
  expect(overtook).toBeLessThan(12);
});

test('a batch of 40 photos, after three others, meets no limit', async () => {
  await times(120, () =>
    server.app.get(RateLimitsService).spend('uploadsByMember', member.id),
  );
  expect(statusesOf(await times(40, () => tryUpload()))).toEqual(
    Array(40).fill(201),
  );
});

test('uploads in flight are limited for each member, and all within the limit are stored', async () => {
  const stalled = await stalledUploads(LIMITS.uploadsAtOnce);
  const refusal = await tryUpload();
  expect(refusal).toMatchObject(refused(429, 'too_many_uploads'));
  expect(refusal.headers.get('retry-after')).toMatch(/^\d+$/);
  expect((await tryUpload(await newMember(server))).status).toBe(201);

  expect(await stalled.finish()).toEqual(Array(LIMITS.uploadsAtOnce).fill(201));
  expect((await tryUpload()).status).toBe(201);
});

test('abandoned uploads give back their places and leave no files', async () => {
  (await stalledUploads(LIMITS.uploadsAtOnce)).abandon();
  await waitFor(async () => (await tryUpload()).status === 201);
  await waitFor(
    () => readdirSync(join(server.settings.dataDir, 'incoming')).length === 0,
  );
});

test('uploads cut off by a change of network do not hold up their retries', async () => {
  const stalled = await stalledUploads(3);
  expect((await tryUpload()).status).toBe(201);
  stalled.abandon();
});

test('a disk that fills while an upload arrives is a 503, and uploads then recover', async () => {
  const noSpace = (...args) =>
    args.at(-1)(
      Object.assign(new Error('ENOSPC: no space left on device, write'), {
        code: 'ENOSPC',
        syscall: 'write',
      }),
    );
  const spies = ['write', 'writev'].map((name) =>
    jest.spyOn(fs, name).mockImplementation(noSpace),
  );
  const answer = await tryUpload();
  for (const spy of spies) spy.mockRestore();
  expect(answer).toMatchObject(refused(503, 'disk_full'));
  expect((await tryUpload()).status).toBe(201);
});

test('uploads stop at the disk’s reserve', async () => {
  const measure = jest.spyOn(server.app.get(DiskSpaceService), 'measure');
  measure.mockReturnValue(FREE_FOR_UPLOADS - 1);
  expect(await tryUpload()).toMatchObject(refused(503, 'disk_full'));
  measure.mockReturnValue(FREE_FOR_UPLOADS);
  expect((await tryUpload()).status).toBe(201);
  measure.mockRestore();
});
