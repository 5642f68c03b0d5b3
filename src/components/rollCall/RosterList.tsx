import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {RollCallPerson} from '../../api/rollCalls';
import {
  countMissing,
  isRosterComplete,
  omitRemovedPeople,
  type Roster,
  type RosterView,
} from '../../domain/rollCall';
import {useIsLargeText, useIsTablet} from '../../hooks/useLayout';
import {useIsOnline} from '../../session/connectionHooks';
import {spacing} from '../../theme';
import {Chip, ChipRow, GroupedList, SearchField} from '../common';
import {FixedContent} from '../layout';
import {AddPersonSheet} from './AddPersonSheet';
import {PersonRow} from './PersonRow';
import {RemovePersonSheet} from './RemovePersonSheet';
import {RollCallSummary} from './RollCallSummary';
import {EmptyRoster, RosterFooter, RosterWarnings} from './RosterStates';
import {useRosterWarnings} from './useRosterWarnings';
import {useRowMarking} from './useRowMarking';
import {useStableRows} from './useStableRows';

/** In a lower window, fixed controls would leave room for about two rows. */
const MIN_FIXED_CONTROLS_HEIGHT = 700;

type Props = {
  roster: Roster;
  /** The last request for changes failed. */
  isSyncFailing: boolean;
  onRefresh: () => Promise<unknown>;
};

export function RosterList({roster, isSyncFailing, onRefresh}: Props) {
  const {t} = useTranslation();
  const {rollCall} = roster;
  const people = useMemo(
    () => omitRemovedPeople(roster.people),
    [roster.people],
  );
  const isRunning = rollCall.endedAt === null;
  const isOnline = useIsOnline();
  const isTablet = useIsTablet();
  const {height} = useWindowDimensions();
  const areControlsScrolled =
    useIsLargeText() || height < MIN_FIXED_CONTROLS_HEIGHT;
  const [view, setView] = useState<RosterView>(
    !isRunning && countMissing(rollCall) === 0 ? 'safe' : 'missing',
  );
  const [search, setSearch] = useState('');
  const isSearching = search.trim() !== '';
  const [isAdding, setIsAdding] = useState(false);
  const stableRows = useStableRows(people, view, search);
  const {rows, filterKey, isFrozen, freezeRows} = stableRows;
  const sections = useMemo(() => [{key: 'people', items: rows}], [rows]);

  const warnings = useRosterWarnings(rollCall, {
    loadedCount: people.length,
    isSyncFailing,
    isFrozen,
  });
  // The screen's offline banner is above the rows too.
  const bannerKey = JSON.stringify([warnings, isOnline]);

  const {handleMark, pendingIds} = useRowMarking(
    rollCall.id,
    stableRows,
    bannerKey,
  );
  const [removal, setRemoval] = useState<{
    person?: RollCallPerson;
    isVisible: boolean;
  }>({isVisible: false});
  const askToRemove = useCallback(
    (person: RollCallPerson) => setRemoval({person, isVisible: true}),
    [],
  );
  const renderRow = useCallback(
    (person: RollCallPerson) => (
      <PersonRow
        person={person}
        isPending={pendingIds.includes(person.id)}
        isDisabled={!isOnline}
        onMark={isRunning ? handleMark : undefined}
        onRemove={askToRemove}
      />
    ),
    [pendingIds, isOnline, isRunning, handleMark, askToRemove],
  );

  function renderViewChip(chipView: RosterView, personCount: number) {
    return (
      <Chip
        label={t(`rollCall.views.${chipView}`, {personCount})}
        isSelected={view === chipView && !isSearching}
        onPress={() => {
          setView(chipView);
          setSearch('');
        }}
      />
    );
  }

  const controls = (
    <>
      {/* On a phone, it would push the matches under the keyboard. */}
      {(isTablet || !isSearching) && <RollCallSummary rollCall={rollCall} />}
      <SearchField
        label={t('rollCall.search')}
        value={search}
        onChangeText={setSearch}
      />
      <ChipRow>
        {renderViewChip('missing', countMissing(rollCall))}
        {renderViewChip('safe', rollCall.safeCount)}
        {isRunning && (
          <Chip
            label={t('rollCall.add.title')}
            isDisabled={!isOnline}
            onPress={() => setIsAdding(true)}
          />
        )}
      </ChipRow>
    </>
  );

  return (
    <>
      {!areControlsScrolled && <FixedContent>{controls}</FixedContent>}
      <View
        style={styles.list}
        onTouchStart={freezeRows}
        onTouchMove={freezeRows}
      >
        <GroupedList
          sections={sections}
          filterKey={filterKey}
          // A record has no buttons that a keyboard could scroll to.
          tabIndex={isRunning ? undefined : 0}
          renderRow={renderRow}
          onRefresh={onRefresh}
          ListHeaderComponent={
            <>
              {areControlsScrolled && (
                <View style={styles.scrolledControls}>{controls}</View>
              )}
              <RosterWarnings
                rollCall={rollCall}
                loadedCount={people.length}
                warnings={warnings}
              />
            </>
          }
          ListEmptyComponent={
            <EmptyRoster
              reason={isSearching ? 'search' : view}
              isComplete={isRosterComplete(roster)}
              onAdd={
                isRunning && isOnline ? () => setIsAdding(true) : undefined
              }
            />
          }
          ListFooterComponent={<RosterFooter rollCall={rollCall} />}
        />
      </View>
      <AddPersonSheet
        rollCallId={rollCall.id}
        initialName={search.trim()}
        isVisible={isAdding}
        onClose={() => setIsAdding(false)}
      />
      <RemovePersonSheet
        rollCallId={rollCall.id}
        person={removal.person}
        isVisible={removal.isVisible && isRunning}
        onClose={() => setRemoval({...removal, isVisible: false})}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  scrolledControls: {gap: spacing.md, paddingBottom: spacing.md},
});
