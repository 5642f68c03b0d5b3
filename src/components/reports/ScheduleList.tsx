import {useTranslation} from 'react-i18next';
import type {ReportSchedule} from '../../api/reportSchedules';
import {useFormatter} from '../../i18n/useFormatter';
import type {useReportSchedules} from '../../queries/reportSchedules';
import {useIsOnline} from '../../session/connectionHooks';
import {useSession} from '../../session/sessionScope';
import {joinDetails} from '../../utils/text';
import {
  ErrorBanner,
  IconBadge,
  ListRow,
  RowGroup,
  Section,
  StatusPill,
} from '../common';
import {describeScope} from './presentation';
import {
  APPEARANCE_BY_SCHEDULE_STATE,
  describeNextRun,
  getLastFailureText,
  getScheduleState,
} from './schedulePresentation';

type Props = {
  schedules: ReturnType<typeof useReportSchedules>;
  selectedScheduleId: string | undefined;
  onSelect: (scheduleId: string) => void;
};

/** Lists the failed ones first. Absent while there are none, since the form's Repeat field introduces the feature. */
export function ScheduleList({schedules, selectedScheduleId, onSelect}: Props) {
  const {t} = useTranslation();
  const hasError = useIsOnline() && schedules.isError;
  const items = schedules.data ?? [];
  const isFailed = (schedule: ReportSchedule) =>
    getScheduleState(schedule) === 'failed';
  if (items.length === 0 && !hasError) {
    return null;
  }
  return (
    <Section title={t('reports.schedules.title')}>
      {hasError && (
        <ErrorBanner
          error={schedules.error}
          onRetry={() => schedules.refetch()}
        />
      )}
      <RowGroup>
        {[
          ...items.filter(isFailed),
          ...items.filter(item => !isFailed(item)),
        ].map(schedule => (
          <ScheduleRow
            key={schedule.id}
            schedule={schedule}
            isHighlighted={schedule.id === selectedScheduleId}
            onPress={() => onSelect(schedule.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

type RowProps = {
  schedule: ReportSchedule;
  isHighlighted: boolean;
  onPress: () => void;
};

function ScheduleRow({schedule, ...rowProps}: RowProps) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isOwn = useSession().operatorId === schedule.ownerId;
  const {frequency, nextRun} = schedule;
  const state = getScheduleState(schedule);
  const statusText =
    state === 'failed'
      ? getLastFailureText(t, schedule)?.title
      : nextRun &&
        describeNextRun(t, formatter, formatter.getLocalDate(nextRun.time));
  const lines = [
    joinDetails(t(`reports.frequencies.${frequency}`), statusText),
    joinDetails(describeScope(t, schedule.scope), !isOwn && schedule.ownerName),
  ];
  return (
    <ListRow
      {...rowProps}
      title={t(`reports.types.${schedule.type}`)}
      subtitle={lines.filter(Boolean).join('\n')}
      leading={
        <IconBadge
          icon="schedule"
          tone={state === 'paused' ? 'neutral' : undefined}
        />
      }
      trailing={
        state !== 'active' && (
          <StatusPill
            label={t(`reports.schedules.states.${state}`)}
            tone={APPEARANCE_BY_SCHEDULE_STATE[state].tone}
          />
        )
      }
    />
  );
}
