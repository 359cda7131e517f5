import { uuid } from '@nearlend/rules/checks';
import {
  amount,
  answerOf,
  arrayOf,
  currency,
  described,
  pageAnswerOf,
  string,
} from '../../http/answers.js';
import { cardUrl } from '../../media/dto/media-answer.dto.js';

const TOTALS = {
  paid: described(amount, 'Cents that have been paid out'),
  upcoming: described(
    amount,
    'Cents still to come: the share of approved rentals that have not completed, and payouts on their way',
  ),
};

const MonthAnswer = answerOf('MonthEarnings', 'One month’s earnings', {
  month: described(string, 'As yyyy-MM, in each item’s time zone'),
  ...TOTALS,
});

export const EarningsAnswer = pageAnswerOf(
  answerOf('ItemEarnings', 'One item’s earnings, even if it is deleted', {
    id: uuid,
    title: string,
    cardUrl,
    ...TOTALS,
  }),
  {
    ...TOTALS,
    currency,
    months: described(arrayOf(MonthAnswer), 'Latest first'),
  },
);
