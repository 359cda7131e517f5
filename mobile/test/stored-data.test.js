import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistStore } from 'redux-persist';
import { readDraft } from '../src/services/listing/draft';
import { createStore } from '../src/store';
import { boundedCache } from '../src/store/offline-cache';
import { photoByKey } from '../src/store/photos';
import FIRST_RELEASE from './fixtures/0.1.0-device.json';

jest.useFakeTimers({ advanceTimers: true });

test('a draft stored by the first release still opens', async () => {
  await AsyncStorage.multiSet(Object.entries(FIRST_RELEASE));
  const store = createStore();
  await new Promise((resolve) => persistStore(store, null, resolve));

  const { drafts, photos, session } = store.getState();
  const draft = drafts.byName[`${session.user.id}/new`];
  expect(
    readDraft(draft, {
      defaultPin: { lat: 1, lng: 2 },
      parsePrice: (text) => ({ value: text * 100 }),
    }),
  ).toEqual({
    fields: {
      title: 'Sample tent',
      category: 'outdoor',
      price: 1800,
      priceUnit: 'day',
      description: 'Sleeps four.',
      meetupPref: '',
      lat: 1,
      lng: 2,
    },
    problems: {},
  });
  expect(draft.photoKeys.map((key) => photoByKey(photos, key))).toMatchObject([
    { state: 'uploaded', url: expect.stringMatching(/^\/media/) },
  ]);
});

test('the offline cache keeps the newest answers and first pages only', () => {
  const pages = Array(50).fill({ items: [] });
  const queries = {
    ...Object.fromEntries(
      Array.from({ length: 100 }, (_, at) => [
        `item${at}`,
        { endpointName: 'item', data: {}, fulfilledTimeStamp: at },
      ]),
    ),
    feed: {
      endpointName: 'feed',
      status: 'rejected',
      error: {},
      data: { pages, pageParams: pages },
      fulfilledTimeStamp: 0,
    },
    claim: { endpointName: 'claim', data: {}, fulfilledTimeStamp: 0 },
  };
  const { feed, ...rest } = boundedCache(queries);
  expect([feed.status, feed.error, feed.data.pages.length]).toEqual([
    'fulfilled',
    undefined,
    3,
  ]);
  expect(Object.keys(rest)).toEqual(
    Array.from({ length: 30 }, (_, index) => `item${99 - index}`),
  );
});
