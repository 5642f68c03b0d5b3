import {useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  ScreenColumn,
  ScreenHeader,
  ScrollContent,
} from '../../components/layout';
import {ReportForm, useReportForm} from '../../components/reports';
import {useIsWideLayout} from '../../hooks/useLayout';
import {AreaStack} from '../../navigation/AreaStack';
import {useToastStore} from '../../stores';
import {ReportListScreen} from './ReportListScreen';

/** The form is above the recent jobs, or in the wide layout beside them while no job is open. */
export function ReportsArea() {
  const {t} = useTranslation();
  const isWide = useIsWideLayout();
  const showToast = useToastStore(state => state.showToast);
  const form = useReportForm(useRoute().key);
  const formElement = (
    <ReportForm form={form} onQueued={() => showToast(t('reports.queued'))} />
  );

  return (
    <AreaStack
      emptyDetail={
        <ScreenColumn>
          <ScreenHeader title={t('reports.newReport')} />
          <ScrollContent>{formElement}</ScrollContent>
        </ScreenColumn>
      }
    >
      <ReportListScreen>{!isWide && formElement}</ReportListScreen>
    </AreaStack>
  );
}
