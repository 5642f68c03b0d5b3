import {promisify} from 'node:util';
import express, {type Request, type RequestHandler} from 'express';
import type {z} from 'zod';
import {requirePermission, type Actor} from '../authorization/actor.js';
import {ProblemError} from '../common/problem.js';
import {createJsonCache} from '../http/jsonCache.js';
import type {AppContext} from './context.js';
import {handleRequestOnce, idempotencyHeadersSchema} from './idempotency.js';
import type {Route} from './route.js';

const MAX_JSON_BYTE_COUNT = 512 * 1024;
const MAX_INVALID_FIELD_COUNT = 20;

export function createRouter(
  context: AppContext,
  routes: Route[],
): express.Router {
  const router = express.Router();
  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, createRequestHandler(context, route));
  }
  return router;
}

function createRequestHandler(
  context: AppContext,
  route: Route,
): RequestHandler {
  const contentType = route.rawBody?.contentType ?? 'application/json';
  const contentTypes = [
    contentType,
    route.rawBody?.otherContentType ?? [],
  ].flat();
  const readBody = promisify(
    route.rawBody
      ? express.raw({type: contentTypes, limit: route.rawBody.maxByteCount})
      : express.json({limit: MAX_JSON_BYTE_COUNT}),
  );

  const sendCachedJson = createJsonCache();

  return async (request, response) => {
    // Authorization comes first, so the body of a refused request is never buffered.
    let actor = await authorizeRequest(context, route, request);
    if (route.body) {
      if (request.is(contentTypes) === false) {
        throw new ProblemError(
          'UNSUPPORTED_MEDIA_TYPE',
          `Content-Type must be ${contentTypes.join(' or ')}`,
        );
      }
      const isBodyPending = !request.complete;
      await readBody(request, response);
      // A client can delay the body for 5 minutes (Node's requestTimeout), past a revocation of its rights.
      if (isBodyPending) {
        actor = await authorizeRequest(context, route, request);
      }
    }

    const input = {
      context,
      params: route.params ? parseInput(route.params, request.params) : {},
      query: route.query ? parseInput(route.query, request.query) : {},
      body: route.body && parseInput(route.body, request.body),
      request,
      response,
    };
    if (route.getResultVersion) {
      const cacheKey = JSON.stringify([
        await route.getResultVersion({...input, actor}),
        actor?.siteIds,
      ]);
      return sendCachedJson(request, response, cacheKey, () =>
        route.handle({...input, actor}),
      );
    }

    const key =
      route.isIdempotent &&
      parseInput(idempotencyHeadersSchema, request.headers)['idempotency-key'];
    const result = await (actor && key
      ? handleRequestOnce(context.database, {actor, request, key}, keyedActor =>
          route.handle({...input, actor: keyedActor}),
        )
      : route.handle({...input, actor}));

    if (route.result) {
      response.status(route.status).json(result);
    } else if (!route.rawResultContentTypes) {
      response.status(route.status).end();
    }
  };
}

async function authorizeRequest(
  context: AppContext,
  route: Route,
  request: Request,
): Promise<Actor | null> {
  if (route.access === 'public') {
    return null;
  }
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const actor = token
    ? await context.sessions.authenticateToken(token, context.database)
    : null;
  if (!actor) {
    throw new ProblemError(
      'SESSION_ENDED',
      'The bearer token is missing, unknown or expired',
    );
  }
  if (route.access !== 'signedIn') {
    requirePermission(actor, ...route.access);
  }
  return actor;
}

export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const invalidFields = result.error.issues
    .slice(0, MAX_INVALID_FIELD_COUNT)
    .map(issue => ({path: issue.path.join('.'), message: issue.message}));
  const detail = invalidFields
    .map(field => `${field.path || 'body'}: ${field.message}`)
    .join('; ');
  throw new ProblemError('INVALID_REQUEST', detail, {invalidFields});
}
