import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/common';
import {AreaScreen, ScrollContent} from '../../components/layout';
import {ReportJobList} from '../../components/reports';
import {useArea} from '../../navigation/areaContext';
import {useOpenArea} from '../../navigation/useOpenArea';
import {useReportJobs} from '../../queries/reports';

/** The recent jobs, as the wide layout shows them beside the form. */
export function ReportListScreen() {
  const {t} = useTranslation();
  const openArea = useOpenArea();
  const {selectedRoute} = useArea();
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
        <RecentJobs jobs={jobs} />
      </ScrollContent>
    </AreaScreen>
  );
}

export function RecentJobs({jobs}: {jobs: ReturnType<typeof useReportJobs>}) {
  const {openDetail, selectedRoute} = useArea();
  return (
    <ReportJobList
      jobs={jobs}
      selectedJobId={
        selectedRoute?.name === 'ReportJob'
          ? selectedRoute.params.jobId
          : undefined
      }
      onSelect={jobId => openDetail({name: 'ReportJob', params: {jobId}})}
    />
  );
}
