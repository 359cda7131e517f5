import { newMember } from '../testing/factories.js';
import { expect, test } from './support/fixtures.js';

test('sign-in, profile setup and payout setup each go on after a lost answer', async ({
  open,
  server,
}) => {
  const member = await newMember(server);
  const app = await open(server);
  const lost = [
    'POST /api/sessions',
    'POST /api/me/payout-link',
    'PATCH /api/me',
  ].map((call) => app.line.loseAnswer(call));

  await app.signIn(member.email);
  await app.fill({ 'Display name': 'Sample newcomer' });
  await app.setUpPayouts();
  await app.tap('Continue');
  await app.sees(/^Nearby$/);
  await Promise.all(lost);
  expect(await member.get('/api/me')).toMatchObject({
    displayName: 'Sample newcomer',
    payoutsEnabled: true,
  });
});

test('photos that are picked offline each show their own thumbnail', async ({
  open,
  lender,
}) => {
  const app = await open(lender, '/upload');
  await app.sees('0 of 8');
  void app.line.drop(/^\w+ \/(api|socket\.io)\//, { times: Infinity });
  await app.addPhotos(['tall.jpg', 'clear.png']);
  await app.sees(/^Offline$/);

  const shapeOf = async (number) => {
    const name = new RegExp(`^(Retry photo|Photo) ${number}`);
    const image = app.button(name).locator('img').last();
    await app.imageLoads(image);
    return image.evaluate((each) => each.naturalHeight / each.naturalWidth);
  };
  await expect(app.button(/uploading$/)).toHaveCount(0);
  expect(await shapeOf(1)).toBeGreaterThan(await shapeOf(2));
});
