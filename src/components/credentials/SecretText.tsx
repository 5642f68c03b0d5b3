import {Platform, StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import {AppText} from '../common';

/** Text to read out or copy. The system's menu copies it on a long press. */
export function SecretText({text, isLarge}: {text: string; isLarge?: boolean}) {
  return (
    <View style={styles.box}>
      <AppText
        selectable
        isCentered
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
