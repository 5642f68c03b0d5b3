import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useKeyboardState} from 'react-native-keyboard-controller';
import type {LevelEntry} from '../../api/accessLevels';
import type {AccessPoint, Schedule} from '../../api/accessPoints';
import {compareEntries, createSelectedEntries} from '../../domain/levelForm';
import {useFormatSchedule} from '../../i18n/scheduleText';
import {BottomSheet, Button, Chip, ChipRow, EmptyState, Field} from '../common';
import {AccessPointList} from './AccessPointList';

type Props = {
  isVisible: boolean;
  targetType: LevelEntry['targetType'];
  points: AccessPoint[];
  schedules: Schedule[];
  entries: LevelEntry[];
  onChange: (entries: LevelEntry[]) => void;
  onClose: () => void;
};

/** Each tap changes the form at once, so no way of closing the sheet loses a selection. */
export function EntryPickerSheet({
  isVisible,
  targetType,
  points,
  schedules,
  entries,
  onChange,
  onClose,
}: Props) {
  const {t} = useTranslation();
  const formatSchedule = useFormatSchedule();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const [chosenScheduleId, setChosenScheduleId] = useState<string>();
  // The entries from before the sheet opened keep their own schedules.
  const [initialEntries, setInitialEntries] = useState(entries);
  if (!isVisible && initialEntries !== entries) {
    setInitialEntries(entries);
    setChosenScheduleId(undefined);
  }

  // The level's last schedule is the default, and comes first so that its chip is in view.
  const lastScheduleId = initialEntries[initialEntries.length - 1]?.scheduleId;
  const orderedSchedules = [
    ...schedules.filter(({id}) => id === lastScheduleId),
    ...schedules.filter(({id}) => id !== lastScheduleId),
  ];
  const schedule =
    schedules.find(({id}) => id === chosenScheduleId) ?? orderedSchedules[0];
  const selectedIds = new Set(entries.map(({targetId}) => targetId));
  const addedCount = compareEntries(initialEntries, entries).added.length;
  const sheetProps = {isVisible, title: t(`levels.${targetType}.add`), onClose};

  if (!schedule) {
    return (
      <BottomSheet {...sheetProps}>
        <EmptyState
          icon="schedule"
          tone="neutral"
          {...t('levels.picker.noSchedules', {returnObjects: true})}
        />
      </BottomSheet>
    );
  }

  const togglePoints = (pointIds: string[], isSelected: boolean) => {
    const nextIds = new Set(selectedIds);
    pointIds.forEach(id => (isSelected ? nextIds.add(id) : nextIds.delete(id)));
    onChange(
      createSelectedEntries(initialEntries, nextIds, points, schedule.id),
    );
  };

  function changeSchedule(scheduleId: string) {
    setChosenScheduleId(scheduleId);
    onChange(
      createSelectedEntries(initialEntries, selectedIds, points, scheduleId),
    );
  }

  return (
    <BottomSheet
      {...sheetProps}
      hasOwnList
      footer={
        // With the keyboard open, a small phone has room for the list or the footer.
        !isKeyboardVisible && (
          <>
            <Field
              label={t(`levels.${targetType}.newSchedule`)}
              hint={formatSchedule(schedule)}
            >
              <ChipRow>
                {orderedSchedules.map(({id, name}) => (
                  <Chip
                    key={id}
                    label={name}
                    isSelected={id === schedule.id}
                    onPress={() => changeSchedule(id)}
                  />
                ))}
              </ChipRow>
            </Field>
            <Button
              label={
                addedCount > 0
                  ? t(`levels.${targetType}.addCount`, {count: addedCount})
                  : t('common.done')
              }
              onPress={onClose}
            />
          </>
        )
      }
    >
      <AccessPointList
        points={points}
        searchLabel={t(`levels.${targetType}.search`)}
        role="checkbox"
        selectedIds={selectedIds}
        onToggle={togglePoints}
      />
    </BottomSheet>
  );
}
