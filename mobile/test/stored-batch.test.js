import STORED from './fixtures/0.2.0-device-with-batch.json';
import { launch, phoneWith, stored } from './support/relaunch';

jest.useFakeTimers();

test('the batch and the saved items stored by 0.2.0 open whole', async () => {
  phoneWith(STORED.rows);
  const app = await launch({
    'GET /me': stored(STORED.rows, 'session', 'user'),
    'GET /me/saved-items': () => new Promise(() => {}),
  });
  await app.press('My items');
  await app.press('List several');
  for (const typed of ['Sample drill', '5', 'Sample tent', '7'])
    expect(app.screen.queryAllByDisplayValue(typed)).toHaveLength(1);
  await app.settle(() =>
    require('../src/services/navigator').navigator.navigate('Saved'),
  );
  app.sees('Sample harp');
});
