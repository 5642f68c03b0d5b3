import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ReportJob} from '../../api/reports';
import {useFormatter} from '../../i18n/useFormatter';
import type {useReportJobs} from '../../queries/reports';
import {useIsOnline} from '../../session/connectionHooks';
import {spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {
  Button,
  ErrorBanner,
  IconBadge,
  ListRow,
  RowGroup,
  Section,
  SkeletonRows,
  StatusPill,
} from '../common';
import {
  APPEARANCE_BY_STATUS,
  describeScope,
  getFailureText,
  getFormatIcon,
} from './presentation';

type Props = {
  jobs: ReturnType<typeof useReportJobs>;
  selectedJobId: string | undefined;
  onSelect: (jobId: string) => void;
};

export function ReportJobList({jobs, selectedJobId, onSelect}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const errorBanner = (
    <ErrorBanner error={jobs.error} onRetry={() => jobs.refetch()} />
  );
  return (
    <>
      <Section title={t('reports.recent')}>
        {!jobs.data &&
          (jobs.error ? errorBanner : <SkeletonRows rowCount={3} />)}
        <RowGroup>
          {jobs.data?.length === 0 && (
            <ListRow
              title={t('reports.empty.title')}
              subtitle={t('reports.empty.message')}
              leading={<IconBadge icon="file" tone="neutral" />}
            />
          )}
          {jobs.data?.map(job => (
            <ReportJobRow
              key={job.id}
              job={job}
              isHighlighted={job.id === selectedJobId}
              onPress={() => onSelect(job.id)}
            />
          ))}
        </RowGroup>
      </Section>
      {jobs.data && jobs.error && isOnline && errorBanner}
      {jobs.hasNextPage && (
        <Button
          label={t('reports.showOlder')}
          variant="secondary"
          isCompact
          isBusy={jobs.isFetchingNextPage}
          isDisabled={!isOnline}
          onPress={jobs.fetchNextPage}
          style={styles.showOlder}
        />
      )}
    </>
  );
}

type RowProps = {job: ReportJob; isHighlighted: boolean; onPress: () => void};

function ReportJobRow({job, ...rowProps}: RowProps) {
  const {t} = useTranslation();
  const {formatDateRange} = useFormatter();
  const summary =
    getFailureText(t, job)?.title ??
    joinDetails(job.format.toUpperCase(), formatDateRange(job));
  const scopeText = describeScope(t, job.scope);
  return (
    <ListRow
      {...rowProps}
      title={t(`reports.types.${job.type}`)}
      subtitle={scopeText ? `${summary}\n${scopeText}` : summary}
      leading={<IconBadge icon={getFormatIcon(job.format)} />}
      trailing={
        <StatusPill
          label={t(`reports.statuses.${job.status}`)}
          tone={APPEARANCE_BY_STATUS[job.status].tone}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  showOlder: {alignSelf: 'center', paddingHorizontal: spacing.xl},
});
