import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import {createJpegUri} from '../../api/cardPhotos';
import type {Card} from '../../api/cards';
import {getCardholderName} from '../../domain/card';
import {
  normalizeCardNumber,
  type CardFormValues,
  type PhotoChange,
} from '../../domain/cardForm';
import {getDisplayState} from '../../generated/validityPeriod';
import {useIsLargeText} from '../../hooks/useLayout';
import {useFormatter} from '../../i18n/useFormatter';
import {useCardPhotoUri} from '../../queries/cardPhotos';
import {colors, getToneTint, radii, spacing} from '../../theme';
import {AppText} from '../common';
import {Icon} from '../icons';
import {CardStatePill} from './CardStatePill';

const MAX_PHOTO_SIZE = 96;
/** The screen's margins, the badge's padding and the photo controls. The photo takes the rest of a narrow window. */
const RESERVED_WIDTH = 264;
const MAX_HEADING_LENGTH = 40;

type Props = PropsWithChildren<{
  card: Card | undefined;
  values: CardFormValues;
  photoChange: PhotoChange;
}>;

/** The badge as it will be after saving. `children` are the photo controls. */
export function BadgePreview({card, values, photoChange, children}: Props) {
  const {t} = useTranslation();
  const {getLocalMinute} = useFormatter();
  const {width} = useWindowDimensions();
  const isStacked = useIsLargeText();
  const photoSize = isStacked
    ? MAX_PHOTO_SIZE
    : Math.min(MAX_PHOTO_SIZE, width - RESERVED_WIDTH);
  const cardId = card?.id ?? '';
  const photoId = photoChange === undefined ? (card?.photoId ?? null) : null;
  const thumbnailUri = useCardPhotoUri(cardId, photoId, 'thumbnail');
  const storedUri = useCardPhotoUri(cardId, photoId, 'full') ?? thumbnailUri;
  const uri = photoChange ? createJpegUri(photoChange) : storedUri;
  const name = getCardholderName(values);
  const state = getDisplayState(values, getLocalMinute());

  return (
    <View style={[styles.badge, !isStacked && styles.sideBySide]}>
      <View style={[styles.photoFrame, {width: photoSize, height: photoSize}]}>
        {uri ? (
          <Image
            accessible
            role="img"
            aria-label={t('photo.title')}
            source={{uri}}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name="user" size={photoSize / 2} color={colors.primary} />
        )}
      </View>
      <View style={[styles.details, !isStacked && styles.flexible]}>
        <AppText
          variant={name.length > MAX_HEADING_LENGTH ? 'bodyStrong' : 'heading'}
          color={name ? colors.foreground : colors.foregroundSecondary}
        >
          {name || t('cards.namePlaceholder')}
        </AppText>
        <View style={styles.numberLine}>
          <AppText
            variant="secondary"
            color={colors.foregroundSecondary}
            isTabular
            style={styles.number}
          >
            {values.number
              ? t('cards.numberLabel', {
                  number: normalizeCardNumber(values.number),
                })
              : t('cards.noNumber')}
          </AppText>
          {state !== 'active' && <CardStatePill state={state} />}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: getToneTint('primary', 0.25),
    backgroundColor: colors.primaryContainer,
  },
  sideBySide: {flexDirection: 'row'},
  photoFrame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: getToneTint('primary'),
  },
  details: {justifyContent: 'center', gap: 2},
  flexible: {flex: 1},
  numberLine: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingBottom: 2,
  },
  number: {flexShrink: 1},
});
