import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../hooks/useLayout';
import {colors, radii, spacing} from '../../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

/** More options never share one line at large text, and would wrap unevenly. */
const MAX_LARGE_OPTION_COUNT = 3;

type Props<Value> = {
  label: string;
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: Props<Value>) {
  const hasTwoColumns =
    useIsLargeText() && options.length > MAX_LARGE_OPTION_COUNT;
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            isDisabled={isDisabled && !isSelected}
            onPress={() => onChange(option.value)}
            hitSlop={{top: 3, bottom: 3}}
            style={[
              styles.segment,
              hasTwoColumns && styles.column,
              isSelected && styles.selectedSegment,
            ]}
          >
            <AppText
              variant={isSelected ? 'labelStrong' : 'label'}
              color={
                isSelected ? colors.foreground : colors.foregroundSecondary
              }
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceLow,
  },
  segment: {
    flexGrow: 1,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: 9,
  },
  column: {minWidth: '50%'},
  selectedSegment: {backgroundColor: colors.surfaceActive},
});
