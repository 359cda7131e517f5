import { resolve } from 'node:path';
import askPassword from '@inquirer/password';
import { contactIn, SIGN_UP_FIELDS } from '@nearlend/rules/account-fields';
import { spanInWords } from '@nearlend/rules/counting';
import { LIMITS } from '@nearlend/rules/limits';
import { carriesServiceName } from '@nearlend/rules/moderation';
import { Role } from '@nearlend/rules/vocabulary';
import {
  deleteSessionsOf,
  findAccount,
  findAgentAccounts,
} from '../accounts/accounts.queries.js';
import { storeNewCode } from '../accounts/code-store.js';
import { createUserWithPassword } from '../accounts/create-user.js';
import { restoreBackup, verifyBackup } from '../backup/restore-backup.js';
import { writeBackup } from '../backup/write-backup.js';
import { unhurried } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { OperatorError } from '../common/operator-error.js';
import { Refusal } from '../common/refusal.js';
import { Settings } from '../common/settings.js';
import { isConnectionFailure } from '../database/failures.js';
import { connectDatabase, prepareDatabase } from '../database/open-database.js';
import { openPhotoStore } from '../media/photo-store.js';
import { updateUser } from '../users/users.queries.js';
import { keepDataPrivate } from './private-data.js';

const settings = new Settings(process.env);
const clock = new Clock();

function explained(error) {
  if (error instanceof Refusal) return new OperatorError(error.message);
  if (!isConnectionFailure(error)) return error;
  return new OperatorError(
    `The command was cut off before it finished (${error.message.trim()}). Run it again.`,
  );
}

async function withData(work) {
  await keepDataPrivate(settings.dataDir);
  const database = await connectDatabase(settings, { mayJoin: true });
  try {
    return await work(database, await openPhotoStore(settings));
  } catch (error) {
    throw explained(error);
  } finally {
    await database.close();
  }
}

/** `work(database, signer)` gets a database that is up to date. */
const withMembers = (work) =>
  withData(async (database) =>
    work(database, await prepareDatabase(database, settings)),
  );

function checked(field, input, check = SIGN_UP_FIELDS[field]) {
  const { value, error } = check(input);
  if (error) throw new OperatorError(`Bad ${field}. ${error}`);
  return value;
}

export async function addAgent(address) {
  const email = checked('email', address);
  const given = process.env.AGENT_PASSWORD;
  if (given === undefined && !process.stdin.isTTY)
    throw new OperatorError('Set AGENT_PASSWORD, or run this in a terminal.');
  const password = checked(
    'password',
    given ?? (await askPassword({ message: `Password for ${email}` })),
  );
  await withMembers((database) =>
    createUserWithPassword(database, { email, password }, clock.now(), {
      role: Role.AGENT,
      displayName: 'Lender services',
    }),
  );
  console.log(`${email} is now an agent.`);
}

export async function listAgents() {
  const agents = await withMembers(findAgentAccounts);
  for (const { email, phone } of agents) console.log(email ?? phone);
  if (agents.length === 0) console.error('There are no agents.');
}

export async function removeAgent(address) {
  const email = checked('email', address);
  await withMembers(async (database) => {
    const { user } = (await findAccount(database, { email })) ?? {};
    if (user?.role !== Role.AGENT)
      throw new OperatorError(`${email} is not an agent.`);
    await database.transaction(async (tx) => {
      updateUser(tx, user.id, {
        role: Role.MEMBER,
        ...(carriesServiceName(user.displayName) && { displayName: '' }),
      });
      await deleteSessionsOf(tx, user.id, 0);
    });
  });
  console.log(`${email} is signed out, and is now an ordinary member.`);
}

export async function giveCode(typed) {
  const contact = checked('email or phone', typed, contactIn());
  const address = contact.email ?? contact.phone;
  const code = await withMembers(async (database, signer) => {
    if (!(await findAccount(database, contact)))
      throw new OperatorError(`No account has ${address}.`);
    return database.transaction(async (tx) =>
      storeNewCode(tx, signer, clock, address),
    );
  });
  console.log(`One-time code for ${address}: ${code}`);
  console.log(
    `It opens their account for ${spanInWords(LIMITS.codeLifetime)}, under "I have a code" on the Welcome screen.`,
  );
}

export async function seedItems(count) {
  const { seed } = await import('../sample/seed.js');
  const onProgress = (done) =>
    done % 100_000 === 0 && console.log(`${done} of ${count}…`);
  await withData(async (database, store) => {
    await prepareDatabase(database, settings);
    await unhurried(() =>
      seed(database, store, { count, now: clock.now(), onProgress }),
    );
  });
  console.log(`Added ${count} sample items.`);
}

export async function backUp(file) {
  // Through `exit`, which removes what is unfinished.
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => process.exit(1));
  const { photos, missing } = await withData((database, store) =>
    writeBackup(database, store, {
      file: resolve(file),
      dataDir: settings.dataDir,
      now: clock.now(),
    }),
  );
  if (missing.length > 0) {
    throw new OperatorError(
      `Wrote ${file}, but the photo store lacks ${missing.length} files, such as ${missing[0]}. Check DATA_DIR and S3_*.`,
    );
  }
  console.log(`Wrote the database and ${photos} photos to ${file}.`);
}

export async function restore(file) {
  const manifest = await verifyBackup(file, settings);
  await withData((database, store) =>
    unhurried(() => restoreBackup(database, store, file, manifest)),
  );
  console.log(
    `Restored the backup of ${manifest.createdAt}. Restart any server that is running on this database.`,
  );
}
