import supertest from 'supertest';
import {describe, expect, it} from 'vitest';
import {PERMISSIONS_BY_ROLE} from '../../src/authorization/permissions.js';
import type {Route} from '../../src/api/route.js';
import {routes} from '../../src/api/routes/index.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';

const server = shareTestServer();

function listRouteNames(access: 'public' | 'signedIn'): string[] {
  return routes
    .filter(route => route.access === access)
    .map(route => `${route.method} ${route.path}`)
    .sort();
}

function sendRequest(api: supertest.Agent, route: Route) {
  return api[route.method](route.path.replaceAll(/\{\w+\}/g, '1'));
}

describe('route access', () => {
  it('needs no session for these routes only', () => {
    expect(listRouteNames('public')).toEqual([
      'get /health',
      'get /playbacks/{token}/clip.mp4',
      'get /playbacks/{token}/live/{fileName}',
      'get /playbacks/{token}/player',
      'get /player-assets/{name}',
      'get /server-info',
      'post /session-revocations',
      'post /sign-in',
    ]);
  });

  it('leaves the permission to the service, or needs none, for these routes only', () => {
    expect(listRouteNames('signedIn')).toEqual([
      'delete /account/sessions',
      'delete /account/sessions/{id}',
      'get /account',
      'get /dashboard-counts',
      'get /lockdowns',
      'get /session',
      'get /site-counts',
      'get /sites',
      'post /account/password',
      'post /account/two-step-confirmation',
      'post /account/two-step-removal',
      'post /account/two-step-setup',
      'post /commands',
      'post /sign-out',
    ]);
  });

  it.each(routes.filter(route => route.access !== 'public'))(
    'responds 401 to $method $path without a token',
    async route => {
      const response = await sendRequest(supertest.agent(server.url), route);

      expect(response.status).toBe(401);
    },
  );

  it.each(routes.filter(route => Array.isArray(route.access)))(
    'responds 403 to $method $path without its permission',
    async route => {
      const otherPermissions = PERMISSIONS_BY_ROLE.administrator.filter(
        permission => !route.access.includes(permission),
      );
      const {api} = await signInOperator(server, otherPermissions);

      const response = await sendRequest(api, route);

      expect(response.status).toBe(403);
    },
  );
});
