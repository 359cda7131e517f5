import { io } from 'socket.io-client';
import { isSignedOut, TIMED_OUT, TIMEOUT_MS, tokenAfter } from '../api/http';
import { SERVER_URL } from '../api/server-address';
import { connectionDoubted, sessionExpired } from '../store/events';
import { readTokens } from './token-storage';

const RETRY_MS = 5000;

let tokenInUse;

/** The app's one socket. Socket.IO reconnects it with backoff, and reads the token afresh each time. */
export const socket = io(SERVER_URL, {
  transports: ['websocket'],
  autoConnect: false,
  reconnectionDelay: 500,
  reconnectionDelayMax: 5000,
  async auth(give) {
    tokenInUse = (await readTokens())?.sessionToken;
    give({ token: tokenInUse });
  },
});

/** Keeps the socket open until the returned function is called. */
export function openSocket(dispatch) {
  let retry;
  let wanted = true;
  const connect = () => wanted && socket.connect();

  // Socket.IO gives up when the server itself says no, which it does to an old token.
  async function recover(error) {
    if (socket.active) return;
    try {
      if (error?.data && !isSignedOut(error.data)) throw error.data;
      await tokenAfter(tokenInUse);
      connect();
    } catch (failure) {
      if (isSignedOut(failure)) dispatch(sessionExpired());
      else retry = setTimeout(connect, RETRY_MS);
    }
  }

  function onDisconnect(reason) {
    if (reason === 'io server disconnect') recover();
    else dispatch(connectionDoubted());
  }

  socket.on('connect_error', recover).on('disconnect', onDisconnect).connect();
  return () => {
    wanted = false;
    clearTimeout(retry);
    socket
      .off('connect_error', recover)
      .off('disconnect', onDisconnect)
      .disconnect();
  };
}

/** Gives the server's acknowledgement, or rejects with `{ code, message }`. */
export async function ask(event, payload) {
  const answer = await socket
    .timeout(TIMEOUT_MS)
    .emitWithAck(event, payload)
    .catch(() => TIMED_OUT);
  // The token ran out on an open socket. Dropping the link starts a reconnect with a fresh one.
  if (isSignedOut(answer)) socket.io.engine.close();
  if (answer.code) throw isSignedOut(answer) ? TIMED_OUT : answer;
  return answer;
}
