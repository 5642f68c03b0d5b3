import {useTranslation} from 'react-i18next';
import type {ReportJob} from '../../api/reports';
import {getResendParameters} from '../../domain/reportForm';
import {useRequestReport} from '../../queries/reports';
import {useIsOnline} from '../../session/connectionHooks';
import {Button} from '../common';
import {RequestErrorBanner} from './RequestErrorBanner';

type Props = {job: ReportJob; onQueued: (jobId: string) => void};

export function SendAgainButton({job, onQueued}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const request = useRequestReport(job.id);
  return (
    <>
      <RequestErrorBanner request={request} />
      <Button
        label={t('reports.job.sendAgain')}
        icon="send"
        isBusy={request.isPending}
        isDisabled={!isOnline}
        onPress={() =>
          request.mutate(getResendParameters(job), {
            onSuccess: ({id}) => onQueued(id),
          })
        }
      />
    </>
  );
}
