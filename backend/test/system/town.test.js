import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ApiClient } from '../../../testing/api-client.js';
import {
  newEmail,
  newMember,
  PASSWORD,
  signIn,
} from '../../../testing/factories.js';
import { mustRun, runCommand } from '../../../testing/server-process.js';
import { streetMap } from '../../../testing/street-map.js';
import {
  newInstallation,
  runServer,
  temporaryFolder,
} from '../support/installation.js';

function fileOf(bytes) {
  const path = join(temporaryFolder(), 'town.pmtiles');
  writeFileSync(path, bytes);
  return path;
}

let env, server;
beforeAll(async () => {
  env = await newInstallation();
  server = await runServer({ ...env, MAP_FILE: fileOf(streetMap()) });
});

test('a code from the operator resets a password, however the address is typed', async () => {
  const { email } = await newMember(server);
  const { output } = await runCommand(['code', ` ${email.toUpperCase()}`], env);
  await new ApiClient(server).post('/api/sessions/reset', {
    email,
    code: output.match(/: (\d{6})/)[1],
    password: 'another sample',
  });
  for (const [typed, message] of [
    [newEmail(), /No account has/],
    ['07911', /country code/],
  ])
    expect(await runCommand(['code', typed], env)).toEqual({
      code: 1,
      output: expect.stringMatching(message),
    });
});

test('agents are listed, and one who is removed is a nameless member', async () => {
  const email = newEmail();
  await mustRun(['agent', 'add', email], { ...env, AGENT_PASSWORD: PASSWORD });
  const agent = await signIn(server, email);
  expect((await runCommand(['agent', 'list'], env)).output).toBe(`${email}\n`);
  await mustRun(['agent', 'remove', email], env);
  expect((await agent.send('GET', '/api/agent/reports')).status).toBe(401);
  expect((await signIn(server, email)).session.user).toMatchObject({
    role: 'member',
    displayName: '',
  });
  expect((await runCommand(['agent', 'remove', email], env)).output).toMatch(
    /is not an agent/,
  );
});

test('the map file is served in ranges, with its credit', async () => {
  const { mapFile } = await new ApiClient(server).get('/api/installation');
  expect(mapFile).toMatchObject({ maxZoom: 15, attribution: 'Sample streets' });
  const part = await fetch(server.url + mapFile.url, {
    headers: { Range: 'bytes=0-6' },
  });
  expect([part.status, await part.text()]).toEqual([206, 'PMTiles']);
});

test.each([
  [
    'no file',
    () => ({ MAP_FILE: join(temporaryFolder(), 'none') }),
    /MAP_FILE.*no such file/,
  ],
  [
    'an empty file',
    () => ({ MAP_FILE: fileOf('') }),
    /MAP_FILE cannot be read/,
  ],
  [
    'a web page',
    () => ({ MAP_FILE: fileOf('<html>'.repeat(50)) }),
    /MAP_FILE cannot be read/,
  ],
  [
    'half a download',
    () => ({ MAP_FILE: fileOf(streetMap().subarray(0, -9)) }),
    /cut short/,
  ],
  [
    'raster tiles',
    () => ({ MAP_FILE: fileOf(streetMap({ tileType: 2 })) }),
    /not vector tiles/,
  ],
  [
    'an older basemap',
    () => ({ MAP_FILE: fileOf(streetMap({ kindField: 'pmap:kind' })) }),
    /version 4/,
  ],
  [
    'mail with no sender',
    () => ({ SMTP_URL: 'smtp://127.0.0.1:1' }),
    /MAIL_FROM must be set/,
  ],
  [
    'a gateway with no secret',
    () => ({ SMS_WEBHOOK_URL: 'http://127.0.0.1:1' }),
    /SMS_WEBHOOK_SECRET must be set/,
  ],
  [
    'a link that is a script',
    () => ({ TERMS_URL: 'javascript:alert(1)' }),
    /TERMS_URL must be/,
  ],
])('%s stops the start with a message', async (_, settings, message) => {
  const { code, output } = await runCommand(['start'], {
    ...(await newInstallation()),
    ...settings(),
  });
  expect([code, output]).toEqual([1, expect.stringMatching(message)]);
  expect(output).not.toMatch(/\n +at /);
});
