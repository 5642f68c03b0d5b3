import {useTranslation} from 'react-i18next';
import type {ReportJob} from '../../api/reports';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useFormatter} from '../../i18n/useFormatter';
import {joinDetails} from '../../utils/text';
import {DetailRow, RowGroup, StatusPanel} from '../common';
import {APPEARANCE_BY_STATUS, describeStatus} from './presentation';
import {listScopeRows, RecipientRow} from './ReportDetailRows';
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
  const isFileExpired = job.file === null && rowCount !== null;
  return (
    <RowGroup>
      {listScopeRows(t, scope)}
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
      {job.frequency && (
        <DetailRow
          label={t('reports.schedules.repeat')}
          value={t(`reports.frequencies.${job.frequency}`)}
        />
      )}
      <RecipientRow
        recipients={job.recipients}
        refusedRecipients={job.refusedRecipients}
      />
    </RowGroup>
  );
}
