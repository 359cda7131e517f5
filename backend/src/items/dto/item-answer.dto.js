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
import { BookingStatus, ItemStatus, Wear } from '@nearlend/rules/vocabulary';
import {
  answerOf,
  arrayOf,
  boolean,
  choiceOf,
  described,
  orAbsent,
  orNull,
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
  saved: described(boolean, 'Whether the caller has saved it'),
};

const LenderCardAnswer = answerOf(
  'LenderCard',
  'An item in its lender’s list, at its public point',
  { ...CARD, ...POINT },
);

export const LenderCardPageAnswer = pageAnswerOf(LenderCardAnswer);

export const SavedPageAnswer = pageAnswerOf(
  answerOf('SavedItem', 'A saved item, even once it is paused or deleted', {
    ...CARD,
    status: choiceOf(ItemStatus),
    savedAt: time,
  }),
);

export const SavedAnswer = answerOf('Saved', 'How the item now stands', {
  id: uuid,
  saved: boolean,
});

const HoldAnswer = answerOf('ItemBooking', 'A booking, as its item lists it', {
  id: uuid,
  status: choiceOf(BookingStatus),
  ...PeriodAnswer.fields,
  notBackYet: boolean,
});

export const ItemStatusesAnswer = answerOf(
  'ItemStatuses',
  'How each item now stands. A deleted one stays deleted',
  {
    items: arrayOf(
      answerOf('ItemStatus', 'An item’s status', {
        id: uuid,
        status: choiceOf(ItemStatus),
      }),
    ),
  },
);

export const condition = orNull(choiceOf(Wear));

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
    pickupNote: orNull(
      textOf(ITEM_FIELDS.pickupNote),
      'Null without `exactPin`',
    ),
    condition,
    worth: described(
      ITEM_FIELDS.worth,
      'What a replacement would cost, in cents. Null for all but the owner',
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
    handoverDays: described(
      ITEM_FIELDS.handoverDays,
      'The weekdays on which a rental may start and end in `timeZone`, with Monday as 1. Null allows any',
    ),
    bookings: orAbsent(
      arrayOf(HoldAnswer),
      'For the owner only: those that hold their dates, earliest first',
    ),
    blockedPeriods: orAbsent(
      arrayOf(PeriodAnswer, { maxItems: LIMITS.blockedPeriods }),
      'For the owner only',
    ),
    unavailablePeriods: described(
      arrayOf(PeriodAnswer),
      'Blocked, away and booked periods, merged and in order',
    ),
    createdAt: time,
  },
);

export const ItemPageAnswer = pageAnswerOf(ItemAnswer);
