import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  listAttentionDoors,
  needsAttention,
  type Door,
} from '../../domain/doors';
import {useArea} from '../../navigation/areaContext';
import {GroupedList} from '../common';
import {DoorRow} from './DoorRow';
import {useOpenDoor} from './useOpenDoor';

type Props = {
  doors: Door[];
  filterKey: string;
  /** Null while a press opens the door rather than selects it. */
  selectedIds: ReadonlySet<string> | null;
  /** Absent for an operator who may not command doors. */
  onToggleSelection: ((doorId: string) => void) | undefined;
  onRefresh: () => Promise<unknown>;
  emptyState: ReactElement;
};

/** Rows are grouped by `needsAttention` only, so that a swipe's brief unlock does not reorder the list during a press. */
export function DoorList({
  doors,
  filterKey,
  selectedIds,
  onToggleSelection,
  onRefresh,
  emptyState,
}: Props) {
  const {t} = useTranslation();
  const {selectedRoute} = useArea();
  const openDoor = useOpenDoor();
  const openDoorId =
    selectedRoute?.name === 'DoorDetail' && selectedRoute.params.doorId;
  const attentionDoors = listAttentionDoors(doors);

  return (
    <GroupedList
      filterKey={filterKey}
      sections={[
        {key: 'attention', title: t('doors.attention'), items: attentionDoors},
        {
          key: 'other',
          title: attentionDoors.length > 0 ? t('doors.other') : undefined,
          items: doors.filter(door => !needsAttention(door)),
        },
      ]}
      renderRow={door => (
        <DoorRow
          door={door}
          isSelected={selectedIds?.has(door.id)}
          isHighlighted={
            selectedIds ? selectedIds.has(door.id) : door.id === openDoorId
          }
          onPress={(selectedIds && onToggleSelection) ?? openDoor}
          onLongPress={onToggleSelection}
        />
      )}
      onRefresh={onRefresh}
      ListEmptyComponent={emptyState}
    />
  );
}
