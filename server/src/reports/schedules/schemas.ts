import {z} from 'zod';
import {revisionSchema} from '../../common/revision.js';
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

export const reportScheduleUpdateSchema = z
  .object({
    frequency: reportFrequencySchema,
    format: reportDefinitionShape.format,
    recipients: reportDefinitionShape.recipients,
    revision: revisionSchema,
  })
  .meta({id: 'ReportScheduleUpdate'});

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
    revision: z
      .int()
      .describe('Increases with each edit, not with a pause or a run'),
    createdAt: z.iso.datetime(),
  })
  .meta({id: 'ReportSchedule'});

export type NewReportSchedule = z.infer<typeof newReportScheduleSchema>;
export type ReportScheduleUpdate = z.infer<typeof reportScheduleUpdateSchema>;
export type ReportSchedule = z.infer<typeof reportScheduleSchema>;
