import {z} from 'zod';
import {eventSchema} from '../events/schemas.js';

export const dashboardCountsSchema = z
  .object({
    doors: z.object({
      totalCount: z.int(),
      lockedCount: z.int(),
      attentionCount: z.int().describe('Forced, held open or offline'),
      forcedCount: z.int(),
      heldOpenCount: z.int(),
      offlineCount: z.int(),
      overriddenCount: z.int(),
    }),
    elevators: z.object({
      cabCount: z.int(),
      freeFloorCount: z.int().describe('Free now, by command or by schedule'),
      offlineFloorCount: z.int(),
      overriddenFloorCount: z.int(),
    }),
    cards: z.object({activeCount: z.int()}),
    levels: z.object({totalCount: z.int()}),
    events: z.object({
      todayCount: z.int().describe('Events of the current day at the site'),
      unacknowledgedAlarmCount: z.int(),
      latestUnacknowledgedAlarm: z.union([eventSchema, z.null()]),
    }),
    reports: z.object({
      unfinishedCount: z.int().describe('Queued or running'),
      failedTodayCount: z
        .int()
        .describe('Requested on the current day at the site, and failed'),
    }),
    video: z.object({cameraCount: z.int()}),
    intrusion: z.object({
      totalCount: z.int(),
      armedCount: z.int(),
      alarmCount: z.int(),
      troubleCount: z.int(),
    }),
  })
  .partial()
  .describe(
    'A section is present only when the operator has its permission and the server has its module.',
  )
  .meta({id: 'DashboardCounts'});

export const dashboardCountsMessageSchema = z
  .object({kind: z.literal('dashboardCounts'), counts: dashboardCountsSchema})
  .describe(
    'Sent after a change, at most once a second, to a socket whose handshake has includeCounts.',
  )
  .meta({id: 'DashboardCountsMessage'});

export type DashboardCounts = z.infer<typeof dashboardCountsSchema>;
