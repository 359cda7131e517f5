export const forParties = (claim, body, actorId) =>
  [claim.booking.borrowerId, claim.booking.lenderId].map((userId) => ({
    claimId: claim.id,
    bookingId: claim.bookingId,
    userId,
    body,
    seen: userId === actorId,
  }));
