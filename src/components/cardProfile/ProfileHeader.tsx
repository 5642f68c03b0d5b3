import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Card} from '../../api/cards';
import {getCardholderName} from '../../domain/card';
import {getDisplayState} from '../../generated/validityPeriod';
import {useIsLargeText} from '../../hooks/useLayout';
import {describeValidity} from '../../i18n/cardText';
import {useFormatter} from '../../i18n/useFormatter';
import {useCardPhotoUri} from '../../queries/cardPhotos';
import {colors, getToneTint, radii, spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {CardPhoto, CardStatePill} from '../cards';
import {AppText, BottomSheet, Touchable} from '../common';

const MAX_PHOTO_SIZE = 132;
/** A longer name takes more than three lines beside the photo on a phone. */
const MAX_SHORT_NAME_LENGTH = 36;
const MAX_ENLARGED_SIZE = 440;
/** The sheet's header and margins. */
const RESERVED_HEIGHT = 160;

export function ProfileHeader({card}: {card: Card}) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {width, height} = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const thumbnailUri = useCardPhotoUri(card.id, card.photoId, 'thumbnail');
  const uri = useCardPhotoUri(card.id, card.photoId, 'full') ?? thumbnailUri;
  const name = getCardholderName(card);
  const isStacked = isLargeText || name.length > MAX_SHORT_NAME_LENGTH;
  const size = Math.min(MAX_PHOTO_SIZE, Math.round(width / 3));
  const enlargedSize = Math.min(
    MAX_ENLARGED_SIZE,
    width - 2 * spacing.lg,
    height - RESERVED_HEIGHT,
  );
  const renderPhoto = (photoSize: number, label?: string) => (
    <Image
      accessible={label !== undefined}
      role={label ? 'img' : undefined}
      aria-label={label}
      source={{uri: uri ?? undefined}}
      style={[styles.photo, {width: photoSize, height: photoSize}]}
    />
  );

  return (
    <View style={[styles.header, !isStacked && styles.sideBySide]}>
      {uri ? (
        <Touchable
          role="button"
          aria-label={t('cardProfile.enlargePhoto')}
          onPress={() => setIsEnlarged(true)}
        >
          {renderPhoto(size)}
        </Touchable>
      ) : (
        <CardPhoto cardId={card.id} photoId={null} name={name} size={size} />
      )}
      <View style={[styles.details, !isStacked && styles.flexible]}>
        <AppText role="heading" variant="heading">
          {name}
        </AppText>
        <AppText variant="secondary" color={colors.foregroundSecondary}>
          {joinDetails(
            card.department,
            t('cards.numberLabel', {number: card.number}),
          )}
        </AppText>
        <AppText variant="secondary" color={colors.foregroundSecondary}>
          {describeValidity(t, formatter, card)}
        </AppText>
        <View style={styles.state}>
          <CardStatePill
            state={getDisplayState(card, formatter.getLocalMinute())}
          />
        </View>
      </View>
      <BottomSheet
        isVisible={isEnlarged && Boolean(uri)}
        title={name}
        onClose={() => setIsEnlarged(false)}
      >
        {renderPhoto(enlargedSize, t('photo.title'))}
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.lg,
    padding: spacing.md,
    alignItems: 'flex-start',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: getToneTint('primary', 0.25),
    backgroundColor: colors.primaryContainer,
  },
  sideBySide: {flexDirection: 'row', alignItems: 'center'},
  photo: {alignSelf: 'center', borderRadius: radii.input},
  details: {gap: spacing.xs},
  flexible: {flex: 1},
  state: {flexDirection: 'row', paddingTop: 2},
});
