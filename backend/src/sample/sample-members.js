import { randomUUID } from 'node:crypto';
import { Role } from '@nearlend/rules/vocabulary';
import { insertLater } from '../database/sql.js';
import { payoutAccountFor } from '../payments/payout-setup.service.js';

/** Lenders who own sample items. They have no way to sign in. */
export function insertSampleLenders(tx, ids, { firstNumber = 1, createdAt }) {
  const users = ids.map((id, index) => ({
    id,
    authId: randomUUID(),
    displayName: `Sample lender ${firstNumber + index}`,
    role: Role.MEMBER,
    createdAt,
    ...payoutAccountFor(id),
  }));
  insertLater(
    tx,
    'accounts',
    users.map(({ authId }) => ({ id: authId })),
  );
  insertLater(tx, 'users', users);
}
