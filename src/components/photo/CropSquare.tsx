import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {
  clampCropTransform,
  getCropSide,
  type CropTransform,
} from './badgePhoto';
import type {PickedPhoto} from '../../services/photos';
import {colors, radii} from '../../theme';

const MAX_SQUARE_SIDE = 440;

type Props = {photo: PickedPhoto; cropTransform: SharedValue<CropTransform>};

/** Fills the space that it is given with the largest square that fits. */
export function CropSquare({photo, cropTransform}: Props) {
  const {t} = useTranslation();
  const [squareSide, setSquareSide] = useState(0);
  const pointsPerPixel = squareSide / getCropSide(photo, 1);

  const panGesture = usePanGesture({
    testID: 'cropPan',
    averageTouches: true,
    onUpdate({changeX, changeY}) {
      'worklet';
      const {centerX, centerY, zoom} = cropTransform.get();
      cropTransform.set(
        clampCropTransform(photo, {
          centerX: centerX - changeX / (pointsPerPixel * zoom),
          centerY: centerY - changeY / (pointsPerPixel * zoom),
          zoom,
        }),
      );
    },
  });
  const pinchGesture = usePinchGesture({
    testID: 'cropPinch',
    onUpdate({scaleChange}) {
      'worklet';
      const current = cropTransform.get();
      cropTransform.set(
        clampCropTransform(photo, {
          ...current,
          zoom: current.zoom * scaleChange,
        }),
      );
    },
  });
  const gesture = useSimultaneousGestures(panGesture, pinchGesture);
  const imageStyle = useAnimatedStyle(() => {
    const {centerX, centerY, zoom} = cropTransform.get();
    return {
      transform: [
        {scale: zoom},
        {translateX: (photo.width / 2 - centerX) * pointsPerPixel},
        {translateY: (photo.height / 2 - centerY) * pointsPerPixel},
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('photo.cropSquare')}
        onLayout={({nativeEvent: {layout}}) =>
          setSquareSide(Math.min(layout.width, layout.height, MAX_SQUARE_SIDE))
        }
        style={styles.area}
      >
        <View style={[styles.square, {width: squareSide, height: squareSide}]}>
          {/* Android would otherwise decode the picture at its unzoomed size on screen. */}
          <Animated.Image
            source={{uri: photo.uri}}
            resizeMethod="scale"
            style={[
              {
                width: photo.width * pointsPerPixel,
                height: photo.height * pointsPerPixel,
              },
              imageStyle,
            ]}
          />
          <View style={styles.outline} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  square: {
    position: 'absolute',
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceLow,
  },
  outline: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.onFill,
  },
});
