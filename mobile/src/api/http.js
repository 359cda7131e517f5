import { REFUSALS } from '@nearlend/rules/refusals';
import axios from 'axios';
import { learnServerTime } from '../utils/server-time';
import { SERVER_URL } from './server-address';
import { readTokens, writeTokens } from './token-storage';

export const TIMEOUT_MS = 15_000;
const PROBE_TIMEOUT_MS = 5000;

export const NO_ANSWER = 'no_answer';
export const TIMED_OUT = {
  code: NO_ANSWER,
  message: 'The server took too long to answer. Try again.',
};
export const UNREACHABLE = {
  code: NO_ANSWER,
  untilOnline: true,
  message: 'Nearlend cannot be reached. Check your connection and try again.',
};

export const http = axios.create({
  baseURL: `${SERVER_URL}/api`,
  timeout: TIMEOUT_MS,
});

/** Every failed call rejects with `{ code, message }`, plus whatever else the server said. */
function failureOf({ response, code }) {
  if (response?.data?.code) return response.data;
  return code === 'ECONNABORTED' || code === 'ETIMEDOUT'
    ? TIMED_OUT
    : UNREACHABLE;
}

export const isSignedOut = (failure) =>
  failure.code === REFUSALS.NOT_SIGNED_IN.code;

async function send(config, token) {
  try {
    const headers = {
      ...config.headers,
      ...(token && { Authorization: `Bearer ${token}` }),
    };
    const sentAt = Date.now();
    const response = await http.request({ ...config, headers });
    learnServerTime(response.headers?.['server-time'], sentAt);
    return response.data;
  } catch (error) {
    throw failureOf(error);
  }
}

let refreshing = null;

async function refresh({ refreshToken }) {
  const fresh = await send({
    method: 'POST',
    url: '/sessions/refresh',
    data: { refreshToken },
  });
  // A sign-out meanwhile must not be undone.
  if ((await readTokens())?.refreshToken === refreshToken)
    await writeTokens(fresh);
  return fresh.sessionToken;
}

/** A token to use in place of one that was refused. Calls that expire together share one refresh. */
export async function tokenAfter(refused) {
  const tokens = await readTokens();
  if (!tokens) throw REFUSALS.NOT_SIGNED_IN;
  if (tokens.sessionToken !== refused) return tokens.sessionToken;
  refreshing ??= refresh(tokens).finally(() => (refreshing = null));
  return refreshing;
}

/** `hasLeft()` keeps one member's call from going out with the next member's token. */
export async function call(config, hasLeft) {
  function sendWith(token) {
    if (hasLeft()) throw REFUSALS.NOT_SIGNED_IN;
    return send(config, token);
  }
  const token = (await readTokens())?.sessionToken;
  try {
    return await sendWith(token);
  } catch (failure) {
    if (!isSignedOut(failure) || hasLeft()) throw failure;
    return sendWith(await tokenAfter(token));
  }
}

/** A server whose disk is full still serves reads, and says why it refuses a write. */
export const serverAnswers = () =>
  send({ url: '/health', timeout: PROBE_TIMEOUT_MS }).then(
    (health) => health.status === 'ok',
    ({ code }) => code === REFUSALS.DISK_FULL.code,
  );

export const mediaUri = (path) => SERVER_URL + path;
