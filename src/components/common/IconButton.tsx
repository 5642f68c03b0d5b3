import {StyleSheet} from 'react-native';
import {colors, radii, sizes} from '../../theme';
import {Icon, type IconName} from '../icons';
import {Touchable} from './Touchable';

const COLORS_BY_VARIANT = {
  primary: {fill: colors.primaryFill, content: colors.onFill},
  secondary: {fill: colors.surfaceHigh, content: colors.foregroundSecondary},
  selected: {fill: colors.primaryContainer, content: colors.onPrimaryContainer},
  plain: {fill: 'transparent', content: colors.foregroundTertiary},
} as const;

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof COLORS_BY_VARIANT;
  isIconFilled?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  isIconFilled,
  isDisabled,
}: Props) {
  const {fill, content} = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, {backgroundColor: fill}]}
    >
      <Icon name={icon} color={content} isFilled={isIconFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
});
