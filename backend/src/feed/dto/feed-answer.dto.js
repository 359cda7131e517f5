import { latitude, longitude, price, priceUnit } from '@nearlend/rules/fields';
import { LIMITS } from '@nearlend/rules/limits';
import { Match } from '@nearlend/rules/search';
import {
  answerOf,
  arrayOf,
  boolean,
  choiceOf,
  count,
  described,
  orNull,
  pageAnswerOf,
  string,
} from '../../http/answers.js';
import { CARD, POINT } from '../../items/dto/item-answer.dto.js';
import { BOX } from './feed.dto.js';

const NearbyAnswer = answerOf('NearbyCard', 'An item near a point', {
  ...CARD,
  distanceKm: described(
    { type: 'number', minimum: 0, maximum: LIMITS.radiusMaxKm },
    'To the item’s public point',
  ),
});

const CardAnswer = answerOf('Card', 'An item in the feed or a search', {
  ...NearbyAnswer.fields,
  match: described(
    choiceOf(Match),
    'A full match has every word of the search',
  ),
});

export const CardPageAnswer = pageAnswerOf(CardAnswer, {
  correctedQuery: orNull(string, 'The words used, if `q` was misspelt'),
});

export const SuggestionsAnswer = answerOf(
  'SearchSuggestions',
  'Whole searches, the commonest first',
  {
    suggestions: arrayOf(string),
  },
);

const bound = orNull(price, 'In cents');

export const PriceGuideAnswer = answerOf(
  'PriceGuide',
  `The middle half of the prices. Both are null with fewer than ${LIMITS.priceGuideItemsMin} items`,
  { low: bound, high: bound },
);

export const MapStartAnswer = answerOf(
  'MapStart',
  'The public point of one item. Both are null with no items',
  {
    lat: orNull(latitude),
    lng: orNull(longitude),
  },
);

export const SimilarAnswer = answerOf('SimilarItems', 'Nearest first', {
  items: arrayOf(NearbyAnswer),
});

export const MatchCountAnswer = answerOf('MatchCount', 'Of full matches', {
  count: { ...count, maximum: LIMITS.matchesCounted },
  hasMore: described(boolean, 'There are more than were counted'),
});

const PinAnswer = answerOf(
  'Pin',
  'Items at one public point, which has a price, or a cluster at the mean of theirs',
  {
    ...POINT,
    count,
    price: orNull(price, 'The lowest there, in cents'),
    priceUnit: orNull(priceUnit),
  },
);

export const MapAnswer = answerOf(
  'Map',
  'Every match within `bounds` is in one pin',
  {
    bounds: answerOf(
      'Bounds',
      'The box that was asked for, a little widened. It includes its south and west sides',
      BOX,
    ),
    count,
    pins: arrayOf(PinAnswer),
  },
);
