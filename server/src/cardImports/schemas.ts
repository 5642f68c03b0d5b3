import {z} from 'zod';
import {cardStateSchema} from '../access/decideAccess.js';
import {auditSnapshotSchema} from '../audit/schemas.js';
import {MAX_LEVELS_PER_CARD} from '../cards/schemas.js';
import {importColumnSchema} from '../common/importColumn.js';
import {
  createIdListSchema,
  createTextSchema,
  booleanQuerySchema,
} from '../common/schemas.js';
import {
  MAX_COLUMN_COUNT,
  MAX_IMPORT_ROW_COUNT,
  MAX_STATE_VALUE_COUNT,
} from './limits.js';

export const MAX_LISTED_ROW_COUNTS = {
  problem: 1000,
  changed: 1000,
  keptLost: 1000,
  new: 100,
  unchanged: 0,
};

const columnChoiceSchema = z
  .enum([...importColumnSchema.options, 'ignore'])
  .meta({id: 'ImportColumnChoice'});

/** A repeatable parameter of the form `text:option`. `text` can contain colons. */
function createPairListSchema<Option extends string>(
  options: Option[],
  maxLength: number,
) {
  const pattern = new RegExp(`^([^]{1,200}):(${options.join('|')})$`);
  return z.preprocess(
    value => [value].flat(),
    z
      .array(
        z
          .string()
          .regex(pattern, `Expected text, a colon and one of ${options}`)
          .transform(pair => ({
            text: pair.slice(0, pair.lastIndexOf(':')),
            option: z.enum(options).parse(pair.split(':').at(-1)),
          })),
      )
      .max(maxLength),
  );
}

export const inspectionQuerySchema = z.object({
  sheet: createTextSchema(1, 100)
    .optional()
    .describe(
      'The name of the sheet to read. By default the first of an inspection’s sheetNames.',
    ),
  column: createPairListSchema(columnChoiceSchema.options, MAX_COLUMN_COUNT)
    .optional()
    .describe(
      'What a column holds, by header or by position from 1: `Desk:ignore`, `4:state`. Repeat the parameter.',
    ),
});

export const importQuerySchema = inspectionQuerySchema.extend({
  stateValue: createPairListSchema(
    cardStateSchema.options,
    MAX_STATE_VALUE_COUNT,
  )
    .optional()
    .describe(
      'What a cell of the state column means: `Disabled:suspended`. Repeat the parameter.',
    ),
  updateExisting: booleanQuerySchema
    .default(false)
    .describe(
      'Updates the card that has the number of a row. Needs cards.view.',
    ),
  expectedChangeHash: z
    .string()
    .max(100)
    .optional()
    .describe(
      "A dry run's changeHash. Another effect on existing cards gives REVISION_CONFLICT.",
    ),
  dryRun: booleanQuerySchema.default(false),
  dateOrder: z
    .enum(['dayFirst', 'monthFirst'])
    .optional()
    .describe('How to read 01/02/2027. Without it that is an ambiguousDate.'),
  defaultLevelId: z
    .preprocess(
      value => [value].flat(),
      createIdListSchema(MAX_LEVELS_PER_CARD),
    )
    .optional()
    .describe(
      'Levels for the new cards that name none: repeat the parameter. A dry run ignores it.',
    ),
});

const rowProblemSchema = z
  .object({
    code: z
      .enum([
        'missingValue',
        'invalidNumber',
        'scientificNumber',
        'invalidFacilityCode',
        'duplicateNumber',
        'numberInUse',
        'numberLent',
        'numberReportedLost',
        'nameTooLong',
        'controlCharacterInName',
        'incompleteName',
        'invalidValue',
        'invalidPin',
        'unknownState',
        'invalidDate',
        'ambiguousDate',
        'expiryBeforeValidFrom',
        'unknownLevel',
        'tooManyLevels',
        'levelsNotPermitted',
        'levelOfOtherSite',
        'cardNotPermitted',
        'extraCell',
      ])
      .meta({id: 'ImportProblemCode'}),
    column: importColumnSchema.optional(),
    value: z
      .string()
      .describe('The text at fault, shortened when long. Empty for a PIN.'),
    cardholderName: z
      .string()
      .optional()
      .describe('For numberReportedLost: who lost the number'),
    firstRowNumber: z
      .int()
      .optional()
      .describe('duplicateNumber: the earlier row with this number'),
  })
  .meta({id: 'ImportProblem'});

const importRowSchema = z
  .object({
    rowNumber: z.int().describe('As a spreadsheet numbers it'),
    number: z.string(),
    firstName: z.string(),
    lastName: z.string(),
    state: cardStateSchema,
    validFrom: z.iso.date().nullable(),
    expiresOn: z.iso.date().nullable(),
    accessLevels: z.array(z.object({id: z.uuid(), name: z.string()})),
    validFromTime: z.string().optional(),
    expiryTime: z.string().optional(),
    department: z.string().optional(),
    hasPin: z.boolean(),
    outcome: z.enum(['new', 'changed', 'unchanged']),
    change: z
      .object({before: auditSnapshotSchema, after: auditSnapshotSchema})
      .optional()
      .describe('The fields that change, as the audit trail records them'),
    isKeptLost: z
      .boolean()
      .describe("The card is lost, so the row's state is not applied"),
    problems: z.array(rowProblemSchema),
  })
  .meta({id: 'ImportRow'});

export const cardImportSchema = z
  .object({
    rowCount: z
      .int()
      .max(MAX_IMPORT_ROW_COUNT)
      .describe('The rows that are not skipped'),
    skippedRowCount: z.int().describe('Rows without a card number'),
    problemRowCount: z.int(),
    newRowCount: z.int(),
    changedRowCount: z.int(),
    unchangedRowCount: z.int(),
    keptLostRowCount: z.int().describe('Unchanged rows with isKeptLost'),
    rowWithoutLevelCount: z
      .int()
      .describe('New cards that name no access level'),
    importedCount: z.int().describe('New and changed cards; 0 for a dry run'),
    changeHash: z.string(),
    ignoredHeaders: z.array(z.string()),
    rows: z
      .array(importRowSchema)
      .describe(
        `In file order, and at most this many of each kind: ${JSON.stringify(MAX_LISTED_ROW_COUNTS)}`,
      ),
  })
  .meta({id: 'CardImport'});

const inspectedColumnSchema = z
  .object({
    position: z.int().describe('From 1'),
    header: z.string(),
    sampleValues: z.array(z.string()),
    choice: z
      .union([columnChoiceSchema, z.null()])
      .describe('The proposal, or null when the operator must choose'),
    stateValues: z
      .array(
        z.object({
          value: z.string(),
          state: z.union([cardStateSchema, z.null()]),
        }),
      )
      .nullable()
      .describe(
        'The distinct cells with their proposed state, for use as the state column. Null when they are too many or too long.',
      ),
  })
  .meta({id: 'ImportInspectionColumn'});

export const importInspectionSchema = z
  .object({
    rowCount: z.int(),
    enrolledCount: z
      .int()
      .describe('Rows whose number, by the proposal, is that of a card'),
    isRemembered: z
      .boolean()
      .describe('The proposal is from the last import with these headers'),
    sheetNames: z
      .array(z.string())
      .describe('The default sheet first. Empty for a CSV file.'),
    columns: z
      .array(inspectedColumnSchema)
      .describe('Those with a header or a value'),
  })
  .meta({id: 'ImportInspection'});

export type ImportColumn = z.infer<typeof importColumnSchema>;
export type ColumnChoice = z.infer<typeof columnChoiceSchema>;
export type InspectionQuery = z.output<typeof inspectionQuerySchema>;
export type ImportInspection = z.infer<typeof importInspectionSchema>;
export type ImportQuery = z.output<typeof importQuerySchema>;
export type DateOrder = ImportQuery['dateOrder'];
export type ImportProblem = z.infer<typeof rowProblemSchema>;
export type ImportRow = z.infer<typeof importRowSchema>;
export type CardImport = z.infer<typeof cardImportSchema>;
