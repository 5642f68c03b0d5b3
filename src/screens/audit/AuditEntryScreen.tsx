import {useTranslation} from 'react-i18next';
import {
  AuditChanges,
  AuditEntrySummary,
  AuditTargetLink,
} from '../../components/audit';
import {DetailScreen, ScrollContent} from '../../components/layout';
import type {DetailScreenProps} from '../../navigation/routes';

export function AuditEntryScreen({
  route,
}: DetailScreenProps<'AuditEntryDetail'>) {
  const {t} = useTranslation();
  const {entry} = route.params;
  return (
    <DetailScreen title={t('audit.entryTitle')}>
      <ScrollContent>
        <AuditEntrySummary entry={entry} />
        <AuditChanges entry={entry} />
        <AuditTargetLink entry={entry} />
      </ScrollContent>
    </DetailScreen>
  );
}
