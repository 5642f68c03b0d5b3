import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SecurityEvent} from '../../api/events';
import {useIsOnScreen} from '../../hooks/useIsOnScreen';
import {useFormatter} from '../../i18n/useFormatter';
import {useLiveEventList} from '../../queries/eventLists';
import {useLaterEvents} from '../../queries/laterEvents';
import {useIsOnline} from '../../session/connectionHooks';
import {spacing} from '../../theme';
import {ErrorBanner, RowGroup, Section, TextButton} from '../common';
import {describeOtherDayTime} from './eventPresentation';
import {EventRow} from './EventRow';
import {NEIGHBOR_COUNT, selectSurroundingEvents} from './investigation';
import {useOpenEvent} from './useOpenEvent';

/** The page also holds the anchor, and the earlier events of the same instant. */
const LATER_PAGE_SIZE = 20;

/** `anchor` among the events just before and after it at its source, live. */
export function EventTimeline({anchor}: {anchor: SecurityEvent}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sourceId} = anchor;
  const laterEvents = useLaterEvents(anchor, {sourceId}, LATER_PAGE_SIZE);

  return (
    <Section
      title={t('events.detail.timeline')}
      action={
        <TextButton
          label={t('common.seeAll')}
          onPress={() =>
            navigation.navigate('EventHistory', {
              title: anchor.message,
              sourceId,
              anchor,
            })
          }
        />
      }
    >
      {laterEvents ? (
        <TimelineRows
          anchor={anchor}
          endTime={
            laterEvents.hasMore ? laterEvents.events.at(-1)?.time : undefined
          }
        />
      ) : (
        <RowGroup>
          <EventRow event={anchor} omittedDetail="source" isHighlighted />
        </RowGroup>
      )}
    </Section>
  );
}

type RowsProps = {
  anchor: SecurityEvent;
  /** Without it, the list receives every later event. */
  endTime: string | undefined;
};

function TimelineRows({anchor, endTime}: RowsProps) {
  const openEvent = useOpenEvent();
  const isOnline = useIsOnline();
  const formatter = useFormatter();
  const {list, error, olderPageError, refetch, loadOlder} = useLiveEventList(
    {sourceId: anchor.sourceId, to: endTime},
    {anchor, minEventCount: NEIGHBOR_COUNT, isOffScreen: !useIsOnScreen()},
  );
  const events = selectSurroundingEvents(
    list?.events ?? [],
    anchor,
    NEIGHBOR_COUNT,
  );
  const anchorDate = formatter.getLocalDate(anchor.time);
  const loadError = error ?? olderPageError;

  return (
    <View style={styles.content}>
      <RowGroup>
        {events.map(event => (
          <EventRow
            key={event.id}
            event={event}
            timeText={describeOtherDayTime(formatter, event.time, anchorDate)}
            omittedDetail="source"
            isHighlighted={event.id === anchor.id}
            onPress={event.id === anchor.id ? undefined : openEvent}
          />
        ))}
      </RowGroup>
      {isOnline && loadError && (
        <ErrorBanner error={loadError} onRetry={error ? refetch : loadOlder} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({content: {gap: spacing.md}});
