import {act} from '@testing-library/react-native';
import type {Permission, Schemas, SocketMessage} from '../../src/api/types';
import {ALL_PERMISSIONS, buildPage} from './builders';
import {createFakeServer, type FakeServer} from './fakeServer';
import {advanceTime} from './renderApp';

const OFFICE = {siteId: 'office', siteName: 'Head office'};
const LIVE_STATE = {updatedAt: '2027-01-11T08:30:00.000Z', revision: 1};
const ON_SCHEDULE = {
  unlockScheduleName: null,
  isOverridden: false,
  isLockedDown: false,
};

export function buildDoor(
  overrides: Partial<Schemas['Door']> = {},
): Schemas['Door'] {
  return {
    id: 'd12',
    name: 'Server room',
    state: 'locked',
    unlockUntil: null,
    cameraId: null,
    ...OFFICE,
    ...ON_SCHEDULE,
    ...LIVE_STATE,
    ...overrides,
  };
}

export function buildFloor(
  overrides: Partial<Schemas['Floor']> = {},
): Schemas['Floor'] {
  return {
    id: 'north-1',
    cabId: 'north',
    label: '1',
    name: 'Sales',
    state: 'schedule',
    isFree: false,
    isOffline: false,
    ...ON_SCHEDULE,
    ...LIVE_STATE,
    ...overrides,
  };
}

export function buildCab(floors: Schemas['Floor'][]): Schemas['ElevatorCab'] {
  return {id: 'north', name: 'North elevator', ...OFFICE, floors};
}

export function buildPartition(
  overrides: Partial<Schemas['Partition']> = {},
): Schemas['Partition'] {
  return {
    id: 'p1',
    name: 'Offices',
    state: 'disarmed',
    cameraId: null,
    ...OFFICE,
    ...LIVE_STATE,
    ...overrides,
  };
}

export function buildLockdown(
  overrides: Partial<Schemas['Lockdown']> = {},
): Schemas['Lockdown'] {
  return {
    id: 'lockdown-1',
    startedAt: '2027-01-11T09:30:00.000Z',
    startedBy: 'Night desk',
    ...OFFICE,
    ...overrides,
  };
}

/** A newer revision of the door, unless `overrides` sets one. */
export function buildDoorMessage({
  commandId,
  ...overrides
}: Partial<Schemas['Door']> & {commandId?: string}): SocketMessage {
  return {kind: 'door', ...buildDoor({revision: 2, ...overrides}), commandId};
}

export function omitPermissions(...omitted: Permission[]) {
  return {
    permissions: ALL_PERMISSIONS.filter(name => !omitted.includes(name)),
  };
}

type Equipment = {
  doors?: Schemas['Door'][];
  cabs?: Schemas['ElevatorCab'][];
  partitions?: Schemas['Partition'][];
  lockdowns?: Schemas['Lockdown'][];
};

/** Accepts every command and confirms none. */
export function createEquipmentServer({
  doors = [buildDoor()],
  cabs = [],
  partitions = [],
  lockdowns = [],
}: Equipment = {}): FakeServer {
  const server = createFakeServer();
  server.respond('GET /doors', buildPage(doors));
  server.respond('GET /elevator-cabs', buildPage(cabs));
  server.respond('GET /partitions', buildPage(partitions));
  server.respond('GET /lockdowns', buildPage(lockdowns));
  server.respond(
    'GET /sites',
    buildPage([
      {id: 'office', name: 'Head office'},
      {id: 'warehouse', name: 'Warehouse'},
    ]),
  );
  server.respond('POST /commands', {});
  return server;
}

export function listCommands(server: FakeServer) {
  return server
    .listRequests('POST /commands')
    .map(({body}) => body as Schemas['CommandRequest']);
}

export function getLastCommandId(server: FakeServer): string {
  const command = listCommands(server).pop();
  if (!command) {
    throw new Error('The server received no POST /commands');
  }
  return command.id;
}

export async function deliverMessages(
  server: FakeServer,
  ...messages: SocketMessage[]
): Promise<void> {
  act(() => server.emitMessages(...messages));
  await advanceTime();
}

export async function disconnectServer(server: FakeServer): Promise<void> {
  act(() => server.setIsReachable(false));
  await advanceTime();
}
