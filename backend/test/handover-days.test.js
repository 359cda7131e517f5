import { periodOfDays } from '@nearlend/rules/days';
import { EVERY_DAY, handoverProblems } from '@nearlend/rules/handover-days';
import { HOUR } from '@nearlend/rules/time';
import fc from 'fast-check';
import {
  act,
  itemFields,
  LONDON,
  newLender,
  newMember,
  publish,
} from '../../testing/factories.js';
import { refused, startServer } from './support/test-server.js';

let server, lender, borrower;
beforeAll(async () => {
  server = await startServer();
  server.clock.moveTo('2090-03-01T00:00:00Z');
  [lender, borrower] = [await newLender(server), await newMember(server)];
});

const WEEKENDS = { handoverDays: [6, 7], timeZone: 'Europe/London' };

const freeOn = async (period, query) =>
  (await borrower.getAll('/api/items', { ...LONDON, ...period, ...query })).map(
    ({ id }) => id,
  );

/** Asks for the period, and gives it up again. */
async function tryRequest(item, period) {
  const answer = await borrower.send('POST', '/api/bookings', {
    itemId: item.id,
    paymentMethod: 'card_ok',
    ...period,
  });
  if (answer.status === 201) await act(borrower, answer.body, 'cancel');
  return answer;
}

// London's clocks go forward on Sunday 26 March 2090.
test.each([
  ['Saturday to Sunday', '25T10:00Z', '26T17:00Z', null],
  ['one weekend to the next', '19T10:00Z', '25T10:00Z', null],
  ['until Sunday’s summer midnight', '25T00:00Z', '26T23:00Z', null],
  ['a minute longer', '25T00:00Z', '26T23:01Z', 'end'],
  ['from late on Friday', '24T23:59Z', '25T10:00Z', 'start'],
  ['from Saturday’s summer midnight', '31T23:00Z', '31T23:59-02:00', null],
])('weekends only: %s', async (_, from, to, wrong) => {
  const item = await publish(lender, WEEKENDS);
  const period = { start: `2090-03-${from}`, end: `2090-03-${to}` };
  expect(await tryRequest(item, period)).toMatchObject(
    wrong
      ? {
          status: 409,
          body: {
            code: 'wrong_weekday',
            fields: { [wrong]: expect.stringContaining('on weekends only') },
          },
        }
      : { status: 201 },
  );
  expect((await freeOn(period)).includes(item.id)).toBe(!wrong);
  expect((await freeOn(period, { q: 'drill' })).includes(item.id)).toBe(!wrong);
});

test('Free on and a request agree with the rule, in any zone and by any of its names', async () => {
  const zones = [
    'europe/LONDON',
    'America/Santiago',
    'Asia/Calcutta',
    'Pacific/Kiritimati',
    'EST',
  ];
  const days = fc.sample(fc.subarray([...EVERY_DAY], { minLength: 2 }), {
    seed: 14,
    numRuns: zones.length,
  });
  const items = [await publish(lender)];
  for (const [at, timeZone] of zones.entries())
    items.push(await publish(lender, { timeZone, handoverDays: days[at] }));

  const outcomes = new Set();
  const starts = fc.integer({ min: 100, max: 1200 });
  const lengths = fc.integer({ min: 1, max: 200 });
  for (const [hours, length] of fc.sample(fc.tuple(starts, lengths), {
    seed: 14,
    numRuns: 12,
  })) {
    const period = {
      start: server.clock.after(hours * HOUR).toISOString(),
      end: server.clock.after((hours + length) * HOUR).toISOString(),
    };
    const found = await freeOn(period);
    for (const item of items) {
      const allowed = !handoverProblems(item, period);
      outcomes.add(allowed);
      expect([
        found.includes(item.id),
        (await tryRequest(item, period)).status,
      ]).toEqual([allowed, allowed ? 201 : 409]);
    }
  }
  expect(outcomes.size).toBe(2);
});

test('the days need a zone, can be lifted, and leave earlier requests be', async () => {
  const noZone = refused(400, 'invalid_input');
  const fields = await itemFields(lender, { handoverDays: [6] });
  expect(await lender.send('POST', '/api/items', fields)).toMatchObject(noZone);

  const item = await publish(lender);
  const path = `/api/items/${item.id}`;
  expect(item.handoverDays).toBeNull();
  const monday = periodOfDays('2090-03-06', '2090-03-06', 'UTC');
  const earlier = await borrower.post('/api/bookings', {
    itemId: item.id,
    paymentMethod: 'card_ok',
    ...monday,
  });
  await lender.patch(path, WEEKENDS);
  expect(await borrower.get(path)).toMatchObject(WEEKENDS);
  expect(await lender.send('PATCH', path, { timeZone: null })).toMatchObject(
    noZone,
  );
  expect((await act(lender, earlier, 'approve')).status).toBe('approved');

  await lender.patch(path, { handoverDays: null });
  const tuesday = periodOfDays('2090-03-07', '2090-03-07', 'UTC');
  expect((await tryRequest(item, tuesday)).status).toBe(201);
});
