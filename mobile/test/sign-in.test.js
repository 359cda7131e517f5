import { REFUSALS } from '@nearlend/rules/refusals';
import { baseQuery, post } from '../src/api';
import { accountCalls } from '../src/api/accounts';
import { sessionExpired } from '../src/api/events';
import { itemCalls } from '../src/api/items';
import { listingCalls } from '../src/api/listings';
import { createStore } from '../src/store';
import { connectionChanged } from '../src/store/connection';
import { serve, SESSION, USER } from './support/fake-server';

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

test('an upload that outlasts its sign-in is not sent again as the next member', async () => {
  const store = createStore();
  const signIn = () =>
    store.dispatch(accountCalls.endpoints.signIn.initiate({}));
  const sessions = [
    SESSION,
    { ...SESSION, sessionToken: 'second', user: { ...USER, id: 'next' } },
  ];
  const calls = serve({
    'POST /sessions': () => sessions.shift(),
    async 'POST /media'() {
      if (sessions.length === 0) return { url: '/media/new.jpg' };
      store.dispatch(sessionExpired());
      await signIn();
      return REFUSALS.NOT_SIGNED_IN;
    },
  });
  await signIn();
  await baseQuery(post('/media'), store);
  expect(calls.filter(({ route }) => route === 'POST /media')).toHaveLength(1);
  expect(store.getState().session.user.id).toBe('next');
});
