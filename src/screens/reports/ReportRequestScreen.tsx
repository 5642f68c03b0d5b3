import {StackActions} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DiscardGuard} from '../../components/common';
import {DetailScreen, ScrollContent} from '../../components/layout';
import {
  ReportForm,
  useReportForm,
  type SubmittedRoute,
} from '../../components/reports';
import type {DetailScreenProps} from '../../navigation/routes';

/** The form, prefilled from an event history or an earlier job. The screen of the new job or schedule replaces it. */
export function ReportRequestScreen({
  route,
  navigation,
}: DetailScreenProps<'ReportRequest'>) {
  const {t} = useTranslation();
  const form = useReportForm(route.key, route.params);
  const [submittedRoute, setSubmittedRoute] = useState<SubmittedRoute>();
  // Navigates one render later, when the DiscardGuard is inactive.
  useEffect(() => {
    if (submittedRoute) {
      navigation.dispatch(
        StackActions.popTo(submittedRoute.name, submittedRoute.params),
      );
    }
  }, [submittedRoute, navigation]);

  return (
    <DetailScreen title={t('reports.newReport')} isEditor>
      <ScrollContent>
        <ReportForm form={form} onSubmitted={setSubmittedRoute} />
      </ScrollContent>
      <DiscardGuard
        hasUnsavedChanges={form.hasUnsavedChanges && !submittedRoute}
      />
    </DetailScreen>
  );
}
