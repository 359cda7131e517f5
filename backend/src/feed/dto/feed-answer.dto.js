import { latitude, longitude, price } from '@nearlend/rules/fields';
import { LIMITS } from '@nearlend/rules/limits';
import { Match } from '@nearlend/rules/search';
import {
  answerOf,
  arrayOf,
  choiceOf,
  described,
  orNull,
  pageAnswerOf,
  string,
} from '../../http/answers.js';
import { CARD } from '../../items/dto/item-answer.dto.js';

const CardAnswer = answerOf('Card', 'An item in the feed or a search', {
  ...CARD,
  distanceKm: described(
    { type: 'number', minimum: 0, maximum: LIMITS.radiusMaxKm },
    'To the item’s public point',
  ),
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
