import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CalendarEntry} from '../../api/calendar';
import {listEntriesInRange} from '../../domain/calendar';
import {useFormatter} from '../../i18n/useFormatter';
import {useArea} from '../../navigation/areaContext';
import {useCalendarEntries} from '../../queries/calendar';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted, useSession} from '../../session/sessionScope';
import {sizes, spacing} from '../../theme';
import {
  EmptyPanel,
  GroupedList,
  QueryPlaceholder,
  Section,
  TextButton,
} from '../common';
import {ScrollContent} from '../layout';
import {SchedulesLink} from '../schedules';
import {CalendarEntryRow} from './CalendarEntryRow';
import {MonthGrid} from './MonthGrid';
import {useUpcomingEntries} from './useUpcomingEntries';

/** Without `month`, the current one. Without `selectedDate`, the list has everything that is coming up. */
export type CalendarView = {month?: string; selectedDate?: string};

type Props = {view: CalendarView; onChangeView: (view: CalendarView) => void};

const renderRow = (entry: CalendarEntry) => <CalendarEntryRow entry={entry} />;

export function CalendarList({view, onChangeView}: Props) {
  const {t} = useTranslation();
  const {timeZone} = useSession();
  const {formatDatePattern, getLocalDate} = useFormatter();
  const {selectedRoute, openDetail} = useArea();
  const isOnline = useIsOnline();
  const canEdit = useIsPermitted('calendar.edit');
  const query = useCalendarEntries();
  const upcomingEntries = useUpcomingEntries();
  const {month = getLocalDate().slice(0, 7), selectedDate} = view;

  if (!query.data || !upcomingEntries) {
    return (
      <ScrollContent onRefresh={query.refetch}>
        <QueryPlaceholder query={query} />
      </ScrollContent>
    );
  }
  const items = selectedDate
    ? listEntriesInRange(
        query.data,
        {from: selectedDate, to: selectedDate},
        timeZone,
      )
    : upcomingEntries;
  const upcomingEmptyKey = canEdit ? 'editable' : 'readOnly';

  return (
    <GroupedList
      sections={[{key: 'entries', items}]}
      renderRow={renderRow}
      onRefresh={query.refetch}
      ListHeaderComponent={
        <View style={styles.header}>
          <MonthGrid
            month={month}
            selectedDate={selectedDate}
            entries={query.data}
            onChangeMonth={nextMonth => onChangeView({month: nextMonth})}
            onSelectDate={date =>
              onChangeView({
                month,
                selectedDate: date === selectedDate ? undefined : date,
              })
            }
          />
          <View style={styles.label}>
            <Section
              title={
                selectedDate
                  ? formatDatePattern(selectedDate, 'PPPP')
                  : t('calendar.comingUp')
              }
              action={
                selectedDate ? (
                  <TextButton
                    label={t('common.seeAll')}
                    onPress={() => onChangeView({month})}
                  />
                ) : (
                  canEdit && (
                    <TextButton
                      label={t('calendar.holidays.add')}
                      isDisabled={!isOnline}
                      onPress={() =>
                        openDetail({name: 'PublicHolidays', params: undefined})
                      }
                    />
                  )
                )
              }
            >
              {items.length === 0 && (
                <EmptyPanel
                  message={t(
                    `calendar.empty.${selectedDate ? 'day' : upcomingEmptyKey}`,
                  )}
                />
              )}
            </Section>
          </View>
        </View>
      }
      ListFooterComponent={
        <SchedulesLink
          isHighlighted={selectedRoute?.name === 'Schedules'}
          onPress={() => openDetail({name: 'Schedules', params: {}})}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.xs},
  // The first row would cover the action's hitSlop.
  label: {minHeight: sizes.touchTarget, justifyContent: 'center'},
});
