import type {TFunction} from 'i18next';
import type {Schemas} from '../../api/types';
import type {Formatter} from '../../i18n/formatter';
import type {AreaName} from '../../navigation/routes';
import type {Tone} from '../../theme';
import {describeVideoFault} from '../equipment';
import {describeNextRun} from '../reports';

export const TASK_NAMES = [
  'Doors',
  'Elevators',
  'Cards',
  'Levels',
  'Events',
  'Reports',
  'Video',
  'Intrusion',
] satisfies AreaName[];

export type TaskName = (typeof TASK_NAMES)[number];

const TONE_BY_FLAG = {
  forced: 'critical',
  heldOpen: 'warning',
  offlineDoors: 'warning',
  offlineFloors: 'warning',
  overridden: 'warning',
  failedReports: 'warning',
  failedSchedules: 'warning',
  alarm: 'critical',
  trouble: 'warning',
} as const;

type FlagName = keyof typeof TONE_BY_FLAG;

export type TaskSummary = {
  text: string;
  /** What is abnormal, most urgent first. */
  flags?: {text: string; tone: Tone}[];
};

function listFlags(t: TFunction, flagCounts: [FlagName, number][]) {
  return flagCounts
    .filter(([, count]) => count > 0)
    .map(([name, count]) => ({
      text: t(`home.flags.${name}`, {count}),
      tone: TONE_BY_FLAG[name],
    }));
}

/** Returns undefined while `counts` lacks the task's section. */
export function getTaskSummary(
  t: TFunction,
  taskName: TaskName,
  counts: Schemas['DashboardCounts'],
  formatter: Formatter,
): TaskSummary | undefined {
  const {doors, elevators, cards, levels, events, reports, video, intrusion} =
    counts;
  switch (taskName) {
    case 'Doors':
      return (
        doors && {
          text: t('home.summaries.doors', {
            count: doors.lockedCount,
            totalCount: doors.totalCount,
          }),
          flags: listFlags(t, [
            ['forced', doors.forcedCount],
            ['heldOpen', doors.heldOpenCount],
            ['offlineDoors', doors.offlineCount],
            ['overridden', doors.overriddenCount],
          ]),
        }
      );
    case 'Elevators':
      return (
        elevators && {
          text: t('home.summaries.freeFloors', {
            count: elevators.freeFloorCount,
          }),
          flags: listFlags(t, [
            ['offlineFloors', elevators.offlineFloorCount],
            ['overridden', elevators.overriddenFloorCount],
          ]),
        }
      );
    case 'Cards':
      return (
        cards && {
          text:
            cards.expiringCount > 0
              ? t('home.summaries.expiringCards', {count: cards.expiringCount})
              : t('home.summaries.cards', {count: cards.activeCount}),
        }
      );
    case 'Levels':
      return (
        levels && {text: t('home.summaries.levels', {count: levels.totalCount})}
      );
    case 'Events':
      return (
        events && {text: t('home.summaries.events', {count: events.todayCount})}
      );
    case 'Reports':
      return (
        reports && {
          text:
            reports.nextRunDate && reports.unfinishedCount === 0
              ? describeNextRun(t, formatter, reports.nextRunDate)
              : t('home.summaries.reports', {count: reports.unfinishedCount}),
          flags: listFlags(t, [
            ['failedReports', reports.failedTodayCount],
            ['failedSchedules', reports.failedScheduleCount ?? 0],
          ]),
        }
      );
    case 'Video': {
      const faultText = video && describeVideoFault(t, video);
      return (
        video && {
          text: video.isRecorderOffline
            ? ''
            : t('home.summaries.cameras', {count: video.cameraCount}),
          flags: faultText ? [{text: faultText, tone: 'warning'}] : [],
        }
      );
    }
    case 'Intrusion':
      return (
        intrusion && {
          text: t('intrusion.armedCount', {
            count: intrusion.armedCount,
            totalCount: intrusion.totalCount,
          }),
          flags: listFlags(t, [
            ['alarm', intrusion.alarmCount],
            ['trouble', intrusion.troubleCount],
          ]),
        }
      );
  }
}
