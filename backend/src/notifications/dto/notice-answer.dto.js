import { uuid } from '@nearlend/rules/checks';
import { AgentQueue } from '@nearlend/rules/vocabulary';
import {
  answerOf,
  boolean,
  choiceOf,
  count,
  described,
  orNull,
  pageAnswerOf,
  string,
  time,
} from '../../http/answers.js';

const NoticeAnswer = answerOf('Notice', 'The same over HTTP and the socket', {
  id: uuid,
  body: described(string, 'Fit to show a person'),
  bookingId: orNull(uuid),
  claimId: orNull(uuid),
  itemId: orNull(uuid, 'The item that an alert has found'),
  queue: orNull(choiceOf(AgentQueue), 'The agents’ queue that it is about'),
  seen: boolean,
  createdAt: time,
});

export const NoticePageAnswer = pageAnswerOf(NoticeAnswer, {
  unseen: described(count, 'Among all of the caller’s notices'),
});
