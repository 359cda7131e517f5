import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { newMember, upload } from '../../../testing/factories.js';
import { s3Settings } from '../../../testing/s3.js';
import { waitFor } from '../../../testing/wait-for.js';
import {
  afterFile,
  newInstallation,
  runServer,
} from '../support/installation.js';
import { statusesOf, times } from '../support/test-server.js';

// As many as the S3 client has sockets.
const DOWNLOADS = 50;

/** A stand-in S3 store that, while `stalling`, sends half of each download and no more. */
async function startStore() {
  const objects = new Map();
  const store = { stalling: false, stalled: 0, cutOff: 0 };
  const server = createServer(async (request, response) => {
    const [key] = request.url.split('?');
    if (request.method === 'PUT') {
      objects.set(key, await buffer(request));
      return response.end();
    }
    const bytes = objects.get(key);
    response.setHeader('Content-Length', bytes.length);
    if (!store.stalling) return response.end(bytes);
    response.write(bytes.subarray(0, bytes.length / 2));
    response.once('close', () => (store.cutOff += 1));
    store.stalled += 1;
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterFile(() => server.close());
  return Object.assign(store, {
    url: `http://127.0.0.1:${server.address().port}`,
  });
}

test('downloads that stall mid-body are cut off, and photos work again', async () => {
  const store = await startStore();
  const member = await newMember(
    await runServer({ ...(await newInstallation()), ...s3Settings(store.url) }),
  );
  const { url } = await upload(member);
  const photo = await member.get(url);

  store.stalling = true;
  const downloads = times(DOWNLOADS, () => member.send('GET', url));
  await waitFor(() => store.stalled === DOWNLOADS);
  store.stalling = false;
  await waitFor(() => store.cutOff === DOWNLOADS);

  expect(statusesOf(await downloads)).toEqual(Array(DOWNLOADS).fill(503));
  expect(await member.get((await upload(member)).url)).toEqual(photo);
});
