import { Injectable } from '@nestjs/common';

const SESSIONS_ENDED = 'sessions-ended';

const userRoom = (id) => `user:${id}`;
const sessionRoom = (id) => `session:${id}`;

/** Reaches members' open sockets, on whichever server they are. */
@Injectable()
export class Realtime {
  #sessionListeners = [];

  attach(io, { severalServers }) {
    this.io = io;
    this.severalServers = severalServers;
    io.on(SESSIONS_ENDED, () => this.#tellSessionListeners());
  }

  admit(socket, member) {
    socket.join([userRoom(member.id), sessionRoom(member.sessionId)]);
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
