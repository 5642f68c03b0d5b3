import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AuditEntryList, AuditFilterBar} from '../../components/audit';
import {EmptyState} from '../../components/common';
import {AreaScreen} from '../../components/layout';
import type {AuditFilter} from '../../components/audit/auditModel';
import {AreaStack} from '../../navigation/AreaStack';

export function AuditArea() {
  const {t} = useTranslation();
  const [filter, setFilter] = useState<AuditFilter>({});
  return (
    <AreaStack
      emptyDetail={
        <EmptyState
          icon="audit"
          tone="neutral"
          {...t('audit.noSelection', {returnObjects: true})}
        />
      }
    >
      <AreaScreen title={t('audit.title')}>
        <AuditFilterBar filter={filter} onChange={setFilter} />
        <AuditEntryList filter={filter} onClearFilter={() => setFilter({})} />
      </AreaScreen>
    </AreaStack>
  );
}
