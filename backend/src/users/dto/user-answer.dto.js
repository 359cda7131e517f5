import { uuid } from '@nearlend/rules/checks';
import { PROFILE_FIELDS, REVIEW_FIELDS } from '@nearlend/rules/fields';
import { Role } from '@nearlend/rules/vocabulary';
import {
  answerOf,
  arrayOf,
  boolean,
  choiceOf,
  count,
  described,
  orNull,
  pageAnswerOf,
  PeriodAnswer,
  string,
  textOf,
  time,
} from '../../http/answers.js';
import { photoUrl } from '../../media/dto/media-answer.dto.js';

export const RATING = {
  ratingAvg: orNull(
    { ...REVIEW_FIELDS.stars.schema, type: 'number' },
    'In stars. Null with no reviews',
  ),
  ratingCount: count,
};

export const MemberAnswer = answerOf(
  'Member',
  'All that one member may know of another',
  {
    id: uuid,
    displayName: textOf(PROFILE_FIELDS.displayName),
    photoUrl: orNull(photoUrl),
    ...RATING,
    createdAt: time,
  },
);

export const MemberPageAnswer = pageAnswerOf(MemberAnswer);

export const BlockAnswer = answerOf(
  'Block',
  'Whether you have blocked a member',
  { id: uuid, blocked: boolean },
);

export const ProfileAnswer = answerOf(
  'Profile',
  'The signed-in member. A new one has an empty name',
  {
    ...MemberAnswer.fields,
    authId: described(uuid, 'The account that they sign in with'),
    homeLat: PROFILE_FIELDS.homeLat,
    homeLng: PROFILE_FIELDS.homeLng,
    payoutAccountId: orNull(string, 'Their id at the payment provider'),
    payoutsEnabled: described(boolean, 'Publishing needs it'),
    awayPeriods: described(
      arrayOf(PeriodAnswer),
      'No new rental of their items can overlap one. Merged and in order',
    ),
    role: choiceOf(Role),
  },
);
