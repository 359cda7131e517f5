import { answerOf, described, string } from '../../http/answers.js';
import { ProfileAnswer } from '../../users/dto/user-answer.dto.js';

export const SessionAnswer = answerOf('Session', 'A sign-in, with its tokens', {
  sessionToken: described(string, 'The bearer token for calls and sockets'),
  refreshToken: described(string, 'Gets the next pair of tokens'),
  user: ProfileAnswer,
});
