import { HOUR, MINUTE } from '@nearlend/rules/time';
import { rental } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';
import { OFFLINE_READY, shellIsCached } from './support/helpers.js';

test('with the device’s clock 2 h fast a live request can be approved, and stays live offline after a restart', async ({
  open,
  lender,
  borrower,
}) => {
  const { booking } = await rental({ lender, borrower }, 'requested', {
    request: { startsIn: 90 * MINUTE },
  });
  const app = await open(lender, `/bookings/${booking.id}`, {
    ...OFFLINE_READY,
    prepare: (page) => page.clock.setSystemTime(Date.now() + 2 * HOUR),
  });
  await expect(app.button('Approve')).toBeEnabled();

  await Promise.all([app.stored(booking.id), shellIsCached(app.page)]);
  app.line.cut();
  await app.page.reload();
  await app.sees(/^Offline$/);
  await expect(app.button('Approve')).toBeDisabled();
  await app.seesNo('Expired');
});
