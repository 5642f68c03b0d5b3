import {z} from 'zod';
import {languageSchema} from '../common/schemas.js';

export const countryQuerySchema = z.object({
  language: languageSchema.default('en'),
});

export const holidayCountrySchema = z
  .object({
    code: z.string(),
    name: z.string(),
    isLocal: z.boolean().describe("It uses the installation's time zone"),
    regions: z.array(z.object({code: z.string(), name: z.string()})),
  })
  .meta({id: 'HolidayCountry'});

export const holidayQuerySchema = z.object({
  country: z.string().regex(/^[A-Z]{2}$/),
  region: z
    .string()
    .regex(/^[\w-]{1,16}$/)
    .optional(),
  year: z.coerce.number().int().min(2000).max(2075),
  language: languageSchema.default('en'),
});

export const publicHolidaySchema = z
  .object({name: z.string(), firstDate: z.iso.date(), lastDate: z.iso.date()})
  .meta({id: 'PublicHoliday'});

export type HolidayCountry = z.infer<typeof holidayCountrySchema>;
export type HolidayQuery = z.infer<typeof holidayQuerySchema>;
export type PublicHoliday = z.infer<typeof publicHolidaySchema>;
