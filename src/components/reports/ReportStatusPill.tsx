import {useTranslation} from 'react-i18next';
import type {ReportJob} from '../../api/reports';
import type {Tone} from '../../theme';
import {StatusPill} from '../common';

const TONE_BY_STATUS: Record<ReportJob['status'], Tone> = {
  queued: 'neutral',
  running: 'open',
  sent: 'secure',
  failed: 'critical',
};

export function ReportStatusPill({status}: Pick<ReportJob, 'status'>) {
  const {t} = useTranslation();
  return (
    <StatusPill
      label={t(`reports.statuses.${status}`)}
      tone={TONE_BY_STATUS[status]}
    />
  );
}
