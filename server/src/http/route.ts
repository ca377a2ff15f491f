import type { Request, Response } from 'express';
import { z } from 'zod';
import type { IdempotencyKey } from '../db/idempotency.js';
import type { Dependencies } from '../dependencies.js';
import { computeSha256Hex } from '../utils/hash.js';
import { authorizeRequest, type Access, type SessionUser } from './authentication.js';
import type { ErrorStatus } from './errors.js';
import { parseInput } from './validation.js';

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': z
    .string()
    .min(1)
    .max(200, 'Idempotency-Key has at most 200 characters.')
    .optional(),
});

export interface RouteDefinition {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  operationId: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Documents a body that the handler reads from `request` itself. */
  unparsedBody?: { contentType: string; schema: z.ZodType };
  /** Fields that it does not declare are removed. Without it the route answers 204. */
  response?: z.ZodType;
  /** The response is a page instead of JSON. */
  isHtml?: boolean;
  isIdempotent?: boolean;
  /** Statuses beyond those that follow from `access` and the request schemas. */
  errorStatuses?: ErrorStatus[];
}

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface RouteInput<Definition extends RouteDefinition> {
  user: Definition['access'] extends 'public' ? undefined : SessionUser;
  params: Parsed<Definition['params']>;
  query: Parsed<Definition['query']>;
  body: Parsed<Definition['body']>;
  idempotencyKey: IdempotencyKey | undefined;
  request: Request;
  response: Response;
}

type RouteHandler<Definition extends RouteDefinition> = (
  dependencies: Dependencies,
  input: RouteInput<Definition>,
) => RouteResult<Definition> | Promise<RouteResult<Definition>>;

type RouteResult<Definition extends RouteDefinition> = Definition['response'] extends z.ZodType
  ? z.input<Definition['response']>
  : void;

export interface Route {
  definition: RouteDefinition;
  handleRequest(dependencies: Dependencies, request: Request, response: Response): Promise<void>;
}

/** Declares a route once: its schemas validate requests, type `handler` and produce openapi.json. */
export function defineRoute<const Definition extends RouteDefinition>(
  definition: Definition,
  handler: RouteHandler<Definition>,
): Route {
  return {
    definition,
    async handleRequest(dependencies, request, response) {
      const user = await authorizeRequest(
        dependencies,
        definition.access,
        request.headers.authorization,
      );
      const parsedRequest = {
        params: definition.params && parseInput(definition.params, request.params),
        query: definition.query && parseInput(definition.query, request.query),
        body: definition.body && parseInput(definition.body, request.body ?? {}),
      };
      const key =
        definition.isIdempotent &&
        parseInput(idempotencyHeadersSchema, request.headers)['idempotency-key'];
      const idempotencyKey =
        user && key
          ? {
              userId: user.id,
              key,
              requestHash: computeSha256Hex(definition.operationId + JSON.stringify(parsedRequest)),
              createdAt: dependencies.clock.getCurrentTime(),
            }
          : undefined;

      const input = { user, idempotencyKey, request, response, ...parsedRequest };
      const result = await handler(dependencies, input as RouteInput<Definition>);
      sendResult(response, definition, result);
    },
  };
}

function sendResult(response: Response, definition: RouteDefinition, result: unknown): void {
  if (!definition.response) {
    response.status(204).end();
  } else if (definition.isHtml) {
    response.type('html').send(definition.response.parse(result));
  } else {
    response.json(definition.response.parse(result));
  }
}
