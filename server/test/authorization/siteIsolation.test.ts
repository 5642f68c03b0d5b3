import {beforeAll, describe, expect, it} from 'vitest';
import {routes} from '../../src/api/routes/index.js';
import {
  signInOperator,
  signInSiteOperator,
  type SignedInOperator,
} from '../support/operators.js';
import {connectSocket} from '../support/sockets.js';
import {shareTestServer} from '../support/testServer.js';
import {ROUTE_CASES} from './siteCases/index.js';
import {MESSAGE_CASES} from './siteCases/messages.js';
import {findOtherSiteMarkers, OWN_SITE_ID} from './siteCases/support.js';

/** A body that names another site's equipment can be refused as naming an unknown one, with 422. */
const REFUSAL_STATUSES = [403, 404, 422];

const server = shareTestServer();
let admin: SignedInOperator;
let limited: SignedInOperator;

beforeAll(async () => {
  admin = await signInOperator(server);
  limited = await signInSiteOperator(server, [OWN_SITE_ID]);
});

describe('an operator with every permission and one site', () => {
  it('is tested on every route: add a missing one to siteCases/', () => {
    expect(Object.keys(ROUTE_CASES).sort()).toEqual(
      routes.map(route => route.operationId).sort(),
    );
  });

  for (const [operationId, routeCase] of Object.entries(ROUTE_CASES)) {
    if (routeCase && 'refuses' in routeCase) {
      it(`is refused ${operationId} for another site`, async () => {
        const send = await routeCase.refuses({server, admin: admin.api});

        const refusal = await send(limited.api);

        expect(REFUSAL_STATUSES).toContain(refusal.status);
        expect((await send(admin.api)).status).toBeLessThan(300);
      });
    } else if (routeCase && 'filters' in routeCase) {
      it(`gets nothing of another site from ${operationId}`, async () => {
        const send = await routeCase.filters({server, admin: admin.api});

        const {body, status} = await send(limited.api);

        const {body: fullBody} = await send(admin.api);
        expect(status).toBeLessThan(300);
        expect(findOtherSiteMarkers(body, routeCase.marker)).toEqual([]);
        expect(findOtherSiteMarkers(fullBody, routeCase.marker)).not.toEqual(
          [],
        );
      });
    }
  }

  for (const [kind, messageCase] of Object.entries(MESSAGE_CASES)) {
    if ('cause' in messageCase) {
      it(`receives no ${kind} message of another site`, async () => {
        const handshake = {includeCounts: true};
        const full = await connectSocket(server, admin.token, handshake);
        const {messages} = await connectSocket(
          server,
          limited.token,
          handshake,
        );

        await messageCase.cause({server, admin: admin.api});

        await expect
          .poll(() =>
            findOtherSiteMarkers(
              full.messages.filter(message => message.kind === kind),
            ),
          )
          .not.toEqual([]);
        // A socket delivers in order, so whatever it was sent precedes this message.
        server.context.realtime.publish([{kind: 'session'}]);
        await expect.poll(() => messages).toContainEqual({kind: 'session'});
        expect(findOtherSiteMarkers(messages)).toEqual([]);
      });
    }
  }
});
