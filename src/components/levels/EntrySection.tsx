import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import type {LevelEntry} from '../../api/accessLevels';
import type {AccessPoint, Schedule} from '../../api/accessPoints';
import {matchesAccessPoint} from '../../domain/accessPoint';
import {spacing} from '../../theme';
import {
  Button,
  EmptyPanel,
  RowGroup,
  SearchField,
  Section,
  TextButton,
} from '../common';
import {EntryPickerSheet} from './EntryPickerSheet';
import {EntryRow} from './EntryRow';
import {EntrySheet} from './EntrySheet';
import {resolveEntries, type ResolvedEntry} from './resolveEntries';

/** A level can have 1,000 doors. The other rows need a search or "Show more", so that the sections below stay reachable. */
const INITIAL_ROW_COUNT = 8;
const ROW_COUNT_STEP = 30;

type Props = {
  targetType: LevelEntry['targetType'];
  points: AccessPoint[];
  schedules: Schedule[];
  /** The entries of both types. */
  entries: LevelEntry[];
  onChange: (entries: LevelEntry[]) => void;
  /** Leaves an open sheet open, so that a short outage does not interrupt it. */
  isReadOnly: boolean;
  isDisabled: boolean;
};

export function EntrySection({
  targetType,
  points: allPoints,
  schedules,
  entries,
  onChange,
  isReadOnly,
  isDisabled,
}: Props) {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [openRow, setOpenRow] = useState<ResolvedEntry>();
  const points = useMemo(
    () => allPoints.filter(({type}) => type === targetType),
    [allPoints, targetType],
  );
  const rows = useMemo(
    () =>
      resolveEntries(
        entries.filter(entry => entry.targetType === targetType),
        points,
        schedules,
      ),
    [entries, targetType, points, schedules],
  );
  const hasSearch = rows.length > INITIAL_ROW_COUNT;
  const matchingRows =
    hasSearch && search !== ''
      ? rows.filter(({point}) => point && matchesAccessPoint(point, search))
      : rows;
  const hiddenRowCount = matchingRows.length - rowLimit;

  if (
    rows.length === 0 &&
    (points.length === 0 || isReadOnly) &&
    !isPickerOpen
  ) {
    return null;
  }
  return (
    <Section
      title={
        rows.length > 0
          ? t(`levels.${targetType}.count`, {count: rows.length})
          : t(`levels.${targetType}.title`)
      }
      action={
        !isReadOnly && (
          <TextButton
            label={t(`levels.${targetType}.add`)}
            isDisabled={isDisabled}
            onPress={() => {
              Keyboard.dismiss();
              setIsPickerOpen(true);
            }}
          />
        )
      }
    >
      <View style={styles.content}>
        {hasSearch && (
          <SearchField
            label={t(`levels.${targetType}.searchEntries`)}
            value={search}
            onChangeText={setSearch}
          />
        )}
        {matchingRows.length === 0 ? (
          <EmptyPanel
            message={t(
              hasSearch
                ? 'common.noResults.title'
                : `levels.${targetType}.none`,
            )}
          />
        ) : (
          <RowGroup>
            {matchingRows.slice(0, rowLimit).map(row => (
              <EntryRow
                key={row.entry.targetId}
                row={row}
                isDisabled={isDisabled}
                onPress={isReadOnly ? undefined : setOpenRow}
              />
            ))}
          </RowGroup>
        )}
        {hiddenRowCount > 0 && (
          <Button
            label={t('levels.showMore', {hiddenRowCount})}
            variant="secondary"
            isCompact
            onPress={() => setRowLimit(rowLimit + ROW_COUNT_STEP)}
          />
        )}
      </View>
      <EntryPickerSheet
        isVisible={isPickerOpen}
        targetType={targetType}
        points={points}
        schedules={schedules}
        entries={entries}
        onChange={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
      <EntrySheet
        row={openRow}
        schedules={schedules}
        entries={entries}
        onChange={onChange}
        onClose={() => setOpenRow(undefined)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({content: {gap: spacing.sm}});
