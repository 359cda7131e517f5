import {
  CLAIM_WINDOW,
  HANDOVER_OPENS_BEFORE,
  NO_SHOW_OPENS_AFTER,
  NOT_BACK_AFTER,
  REVIEW_WINDOW,
  WAIT_AFTER_DENIAL,
} from './booking-facts.js';
import { spanInWords } from './counting.js';
import { LIMITS } from './limits.js';

const TABLE = {
  invalid_input: [400, 'Some of this is not right. Check it and try again.'],
  unknown_photo: [
    400,
    'A photo is not one of your uploads, or is no longer stored. Add it again.',
  ],

  not_signed_in: [401, 'Sign in to continue.'],
  wrong_password: [401, 'The email address or password is wrong.'],
  wrong_code: [401, 'That code is wrong or has expired.'],

  card_declined: [402, 'The card was declined.'],

  not_yours: [403, 'Only the owner can change this item.'],
  wrong_party: [403, 'Only the other person in this booking can do that.'],
  agents_only: [403, 'This is for lender services only.'],
  own_claim: [403, 'Another agent must handle a claim about your own booking.'],
  own_dispute: [
    403,
    'Another agent must settle a dispute about your own booking.',
  ],
  own_report: [403, 'Another agent must handle this, since it concerns you.'],
  suspended: [403, 'This account is suspended.'],
  link_expired: [403, 'This link has expired.'],

  not_found: [404, 'That could not be found.'],
  item_deleted: [404, 'The lender has removed this item.'],
  item_unlisted: [404, 'This item is not available.'],
  nothing_to_recall: [
    404,
    'No call with this Idempotency-Key has taken effect.',
  ],

  email_taken: [409, 'An account with this email address already exists.'],
  not_set_up: [409, 'This server is not set up to send that code.'],
  no_email: [409, 'This account has no email address.'],
  oneself: [409, 'That is your own account, or something of yours.'],
  too_many_blocks: [409, `You can block at most ${LIMITS.blocks} members.`],
  too_many_reports: [
    409,
    `You have ${LIMITS.openReports} reports waiting. Lender services will get to them.`,
  ],
  already_done: [409, 'That has been done already.'],
  agent_stays: [
    409,
    'An agent cannot be suspended. The operator must remove them as an agent first.',
  ],
  denied_recently: [
    409,
    `The lender has denied your request for these dates. Choose others, or ask again ${spanInWords(WAIT_AFTER_DENIAL)} after the denial.`,
  ],
  still_booked: [
    409,
    'You have a request or a booking that has not ended. You can delete your account once it has.',
  ],
  still_claimed: [
    409,
    'A claim about one of your bookings is open. You can delete your account once it is decided.',
  ],
  still_claimable: [
    409,
    `A claim can be filed until ${spanInWords(CLAIM_WINDOW)} after your last rental ended. You can delete your account after that.`,
  ],
  still_owed: [
    409,
    'A refund or payout of yours is still on its way. You can delete your account once it has moved.',
  ],
  key_reused: [
    409,
    'This Idempotency-Key was already used with a different request.',
  ],
  payouts_required: [409, 'Set up payouts before you publish an item.'],
  too_many_items: [
    409,
    `You have ${LIMITS.memberItems} items, which is the most that a member can have. Delete one first.`,
  ],
  too_many_saved: [
    409,
    `You have saved ${LIMITS.savedItems} items, which is the limit. Remove one first.`,
  ],
  too_many_alerts: [
    409,
    `You have ${LIMITS.alerts} alerts, which is the limit. Delete one first.`,
  ],
  item_has_bookings: [
    409,
    'This item has bookings under way. Pause it instead, or delete it once they have ended.',
  ],
  block_over_booking: [
    409,
    'A booking already holds some of the days that you blocked.',
  ],
  item_paused: [409, 'This item is not taking requests right now.'],
  item_not_back: [
    409,
    'This item is not back from its last rental yet, so it takes no requests.',
  ],
  own_item: [409, 'You cannot request your own item.'],
  dates_unavailable: [409, 'Dates unavailable'],
  wrong_weekday: [409, 'This item is not handed over on that day of the week.'],
  price_changed: [
    409,
    'The price has changed. Nothing was charged. Check the new total.',
  ],
  too_many_unanswered: [
    409,
    `You have ${LIMITS.unansweredRequests} requests waiting for an answer. Cancel one first.`,
  ],
  wrong_status: [
    409,
    'This booking has moved on, so that is no longer possible.',
  ],
  approval_pending: [
    409,
    'The approval is waiting for the payment provider. It goes through by itself.',
  ],
  refund_changed: [
    409,
    'The refund has changed. Check the new amount before you cancel.',
  ],
  already_started: [409, 'The rental has started, so it cannot be cancelled.'],
  cancel_after_handover: [
    409,
    'You have confirmed the handover, so you cannot cancel.',
  ],
  handover_too_early: [
    409,
    `Handover can be confirmed from ${spanInWords(HANDOVER_OPENS_BEFORE)} before the start.`,
  ],
  already_confirmed: [409, 'You have confirmed. Waiting for the other person.'],
  no_show_too_early: [
    409,
    `A no-show can be reported from ${spanInWords(NO_SHOW_OPENS_AFTER)} after the start.`,
  ],
  dispute_closed: [409, 'This dispute has already been settled.'],
  return_too_early: [
    409,
    'The return can be confirmed once the rental has ended, or the borrower offers the item back.',
  ],
  chat_read_only: [409, 'This booking has ended, so its chat is read-only.'],
  claim_before_handover: [409, 'A claim needs a rental that was handed over.'],
  claim_too_late: [
    409,
    `Claims close ${spanInWords(CLAIM_WINDOW)} after the end of the rental.`,
  ],
  claim_too_early: [
    409,
    `An item can be reported as not returned ${spanInWords(NOT_BACK_AFTER)} after the end.`,
  ],
  claim_after_return: [409, 'The return has been confirmed.'],
  claim_already_open: [409, 'You already have an open claim of this type.'],
  claim_closed: [409, 'This claim already has an outcome.'],
  review_too_early: [409, 'Reviews open once the booking is completed.'],
  review_too_late: [
    409,
    `Reviews close ${spanInWords(REVIEW_WINDOW)} after completion.`,
  ],
  review_not_returned: [
    409,
    'The item was not returned, so you cannot review this booking.',
  ],
  already_reviewed: [409, 'You have already reviewed this booking.'],
  unused_photos_full: [
    409,
    `You have ${LIMITS.unusedPhotoBytes / 2 ** 30} GB of photos that nothing uses, which is the limit. Publish your drafts, or wait: unused photos are deleted after ${spanInWords(LIMITS.unusedPhotoLifetime)}.`,
  ],
  photos_full: [
    409,
    `Your photos take up ${LIMITS.memberPhotoBytes / 2 ** 30} GB, which is the limit for one member.`,
  ],

  too_large: [413, 'This request is too large.'],
  photo_too_large: [
    413,
    `A photo can be at most ${LIMITS.photoBytes / 2 ** 20} MB and ${LIMITS.photoPixels / 1e6} megapixels.`,
  ],
  photo_format: [415, 'Use a JPEG, PNG, WebP or AVIF photo.'],
  photo_heic: [
    415,
    'HEIC photos cannot be read here. Convert it to JPEG first.',
  ],
  photo_damaged: [415, 'This photo is damaged or incomplete.'],
  too_fast: [429, 'Too many tries. Wait a little, then try again.'],
  too_many_uploads: [
    429,
    `You have ${LIMITS.uploadsAtOnce} uploads under way. Let some finish, then try again.`,
  ],
  too_many_sockets: [
    429,
    `Nearlend is open in ${LIMITS.socketsAtOnce} places with your account. Close some of them.`,
  ],

  server_fault: [500, 'Something went wrong on our side. Try again.'],
  unavailable: [503, 'Nearlend is briefly unavailable. Try again in a moment.'],
  disk_full: [
    503,
    'The server is out of storage space, so this cannot be saved right now. Try again later.',
  ],
  payments_unavailable: [
    503,
    'The payment provider is not answering. Try again in a moment.',
  ],
  photos_unavailable: [
    503,
    'Photos cannot be stored or read right now. Try again in a moment.',
  ],
};

/** Every way that the server says no, as `{ code, status, message }`. */
export const REFUSALS = Object.fromEntries(
  Object.entries(TABLE).map(([code, [status, message]]) => [
    code.toUpperCase(),
    { code, status, message },
  ]),
);
