import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SiteEvent} from '../../api/events';
import {getFollowUpEnd, selectSurroundingEvents} from './investigation';
import {useIsOnScreen} from '../../hooks/useIsOnScreen';
import {useFormatter} from '../../i18n/useFormatter';
import {useLiveEventList} from '../../queries/eventLists';
import {useIsOnline} from '../../session/connectionHooks';
import {spacing} from '../../theme';
import {ErrorBanner, RowGroup, Section, TextButton} from '../common';
import {describeOtherDayTime} from './eventPresentation';
import {EventRow} from './EventRow';
import {useOpenEvent} from './useOpenEvent';

const NEIGHBOR_COUNT = 3;

/** `anchor` among the events just before and after it at its source, live. */
export function EventTimeline({anchor}: {anchor: SiteEvent}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openEvent = useOpenEvent();
  const isOnline = useIsOnline();
  const formatter = useFormatter();
  const {sourceId} = anchor;
  const {list, error, olderPageError, refetch, loadOlder} = useLiveEventList(
    {sourceId, to: new Date(getFollowUpEnd(anchor, {sourceId})).toISOString()},
    {anchor, minEventCount: NEIGHBOR_COUNT, isOffScreen: !useIsOnScreen()},
  );
  const events = selectSurroundingEvents(
    list?.events ?? [],
    anchor,
    NEIGHBOR_COUNT,
  );
  const anchorDate = formatter.getSiteDate(anchor.time);
  const loadError = error ?? olderPageError;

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
          <ErrorBanner
            error={loadError}
            onRetry={error ? refetch : loadOlder}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({content: {gap: spacing.md}});
