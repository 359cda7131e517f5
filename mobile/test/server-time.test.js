import { HOUR } from '@nearlend/rules/time';
import { learnServerTime, serverNow } from '../src/utils/server-time';

jest.useFakeTimers();

function errorAfterCall({ serverAhead, out, back }) {
  const sentAt = Date.now();
  jest.advanceTimersByTime(out + back);
  learnServerTime(new Date(sentAt + out + serverAhead).toISOString(), sentAt);
  return Math.abs(serverNow() - Date.now() - serverAhead);
}

test.each([2 * HOUR, -2 * HOUR, 0])(
  'with the server %i ms ahead, a quick answer sets the time and slow ones do not spoil it',
  (serverAhead) => {
    for (const [out, back] of [
      [20, 20],
      [9000, 20],
      [20, 9000],
    ])
      expect(errorAfterCall({ serverAhead, out, back })).toBeLessThanOrEqual(
        20,
      );
  },
);
