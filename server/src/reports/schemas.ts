import {z} from 'zod';
import {DAY_MS} from '../common/durations.js';
import {
  dateSchema,
  equipmentIdSchema,
  languageSchema,
} from '../common/schemas.js';
import {eventTypeSchema} from '../events/eventTypes.js';
import {MAIL_FAILURE_CAUSES} from '../mail/failure.js';
import {recipientSchema} from '../mail/schemas.js';
import {REPORT_FREQUENCIES} from '../sharedRules/reportPeriods.js';
import {
  hasScopeField,
  REPORT_TYPE_NAMES,
  SCOPE_FIELDS,
} from '../sharedRules/reportTypes.js';

const MAX_RANGE_DAY_COUNT = 366;

const reportTypeSchema = z.enum(REPORT_TYPE_NAMES).meta({id: 'ReportType'});

export const reportFormatSchema = z
  .enum(['pdf', 'csv', 'xlsx'])
  .meta({id: 'ReportFormat'});

export const reportFrequencySchema = z
  .enum(REPORT_FREQUENCIES)
  .describe('A week is Monday to Sunday')
  .meta({id: 'ReportFrequency'});

const reportFailureSchema = z
  .enum([
    ...MAIL_FAILURE_CAUSES,
    'renderingFailed',
    'interrupted',
    'ownerDisabled',
    'ownerNotPermitted',
    'scopeUnavailable',
    'tooManyRows',
    'periodNotCovered',
  ])
  .meta({id: 'ReportFailure'});

const eventTypeFilterSchema = z.union([
  z.array(eventTypeSchema).min(1).max(eventTypeSchema.options.length),
  z.literal('alarms'),
]);

/** A report without its period. */
export const reportDefinitionShape = {
  type: reportTypeSchema,
  doorId: equipmentIdSchema
    .optional()
    .describe(
      'Limits doorEvents, doorAccess or alarmHistory to one door or elevator floor',
    ),
  cardId: z
    .uuid()
    .optional()
    .describe(
      'Limits doorEvents to one cardholder, at doors and elevator floors',
    ),
  eventTypes: eventTypeFilterSchema
    .optional()
    .describe(
      'Limits doorEvents or alarmHistory to these types; "alarms" stands for every type of alarm',
    ),
  format: reportFormatSchema,
  recipients: z.array(recipientSchema).min(1).max(10),
  language: languageSchema
    .default('en')
    .describe('Language of the file and the mail'),
};

export function checkScopeFields(
  request: z.infer<z.ZodObject<typeof reportDefinitionShape>>,
  context: z.RefinementCtx,
): void {
  for (const field of SCOPE_FIELDS) {
    const types = REPORT_TYPE_NAMES.filter(type => hasScopeField(type, field));
    if (request[field] !== undefined && !types.includes(request.type)) {
      context.addIssue({
        code: 'custom',
        path: [field],
        message: `Requires type ${types.join(' or ')}`,
      });
    }
  }
}

export const reportRequestSchema = z
  .object({
    ...reportDefinitionShape,
    from: dateSchema.describe('First day, in local time'),
    to: dateSchema.describe('Last day, inclusive'),
  })
  .refine(({from, to}) => to >= from, {
    path: ['to'],
    message: 'Must not be before from',
  })
  .refine(
    ({from, to}) =>
      Date.parse(to) - Date.parse(from) < MAX_RANGE_DAY_COUNT * DAY_MS,
    {
      path: ['to'],
      message: `The range must not exceed ${MAX_RANGE_DAY_COUNT} days`,
    },
  )
  .superRefine(checkScopeFields)
  .meta({
    id: 'ReportRequest',
    'x-maxRangeDayCount': MAX_RANGE_DAY_COUNT,
  });

const reportScopeSchema = z.object({
  door: z.object({id: z.string(), name: z.string()}).optional(),
  cardholder: z.object({cardId: z.uuid(), name: z.string()}).optional(),
  eventTypes: eventTypeFilterSchema.optional(),
});

export const reportJobSchema = z
  .object({
    id: z.uuid(),
    type: reportTypeSchema,
    from: z.iso.date(),
    to: z.iso.date(),
    scope: reportScopeSchema
      .nullable()
      .describe(
        "Empty for a report without a scope. Null when the operator may not read the report's data",
      ),
    format: reportFormatSchema,
    recipients: z.array(z.string()),
    status: z
      .enum(['queued', 'running', 'sent', 'failed'])
      .meta({id: 'ReportStatus'}),
    error: reportFailureSchema.optional(),
    refusedRecipients: z
      .array(z.string())
      .describe('Set with recipientsRefused; the others received the mail'),
    frequency: reportFrequencySchema
      .optional()
      .describe('Set for a run of a repeating report'),
    requesterName: z.string(),
    rowCount: z.int().nullable(),
    file: z
      .object({
        name: z.string(),
        contentType: z.string(),
        byteCount: z.int(),
        expiresAt: z.iso.datetime(),
      })
      .nullable()
      .describe('Null before the file is complete and after it expires'),
    createdAt: z.iso.datetime(),
  })
  .meta({id: 'ReportJob'});

export type ReportType = z.infer<typeof reportTypeSchema>;
export type ReportFormat = z.infer<typeof reportFormatSchema>;
export type ReportLanguage = z.infer<typeof languageSchema>;
export type ReportFailure = z.infer<typeof reportFailureSchema>;
export type ReportRequest = z.infer<typeof reportRequestSchema>;
export type ReportScope = z.infer<typeof reportScopeSchema>;
export type ReportJob = z.infer<typeof reportJobSchema>;
