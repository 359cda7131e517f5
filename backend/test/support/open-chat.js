import { randomUUID } from 'node:crypto';
import { newLender, newMember, rental } from '../../../testing/factories.js';

/** Two new members with an approved booking and a socket each. `say` gives the server's answer. */
export async function openChat(server) {
  const [lender, borrower] = await Promise.all([
    newLender(server),
    newMember(server),
  ]);
  const { booking } = await rental({ lender, borrower }, 'approved');
  const sockets = {
    lender: await lender.connect(),
    borrower: await borrower.connect(),
  };
  const say = (party, body = 'Hello', fields = {}) =>
    sockets[party].emitWithAck('message:send', {
      chatId: booking.chatId,
      clientId: randomUUID(),
      body,
      ...fields,
    });
  return { lender, borrower, booking, sockets, say };
}

/** The payloads of one kind of event. PostgreSQL relays events in any order, so no test may count on theirs. */
export const heardBy = (socket, name) =>
  socket.heard
    .filter(([event]) => event === name)
    .map(([, payload]) => payload);
