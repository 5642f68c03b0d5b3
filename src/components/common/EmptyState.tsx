import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {hasErrorCode, isConnectionError} from '../../api/apiError';
import {useIsShortWindow} from '../../hooks/useLayout';
import {getErrorText} from '../../i18n/errorText';
import {colors, sizes, spacing, type Tone} from '../../theme';
import type {IconName} from '../icons';
import {AppText} from './AppText';
import {Button} from './Button';
import {IconBadge} from './IconBadge';

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: {
    label: string;
    icon?: IconName;
    onPress: () => void;
    variant?: 'primary' | 'secondary';
    isDisabled?: boolean;
  };
};

export function EmptyState({icon, tone, title, message, action}: Props) {
  const isShort = useIsShortWindow();
  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      <IconBadge icon={icon} tone={tone} size={isShort ? 48 : 80} />
      <View style={[styles.text, isShort && styles.shortText]}>
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color={colors.foregroundSecondary} isCentered>
            {message}
          </AppText>
        )}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function NoResultsState({onClear}: {onClear: () => void}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="searchEmpty"
      tone="neutral"
      {...t('common.noResults', {returnObjects: true})}
      action={{
        label: t('common.clearSearch'),
        variant: 'secondary',
        onPress: onClear,
      }}
    />
  );
}

/** Replaces content that does not exist or that the operator may not view. */
export function UnavailableState({
  reason,
}: {
  reason: 'notFound' | 'notPermitted';
}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="denied"
      tone="neutral"
      {...t(`errors.${reason}`, {returnObjects: true})}
    />
  );
}

/** Replaces content that failed to load. */
export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}) {
  const {t} = useTranslation();

  if (hasErrorCode(error, 'NOT_PERMITTED', 'NOT_FOUND')) {
    return (
      <UnavailableState
        reason={error.code === 'NOT_FOUND' ? 'notFound' : 'notPermitted'}
      />
    );
  }
  return (
    <EmptyState
      icon={isConnectionError(error) ? 'cloudOff' : 'alert'}
      tone={isConnectionError(error) ? 'warning' : 'critical'}
      {...getErrorText(t, error)}
      action={{
        label: t('common.tryAgain'),
        icon: 'refresh',
        variant: 'secondary',
        onPress: onRetry,
      }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingVertical: spacing.xxl,
  },
  shortContainer: {gap: spacing.md, paddingVertical: spacing.sm},
  text: {maxWidth: 320, gap: spacing.sm},
  shortText: {maxWidth: sizes.contentMaxWidth, gap: spacing.xs},
  action: {paddingHorizontal: spacing.lg},
});
