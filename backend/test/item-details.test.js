import {
  act,
  idempotencyKey,
  itemFields,
  LONDON,
  publish,
  rental,
} from '../../testing/factories.js';
import { readAs } from './support/booking-steps.js';
import { startWithCast } from './support/cast.js';

let server, agent, pair, lender, borrower, neighbour;
beforeAll(async () => {
  ({ server, agent, pair, lender, borrower, neighbour } =
    await startWithCast());
});

const DETAILS = {
  condition: 'good',
  worth: 25_000,
  pickupNote: 'Side gate, by the magnolia',
};
const NONE = { condition: null, worth: null, pickupNote: '' };

test('details are optional, and can be given and taken back', async () => {
  const item = await publish(lender);
  const path = `/api/items/${item.id}`;
  expect(item).toMatchObject(NONE);
  expect(await lender.patch(path, DETAILS)).toMatchObject(DETAILS);
  expect(await neighbour.get(path)).toMatchObject({
    condition: 'good',
    worth: null,
    pickupNote: null,
  });
  expect(await lender.patch(path, NONE)).toMatchObject(NONE);
});

test('the pickup note goes where the exact pin goes, and no search finds it', async () => {
  const { item, booking } = await rental(pair, 'requested', { item: DETAILS });
  const knows = async (member) =>
    [
      await member.get(`/api/items/${item.id}`),
      await member.get('/api/bookings'),
    ].map((answer) => JSON.stringify(answer).includes('magnolia'));

  expect(await knows(borrower)).toEqual([false, false]);
  await act(lender, booking, 'approve');
  expect(await knows(borrower)).toEqual([true, true]);
  expect((await readAs(borrower, booking)).meetup.pickupNote).toBe(
    DETAILS.pickupNote,
  );
  expect(await knows(neighbour)).toEqual([false, false]);
  expect(await knows(agent)).toEqual([false, false]);
  await act(lender, booking, 'cancel');
  expect(await knows(borrower)).toEqual([false, false]);
  const search = { ...LONDON, q: 'magnolia', sort: 'best' };
  expect(await neighbour.getAll('/api/items', search)).toEqual([]);
});

test('on a claim an agent sees the value as it was at the request, and as it is now', async () => {
  const { item, booking } = await rental(pair, 'active', { item: DETAILS });
  await lender.patch(`/api/items/${item.id}`, {
    worth: 90_000,
    condition: 'new',
  });
  const { id } = await lender.post(`/api/bookings/${booking.id}/claims`, {
    type: 'damaged',
    description: 'Bent',
  });
  expect(await agent.get(`/api/claims/${id}`)).toMatchObject({
    condition: 'good',
    worth: 25_000,
    presentWorth: 90_000,
  });
  expect(await borrower.get(`/api/claims/${id}`)).toMatchObject({
    worth: null,
    presentWorth: null,
  });
});

test('a publish with every detail is a repeat of itself, even once its answer is forgotten', async () => {
  const fields = await itemFields(lender, {
    ...DETAILS,
    handoverDays: [7, 6],
    timeZone: 'UTC',
  });
  const key = idempotencyKey();
  const { id } = await lender.post('/api/items', fields, key);
  await server.db.rememberedWrite.deleteMany();
  expect((await lender.post('/api/items', fields, key)).id).toBe(id);
});
