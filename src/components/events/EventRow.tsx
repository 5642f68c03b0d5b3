import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SecurityEvent} from '../../api/events';
import {isUnacknowledgedAlarm} from '../../domain/event';
import {useIsLargeText} from '../../hooks/useLayout';
import {useFormatter} from '../../i18n/useFormatter';
import {colors, getToneTint, spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText, Touchable} from '../common';
import {PriorityBar, ROW_PADDING, RowActions} from './AlarmRowParts';
import {EventBadge} from './EventBadge';
import {
  describeOtherDayTime,
  getEventSubtitle,
  getEventTitle,
  getPriorityTone,
  type OmittedDetail,
} from './eventPresentation';
import {getSwipePerson, getSwipeResult, isCardSwipe} from './swipePresentation';

type Props = {
  event: SecurityEvent;
  /** Replaces the time of day, in a list without day labels. */
  timeText?: string;
  omittedDetail?: OmittedDetail;
  /** Marks the row whose detail is open beside the list. */
  isHighlighted?: boolean;
  onPress?: (event: SecurityEvent) => void;
  /** Compact buttons below the text, outside the pressable area. */
  actions?: ReactNode;
};

export const EventRow = memo(
  ({
    event,
    timeText,
    omittedDetail,
    isHighlighted,
    onPress,
    actions,
  }: Props) => {
    const {t} = useTranslation();
    const {formatTimeWithSeconds} = useFormatter();
    const isLargeText = useIsLargeText();
    const isDenial = event.type === 'AccessDenied';
    const tone = isDenial ? 'warning' : getPriorityTone(event.priority);
    // In one person's history, the result is what tells the rows apart.
    const leadsWithPerson = isCardSwipe(event) && omittedDetail !== 'actor';
    const subtitle = leadsWithPerson ? (
      <>
        <AppText
          variant={isDenial ? 'labelStrong' : 'secondary'}
          color={isDenial ? colors.statusWarning : colors.foregroundSecondary}
        >
          {getSwipeResult(t, event)}
        </AppText>
        {omittedDetail !== 'source' && ` · ${event.message}`}
      </>
    ) : (
      getEventSubtitle(t, event, omittedDetail)
    );
    const content = (
      <>
        <EventBadge event={event} hasPhoto={omittedDetail !== 'actor'} />
        <View style={styles.text}>
          <View style={!isLargeText && styles.titleLine}>
            <AppText variant="bodyStrong" style={!isLargeText && styles.text}>
              {leadsWithPerson
                ? getSwipePerson(t, event)
                : getEventTitle(t, event)}
            </AppText>
            <AppText
              variant="caption"
              color={colors.foregroundTertiary}
              isTabular
            >
              {timeText ?? formatTimeWithSeconds(event.time)}
            </AppText>
          </View>
          {subtitle !== '' && (
            <AppText
              variant="secondary"
              color={colors.foregroundSecondary}
              numberOfLines={isLargeText ? 6 : 4}
            >
              {subtitle}
            </AppText>
          )}
          {event.acknowledged && <AcknowledgementLines event={event} />}
        </View>
      </>
    );

    return (
      <View
        style={[
          isUnacknowledgedAlarm(event) && {
            backgroundColor: getToneTint(tone, 0.07),
          },
          isHighlighted && styles.highlighted,
        ]}
      >
        {onPress ? (
          <Touchable
            onPress={() => onPress(event)}
            style={styles.content}
            pressedStyle={styles.pressed}
          >
            {content}
          </Touchable>
        ) : (
          <View accessible style={styles.content}>
            {content}
          </View>
        )}
        {actions ? <RowActions>{actions}</RowActions> : null}
        {tone !== 'neutral' && !event.acknowledged && (
          <PriorityBar tone={tone} />
        )}
      </View>
    );
  },
);

function AcknowledgementLines({event}: {event: SecurityEvent}) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {ackAt, ackBy, ackComment} = event;
  const eventDate = formatter.getLocalDate(event.time);
  return (
    <View style={styles.acknowledgement}>
      <AppText variant="caption" color={colors.foregroundTertiary}>
        {joinDetails(
          t('events.acknowledgedBy', {name: ackBy}),
          ackAt &&
            (describeOtherDayTime(formatter, ackAt, eventDate) ??
              formatter.formatTime(ackAt)),
        )}
      </AppText>
      {ackComment !== null && (
        <AppText
          variant="caption"
          color={colors.foregroundTertiary}
          numberOfLines={2}
        >
          {t('events.quotedComment', {comment: ackComment})}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  highlighted: {backgroundColor: colors.primaryContainer},
  content: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 10,
  },
  pressed: {backgroundColor: colors.surfaceActive},
  text: {flex: 1},
  titleLine: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm},
  acknowledgement: {paddingTop: 2},
});
