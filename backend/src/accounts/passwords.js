import bcrypt from 'bcrypt';
import pLimit from 'p-limit';
import { digest } from '../common/secrets.js';

const COST = 11;

// Hashing shares Node's four worker threads with photos, files and compression.
const inTurn = pLimit(2);

// bcrypt ignores bytes past 72, so it is given a digest. Keyboards differ in how they compose accents.
const condense = (password) => digest(password.normalize('NFKC'));

export const hashPassword = (password) =>
  inTurn(() => bcrypt.hash(condense(password), COST));

/** Takes as long without a stored hash as with one, so that timing reveals no account. */
export async function passwordMatches(password, hash) {
  if (hash) return inTurn(() => bcrypt.compare(condense(password), hash));
  await hashPassword(password);
  return false;
}
