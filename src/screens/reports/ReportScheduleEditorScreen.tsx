import {useTranslation} from 'react-i18next';
import {PendingScreen, useListedRecord} from '../../components/editor';
import {ScheduleEditor} from '../../components/reports';
import type {DetailScreenProps} from '../../navigation/routes';
import {useReportSchedules} from '../../queries/reportSchedules';

export function ReportScheduleEditorScreen({
  route,
}: DetailScreenProps<'ReportScheduleEditor'>) {
  const {t} = useTranslation();
  const schedules = useReportSchedules();
  const {record, isDeleted} = useListedRecord(
    schedules.data,
    route.params.scheduleId,
  );
  return record ? (
    <ScheduleEditor schedule={record} isDeleted={isDeleted} />
  ) : (
    <PendingScreen
      title={t('reports.schedules.singularTitle')}
      queries={[schedules]}
    />
  );
}
