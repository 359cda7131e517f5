import { AppState } from 'react-native';
import { io } from 'socket.io-client';
import { connectionDoubted, sessionExpired } from '../../api/events';
import { isSignedOut, TIMED_OUT, TIMEOUT_MS, tokenAfter } from '../../api/http';
import { SERVER_URL } from '../../api/server-address';
import { readTokens } from '../../api/token-storage';
import { onNetworkChange } from './network-events';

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

/** Socket.IO takes up to 45 seconds to notice that a link is dead. */
const reconnect = () => socket.disconnect().connect();

/** A link dies unannounced with its network, and may while the app is in the background. */
function reconnectWhenInDoubt() {
  let wasAway = false;
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active' && wasAway) reconnect();
    if (state !== 'inactive') wasAway = state === 'background';
  });
  const stopWatching = onNetworkChange(reconnect);
  return () => {
    appState.remove();
    stopWatching();
  };
}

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
  const stopReconnecting = reconnectWhenInDoubt();
  return () => {
    wanted = false;
    stopReconnecting();
    clearTimeout(retry);
    socket
      .off('connect_error', recover)
      .off('disconnect', onDisconnect)
      .disconnect();
    // Socket.IO would send these as whoever signs in next.
    socket.sendBuffer = [];
  };
}

/** Gives the server's acknowledgement, or rejects with `{ code, message }`. */
export async function ask(event, payload) {
  const link = socket.id;
  const answer = await socket
    .timeout(TIMEOUT_MS)
    .emitWithAck(event, payload)
    .catch(() => TIMED_OUT);
  // A token that ran out, and a link that has gone silent, both need a new link.
  const wentSilent = answer === TIMED_OUT && link && link === socket.id;
  if (wentSilent || isSignedOut(answer)) reconnect();
  if (answer.code) throw isSignedOut(answer) ? TIMED_OUT : answer;
  return answer;
}
