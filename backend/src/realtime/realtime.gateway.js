import { Dependencies } from '@nestjs/common';
import { WebSocketGateway } from '@nestjs/websockets';
import { Database } from '../database/database.js';

const SESSIONS_ENDED = 'sessions-ended';

const userRoom = (id) => `user:${id}`;
const sessionRoom = (id) => `session:${id}`;

/** Reaches members' open sockets, on whichever server they are. */
@WebSocketGateway()
@Dependencies(Database)
export class RealtimeGateway {
  #sessionListeners = [];

  constructor(database) {
    this.severalServers = !database.embedded;
  }

  afterInit(io) {
    this.io = io;
    io.on(SESSIONS_ENDED, () => this.#tellSessionListeners());
  }

  handleConnection(socket) {
    const { id, sessionId } = socket.member;
    socket.join([userRoom(id), sessionRoom(sessionId)]);
  }

  emit(userIds, event, payload) {
    this.io.to(userIds.map(userRoom)).emit(event, payload);
  }

  onSessionsEnded(listener) {
    this.#sessionListeners.push(listener);
  }

  endSessions(sessionIds) {
    // An empty list of rooms would mean everyone.
    if (sessionIds.length === 0) return;
    this.#tellSessionListeners();
    if (this.severalServers) this.io.serverSideEmit(SESSIONS_ENDED);
    this.io.in(sessionIds.map(sessionRoom)).disconnectSockets(true);
  }

  #tellSessionListeners() {
    for (const listener of this.#sessionListeners) listener();
  }
}
