import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors, radii} from '../../theme';

/** The QR standard's quiet zone, in modules. */
const MARGIN = 4;
/** Fits a panel in a window of 320 points, however many modules the username adds. */
const SIZE = 220;

/** Dark on white, because some scanners do not read an inverted code. */
export function QrCode({rows, label}: {rows: string[]; label: string}) {
  const moduleCount = rows.length + 2 * MARGIN;
  const path = rows
    .flatMap((row, y) =>
      [...row].map((module, x) =>
        module === '1' ? `M${x + MARGIN} ${y + MARGIN}h1v1h-1z` : '',
      ),
    )
    .join('');

  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={`0 0 ${moduleCount} ${moduleCount}`}
      >
        <Path d={path} fill={colors.backdrop} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.onFill,
  },
});
