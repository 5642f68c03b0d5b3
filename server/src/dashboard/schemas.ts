import {z} from 'zod';
import {
  equipmentCountsSchema,
  videoCountsSchema,
} from '../equipmentStatus/schemas.js';
import {eventSchema} from '../events/schemas.js';
import {EXPIRING_DAY_COUNT} from '../sharedRules/expiringCards.js';

export const ACTIVITY_HOUR_COUNT = 24;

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
    cards: z.object({
      activeCount: z.int(),
      expiringCount: z
        .int()
        .describe(`Active, with an expiry within ${EXPIRING_DAY_COUNT} days`),
    }),
    levels: z.object({totalCount: z.int()}),
    events: z.object({
      todayCount: z.int().describe('Events of the current day at the site'),
      unacknowledgedAlarmCount: z.int(),
      latestUnacknowledgedAlarm: z.union([eventSchema, z.null()]),
      worstAlarm: z
        .union([eventSchema, z.null()])
        .optional()
        .describe('The latest alarm of the most severe alarm group'),
    }),
    reports: z.object({
      unfinishedCount: z.int().describe('Queued or running'),
      failedTodayCount: z
        .int()
        .describe('Requested on the current day at the site, and failed'),
      failedScheduleCount: z
        .int()
        .optional()
        .describe(
          'Repeating reports that are not paused and whose latest run failed. Absent for none',
        ),
      nextRunDate: z.iso
        .date()
        .optional()
        .describe('The next local date on which a repeating report runs'),
    }),
    video: videoCountsSchema,
    equipment: equipmentCountsSchema,
    intrusion: z.object({
      totalCount: z.int(),
      armedCount: z.int(),
      alarmCount: z.int(),
      troubleCount: z.int(),
    }),
    operators: z.object({
      activeCount: z.int().describe('Not disabled, as of at most 10 s ago'),
    }),
    audit: z.object({
      todayCount: z
        .int()
        .describe('Entries of the current day, as of at most 10 s ago'),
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

export const siteCountsSchema = z
  .object({
    sites: z.array(
      dashboardCountsSchema
        .pick({
          doors: true,
          elevators: true,
          video: true,
          intrusion: true,
        })
        .extend({
          siteId: z.string(),
          events: z
            .object({todayCount: z.int(), unacknowledgedAlarmCount: z.int()})
            .optional(),
        }),
    ),
  })
  .describe(
    "The sections of DashboardCounts that differ by site, for each of the operator's sites",
  )
  .meta({id: 'SiteCounts'});

export const siteCountsMessageSchema = z
  .object({kind: z.literal('siteCounts'), counts: siteCountsSchema})
  .describe('Sent like dashboardCounts, to an operator with several sites.')
  .meta({id: 'SiteCountsMessage'});

const hourlyCountsSchema = z.array(z.int()).length(ACTIVITY_HOUR_COUNT);

const activitySeriesSchema = z
  .object({
    entryCounts: hourlyCountsSchema.describe('AccessGranted events'),
    denialCounts: hourlyCountsSchema.describe('AccessDenied events'),
    alarmCounts: hourlyCountsSchema.describe('Alarms, acknowledged or not'),
    personCount: z.int().describe('Distinct cards that were granted entry'),
  })
  .describe(
    'One count per hour, oldest first. The last hour is the current one.',
  )
  .meta({id: 'ActivitySeries'});

export const activitySchema = z
  .object({
    from: z.iso
      .datetime()
      .describe("Start of the first hour, on the installation's clock"),
    total: activitySeriesSchema,
    sites: z.array(activitySeriesSchema.extend({siteId: z.string()})),
  })
  .meta({id: 'Activity'});

export const activityMessageSchema = z
  .object({kind: z.literal('activity'), activity: activitySchema})
  .describe(
    'Sent after a change, about every 10 s at most, to a socket whose handshake has includeCounts.',
  )
  .meta({id: 'ActivityMessage'});

export type DashboardMessage = z.infer<
  | typeof dashboardCountsMessageSchema
  | typeof siteCountsMessageSchema
  | typeof activityMessageSchema
>;
export type Activity = z.infer<typeof activitySchema>;
export type SiteCounts = z.infer<typeof siteCountsSchema>;
export type DashboardCounts = z.infer<typeof dashboardCountsSchema>;
