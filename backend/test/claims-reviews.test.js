import { DAY, HOUR, MINUTE } from '@nearlend/rules/time';
import {
  act,
  LONDON,
  newLender,
  newMember,
  rental,
  request,
  upload,
} from '../../testing/factories.js';
import { later } from './support/booking-steps.js';
import {
  refused,
  startServer,
  statusesOf,
  times,
} from './support/test-server.js';

let server, agent, lender, borrower, pair;
beforeAll(async () => {
  server = await startServer();
  agent = await server.newAgent();
});
beforeEach(async () => {
  [lender, borrower] = await Promise.all([
    newLender(server),
    newMember(server),
  ]);
  pair = { lender, borrower };
});

const after = (instant, offset) => later(instant, offset).toISOString();

describe('claims', () => {
  const file = (member, booking, type = 'damaged', fields) =>
    member.send('POST', `/api/bookings/${booking.id}/claims`, {
      type,
      description: 'It came back bent.',
      ...fields,
    });
  const desk = (claim, path = '') => `/api/agent/claims/${claim.id}${path}`;
  const newClaim = async (status = 'active') =>
    (await file(lender, (await rental(pair, status)).booking)).body;

  test('a claim is open, due in 24 hours, and seen by both parties with its photos', async () => {
    const { booking } = await rental(pair, 'active');
    const photoUrls = (
      await times(7, () => upload(lender, undefined, 'claim'))
    ).map(({ url }) => url);
    expect(await file(lender, booking, 'damaged', { photoUrls })).toMatchObject(
      refused(400),
    );
    const { body } = await file(lender, booking, 'damaged', {
      photoUrls: photoUrls.slice(1),
    });
    expect(await borrower.get(`/api/claims/${body.id}`)).toMatchObject({
      status: 'open',
      severity: null,
      dueBy: after(body.filedAt, DAY),
      photoUrls: photoUrls.slice(1),
      replies: [],
      booking: { total: 6900 },
    });
  });

  test('claims run from handover until 7 days after the end', async () => {
    expect(
      await file(lender, (await rental(pair, 'approved')).booking),
    ).toMatchObject(refused(409, 'claim_before_handover'));
    const { booking } = await rental(pair, 'completed');
    server.clock.moveTo(after(booking.end, 7 * DAY));
    expect((await file(borrower, booking)).status).toBe(201);
    server.clock.advance(1);
    expect(await file(lender, booking)).toMatchObject(
      refused(409, 'claim_too_late'),
    );
  });

  test('"not returned" is the lender’s, from 24 hours after the end until the return', async () => {
    const { booking } = await rental(pair, 'return_pending');
    server.clock.advance(DAY);
    expect(await file(lender, booking, 'not_returned')).toMatchObject(
      refused(409, 'claim_too_early'),
    );
    server.clock.advance(1);
    expect(await file(borrower, booking, 'not_returned')).toMatchObject(
      refused(403),
    );
    expect(
      statusesOf(await times(3, () => file(lender, booking, 'not_returned'))),
    ).toEqual([201, 409, 409]);
    await act(lender, booking, 'return');
    expect(await file(lender, booking, 'not_returned')).toMatchObject(
      refused(409, 'claim_after_return'),
    );
  });

  test('severity sets dueBy from the filing time, and with it the place in the queue', async () => {
    const [first, second] = [await newClaim(), await newClaim()];
    server.clock.advance(10 * MINUTE);
    expect(await agent.patch(desk(second), { severity: 'high' })).toMatchObject(
      { status: 'in_review', dueBy: after(second.filedAt, 2 * HOUR) },
    );
    expect((await agent.patch(desk(first), { severity: 'low' })).dueBy).toBe(
      after(first.filedAt, 48 * HOUR),
    );
    const queue = await agent.getAll('/api/agent/claims', { limit: 2 });
    expect(
      queue
        .map(({ id }) => id)
        .filter((id) => [first.id, second.id].includes(id)),
    ).toEqual([second.id, first.id]);
  });

  test('a claim with no reply is escalated once, an hour before it is due', async () => {
    const [ignored, answered] = [await newClaim(), await newClaim()];
    await agent.patch(desk(ignored), { severity: 'medium' });
    await agent.post(desk(answered, '/replies'), { body: 'Looking into it.' });
    const escalatedAt = async ({ id }) =>
      (await agent.get(`/api/claims/${id}`)).escalatedAt;

    server.clock.advance(23 * HOUR - 1);
    await server.runTimers();
    expect(await escalatedAt(ignored)).toBeNull();
    server.clock.advance(1);
    await server.runTimers();
    server.clock.advance(HOUR);
    await server.runTimers();
    expect([await escalatedAt(ignored), await escalatedAt(answered)]).toEqual([
      after(ignored.dueBy, -HOUR),
      null,
    ]);
    const notices = await agent.getAll('/api/notices');
    expect(
      notices.filter(
        ({ claimId, body }) =>
          claimId === ignored.id && body.startsWith('Escalated'),
      ),
    ).toHaveLength(1);
  });

  test('an open claim holds back completion until its outcome, which is final', async () => {
    const claim = await newClaim('return_pending');
    const status = async () =>
      (await lender.get(`/api/bookings/${claim.bookingId}`)).status;
    server.clock.advance(9 * DAY);
    expect(await status()).toBe('return_pending');

    const outcome = {
      status: 'resolved',
      resolution: 'The repair is covered.',
    };
    await agent.post(desk(claim, '/outcome'), outcome);
    expect(await status()).toBe('completed');
    expect(await borrower.get(`/api/claims/${claim.id}`)).toMatchObject(
      outcome,
    );
    expect(
      await agent.send('POST', desk(claim, '/replies'), { body: 'More' }),
    ).toMatchObject(refused(409, 'claim_closed'));
    expect(
      (await agent.getAll('/api/agent/claims')).map(({ id }) => id),
    ).not.toContain(claim.id);
    expect(
      (await borrower.getAll('/api/notices')).filter(
        ({ claimId }) => claimId === claim.id,
      ),
    ).toHaveLength(2);
  });

  test('an agent cannot act on a claim about their own booking', async () => {
    const { booking } = await rental({ lender, borrower: agent }, 'active');
    const { body } = await file(lender, booking);
    expect(
      await agent.send('PATCH', desk(body), { severity: 'low' }),
    ).toMatchObject(refused(403, 'own_claim'));
  });
});

describe('reviews', () => {
  const review = (member, booking, stars, comment) =>
    member.send('POST', `/api/bookings/${booking.id}/reviews`, {
      stars,
      comment,
    });

  test('the borrower rates the item and the lender, and the lender rates the borrower', async () => {
    const { item, booking } = await rental(pair, 'completed');
    await review(borrower, booking, 4, 'Good drill');
    await review(lender, booking, 2);
    const rating = { ratingAvg: 4, ratingCount: 1 };
    expect(await borrower.get(`/api/items/${item.id}`)).toMatchObject({
      ...rating,
      owner: rating,
    });
    expect(
      (await borrower.getAll('/api/items', LONDON)).find(
        ({ id }) => id === item.id,
      ),
    ).toMatchObject(rating);
    expect((await borrower.get('/api/me')).ratingAvg).toBe(2);
    expect(
      await borrower.getAll(`/api/items/${item.id}/reviews`),
    ).toMatchObject([{ stars: 4, comment: 'Good drill' }]);
  });

  test('simultaneous duplicates give one review and the right average, newest first', async () => {
    const { item, booking } = await rental(pair, 'completed');
    expect(
      statusesOf(await times(6, () => review(borrower, booking, 5))),
    ).toEqual([201, 409, 409, 409, 409, 409]);

    const again = await request(borrower, item, {
      startsIn: HOUR,
      length: HOUR,
    });
    await act(lender, again, 'approve');
    await act(borrower, again, 'handover');
    server.clock.moveTo(again.end);
    await act(lender, again, 'return');
    await review(borrower, again, 2);
    expect(await borrower.get(`/api/items/${item.id}`)).toMatchObject({
      ratingAvg: 3.5,
      ratingCount: 2,
    });
    expect(
      await borrower.getAll(`/api/items/${item.id}/reviews`, { limit: 1 }),
    ).toMatchObject([{ stars: 2 }, { stars: 5 }]);
  });

  test('reviews run for 14 days from completion', async () => {
    const { booking } = await rental(pair, 'return_pending');
    expect(await review(borrower, booking, 5)).toMatchObject(
      refused(409, 'review_too_early'),
    );
    await act(lender, booking, 'return');
    server.clock.advance(14 * DAY);
    expect(await review(borrower, booking, 5, 'x'.repeat(1001))).toMatchObject(
      refused(400),
    );
    expect((await review(borrower, booking, 5, 'x'.repeat(1000))).status).toBe(
      201,
    );
    server.clock.advance(1);
    expect(await review(lender, booking, 5)).toMatchObject(
      refused(409, 'review_too_late'),
    );
  });
});
