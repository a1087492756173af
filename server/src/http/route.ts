import type { Request, Response } from 'express';
import type { z } from 'zod';
import { authenticateMember, type Member } from '../auth/authentication.service.js';
import type { ServerContext } from '../context.js';
import { parseInput } from './parse-input.js';

/** What the OpenAPI document and the router read from a route. */
export interface RouteDeclaration {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI form: `/flights/{id}`. */
  path: string;
  summary: string;
  tag: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** Keys are lower case, as Node.js supplies them. */
  headers?: z.ZodObject;
  body?: z.ZodType;
  /** Omit it for a response with no body. */
  response?: z.ZodType;
  /** Defaults to 200, or to 204 without `response`. */
  successStatus?: number;
  /** Defaults to `application/json`. */
  responseContentType?: string;
  /** Failures specific to this route, by status. Validation and authentication are implied. */
  errors?: Record<number, string>;
  /** Defaults to `no-store`. */
  cacheControl?: string;
  /** Skips request logging, compression, body parsing and the headers that only pages need. */
  isHighVolume?: boolean;
}

export interface Route extends RouteDeclaration {
  access: 'public' | 'member';
  successStatus: number;
  execute: (context: ServerContext, request: Request, response: Response) => Promise<unknown>;
}

interface HandlerInput<Params, Query, Headers, Body> {
  context: ServerContext;
  params: z.output<Params>;
  query: z.output<Query>;
  headers: z.output<Headers>;
  body: z.output<Body>;
  request: Request;
  response: Response;
}

/** A handler that writes to `response` itself returns nothing. */
type HandlerResult<Schema> = z.input<Schema> | void;

interface RouteDefinition<Params, Query, Headers, Body, ResponseSchema, Authentication> {
  params?: Params;
  query?: Query;
  headers?: Headers;
  body?: Body;
  response?: ResponseSchema;
  handle: (
    input: HandlerInput<Params, Query, Headers, Body> & Authentication,
  ) => HandlerResult<ResponseSchema> | Promise<HandlerResult<ResponseSchema>>;
}

function createRouteFactory<Authentication>(
  access: Route['access'],
  authenticate: (context: ServerContext, request: Request) => Promise<Authentication>,
) {
  return <
    Params extends z.ZodObject,
    Query extends z.ZodObject,
    Headers extends z.ZodObject,
    Body extends z.ZodType,
    ResponseSchema extends z.ZodType,
  >(
    definition: Omit<RouteDeclaration, 'params' | 'query' | 'headers' | 'body' | 'response'> &
      RouteDefinition<Params, Query, Headers, Body, ResponseSchema, Authentication>,
  ): Route => ({
    ...definition,
    access,
    successStatus: definition.successStatus ?? (definition.response ? 200 : 204),
    async execute(context, request, response) {
      const authentication = await authenticate(context, request);
      return definition.handle({
        ...authentication,
        context,
        request,
        response,
        params: parseRequestPart(definition.params, request.params, 'params'),
        query: parseRequestPart(definition.query, request.query, 'query'),
        headers: parseRequestPart(definition.headers, request.headers, 'headers'),
        body: parseRequestPart(definition.body, request.body, 'body'),
      });
    },
  });
}

function parseRequestPart<Schema extends z.ZodType>(
  schema: Schema | undefined,
  input: unknown,
  partName: string,
): z.output<Schema> {
  return (schema && parseInput(schema, input, partName)) as z.output<Schema>;
}

/** Declares a public route. Validation, handler types and OpenAPI all come from its schemas. */
export const defineRoute = createRouteFactory('public', () => Promise.resolve({}));

/** Declares a route that requires a member's bearer token, and passes `member` to the handler. */
export const defineMemberRoute = createRouteFactory<{ member: Member }>(
  'member',
  async (context, request) => ({ member: await authenticateMember(context, request) }),
);
