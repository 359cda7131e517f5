import { uuid } from '@nearlend/rules/checks';
import { category, price, priceUnit } from '@nearlend/rules/fields';
import { AREA } from '../../feed/dto/feed.dto.js';
import {
  answerOf,
  arrayOf,
  count,
  described,
  orNull,
  pageAnswerOf,
  string,
  time,
} from '../../http/answers.js';

export const AlertAnswer = answerOf('Alert', 'A search that the caller keeps', {
  id: uuid,
  q: described(string, 'Empty for any item'),
  ...AREA,
  category: orNull(category),
  maxPrice: orNull(price),
  priceUnit: orNull(priceUnit),
  createdAt: time,
});

export const AlertPageAnswer = pageAnswerOf(AlertAnswer);

export const WantedAnswer = answerOf('Wanted', 'Most wanted first', {
  items: arrayOf(
    answerOf('WantedThing', 'A thing from the search vocabulary', {
      thing: described(string, 'Such as "tile cutter"'),
      inWords: described(string, 'Such as "a tile cutter"'),
      people: count,
    }),
  ),
});
