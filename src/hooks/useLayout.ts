import {useWindowDimensions} from 'react-native';

const MIN_WIDE_WIDTH = 900;
const MIN_WIDE_HEIGHT = 600;

/** True for the rail with list and detail side by side. Both dimensions count, so a rotated phone stays a phone. */
export function useIsWideLayout(): boolean {
  const {width, height} = useWindowDimensions();
  return width >= MIN_WIDE_WIDTH && height >= MIN_WIDE_HEIGHT;
}
