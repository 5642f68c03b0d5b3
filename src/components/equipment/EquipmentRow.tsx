import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {EquipmentItem} from '../../api/equipmentStatus';
import {formatNameList} from '../../i18n/nameList';
import {useFormatter} from '../../i18n/useFormatter';
import {useArea} from '../../navigation/areaContext';
import {useIsEquipmentCurrent} from '../../queries/equipmentStatus';
import {joinDetails} from '../../utils/text';
import {StateBadge} from '../commands';
import {ListRow, StatusPill} from '../common';
import {
  describeCardQueue,
  describeClock,
  describeSince,
  getItemName,
  ICON_BY_TYPE,
  TONE_BY_STATE,
} from './presentation';

const MAX_NAME_COUNT = 1;

export const EquipmentRow = memo(({item}: {item: EquipmentItem}) => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {selectedRoute, openDetail} = useArea();
  const {id, state, cause, controller} = item;
  const tone = useIsEquipmentCurrent() ? TONE_BY_STATE[state] : 'neutral';
  const {storedCardCount = null, clockDriftSeconds = null} = controller ?? {};
  const lines = [
    formatNameList(
      t,
      item.servedItems.map(({name}) => name),
      MAX_NAME_COUNT,
    ),
    joinDetails(
      cause && cause !== 'cardsFailed' && t(`equipment.causes.${cause}.title`),
      describeSince(t, formatter, item),
      storedCardCount !== null &&
        t('equipment.cardCount', {count: storedCardCount}),
      !!clockDriftSeconds && describeClock(t, clockDriftSeconds),
    ),
  ];
  return (
    <ListRow
      title={getItemName(t, item)}
      subtitle={lines.filter(Boolean).join('\n') || undefined}
      note={controller && describeCardQueue(t, controller)}
      leading={
        <StateBadge
          icon={ICON_BY_TYPE[item.type]}
          tone={tone === 'secure' ? 'primary' : tone}
        />
      }
      trailing={
        <StatusPill tone={tone} label={t(`equipment.states.${state}`)} />
      }
      isHighlighted={
        selectedRoute?.name === 'EquipmentDetail' &&
        selectedRoute.params.itemId === id
      }
      onPress={() =>
        openDetail({name: 'EquipmentDetail', params: {itemId: id}})
      }
    />
  );
});
