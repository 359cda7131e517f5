import { statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sumBy from 'lodash/sumBy.js';
import { signIn, upload } from '../../../testing/factories.js';
import { mustRun } from '../../../testing/server-process.js';
import { Settings } from '../../src/common/settings.js';
import { connectDatabase } from '../../src/database/open-database.js';
import { namesOf } from '../../src/media/photo-paths.js';
import {
  afterFile,
  runServer,
  temporaryFolder,
} from '../support/installation.js';

const FIRST_RELEASE = fileURLToPath(
  new URL('fixtures/0.1.0.backup', import.meta.url),
);

test('photos that 0.1.0 stored count at their real size', async () => {
  const env = { DATA_DIR: temporaryFolder() };
  await mustRun(['restore', FIRST_RELEASE], env);
  const server = await runServer(env);
  const lender = await signIn(server, 'lender@example.com');
  await upload(lender);
  await server.stop();

  const database = await connectDatabase(new Settings(env));
  afterFile(() => database.close());
  const photos = await database.client.photo.findMany({
    where: { ownerId: lender.id },
  });
  const sizeOf = (name) => statSync(join(env.DATA_DIR, 'photos', name)).size;
  expect(photos.length).toBeGreaterThan(2);
  expect(photos.map(({ bytes }) => bytes)).toEqual(
    photos.map((photo) => sumBy(namesOf(photo), sizeOf)),
  );
});
