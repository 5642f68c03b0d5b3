import {Platform, StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import {AppText} from '../common';

/** Keeps a password or a recovery code on one line on a phone, where a wrapped one reads as two. */
const MAX_SECRET_FONT_SCALE = 1.4;

/** Text to read out or copy. The system's menu copies it on a long press. */
export function SecretText({text, isLarge}: {text: string; isLarge?: boolean}) {
  return (
    <View style={styles.box}>
      <AppText
        selectable
        isCentered
        maxFontSizeMultiplier={MAX_SECRET_FONT_SCALE}
        variant={isLarge ? 'heading' : 'secondary'}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    padding: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  text: {
    fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'}),
    lineHeight: 24,
  },
});
