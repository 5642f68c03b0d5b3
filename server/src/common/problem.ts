import {z} from 'zod';
import {importColumnSchema} from './importColumn.js';
import {twoStepSetupSchema} from './twoStepSetup.js';

const STATUS_BY_PROBLEM_CODE = {
  INVALID_REQUEST: 400,
  INVALID_CREDENTIALS: 401,
  INVALID_CODE: 401,
  SESSION_ENDED: 401,
  CODE_REQUIRED: 403,
  PASSWORD_CHANGE_REQUIRED: 403,
  TEMPORARY_PASSWORD_EXPIRED: 403,
  TWO_STEP_SETUP_REQUIRED: 403,
  NOT_PERMITTED: 403,
  NOT_FOUND: 404,
  NO_RECORDING: 404,
  NO_LIVE_STREAM: 404,
  LICENSE_SEATS_FULL: 409,
  USERNAME_IN_USE: 409,
  LAST_ADMINISTRATOR: 409,
  REVISION_CONFLICT: 409,
  COMMAND_EXPIRED: 409,
  LOCKDOWN_ACTIVE: 409,
  ROLL_CALL_CHANGED: 409,
  ROLL_CALL_ENDED: 409,
  ALREADY_ACKNOWLEDGED: 409,
  EVENT_NOT_ALARM: 409,
  ALARM_NOT_ACKNOWLEDGED: 409,
  TOO_MANY_ALERT_RULES: 409,
  TOO_MANY_CALENDAR_ENTRIES: 409,
  TOO_MANY_COMMENTS: 409,
  TOO_MANY_REPORT_SCHEDULES: 409,
  CLIP_NOT_READY: 409,
  PLAYBACK_EXPIRED: 410,
  CARD_ID_IN_USE: 409,
  CARD_NOT_LENDABLE: 409,
  CARD_NUMBER_IN_USE: 409,
  CARD_NUMBER_REPORTED_LOST: 409,
  ACCESS_LEVEL_NAME_IN_USE: 409,
  ACCESS_LEVEL_IN_USE: 409,
  FLOOR_PLAN_NAME_IN_USE: 409,
  TOO_MANY_FLOOR_PLANS: 409,
  REPORT_FILE_UNAVAILABLE: 409,
  BATCH_TOO_LARGE: 413,
  BODY_TOO_LARGE: 413,
  IMPORT_TOO_MANY_ROWS: 413,
  IMPORT_WORKBOOK_TOO_LARGE: 413,
  UNSUPPORTED_MEDIA_TYPE: 415,
  RANGE_NOT_SATISFIABLE: 416,
  IDEMPOTENCY_KEY_REUSED: 422,
  ALARM_NOT_MUTABLE: 422,
  PASSWORD_TOO_COMMON: 422,
  PASSWORD_UNCHANGED: 422,
  PERIOD_BEFORE_HISTORY: 422,
  PIN_UNSUPPORTED: 422,
  UNKNOWN_ACCESS_LEVEL: 422,
  UNKNOWN_ALERT_TARGET: 422,
  UNKNOWN_CALENDAR_TARGET: 422,
  UNKNOWN_CARD: 422,
  UNKNOWN_DOOR: 422,
  UNKNOWN_LEVEL_ENTRY: 422,
  UNKNOWN_PIN_TARGET: 422,
  UNKNOWN_FLOOR_PLAN_IMAGE: 422,
  INVALID_IMAGE: 422,
  IMAGE_DIMENSIONS_TOO_LARGE: 422,
  INVALID_PHOTO: 422,
  PHOTO_DIMENSIONS_TOO_LARGE: 422,
  REPORT_TOO_LARGE: 422,
  IMPORT_EMPTY: 422,
  IMPORT_NOT_UTF8: 422,
  IMPORT_COLUMNS_MISSING: 422,
  IMPORT_COLUMN_REPEATED: 422,
  IMPORT_COLUMNS_UNMAPPED: 422,
  IMPORT_WORKBOOK_UNREADABLE: 422,
  IMPORT_QUOTE_NOT_CLOSED: 422,
  IMPORT_HAS_PROBLEMS: 422,
  ACCOUNT_LOCKED: 423,
  TOO_MANY_REQUESTS: 429,
  INTERNAL_ERROR: 500,
  RECORDER_UNREACHABLE: 502,
  DATABASE_UNAVAILABLE: 503,
  DATABASE_NOT_WRITABLE: 503,
} as const;

type ProblemCode = keyof typeof STATUS_BY_PROBLEM_CODE;

/** RFC 9457 extension members. Each belongs to the codes that its description names. */
const problemExtensionsSchema = z
  .object({
    invalidFields: z
      .array(z.object({path: z.string(), message: z.string()}))
      .describe('INVALID_REQUEST'),
    earlierResult: z.unknown().describe('IDEMPOTENCY_KEY_REUSED'),
    maxRowCount: z.int().describe('REPORT_TOO_LARGE'),
    historyStartDate: z.iso.date().describe('PERIOD_BEFORE_HISTORY'),
    lockedUntil: z.iso
      .datetime()
      .describe(
        'ACCOUNT_LOCKED, and the INVALID_CREDENTIALS or INVALID_CODE that locks the account',
      ),
    twoStepSetup: twoStepSetupSchema.describe('TWO_STEP_SETUP_REQUIRED'),
    cardholderName: z
      .string()
      .describe('CARD_NUMBER_REPORTED_LOST, with cards.view'),
    cardCount: z.int().describe('ACCESS_LEVEL_IN_USE'),
    columns: z
      .array(importColumnSchema)
      .describe('IMPORT_COLUMNS_MISSING, IMPORT_COLUMN_REPEATED'),
    rowNumber: z
      .int()
      .describe(
        'IMPORT_NOT_UTF8, IMPORT_QUOTE_NOT_CLOSED, IMPORT_HAS_PROBLEMS',
      ),
    ackAt: z.iso.datetime().describe('ALREADY_ACKNOWLEDGED'),
    ackBy: z.string().describe('ALREADY_ACKNOWLEDGED'),
    ackComment: z.string().nullable().describe('ALREADY_ACKNOWLEDGED'),
    retryAfterSeconds: z.int().describe('CLIP_NOT_READY, TOO_MANY_REQUESTS'),
  })
  .partial();

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z
      .enum(Object.keys(STATUS_BY_PROBLEM_CODE) as ProblemCode[])
      .meta({id: 'ProblemCode'}),
    detail: z.string(),
    ...problemExtensionsSchema.shape,
  })
  .meta({id: 'Problem'});

/** A refusal that the error handler sends as a problem response. */
export class ProblemError extends Error {
  readonly status: number;

  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly extensions: z.infer<typeof problemExtensionsSchema> = {},
  ) {
    super(detail);
    this.status = STATUS_BY_PROBLEM_CODE[code];
  }
}

export function createNotFoundProblem(
  resourceName: string,
  id: string,
): ProblemError {
  return new ProblemError('NOT_FOUND', `No ${resourceName} has id "${id}"`);
}

export function createDatabaseNotWritableProblem(): ProblemError {
  return new ProblemError(
    'DATABASE_NOT_WRITABLE',
    'PostgreSQL cannot write: it is read-only, or its disk is full or failing',
  );
}
