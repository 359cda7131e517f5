import { uuid } from '@nearlend/rules/checks';
import { ESCALATE_BEFORE_DUE } from '@nearlend/rules/claims';
import { spanInWords } from '@nearlend/rules/counting';
import {
  CLAIM_FIELDS,
  ITEM_FIELDS,
  OUTCOME_FIELDS,
  REPLY_FIELDS,
  SEVERITY_FIELDS,
} from '@nearlend/rules/fields';
import { LIMITS } from '@nearlend/rules/limits';
import {
  BookingAnswer,
  ClaimOutlineAnswer,
} from '../../bookings/dto/booking-answer.dto.js';
import {
  answerOf,
  arrayOf,
  described,
  orNull,
  pageAnswerOf,
  string,
  textOf,
  time,
} from '../../http/answers.js';
import { condition } from '../../items/dto/item-answer.dto.js';
import { signedPhotoUrl } from '../../media/dto/media-answer.dto.js';

const ReplyAnswer = answerOf('ClaimReply', 'An agent’s word to both parties', {
  id: uuid,
  agentId: uuid,
  body: textOf(REPLY_FIELDS.body),
  at: time,
});

const QueuedClaimAnswer = answerOf(
  'QueuedClaim',
  'A claim, without its booking',
  {
    ...ClaimOutlineAnswer.fields,
    bookingId: uuid,
    title: described(string, 'The booking’s title'),
    description: textOf(CLAIM_FIELDS.description),
    photoUrls: arrayOf(signedPhotoUrl, { maxItems: LIMITS.claimPhotos }),
    severity: orNull(
      SEVERITY_FIELDS.severity,
      'Null until an agent sets it, and counted as medium meanwhile',
    ),
    replies: described(arrayOf(ReplyAnswer), 'Oldest first'),
    resolution: orNull(textOf(OUTCOME_FIELDS.resolution)),
    filedAt: time,
    dueBy: described(time, 'When the first answer is due'),
    answeredAt: orNull(time, 'The first reply, or else the outcome'),
    escalatedAt: orNull(
      time,
      `It was still unanswered ${spanInWords(ESCALATE_BEFORE_DUE)} before it was due`,
    ),
    closedAt: orNull(time),
  },
);

export const QueuedClaimPageAnswer = pageAnswerOf(QueuedClaimAnswer);

export const ClaimAnswer = answerOf('Claim', 'The claim, with its booking', {
  ...QueuedClaimAnswer.fields,
  booking: BookingAnswer,
  condition: described(condition, 'The item’s, when it was requested'),
  worth: described(
    ITEM_FIELDS.worth,
    'For agents: the item’s replacement value when it was requested, in cents',
  ),
  presentWorth: described(
    ITEM_FIELDS.worth,
    'For agents: the same as the lender gives it now',
  ),
});
