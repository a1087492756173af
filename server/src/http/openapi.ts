import { OpenAPIRegistry, OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import type { ResponseConfig, RouteConfig } from '@asteasolutions/zod-to-openapi';
import { problemSchema } from './problem.js';
import type { Route } from './route.js';

export function createOpenApiDocument(routes: Route[]) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerAuth', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describeRoute(route));

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Godwit API',
      version: '1.0.0',
      description: 'Instants are ISO 8601 with an offset. Money is integer NZD cents.',
    },
  });
}

function describeRoute(route: Route): RouteConfig {
  const { operationId, method, path, summary, params, query, headers, body } = route;
  const errorResponses = Object.entries(listErrors(route)).map(
    ([status, description]): [string, ResponseConfig] => [
      status,
      { description, content: { 'application/problem+json': { schema: problemSchema } } },
    ],
  );

  return {
    operationId,
    method,
    path,
    summary,
    tags: [route.tag],
    security: route.access === 'member' ? [{ bearerAuth: [] }] : [],
    request: {
      params,
      query,
      headers,
      body: body && { required: true, content: { 'application/json': { schema: body } } },
    },
    responses: {
      [route.successStatus]: {
        description: 'Success',
        content: route.response && {
          [route.responseContentType ?? 'application/json']: { schema: route.response },
        },
      },
      ...Object.fromEntries(errorResponses),
    },
  };
}

function listErrors(route: Route): Record<number, string> {
  const errors: Record<number, string> = {};
  if (route.params ?? route.query ?? route.headers ?? route.body) {
    errors[400] = 'The input is invalid';
  }
  if (route.access === 'member') errors[401] = 'The access token is missing, invalid or expired';
  return { ...errors, ...route.errors };
}
