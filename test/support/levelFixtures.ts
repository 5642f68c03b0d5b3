import {fireEvent, screen} from '@testing-library/react-native';
import type {AccessLevel, LevelEntry} from '../../src/api/accessLevels';
import type {AccessPoint, Schedule} from '../../src/api/accessPoints';
import type {Schemas} from '../../src/api/types';
import {buildPage} from './builders';
import {buildCard, buildCardPage} from './cardBuilders';
import {createFakeServer, type FakeServer} from './fakeServer';
import {
  advanceTime,
  openArea,
  pressButton,
  renderSignedInApp,
} from './renderApp';

const ALWAYS: Schedule = {
  id: 'always',
  name: 'Always',
  intervals: [
    {
      days: ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'],
      start: '00:00',
      end: '24:00',
    },
  ],
};

export const OFFICE_HOURS: Schedule = {
  id: 'office-hours',
  name: 'Office hours',
  intervals: [
    {days: ['mon', 'tue', 'wed', 'thu', 'fri'], start: '08:00', end: '18:00'},
  ],
};

export function buildDoorPoint(id: string, name: string): AccessPoint {
  return {
    id,
    name,
    type: 'door',
    siteId: 'office',
    siteName: 'Head office',
    cabId: null,
    cabName: null,
    label: null,
  };
}

function buildFloorPoint(
  cabId: string,
  cabName: string,
  label: string,
  name: string,
): AccessPoint {
  return {
    ...buildDoorPoint(`${cabId}-${label}`, name),
    type: 'floor',
    cabId,
    cabName,
    label,
  };
}

export const ACCESS_POINTS = [
  buildDoorPoint('d1', 'Front lobby'),
  buildDoorPoint('d3', 'Cafeteria'),
  buildDoorPoint('d12', 'Server room'),
  buildFloorPoint('north', 'North elevator', '3', 'Design'),
  buildFloorPoint('north', 'North elevator', '4', 'Research'),
  buildFloorPoint('south', 'South elevator', '5', 'Finance'),
];

export function buildEntry(
  targetId: string,
  scheduleId = 'always',
  targetType: LevelEntry['targetType'] = 'door',
): LevelEntry {
  return {targetType, targetId, scheduleId};
}

export function buildLevel(overrides: Partial<AccessLevel> = {}): AccessLevel {
  return {
    id: 'level-1',
    name: 'Engineering',
    doorCount: 1,
    floorCount: 0,
    cardCount: 0,
    revision: 1,
    entries: [buildEntry('d12', 'office-hours')],
    ...overrides,
  };
}

/** Answers reads with `levels`, and accepts every write. A created level has the id "new-level". */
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

export function serveSiteDefinition(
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
  serveSiteDefinition(server, points);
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

export async function pressToggle(
  role: 'checkbox' | 'radio' | 'switch',
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime();
}
