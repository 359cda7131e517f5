import { setImmediate as nextTurn } from 'node:timers/promises';
import fc from 'fast-check';
import { FairLane } from '../src/media/fair-lane.js';

const MEMBERS = ['a', 'b', 'c', 'd'];

test('a lane runs every job within its width, and a newcomer waits for at most one job of each other member', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 3 }),
      fc.array(fc.tuple(fc.constantFrom(...MEMBERS), fc.boolean()), {
        maxLength: 60,
        size: 'max',
      }),
      async (width, backlog) => {
        const lane = new FairLane(width);
        const started = [];
        let [running, most] = [0, 0];
        const jobs = [...backlog, ['newcomer', false]];
        const outcomes = await Promise.allSettled(
          jobs.map(([member, fails]) =>
            lane.run(member, async () => {
              started.push(member);
              most = Math.max(most, (running += 1));
              await nextTurn();
              running -= 1;
              if (fails) throw new Error('Damaged');
            }),
          ),
        );
        expect(outcomes.map(({ status }) => status === 'rejected')).toEqual(
          jobs.map(([, fails]) => fails),
        );
        expect(most).toBe(Math.min(width, jobs.length));
        expect(started.indexOf('newcomer')).toBeLessThanOrEqual(
          width + MEMBERS.length,
        );
      },
    ),
    { seed: 8 },
  ));
