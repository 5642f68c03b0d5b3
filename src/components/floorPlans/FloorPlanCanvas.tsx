import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, PixelRatio, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type {FloorPlanPin} from '../../api/floorPlans';
import {useFloorPlanImageUri} from '../../queries/floorPlanImages';
import {colors, radii, spacing} from '../../theme';
import {AppText, IconButton, Spinner} from '../common';
import type {Viewport} from './useViewport';

const ZOOM_FACTOR = 2;

type Props = PropsWithChildren<{
  imageId: string;
  viewport: Viewport;
  /** The zoom button zooms in on it. */
  selectedPin: FloorPlanPin | undefined;
  /** Text beside the zoom buttons. */
  caption: ReactNode;
}>;

/** A plan's image under `children`, its pins. The pins stay usable when the image fails to load. */
export function FloorPlanCanvas({
  imageId,
  viewport,
  selectedPin,
  caption,
  children,
}: Props) {
  const {t} = useTranslation();
  const query = useFloorPlanImageUri(imageId);
  const {image, imageSize, viewportSize} = viewport;
  const isImageMissing = query.isError && !query.data;
  // iOS decodes an image at the size of its layout, which must therefore be the full one.
  const layoutWidth = image.width / PixelRatio.get();

  return (
    <View style={styles.panel}>
      <GestureDetector gesture={viewport.gesture}>
        <View
          collapsable={false}
          onLayout={event => viewport.setWidth(event.nativeEvent.layout.width)}
          style={[styles.viewport, {height: viewportSize.height}]}
        >
          <Animated.View
            style={[
              styles.layer,
              imageSize,
              viewportSize.width === 0 && styles.unmeasured,
              viewport.layerStyle,
            ]}
          >
            {query.data && (
              <Image
                aria-hidden
                testID="floorPlanImage"
                source={{uri: query.data}}
                // With any other value, Android halves an image over 2,048 px.
                resizeMethod="none"
                style={[
                  styles.image,
                  {
                    width: layoutWidth,
                    height: image.height / PixelRatio.get(),
                    transform: [{scale: imageSize.width / layoutWidth}],
                  },
                ]}
              />
            )}
            {query.isPending && <Spinner color={colors.foregroundSecondary} />}
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.toolbar}>
        <View accessible style={styles.caption}>
          {caption}
          {isImageMissing && (
            <AppText variant="label" color={colors.statusWarning}>
              {t('floorPlans.imageFailed')}
            </AppText>
          )}
        </View>
        {isImageMissing && (
          <IconButton
            icon="refresh"
            variant="plain"
            label={t('common.tryAgain')}
            onPress={query.refetch}
          />
        )}
        <IconButton
          icon="zoomOut"
          variant="plain"
          label={t('photo.zoomOut')}
          isDisabled={!viewport.canZoomOut}
          onPress={() => viewport.zoomTo(1 / ZOOM_FACTOR)}
        />
        <IconButton
          icon="zoomIn"
          variant="plain"
          label={t('photo.zoomIn')}
          isDisabled={!viewport.canZoomIn}
          onPress={() => viewport.zoomTo(ZOOM_FACTOR, selectedPin)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceLow,
  },
  viewport: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  layer: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceHigh,
  },
  unmeasured: {opacity: 0},
  image: {position: 'absolute'},
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  caption: {flex: 1, paddingVertical: 6},
});
