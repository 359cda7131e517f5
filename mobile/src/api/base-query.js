import { REFUSALS } from '@nearlend/rules/refusals';
import { addListener } from '@reduxjs/toolkit';
import { newId } from '../utils/ids';
import {
  connectionDoubted,
  RECONNECT_TO_CONTINUE,
  serverAnswered,
  sessionExpired,
  writeLeftInDoubt,
} from './events';
import {
  call,
  isSignedOut,
  NO_ANSWER,
  serverAnswers,
  UNREACHABLE,
} from './http';

const OFFLINE = { ...UNREACHABLE, message: RECONNECT_TO_CONTINUE };
const NO_EFFECT = {
  code: NO_ANSWER,
  message: 'The connection failed, and this did not go through. Try again.',
};
const IN_DOUBT = {
  code: NO_ANSWER,
  message:
    'No answer came, so this may or may not have gone through. It is safe to try again.',
};

const memberOf = ({ getState }) => getState().session.user?.id;
const isUnanswered = ({ error }) => error?.code === NO_ANSWER;

/** Calls as whoever is signed in now. Once they have left, nothing more is sent or heard for them. */
function callerFor(store) {
  const member = memberOf(store);
  const hasLeft = () => Boolean(member) && memberOf(store) !== member;
  return async (config) => {
    const result = await call(
      { ...config, signal: store.signal },
      hasLeft,
    ).then(
      (data) => ({ data }),
      (error) => ({ error }),
    );
    if (hasLeft()) return { error: REFUSALS.NOT_SIGNED_IN };
    if (isUnanswered(result) && !store.signal?.aborted)
      store.dispatch(connectionDoubted());
    if (result.error && isSignedOut(result.error))
      store.dispatch(sessionExpired());
    return result;
  };
}

/** One try at a call. It gives `{ data }` or `{ error }`, and tells the store what a failure means. */
export async function baseQuery(config, store) {
  if (config.method && !store.getState().connection.online)
    return { error: OFFLINE };
  return callerFor(store)(config);
}

export const untilServerAnswers = ({ dispatch }) =>
  new Promise((resolve) => {
    function effect(action, listener) {
      listener.unsubscribe();
      resolve();
    }
    dispatch(addListener({ actionCreator: serverAnswered, effect }));
    dispatch(connectionDoubted());
  });

const withHeaders = (config, headers) => ({
  ...config,
  headers: { ...headers, ...config.headers },
});

/**
 * Asks what became of a write, however long the line stays down. The write is
 * not sent again: by then the member may have given up on it.
 */
async function recall(write, send, store) {
  await untilServerAnswers(store);
  const result = await send(withHeaders(write, { 'Idempotency-Recall': '1' }));
  if (result.error?.code === REFUSALS.NOTHING_TO_RECALL.code)
    return { error: NO_EFFECT };
  if (!isUnanswered(result)) return result;
  if (!(await serverAnswers())) return recall(write, send, store);
  store.dispatch(writeLeftInDoubt());
  return { error: IN_DOUBT };
}

/** Like `baseQuery`, but a write whose answer is lost still ends with that answer, and has one effect. */
export async function settledQuery(config, store) {
  if (!config.method) return baseQuery(config, store);
  const write = withHeaders(config, { 'Idempotency-Key': newId() });
  const send = callerFor(store);
  // The server keeps no answer that holds tokens, so a sign-in can only be repeated.
  const canRecall = Boolean(memberOf(store));

  let result = await baseQuery(write, store);
  if (result.error === OFFLINE) return result;
  if (result.error === UNREACHABLE) result = await send(write);
  return isUnanswered(result) && canRecall && !store.signal.aborted
    ? recall(write, send, store)
    : result;
}
