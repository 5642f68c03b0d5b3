import {randomUUID} from 'node:crypto';
import {assert, expect} from 'vitest';
import {hasQueuedTasks} from '../../dev/seed/syncQueue.js';
import type {Permission} from '../../src/authorization/permissions.js';
import type {CommandRequest} from '../../src/commands/schemas.js';
import type {
  Door,
  ElevatorCab,
  Floor,
  Partition,
} from '../../src/equipment/schemas.js';
import type {EventType} from '../../src/events/eventTypes.js';
import type {SecurityEvent} from '../../src/events/schemas.js';
import {signInOperator} from './operators.js';
import {connectSocket} from './sockets.js';
import type {TestServer} from './testServer.js';

/** Times on a Monday at the demo site, whose office hours are 08:00 to 18:00. */
export const BEFORE_OFFICE_HOURS = '2027-01-11T07:55:00Z';
export const DURING_OFFICE_HOURS = '2027-01-11T17:55:00Z';

type CommandFields = Pick<CommandRequest, 'action' | 'targetIds'> &
  Partial<CommandRequest>;

export type TestConsole = Awaited<ReturnType<typeof connectConsole>>;

export function createCommand(fields: CommandFields): CommandRequest {
  return {
    id: randomUUID(),
    targetType: 'door',
    sentAt: new Date().toISOString(),
    ...fields,
  };
}

/** Signs in an operator named "Night desk" and connects its socket. */
export async function connectConsole(
  server: TestServer,
  permissions?: Permission[],
) {
  const {api, token} = await signInOperator(server, permissions, 'Night desk');
  const {messages} = await connectSocket(server, token);

  async function listItems<Item>(path: string): Promise<Item[]> {
    return (await api.get(path).expect(200)).body.items;
  }

  /** Lists the confirmations and rejections of a command. */
  function listResults(commandId: string) {
    return messages.filter(
      message => 'commandId' in message && message.commandId === commandId,
    );
  }

  /** Resolves with the command's id once the server has accepted it. */
  async function sendCommand(fields: CommandFields): Promise<string> {
    const command = createCommand(fields);
    await api.post('/commands').send(command).expect(202);
    return command.id;
  }

  async function waitForResults(commandId: string, resultCount = 1) {
    await expect.poll(() => listResults(commandId)).toHaveLength(resultCount);
    return listResults(commandId);
  }

  return {
    api,
    messages,
    listItems,
    listResults,
    sendCommand,
    waitForResults,
    executeCommand: async (fields: CommandFields) =>
      waitForResults(await sendCommand(fields), fields.targetIds.length),
    getDoor: async (doorId: string) =>
      (await listItems<Door>('/doors')).find(({id}) => id === doorId),
    getFloor: async (floorId: string): Promise<Floor | undefined> =>
      (await listItems<ElevatorCab>('/elevator-cabs'))
        .flatMap(cab => cab.floors)
        .find(({id}) => id === floorId),
    getPartition: async (partitionId: string) =>
      (await listItems<Partition>('/partitions')).find(
        ({id}) => id === partitionId,
      ),
    listEvents: (type?: EventType) =>
      listItems<SecurityEvent>(type ? `/events?type=${type}` : '/events'),
  };
}

export function getRelayMode(
  server: Pick<TestServer, 'simulator'>,
  accessPointId: string,
) {
  return server.simulator.getAccessPointStatus(accessPointId).mode;
}

/** Puts a card directly into the memory of the door's controller. */
export async function writeCredentialForAllHours(
  {context}: TestServer,
  doorId: string,
  cardNumber: string,
): Promise<void> {
  const door = context.equipment.findAccessPoint(doorId);
  assert(door);
  // A reconciliation would delete the card, which is not in the database.
  await expect.poll(() => hasQueuedTasks(context.database)).toBe(false);
  await context.adapters.accessControl.writeCredential(
    door.definition.controllerId,
    {
      cardNumber,
      pin: null,
      validFrom: null,
      expiresOn: null,
      grants: context.installation.schedules.map(schedule => ({
        accessPointId: doorId,
        schedule,
      })),
    },
  );
}

export function runModeCheck({context}: TestServer): Promise<void> {
  return context.equipment.checkModes();
}
