import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {LevelEntry} from '../../api/accessLevels';
import type {Schedule} from '../../api/accessPoints';
import {useFormatSchedule} from '../../i18n/scheduleText';
import {BottomSheet, Button, ListRow, RowGroup, SwitchField} from '../common';
import type {ResolvedEntry} from './resolveEntries';

type Props = {
  /** Undefined hides the sheet. */
  row: ResolvedEntry | undefined;
  schedules: Schedule[];
  entries: LevelEntry[];
  onChange: (entries: LevelEntry[]) => void;
  onClose: () => void;
};

/** Changes an entry's schedule or removes the entry. */
export function EntrySheet({
  row,
  schedules,
  entries,
  onChange,
  onClose,
}: Props) {
  const {t} = useTranslation();

  function applyEntries(nextEntries: LevelEntry[]) {
    onChange(nextEntries);
    onClose();
  }

  return (
    <BottomSheet
      isVisible={row !== undefined}
      icon="schedule"
      hasCloseButton
      title={row?.name ?? ''}
      message={t('levels.entry.message')}
      onClose={onClose}
      footer={
        <Button
          label={t('levels.entry.remove')}
          icon="trash"
          variant="destructiveSecondary"
          onPress={() =>
            applyEntries(
              entries.filter(({targetId}) => targetId !== row?.entry.targetId),
            )
          }
        />
      }
    >
      {row && (
        <ScheduleOptions
          entry={row.entry}
          schedules={schedules}
          entries={entries}
          onChange={applyEntries}
        />
      )}
    </BottomSheet>
  );
}

function ScheduleOptions({
  entry: {targetId, targetType, scheduleId},
  schedules,
  entries,
  onChange,
}: Pick<Props, 'schedules' | 'entries' | 'onChange'> & {entry: LevelEntry}) {
  const {t} = useTranslation();
  const formatSchedule = useFormatSchedule();
  const [isForAll, setIsForAll] = useState(false);
  const entryCount = entries.filter(
    entry => entry.targetType === targetType,
  ).length;
  const isAffected = (entry: LevelEntry) =>
    isForAll ? entry.targetType === targetType : entry.targetId === targetId;

  return (
    <>
      {entryCount > 1 && (
        <SwitchField
          label={t(`levels.${targetType}.applyToAll`, {entryCount})}
          value={isForAll}
          onChange={setIsForAll}
        />
      )}
      <RowGroup>
        {schedules.map(schedule => (
          <ListRow
            key={schedule.id}
            title={schedule.name}
            subtitle={formatSchedule(schedule)}
            toggle={{role: 'radio', isChecked: schedule.id === scheduleId}}
            onPress={() =>
              onChange(
                entries.map(entry =>
                  isAffected(entry)
                    ? {...entry, scheduleId: schedule.id}
                    : entry,
                ),
              )
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
