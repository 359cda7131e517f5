import { REFUSALS } from '@nearlend/rules/refusals';
import { accountCalls } from '../src/api/accounts';
import { signOut } from '../src/services/session/sign-out';
import { createStore } from '../src/store';
import { serve, SESSION, USER } from './support/fake-server';

jest.useFakeTimers({ advanceTimers: true });

// As on an Android phone whose keystore no longer has the key.
jest.mock('expo-secure-store', () => {
  const fail = () =>
    Promise.reject(new Error("Could not decrypt the value for key 'tokens'"));
  return { getItemAsync: fail, setItemAsync: fail, deleteItemAsync: fail };
});

test('a keychain that fails means signed out, and the member can still sign in and out', async () => {
  const { dispatch, getState } = createStore();
  const { me, signIn } = accountCalls.endpoints;
  const readMe = () => dispatch(me.initiate(undefined, { forceRefetch: true }));
  serve({
    'POST /sessions': SESSION,
    'GET /me': ({ headers }) =>
      headers.Authorization ? USER : REFUSALS.NOT_SIGNED_IN,
  });
  expect((await readMe()).error.code).toBe('not_signed_in');

  await dispatch(signIn.initiate({}));
  expect((await readMe()).data).toEqual(USER);
  await dispatch(signOut());
  expect(getState().session.user).toBeNull();
});
