import {z} from 'zod';
import {
  checkScopeFields,
  reportDefinitionShape,
  reportFrequencySchema,
  reportJobSchema,
} from '../schemas.js';

export const newReportScheduleSchema = z
  .object({...reportDefinitionShape, frequency: reportFrequencySchema})
  .superRefine(checkScopeFields)
  .meta({id: 'NewReportSchedule'});

export const reportScheduleStateSchema = z.object({isPaused: z.boolean()});

export const reportScheduleSchema = reportJobSchema
  .pick({id: true, type: true, scope: true, format: true, recipients: true})
  .extend({
    frequency: reportFrequencySchema,
    ownerId: z.uuid(),
    ownerName: z.string(),
    isPaused: z.boolean(),
    nextRun: z
      .object({time: z.iso.datetime(), from: z.iso.date(), to: z.iso.date()})
      .nullable()
      .describe('Null while paused'),
    lastJob: reportJobSchema
      .pick({
        id: true,
        from: true,
        to: true,
        status: true,
        error: true,
        refusedRecipients: true,
      })
      .nullable()
      .describe('The job of the latest run. A refused run is a failed job'),
    createdAt: z.iso.datetime(),
  })
  .meta({id: 'ReportSchedule'});

export type NewReportSchedule = z.infer<typeof newReportScheduleSchema>;
export type ReportSchedule = z.infer<typeof reportScheduleSchema>;
