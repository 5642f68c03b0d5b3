import type {SocketMessage} from '../../../src/realtime/messages.js';
import {createCommand} from '../../support/equipment.js';
import {storeEvent} from '../../support/events.js';
import {createOtherMute} from './alarms.js';
import {startOtherLockdown} from './equipment.js';
import {createOtherFloorPlan} from './floorPlans.js';
import {startOtherRollCall} from './rollCalls.js';
import {
  OTHER_DOOR_ID,
  OWN_SESSION,
  SHARED_CARDS,
  type CaseContext,
} from './support.js';

export type MessageCase =
  /** Causes a message of this kind that has an id of the other site. */
  {cause: (context: CaseContext) => Promise<unknown>} | {exemption: string};

const SENDER_ONLY = {exemption: "Goes only to the command's sender"};

const OTHER_ALARM: MessageCase = {
  cause: ({server}) => storeEvent(server, {sourceId: OTHER_DOOR_ID}),
};

function causeByCommand(
  fields: Parameters<typeof createCommand>[0],
): MessageCase {
  return {
    cause: ({admin}) =>
      admin.post('/commands').send(createCommand(fields)).expect(202),
  };
}

export const MESSAGE_CASES: Record<SocketMessage['kind'], MessageCase> = {
  session: OWN_SESSION,
  event: OTHER_ALARM,
  alarmGroup: OTHER_ALARM,
  alarmMute: {cause: createOtherMute},
  bulkAcknowledgement: {
    exemption: 'Is built from the event messages that the socket would receive',
  },
  dashboardCounts: OTHER_ALARM,
  siteCounts: OTHER_ALARM,
  activity: OTHER_ALARM,
  door: causeByCommand({action: 'lock', targetIds: [OTHER_DOOR_ID]}),
  floor: causeByCommand({
    targetType: 'floor',
    action: 'setSecured',
    targetIds: ['north-2'],
  }),
  partition: causeByCommand({
    targetType: 'partition',
    action: 'arm',
    targetIds: ['p1'],
  }),
  floorPlan: {cause: createOtherFloorPlan},
  commandRejection: SENDER_ONLY,
  commandReversal: SENDER_ONLY,
  lockdown: {cause: startOtherLockdown},
  rollCall: {cause: startOtherRollCall},
  card: SHARED_CARDS,
  cardList: SHARED_CARDS,
  calendar: {exemption: 'Has no fields'},
  audit: {exemption: 'Has only site ids, which audit/search.test.ts covers'},
  alertRules: {exemption: 'Has no fields'},
  alertLog: {exemption: 'Has no fields'},
  accessLevel: {exemption: 'Has only the id of a level'},
};
