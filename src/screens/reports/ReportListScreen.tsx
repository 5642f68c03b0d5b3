import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/common';
import {AreaScreen, ScrollContent} from '../../components/layout';
import {ReportJobList, ScheduleList} from '../../components/reports';
import {useArea} from '../../navigation/areaContext';
import {useOpenArea} from '../../navigation/useOpenArea';
import {useReportJobs} from '../../queries/reports';
import {useReportSchedules} from '../../queries/reportSchedules';

/** The repeating and recent reports, as the wide layout shows them beside the form. */
export function ReportListScreen() {
  const {t} = useTranslation();
  const openArea = useOpenArea();
  const {selectedRoute} = useArea();
  const lists = useReportLists();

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
      <ScrollContent onRefresh={lists.refetch}>
        <ReportLists lists={lists} />
      </ScrollContent>
    </AreaScreen>
  );
}

export function useReportLists() {
  const jobs = useReportJobs();
  const schedules = useReportSchedules();
  return {
    jobs,
    schedules,
    refetch: () => Promise.all([jobs.refetch(), schedules.refetch()]),
  };
}

export function ReportLists({
  lists,
}: {
  lists: ReturnType<typeof useReportLists>;
}) {
  const {openDetail, selectedRoute} = useArea();
  return (
    <>
      <ScheduleList
        schedules={lists.schedules}
        selectedScheduleId={
          selectedRoute?.name === 'ReportSchedule'
            ? selectedRoute.params.scheduleId
            : undefined
        }
        onSelect={scheduleId =>
          openDetail({name: 'ReportSchedule', params: {scheduleId}})
        }
      />
      <ReportJobList
        jobs={lists.jobs}
        selectedJobId={
          selectedRoute?.name === 'ReportJob'
            ? selectedRoute.params.jobId
            : undefined
        }
        onSelect={jobId => openDetail({name: 'ReportJob', params: {jobId}})}
      />
    </>
  );
}
