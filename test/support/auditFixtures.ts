import type {Schemas} from '../../src/api/types';
import {buildAuditEntry} from './auditBuilders';
import {buildPage} from './builders';
import {createFakeServer, type FakeServer} from './fakeServer';
import {renderSignedInApp} from './renderApp';
import {openArea} from './steps';

export function createAuditServer(
  entries = [buildAuditEntry()],
  server = createFakeServer(),
): FakeServer {
  server.respond('GET /audit-entries', buildPage(entries));
  server.respond(
    'GET /audit-operators',
    buildPage([{id: 'operator-2', username: 'hr', displayName: 'Inès Moreau'}]),
  );
  return server;
}

export async function openAuditTrail(
  server = createAuditServer(),
  session?: Partial<Schemas['Session']>,
) {
  jest.setSystemTime(new Date('2026-07-10T12:00:00Z'));
  await renderSignedInApp({server, session});
  await openArea('Audit');
  return {
    server,
    getLastQuery: () => server.listRequests('GET /audit-entries').pop()?.params,
  };
}
