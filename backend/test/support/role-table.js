import { randomUUID } from 'node:crypto';
import { HOUR } from '@nearlend/rules/time';
import {
  act,
  itemFields,
  newEmail,
  newLender,
  newMember,
  PASSWORD,
  photoForm,
  publish,
  rental,
  requestFields,
  upload,
} from '../../../testing/factories.js';
import { startServer, times } from './test-server.js';

const cast = {};

/** Gives the `server` and the `callers` that the table's rows work with. */
export async function startCast() {
  const server = await startServer();
  const [stranger, borrower, lender] = await times(3, () => newLender(server));
  const agent = await server.newAgent();
  const callers = {
    signedOut: server.visitor,
    stranger,
    borrower,
    lender,
    agent,
  };
  return Object.assign(cast, { server, callers });
}

// Each makes the thing that a route's {id} names.
const item = async () => (await publish(cast.callers.lender)).id;
const lender = () => cast.callers.lender.id;
export async function booking(status, { request, next } = {}) {
  cast.server.clock.advance(25 * HOUR);
  const made = await rental(cast.callers, status, { request });
  await next?.(made.booking);
  return made.booking.id;
}
const bookingThatIs = (status, options) => () => booking(status, options);

const missStart = ({ start }) =>
  cast.server.clock.moveTo(Date.parse(start) + 2 * HOUR);
async function reportNoShow(made) {
  missStart(made);
  await act(cast.callers.lender, made, 'no-show');
}
const reported = bookingThatIs('approved', { next: reportNoShow });
const disputed = bookingThatIs('approved', {
  async next(made) {
    await reportNoShow(made);
    await act(cast.callers.borrower, made, 'no-show/object');
  },
});
export const claim = async () =>
  (
    await cast.callers.lender.post(
      `/api/bookings/${await booking('active')}/claims`,
      CLAIM,
    )
  ).id;
const newcomer = async () => (await newMember(cast.server)).id;
const REPORT = { kind: 'member', reason: 'Spam' };
const ALERT = { q: 'theremin', lat: 0, lng: 0 };
const CLAIM = { type: 'damaged', description: 'Bent' };

// Statuses for: signed out, a stranger, the borrower, the lender, an agent.
const members = (status) => [401, status, status, status, status];
const parties = (status) => [401, 404, status, status, 404];
const lenderOnly = [401, 404, 403, 200, 404];
const ownerOnly = [401, 403, 403, 200, 403];
const agentOnly = (status) => [401, 403, 403, 403, status];
const anyone = (status) => Array(5).fill(status);

export const ROUTES = {
  'GET /api/health': { expect: anyone(200) },
  'GET /api/installation': { expect: anyone(200) },
  'POST /api/accounts': { expect: anyone(400) },
  'POST /api/sessions': { expect: anyone(400) },
  'POST /api/phone-codes': { expect: anyone(400) },
  'POST /api/sessions/phone': { expect: anyone(400) },
  'POST /api/reset-codes': { expect: anyone(400) },
  'POST /api/sessions/reset': { expect: anyone(400) },
  'POST /api/sessions/refresh': { expect: anyone(400) },
  'POST /api/sessions/end': {
    body: () => ({ unsignedToken: 'x' }),
    expect: anyone(204),
  },
  'GET /payouts/{token}': { id: randomUUID, expect: anyone(404) },
  'POST /payouts/{token}': { id: randomUUID, expect: anyone(404) },
  'GET /media/{name}': {
    id: async () =>
      (await upload(cast.callers.lender, undefined, 'claim')).url.match(
        /private[^?]+/,
      )[0],
    expect: anyone(403),
  },
  'GET /api/me': { expect: members(200) },
  'PATCH /api/me': { expect: members(200) },
  'POST /api/me/payout-link': { expect: members(201) },
  'GET /api/me/items': { expect: members(200) },
  'PATCH /api/me/items': {
    body: async () => ({ ids: [await item()], status: 'paused' }),
    expect: ownerOnly,
  },
  'GET /api/me/earnings': { expect: members(200) },
  'POST /api/media': { body: () => photoForm(), expect: members(201) },
  'GET /api/items': { query: '?lat=0&lng=0', expect: members(200) },
  'GET /api/price-guide': {
    query: '?lat=0&lng=0&category=tools&priceUnit=day',
    expect: members(200),
  },
  'GET /api/category-suggestion': {
    query: '?title=drill',
    expect: members(200),
  },
  'GET /api/search-suggestions': {
    query: '?lat=0&lng=0&q=dr',
    expect: members(200),
  },
  'GET /api/map': {
    query: '?south=0&west=0&north=1&east=1',
    expect: members(200),
  },
  'GET /api/match-count': { query: '?lat=0&lng=0', expect: members(200) },
  'GET /api/items/{id}/similar': { id: item, expect: members(200) },
  'GET /api/me/saved-items': { expect: members(200) },
  'PUT /api/me/saved-items/{id}': { id: item, expect: members(200) },
  'DELETE /api/me/saved-items/{id}': { id: item, expect: members(200) },
  'GET /api/me/alerts': { expect: members(200) },
  'POST /api/me/alerts': { body: () => ALERT, expect: members(201) },
  'DELETE /api/me/alerts/{id}': {
    id: async () =>
      (await cast.callers.lender.post('/api/me/alerts', ALERT)).id,
    expect: [401, 404, 404, 200, 404],
  },
  'GET /api/wanted': { query: '?lat=0&lng=0', expect: members(200) },
  'GET /api/users/{id}': { id: lender, expect: members(200) },
  'GET /api/users/{id}/reviews': { id: lender, expect: members(200) },
  'GET /api/map-start': { expect: members(200) },
  'POST /api/items': {
    body: () => itemFields(cast.callers.lender),
    expect: [401, 400, 400, 201, 409],
  },
  'GET /api/items/{id}': { id: item, expect: members(200) },
  'PATCH /api/items/{id}': { id: item, expect: ownerOnly },
  'DELETE /api/items/{id}': { id: item, expect: ownerOnly },
  'GET /api/items/{id}/reviews': { id: item, expect: members(200) },
  'GET /api/users/{id}/items': { id: lender, expect: members(200) },
  'POST /api/bookings': {
    body: async () => requestFields(cast.server, { id: await item() }),
    expect: [401, 201, 201, 409, 201],
  },
  'GET /api/bookings': { expect: members(200) },
  'GET /api/bookings/{id}': {
    id: bookingThatIs('requested'),
    expect: parties(200),
  },
  'POST /api/bookings/{id}/approve': {
    id: bookingThatIs('requested'),
    expect: lenderOnly,
  },
  'POST /api/bookings/{id}/deny': {
    id: bookingThatIs('requested'),
    expect: lenderOnly,
  },
  'POST /api/bookings/{id}/cancel': {
    id: bookingThatIs('approved'),
    expect: parties(200),
  },
  'POST /api/bookings/{id}/handover': {
    id: bookingThatIs('active'),
    expect: parties(409),
  },
  'POST /api/bookings/{id}/resend': {
    id: bookingThatIs('requested', {
      request: { paymentMethod: 'card_capture_fails' },
      next: ({ id }) =>
        cast.callers.lender.send('POST', `/api/bookings/${id}/approve`),
    }),
    body: () => ({ paymentMethod: 'card_ok' }),
    expect: [401, 404, 200, 403, 404],
  },
  'POST /api/bookings/{id}/no-show': {
    id: bookingThatIs('approved', { next: missStart }),
    expect: parties(200),
  },
  'POST /api/bookings/{id}/no-show/agree': {
    id: reported,
    expect: [401, 404, 200, 409, 404],
  },
  'POST /api/bookings/{id}/no-show/object': {
    id: reported,
    expect: [401, 404, 200, 409, 404],
  },
  'POST /api/bookings/{id}/return': {
    id: bookingThatIs('return_pending'),
    expect: lenderOnly,
  },
  'POST /api/bookings/{id}/reviews': {
    id: bookingThatIs('completed'),
    body: () => ({ stars: 3 }),
    expect: parties(201),
  },
  'POST /api/bookings/{id}/claims': {
    id: bookingThatIs('active'),
    body: () => CLAIM,
    expect: parties(201),
  },
  'GET /api/claims/{id}': { id: claim, expect: [401, 404, 200, 200, 200] },
  'GET /api/chats': { expect: members(200) },
  'GET /api/chats/{id}': {
    id: bookingThatIs('approved'),
    expect: parties(200),
  },
  'GET /api/chats/{id}/messages': {
    id: bookingThatIs('approved'),
    expect: parties(200),
  },
  'GET /api/notices': { expect: members(200) },
  'POST /api/notices/seen': {
    body: () => ({ until: new Date() }),
    expect: members(204),
  },
  'GET /api/agent/claims': { expect: agentOnly(200) },
  'PATCH /api/agent/claims/{id}': {
    id: claim,
    body: () => ({ severity: 'low' }),
    expect: agentOnly(200),
  },
  'POST /api/agent/claims/{id}/replies': {
    id: claim,
    body: () => ({ body: 'Noted' }),
    expect: agentOnly(201),
  },
  'POST /api/agent/claims/{id}/outcome': {
    id: claim,
    body: () => ({ status: 'rejected', resolution: 'No' }),
    expect: agentOnly(200),
  },
  'GET /api/agent/disputes': { expect: agentOnly(200) },
  'GET /api/agent/disputes/{id}': { id: disputed, expect: agentOnly(200) },
  'POST /api/agent/disputes/{id}/outcome': {
    id: disputed,
    body: () => ({ outcome: 'refund_all' }),
    expect: agentOnly(200),
  },
  'GET /api/agent/stuck-payments': { expect: agentOnly(200) },
  'GET /api/me/account': { expect: members(200) },
  'PATCH /api/me/account': {
    body: () => ({ mailsNotices: false }),
    expect: members(200),
  },
  'POST /api/me/codes': { expect: members(202) },
  'POST /api/me/email/codes': { expect: members(202) },
  'POST /api/me/email/verification': { expect: members(400) },
  'PUT /api/me/email': {
    body: () => ({ email: newEmail() }),
    expect: members(400),
  },
  'PUT /api/me/password': {
    body: () => ({ newPassword: PASSWORD, password: PASSWORD }),
    expect: members(200),
  },
  'GET /api/me/export': { expect: members(200) },
  'DELETE /api/me': { expect: members(400) },
  'DELETE /api/sessions/others': { expect: members(204) },
  'GET /api/me/blocks': { expect: members(200) },
  'GET /api/me/blocks/{id}': { id: lender, expect: members(200) },
  'PUT /api/me/blocks/{id}': { id: newcomer, expect: members(200) },
  'DELETE /api/me/blocks/{id}': { id: lender, expect: members(200) },
  'POST /api/bookings/{id}/return-early': {
    id: bookingThatIs('active'),
    expect: [401, 404, 200, 403, 404],
  },
  'POST /api/reports': {
    body: async () => ({
      ...REPORT,
      kind: 'chat',
      subjectId: await booking('approved'),
    }),
    expect: parties(201),
  },
  'GET /api/agent/reports': { expect: agentOnly(200) },
  'GET /api/agent/reports/{id}': {
    id: async () =>
      (
        await cast.callers.lender.post('/api/reports', {
          ...REPORT,
          subjectId: await newcomer(),
        })
      ).id,
    expect: agentOnly(200),
  },
  'POST /api/agent/moderations': {
    body: async () => ({
      action: 'suspend',
      subjectId: await newcomer(),
      reason: 'Spam',
    }),
    expect: agentOnly(201),
  },
  // Last, since it signs everyone out.
  'DELETE /api/sessions/current': { expect: members(204) },
};
