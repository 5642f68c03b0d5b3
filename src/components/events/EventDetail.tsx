import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SecurityEvent} from '../../api/events';
import {isUnacknowledgedAlarm} from '../../domain/event';
import {useFormatter} from '../../i18n/useFormatter';
import {spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {Banner, ButtonStack, StatusPanel, StatusPill} from '../common';
import {AcknowledgementSheet} from './AcknowledgementSheet';
import {AlarmComments} from './AlarmComments';
import {EventBadge} from './EventBadge';
import {
  AcknowledgeButton,
  useEventActions,
  ViewVideoButton,
} from './EventButtons';
import {EventLinks} from './EventLinks';
import {EventNotes} from './EventNotes';
import {
  describeAcknowledgement,
  getEventTitle,
  getPriorityLabel,
  getPriorityTone,
} from './eventPresentation';
import {EventTimeline} from './EventTimeline';
import {InvestigationLinks} from './InvestigationLinks';

type Props = {
  event: SecurityEvent;
  /** Buttons of other areas, after the event's own. */
  actions?: ReactNode;
};

export function EventDetail({event, actions}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const {canAcknowledge, videoCameraId} = useEventActions(event);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <EventHeader event={event} />
      {event.acknowledged && (
        <Banner
          tone="secure"
          icon="checkDouble"
          title={t('events.acknowledgedBy', {name: event.ackBy})}
          message={describeAcknowledgement(t, formatter, event)}
        />
      )}
      {event.acknowledged && (
        <AlarmComments event={event} onAdd={() => setIsSheetOpen(true)} />
      )}
      <ButtonStack>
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
        {actions}
      </ButtonStack>
      <EventNotes event={event} />
      <EventLinks event={event} />
      <EventTimeline anchor={event} />
      <InvestigationLinks anchor={event} />
      <AcknowledgementSheet
        event={isSheetOpen ? event : null}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

function EventHeader({event}: {event: SecurityEvent}) {
  const {t} = useTranslation();
  const {formatDay, formatTimeWithSeconds, getLocalDate} = useFormatter();
  const tone = getPriorityTone(event.priority);
  const isUnacknowledged = isUnacknowledgedAlarm(event);
  return (
    <StatusPanel
      badge={<EventBadge event={event} size={80} />}
      tone={isUnacknowledged ? tone : 'neutral'}
      title={getEventTitle(t, event, 'events.detail.denial')}
      details={joinDetails(
        event.cardholderName,
        formatDay(getLocalDate(event.time)),
        formatTimeWithSeconds(event.time),
      )}
    >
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
    </StatusPanel>
  );
}

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
