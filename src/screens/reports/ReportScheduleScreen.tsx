import {useTranslation} from 'react-i18next';
import {
  IconButton,
  QueryPlaceholder,
  Skeleton,
  SkeletonBlock,
  UnavailableState,
} from '../../components/common';
import {DeleteButton} from '../../components/editor';
import {DetailScreen, ScrollContent} from '../../components/layout';
import {PauseButton, ScheduleDetail} from '../../components/reports';
import type {DetailScreenProps} from '../../navigation/routes';
import {
  useDeleteReportSchedule,
  useReportSchedules,
} from '../../queries/reportSchedules';
import {useIsPermitted} from '../../session/sessionScope';

export function ReportScheduleScreen({
  route,
  navigation,
}: DetailScreenProps<'ReportSchedule'>) {
  const {t} = useTranslation();
  const {scheduleId} = route.params;
  const schedules = useReportSchedules();
  const canRequest = useIsPermitted('reports.request');
  const deletion = useDeleteReportSchedule(scheduleId);
  const schedule = schedules.data?.find(({id}) => id === scheduleId);

  function renderContent() {
    if (schedule) {
      return (
        <ScheduleDetail
          schedule={schedule}
          onOpenJob={jobId => navigation.navigate('ReportJob', {jobId})}
        />
      );
    }
    if (schedules.data) {
      return !deletion.isSuccess && <UnavailableState reason="notFound" />;
    }
    return (
      <QueryPlaceholder
        query={schedules}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={206} />
            <SkeletonBlock height={260} />
          </Skeleton>
        }
      />
    );
  }

  return (
    <DetailScreen
      title={t(
        schedule
          ? `reports.types.${schedule.type}`
          : 'reports.schedules.singularTitle',
      )}
      actions={
        <>
          <DeleteButton
            deletion={deletion}
            label={t('reports.schedules.deletion.label')}
            title={t('reports.schedules.deletion.title')}
            message={t('reports.schedules.deletion.message')}
            successMessage={t('reports.schedules.deletion.done')}
            isDisabled={!schedule}
            onDeleted={navigation.goBack}
          />
          {canRequest && schedule?.scope && (
            <IconButton
              icon="edit"
              label={t('reports.schedules.edit')}
              onPress={() =>
                navigation.navigate('ReportScheduleEditor', {scheduleId})
              }
            />
          )}
        </>
      }
      footer={schedule && <PauseButton key={scheduleId} schedule={schedule} />}
    >
      <ScrollContent key={scheduleId} onRefresh={schedules.refetch}>
        {renderContent()}
      </ScrollContent>
    </DetailScreen>
  );
}
