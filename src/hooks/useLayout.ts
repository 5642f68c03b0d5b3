import {useWindowDimensions, type ViewStyle} from 'react-native';

const MIN_WIDE_WIDTH = 900;
const MIN_WIDE_HEIGHT = 600;
const MIN_TABLET_SIDE = 600;
const MAX_SHORT_HEIGHT = 480;
const MAX_NARROW_WIDTH = 350;
const MAX_REGULAR_FONT_SCALE = 1.3;
const MIN_TEXT_WIDTH = 128;
/** Leaves room for an icon on each side of the text on a phone. */
const WIDE_TEXT_SCALE = 1.6;

/** True for the rail with list and detail side by side. Both dimensions count, so a rotated phone stays a phone. */
export function useIsWideLayout(): boolean {
  const {width, height} = useWindowDimensions();
  return width >= MIN_WIDE_WIDTH && height >= MIN_WIDE_HEIGHT;
}

/** True for a tablet in either orientation. */
export function useIsTablet(): boolean {
  const {width, height} = useWindowDimensions();
  return Math.min(width, height) >= MIN_TABLET_SIDE;
}

/** True for a rotated phone, where the keyboard leaves room for the header and one field. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_HEIGHT;
}

/** True when the system's font size is above 130%, where columns of text must be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}

/** True where text needs the width that an icon would take: on the smallest phones, and with large text. */
export function useIsNarrowWindow(): boolean {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().width <= MAX_NARROW_WIDTH || isLargeText;
}

/** The style of a column of text in a row with `flexWrap`. Its siblings wrap before its words break. */
export function useTextColumnStyle({isTextLong = false} = {}): ViewStyle {
  const {fontScale} = useWindowDimensions();
  const scale = isTextLong
    ? Math.max(fontScale, WIDE_TEXT_SCALE)
    : Math.min(fontScale, WIDE_TEXT_SCALE);
  return {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_TEXT_WIDTH * scale,
  };
}
