import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ReportJob} from '../../api/reports';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useFormatter} from '../../i18n/useFormatter';
import {useAccessPoints} from '../../queries/accessPoints';
import {colors, spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText, DetailRow, RowGroup, StatusPanel} from '../common';
import {
  APPEARANCE_BY_STATUS,
  describeEventTypes,
  describeStatus,
} from './presentation';
import {ReportFileActions} from './ReportFileActions';

export function ReportJobDetail({job}: {job: ReportJob}) {
  const {t} = useTranslation();
  const {icon, tone} = APPEARANCE_BY_STATUS[job.status];
  const title = t(`reports.statuses.${job.status}`);
  const details = describeStatus(t, job);
  useAnnouncement(`${title}. ${details}`);

  return (
    <>
      <StatusPanel badge={icon} tone={tone} title={title} details={details} />
      {job.scope && job.file && (
        <ReportFileActions jobId={job.id} file={job.file} />
      )}
      <JobParameters job={job} />
    </>
  );
}

function JobParameters({job}: {job: ReportJob}) {
  const {t} = useTranslation();
  const {formatDateRange, formatTimeAndDate} = useFormatter();
  const {scope, rowCount} = job;
  const eventTypeText = describeEventTypes(t, scope?.eventTypes);
  const isFileExpired = job.file === null && rowCount !== null;
  return (
    <RowGroup>
      {scope?.door && <AccessPointDetail {...scope.door} />}
      {scope?.cardholder && (
        <DetailRow
          label={t('reports.scope.cardholder')}
          value={scope.cardholder.name}
        />
      )}
      {eventTypeText && (
        <DetailRow label={t('audit.fields.eventTypes')} value={eventTypeText} />
      )}
      <DetailRow label={t('reports.job.period')} value={formatDateRange(job)} />
      <DetailRow
        label={t('reports.job.file')}
        value={joinDetails(
          job.format.toUpperCase(),
          rowCount !== null &&
            job.type !== 'summary' &&
            t('reports.job.rowCount', {count: rowCount}),
          isFileExpired && t('reports.job.fileExpired'),
        )}
      />
      <DetailRow
        label={t('reports.job.requested')}
        value={joinDetails(formatTimeAndDate(job.createdAt), job.requesterName)}
      />
      <RecipientRow job={job} />
    </RowGroup>
  );
}

/** The addresses are below the label, because beside it they break in mid-word. */
function RecipientRow({job}: {job: ReportJob}) {
  const {t} = useTranslation();
  return (
    <View accessible style={styles.recipients}>
      <AppText color={colors.foregroundSecondary}>
        {t('reports.recipients.label')}
      </AppText>
      {job.recipients.map(address =>
        job.refusedRecipients.includes(address) ? (
          <AppText key={address} color={colors.statusCritical}>
            {t('reports.job.refusedAddress', {address})}
          </AppText>
        ) : (
          <AppText key={address}>{address}</AppText>
        ),
      )}
    </View>
  );
}

/** `scope.door` can be a floor, and the job does not carry its type. */
function AccessPointDetail({id, name}: {id: string; name: string}) {
  const {t} = useTranslation();
  const type =
    useAccessPoints().data?.find(point => point.id === id)?.type ?? 'door';
  return <DetailRow label={t(`reports.scope.${type}`)} value={name} />;
}

const styles = StyleSheet.create({
  recipients: {
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
});
