import {z} from 'zod';
import {accessLevelMessageSchema} from '../accessLevels/schemas.js';
import {auditMessageSchema} from '../audit/schemas.js';
import {alertChangeMessageSchema} from '../alerts/schemas.js';
import type {Permission} from '../authorization/permissions.js';
import type {ResourceSites} from '../authorization/siteAccess.js';
import {calendarMessageSchema} from '../calendar/schemas.js';
import {cardSchema} from '../cards/schemas.js';
import {cardListMessageSchema, cardMessageSchema} from '../cardSync/schemas.js';
import {
  commandRejectionMessageSchema,
  commandReversalMessageSchema,
} from '../commands/schemas.js';
import {
  activityMessageSchema,
  dashboardCountsMessageSchema,
  siteCountsMessageSchema,
  type DashboardMessage,
} from '../dashboard/schemas.js';
import {lockdownMessageSchema} from '../equipment/lockdownSchemas.js';
import {
  doorMessageSchema,
  floorMessageSchema,
  partitionMessageSchema,
} from '../equipment/schemas.js';
import {
  alarmGroupMessageSchema,
  bulkAcknowledgementMessageSchema,
} from '../events/groupSchemas.js';
import {alarmMuteMessageSchema} from '../events/muteSchemas.js';
import {eventMessageSchema} from '../events/schemas.js';
import {rollCallMessageSchema} from '../rollCalls/schemas.js';
import {floorPlanMessageSchema} from '../floorPlans/schemas.js';

const sessionMessageSchema = z
  .object({kind: z.literal('session')})
  .describe(
    'GET /session has changed: the permissions, siteIds, isDatabaseWritable, or serverTime after a clock step.',
  )
  .meta({id: 'SessionMessage'});

const cardMessageWithPayloadSchema = cardMessageSchema
  .extend({card: cardSchema.optional()})
  .describe(
    'One card changed. `card` is absent when it was deleted or could not be read.',
  )
  .meta({id: 'CardMessage'});

/** One element of the array that the Socket.IO event `messageBatch` carries. */
export const socketMessageSchema = z
  .discriminatedUnion('kind', [
    sessionMessageSchema,
    eventMessageSchema,
    bulkAcknowledgementMessageSchema,
    alarmGroupMessageSchema,
    alarmMuteMessageSchema,
    doorMessageSchema,
    floorMessageSchema,
    partitionMessageSchema,
    floorPlanMessageSchema,
    commandRejectionMessageSchema,
    commandReversalMessageSchema,
    lockdownMessageSchema,
    rollCallMessageSchema,
    dashboardCountsMessageSchema,
    siteCountsMessageSchema,
    activityMessageSchema,
    cardMessageWithPayloadSchema,
    cardListMessageSchema,
    accessLevelMessageSchema,
    auditMessageSchema,
    calendarMessageSchema,
    alertChangeMessageSchema,
  ])
  .meta({id: 'SocketMessage'});

export type SocketMessage = z.infer<typeof socketMessageSchema>;

/** A message for every socket whose operator may view its kind. */
export type BroadcastMessage = Exclude<
  SocketMessage,
  {
    kind:
      | DashboardMessage['kind']
      | 'commandRejection'
      | 'commandReversal'
      | 'bulkAcknowledgement';
  }
>;

export const ACCESS_BY_MESSAGE_KIND: Record<
  BroadcastMessage['kind'],
  Permission | 'signedIn'
> = {
  event: 'events.view',
  alarmGroup: 'events.view',
  alarmMute: 'events.view',
  door: 'doors.view',
  floorPlan: 'doors.view',
  floor: 'elevators.view',
  partition: 'intrusion.view',
  session: 'signedIn',
  lockdown: 'signedIn',
  rollCall: 'rollCall.run',
  calendar: 'signedIn',
  alertRules: 'alerts.edit',
  alertLog: 'alerts.edit',
  card: 'cards.view',
  cardList: 'cards.view',
  accessLevel: 'levels.view',
  audit: 'audit.view',
};

/** A socket receives `message` when its operator has one of these sites. */
export function getMessageSites(message: BroadcastMessage): ResourceSites {
  switch (message.kind) {
    case 'alarmMute':
      return message.siteIds;
    case 'event':
    case 'alarmGroup':
    case 'door':
    case 'floor':
    case 'floorPlan':
    case 'partition':
    case 'lockdown':
      return message.siteId;
    case 'rollCall':
      return message.rollCall.siteId;
    case 'audit':
      return message.siteIds;
    case 'session':
    case 'card':
    case 'cardList':
    case 'accessLevel':
    case 'alertRules':
    case 'alertLog':
    case 'calendar':
      return [];
  }
}
