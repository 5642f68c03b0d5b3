import {useTranslation} from 'react-i18next';
import type {AuditEntry} from '../../api/audit';
import {useOpenLinkedDetail} from '../../navigation/useOpenLinkedDetail';
import {EmptyPanel, IconBadge, ListRow, RowGroup} from '../common';
import {ICON_BY_AUDIT_AREA} from './presentation';
import {useAuditTarget} from './useAuditTarget';

export function AuditTargetLink({entry}: {entry: AuditEntry}) {
  const {t} = useTranslation();
  const openDetail = useOpenLinkedDetail();
  const target = useAuditTarget(entry);

  if (!target) {
    return null;
  }
  if (target.route === null) {
    return <EmptyPanel message={t(`audit.deletedTargets.${target.area}`)} />;
  }
  return (
    <RowGroup>
      <ListRow
        title={t(`audit.viewTargets.${target.area}`)}
        leading={<IconBadge icon={ICON_BY_AUDIT_AREA[target.area]} />}
        hasChevron
        onPress={() => openDetail(target.route)}
      />
    </RowGroup>
  );
}
