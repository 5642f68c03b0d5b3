import {z} from 'zod';
import {revisionSchema} from '../common/revision.js';
import {
  createSetSchema,
  createTextSchema,
  equipmentIdSchema,
  languageSchema,
} from '../common/schemas.js';
import {eventTypeSchema} from '../events/eventTypes.js';
import {MAIL_FAILURE_CAUSES} from '../mail/failure.js';
import {recipientSchema} from '../mail/schemas.js';

const MAX_NAME_LENGTH = 60;
const MAX_RECIPIENT_COUNT = 20;
const MAX_FILTER_LENGTH = 2000;
const MAX_DELAY_MINUTES = 24 * 60;

const recipientsSchema = createSetSchema(
  z.union([recipientSchema, equipmentIdSchema], {
    error: 'Expected an e-mail address or the id of a webhook',
  }),
  MAX_RECIPIENT_COUNT,
)
  .min(1)
  .describe('E-mail addresses, and ids from GET /alert-channels');

const alertScheduleSchema = z
  .strictObject({
    scheduleId: equipmentIdSchema,
    mode: z
      .enum(['inside', 'outside'])
      .describe('A closed day is outside a schedule that it suspends'),
  })
  .meta({id: 'AlertSchedule'});

const alertEscalationSchema = z
  .strictObject({
    delayMinutes: z.int().min(1).max(MAX_DELAY_MINUTES),
    recipients: recipientsSchema,
  })
  .describe('The second step, for alarms that are still unacknowledged')
  .meta({id: 'AlertEscalation'});

const ruleFieldsSchema = z.object({
  name: createTextSchema(1, MAX_NAME_LENGTH),
  minPriority: z.int().min(0).max(3).describe('2 and 3 are alarms'),
  eventTypes: createSetSchema(eventTypeSchema, MAX_FILTER_LENGTH)
    .min(1)
    .nullable()
    .describe('Null is every type'),
  siteIds: createSetSchema(equipmentIdSchema, MAX_FILTER_LENGTH)
    .min(1)
    .nullable()
    .describe(
      'Null is all sites. An operator who is limited to sites gets those in place of null.',
    ),
  doorIds: createSetSchema(equipmentIdSchema, MAX_FILTER_LENGTH)
    .min(1)
    .nullable()
    .describe('These doors and their controllers. Null is every source.'),
  schedule: alertScheduleSchema.nullable(),
  recipients: recipientsSchema,
  escalation: alertEscalationSchema.nullable(),
  language: languageSchema.describe('Language of the messages'),
});

const {shape} = ruleFieldsSchema;

const ruleInputShape = {
  ...shape,
  eventTypes: shape.eventTypes.default(null),
  siteIds: shape.siteIds.default(null),
  doorIds: shape.doorIds.default(null),
  schedule: shape.schedule.default(null),
  escalation: shape.escalation.default(null),
  language: shape.language.default('en'),
};

export const newAlertRuleSchema = z
  .object(ruleInputShape)
  .meta({id: 'NewAlertRule'});

export const alertRuleUpdateSchema = z
  .object({...ruleInputShape, revision: revisionSchema})
  .meta({id: 'AlertRuleUpdate'});

const deliveryFailureCauseSchema = z
  .enum([
    ...MAIL_FAILURE_CAUSES,
    'webhookRemoved',
    'webhookUnreachable',
    'webhookCertificateInvalid',
    'webhookRedirected',
    'webhookRefused',
    'timeout',
  ])
  .meta({id: 'AlertFailureCause'});

const ruleProblemSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('recipient'),
      recipient: z.string(),
      cause: deliveryFailureCauseSchema,
      since: z.iso
        .datetime()
        .nullable()
        .describe('Null when the configuration shows the failure in advance'),
    }),
    z.object({
      kind: z.enum(['scheduleRemoved', 'siteRemoved', 'doorRemoved']),
    }),
  ])
  .meta({id: 'AlertRuleProblem'});

export const alertRuleSchema = ruleFieldsSchema
  .extend({
    id: z.uuid(),
    revision: z.int(),
    problems: z.array(ruleProblemSchema),
  })
  .meta({id: 'AlertRule'});

export const alertChannelsSchema = z
  .object({
    isMailConfigured: z.boolean(),
    webhooks: z.array(z.object({id: z.string(), name: z.string()})),
  })
  .meta({id: 'AlertChannels'});

const alertGroupSchema = z
  .object({
    type: eventTypeSchema,
    priority: z.int(),
    sourceId: z.string(),
    sourceName: z.string(),
    siteId: z.string().nullable(),
    eventCount: z.int(),
    firstTime: z.iso.datetime(),
    lastTime: z.iso.datetime(),
    lastEventId: z.string(),
    isLate: z
      .boolean()
      .describe('The server received the events long after their time'),
  })
  .meta({id: 'AlertGroup'});

const alertDeliverySchema = z
  .object({
    recipient: z.string(),
    status: z.enum(['pending', 'sent', 'failed', 'canceled']),
    attemptCount: z.int(),
    lastAttemptAt: z.iso.datetime().nullable(),
    cause: deliveryFailureCauseSchema
      .nullable()
      .describe('Why the last attempt failed'),
    httpStatus: z.int().nullable(),
  })
  .meta({id: 'AlertDelivery'});

export const alertMessageSchema = z
  .object({
    id: z.string(),
    kind: z.enum(['alert', 'summary', 'escalation', 'test']),
    createdAt: z.iso.datetime(),
    groups: z
      .array(alertGroupSchema)
      .describe('Worst first. A long list is truncated, and a test has none.'),
    eventCount: z.int().describe('Includes the truncated groups'),
    deliveries: z.array(alertDeliverySchema),
  })
  .meta({id: 'AlertMessage'});

export const alertChangeMessageSchema = z
  .object({kind: z.enum(['alertRules', 'alertLog'])})
  .describe(
    'GET /alert-rules, or GET /alert-rules/{id}/messages, may have changed.',
  )
  .meta({id: 'AlertChangeMessage'});

export type RuleFields = z.infer<typeof ruleFieldsSchema>;
export type AlertRuleUpdate = z.infer<typeof alertRuleUpdateSchema>;
export type AlertRule = z.infer<typeof alertRuleSchema>;
export type StoredRule = Omit<AlertRule, 'problems'>;
export type RuleProblem = z.infer<typeof ruleProblemSchema>;
export type AlertChannels = z.infer<typeof alertChannelsSchema>;
export type AlertGroup = z.infer<typeof alertGroupSchema>;
export type AlertDelivery = z.infer<typeof alertDeliverySchema>;
export type AlertMessage = z.infer<typeof alertMessageSchema>;
export type DeliveryFailureCause = z.infer<typeof deliveryFailureCauseSchema>;
export type AlertChangeMessage = z.infer<typeof alertChangeMessageSchema>;
