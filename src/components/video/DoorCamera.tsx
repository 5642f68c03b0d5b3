import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowWindow} from '../../hooks/useLayout';
import {useCameras} from '../../queries/video';
import {useIsOnline} from '../../session/connectionHooks';
import {colors, radii, sizes, spacing} from '../../theme';
import {AppText, IconButton, Touchable} from '../common';
import {Icon} from '../icons';
import {PlayerFrame} from './PlayerFrame';
import {usePlayer} from './usePlayer';

type Props = {cameraId: string};

/** The camera in a door's header. Requests no stream before a tap, because each viewing is audited and uses mobile data. */
export function DoorCamera({cameraId}: Props) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const isOnline = useIsOnline();
  const [isStarted, setIsStarted] = useState(false);
  const camera = useCameras().data?.find(({id}) => id === cameraId);
  const cameraName = camera?.name ?? t('video.title');
  const expandButton = (
    <IconButton
      icon="expand"
      label={t('doors.liveView')}
      isDisabled={!isOnline}
      onPress={() => navigate('VideoPlayer', {cameraId})}
    />
  );

  return isStarted ? (
    <View>
      <LiveView cameraId={cameraId} cameraName={cameraName} />
      <View style={styles.overlayButtons}>
        {expandButton}
        <IconButton
          icon="close"
          label={t('video.stop')}
          onPress={() => setIsStarted(false)}
        />
      </View>
    </View>
  ) : (
    <View style={styles.poster}>
      <PlayButton cameraName={cameraName} onPress={() => setIsStarted(true)} />
      {expandButton}
    </View>
  );
}

function PlayButton({
  cameraName,
  onPress,
}: {
  cameraName: string;
  onPress: () => void;
}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrowWindow();
  return (
    <Touchable
      isDisabled={!isOnline}
      onPress={onPress}
      style={styles.playButton}
    >
      <View style={[styles.playDisc, !isNarrow && styles.alignedDisc]}>
        <Icon
          name="play"
          size={18}
          color={colors.onPrimaryContainer}
          isFilled
        />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{t('video.watchLive')}</AppText>
        <AppText variant="secondary" color={colors.foregroundSecondary}>
          {cameraName}
        </AppText>
      </View>
    </Touchable>
  );
}

function LiveView({cameraId, cameraName}: Props & {cameraName: string}) {
  const player = usePlayer({cameraId});
  return (
    <PlayerFrame
      player={player}
      cameraName={cameraName}
      isLive
      isEmbedded
      eventTime={undefined}
      onWatchLive={player.retry}
    />
  );
}

const styles = StyleSheet.create({
  poster: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 14,
    backgroundColor: colors.backdrop,
  },
  playButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
    paddingRight: spacing.sm,
    paddingVertical: 14,
  },
  playDisc: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  // Puts the disc and the text below the state's icon and text.
  alignedDisc: {marginHorizontal: 14},
  text: {flex: 1},
  overlayButtons: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    gap: spacing.sm,
  },
});
