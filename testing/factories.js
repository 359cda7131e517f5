import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { DAY, HOUR } from '@nearlend/rules/time';
import { ApiClient } from './api-client.js';

export const PASSWORD = 'a sample password';
export const LONDON = { lat: 51.5074, lng: -0.1278 };

export const photoPath = (name) =>
  fileURLToPath(new URL(`photos/${name}`, import.meta.url));
export const photoBytes = (name) => readFileSync(photoPath(name));

export const newEmail = () => `${randomUUID()}@example.com`;
export const idempotencyKey = () => ({ 'Idempotency-Key': randomUUID() });

export async function signIn(server, email, password = PASSWORD) {
  const session = await new ApiClient(server).post('/api/sessions', {
    email,
    password,
  });
  return Object.assign(new ApiClient(server, session), { email });
}

export async function newMember(server, profile) {
  const email = newEmail();
  const session = await new ApiClient(server).post('/api/accounts', {
    email,
    password: PASSWORD,
  });
  const member = Object.assign(new ApiClient(server, session), { email });
  if (profile) session.user = await member.patch('/api/me', profile);
  return member;
}

export async function newLender(server, profile) {
  const lender = await newMember(server, profile);
  const { url } = await lender.post('/api/me/payout-link');
  await lender.post(new URL(url).pathname);
  return lender;
}

export function photoForm(bytes = photoBytes('small.png'), purpose = 'item') {
  const form = new FormData();
  form.set('purpose', purpose);
  form.set('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export const upload = (member, bytes, purpose) =>
  member.post('/api/media', photoForm(bytes, purpose));

export async function itemFields(lender, fields) {
  lender.photo ??= await upload(lender);
  return {
    title: 'Cordless drill',
    category: 'tools',
    price: 2000,
    priceUnit: 'day',
    photoUrls: [lender.photo.url],
    ...LONDON,
    ...fields,
  };
}

export const publish = async (lender, fields) =>
  lender.post('/api/items', await itemFields(lender, fields));

const nowAt = (server) => server.clock?.now().getTime() ?? Date.now();

export function period(server, startsIn, length) {
  const start = nowAt(server) + startsIn;
  return {
    start: new Date(start).toISOString(),
    end: new Date(start + length).toISOString(),
  };
}

export const requestFields = (
  server,
  item,
  { startsIn = 2 * DAY, length = 3 * DAY, ...fields } = {},
) => ({
  itemId: item.id,
  ...period(server, startsIn, length),
  paymentMethod: 'card_ok',
  ...fields,
});

export const request = (borrower, item, options) =>
  borrower.post('/api/bookings', requestFields(borrower.server, item, options));

export const act = (member, booking, action) =>
  member.post(`/api/bookings/${booking.id}/${action}`);

/** A new item, booked and taken as far as `status`. The later ones move the server's clock. */
export async function rental({ lender, borrower }, status, options) {
  const item = await publish(lender, options?.item);
  const startsIn = ['requested', 'approved'].includes(status)
    ? 2 * DAY
    : 2 * HOUR;
  let booking = await request(borrower, item, {
    startsIn,
    ...options?.request,
  });
  const steps = {
    approved: () => act(lender, booking, 'approve'),
    active: () =>
      act(lender, booking, 'handover').then(() =>
        act(borrower, booking, 'handover'),
      ),
    async return_pending() {
      await lender.server.clock.moveTo(booking.end);
      return lender.get(`/api/bookings/${booking.id}`);
    },
    completed: () => act(lender, booking, 'return'),
  };
  for (const step of Object.values(steps))
    if (booking.status !== status) booking = await step();
  return { item, booking };
}
