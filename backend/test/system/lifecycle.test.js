import { once } from 'node:events';
import { cp } from 'node:fs/promises';
import { request as httpRequest } from 'node:http';
import {
  LONDON,
  newEmail,
  newLender,
  newMember,
  PASSWORD,
  rental,
  signIn,
} from '../../../testing/factories.js';
import {
  FIRST_LISTING_WORKS,
  tryFirstListing,
} from '../../../testing/first-listing.js';
import { runCommand } from '../../../testing/server-process.js';
import { waitFor } from '../../../testing/wait-for.js';
import { Settings } from '../../src/common/settings.js';
import { connectDatabase } from '../../src/database/open-database.js';
import {
  newInstallation,
  runServer,
  temporaryFolder,
} from '../support/installation.js';

const fails = (pattern) => ({
  code: 1,
  output: expect.stringMatching(pattern),
});

describe('one data folder', () => {
  let env, server;
  beforeAll(async () => {
    env = await newInstallation();
    server = await runServer(env);
  });

  test('serves the API, photos and the web app', async () => {
    expect(await tryFirstListing(server)).toEqual(FIRST_LISTING_WORKS);
  });

  test('refuses a second server, and a taken port', async () => {
    expect(await runCommand(['start'], env)).toEqual(
      fails(/Another Nearlend process is using/),
    );
    expect(
      await runCommand(['start'], {
        ...(await newInstallation()),
        PORT: server.env.PORT,
      }),
    ).toEqual(fails(/using that PORT/));
  });

  test('a copy of the live folder is an installation of its own', async () => {
    const copy = { DATA_DIR: temporaryFolder(), AGENT_PASSWORD: PASSWORD };
    // As a snapshot would be, the copy is of one instant.
    server.child.kill('SIGSTOP');
    await cp(env.DATA_DIR, copy.DATA_DIR, { recursive: true }).finally(() =>
      server.child.kill('SIGCONT'),
    );
    const email = newEmail();
    expect((await runCommand(['agent', 'add', email], copy)).code).toBe(0);
    await expect(signIn(server, email)).rejects.toMatchObject({ status: 401 });
  });

  test('after kill -9 it starts by itself, with sign-ins and chat messages intact, each once and in order', async () => {
    const pair = {
      lender: await newLender(server),
      borrower: await newMember(server),
    };
    const { chatId } = (await rental(pair, 'approved')).booking;
    const messages = Array.from({ length: 40 }, (_, index) => ({
      chatId,
      clientId: `${index}`,
      body: `Message ${index}`,
    }));

    const acknowledged = [];
    const before = await pair.borrower.connect();
    for (const message of messages)
      before.emit('message:send', message, () => acknowledged.push(message));
    await waitFor(() => acknowledged.length >= 3);
    await server.stop('SIGKILL');
    await server.start();

    const after = await pair.borrower.connect();
    await Promise.all(
      messages
        .slice(acknowledged.length)
        .map((message) => after.emitWithAck('message:send', message)),
    );
    expect(
      (await pair.lender.getAll(`/api/chats/${chatId}/messages`)).reverse(),
    ).toMatchObject(messages);
  });

  test('"agent add" works while the server runs and while it does not, but never on an existing account', async () => {
    const [during, between] = [newEmail(), newEmail()];
    const add = (email, AGENT_PASSWORD = PASSWORD) =>
      runCommand(['agent', 'add', email], { ...env, AGENT_PASSWORD });
    expect((await add(during)).code).toBe(0);
    expect(await add((await newMember(server)).email)).toEqual(
      fails(/already exists/),
    );
    expect(await add(newEmail(), 'short')).toEqual(fails(/at least 8/));
    await server.stop();
    expect((await add(between)).code).toBe(0);
    await server.start();
    for (const email of [during, between])
      expect((await signIn(server, email)).session.user.role).toBe('agent');
  });

  test('a shutdown lets a request under way finish', async () => {
    const member = await newLender(server);
    const socket = await member.connect();
    const call = httpRequest(`${server.url}/api/me`, {
      method: 'PATCH',
      headers: {
        Authorization: `Bearer ${member.session.sessionToken}`,
        Expect: '100-continue',
      },
    });
    await once(call, 'continue');
    call.write('{"displayName":');

    const stopped = server.stop();
    await waitFor(() => socket.disconnected);
    call.end('"Just in time"}');
    const [response] = await once(call, 'response');
    response.resume();
    expect([response.statusCode, await stopped]).toEqual([200, 0]);
  });

  test('refuses another currency, and data from a newer release', async () => {
    expect(await runCommand(['start'], { ...env, CURRENCY: 'EUR' })).toEqual(
      fails(/CURRENCY is EUR, but this data is in USD/),
    );
    const database = await connectDatabase(new Settings(env));
    await database.pool.query(
      "INSERT INTO migrations (name, run_on) VALUES ('9999_future', now())",
    );
    await database.close();
    expect(await runCommand(['start'], env)).toEqual(fails(/newer release/));
  });
});

test.each([
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['HOST', 'a b'],
  ['DATABASE_URL', 'mysql://x'],
  ['PUBLIC_URL', 'example.com'],
  ['CURRENCY', 'JPY'],
  ['RATE_LIMIT_SCALE', '0'],
  ['MAP_TILE_URL', 'https://example.com/tile.png'],
  ['PROXY_HOPS', '-1'],
])('a bad %s (%s) is named', (name, value) => {
  expect(() => new Settings({ [name]: value })).toThrow(`${name} must be`);
});

test('a bad setting or argument stops the command with one clear message', async () => {
  expect(await runCommand(['start'], { S3_BUCKET: 'photos' })).toEqual(
    fails(/^S3_ENDPOINT must be set.*\n$/),
  );
  expect(await runCommand(['seed', '--items', '1e3'])).toEqual(
    fails(/whole number/),
  );
  expect(await runCommand(['--version'])).toEqual({
    code: 0,
    output: expect.stringMatching(/^\d+\.\d+\.\d+\n$/),
  });
});

test('"seed" fills an empty database, in every category, and refuses one with accounts', async () => {
  const env = await newInstallation();
  const server = await runServer(env);
  expect((await runCommand(['seed', '--items', '3000'], env)).code).toBe(0);
  const cards = await (
    await newMember(server)
  ).getAll('/api/items', { ...LONDON, limit: 50 });
  expect([
    cards.length > 250,
    new Set(cards.map(({ category }) => category)).size,
  ]).toEqual([true, 8]);
  expect(await runCommand(['seed', '--items', '10'], env)).toEqual(
    fails(/already has accounts/),
  );
});

test('the demo prints its sign-ins, has a claim, and puts sample items wherever one looks', async () => {
  const server = await runServer({}, { args: ['demo'] });
  const printed = (name) =>
    signIn(
      server,
      ...server.log
        .find((line) => line.includes(`${name}@`))
        .trim()
        .split(/ +/),
    );
  const [borrower, agent] = [await printed('borrower'), await printed('agent')];
  const cards = await borrower.getAll('/api/items', {
    lat: -33.87,
    lng: 151.21,
    radius: 50,
    limit: 50,
  });
  const titles = new Set(cards.map(({ title }) => title));
  expect([cards.length > 150, titles.size]).toEqual([true, cards.length]);
  expect(
    cards.filter(({ ratingCount }) => ratingCount > 0).length,
  ).toBeGreaterThan(0.7 * cards.length);
  expect((await borrower.get(`/api/items/${cards[0].id}`)).description).toMatch(
    /^Sample item/,
  );
  expect([
    (await borrower.getAll('/api/bookings')).length,
    (await agent.getAll('/api/agent/claims')).length,
    (await borrower.getAll('/api/me/saved-items')).length,
    (await borrower.get('/api/wanted', LONDON)).items[0].people,
    (await (await printed('lender')).get('/api/me/earnings')).months.length > 2,
    (await borrower.get('/api/installation')).sampleSignIns.length,
  ]).toEqual([9, 1, 4, 3, true, 3]);
  await waitFor(async () =>
    (await borrower.getAll('/api/notices')).some(({ itemId }) => itemId),
  );
  expect(await server.stop()).toBe(0);
});
