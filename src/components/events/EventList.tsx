import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SecurityEvent} from '../../api/events';
import type {EventFilter, EventSortKey} from '../../domain/event';
import {MAX_LIVE_EVENT_COUNT} from '../../domain/eventList';
import {useDaySections} from '../common/useDaySections';
import type {DetailRoute} from '../../navigation/areaContext';
import {radii, spacing} from '../../theme';
import {Banner, Button, GroupedList, type GroupedListHandle} from '../common';
import {FixedContent, ScrollContent} from '../layout';
import {
  EventListFooter,
  EventListPlaceholder,
  type FilterActions,
} from './EventListStates';
import type {OmittedDetail} from './eventPresentation';
import {LiveEventRow} from './LiveEventRow';
import {useEventListView} from './useEventListView';

/** The height of the first day label: up to this offset, the first row is entirely in view. */
const MAX_TOP_OFFSET = 30;

type Props = FilterActions & {
  /** Give the list a `key` per filter, which also resets its scroll position. */
  filter: EventFilter;
  omittedDetail?: OmittedDetail;
  highlightedEventId?: string;
  /** The list loads down to this event and scrolls to it. */
  anchor?: EventSortKey;
  /** Both must keep their identity, or every row renders. */
  onOpenDetail: (route: DetailRoute) => void;
  onAcknowledge: (event: SecurityEvent) => void;
};

export function EventList({
  filter,
  omittedDetail,
  highlightedEventId,
  anchor,
  onOpenDetail,
  onAcknowledge,
  ...filterActions
}: Props) {
  const {t} = useTranslation();
  const listRef = useRef<GroupedListHandle>(null);
  const view = useEventListView(filter, anchor);
  const {listQuery, arrivalCount} = view;
  const sections = useDaySections(listQuery.list?.events);
  const renderRow = useCallback(
    (event: SecurityEvent) => (
      <LiveEventRow
        event={event}
        omittedDetail={omittedDetail}
        isHighlighted={event.id === highlightedEventId}
        onOpenDetail={onOpenDetail}
        onAcknowledge={onAcknowledge}
      />
    ),
    [omittedDetail, highlightedEventId, onOpenDetail, onAcknowledge],
  );

  const [isLaidOut, setIsLaidOut] = useState(false);
  const loadedAnchorId =
    anchor && listQuery.list?.events.find(event => event.id === anchor.id)?.id;
  useEffect(() => {
    if (isLaidOut && loadedAnchorId) {
      listRef.current?.scrollToItem(loadedAnchorId);
    }
  }, [isLaidOut, loadedAnchorId]);

  function showArrivals() {
    listRef.current?.scrollToTop();
    view.unfreezeList();
  }

  const catchUpWarning = listQuery.isCatchUpFailing && (
    <Banner
      tone="warning"
      {...t('events.catchUpFailing', {returnObjects: true})}
    />
  );

  if (sections.length === 0) {
    return (
      <ScrollContent onRefresh={view.refetch}>
        {catchUpWarning || (
          <EventListPlaceholder listQuery={listQuery} {...filterActions} />
        )}
      </ScrollContent>
    );
  }
  return (
    <View style={styles.container}>
      {catchUpWarning && <FixedContent>{catchUpWarning}</FixedContent>}
      <View style={styles.container} {...view.touchHandlers}>
        <GroupedList
          ref={listRef}
          testID="event-list"
          sections={sections}
          renderRow={renderRow}
          onRefresh={view.refetch}
          onLoad={() => setIsLaidOut(true)}
          onEndReached={listQuery.loadOlder}
          onScroll={({nativeEvent}) =>
            view.setIsScrolled(nativeEvent.contentOffset.y > MAX_TOP_OFFSET)
          }
          ListFooterComponent={
            <EventListFooter listQuery={listQuery} {...filterActions} />
          }
        />
      </View>
      {arrivalCount > 0 && (
        <Button
          label={t(
            arrivalCount < MAX_LIVE_EVENT_COUNT
              ? 'events.arrivals'
              : 'events.arrivalsOverLimit',
            {count: arrivalCount},
          )}
          icon="arrowUp"
          isCompact
          onPress={showArrivals}
          style={styles.arrivalsButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  arrivalsButton: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
});
