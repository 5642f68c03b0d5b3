import {z} from 'zod';
import {cardStateSchema} from '../access/decideAccess.js';
import {MAX_LEVELS_PER_CARD} from '../cards/schemas.js';
import {importColumnSchema} from '../common/importColumn.js';
import {createIdListSchema, booleanQuerySchema} from '../common/schemas.js';

export const MAX_IMPORT_BYTE_COUNT = 5 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 20_000;
export const MAX_LISTED_PROBLEM_ROW_COUNT = 1000;
export const MAX_LISTED_VALID_ROW_COUNT = 100;

export const importQuerySchema = z.object({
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
      'Levels for the rows that name none: repeat the parameter. A dry run ignores it.',
    ),
});

const rowProblemSchema = z
  .object({
    code: z
      .enum([
        'missingValue',
        'invalidNumber',
        'scientificNumber',
        'duplicateNumber',
        'numberInUse',
        'numberReportedLost',
        'nameTooLong',
        'controlCharacterInName',
        'unknownState',
        'invalidDate',
        'ambiguousDate',
        'expiryBeforeValidFrom',
        'unknownLevel',
        'tooManyLevels',
        'levelsNotPermitted',
        'levelOfOtherSite',
        'extraCell',
      ])
      .meta({id: 'ImportProblemCode'}),
    column: importColumnSchema.optional(),
    value: z.string().describe('The text at fault, shortened when long'),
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
    state: cardStateSchema.optional(),
    validFrom: z.iso.date().nullable(),
    expiresOn: z.iso.date().nullable(),
    accessLevels: z.array(z.object({id: z.uuid(), name: z.string()})),
    problems: z.array(rowProblemSchema),
  })
  .meta({id: 'ImportRow'});

export const cardImportSchema = z
  .object({
    rowCount: z.int().max(MAX_IMPORT_ROW_COUNT),
    problemRowCount: z.int(),
    rowWithoutLevelCount: z.int().describe('Rows that name no access level'),
    importedCount: z.int().describe('0 for a dry run'),
    ignoredHeaders: z
      .array(z.string())
      .describe('Headers that name no known column'),
    rows: z
      .array(importRowSchema)
      .describe(
        `In file order: the first ${MAX_LISTED_PROBLEM_ROW_COUNT} rows with problems and the first ${MAX_LISTED_VALID_ROW_COUNT} without`,
      ),
  })
  .meta({id: 'CardImport'});

export type ImportColumn = z.infer<typeof importColumnSchema>;
export type ImportQuery = z.output<typeof importQuerySchema>;
export type DateOrder = ImportQuery['dateOrder'];
export type ImportProblem = z.infer<typeof rowProblemSchema>;
export type ImportRow = z.infer<typeof importRowSchema>;
export type CardImport = z.infer<typeof cardImportSchema>;
