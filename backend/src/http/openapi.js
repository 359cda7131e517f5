import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { VERSION } from '../paths.js';
import { OPEN } from './route-decorators.js';

const ERROR = {
  description: 'A refusal. Its message is fit to show a person.',
  content: {
    'application/json': {
      schema: {
        type: 'object',
        required: ['code', 'message'],
        properties: {
          code: { type: 'string' },
          message: { type: 'string' },
          fields: { type: 'object', additionalProperties: { type: 'string' } },
        },
      },
    },
  },
};

const IDEMPOTENCY_KEY = {
  name: 'Idempotency-Key',
  in: 'header',
  required: false,
  schema: { type: 'string', format: 'uuid' },
};

function describe(app) {
  const outline = new DocumentBuilder()
    .setTitle('Nearlend')
    .setDescription(
      'Money is in cents, distance in km, and times are ISO 8601 with an offset. A list is `{ items, nextCursor }`.',
    )
    .setVersion(VERSION)
    .addBearerAuth()
    .build();
  const document = SwaggerModule.createDocument(app, outline);
  for (const [method, operation] of Object.values(document.paths).flatMap(
    Object.entries,
  )) {
    operation.responses.default = ERROR;
    if (operation['x-access'] === OPEN) continue;
    operation.security = [{ bearer: [] }];
    if (method !== 'get') operation.parameters.push(IDEMPOTENCY_KEY);
  }
  return document;
}

export const serveOpenApi = (app) =>
  SwaggerModule.setup('api/docs', app, () => describe(app), {
    customSiteTitle: 'Nearlend API',
    swaggerOptions: { validatorUrl: null },
  });
