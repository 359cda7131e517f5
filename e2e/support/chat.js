import { randomUUID } from 'node:crypto';
import { rental } from '../../testing/factories.js';
import { test as base, expect } from './fixtures.js';

export const test = base.extend({
  /** An approved booking's chat. The lender writes through the API, and the borrower uses the app. */
  async chat({ lender, borrower }, use) {
    const { booking } = await rental({ lender, borrower }, 'approved');
    const socket = await lender.connect();
    const stored = async () =>
      (await lender.getAll(`/api/chats/${booking.id}/messages`)).reverse();
    await use({
      booking,
      path: `/bookings/${booking.id}/chat`,
      stored,
      holds: (bodies) =>
        expect
          .poll(async () => (await stored()).map(({ body }) => body))
          .toEqual(bodies),
      unread: async () => (await borrower.get('/api/chats')).unreadTotal,
      /** Each message is a body, or its fields. */
      lenderSays: (...messages) =>
        Promise.all(
          messages.map((message) =>
            socket.emitWithAck('message:send', {
              chatId: booking.id,
              clientId: randomUUID(),
              ...(typeof message === 'string' ? { body: message } : message),
            }),
          ),
        ),
    });
    socket.close();
  },
});

export const SEND = 'EMIT message:send';
export const READ_MESSAGES = /^GET .*\/messages/;

export const numbered = (count, from = 1) =>
  Array.from({ length: count }, (_, index) => `Line ${from + index}.`);

/** Newest first. */
export const bubbles = (app) => app.page.getByTestId('message');

const SENT_AT = /\d:\d\d/.source;
export const sent = (body) => new RegExp(`^${body}.*${SENT_AT}`);

export async function send(app, body) {
  await app.fill({ Message: body });
  await app.tap('Send');
}

/** Long enough for a call that should not be made to have reached the server. The page times it, so its own timers come first. */
export const quietMoment = (app) =>
  app.page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 1200)));

export { expect };
