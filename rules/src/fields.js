import {
  instant,
  integer,
  line,
  listOf,
  nullable,
  number,
  oneOf,
  optional,
  prose,
  record,
  refine,
  text,
  uuid,
} from './checks.js';
import { LIMITS } from './limits.js';
import { END_BEFORE_START } from './periods.js';
import {
  Category,
  ClaimSeverity,
  ClaimStatus,
  ClaimType,
  PriceUnit,
  Wear,
} from './vocabulary.js';

export const latitude = number(-90, 90, 'Give a latitude from -90 to 90.');
export const longitude = number(
  -180,
  180,
  'Give a longitude from -180 to 180.',
);
export const category = oneOf('a category', Category);
export const priceUnit = oneOf('a unit', PriceUnit);
export const price = integer(
  1,
  LIMITS.priceMax,
  `Give a price in whole cents, from 1 to ${LIMITS.priceMax}.`,
);
export const cents = integer(
  0,
  Number.MAX_SAFE_INTEGER,
  'Give an amount in whole cents.',
);
export const searchText = text('a search', { max: LIMITS.searchText });

const photoUrl = text('a photo URL', { min: 1, max: 500 });

const period = refine(record({ start: instant, end: instant }), (value) =>
  value.end > value.start ? { value } : { error: END_BEFORE_START },
);

const periods = listOf(period, {
  max: LIMITS.blockedPeriods,
  error: `Give a list of at most ${LIMITS.blockedPeriods} periods.`,
});

const weekdays = refine(
  listOf(integer(1, 7, 'Give weekdays from 1 for Monday to 7 for Sunday.'), {
    min: 1,
    max: 7,
    error: 'Choose 1 to 7 days of the week.',
  }),
  (days) => ({ value: [...new Set(days)].sort() }),
);

const NOT_A_ZONE = {
  error: 'Give a time zone by its name, such as Europe/London.',
};
const timeZone = refine(text('a time zone', { min: 1, max: 64 }), (value) => {
  // Only some engines take a bare offset, and it knows nothing of clock changes.
  if (/^[+-]/.test(value)) return NOT_A_ZONE;
  try {
    new Intl.DateTimeFormat('en', { timeZone: value });
    return { value };
  } catch {
    return NOT_A_ZONE;
  }
});

export const PROFILE_FIELDS = {
  displayName: line('your name', { min: 1, max: LIMITS.displayName }),
  photoUrl: nullable(photoUrl),
  homeLat: nullable(latitude),
  homeLng: nullable(longitude),
};

export const AWAY_FIELDS = { awayPeriods: periods };

export const ITEM_FIELDS = {
  photoUrls: listOf(photoUrl, {
    min: 1,
    max: LIMITS.itemPhotos,
    error: `Add 1 to ${LIMITS.itemPhotos} photos.`,
  }),
  title: line('a title', { min: LIMITS.titleMin, max: LIMITS.titleMax }),
  category,
  price,
  priceUnit,
  lat: latitude,
  lng: longitude,
  description: optional(prose('a description', { max: LIMITS.description })),
  meetupPref: optional(line('a meetup time', { max: LIMITS.meetupPref })),
  blockedPeriods: optional(periods),
  timeZone: optional(nullable(timeZone)),
  handoverDays: optional(nullable(weekdays)),
  condition: optional(nullable(oneOf('a condition', Wear))),
  worth: optional(
    nullable(
      integer(
        1,
        LIMITS.worthMax,
        `Give a value in whole cents, from 1 to ${LIMITS.worthMax}.`,
      ),
    ),
  ),
  pickupNote: optional(prose('a pickup note', { max: LIMITS.pickupNote })),
};

export const REQUEST_FIELDS = {
  itemId: uuid,
  start: instant,
  end: instant,
  message: optional(prose('a message', { max: LIMITS.requestMessage })),
  paymentMethod: text('a payment method', { min: 1, max: 200 }),
  expectedTotal: optional(cents),
};

export const MESSAGE_FIELDS = {
  chatId: uuid,
  clientId: text('a client id', { min: 1, max: 100 }),
  body: optional(prose('a message', { max: LIMITS.chatMessage })),
  mediaUrl: optional(nullable(photoUrl)),
};

export const REVIEW_FIELDS = {
  stars: integer(1, LIMITS.stars, `Choose 1 to ${LIMITS.stars} stars.`),
  comment: optional(prose('a comment', { max: LIMITS.reviewComment })),
};

const claimText = (label) => prose(label, { min: 1, max: LIMITS.claimText });

export const CLAIM_FIELDS = {
  type: oneOf('what went wrong', ClaimType),
  description: claimText('a description'),
  photoUrls: optional(
    listOf(photoUrl, {
      max: LIMITS.claimPhotos,
      error: `Add at most ${LIMITS.claimPhotos} photos.`,
    }),
  ),
};

export const SEVERITY_FIELDS = { severity: oneOf('a severity', ClaimSeverity) };
export const REPLY_FIELDS = { body: claimText('a reply') };
export const OUTCOME_FIELDS = {
  status: oneOf('an outcome', [ClaimStatus.RESOLVED, ClaimStatus.REJECTED]),
  resolution: claimText('the reason for the outcome'),
};
