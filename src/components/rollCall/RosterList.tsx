import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RollCallPerson} from '../../api/rollCalls';
import {
  countMissing,
  isRosterComplete,
  type Roster,
  type RosterView,
} from '../../domain/rollCall';
import {useIsLargeText, useIsShortWindow} from '../../hooks/useLayout';
import {useMarkPerson} from '../../queries/rollCallMutations';
import {useIsOnline} from '../../session/connectionHooks';
import {useToastStore} from '../../stores';
import {spacing} from '../../theme';
import {Chip, ChipRow, GroupedList, SearchField} from '../common';
import {FixedContent} from '../layout';
import {AddPersonSheet} from './AddPersonSheet';
import {PersonRow} from './PersonRow';
import {getPersonName} from './presentation';
import {RollCallSummary} from './RollCallSummary';
import {EmptyRoster, RosterFooter, RosterWarnings} from './RosterStates';
import {useStableRows} from './useStableRows';

type Props = {
  roster: Roster;
  /** The last request for changes failed. */
  isSyncFailing: boolean;
  onRefresh: () => Promise<unknown>;
};

export function RosterList({roster, isSyncFailing, onRefresh}: Props) {
  const {t} = useTranslation();
  const {rollCall, people} = roster;
  const isRunning = rollCall.endedAt === null;
  const isOnline = useIsOnline();
  const isShortWindow = useIsShortWindow();
  const areControlsScrolled = useIsLargeText() || isShortWindow;
  const [view, setView] = useState<RosterView>(
    !isRunning && countMissing(rollCall) === 0 ? 'safe' : 'missing',
  );
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const {rows, filterKey, freezeRows} = useStableRows(people, view, search);
  const sections = useMemo(() => [{key: 'people', items: rows}], [rows]);

  const showToast = useToastStore(state => state.showToast);
  const reportFailure = useCallback(
    (person: RollCallPerson) =>
      showToast(
        t('rollCall.markFailed', {name: getPersonName(t, person)}),
        'critical',
      ),
    [showToast, t],
  );
  const {markPerson, pendingIds} = useMarkPerson(rollCall.id, reportFailure);
  const handleMark = useCallback(
    (person: RollCallPerson, isSafe: boolean) => {
      freezeRows();
      // A slow response would otherwise move the rows just as it arrives.
      markPerson(person, isSafe).then(freezeRows);
    },
    [freezeRows, markPerson],
  );
  const renderRow = useCallback(
    (person: RollCallPerson) => (
      <PersonRow
        person={person}
        isPending={pendingIds.includes(person.id)}
        isDisabled={!isOnline}
        onMark={isRunning ? handleMark : undefined}
      />
    ),
    [pendingIds, isOnline, isRunning, handleMark],
  );

  function renderViewChip(chipView: RosterView, personCount: number) {
    return (
      <Chip
        label={t(`rollCall.views.${chipView}`, {personCount})}
        isSelected={view === chipView && search.trim() === ''}
        onPress={() => {
          setView(chipView);
          setSearch('');
        }}
      />
    );
  }

  const controls = (
    <>
      <RollCallSummary rollCall={rollCall} />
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
          renderRow={renderRow}
          onRefresh={onRefresh}
          ListHeaderComponent={
            <>
              {areControlsScrolled && (
                <View style={styles.scrolledControls}>{controls}</View>
              )}
              <RosterWarnings roster={roster} isSyncFailing={isSyncFailing} />
            </>
          }
          ListEmptyComponent={
            <EmptyRoster
              reason={search.trim() === '' ? view : 'search'}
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
    </>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  scrolledControls: {gap: spacing.md, paddingBottom: spacing.md},
});
