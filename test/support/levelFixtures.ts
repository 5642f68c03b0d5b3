import {act} from '@testing-library/react-native';
import type {AccessLevel} from '../../src/api/accessLevels';
import type {AccessPoint} from '../../src/api/accessPoints';
import type {Schemas} from '../../src/api/types';
import {buildPage} from './builders';
import {buildCard, buildCardPage} from './cardBuilders';
import {createFakeServer, type FakeServer} from './fakeServer';
import {ACCESS_POINTS, ALWAYS, buildLevel, OFFICE_HOURS} from './levelBuilders';
import {renderSignedInApp} from './renderApp';
import {advanceTime, openArea, pressButton} from './steps';

/** Responds to reads with `levels`, and accepts every write. A created level has the id "new-level". */
export function serveLevels(server: FakeServer, levels: AccessLevel[]): void {
  function storeLevel(level: AccessLevel, body: unknown): AccessLevel {
    const storedLevel = {
      ...level,
      ...(body as Schemas['NewAccessLevel']),
      revision: level.revision + 1,
    };
    serveLevels(server, [
      ...levels.filter(({id}) => id !== level.id),
      storedLevel,
    ]);
    return storedLevel;
  }

  server.respond('GET /access-levels', buildPage(levels));
  server.respond('POST /access-levels', ({body}) =>
    storeLevel(buildLevel({id: 'new-level'}), body),
  );
  for (const level of levels) {
    const path = `/access-levels/${level.id}`;
    server.respond(`GET ${path}`, level);
    server.respond(`PUT ${path}`, ({body}) => storeLevel(level, body));
    server.respond(`POST ${path}/assignments`, level);
    server.respond(`DELETE ${path}`, () =>
      serveLevels(
        server,
        levels.filter(({id}) => id !== level.id),
      ),
    );
  }
}

export function serveInstallation(
  server: FakeServer,
  points = ACCESS_POINTS,
): void {
  server.respond('GET /access-points', buildPage(points));
  server.respond('GET /schedules', buildPage([ALWAYS, OFFICE_HOURS]));
}

type Options = {
  levels?: AccessLevel[];
  points?: AccessPoint[];
  session?: Partial<Schemas['Session']>;
};

export async function renderAppWithLevels({
  levels = [buildLevel()],
  points,
  session,
}: Options = {}) {
  const server = createFakeServer();
  serveLevels(server, levels);
  serveInstallation(server, points);
  server.respond('GET /cards', buildCardPage([buildCard()]));
  return renderSignedInApp({server, session});
}

export async function openLevelList(options?: Options) {
  const app = await renderAppWithLevels(options);
  await openArea('Levels');
  return app;
}

export async function openLevel(options?: Options) {
  const app = await openLevelList(options);
  await pressButton(/^Engineering/);
  return app;
}

export const UPDATE_ROUTE = 'PUT /access-levels/level-1';

export async function deliverLevelChange(
  server: FakeServer,
  level: AccessLevel,
) {
  serveLevels(server, [level]);
  act(() =>
    server.emitMessages({kind: 'accessLevel', id: level.id, change: 'updated'}),
  );
  await advanceTime(1000);
}

export async function saveAndGetUpdate(server: FakeServer) {
  await pressButton('Save level');
  return server.listRequests(UPDATE_ROUTE).at(-1)?.body;
}
