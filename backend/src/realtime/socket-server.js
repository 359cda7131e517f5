import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { bearerToken, Sessions } from '../accounts/sessions.service.js';
import { ChatEvents } from '../chat/chat.events.js';
import { onBehalfOf } from '../common/caller.js';
import { Clock } from '../common/clock.js';
import { asRefusal } from '../common/error-filter.js';
import { MAX_BODY_BYTES } from '../common/json-body.js';
import { LOG } from '../common/log.js';
import { Database } from '../database/database.js';
import { Realtime } from './realtime.service.js';
import { SocketPlaces } from './socket-places.js';

// PostgreSQL takes a notification only if it is shorter than 8,000 bytes.
const LARGEST_NOTIFICATION = 7999;

/** Serves Socket.IO on the app's port, with the same sign-in and error shape as HTTP. */
export function serveSockets(app) {
  const [database, sessions, realtime, clock, log] = [
    Database,
    Sessions,
    Realtime,
    Clock,
    LOG,
  ].map((token) => app.get(token));
  const io = new Server(app.getHttpServer(), {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_BODY_BYTES,
  });
  const severalServers = !database.embedded;
  if (severalServers) {
    io.adapter(
      createAdapter(database.pool, {
        payloadThreshold: LARGEST_NOTIFICATION,
        errorHandler: (err) => log.warn({ err }, 'socket relay'),
      }),
    );
  }
  realtime.attach(io, { severalServers });

  const places = new SocketPlaces();
  io.use(async (socket, next) => {
    const { auth, headers } = socket.handshake;
    socket.token = auth.token ?? bearerToken(headers.authorization);
    try {
      socket.member = await sessions.authenticate(socket.token);
      places.take(socket);
      next();
    } catch (error) {
      const { message, body } = asRefusal(error, log);
      next(Object.assign(new Error(message), { data: body }));
      // Socket.IO sends the refusal, but would leave the link open.
      setImmediate(() => socket.conn.close());
    }
  });

  io.on('connection', (socket) => {
    realtime.admit(socket, socket.member);
    // A socket lasts as long as its token. The app then reconnects with a fresh one.
    const expiry = setTimeout(
      () => socket.conn.close(),
      socket.member.expiresAt - clock.now(),
    );
    socket.on('disconnect', () => {
      clearTimeout(expiry);
      socket.conn.close();
    });

    // One event at a time, so that a member's messages are stored in the order sent.
    let previous = Promise.resolve();
    for (const [event, { admit, handle }] of Object.entries(
      app.get(ChatEvents).byName,
    )) {
      socket.on(event, (...args) => {
        const acknowledge =
          typeof args.at(-1) === 'function' ? args.pop() : () => {};
        const refuse = (error) => acknowledge(asRefusal(error, log).body);
        const run = async () =>
          acknowledge(
            await handle(await sessions.authenticate(socket.token), args[0]),
          );
        admit(socket.member).then(() => {
          previous = previous
            .then(() => onBehalfOf({ memberId: socket.member.id }, run))
            .catch(refuse);
        }, refuse);
      });
    }
  });
  return io;
}
