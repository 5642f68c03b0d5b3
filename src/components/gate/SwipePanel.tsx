import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import type {SecurityEvent} from '../../api/events';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsShortWindow} from '../../hooks/useLayout';
import {useFormatter} from '../../i18n/useFormatter';
import {useCardPhotoUri} from '../../queries/cardPhotos';
import {
  colors,
  DISABLED_OPACITY,
  radii,
  spacing,
  toneColors,
} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText, Panel} from '../common';
import {getEventTitle} from '../events/eventPresentation';
import {getSwipePerson} from '../events/swipePresentation';
import {Icon} from '../icons';

const MAX_PHOTO_SIZE = 340;

type Props = {
  swipe: SecurityEvent;
  /** Otherwise the panel has no color, and says how old the swipe is. */
  isCurrent: boolean;
};

/** Needs `swipe.id` as its `key`, so that no photo outlasts its swipe. */
export function SwipePanel({swipe, isCurrent}: Props) {
  const {t} = useTranslation();
  const {formatRecentTime, formatTimeWithSeconds} = useFormatter();
  const isShortWindow = useIsShortWindow();
  const isGranted = swipe.type === 'AccessGranted';
  const tone = isGranted ? 'secure' : 'critical';
  const person = getSwipePerson(t, swipe);
  const result = getEventTitle(t, swipe);
  const color = isCurrent ? toneColors[tone] : colors.foregroundSecondary;
  const age = formatRecentTime(swipe.time);
  useAnnouncement(isCurrent ? joinDetails(person, result) : undefined);

  return (
    <Panel
      tone={isCurrent ? tone : undefined}
      style={[styles.panel, isShortWindow && styles.row]}
    >
      <SwipePhoto swipe={swipe} isDimmed={!isCurrent} />
      <View accessible style={styles.text}>
        <AppText variant="sectionLabel" color={color} isCentered>
          {isCurrent
            ? t('swipes.gate.now')
            : joinDetails(
                t('swipes.gate.last'),
                age !== t('time.justNow') && age,
              )}
        </AppText>
        <AppText
          variant="title"
          color={isCurrent ? colors.foreground : colors.foregroundSecondary}
          isCentered
        >
          {person}
        </AppText>
        <View style={styles.result}>
          <Icon
            name={isGranted ? 'checkCircle' : 'denied'}
            size={24}
            color={color}
          />
          <AppText variant="heading" color={color} style={styles.resultText}>
            {result}
          </AppText>
        </View>
        <AppText
          variant="secondary"
          color={colors.foregroundSecondary}
          isTabular
        >
          {swipe.details?.controllerTime
            ? t('events.notes.wrongClock')
            : formatTimeWithSeconds(swipe.time)}
        </AppText>
      </View>
    </Panel>
  );
}

function SwipePhoto({
  swipe: {cardId, cardPhotoId},
  isDimmed,
}: {
  swipe: SecurityEvent;
  isDimmed: boolean;
}) {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const size = Math.min(MAX_PHOTO_SIZE, width * 0.72, height * 0.45);
  const uri = useCardPhotoUri(cardId ?? '', cardPhotoId, 'full');
  return (
    <View style={[styles.photo, {width: size, height: size}]}>
      {uri ? (
        <Image
          aria-hidden
          source={{uri}}
          style={[StyleSheet.absoluteFill, isDimmed && styles.dimmed]}
        />
      ) : (
        <>
          <Icon name="user" size={size / 3} color={colors.foregroundTertiary} />
          {cardPhotoId === null && (
            <AppText variant="secondary" color={colors.foregroundSecondary}>
              {t('swipes.gate.noPhoto')}
            </AppText>
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {alignItems: 'center', gap: spacing.lg, padding: spacing.xl},
  row: {flexDirection: 'row', justifyContent: 'center', gap: spacing.xl},
  photo: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceActive,
  },
  dimmed: {opacity: DISABLED_OPACITY},
  text: {
    flexShrink: 1,
    maxWidth: '100%',
    alignItems: 'center',
    gap: spacing.xs,
  },
  result: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  resultText: {flexShrink: 1},
});
