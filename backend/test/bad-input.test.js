import { ROUTE_ARGS_METADATA } from '@nestjs/common/constants.js';
import { RouteParamtypes } from '@nestjs/common/enums/route-paramtypes.enum.js';
import { ModulesContainer } from '@nestjs/core';
import fc from 'fast-check';
import {
  itemFields,
  LONDON,
  newEmail,
  newLender,
  newMember,
  PASSWORD,
  rental,
  requestFields,
} from '../../testing/factories.js';
import { documentedRoutes } from './support/routes.js';
import { refused, startServer } from './support/test-server.js';

let server, lender, agent, idFor, goodValues;
beforeAll(async () => {
  server = await startServer();
  [lender, agent] = await Promise.all([newLender(server), server.newAgent()]);
  const { item, booking } = await rental(
    { lender, borrower: await newMember(server) },
    'completed',
  );
  const claim = await lender.post(`/api/bookings/${booking.id}/claims`, {
    type: 'damaged',
    description: 'Bent',
  });
  idFor = (path) =>
    path.includes('claims/')
      ? claim.id
      : path.includes('/items/')
        ? item.id
        : booking.id;
  goodValues = {
    ...(await itemFields(lender)),
    ...requestFields(server, item),
    ...LONDON,
    email: newEmail(),
    password: PASSWORD,
    phone: '+447911123456',
    code: '123456',
    refreshToken: 'x',
    unsignedToken: 'x',
    until: booking.end,
    stars: 3,
    type: 'damaged',
    description: 'Text',
    severity: 'low',
    body: 'Text',
    status: 'rejected',
    resolution: 'Text',
    outcome: 'refund_all',
  };
});

test('every body, query and path that a handler takes is bound to a DTO', () => {
  const inputs = [
    RouteParamtypes.BODY,
    RouteParamtypes.QUERY,
    RouteParamtypes.PARAM,
  ];
  const bound = [...server.app.get(ModulesContainer).values()]
    .flatMap((module) => [...module.controllers.values()])
    .flatMap(({ metatype: controller }) =>
      Object.getOwnPropertyNames(controller.prototype).flatMap((method) =>
        Object.entries(
          Reflect.getMetadata(ROUTE_ARGS_METADATA, controller, method) ?? {},
        )
          .filter(([key]) => inputs.includes(Number(key.split(':')[0])))
          .map(([, { index }]) => ({
            handler: `${controller.name}.${method}`,
            checks: Reflect.getMetadata(
              'design:paramtypes',
              controller.prototype,
              method,
            )?.[index]?.checks,
          })),
      ),
    );
  expect(bound.length).toBeGreaterThan(40);
  expect(bound.filter(({ checks }) => !checks)).toEqual([]);
});

const AWKWARD = [
  null,
  true,
  0,
  -1,
  1.5,
  1e308,
  2 ** 53,
  '',
  ' ',
  '\0',
  '\ud800',
  'NaN',
  '1e999',
  '../../etc',
  "'; --",
  '%',
  'x'.repeat(5000),
  [],
  [[]],
  [null],
  [{}],
  {},
  { constructor: 'x' },
  { length: 9 },
  { toString: 1 },
  JSON.parse('{"__proto__":{"a":1}}'),
  '0000-00-00T00:00:00Z',
  '2999-12-31T23:59:59+14:00',
];
const anyValue = fc.oneof(
  fc.constantFrom(...AWKWARD),
  fc.jsonValue({ maxDepth: 3 }),
  fc.string({ unit: 'binary' }),
);
const asText = (value) =>
  typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);

const rowCounts = async () => {
  const models = [
    'account',
    'session',
    'item',
    'photo',
    'booking',
    'ledgerEntry',
    'claim',
    'claimReply',
    'review',
    'blockedPeriod',
  ];
  return Promise.all(models.map((model) => server.db[model].count()));
};

/** A request that is right except in one place. */
function spoil({ path, operation, bodySchema }, place, value) {
  const good = (names) =>
    Object.fromEntries(names.map((name) => [name, goodValues[name]]));
  const required = operation.parameters.filter(
    (p) => p.in === 'query' && (p.required || p.name in LONDON),
  );
  const parts = {
    path: {},
    query: good(required.map(({ name }) => name)),
    body: bodySchema && good(bodySchema.required ?? []),
  };
  if (place.name)
    parts[place.in][place.name] = place.in === 'body' ? value : asText(value);
  const filled = path.replace(/{(\w+)}/, (_, name) =>
    name in parts.path
      ? `x${encodeURIComponent(parts.path[name])}`
      : idFor(path),
  );
  return [
    `${filled}?${new URLSearchParams(parts.query)}`,
    place.name ? parts.body : JSON.stringify(value),
  ];
}

test('seeded bad input to every documented field is never a 500, and a refusal stores nothing', async () => {
  let refusals = 0;
  for (const route of await documentedRoutes(server)) {
    const places = [
      ...route.operation.parameters.filter(
        (parameter) => parameter.in !== 'header',
      ),
      ...Object.keys(route.bodySchema?.properties ?? {}).map((name) => ({
        in: 'body',
        name,
      })),
      ...(route.operation.requestBody ? [{ in: 'body' }] : []),
    ];
    const caller = route.path.includes('/agent/') ? agent : lender;
    for (const place of places) {
      const before = await rowCounts();
      let accepted = false;
      for (const value of [
        ...AWKWARD,
        ...fc.sample(anyValue, { seed: refusals, numRuns: 8 }),
      ]) {
        const { status, body } = await caller.sendOnce(
          route.method,
          ...spoil(route, place, value),
        );
        const explained =
          status < 400 ||
          Buffer.isBuffer(body) ||
          Boolean(body.code && body.message);
        expect({
          route: route.name,
          place: place.name,
          value,
          status,
          fine: status < 500 && explained,
        }).toMatchObject({ fine: true });
        if (status < 400) accepted = true;
        else refusals += 1;
      }
      if (!accepted) expect(await rowCounts()).toEqual(before);
    }
    await lender.get('/api/me');
    await agent.get('/api/me');
  }
  expect(refusals).toBeGreaterThan(3000);
});

test.each([
  ['broken JSON', '/api/me', '{"displayName":', 400],
  [
    'a body past 100 KB',
    '/api/me',
    JSON.stringify({ displayName: 'a' }).padEnd(100 * 1024 + 1),
    413,
  ],

  ['a broken escape in the path', '/api/items/%E0%A4%A', '{}', 400],
  ['an unknown route', '/api/nowhere', '{}', 404],
])('%s is refused in the one error shape', async (_, path, body, status) => {
  expect(await lender.send('PATCH', path, body)).toMatchObject(refused(status));
});

test('answers carry security headers, and the API reference is served', async () => {
  const { status, headers } = await server.visitor.send('GET', '/api/docs');
  expect([status, headers.get('x-content-type-options')]).toEqual([
    200,
    'nosniff',
  ]);
  expect(headers.get('content-security-policy')).toContain(
    "default-src 'self'",
  );
});
