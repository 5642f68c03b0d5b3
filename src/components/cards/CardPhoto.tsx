import {Image, StyleSheet, View} from 'react-native';
import {useCardPhotoUri} from '../../queries/cardPhotos';
import {colors, getToneTint, radii, sizes} from '../../theme';
import {AppText} from '../common';

type Props = {
  cardId: string;
  photoId: string | null;
  name: string;
  size?: number;
};

/** A cardholder's thumbnail, with initials while it loads and where there is none. Decorative. */
export function CardPhoto({
  cardId,
  photoId,
  name,
  size = sizes.rowIcon,
}: Props) {
  const uri = useCardPhotoUri(cardId, photoId, 'thumbnail');
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        {
          width: size,
          height: size,
          borderRadius: Math.min(size * 0.3, radii.button),
        },
      ]}
    >
      {uri ? (
        <Image source={{uri}} style={StyleSheet.absoluteFill} />
      ) : (
        <AppText
          variant={size > 1.5 * sizes.rowIcon ? 'title' : 'labelStrong'}
          color={colors.onPrimaryContainer}
          maxFontSizeMultiplier={1}
        >
          {getInitials(name)}
        </AppText>
      )}
    </View>
  );
}

/** Skips a remark such as "(visitor)". */
function getInitials(name: string): string {
  const initials = name
    .split(/\s+/)
    .filter(word => !word.startsWith('('))
    .flatMap(word => [...word].slice(0, 1));
  return [initials[0], initials.slice(1).pop()].join('').toUpperCase();
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: getToneTint('primary'),
  },
});
