import type supertest from 'supertest';
import type {AccessHolder} from '../../src/history/schemas.js';
import {setClock} from '../support/clock.js';
import {signInOperator} from '../support/operators.js';
import type {TestServer} from '../support/testServer.js';

/** Steps the clock to noon UTC of `date`, which ends earlier sessions, and signs in. */
export async function signInOn(server: TestServer, date: string) {
  setClock(`${date}T12:00:00Z`);
  return (await signInOperator(server)).api;
}

/** Returns "last name, level, schedule, first date, last date" for each grant. */
export async function listHeldGrants(
  api: supertest.Agent,
  accessPointId: string,
  query: object = {},
): Promise<string[]> {
  const {body} = await api
    .get(`/access-points/${accessPointId}/cardholders`)
    .query(query)
    .expect(200);
  return (body.items as AccessHolder[]).flatMap(({lastName, grants}) =>
    grants.map(grant =>
      [
        lastName,
        grant.accessLevelName,
        grant.scheduleName,
        grant.startedAt.slice(0, 10),
        grant.endedAt?.slice(0, 10) ?? 'open',
      ].join(', '),
    ),
  );
}
