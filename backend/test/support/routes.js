import { ApiClient } from '../../../testing/api-client.js';

/** Every operation in the server's OpenAPI document, each named like "GET /api/items/{id}". */
export async function documentedRoutes(server) {
  const { paths, components } = await new ApiClient(server).get(
    '/api/docs-json',
  );
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([verb, operation]) => {
      const method = verb.toUpperCase();
      const reference =
        operation.requestBody?.content['application/json']?.schema.$ref;
      return {
        name: `${method} ${path}`,
        method,
        path,
        operation,
        bodySchema:
          reference && components.schemas[reference.split('/').at(-1)],
      };
    }),
  );
}
