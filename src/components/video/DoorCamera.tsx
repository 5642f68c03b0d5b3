import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCameras} from '../../queries/video';
import {useIsOnline} from '../../session/connectionHooks';
import {colors, radii, sizes, spacing} from '../../theme';
import {AppText, IconButton, Touchable} from '../common';
import {Icon} from '../icons';
import {PlayerFrame} from './PlayerFrame';
import {usePlayer} from './usePlayer';

type Props = {cameraId: string};

/** Requests no stream before a tap, because each viewing is audited and uses the operator's mobile data. */
export function DoorCamera({cameraId}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const [isStarted, setIsStarted] = useState(false);
  const camera = useCameras().data?.find(({id}) => id === cameraId);
  const cameraName = camera?.name ?? t('video.title');

  return isStarted ? (
    <LiveView
      cameraId={cameraId}
      cameraName={cameraName}
      onStop={() => setIsStarted(false)}
    />
  ) : (
    <Touchable
      isDisabled={!isOnline}
      onPress={() => setIsStarted(true)}
      style={styles.poster}
    >
      <View style={styles.playDisc}>
        <Icon
          name="play"
          size={16}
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

function LiveView({
  cameraId,
  cameraName,
  onStop,
}: Props & {cameraName: string; onStop: () => void}) {
  const {t} = useTranslation();
  const player = usePlayer({cameraId});
  return (
    <View>
      <PlayerFrame
        player={player}
        cameraName={cameraName}
        isLive
        eventTime={undefined}
        onWatchLive={player.retry}
      />
      <View style={styles.stopButton}>
        <IconButton icon="close" label={t('video.stop')} onPress={onStop} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.backdrop,
  },
  playDisc: {
    width: sizes.rowIcon,
    height: sizes.rowIcon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  text: {flex: 1},
  stopButton: {position: 'absolute', top: spacing.sm, right: spacing.sm},
});
