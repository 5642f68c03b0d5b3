import {useWindowDimensions} from 'react-native';

const MIN_WIDE_WIDTH = 900;
const MIN_WIDE_HEIGHT = 600;
const MIN_TABLET_SIDE = 600;
const MAX_SHORT_HEIGHT = 480;
const MAX_NARROW_WIDTH = 350;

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

/** True for the smallest phones, where text needs the width that an icon would take. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width <= MAX_NARROW_WIDTH;
}
