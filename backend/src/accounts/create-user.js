import { REFUSALS } from '@nearlend/rules/refusals';
import { Role } from '@nearlend/rules/vocabulary';
import { Refusal } from '../common/refusal.js';
import { isUniqueViolation } from '../database/failures.js';
import { insertUser } from './accounts.queries.js';
import { hashPassword } from './passwords.js';

export function refuseTakenEmail(error) {
  if (!isUniqueViolation(error)) throw error;
  throw new Refusal(REFUSALS.EMAIL_TAKEN, {
    fields: { email: REFUSALS.EMAIL_TAKEN.message },
  });
}

/** An account and its user in one write. `profile` holds further user fields. */
export const createUser = (database, account, now, profile) =>
  insertUser(
    database,
    { role: Role.MEMBER, createdAt: now, ...profile },
    account,
  );

export async function createUserWithPassword(
  database,
  { id, email, password },
  now,
  profile,
) {
  const account = { id, email, passwordHash: await hashPassword(password) };
  return createUser(database, account, now, profile).catch(refuseTakenEmail);
}
