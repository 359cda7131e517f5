import { Dependencies } from '@nestjs/common';
import { WebSocketGateway } from '@nestjs/websockets';
import { Clock } from '../common/clock.js';
import { LOG } from '../common/log.js';
import { asRefusal } from '../http/error.filter.js';
import { SocketPlaces } from '../realtime/socket-places.js';
import { bearerToken, SessionsService } from './sessions.service.js';

/** Lets a socket in with the same sign-in as HTTP, for as long as its token lasts. */
@WebSocketGateway()
@Dependencies(SessionsService, Clock, LOG)
export class SessionsGateway {
  #places = new SocketPlaces();

  constructor(sessions, clock, log) {
    this.sessions = sessions;
    this.clock = clock;
    this.log = log;
  }

  afterInit(io) {
    io.use(async (socket, next) => {
      const { auth, headers } = socket.handshake;
      socket.token = auth.token ?? bearerToken(headers.authorization);
      try {
        socket.member = await this.sessions.authenticate(socket.token);
        this.#places.take(socket);
        next();
      } catch (error) {
        const { message, body } = asRefusal(error, this.log);
        next(Object.assign(new Error(message), { data: body }));
        // Socket.IO sends the refusal, but would leave the link open.
        setImmediate(() => socket.conn.close());
      }
    });
  }

  // The app then reconnects with a fresh token.
  handleConnection(socket) {
    socket.expiry = setTimeout(
      () => socket.conn.close(),
      socket.member.expiresAt - this.clock.now(),
    );
  }

  handleDisconnect(socket) {
    clearTimeout(socket.expiry);
    socket.conn.close();
  }
}
