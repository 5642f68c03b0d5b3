import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useLockdowns} from '../../queries/lockdowns';
import {useSocketMessages} from '../../session/connectionHooks';
import {useToastStore} from '../../stores';
import {colors, sizes, spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText, Touchable} from '../common';
import {Icon} from '../icons';

/** Renders above every screen while a site is locked down, and opens the results in the current area. A toast reports the end. */
export function LockdownBanner() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: lockdowns = []} = useLockdowns();
  const [firstLockdown] = lockdowns;
  const title =
    firstLockdown &&
    joinDetails(
      t('lockdown.banner', {
        count: lockdowns.length,
        site: firstLockdown.siteName,
      }),
      lockdowns.every(({cardPolicy}) => cardPolicy === 'respondersOnly') &&
        t('lockdown.policies.respondersOnly.title'),
    );
  useAnnouncement(title);
  const showToast = useToastStore(state => state.showToast);
  useSocketMessages('lockdown', messages => {
    for (const {siteName} of messages.filter(message => !message.isActive)) {
      showToast(t('lockdown.ended', {site: siteName}), 'secure');
    }
  });

  return (
    firstLockdown && (
      <Touchable
        aria-label={title}
        onPress={() =>
          navigation.navigate('Lockdown', {siteId: firstLockdown.siteId})
        }
        style={styles.banner}
      >
        <Icon name="shieldAlert" color={colors.onFill} />
        <AppText
          variant="bodyStrong"
          color={colors.onFill}
          numberOfLines={3}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        <Icon name="chevronRight" size={18} color={colors.onFill} />
      </Touchable>
    )
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.criticalFill,
  },
  title: {flexShrink: 1},
});
