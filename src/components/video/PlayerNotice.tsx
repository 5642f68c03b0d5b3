import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {hasErrorCode} from '../../api/apiError';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useServerTime} from '../../hooks/useServerTime';
import {getErrorText, type ErrorText} from '../../i18n/errorText';
import {colors, spacing} from '../../theme';
import {AppText, Button} from '../common';
import {Icon, type IconName} from '../icons';
import type {PlayerFailure} from './usePlayer';

type Notice = ErrorText & {icon: IconName; action?: 'retry' | 'watchLive'};

type Props = {
  failure: PlayerFailure;
  onRetry: () => void;
  onWatchLive: () => void;
};

/** Replaces the picture with the cause of `failure`. */
export function PlayerNotice({failure, onRetry, onWatchLive}: Props) {
  const {t} = useTranslation();
  // Renders the countdown of a clip that is still being recorded.
  useServerTime(1000);
  const {icon, title, message, action} = describeFailure(t, failure);
  useAnnouncement(title);

  return (
    <View style={styles.notice}>
      <Icon name={icon} size={30} color={colors.foregroundTertiary} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" isCentered>
          {title}
        </AppText>
        <AppText
          variant="secondary"
          color={colors.foregroundSecondary}
          isCentered
          isTabular={failure.type === 'recording'}
        >
          {message}
        </AppText>
      </View>
      {action === 'retry' && (
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('common.tryAgain')}
          onPress={onRetry}
        />
      )}
      {action === 'watchLive' && (
        <Button
          isCompact
          variant="secondary"
          icon="video"
          label={t('video.watchLive')}
          onPress={onWatchLive}
        />
      )}
    </View>
  );
}

function describeFailure(t: TFunction, failure: PlayerFailure): Notice {
  switch (failure.type) {
    case 'offline':
      return {icon: 'cloudOff', ...t('video.offline', {returnObjects: true})};
    case 'interrupted':
      return {
        icon: 'videoOff',
        action: 'retry',
        ...t('video.interrupted', {returnObjects: true}),
      };
    case 'recording':
      return {
        icon: 'clock',
        action: 'watchLive',
        title: t('video.recording.title'),
        message: t('video.recording.message', {
          secondCount: Math.max(
            Math.ceil((failure.readyAt - Date.now()) / 1000),
            1,
          ),
        }),
      };
    case 'refused':
      return describeRequestError(t, failure.error);
  }
}

function describeRequestError(t: TFunction, error: unknown): Notice {
  if (hasErrorCode(error, 'RECORDER_UNREACHABLE')) {
    return {
      icon: 'videoOff',
      action: 'retry',
      ...t('video.recorderUnreachable', {returnObjects: true}),
    };
  }
  if (hasErrorCode(error, 'NO_LIVE_STREAM')) {
    return {
      icon: 'videoOff',
      action: 'retry',
      ...t('video.noLiveStream', {returnObjects: true}),
    };
  }
  if (hasErrorCode(error, 'NO_RECORDING')) {
    return {
      icon: 'history',
      action: 'watchLive',
      ...t('video.noRecording', {returnObjects: true}),
    };
  }
  return hasErrorCode(error, 'NOT_PERMITTED', 'NOT_FOUND')
    ? {icon: 'denied', ...getErrorText(t, error)}
    : {icon: 'alert', action: 'retry', ...getErrorText(t, error)};
}

const styles = StyleSheet.create({
  notice: {alignItems: 'center', gap: spacing.sm, padding: spacing.lg},
  text: {maxWidth: 320, gap: 2, paddingBottom: spacing.xs},
});
