import { REFUSALS } from '@nearlend/rules/refusals';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';

const JSON_TYPE = 'application/json';
const SCHEMAS = '#/components/schemas/';
const REFUSAL = {
  content: { [JSON_TYPE]: { schema: { $ref: `${SCHEMAS}Refusal` } } },
};
const NO_SUCH_OPERATION = { responses: { '4XX': REFUSAL } };
const API_PATH = /^\/api\/(?!docs)/;

/** The reference leaves objects open, so that clients allow for new fields. Our own answers get no such leave. */
function tighten(key, schema) {
  if (schema?.type !== 'object') return schema;
  // Nest's way to write "this schema, or null".
  if (schema.nullable && schema.allOf)
    return { if: { type: 'null' }, else: { allOf: schema.allOf } };
  return schema.properties
    ? { additionalProperties: false, ...schema }
    : schema;
}

const inWords = ({ instancePath, message, params }) =>
  [`body${instancePath}`, message, params.additionalProperty]
    .filter(Boolean)
    .join(' ');

/** Holds answers against an OpenAPI document. Each method gives a list of faults, in words. */
export class ApiReference {
  // Ajv compiles a schema when it is first asked for. The document's own validity has a test.
  #ajv = new Ajv({
    allErrors: true,
    inlineRefs: false,
    meta: false,
    validateSchema: false,
    code: { optimize: false },
    keywords: ['components', 'example'],
  });
  #operations;

  constructor({ paths, components }) {
    addFormats(this.#ajv).addSchema(
      JSON.parse(JSON.stringify({ components }), tighten),
      'api',
    );
    this.#operations = Object.entries(paths).flatMap(([path, operations]) =>
      Object.entries(operations).map(([verb, { responses }]) => ({
        pattern: new RegExp(
          `^${verb} ${path.replace(/{\w+}/g, '[^/]+')}/?$`,
          'i',
        ),
        responses,
      })),
    );
  }

  faultsOfAnswer(method, path, { status, headers, body }) {
    const operation = this.#operations.find(({ pattern }) =>
      pattern.test(`${method} ${path}`),
    );
    // The web app, and the reference itself.
    if (!operation && !API_PATH.test(path)) return [];

    const { responses } = operation ?? NO_SUCH_OPERATION;
    const response = responses[status] ?? responses[`${String(status)[0]}XX`];
    if (!response) return ['the status is not described'];
    if (!response.content)
      return Buffer.isBuffer(body) && body.length === 0
        ? []
        : ['no body is described'];

    const type = headers.get('content-type')?.split(';')[0];
    if (!response.content[type]) return [`${type} is not described`];
    if (type !== JSON_TYPE) return body.length > 0 ? [] : ['the body is empty'];

    const name = response.content[type].schema.$ref.slice(SCHEMAS.length);
    const faults = this.faultsOfBody(name, body);
    if (faults.length > 0 || status < 400) return faults;
    return REFUSALS[body.code.toUpperCase()].status === status
      ? []
      : [`the status is not that of ${body.code}`];
  }

  faultsOfBody(schemaName, body) {
    const validate = this.#ajv.getSchema(`api${SCHEMAS}${schemaName}`);
    if (!validate) return ['no schema describes it'];
    return validate(body)
      ? []
      : validate.errors.filter(({ keyword }) => keyword !== 'if').map(inWords);
  }
}
