import { Dependencies } from '@nestjs/common';
import { WebSocketGateway } from '@nestjs/websockets';
import { Database } from '../database/database.js';

const SESSIONS_CHANGED = 'sessions-changed';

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
    io.on(SESSIONS_CHANGED, () => this.#tellSessionListeners());
  }

  handleConnection(socket) {
    const { id, sessionId } = socket.member;
    socket.join([userRoom(id), sessionRoom(sessionId)]);
  }

  emit(userIds, event, payload) {
    this.io.to(userIds.map(userRoom)).emit(event, payload);
  }

  onSessionsChanged(listener) {
    this.#sessionListeners.push(listener);
  }

  endSessions(sessionIds) {
    // An empty list of rooms would mean everyone.
    if (sessionIds.length === 0) return;
    this.recheckSessions();
    this.io.in(sessionIds.map(sessionRoom)).disconnectSockets(true);
  }

  /** Makes every server forget what it knows of its callers. */
  recheckSessions() {
    this.#tellSessionListeners();
    if (this.severalServers) this.io.serverSideEmit(SESSIONS_CHANGED);
  }

  #tellSessionListeners() {
    for (const listener of this.#sessionListeners) listener();
  }
}
