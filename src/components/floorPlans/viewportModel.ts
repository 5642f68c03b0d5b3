export const MIN_ZOOM = 1;
export const MAX_ZOOM = 8;
/** Leaves room for a pin on the image's edge. */
export const IMAGE_MARGIN = 24;

export type Size = {width: number; height: number};
export type Point = {x: number; y: number};

/** `x` and `y` are the offset of the image's center from the viewport's, in points. */
export type Transform = Point & {zoom: number};

/** `imageSize` is in points, at MIN_ZOOM. */
export type Geometry = {viewportSize: Size; imageSize: Size};

export const INITIAL_TRANSFORM: Transform = {x: 0, y: 0, zoom: MIN_ZOOM};

/** Returns the largest size with the proportions of `image` that fits the viewport's margins. */
export function fitImage(image: Size, viewportSize: Size): Size {
  const scale = Math.min(
    Math.max(viewportSize.width - 2 * IMAGE_MARGIN, 1) / image.width,
    Math.max(viewportSize.height - 2 * IMAGE_MARGIN, 1) / image.height,
  );
  return {width: image.width * scale, height: image.height * scale};
}

export function clampZoom(zoom: number): number {
  'worklet';
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

function clampOffset(offset: number, imageSide: number, viewportSide: number) {
  'worklet';
  const maxOffset = Math.max((imageSide - viewportSide) / 2 + IMAGE_MARGIN, 0);
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Keeps the image from leaving the viewport. */
export function clampTransform(
  {viewportSize, imageSize}: Geometry,
  {x, y, zoom}: Transform,
): Transform {
  'worklet';
  return {
    x: clampOffset(x, imageSize.width * zoom, viewportSize.width),
    y: clampOffset(y, imageSize.height * zoom, viewportSize.height),
    zoom,
  };
}

/** Multiplies the zoom by `factor`. The image stays fixed at `focus`, an offset from the viewport's center. */
export function scaleTransform(
  geometry: Geometry,
  transform: Transform,
  factor: number,
  focus: Point,
): Transform {
  'worklet';
  const zoom = clampZoom(transform.zoom * factor);
  const appliedFactor = zoom / transform.zoom;
  return clampTransform(geometry, {
    x: focus.x - (focus.x - transform.x) * appliedFactor,
    y: focus.y - (focus.y - transform.y) * appliedFactor,
    zoom,
  });
}
