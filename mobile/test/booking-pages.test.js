const BORROWED = { id: 'borrowed', party: 'borrower' };
const LENT = { id: 'lent', party: 'lender' };

const page = (items, nextCursor = null) => ({ data: { items, nextCursor } });

let readBookings;
beforeEach(() => {
  jest.resetModules();
  ({ readBookings } = require('../src/api/booking-pages'));
});

const readBoth = (send) =>
  Promise.all(
    ['borrowing', 'lending'].map((side) => readBookings(side, '', send)),
  );
const sidesAsked = (send) => send.mock.calls.map(([{ params }]) => params.side);

test('sides that load together share one call', async () => {
  const send = jest.fn(async () => page([LENT, BORROWED]));
  expect(await readBoth(send)).toEqual([page([BORROWED]), page([LENT])]);
  expect(sidesAsked(send)).toEqual([undefined]);
});

test('a side that loads alone never takes an earlier answer', async () => {
  const send = jest.fn(async () => page([]));
  await readBoth(send);
  await readBookings('lending', '', send);
  expect(sidesAsked(send)).toEqual([undefined, 'lending']);
});

test('with more bookings than one page holds, each side pages by itself', async () => {
  const own = { borrowing: page([BORROWED]), lending: page([LENT], 'own') };
  const send = jest.fn(
    async ({ params }) => own[params.side] ?? page([LENT], 'shared'),
  );
  expect(await readBoth(send)).toEqual([own.borrowing, own.lending]);
  send.mockClear();
  await readBoth(send);
  expect(sidesAsked(send)).toEqual(['borrowing', 'lending']);
});

test('a failure of the shared call reaches both sides', async () => {
  const failed = { error: { code: 'no_answer' } };
  expect(await readBoth(async () => failed)).toEqual([failed, failed]);
});
