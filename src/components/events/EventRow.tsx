import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SiteEvent} from '../../api/events';
import {isUnacknowledgedAlarm} from '../../domain/event';
import {useIsNarrowWindow} from '../../hooks/useLayout';
import {useFormatter} from '../../i18n/useFormatter';
import {colors, getToneTint, sizes, spacing, toneColors} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText, Touchable} from '../common';
import {EventBadge} from './EventBadge';
import {
  describeAcknowledgement,
  getEventSubtitle,
  getEventTitle,
  getPriorityTone,
  type OmittedDetail,
} from './eventPresentation';

const ROW_PADDING = 14;

type Props = {
  event: SiteEvent;
  /** Replaces the time of day, in a list without day labels. */
  timeText?: string;
  omittedDetail?: OmittedDetail;
  /** Marks the row whose detail is open beside the list. */
  isHighlighted?: boolean;
  onPress?: (event: SiteEvent) => void;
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
    const tone = getPriorityTone(event.priority);
    const subtitle = getEventSubtitle(t, event, omittedDetail);
    const content = (
      <>
        <EventBadge event={event} hasPhoto={omittedDetail !== 'actor'} />
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.text}>
              {getEventTitle(t, event)}
            </AppText>
            <AppText
              variant="caption"
              color={colors.foregroundTertiary}
              maxFontSizeMultiplier={1.4}
              isTabular
            >
              {timeText ?? formatTimeWithSeconds(event.time)}
            </AppText>
          </View>
          {subtitle !== '' && (
            <AppText
              variant="secondary"
              color={colors.foregroundSecondary}
              numberOfLines={3}
            >
              {subtitle}
            </AppText>
          )}
          {event.acknowledged && <AcknowledgementLine event={event} />}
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
          <View
            style={[styles.priorityBar, {backgroundColor: toneColors[tone]}]}
          />
        )}
      </View>
    );
  },
);

function RowActions({children}: {children: ReactNode}) {
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={[styles.actions, isNarrow && styles.narrowActions]}>
      {children}
    </View>
  );
}

function AcknowledgementLine({event}: {event: SiteEvent}) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  return (
    <AppText
      variant="caption"
      color={colors.foregroundTertiary}
      numberOfLines={2}
      style={styles.acknowledgement}
    >
      {joinDetails(
        t('events.acknowledgedBy', {name: event.ackBy}),
        describeAcknowledgement(t, formatter, event),
      )}
    </AppText>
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
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingLeft: ROW_PADDING + sizes.rowIcon + spacing.md,
    paddingRight: spacing.sm,
    paddingBottom: spacing.md,
  },
  narrowActions: {paddingLeft: ROW_PADDING},
  priorityBar: {
    position: 'absolute',
    top: spacing.md,
    bottom: spacing.md,
    left: 0,
    width: 3,
    borderTopRightRadius: 2,
    borderBottomRightRadius: 2,
  },
});
