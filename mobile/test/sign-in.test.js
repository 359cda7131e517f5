import { REFUSALS } from '@nearlend/rules/refusals';
import { accountCalls } from '../src/api/accounts';
import { itemCalls } from '../src/api/items';
import { listingCalls } from '../src/api/listings';
import { createStore } from '../src/store';
import { connectionChanged } from '../src/store/connection';
import { serve, SESSION } from './support/fake-server';

jest.useFakeTimers({ advanceTimers: true });

const IDS = ['a', 'b', 'c', 'd', 'e'];
const forFreshToken = ({ headers }) =>
  headers.Authorization === 'Bearer second'
    ? { id: 'item' }
    : REFUSALS.NOT_SIGNED_IN;

async function readFiveWithExpiredToken(refresh) {
  const store = createStore();
  const calls = serve({
    'POST /sessions': SESSION,
    'POST /sessions/refresh': refresh,
    ...Object.fromEntries(IDS.map((id) => [`GET /items/${id}`, forFreshToken])),
  });
  await store.dispatch(accountCalls.endpoints.signIn.initiate({}));
  const results = await Promise.all(
    IDS.map((id) => store.dispatch(itemCalls.endpoints.item.initiate(id))),
  );
  return {
    loaded: results.filter(({ data }) => data).length,
    refreshes: calls.filter(({ route }) => route.endsWith('refresh')).length,
    signedIn: Boolean(store.getState().session.user),
  };
}

test('five calls that meet an expired token share one refresh', async () => {
  expect(
    await readFiveWithExpiredToken({ ...SESSION, sessionToken: 'second' }),
  ).toEqual({ loaded: 5, refreshes: 1, signedIn: true });
});

test('a refused refresh signs out', async () => {
  expect(await readFiveWithExpiredToken(REFUSALS.NOT_SIGNED_IN)).toEqual({
    loaded: 0,
    refreshes: 1,
    signedIn: false,
  });
});

test('a refresh that cannot get through signs nobody out', async () => {
  expect(
    await readFiveWithExpiredToken(() =>
      Promise.reject(new Error('Network Error')),
    ),
  ).toMatchObject({ loaded: 0, signedIn: true });
});

test('offline, no write is sent', async () => {
  const [store, calls] = [createStore(), serve({})];
  store.dispatch(connectionChanged(false));
  const { error } = await store.dispatch(
    listingCalls.endpoints.deleteItem.initiate('a'),
  );
  expect([error.message, calls]).toEqual(['Reconnect to continue', []]);
});
