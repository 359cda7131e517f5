import { REFUSALS } from '@nearlend/rules/refusals';
import { Platform } from 'react-native';
import { USER } from './support/fake-server';
import { phone } from './support/photo-modules';
import { launch, newPhone } from './support/relaunch';

jest.useFakeTimers();
beforeEach(newPhone);

// Android's browser is another app, so its promise settles at once. On iOS it lies over ours until it closes.
jest.mock('expo-web-browser', () => {
  const browser = {
    openBrowserAsync: jest.fn(async () =>
      require('react-native').Platform.OS === 'android'
        ? { type: 'opened' }
        : new Promise((resolve) => (browser.close = resolve)),
    ),
    dismissBrowser: jest.fn(async () => browser.close({ type: 'dismiss' })),
  };
  return browser;
});

const PAYOUT_PAGE = 'http://computer.test:4000/payouts/token';
const IT_WORKED = 'Payouts are set up. You can publish now.';
const ITEM = {
  id: 'tent',
  ownerId: USER.id,
  title: 'Sample tent',
  price: 1250,
  priceUnit: 'day',
  status: 'active',
};

async function tapPublish(routes) {
  const app = await launch(routes);
  await app.openUpload();
  phone.choice = [{ name: 'IMG_1.HEIC', width: 3000, height: 4000 }];
  await app.press(/from the gallery/);
  await app.type('Title', 'Sample tent');
  await app.type('Price', '12,50');
  await app.press('Publish');
  return app;
}

test('a zone that the server does not know is left out', async () => {
  const unknown = { ...REFUSALS.INVALID_INPUT, fields: { timeZone: 'No.' } };
  const app = await tapPublish({
    'POST /items': ({ data }) => (JSON.parse(data).timeZone ? unknown : ITEM),
  });
  app.sees(/^Published/);
  expect(app.bodiesOf('POST /items')).toMatchObject([
    { timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone },
    { category: 'outdoor', price: 1250, lat: USER.homeLat },
  ]);
});

describe('payout setup', () => {
  let payoutsEnabled;

  async function askForPayouts() {
    payoutsEnabled = false;
    const app = await tapPublish({
      'GET /me': () => ({ ...USER, payoutsEnabled }),
      'POST /me/payout-link': { url: PAYOUT_PAGE },
      'POST /items': () => (payoutsEnabled ? ITEM : REFUSALS.PAYOUTS_REQUIRED),
    });
    return { app, browser: require('expo-web-browser') };
  }

  function comeBack(browser) {
    if (Platform.OS === 'ios') return browser.close({ type: 'cancel' });
    const listeners = require('react-native')
      .AppState.addEventListener.mock.calls.filter(
        ([event]) => event === 'change',
      )
      .map(([, listener]) => listener);
    for (const state of ['background', 'active'])
      for (const listener of listeners) listener(state);
  }

  test('is confirmed on return only once it has worked, with no socket, and Publish then goes through', async () => {
    const { app, browser } = await askForPayouts();
    await app.press('Set up payouts');
    expect(browser.openBrowserAsync).toHaveBeenCalledWith(PAYOUT_PAGE);
    await app.settle(() => comeBack(browser));
    app.sees(REFUSALS.PAYOUTS_REQUIRED.message);

    await app.press('Publish');
    await app.press('Set up payouts');
    payoutsEnabled = true;
    await app.settle(() => comeBack(browser));
    app.sees(IT_WORKED);
    app.seesNo(REFUSALS.PAYOUTS_REQUIRED.message);
    await app.press('Publish');
    app.sees(/^Published/);
  });

  test('says when there is no browser, and closes the one on iOS when the server tells of success', async () => {
    const { app, browser } = await askForPayouts();
    browser.openBrowserAsync.mockRejectedValueOnce(new Error('No browser'));
    await app.press('Set up payouts');
    app.sees(/needs a web browser/);

    await app.press('Publish');
    await app.press('Set up payouts');
    payoutsEnabled = true;
    const { api } = require('../src/api');
    await app.settle(() =>
      require('../src/store').store.dispatch(api.util.invalidateTags(['Me'])),
    );
    expect(browser.dismissBrowser).toHaveBeenCalledTimes(
      Platform.OS === 'ios' ? 1 : 0,
    );
    app.sees(IT_WORKED);
  });
});
