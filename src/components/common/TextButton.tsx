import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../theme';
import {Icon, type IconName} from '../icons';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: string;
  isDisabled?: boolean;
};

export function TextButton({
  label,
  onPress,
  icon,
  color = colors.onPrimaryContainer,
  isDisabled,
}: Props) {
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      hitSlop={14}
      style={styles.button}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="labelStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: {flexShrink: 1},
});
