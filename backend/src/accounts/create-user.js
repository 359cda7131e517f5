import { REFUSALS } from '@nearlend/rules/refusals';
import { Role } from '@nearlend/rules/vocabulary';
import { Refusal } from '../common/refusal.js';
import { isUniqueViolation } from '../database/failures.js';
import { hashPassword } from './passwords.js';

/** An account and its user in one write. `profile` holds further user fields. */
export const createUser = (client, account, now, profile = {}) =>
  client.user.create({
    data: {
      role: Role.MEMBER,
      createdAt: now,
      ...profile,
      account: { create: account },
    },
  });

export async function createUserWithPassword(
  database,
  { id, email, password },
  now,
  profile,
) {
  const account = { id, email, passwordHash: await hashPassword(password) };
  try {
    return await database.transaction((tx) =>
      createUser(tx, account, now, profile),
    );
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    throw new Refusal(REFUSALS.EMAIL_TAKEN, {
      fields: { email: REFUSALS.EMAIL_TAKEN.message },
    });
  }
}
