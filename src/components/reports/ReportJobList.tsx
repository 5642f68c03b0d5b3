import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ReportJob} from '../../api/reports';
import {useFormatter} from '../../i18n/useFormatter';
import type {useReportJobs} from '../../queries/reports';
import {useIsOnline} from '../../realtime/hooks';
import {spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {
  Button,
  ErrorBanner,
  IconBadge,
  ListRow,
  QueryPlaceholder,
  RowGroup,
  Section,
  SkeletonRows,
} from '../common';
import {getFailureText, getFormatIcon} from './presentation';
import {ReportStatusPill} from './ReportStatusPill';

type Props = {
  jobs: ReturnType<typeof useReportJobs>;
  onSelect: (jobId: string) => void;
};

export function ReportJobList({jobs, onSelect}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      <Section title={t('reports.recent')}>
        {!jobs.data && (
          <QueryPlaceholder
            query={jobs}
            skeleton={<SkeletonRows rowCount={3} />}
          />
        )}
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
              onPress={() => onSelect(job.id)}
            />
          ))}
        </RowGroup>
      </Section>
      {jobs.data && jobs.error && isOnline && (
        <ErrorBanner error={jobs.error} />
      )}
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

function ReportJobRow({job, onPress}: {job: ReportJob; onPress: () => void}) {
  const {t} = useTranslation();
  const {formatDateRange} = useFormatter();
  return (
    <ListRow
      title={t(`reports.types.${job.type}`)}
      subtitle={
        getFailureText(t, job)?.title ??
        joinDetails(job.format.toUpperCase(), formatDateRange(job))
      }
      leading={<IconBadge icon={getFormatIcon(job.format)} />}
      trailing={<ReportStatusPill status={job.status} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  showOlder: {alignSelf: 'center', paddingHorizontal: spacing.xl},
});
