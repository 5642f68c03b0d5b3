import {z} from 'zod';
import {syncFailureReasonSchema} from '../cardSync/schemas.js';

const equipmentStateSchema = z
  .enum(['online', 'offline', 'fault', 'unknown', 'notConfigured'])
  .describe(
    'fault: it answers, but fails at its task. unknown: not checked yet, or a camera whose recorder is offline.',
  )
  .meta({id: 'EquipmentState'});

const controllerDetailsSchema = z
  .object({
    pendingChangeCount: z.int().describe('Queued card changes'),
    isReloadingCards: z
      .boolean()
      .describe('A comparison has found differences and is rewriting cards'),
    failedCardCount: z.int(),
    failures: z.array(
      z.object({reason: syncFailureReasonSchema, cardCount: z.int()}),
    ),
    storedCardCount: z
      .int()
      .nullable()
      .describe('As the controller reports it. Null while unknown'),
    clockDriftSeconds: z
      .int()
      .nullable()
      .describe('Positive when the controller is ahead. Null while unknown'),
  })
  .meta({id: 'ControllerDetails'});

export const equipmentItemSchema = z
  .object({
    id: z.string(),
    type: z.enum(['controller', 'panel', 'recorder', 'camera', 'mailServer']),
    name: z
      .string()
      .nullable()
      .describe('Null for the panel, the recorder and the mail server'),
    state: equipmentStateSchema,
    since: z.iso
      .datetime()
      .nullable()
      .describe('When the server first observed the state'),
    cause: z
      .enum([
        'notAdopted',
        'cardsFailed',
        'partitionTrouble',
        'notRecording',
        'recorderOffline',
        'mailNotConfigured',
        'mailServerUnreachable',
        'mailEncryptionUnavailable',
        'mailCertificateInvalid',
        'mailLoginRefused',
        'mailConnectionRefused',
      ])
      .nullable(),
    siteIds: z.array(z.string()),
    servedItems: z
      .array(
        z.object({
          id: z.string(),
          type: z.enum(['door', 'floor', 'partition', 'camera']),
          name: z.string(),
          siteId: z.string(),
        }),
      )
      .describe("Of the operator's sites"),
    controller: controllerDetailsSchema.optional(),
  })
  .meta({id: 'EquipmentItem'});

export const videoCountsSchema = z.object({
  cameraCount: z.int(),
  offlineCameraCount: z.int().describe('0 while the recorder is offline'),
  offlineCameraIds: z.array(z.string()).optional().describe('Absent for none'),
  isRecorderOffline: z.boolean(),
});

export const equipmentCountsSchema = z.object({
  totalCount: z.int().describe('Without a mail server that is not configured'),
  offlineCount: z.int(),
  faultCount: z.int(),
  unknownCount: z.int(),
});

export type EquipmentItem = z.infer<typeof equipmentItemSchema>;
export type EquipmentState = EquipmentItem['state'];
export type ControllerDetails = z.infer<typeof controllerDetailsSchema>;
export type Observation = Pick<EquipmentItem, 'state' | 'cause'>;
