import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AuditEntryList, AuditFilterBar} from '../../components/audit';
import {DetailScreen} from '../../components/layout';
import type {AuditFilter} from '../../components/audit/auditModel';
import type {DetailScreenProps} from '../../navigation/routes';

export function AuditHistoryScreen({
  route,
  navigation,
}: DetailScreenProps<'AuditHistory'>) {
  const {t} = useTranslation();
  const [filter, setFilter] = useState<AuditFilter>(route.params);
  return (
    <DetailScreen title={t('audit.title')}>
      <AuditFilterBar filter={filter} onChange={setFilter} />
      <AuditEntryList
        filter={filter}
        onClearFilter={() => setFilter({})}
        onOpenEntry={entry => navigation.navigate('AuditEntryDetail', {entry})}
      />
    </DetailScreen>
  );
}
