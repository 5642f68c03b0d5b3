import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getClipTime} from './playerModel';
import {useFormatter} from '../../i18n/useFormatter';
import {colors, radii, sizes, spacing} from '../../theme';
import {AppText, Touchable} from '../common';
import {Icon} from '../icons';
import type {Player} from './usePlayer';

/** Keeps white text above 4.5:1 on any picture. */
const SCRIM_COLOR = `${colors.backdrop}a6`;

const ACTION_BY_STATUS = {
  loading: 'play',
  error: 'play',
  paused: 'play',
  playing: 'pause',
  ended: 'replay',
} as const;

const ICON_BY_ACTION = {
  play: 'play',
  pause: 'pause',
  replay: 'refresh',
} as const;

type Props = {player: Player; isLive: boolean; eventTime: string | undefined};

/** The badge and the play button over the picture. */
export function PlayerOverlay({player, isLive, eventTime}: Props) {
  const {t} = useTranslation();
  const {formatTimeWithSeconds} = useFormatter();
  const isStreaming = isLive && player.status === 'playing';
  const clipTime =
    !isLive &&
    eventTime &&
    formatTimeWithSeconds(getClipTime(eventTime, player.positionSeconds));
  const badgeText = isStreaming ? t('video.liveBadge') : clipTime;
  const action = ACTION_BY_STATUS[player.status];

  return (
    <>
      {badgeText ? (
        <View style={styles.badge}>
          {isStreaming && <View style={styles.liveDot} />}
          <AppText
            variant="captionStrong"
            color={colors.onFill}
            isTabular
            maxFontSizeMultiplier={1.4}
          >
            {badgeText}
          </AppText>
        </View>
      ) : null}
      {/* A live view cannot be paused, so it never shows an old picture as live. */}
      {!isStreaming && (
        <Touchable
          aria-label={t(`video.${action}`)}
          onPress={player.togglePlaying}
          style={styles.button}
        >
          <Icon
            name={ICON_BY_ACTION[action]}
            size={18}
            color={colors.onFill}
            isFilled={action !== 'replay'}
          />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: SCRIM_COLOR,
  },
  liveDot: {
    width: 7,
    height: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.statusCritical,
  },
  button: {
    position: 'absolute',
    bottom: spacing.md,
    left: spacing.md,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: SCRIM_COLOR,
  },
});
