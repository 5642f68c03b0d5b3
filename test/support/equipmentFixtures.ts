import type {Schemas} from '../../src/api/types';
import {buildPage} from './builders';
import {buildDoor} from './equipmentBuilders';
import {createFakeServer, type FakeServer} from './fakeServer';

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
  server.respond(
    'GET /lockdown-card-counts',
    buildPage([
      {siteId: 'office', allValid: 280, respondersOnly: 9},
      {siteId: 'warehouse', allValid: 64, respondersOnly: 0},
      {siteId: null, allValid: 312, respondersOnly: 9},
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
