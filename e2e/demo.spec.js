import { ServerProcess } from '../testing/server-process.js';
import { expect, test } from './support/fixtures.js';

test('only the demo signs in with one tap, and it has something to show', async ({
  open,
  server,
}) => {
  const real = await open(server);
  await real.sees('Forgot your password?');
  await expect
    .poll(() => real.line.delivered('GET /api/installation'))
    .not.toEqual([]);
  await real.seesNo(/^Try as/);

  const demo = await new ServerProcess({}, { args: ['demo'] }).start();
  try {
    const app = await open(demo);
    await app.tap('Try as the lender');
    await app.role('tab', 'Bookings, 1 to answer').waitFor();
    await app.goTo('My items');
    await app.sees('3 people near you want a tile cutter');
    await app.choose('On loan');
    await app.sees(/^Out until/);
    await app.page.close();
  } finally {
    await demo.stop();
  }
});
