import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DiscardGuard} from '../../components/common';
import {DetailScreen, ScrollContent} from '../../components/layout';
import {ReportForm, useReportForm} from '../../components/reports';
import type {DetailScreenProps} from '../../navigation/routes';

/** The form, prefilled from an event history or an earlier job. The queued job's screen replaces it. */
export function ReportRequestScreen({
  route,
  navigation,
}: DetailScreenProps<'ReportRequest'>) {
  const {t} = useTranslation();
  const form = useReportForm(route.key, route.params);
  const [queuedJobId, setQueuedJobId] = useState<string>();
  // Navigates one render later, when the DiscardGuard is inactive.
  useEffect(() => {
    if (queuedJobId) {
      navigation.popTo('ReportJob', {jobId: queuedJobId});
    }
  }, [queuedJobId, navigation]);

  return (
    <DetailScreen title={t('reports.newReport')} isEditor>
      <ScrollContent>
        <ReportForm form={form} onQueued={setQueuedJobId} />
      </ScrollContent>
      <DiscardGuard
        hasUnsavedChanges={form.hasUnsavedChanges && !queuedJobId}
      />
    </DetailScreen>
  );
}
