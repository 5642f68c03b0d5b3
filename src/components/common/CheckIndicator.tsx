import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../../theme';
import {Icon} from '../icons';

/** Draws a checkbox or radio button. The row around it has the role and handles the press. */
export function CheckIndicator({
  isChecked,
  isRound,
}: {
  isChecked: boolean;
  isRound?: boolean;
}) {
  return (
    <View
      style={[styles.box, isRound && styles.round, isChecked && styles.checked]}
    >
      {isChecked && <Icon name="check" size={16} color={colors.onFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.foregroundTertiary,
  },
  round: {borderRadius: radii.pill},
  checked: {
    backgroundColor: colors.primaryFill,
    borderColor: colors.primaryFill,
  },
});
