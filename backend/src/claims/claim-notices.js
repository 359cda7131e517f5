/** The notice about a claim, for each party to its booking. It is no news to the one who filed it. */
export const forParties = (booking, { event, claimId, details }, filerId) =>
  [booking.borrowerId, booking.lenderId].map((userId) => ({
    userId,
    event,
    claimId,
    bookingId: booking.id,
    details: { title: booking.title, ...details },
    seen: userId === filerId,
  }));
