import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowWindow, useIsWideLayout} from '../../hooks/useLayout';
import {useServerName, useSession} from '../../session/sessionScope';
import {colors, spacing} from '../../theme';
import {AppText} from '../common';
import {Logo} from '../icons';
import {ConnectionPill} from '../layout';

export function HomeHeader() {
  const {t} = useTranslation();
  const {displayName} = useSession();
  const serverName = useServerName();
  const isWide = useIsWideLayout();
  const isNarrow = useIsNarrowWindow();

  return (
    <View style={styles.header}>
      {!isWide && !isNarrow && <Logo size={38} />}
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={isWide ? 'title' : 'heading'}
          maxFontSizeMultiplier={1.4}
        >
          {serverName}
        </AppText>
        <AppText
          variant="caption"
          color={colors.foregroundTertiary}
          maxFontSizeMultiplier={1.4}
        >
          {t('home.signedInAs', {name: displayName})}
        </AppText>
      </View>
      <ConnectionPill />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: {flex: 1},
});
