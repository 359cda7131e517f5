import {
  newEmail,
  newLender,
  newMember,
  PASSWORD,
  rental,
  upload,
} from '../../../testing/factories.js';

const phone = '+447911123456';

async function codeFor(server, path, body) {
  await server.visitor.post(path, body);
  return { ...body, code: await server.codeSentTo(Object.values(body)[0]) };
}

const lastPartOf = ({ url }) => url.split('/').at(-1);

const payoutLink = async (member) => ({
  id: lastPartOf(await member.post('/api/me/payout-link')),
});

/** The `{ id, body }` with which a new member's call succeeds, for routes that being the right person does not open. */
const RIGHT_CALLS = {
  'POST /api/accounts': () => ({
    body: { email: newEmail(), password: PASSWORD },
  }),
  'POST /api/sessions': ({ email }) => ({
    body: { email, password: PASSWORD },
  }),
  'POST /api/phone-codes': () => ({ body: { phone } }),
  'POST /api/sessions/phone': async ({ server }) => ({
    body: await codeFor(server, '/api/phone-codes', { phone }),
  }),
  'POST /api/reset-codes': ({ email }) => ({ body: { email } }),
  'POST /api/sessions/reset': async ({ server, email }) => ({
    body: {
      ...(await codeFor(server, '/api/reset-codes', { email })),
      password: PASSWORD,
    },
  }),
  'POST /api/sessions/refresh': ({ session }) => ({
    body: { refreshToken: session.refreshToken },
  }),
  'POST /api/me/email/verification': async (member) => {
    await member.post('/api/me/email/codes');
    return { body: { code: member.server.codeSentTo(member.email) } };
  },
  'PUT /api/me/email': () => ({
    body: { email: newEmail(), password: PASSWORD },
  }),
  'DELETE /api/me': () => ({ body: { password: PASSWORD } }),
  'GET /payouts/{token}': payoutLink,
  'POST /payouts/{token}': payoutLink,
  'GET /media/{name}': async (member) => ({
    id: lastPartOf(await upload(member, undefined, 'claim')),
  }),
  'POST /api/bookings/{id}/handover': async (borrower) => {
    const lender = await newLender(borrower.server);
    const { booking } = await rental({ lender, borrower }, 'approved');
    borrower.server.clock.moveTo(booking.start);
    return { id: booking.id };
  },
};

export async function makeRightCall(server, route) {
  const [method, pattern] = route.split(' ');
  const member = await newMember(server);
  const { id, body } = await RIGHT_CALLS[route](member);
  return member.send(method, pattern.replace(/{\w+}/, id), body);
}
