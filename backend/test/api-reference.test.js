import { jest } from '@jest/globals';
import { SocketEvent } from '@nearlend/rules/vocabulary';
import { Validator } from '@seriousme/openapi-schema-validator';
import cloneDeep from 'lodash/cloneDeep.js';
import set from 'lodash/set.js';
import {
  newLender,
  newMember,
  publish,
  rental,
} from '../../testing/factories.js';
import { InboxService } from '../src/chat/inbox.service.js';
import { RealtimeGateway } from '../src/realtime/realtime.gateway.js';
import { UsersService } from '../src/users/users.service.js';
import { failOnUndescribedAnswers } from './support/answer-check.js';
import { ApiReference } from './support/api-reference.js';
import { documentedRoutes } from './support/routes.js';
import { startServer } from './support/test-server.js';

let server, document, reference, lender, booking;
beforeAll(async () => {
  server = await startServer();
  document = await server.visitor.get('/api/docs-json');
  reference = new ApiReference(document);
  lender = await newLender(server);
  const borrower = await newMember(server);
  ({ booking } = await rental({ lender, borrower }, 'approved'));
});

describe('the reference', () => {
  test('is valid OpenAPI, and each of its links leads somewhere', async () => {
    const validator = new Validator();
    expect(await validator.validate(cloneDeep(document))).toEqual({
      valid: true,
    });
    expect(() => validator.resolveRefs()).not.toThrow();
  });

  test('describes one success for every operation, with its body if it has one', async () => {
    const routes = await documentedRoutes(server);
    expect(routes.length).toBeGreaterThan(50);
    for (const { name, operation } of routes) {
      const successes = Object.entries(operation.responses)
        .filter(([status]) => status.startsWith('2'))
        .map(([status, { description, content }]) => ({
          description,
          bodyFitsStatus: (status === '204') === !content,
        }));
      expect({ name, successes }).toEqual({
        name,
        successes: [
          { description: expect.stringMatching(/\w/), bodyFitsStatus: true },
        ],
      });
    }
  });

  test('allows for a title whose emoji take it past its limit in code points', async () => {
    const item = await publish(lender, { title: '👩‍👩‍👧'.repeat(20) });
    expect([...item.title].length).toBe(100);
    expect(reference.faultsOfBody('Item', item)).toEqual([]);
  });
});

describe('the check of answers', () => {
  const faultsOf = (route, status, body, type = 'application/json') =>
    reference.faultsOfAnswer(...route.split(' '), {
      status,
      body,
      headers: new Headers({ 'Content-Type': type }),
    });

  test('passes a real booking', () => {
    expect(faultsOf('GET /api/bookings/1', 200, booking)).toEqual([]);
  });

  test.each([
    ['paymentMethod', 'card_ok', 'additional properties paymentMethod'],
    ['lender.homeLat', 51.5, 'additional properties homeLat'],
    ['meetup.ownerId', 'x', 'additional properties ownerId'],
    ['timeline.0.extra', 1, 'additional properties extra'],
    ['total', undefined, "required property 'total'"],
    ['noShowAt', undefined, "required property 'noShowAt'"],
    ['meetup', undefined, "required property 'meetup'"],
    ['total', '6900', 'must be integer'],
    ['total', 69.5, 'must be integer'],
    ['lender', null, 'must be object'],
    ['claims', null, 'must be array'],
    ['reviewed', 0, 'must be boolean'],
    ['status', 'authorizing', 'allowed values'],
    ['id', '7', 'format "uuid"'],
    ['start', '2030-06-01T09:00:00Z', 'must match pattern'],
    ['start', '2030-06-01T09:00:00.000+00:00', 'must match pattern'],
    ['start', '2030-06-01T09:00:00.000000Z', 'must match pattern'],
    ['start', '2030-02-30T09:00:00.000Z', 'format "date-time"'],
  ])('fails a booking whose %s is %p', (field, value, fault) => {
    const spoilt = set(cloneDeep(booking), field, value);
    expect(faultsOf('GET /api/bookings/1', 200, spoilt)).toEqual([
      expect.stringContaining(fault),
    ]);
  });

  const GONE = { code: 'not_found', message: 'Not here.' };
  const EMPTY = Buffer.alloc(0);

  test.each([
    ['GET /api/health', 201, 'status is not described', { status: 'ok' }],
    ['GET /api/health', 302, 'status is not described', EMPTY],
    ['GET /api/nowhere', 200, 'status is not described', {}],
    ['GET /api/me', 409, 'not that of not_found', GONE],
    ['GET /api/me', 404, 'allowed values', { ...GONE, code: 'lost' }],
    ['GET /api/me', 404, 'properties stack', { ...GONE, stack: '' }],
    ['GET /api/me', 500, 'text/html is not described', EMPTY, 'text/html'],
    ['GET /media/a.jpg', 200, 'image/png is not described', EMPTY, 'image/png'],
    ['GET /media/a.jpg', 200, 'body is empty', EMPTY, 'image/jpeg'],
    ['POST /api/sessions/end', 204, 'no body is described', { code: '123456' }],
  ])('fails %s with a %i: %s', (route, status, fault, ...content) => {
    expect(faultsOf(route, status, ...content)).toEqual([
      expect.stringContaining(fault),
    ]);
  });

  test('sees what any test’s client is answered', async () => {
    const profile = await lender.get('/api/me');
    jest
      .spyOn(server.app.get(UsersService), 'read')
      .mockResolvedValueOnce({ ...profile, ratingSum: 0 });
    await lender.get('/api/me');
    expect(failOnUndescribedAnswers).toThrow(/GET \/api\/me 200: .* ratingSum/);
  });

  test('sees socket events', async () => {
    const socket = await lender.connect();
    const heard = new Promise((resolve) =>
      socket.once(SocketEvent.NOTICE, resolve),
    );
    server.app.get(RealtimeGateway).emit([lender.id], SocketEvent.NOTICE, {});
    await heard;
    expect(failOnUndescribedAnswers).toThrow(/notice: .* 'body'/);
  });

  test('sees acknowledgements', async () => {
    const read = { chatId: booking.chatId };
    jest
      .spyOn(server.app.get(InboxService), 'markRead')
      .mockResolvedValueOnce(read);
    await (await lender.connect()).emitWithAck(SocketEvent.READ, read);
    expect(failOnUndescribedAnswers).toThrow(/read acknowledged: .* 'userId'/);
  });
});
