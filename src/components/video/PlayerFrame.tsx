import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useServices} from '../../services/services';
import {colors, radii} from '../../theme';
import {Spinner} from '../common';
import {PlayerNotice} from './PlayerNotice';
import {PlayerOverlay} from './PlayerOverlay';
import type {Player} from './usePlayer';

const ASPECT_RATIO = 16 / 9;
/** The screen's header, the system bars and a clip's slider, which a rotated phone shows along with the whole picture. */
const RESERVED_HEIGHT = 135;

type Props = {
  player: Player;
  cameraName: string;
  isLive: boolean;
  eventTime: string | undefined;
  onWatchLive: () => void;
  /** Omits the border, inside a panel that has its own. */
  isEmbedded?: boolean;
};

export function PlayerFrame({
  player,
  cameraName,
  isLive,
  eventTime,
  onWatchLive,
  isEmbedded,
}: Props) {
  const {t} = useTranslation();
  const {VideoWebView} = useServices();
  const windowHeight = useWindowDimensions().height;
  const [width, setWidth] = useState(0);
  const {webViewProps, failure, status} = player;
  // A minimum, so that a notice in large text can make the frame taller.
  const minHeight = Math.min(
    width / ASPECT_RATIO,
    windowHeight - RESERVED_HEIGHT,
  );

  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.frame, !isEmbedded && styles.border, {minHeight}]}
    >
      {webViewProps && (
        <View style={StyleSheet.absoluteFill}>
          <VideoWebView
            key={webViewProps.url}
            label={t('video.picture', {cameraName})}
            {...webViewProps}
          />
        </View>
      )}
      {failure && (
        <PlayerNotice
          failure={failure}
          onRetry={player.retry}
          onWatchLive={onWatchLive}
        />
      )}
      {!failure && status === 'loading' && (
        <Spinner size="large" color={colors.foregroundSecondary} />
      )}
      {!failure && status !== 'loading' && (
        <PlayerOverlay player={player} isLive={isLive} eventTime={eventTime} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.backdrop,
  },
  border: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
});
