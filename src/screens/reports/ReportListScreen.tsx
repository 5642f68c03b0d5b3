import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/common';
import {AreaScreen, ScrollContent} from '../../components/layout';
import {ReportJobList} from '../../components/reports';
import {useArea} from '../../navigation/areaContext';
import {useOpenArea} from '../../navigation/useOpenArea';
import {useReportJobs} from '../../queries/reports';

/** The recent jobs, below `children`. */
export function ReportListScreen({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const openArea = useOpenArea();
  const {openDetail, selectedRoute} = useArea();
  const jobs = useReportJobs();

  return (
    <AreaScreen
      title={t('areas.Reports')}
      actions={
        selectedRoute && (
          <IconButton
            icon="add"
            variant="primary"
            label={t('reports.newReport')}
            onPress={() => openArea('Reports')}
          />
        )
      }
    >
      <ScrollContent onRefresh={jobs.refetch}>
        {children}
        <ReportJobList
          jobs={jobs}
          selectedJobId={
            selectedRoute?.name === 'ReportJob'
              ? selectedRoute.params.jobId
              : undefined
          }
          onSelect={jobId => openDetail({name: 'ReportJob', params: {jobId}})}
        />
      </ScrollContent>
    </AreaScreen>
  );
}
