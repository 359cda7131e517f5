import { uuid } from '@nearlend/rules/checks';
import {
  category,
  ITEM_FIELDS,
  latitude,
  longitude,
  price,
  priceUnit,
} from '@nearlend/rules/fields';
import { LIMITS } from '@nearlend/rules/limits';
import { ItemStatus } from '@nearlend/rules/vocabulary';
import {
  answerOf,
  arrayOf,
  boolean,
  choiceOf,
  described,
  orAbsent,
  pageAnswerOf,
  PeriodAnswer,
  textOf,
  time,
} from '../../http/answers.js';
import {
  cardUrl,
  PhotoAnswer,
  photoUrl,
  placeholder,
} from '../../media/dto/media-answer.dto.js';
import { MemberAnswer, RATING } from '../../users/dto/user-answer.dto.js';

export const POINT = { lat: latitude, lng: longitude };

/** What a booking keeps of its item. */
export const OFFER = {
  title: textOf(ITEM_FIELDS.title),
  price: described(price, 'In cents for each `priceUnit`'),
  priceUnit,
  cardUrl,
};

export const CARD = {
  id: uuid,
  ...OFFER,
  placeholder,
  category,
  ...RATING,
  mine: described(boolean, 'Whether the caller owns it'),
};

const LenderCardAnswer = answerOf(
  'LenderCard',
  'An item in its lender’s list, at its public point',
  { ...CARD, ...POINT },
);

export const LenderCardPageAnswer = pageAnswerOf(LenderCardAnswer);

const PHOTO_COUNT = { minItems: 1, maxItems: LIMITS.itemPhotos };

export const ItemAnswer = answerOf(
  'Item',
  'The item, as the caller may see it',
  {
    ...CARD,
    ownerId: uuid,
    owner: MemberAnswer,
    description: textOf(ITEM_FIELDS.description),
    meetupPref: textOf(ITEM_FIELDS.meetupPref),
    photoUrls: arrayOf(photoUrl, PHOTO_COUNT),
    photos: described(
      arrayOf(PhotoAnswer, PHOTO_COUNT),
      'The cover comes first',
    ),
    ...POINT,
    exactPin: described(
      boolean,
      'True for the owner, and for a borrower whose booking is under way. Others get the public point, the centre of the pin’s grid square',
    ),
    status: choiceOf(ItemStatus),
    notBackYet: described(
      boolean,
      'It is overdue from a rental, and takes no requests',
    ),
    timeZone: described(
      ITEM_FIELDS.timeZone,
      'The IANA zone in which its days are drawn',
    ),
    blockedPeriods: orAbsent(
      arrayOf(PeriodAnswer, { maxItems: LIMITS.blockedPeriods }),
      'For the owner only',
    ),
    unavailablePeriods: described(
      arrayOf(PeriodAnswer),
      'Blocked and booked periods, merged and in order',
    ),
    createdAt: time,
  },
);

export const ItemPageAnswer = pageAnswerOf(ItemAnswer);
