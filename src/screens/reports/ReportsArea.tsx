import {useTranslation} from 'react-i18next';
import {
  AreaHeader,
  ScreenColumn,
  ScreenHeader,
  ScrollContent,
} from '../../components/layout';
import {ReportForm, useReportForm} from '../../components/reports';
import {useIsWideLayout} from '../../hooks/useLayout';
import {AreaStack} from '../../navigation/AreaStack';
import {useToastStore} from '../../stores';
import {
  ReportLists,
  ReportListScreen,
  useReportLists,
} from './ReportListScreen';

/** The form is the stack's first screen in both layouts, so a rotation keeps its sheets and its pending request. */
export function ReportsArea() {
  return (
    <AreaStack sidePane={<ReportListScreen />}>
      <ReportFormScreen />
    </AreaStack>
  );
}

/** Has the repeating and recent reports below the form, unless the wide layout shows them beside it. */
function ReportFormScreen() {
  const {t} = useTranslation();
  const isWide = useIsWideLayout();
  const showToast = useToastStore(state => state.showToast);
  const form = useReportForm('area');
  const lists = useReportLists();

  return (
    <ScreenColumn>
      {isWide ? (
        <ScreenHeader title={t('reports.newReport')} />
      ) : (
        <AreaHeader title={t('areas.Reports')} />
      )}
      <ScrollContent onRefresh={lists.refetch}>
        <ReportForm
          form={form}
          onSubmitted={({name}) =>
            showToast(
              t(
                name === 'ReportJob'
                  ? 'reports.queued'
                  : 'reports.schedules.saved',
              ),
            )
          }
        />
        {!isWide && <ReportLists lists={lists} />}
      </ScrollContent>
    </ScreenColumn>
  );
}
