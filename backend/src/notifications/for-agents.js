import { Role } from '@nearlend/rules/vocabulary';

/** The notice for each agent. Those who are a party to the booking cannot act on it, so they are left out. */
export async function forAgents(tx, booking, notice) {
  const agents = await tx.user.findMany({
    where: {
      role: Role.AGENT,
      id: { notIn: [booking.borrowerId, booking.lenderId] },
    },
    select: { id: true },
  });
  return agents.map(({ id }) => ({
    ...notice,
    bookingId: booking.id,
    userId: id,
  }));
}
