import type {Request, Response} from 'express';
import type {z} from 'zod';
import type {Actor} from '../authorization/actor.js';
import type {Permission} from '../authorization/permissions.js';
import type {AppContext} from './context.js';

/** Who may call a route: anyone, any signed-in operator, or an operator with one of the listed permissions. */
type RouteAccess = 'public' | 'signedIn' | Permission[];

type HandlerInput<Access, Params, Query, Body> = {
  context: AppContext;
  actor: Access extends 'public' ? null : Actor;
  params: z.output<Params>;
  query: z.output<Query>;
  body: z.output<Body>;
  request: Request;
  response: Response;
};

export type Route<
  Access extends RouteAccess = RouteAccess,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Result extends z.ZodType = z.ZodType,
> = {
  method: 'get' | 'post' | 'put' | 'delete';
  /** In OpenAPI notation: `/cards/{id}`. */
  path: string;
  operationId: string;
  summary: string;
  access: Access;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Accepts bytes instead of JSON. `body` is then `z.instanceof(Buffer)`. */
  rawBody?: {
    contentType: string;
    otherContentType?: string;
    maxByteCount: number;
  };
  /** Accepts an Idempotency-Key. The service must call `storeWriteResult` in its transaction. */
  isIdempotent?: boolean;
  /** For a large result: operators with the same sites share one response per value, which must include any parameters. */
  getResultVersion?(
    input: HandlerInput<Access, Params, Query, Body>,
  ): Promise<string> | string;
  status: 200 | 201 | 202 | 204;
  /** The JSON that `handle` returns. */
  result?: Result;
  /** Set when `handle` writes bytes to `response` itself. */
  rawResultContentTypes?: string[];
  handle(
    input: HandlerInput<Access, Params, Query, Body>,
  ): Promise<z.input<Result>> | z.input<Result>;
};

/** Types the handler from the route's schemas, which also validate the request and generate openapi.json. */
export function defineRoute<
  Access extends RouteAccess,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType = z.ZodVoid,
>(route: Route<Access, Params, Query, Body, Result>): Route {
  return route;
}
