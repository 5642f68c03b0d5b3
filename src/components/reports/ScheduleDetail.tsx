import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReportSchedule} from '../../api/reportSchedules';
import {RUN_TIME_OF_DAY} from '../../generated/reportPeriods';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useFormatter} from '../../i18n/useFormatter';
import {useSetReportScheduleState} from '../../queries/reportSchedules';
import {useIsOnline} from '../../session/connectionHooks';
import {
  Button,
  DetailRow,
  ErrorBanner,
  IconBadge,
  ListRow,
  RowGroup,
  StatusPanel,
  StatusPill,
} from '../common';
import {APPEARANCE_BY_STATUS, getFormatIcon} from './presentation';
import {RecipientRow, listScopeRows} from './ReportDetailRows';
import {
  APPEARANCE_BY_SCHEDULE_STATE,
  getLastFailureText,
  getScheduleState,
} from './schedulePresentation';

type Props = {schedule: ReportSchedule; onOpenJob: (jobId: string) => void};

export function ScheduleDetail({schedule, onOpenJob}: Props) {
  const {t} = useTranslation();
  const {formatDateRange, formatShortDate, getLocalDate} = useFormatter();
  const {frequency, lastJob, nextRun} = schedule;
  const state = getScheduleState(schedule);
  const {icon, tone} = APPEARANCE_BY_SCHEDULE_STATE[state];
  const failure = getLastFailureText(t, schedule);
  const title = t(
    state === 'failed'
      ? 'reports.schedules.lastRunFailed'
      : `reports.schedules.states.${state}`,
  );
  const details = {
    active: t(`reports.schedules.rules.${frequency}`, {time: RUN_TIME_OF_DAY}),
    paused: t('reports.schedules.pausedNote'),
    failed: `${failure?.title}.\n${failure?.message}`,
  }[state];
  useAnnouncement(`${title}. ${details}`);

  return (
    <>
      <StatusPanel badge={icon} tone={tone} title={title} details={details} />
      {lastJob && (
        <RowGroup>
          <ListRow
            title={t('reports.schedules.lastRun')}
            subtitle={formatDateRange(lastJob)}
            leading={<IconBadge icon={getFormatIcon(schedule.format)} />}
            trailing={
              <StatusPill
                label={t(`reports.statuses.${lastJob.status}`)}
                tone={APPEARANCE_BY_STATUS[lastJob.status].tone}
              />
            }
            hasChevron
            onPress={() => onOpenJob(lastJob.id)}
          />
        </RowGroup>
      )}
      <RowGroup>
        <DetailRow
          label={t('reports.schedules.repeat')}
          value={t(`reports.frequencies.${frequency}`)}
        />
        {nextRun && (
          <DetailRow
            label={t('reports.schedules.nextRun')}
            value={formatShortDate(getLocalDate(nextRun.time))}
          />
        )}
        {nextRun && (
          <DetailRow
            label={t('reports.schedules.nextPeriod')}
            value={formatDateRange(nextRun)}
          />
        )}
        {listScopeRows(t, schedule.scope)}
        <DetailRow
          label={t('reports.format')}
          value={schedule.format.toUpperCase()}
        />
        <DetailRow
          label={t('reports.schedules.owner')}
          value={schedule.ownerName}
        />
        <RecipientRow
          recipients={schedule.recipients}
          refusedRecipients={lastJob?.refusedRecipients ?? []}
        />
      </RowGroup>
    </>
  );
}

export function PauseButton({schedule}: {schedule: ReportSchedule}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const write = useSetReportScheduleState(schedule.id);
  const {isPaused} = schedule;
  // A poll can show that an unconfirmed write took effect. The next press is then a new write.
  const isConfirmedByPoll =
    write.error !== null && write.variables === isPaused;
  const {reset} = write;
  useEffect(() => {
    if (isConfirmedByPoll) {
      reset();
    }
  }, [isConfirmedByPoll, reset]);

  return (
    <>
      {write.error && <ErrorBanner error={write.error} />}
      <Button
        label={t(
          isPaused ? 'reports.schedules.resume' : 'reports.schedules.pause',
        )}
        icon={isPaused ? 'play' : 'pause'}
        variant={isPaused ? 'primary' : 'secondary'}
        isBusy={write.isPending}
        isDisabled={!isOnline}
        onPress={() => write.mutate(!isPaused)}
      />
    </>
  );
}
