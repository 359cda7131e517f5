import { uuid } from '@nearlend/rules/checks';
import { REVIEW_FIELDS } from '@nearlend/rules/fields';
import {
  answerOf,
  described,
  orNull,
  pageAnswerOf,
  textOf,
  time,
} from '../../http/answers.js';
import { MemberAnswer } from '../../users/dto/user-answer.dto.js';

export const ReviewAnswer = answerOf(
  'Review',
  'One party’s review of a booking',
  {
    id: uuid,
    bookingId: uuid,
    authorId: uuid,
    author: MemberAnswer,
    targetUserId: described(uuid, 'The other party'),
    itemId: orNull(
      uuid,
      'Null in a lender’s review, which rates only the borrower',
    ),
    stars: REVIEW_FIELDS.stars,
    comment: textOf(REVIEW_FIELDS.comment),
    createdAt: time,
  },
);

export const ReviewPageAnswer = pageAnswerOf(ReviewAnswer);
