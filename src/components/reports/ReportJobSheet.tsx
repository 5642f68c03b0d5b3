import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ReportJob} from '../../api/reports';
import {
  convertToReportParameters,
  getResendValues,
  type ReportType,
} from '../../domain/reportForm';
import {useFormatter} from '../../i18n/useFormatter';
import {useRequestReport} from '../../queries/reports';
import {useIsOnline} from '../../realtime/hooks';
import {useToastStore} from '../../stores';
import {colors, spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {
  AppText,
  Banner,
  BottomSheet,
  Button,
  FactRow,
  RowGroup,
} from '../common';
import {
  getFailureText,
  getFormatIcon,
  getRequestErrorText,
} from './presentation';
import {ReportFileActions} from './ReportFileActions';
import {ReportStatusPill} from './ReportStatusPill';

type ResendProps = {
  job: ReportJob;
  onClose: () => void;
  /** Copies the job into the form. */
  onEdit: (job: ReportJob) => void;
};

type Props = Omit<ResendProps, 'job'> & {
  /** Undefined closes the sheet. */
  job: ReportJob | undefined;
  permittedTypes: ReportType[];
};

export function ReportJobSheet({job, permittedTypes, onClose, onEdit}: Props) {
  const {t} = useTranslation();
  const {formatDateRange} = useFormatter();
  const failureText = job && getFailureText(t, job);
  const isFinished = job?.status === 'sent' || job?.status === 'failed';

  return (
    <BottomSheet
      isVisible={job !== undefined}
      onClose={onClose}
      icon={job && getFormatIcon(job.format)}
      title={job ? t(`reports.types.${job.type}`) : ''}
      message={
        job && joinDetails(job.format.toUpperCase(), formatDateRange(job))
      }
      footer={
        <Button
          label={t('common.close')}
          variant="secondary"
          onPress={onClose}
        />
      }
    >
      {failureText && <Banner tone="critical" {...failureText} />}
      {job && <JobFacts job={job} />}
      {job && permittedTypes.includes(job.type) && (
        <>
          {job.file && <ReportFileActions jobId={job.id} file={job.file} />}
          {isFinished && (
            <ResendActions job={job} onClose={onClose} onEdit={onEdit} />
          )}
        </>
      )}
    </BottomSheet>
  );
}

function JobFacts({job}: {job: ReportJob}) {
  const {t} = useTranslation();
  const {formatTimeAndDate} = useFormatter();
  const isFileExpired = job.file === null && job.rowCount !== null;
  return (
    <RowGroup>
      <FactRow label={t('reports.job.status')}>
        <ReportStatusPill status={job.status} />
      </FactRow>
      <FactRow
        label={t('reports.job.requested')}
        value={joinDetails(formatTimeAndDate(job.createdAt), job.requesterName)}
      />
      <RecipientRow job={job} />
      {job.rowCount !== null && (
        <FactRow
          label={t('reports.job.rows')}
          value={t('reports.job.rowCount', {rowCount: job.rowCount})}
        />
      )}
      {isFileExpired && (
        <FactRow
          label={t('reports.job.file')}
          value={t('reports.job.fileExpired')}
        />
      )}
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

function ResendActions({job, onClose, onEdit}: ResendProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const showToast = useToastStore(state => state.showToast);
  const request = useRequestReport();

  function sendAgain() {
    request.mutate(convertToReportParameters(getResendValues(job)), {
      onSuccess() {
        onClose();
        showToast(t('reports.queued'));
      },
    });
  }

  return (
    <>
      {request.error && (
        <Banner
          tone="critical"
          {...getRequestErrorText(t, request.error, job.format)}
        />
      )}
      <View style={styles.actions}>
        <Button
          label={t('reports.job.edit')}
          icon="edit"
          variant="secondary"
          onPress={() => onEdit(job)}
          style={styles.action}
        />
        <Button
          label={t('reports.job.sendAgain')}
          icon="send"
          isBusy={request.isPending}
          isDisabled={!isOnline}
          onPress={sendAgain}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  recipients: {
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  action: {flexGrow: 1, flexBasis: 150},
});
