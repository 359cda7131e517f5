import { DAY } from '@nearlend/rules/time';
import {
  act,
  LONDON,
  newLender,
  period,
  publish,
  request,
  requestFields,
  signIn,
} from '../../testing/factories.js';
import { startWithCast } from './support/cast.js';
import { refused } from './support/test-server.js';

let server, borrower, lender, holiday;
beforeAll(async () => {
  ({ server, borrower } = await startWithCast());
  holiday = period(server, 10 * DAY, 14 * DAY);
});
beforeEach(async () => {
  lender = await newLender(server);
});

const goAway = (awayPeriods) => lender.patch('/api/me', { awayPeriods });
const tryRequest = (item, startsIn) =>
  borrower.send(
    'POST',
    '/api/bookings',
    requestFields(server, item, { startsIn, length: 2 * DAY }),
  );

/** All that another member can learn of an item's dates. */
async function seenByOthers(item) {
  const isFound = async (query) =>
    (await borrower.getAll('/api/items', { ...LONDON, ...query })).some(
      ({ id }) => id === item.id,
    );
  const shown = await borrower.get(`/api/items/${item.id}`);
  const { status, body } = await tryRequest(item, 9 * DAY);
  return {
    fields: [Object.keys(shown), Object.keys(shown.owner)],
    unavailable: shown.unavailablePeriods,
    inFeed: await isFound(),
    freeDuring: await isFound(period(server, 23 * DAY, 2 * DAY)),
    freeAfter: await isFound(period(server, 24 * DAY, DAY)),
    request: { status, body },
  };
}

test('to others, a holiday is exactly blocked days on every item, later ones too', async () => {
  const before = await publish(lender);
  await goAway([holiday]);
  const blocked = await seenByOthers(
    await publish(await newLender(server), { blockedPeriods: [holiday] }),
  );
  expect(blocked).toMatchObject({
    unavailable: [holiday],
    inFeed: true,
    freeDuring: false,
    freeAfter: true,
    request: refused(409, 'dates_unavailable'),
  });
  for (const item of [before, await publish(lender)])
    expect(await seenByOthers(item)).toEqual(blocked);
  expect((await tryRequest(before, 8 * DAY)).status).toBe(201);
});

test('it is the account’s and no item’s, and coming home frees the dates', async () => {
  const item = await publish(lender);
  const halves = [17, 10].map((days) => period(server, days * DAY, 7 * DAY));
  expect((await goAway(halves)).awayPeriods).toEqual([holiday]);
  await lender.patch('/api/me', { displayName: 'Sample lender' });
  const { session } = await signIn(server, lender.email);
  expect(session.user.awayPeriods).toEqual([holiday]);
  expect(await lender.get(`/api/items/${item.id}`)).toMatchObject({
    blockedPeriods: [],
    unavailablePeriods: [holiday],
  });
  await goAway([]);
  expect((await tryRequest(item, 12 * DAY)).status).toBe(201);
});

test('an earlier request stands, and can still be approved', async () => {
  const booking = await request(borrower, await publish(lender), {
    startsIn: 11 * DAY,
  });
  await goAway([holiday]);
  expect((await act(lender, booking, 'approve')).status).toBe('approved');
});

test('a bad period is refused by name, and changes nothing', async () => {
  await goAway([holiday]);
  for (const awayPeriods of [
    [{ start: holiday.end, end: holiday.start }],
    [period(server, 400 * DAY, DAY)],
    Array(401).fill(holiday),
    holiday,
  ])
    expect(
      await lender.send('PATCH', '/api/me', { awayPeriods }),
    ).toMatchObject({
      status: 400,
      body: { fields: { awayPeriods: expect.any(String) } },
    });
  expect((await lender.get('/api/me')).awayPeriods).toEqual([holiday]);
});
