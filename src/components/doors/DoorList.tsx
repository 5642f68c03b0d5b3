import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  listAttentionDoors,
  needsAttention,
  type Door,
} from '../../domain/doors';
import {useArea} from '../../navigation/areaContext';
import {GroupedList, type ListCell} from '../common';
import {DoorRow} from './DoorRow';
import {useOpenDoor} from './useOpenDoor';

type Props = {
  doors: Door[];
  /** Identifies the search and filter. A change scrolls to the top. */
  criteriaKey: string;
  /** Null while a press opens the door rather than selects it. */
  selectedIds: ReadonlySet<string> | null;
  /** Absent for an operator who may not command doors. */
  onToggleSelection: ((doorId: string) => void) | undefined;
  onRefresh: () => Promise<unknown>;
  emptyState: ReactElement;
};

/** Only the need for attention moves a row: a swipe unlocks a door for seconds, and must not reorder the list under a finger. */
export function DoorList({
  doors,
  criteriaKey,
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

  const listRef = useRef<FlashListRef<ListCell<Door>>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [criteriaKey]);

  return (
    <GroupedList
      ref={listRef}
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
