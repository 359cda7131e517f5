import { once } from 'node:events';
import { LIMITS } from '@nearlend/rules/limits';
import { withQuery } from '../../../testing/api-client.js';
import {
  newEmail,
  newLender,
  PASSWORD,
  photoBytes,
  photoForm,
  signIn,
} from '../../../testing/factories.js';
import { plainPhoto } from '../../../testing/photo-checks.js';
import { mustRun } from '../../../testing/server-process.js';
import { newInstallation, runServer } from '../support/installation.js';
import { documentedRoutes } from '../support/routes.js';
import { statusesOf, times } from '../support/test-server.js';

const HEAP_CAP_MB = 192;
// Linux can also cap what lies outside the heap: the embedded database, thread stacks and decoded photos.
const wrapper =
  process.platform === 'linux' ? ['prlimit', `--data=${2 * 2 ** 30}`] : [];
const ANY_ID = '00000000-0000-4000-8000-000000000000';

let server, member;
beforeAll(async () => {
  const env = {
    ...(await newInstallation()),
    RATE_LIMIT_SCALE: '100',
    NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MB}`,
  };
  server = await runServer(env, { wrapper });
  const email = newEmail();
  await mustRun(['agent', 'add', email], { ...env, AGENT_PASSWORD: PASSWORD });
  member = await signIn(server, email);
});

const ENTRIES = {
  string: 'x',
  integer: 1,
  object: { start: '2020-01-01T00:00Z', end: '2020-01-02T00:00Z' },
};

/** The values just inside and just outside a field's upper limit, if it has one. */
function sidesOf({ maxLength, maximum, maxItems, items }) {
  if (maxLength) return ['🛶'.repeat(maxLength), '🛶'.repeat(maxLength + 1)];
  if (maximum) return [maximum, maximum + 1];
  const entry = ENTRIES[items?.type];
  return (
    maxItems && [Array(maxItems).fill(entry), Array(maxItems + 1).fill(entry)]
  );
}

test('every field limit in the API reference holds from both sides', async () => {
  // Text of these fields' greatest length is refused for its form, not its size.
  const formatted = ['email', 'phone', 'code', 'expires'];
  const wrong = [];
  let tried = 0;
  for (const {
    name: route,
    method,
    path,
    operation,
    bodySchema,
  } of await documentedRoutes(server)) {
    const inQuery = operation.parameters
      .filter((parameter) => parameter.in === 'query')
      .map(({ name, schema }) => [name, schema]);
    for (const [name, schema] of [
      ...inQuery,
      ...Object.entries(bodySchema?.properties ?? {}),
    ]) {
      if (!sidesOf(schema) || formatted.includes(name)) continue;
      const refusedForSize = async (value) => {
        const url = path.replace(/{\w+}/, ANY_ID);
        const { body } = await (bodySchema
          ? member.sendOnce(method, url, { [name]: value })
          : member.sendOnce(method, withQuery(url, { [name]: value })));
        return /\d|whole/.test(body.fields?.[name] ?? '');
      };
      const [inside, outside] = sidesOf(schema);
      if ((await refusedForSize(inside)) || !(await refusedForSize(outside)))
        wrong.push(`${route} ${name}`);
      tried += 1;
    }
  }
  expect([wrong, tried > 40]).toEqual([[], true]);
});

test('a body of 100 KB is read, and one byte more is not', async () => {
  const send = (bytes) => member.send('PATCH', '/api/me', '{}'.padEnd(bytes));
  expect([
    (await send(100 * 1024)).status,
    (await send(100 * 1024 + 1)).status,
  ]).toEqual([200, 413]);
});

test('nesting is refused from the ninth level, however deep it goes', async () => {
  const nested = async (levels) =>
    (
      await member.send(
        'PATCH',
        '/api/me',
        `{"displayName":${'['.repeat(levels - 1)}${']'.repeat(levels - 1)}}`,
      )
    ).body.message;
  expect([await nested(8), await nested(9), await nested(40_000)]).toEqual(
    [/as text/, /nests/, /nests/].map((text) => expect.stringMatching(text)),
  );
});

test('a socket frame under 100 KB is answered, and a larger one closes the socket', async () => {
  const socket = await member.connect();
  expect(
    await socket.emitWithAck('message:send', { body: 'x'.repeat(99 * 1024) }),
  ).toMatchObject({ code: 'invalid_input' });
  socket.emit('message:send', { body: 'x'.repeat(101 * 1024) });
  await once(socket, 'disconnect');
});

test('photos at both limits are taken several at once, and past either are refused', async () => {
  const lender = await newLender(server);
  const send = (bytes) => lender.send('POST', '/api/media', photoForm(bytes));
  const largest = Buffer.concat(
    [await plainPhoto(10_000, 5000).jpeg({ progressive: true }).toBuffer()],
    LIMITS.photoBytes,
  );
  expect(statusesOf(await times(4, () => send(largest)))).toEqual([
    201, 201, 201, 201,
  ]);

  const tooLarge = {
    status: 413,
    body: { message: expect.stringMatching(/20 MB and 50 megapixels/) },
  };
  for (const bytes of [
    Buffer.concat([photoBytes('cmyk.jpg')], LIMITS.photoBytes + 1),
    Buffer.alloc(3 * LIMITS.photoBytes),
    await plainPhoto(10_000, 5001).jpeg().toBuffer(),
  ]) {
    expect(await send(bytes)).toMatchObject(tooLarge);
  }
});
