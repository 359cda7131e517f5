import { unhurried } from '../common/caller.js';
import { OperatorError } from '../common/operator-error.js';
import { randomToken, Signer } from '../common/secrets.js';
import { Database } from './database.js';
import { openEmbedded } from './embedded.js';
import { migrate } from './migrations.js';
import { startEngine } from './start-engine.js';

/** Connects without touching the schema. With `mayJoin`, a running server's embedded database is shared. */
export async function connectDatabase(settings, { mayJoin = false } = {}) {
  if (settings.demo) return startEngine();
  if (!settings.databaseUrl) return openEmbedded(settings.dataDir, { mayJoin });

  const database = new Database(
    { connectionString: settings.databaseUrl },
    { embedded: false },
  );
  try {
    await database.pool.query('SELECT 1');
    return database;
  } catch (error) {
    await database.close();
    throw new OperatorError(
      `The database at DATABASE_URL cannot be opened: ${error.message || error.code}`,
    );
  }
}

export function refuseOtherCurrency(stored, settings) {
  if (stored !== settings.currency) {
    throw new OperatorError(
      `CURRENCY is ${settings.currency}, but this data is in ${stored}. Set CURRENCY=${stored}.`,
    );
  }
}

/** Migrates, and gives the signer whose secret every server on this database shares. */
export async function prepareDatabase(database, settings) {
  await unhurried(() => database.withConnection(migrate));
  const { installation } = database.client;
  await installation.createMany({
    data: [
      { name: 'currency', value: settings.currency },
      { name: 'signing_secret', value: randomToken() },
    ],
    skipDuplicates: true,
  });
  const stored = Object.fromEntries(
    (await installation.findMany()).map(({ name, value }) => [name, value]),
  );
  refuseOtherCurrency(stored.currency, settings);
  return new Signer(stored.signing_secret);
}
