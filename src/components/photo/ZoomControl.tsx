import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  clampCropTransform,
  MAX_ZOOM,
  MIN_ZOOM,
  type CropTransform,
} from './badgePhoto';
import type {PickedPhoto} from '../../services/photos';
import {useRecordActivity} from '../../session/activity';
import {colors, radii, sizes} from '../../theme';
import {IconButton} from '../common';

const ZOOM_STEP = 0.25;
const ZOOM_RANGE = MAX_ZOOM - MIN_ZOOM;
const THUMB_SIZE = 22;

type Props = {photo: PickedPhoto; cropTransform: SharedValue<CropTransform>};

export function ZoomControl({photo, cropTransform}: Props) {
  const {t} = useTranslation();
  const recordActivity = useRecordActivity();
  const [thumbTravel, setThumbTravel] = useState(1);
  const [zoomPercent, setZoomPercent] = useState(MIN_ZOOM * 100);

  function setZoom(zoom: number) {
    'worklet';
    cropTransform.set(
      clampCropTransform(photo, {...cropTransform.get(), zoom}),
    );
  }

  function moveThumb({x}: {x: number}) {
    'worklet';
    setZoom(MIN_ZOOM + ((x - THUMB_SIZE / 2) / thumbTravel) * ZOOM_RANGE);
  }

  function stepZoom(direction: 1 | -1) {
    setZoom(cropTransform.get().zoom + direction * ZOOM_STEP);
  }

  const panGesture = usePanGesture({onBegin: moveThumb, onUpdate: moveThumb});
  // Rounded to steps, so that a pinch renders the component a few times rather than on every frame.
  useAnimatedReaction(
    () => Math.round(cropTransform.get().zoom / ZOOM_STEP) * ZOOM_STEP * 100,
    percent => scheduleOnRN(setZoomPercent, percent),
  );
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX:
          ((cropTransform.get().zoom - MIN_ZOOM) / ZOOM_RANGE) * thumbTravel,
      },
    ],
  }));

  return (
    <View style={styles.control}>
      <IconButton
        icon="zoomOut"
        variant="plain"
        label={t('photo.zoomOut')}
        onPress={() => stepZoom(-1)}
      />
      <View style={styles.sliderArea}>
        <GestureDetector gesture={panGesture}>
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label={t('photo.zoom')}
            aria-valuemin={MIN_ZOOM * 100}
            aria-valuemax={MAX_ZOOM * 100}
            aria-valuenow={zoomPercent}
            aria-valuetext={t('photo.zoomValue', {percent: zoomPercent})}
            accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
            onAccessibilityAction={({nativeEvent}) => {
              recordActivity();
              stepZoom(nativeEvent.actionName === 'increment' ? 1 : -1);
            }}
            onLayout={({nativeEvent}) =>
              setThumbTravel(nativeEvent.layout.width - THUMB_SIZE)
            }
            style={styles.slider}
          >
            <View style={styles.track} />
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        </GestureDetector>
      </View>
      <IconButton
        icon="zoomIn"
        variant="plain"
        label={t('photo.zoomIn')}
        onPress={() => stepZoom(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  sliderArea: {flex: 1},
  slider: {height: sizes.touchTarget, justifyContent: 'center'},
  track: {height: 4, borderRadius: radii.pill, backgroundColor: colors.outline},
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onFill,
  },
});
