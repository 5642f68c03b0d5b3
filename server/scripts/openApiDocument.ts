import {
  OpenApiGeneratorV31,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import {problemSchema} from '../src/common/problem.js';
import {idempotencyHeadersSchema} from '../src/api/idempotency.js';
import type {Route} from '../src/api/route.js';
import {socketMessageSchema} from '../src/realtime/messages.js';
import {routes} from '../src/api/routes/index.js';
import {API_VERSION} from '../src/system/version.js';

const BINARY_CONTENT = {schema: {type: 'string', format: 'binary'}} as const;

export function createOpenApiDocument() {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearer',
      component: {type: 'http', scheme: 'bearer'},
    },
    {type: 'schema', schema: socketMessageSchema},
    ...routes.map(route => ({
      type: 'route' as const,
      route: describeRoute(route),
    })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: {title: 'Lintel API', version: API_VERSION},
  });
}

function describeRoute(route: Route): RouteConfig {
  return {
    method: route.method,
    path: route.path,
    operationId: route.operationId,
    summary: route.summary,
    description: Array.isArray(route.access)
      ? `Requires ${route.access.join(' or ')}.`
      : undefined,
    security: route.access === 'public' ? [] : [{bearer: []}],
    request: {
      params: route.params,
      query: route.query,
      headers: route.isIdempotent ? idempotencyHeadersSchema : undefined,
      body: describeRequestBody(route),
    },
    responses: {
      [route.status]: {
        description: 'Success',
        content: describeResultContent(route),
      },
      default: {
        description: 'Refusal or failure',
        content: {'application/problem+json': {schema: problemSchema}},
      },
    },
  };
}

function describeRequestBody({body, rawBody}: Route) {
  if (rawBody) {
    return {
      required: true,
      description: `At most ${rawBody.maxByteCount} bytes.`,
      content: {
        [rawBody.contentType]: BINARY_CONTENT,
        ...(rawBody.otherContentType && {
          [rawBody.otherContentType]: BINARY_CONTENT,
        }),
      },
    };
  }
  return (
    body && {required: true, content: {'application/json': {schema: body}}}
  );
}

function describeResultContent({result, rawResultContentTypes}: Route) {
  if (rawResultContentTypes) {
    return Object.fromEntries(
      rawResultContentTypes.map(contentType => [contentType, BINARY_CONTENT]),
    );
  }
  return result && {'application/json': {schema: result}};
}
