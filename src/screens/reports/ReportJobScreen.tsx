import {useTranslation} from 'react-i18next';
import {
  IconButton,
  QueryPlaceholder,
  Skeleton,
  SkeletonBlock,
} from '../../components/common';
import {DetailScreen, ScrollContent} from '../../components/layout';
import {ReportJobDetail, SendAgainButton} from '../../components/reports';
import {canSendAgain, getResendPreset} from '../../domain/reportForm';
import type {DetailScreenProps} from '../../navigation/routes';
import {useReportJob} from '../../queries/reports';

export function ReportJobScreen({
  route,
  navigation,
}: DetailScreenProps<'ReportJob'>) {
  const {t} = useTranslation();
  const jobQuery = useReportJob(route.params.jobId);
  const job = jobQuery.data;
  const isResendable = job !== undefined && canSendAgain(job);

  return (
    <DetailScreen
      title={t(job ? `reports.types.${job.type}` : 'reports.job.title')}
      actions={
        isResendable && (
          <IconButton
            icon="copy"
            label={t('reports.job.edit')}
            onPress={() =>
              navigation.navigate('ReportRequest', getResendPreset(job))
            }
          />
        )
      }
      footer={
        isResendable && (
          <SendAgainButton
            job={job}
            onQueued={jobId => navigation.setParams({jobId})}
          />
        )
      }
    >
      <ScrollContent key={route.params.jobId} onRefresh={jobQuery.refetch}>
        {job ? (
          <ReportJobDetail job={job} />
        ) : (
          <QueryPlaceholder
            query={jobQuery}
            skeleton={
              <Skeleton>
                <SkeletonBlock height={206} />
                <SkeletonBlock height={200} />
              </Skeleton>
            }
          />
        )}
      </ScrollContent>
    </DetailScreen>
  );
}
