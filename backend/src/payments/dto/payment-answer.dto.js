import { uuid } from '@nearlend/rules/checks';
import { MoneyMove } from '@nearlend/rules/vocabulary';
import {
  amount,
  answerOf,
  choiceOf,
  count,
  described,
  orNull,
  pageAnswerOf,
  string,
  time,
} from '../../http/answers.js';

export const PayoutLinkAnswer = answerOf(
  'PayoutLink',
  'A link that expires, and works once',
  {
    url: { ...string, format: 'uri' },
  },
);

export const htmlPage = (description) => ({
  description,
  content: { 'text/html': { schema: string } },
});

export const SPENT_LINK = htmlPage('A page that says the link no longer works');

const StuckPaymentAnswer = answerOf(
  'StuckPayment',
  'A move of money that keeps failing',
  {
    id: uuid,
    bookingId: uuid,
    title: described(string, 'The booking’s title'),
    kind: choiceOf(MoneyMove),
    amount,
    paymentIntentId: orNull(
      string,
      'The payment’s id at the provider, once it has one',
    ),
    failures: count,
    createdAt: time,
    retryAt: described(time, 'The next try'),
  },
);

export const StuckPaymentPageAnswer = pageAnswerOf(StuckPaymentAnswer);
