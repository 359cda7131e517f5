import { randomUUID } from 'node:crypto';
import { Role } from '@nearlend/rules/vocabulary';
import { payoutAccountFor } from '../payments/payout-setup.service.js';

/** Lenders who own sample items. They have no way to sign in. */
export async function insertSampleLenders(
  tx,
  ids,
  { firstNumber = 1, createdAt },
) {
  const users = ids.map((id, index) => ({
    id,
    authId: randomUUID(),
    displayName: `Sample lender ${firstNumber + index}`,
    role: Role.MEMBER,
    createdAt,
    ...payoutAccountFor(id),
  }));
  await tx.account.createMany({
    data: users.map(({ authId }) => ({ id: authId })),
  });
  await tx.user.createMany({ data: users });
}
