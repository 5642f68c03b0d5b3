import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useTextColumnStyle} from '../../hooks/useLayout';
import {getErrorText} from '../../i18n/errorText';
import {
  colors,
  getToneTint,
  radii,
  spacing,
  toneColors,
  type Tone,
} from '../../theme';
import {joinDetails} from '../../utils/text';
import {Icon, type IconName} from '../icons';
import {AppText} from './AppText';
import {TextButton} from './TextButton';
import {Touchable} from './Touchable';

const DEFAULT_ICON_BY_TONE: Record<Tone, IconName> = {
  neutral: 'info',
  primary: 'info',
  open: 'info',
  secure: 'checkCircle',
  warning: 'warning',
  critical: 'alert',
};

type Props = {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  /** A control at the trailing edge. Not for a banner with `onPress`. */
  action?: ReactNode;
  /** Makes the banner a button. Without it, screen readers announce the banner when it appears. */
  onPress?: () => void;
};

export function Banner({
  tone,
  title,
  message,
  icon = DEFAULT_ICON_BY_TONE[tone],
  action,
  onPress,
}: Props) {
  useAnnouncement(onPress ? undefined : joinDetails(title, message));
  const textColumnStyle = useTextColumnStyle({
    isTextLong: message !== undefined,
  });
  const style = [
    styles.banner,
    {
      backgroundColor: getToneTint(tone, 0.11),
      borderColor: getToneTint(tone, 0.3),
    },
  ];
  const content = (
    <>
      <Icon name={icon} size={22} color={toneColors[tone]} />
      <View style={styles.body}>
        <View style={textColumnStyle}>
          <AppText variant="bodyStrong">{title}</AppText>
          {message !== undefined && (
            <AppText variant="secondary" color={colors.foregroundSecondary}>
              {message}
            </AppText>
          )}
        </View>
        {action}
      </View>
      {onPress && <Icon name="chevronRight" size={18} />}
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View role="alert" style={style}>
      {content}
    </View>
  );
}

/** Shows why a save or another request failed. */
export function ErrorBanner({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => void;
}) {
  const {t} = useTranslation();
  return (
    <Banner
      tone="critical"
      {...getErrorText(t, error)}
      action={
        onRetry && <TextButton label={t('common.tryAgain')} onPress={onRetry} />
      }
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
});
