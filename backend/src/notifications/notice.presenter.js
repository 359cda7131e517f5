import { BOOKING_WORDING } from './booking-wording.js';

// Stored notices name these events, so one that has been released keeps its row.
const WORDING = {
  ...BOOKING_WORDING,
  claim_filed: ({ item }) => `A claim was filed about ${item}.`,
  claim_in_review: ({ item, hours }) =>
    `The claim about ${item} is in review, with an answer due within ${hours} hours of filing.`,
  claim_replied: ({ item }) =>
    `The claim about ${item} has a reply from lender services.`,
  claim_closed: ({ item, status }) => `The claim about ${item} was ${status}.`,
  claim_escalated: ({ item }) =>
    `Escalated: the claim about ${item} has no answer yet.`,
  payment_stuck: ({ item, kind }) =>
    `A payment (${kind}) for ${item} is stuck: the provider keeps failing.`,
  alert_matched: ({ item, more }) =>
    `New nearby for your alert: ${item}${more > 0 ? `, and ${more} more from the same lender` : ''}.`,
  report_filed: ({ kind }) =>
    `A member has reported ${kind === 'item' ? 'an' : 'a'} ${kind}.`,
  report_upheld: () => 'Lender services have acted on your report. Thank you.',
  report_dismissed: ({ reason }) =>
    `Lender services have closed your report with no action: ${reason}`,
  item_removed: ({ item, reason }) =>
    `Lender services removed your item ${item}: ${reason}`,
  review_removed: ({ item, reason }) =>
    `Lender services removed your review of the rental of ${item}: ${reason}`,
  member_suspended: ({ reason }) =>
    `Lender services suspended your account: ${reason}`,
  member_restored: ({ reason }) =>
    `Lender services restored your account: ${reason}`,
  payouts_set_up: () => 'Payouts are set up, in test mode.',
};

function wordsFor({ event, details, userId, actorId, actor }) {
  const acted = actorId === userId;
  const news = WORDING[event]({
    ...details,
    who: acted ? 'You' : actor?.displayName || `The ${details.by}`,
    item: `“${details.title}”`,
    acted,
  });
  return details.mayReview ? `${news} You can leave a review.` : news;
}

export const presentNotice = (notice) => ({
  id: notice.id,
  body: notice.body ?? wordsFor(notice),
  bookingId: notice.bookingId,
  claimId: notice.claimId,
  itemId: notice.itemId,
  queue: notice.queue,
  seen: notice.seen,
  createdAt: notice.createdAt,
});
