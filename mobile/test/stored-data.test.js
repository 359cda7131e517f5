import { boundedCache } from '../src/store/offline-cache';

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
