import { DocumentBuilder, getSchemaPath, SwaggerModule } from '@nestjs/swagger';
import { VERSION } from '../paths.js';
import { RefusalAnswer } from './refusal-answer.dto.js';
import { OPEN } from './route-decorators.js';

const JSON_TYPE = 'application/json';

const refusal = (description) => ({
  description,
  content: { [JSON_TYPE]: { schema: { $ref: getSchemaPath(RefusalAnswer) } } },
});

const FAILURES = {
  '4XX': refusal('The call is refused'),
  '5XX': refusal('The server, or something that it needs, has failed'),
};

const IDEMPOTENCY_KEY = {
  name: 'Idempotency-Key',
  in: 'header',
  required: false,
  schema: { type: 'string', format: 'uuid' },
};

const bodyOf = ({ content }, { components }) =>
  components.schemas[content?.[JSON_TYPE]?.schema.$ref?.split('/').at(-1)];

function describe(app) {
  const outline = new DocumentBuilder()
    .setTitle('Nearlend')
    .setDescription(
      'Money is in cents and distance in km. Times are ISO 8601: sent with any offset, and answered in UTC with milliseconds.',
    )
    .setVersion(VERSION)
    .addBearerAuth()
    .build();
  const document = SwaggerModule.createDocument(app, outline, {
    extraModels: [RefusalAnswer],
  });
  for (const [method, operation] of Object.values(document.paths).flatMap(
    Object.entries,
  )) {
    for (const response of Object.values(operation.responses))
      response.description ||= bodyOf(response, document)?.description ?? '';
    Object.assign(operation.responses, FAILURES);
    if (operation['x-access'] === OPEN) continue;
    operation.security = [{ bearer: [] }];
    if (method !== 'get') operation.parameters.push(IDEMPOTENCY_KEY);
  }
  return document;
}

export const serveOpenApi = (app) =>
  SwaggerModule.setup('api/docs', app, () => describe(app), {
    customSiteTitle: 'Nearlend API',
    swaggerOptions: { validatorUrl: null, defaultModelExpandDepth: 2 },
  });
