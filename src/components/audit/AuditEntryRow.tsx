import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {AuditEntry} from '../../api/audit';
import {useIsNarrowWindow} from '../../hooks/useLayout';
import {useFormatter} from '../../i18n/useFormatter';
import {useArea} from '../../navigation/areaContext';
import {colors} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText, IconBadge, ListRow} from '../common';
import {getEntryBadge, getEntryTitle, getOperatorName} from './presentation';

type Props = {
  entry: AuditEntry;
  /** For a list of one target's entries. */
  isTargetHidden?: boolean;
  onPress: (entry: AuditEntry) => void;
};

export const AuditEntryRow = memo(({entry, isTargetHidden, onPress}: Props) => {
  const {t} = useTranslation();
  const {formatTimeWithSeconds} = useFormatter();
  const {selectedRoute} = useArea();
  const isNarrow = useIsNarrowWindow();
  return (
    <ListRow
      title={getEntryTitle(t, entry)}
      subtitle={joinDetails(
        getOperatorName(t, entry),
        !isTargetHidden && entry.targetName,
      )}
      leading={!isNarrow && <IconBadge {...getEntryBadge(entry)} />}
      trailing={
        <AppText variant="caption" color={colors.foregroundTertiary} isTabular>
          {formatTimeWithSeconds(entry.time)}
        </AppText>
      }
      isHighlighted={
        selectedRoute?.name === 'AuditEntryDetail' &&
        selectedRoute.params.entry.id === entry.id
      }
      onPress={() => onPress(entry)}
    />
  );
});
