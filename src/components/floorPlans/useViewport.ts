import {useCallback, useEffect, useMemo, useState} from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {MOTION_DURATION_MS} from '../../theme';
import {
  clampTransform,
  clampZoom,
  fitImage,
  IMAGE_MARGIN,
  INITIAL_TRANSFORM,
  MAX_ZOOM,
  MIN_ZOOM,
  scaleTransform,
  type Point,
  type Size,
} from './viewportModel';

const MIN_HEIGHT = 250;
/** Below a scroll view's threshold, so that a zoomed plan takes the drag. */
const MIN_PAN_DISTANCE = 6;

export type Viewport = ReturnType<typeof useViewport>;

/** Mirrors `zoom !== limit` in React state, with one message to the JavaScript thread per change of the result. */
function useIsDifferentFrom(
  zoom: DerivedValue<number>,
  limit: number,
): boolean {
  const [isDifferent, setIsDifferent] = useState(
    INITIAL_TRANSFORM.zoom !== limit,
  );
  useAnimatedReaction(
    () => zoom.get() !== limit,
    (result, previousResult) => {
      if (result !== previousResult) {
        scheduleOnRN(setIsDifferent, result);
      }
    },
  );
  return isDifferent;
}

/** The size, zoom and offset of a plan. Gestures change them on the UI thread, and render no pin. */
export function useViewport(image: Size, maxHeight: number) {
  const [width, setWidth] = useState(0);
  const geometry = useMemo(() => {
    const fittedHeight =
      fitImage(image, {width, height: maxHeight}).height + 2 * IMAGE_MARGIN;
    const viewportSize = {width, height: Math.max(fittedHeight, MIN_HEIGHT)};
    return {viewportSize, imageSize: fitImage(image, viewportSize)};
  }, [image, width, maxHeight]);

  const transform = useSharedValue(INITIAL_TRANSFORM);
  const zoom = useDerivedValue(() => transform.get().zoom);
  const canZoomOut = useIsDifferentFrom(zoom, MIN_ZOOM);
  const canZoomIn = useIsDifferentFrom(zoom, MAX_ZOOM);
  useEffect(
    () => transform.set(clampTransform(geometry, transform.get())),
    [geometry, transform],
  );

  const panGesture = usePanGesture({
    testID: 'floorPlanPan',
    // An unzoomed plan leaves one pointer to the screen's scroll view. Two activate the pan at
    // once, because Android's scroll view would intercept a vertical pinch before it activates.
    minPointers: canZoomOut ? 1 : 2,
    minDistance: canZoomOut ? MIN_PAN_DISTANCE : 0,
    averageTouches: true,
    onUpdate({changeX, changeY}) {
      'worklet';
      const current = transform.get();
      transform.set(
        clampTransform(geometry, {
          ...current,
          x: current.x + changeX,
          y: current.y + changeY,
        }),
      );
    },
  });
  const pinchGesture = usePinchGesture({
    testID: 'floorPlanPinch',
    onUpdate({scaleChange, focalX, focalY}) {
      'worklet';
      transform.set(
        scaleTransform(geometry, transform.get(), scaleChange, {
          x: focalX - geometry.viewportSize.width / 2,
          y: focalY - geometry.viewportSize.height / 2,
        }),
      );
    },
  });

  /** Converts a distance on the screen to fractions of the image's size. */
  const convertToFractions = useCallback(
    ({x, y}: Point): Point => ({
      x: x / (geometry.imageSize.width * transform.get().zoom),
      y: y / (geometry.imageSize.height * transform.get().zoom),
    }),
    [geometry, transform],
  );

  /** Returns the position of the image that is at the viewport's center. */
  function getCenter(): Point {
    const offset = convertToFractions(transform.get());
    return {x: 0.5 - offset.x, y: 0.5 - offset.y};
  }

  return {
    ...geometry,
    image,
    setWidth,
    canZoomIn,
    canZoomOut,
    convertToFractions,
    gesture: useSimultaneousGestures(panGesture, pinchGesture),
    layerStyle: useAnimatedStyle(() => ({
      transform: [
        {translateX: transform.get().x},
        {translateY: transform.get().y},
        {scale: transform.get().zoom},
      ],
    })),
    /** Shared by all pins, which keep their size on the screen. */
    pinStyle: useAnimatedStyle(() => ({transform: [{scale: 1 / zoom.get()}]})),
    getCenter,
    /** Multiplies the zoom by `factor`, and moves `position` of the image as near to the center as the edges allow. */
    zoomTo(factor: number, position = getCenter()) {
      const nextZoom = clampZoom(transform.get().zoom * factor);
      const nextTransform = clampTransform(geometry, {
        x: (0.5 - position.x) * geometry.imageSize.width * nextZoom,
        y: (0.5 - position.y) * geometry.imageSize.height * nextZoom,
        zoom: nextZoom,
      });
      transform.set(withTiming(nextTransform, {duration: MOTION_DURATION_MS}));
    },
  };
}
