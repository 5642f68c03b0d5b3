import type {TFunction} from 'i18next';
import type {Schemas} from '../../api/types';
import type {AreaName} from '../../navigation/routes';
import {joinDetails} from '../../utils/text';

export const TASK_NAMES = [
  'Doors',
  'Elevators',
  'Cards',
  'Levels',
  'Events',
  'Reports',
  'Video',
  'Intrusion',
  'Audit',
] satisfies AreaName[];

type TaskName = (typeof TASK_NAMES)[number];

export type TaskFigure = {text: string; attentionCount?: number};

/** Returns undefined while `counts` lacks the task's section. */
export function getTaskFigure(
  t: TFunction,
  taskName: TaskName,
  counts: Schemas['DashboardCounts'],
): TaskFigure | undefined {
  const {doors, elevators, cards, levels, events, reports, video, intrusion} =
    counts;
  switch (taskName) {
    case 'Doors':
      return (
        doors && {
          text: t('home.figures.doors', {
            count: doors.lockedCount,
            totalCount: doors.totalCount,
          }),
          attentionCount: doors.attentionCount,
        }
      );
    case 'Elevators':
      return (
        elevators && {
          text: joinDetails(
            t('home.figures.cabs', {count: elevators.cabCount}),
            t('home.figures.freeFloors', {count: elevators.freeFloorCount}),
          ),
        }
      );
    case 'Cards':
      return (
        cards && {text: t('home.figures.cards', {count: cards.activeCount})}
      );
    case 'Levels':
      return (
        levels && {text: t('home.figures.levels', {count: levels.totalCount})}
      );
    case 'Events':
      return (
        events && {text: t('home.figures.events', {count: events.todayCount})}
      );
    case 'Reports':
      return (
        reports && {
          text: t('home.figures.reports', {count: reports.unfinishedCount}),
        }
      );
    case 'Video':
      return (
        video && {text: t('home.figures.cameras', {count: video.cameraCount})}
      );
    case 'Intrusion':
      return (
        intrusion && {
          text: t('home.figures.partitions', {
            count: intrusion.armedCount,
            totalCount: intrusion.totalCount,
          }),
          attentionCount: intrusion.alarmCount,
        }
      );
    case 'Audit':
      return {text: t('home.figures.audit')};
  }
}
