import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SiteEvent} from '../../api/events';
import {isUnacknowledgedAlarm} from '../../domain/event';
import {useFormatter} from '../../i18n/useFormatter';
import {colors, getToneTint, spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText, Banner, Panel, Section, StatusPill} from '../common';
import {AcknowledgementSheet} from './AcknowledgementSheet';
import {EventBadge} from './EventBadge';
import {
  AcknowledgeButton,
  useEventActions,
  ViewVideoButton,
} from './EventButtons';
import {EventLinks} from './EventLinks';
import {
  getEventTitle,
  getPriorityLabel,
  getPriorityTone,
} from './eventPresentation';
import {ShortEventList} from './ShortEventList';

const EARLIER_EVENT_COUNT = 3;

export function EventDetail({event}: {event: SiteEvent}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTimeAndDate, getSiteDate} = useFormatter();
  const {canAcknowledge, videoCameraId} = useEventActions(event);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {ackAt, ackBy, ackComment} = event;

  return (
    <>
      <EventHeadline event={event} />
      {ackAt !== null && (
        <Banner
          tone="secure"
          icon="checkDouble"
          title={t('events.acknowledgedBy', {name: ackBy})}
          message={joinDetails(
            formatTimeAndDate(ackAt),
            ackComment && t('events.quotedComment', {comment: ackComment}),
          )}
        />
      )}
      {canAcknowledge && (
        <AcknowledgeButton onPress={() => setIsSheetOpen(true)} />
      )}
      {videoCameraId && (
        <ViewVideoButton
          onPress={() =>
            navigation.navigate('VideoPlayer', {
              cameraId: videoCameraId,
              eventId: event.id,
            })
          }
        />
      )}
      <EventLinks event={event} />
      <Section title={t('events.detail.earlierEvents')}>
        <ShortEventList
          filter={{
            sourceId: event.sourceId,
            to: new Date(Date.parse(event.time) - 1).toISOString(),
          }}
          eventCount={EARLIER_EVENT_COUNT}
          exactTimeDate={getSiteDate(event.time)}
        />
      </Section>
      <AcknowledgementSheet
        event={isSheetOpen ? event : null}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

function EventHeadline({event}: {event: SiteEvent}) {
  const {t} = useTranslation();
  const {formatDay, formatTimeWithSeconds, getSiteDate} = useFormatter();
  const tone = getPriorityTone(event.priority);
  const isUnacknowledged = isUnacknowledgedAlarm(event);
  return (
    <Panel
      style={[
        styles.headline,
        isUnacknowledged && {
          backgroundColor: getToneTint(tone, 0.09),
          borderColor: getToneTint(tone, 0.3),
        },
      ]}
    >
      <EventBadge event={event} size={80} />
      <View style={styles.text}>
        <AppText variant="title" maxFontSizeMultiplier={1.4} isCentered>
          {getEventTitle(t, event)}
        </AppText>
        <AppText color={colors.foregroundSecondary} isCentered isTabular>
          {joinDetails(
            formatDay(getSiteDate(event.time)),
            formatTimeWithSeconds(event.time),
          )}
        </AppText>
      </View>
      <View style={styles.pills}>
        <StatusPill
          tone={tone}
          label={t('events.detail.priority', {
            priority: getPriorityLabel(t, event.priority),
          })}
        />
        {isUnacknowledged && (
          <StatusPill tone={tone} label={t('events.detail.unacknowledged')} />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  headline: {alignItems: 'center', paddingVertical: spacing.xl},
  text: {gap: spacing.xs},
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
