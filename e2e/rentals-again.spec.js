import { DAY } from '@nearlend/rules/time';
import { act, rental } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';

test('a denial carries a note to the borrower', async ({
  open,
  lender,
  borrower,
}) => {
  const { booking } = await rental({ lender, borrower }, 'requested');
  const lending = await open(lender, `/bookings/${booking.id}`);
  await lending.tap('Deny');
  await lending.field(/^Note to the borrower/).fill('I need it that week.');
  await lending.tap('Yes, deny');
  await (
    await open(borrower, `/bookings/${booking.id}`)
  ).sees('I need it that week.');
});

test('a rental is extended, returned early, and rented again for as long', async ({
  open,
  lender,
  borrower,
}) => {
  const { booking } = await rental({ lender, borrower }, 'active');
  const app = await open(borrower, `/bookings/${booking.id}`);
  async function sendRequest(button, subtotal) {
    await app.tap(button);
    await app.sees(subtotal);
    await app.fillRequest();
    await app.tap(/^Send request/);
    await app.sees('The lender has until');
    return (await borrower.get('/api/bookings')).items[0];
  }
  const extension = await sendRequest('Extend', 'Subtotal: 1 day');
  expect(extension).toMatchObject({
    start: booking.end,
    status: 'requested',
  });
  await act(borrower, extension, 'cancel');

  await app.page.goto(`/bookings/${booking.id}`);
  await app.tap('Return early');
  await app.sees('There is no refund.');
  await app.tap('Yes, offer it back');
  await app.sees('Offered back early by you');
  const lending = await open(lender, `/bookings/${booking.id}`);
  await lending.sees('The borrower has offered it back early.');
  await lending.tap('Confirm return');
  await lending.tap('Yes, it is back');
  await lending.sees('Return confirmed by you');
  await lending.sees('Subtotal: 3 days');

  const again = await sendRequest('Rent again', 'Subtotal: 3 days');
  expect(Date.parse(again.end) - Date.parse(again.start)).toBe(3 * DAY);
});
