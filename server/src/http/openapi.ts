import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import type { ErrorStatus } from './errors.js';
import { idempotencyHeadersSchema, type Route, type RouteDefinition } from './route.js';

const SECURITY_SCHEME_NAME = 'sessionToken';

const ERROR_DESCRIPTIONS: Record<ErrorStatus, string> = {
  400: 'Invalid input',
  401: 'No valid session',
  402: 'Insufficient funds',
  403: 'Not permitted',
  404: 'Not found',
  409: 'State conflict',
  413: 'Request too large',
  415: 'Unsupported media type',
  429: 'Too many requests',
  500: 'Internal error',
  502: 'Provider failure',
  503: 'Database unavailable',
};

const errorBodySchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'ErrorBody' });

export function createOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', SECURITY_SCHEME_NAME, {
    type: 'http',
    scheme: 'bearer',
  });
  for (const { definition } of routes) {
    registry.registerPath(describeOperation(definition));
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Spotlot API',
      version: '1.0.0',
      description:
        'Money is integer cents. Times are ISO 8601 in UTC. Every response carries the current time in X-Server-Time.',
    },
  });
}

function describeOperation(definition: RouteDefinition): RouteConfig {
  const { method, path, operationId, summary, access, params, query } = definition;
  return {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    operationId,
    summary,
    security: access === 'public' ? [] : [{ [SECURITY_SCHEME_NAME]: [access] }],
    request: {
      params,
      query,
      headers: definition.isIdempotent ? idempotencyHeadersSchema : undefined,
      body: describeBody(definition),
    },
    responses: { ...describeSuccess(definition), ...describeErrors(definition) },
  };
}

function describeBody({ body, unparsedBody }: RouteDefinition): ZodRequestBody | undefined {
  if (unparsedBody) {
    return {
      required: true,
      content: { [unparsedBody.contentType]: { schema: unparsedBody.schema } },
    };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeSuccess({ response, isHtml }: RouteDefinition): RouteConfig['responses'] {
  if (!response) {
    return { 204: { description: 'Success' } };
  }
  const contentType = isHtml ? 'text/html' : 'application/json';
  return { 200: { description: 'Success', content: { [contentType]: { schema: response } } } };
}

function describeErrors(definition: RouteDefinition): RouteConfig['responses'] {
  const { access, params, query, body, errorStatuses = [] } = definition;
  const statuses: ErrorStatus[] = [...errorStatuses, 503];
  if (params ?? query ?? body) {
    statuses.push(400);
  }
  if (access !== 'public') {
    statuses.push(401);
  }
  if (access === 'reviewer') {
    statuses.push(403);
  }
  if (params) {
    statuses.push(404);
  }
  if (body) {
    statuses.push(413);
  }
  const content = { 'application/json': { schema: errorBodySchema } };
  return Object.fromEntries(
    statuses.map(status => [status, { description: ERROR_DESCRIPTIONS[status], content }]),
  );
}
