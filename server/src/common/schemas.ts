import {z} from 'zod';

// PostgreSQL rejects NUL in text and a lone surrogate in jsonb.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

/** Trimmed text that PostgreSQL can store. */
export function createTextSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(
      text => !UNSTORABLE_CHARACTER.test(text),
      'Must not contain a NUL character or a lone surrogate',
    );
}

/** The id of anything in the site file. */
export const equipmentIdSchema = z
  .string()
  .regex(
    /^[\w-]{1,64}$/,
    'Expected 1 to 64 letters, digits, underscores or hyphens',
  );

/** The id of a row with a bigint key. */
export const numericIdSchema = z.string().regex(/^\d{1,18}$/);

/** An array whose duplicates are removed. */
export function createSetSchema<Item extends z.ZodType>(
  itemSchema: Item,
  maxLength: number,
) {
  return z
    .array(itemSchema)
    .max(maxLength)
    .overwrite(items => [...new Set(items)]);
}

/** Lower-cased, so that they compare equal to stored ids. */
export function createIdListSchema(maxLength: number) {
  return createSetSchema(z.uuid().toLowerCase(), maxLength);
}

export const languageSchema = z.enum(['en', 'fr', 'es']);

export const uuidParamsSchema = z.object({id: z.uuid()});

function hasSupportedYear(isoText: string): boolean {
  return isoText >= '1900' && isoText < '3000';
}

const UNSUPPORTED_YEAR_MESSAGE = 'Expected a year from 1900 to 2999';

export const dateSchema = z.iso
  .date()
  .refine(hasSupportedYear, UNSUPPORTED_YEAR_MESSAGE);

export const timestampSchema = z.iso
  .datetime({offset: true})
  .refine(hasSupportedYear, UNSUPPORTED_YEAR_MESSAGE);

export const booleanQuerySchema = z
  .enum(['true', 'false'])
  .transform(value => value === 'true');
