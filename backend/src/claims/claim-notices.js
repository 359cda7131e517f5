import { Role } from '@nearlend/rules/vocabulary';

const about = (claim) => ({ claimId: claim.id, bookingId: claim.bookingId });

export const forParties = (claim, body, actorId) =>
  [claim.booking.borrowerId, claim.booking.lenderId].map((userId) => ({
    ...about(claim),
    userId,
    body,
    seen: userId === actorId,
  }));

/** Agents who are a party to the booking cannot act on it, so they are left out. */
export async function forAgents(tx, claim, body) {
  const { borrowerId, lenderId } = claim.booking;
  const agents = await tx.user.findMany({
    where: { role: Role.AGENT, id: { notIn: [borrowerId, lenderId] } },
    select: { id: true },
  });
  return agents.map(({ id }) => ({ ...about(claim), userId: id, body }));
}
