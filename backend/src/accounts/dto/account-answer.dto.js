import { Destination } from '@nearlend/rules/vocabulary';
import {
  answerOf,
  boolean,
  choiceOf,
  described,
  orNull,
  string,
} from '../../http/answers.js';
import { ProfileAnswer } from '../../users/dto/user-answer.dto.js';

export const SessionAnswer = answerOf('Session', 'A sign-in, with its tokens', {
  sessionToken: described(string, 'The bearer token for calls and sockets'),
  refreshToken: described(string, 'Gets the next pair of tokens'),
  user: ProfileAnswer,
});

export const CodeSentAnswer = answerOf('CodeSent', 'The code is on its way', {
  destination: described(choiceOf(Destination), '`log` is the server’s own'),
});

export const AccountAnswer = answerOf(
  'Account',
  'How the member signs in, and is reached',
  {
    email: orNull(string),
    phone: orNull(string),
    hasPassword: boolean,
    emailVerified: boolean,
    mailsNotices: described(
      boolean,
      'Whether unseen notices that need action go to a verified address',
    ),
  },
);
