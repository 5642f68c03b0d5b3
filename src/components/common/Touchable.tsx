import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useRecordActivity} from '../../session/activity';
import {DISABLED_OPACITY} from '../../theme';

type Props = Omit<PressableProps, 'style' | 'disabled'> & {
  style?: StyleProp<ViewStyle>;
  /** Replaces the default pressed state, which lowers the opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
  isDisabled?: boolean;
};

/** A button with pressed and disabled states and no look of its own. */
export function Touchable({
  style,
  pressedStyle = styles.pressed,
  isDisabled,
  onPress,
  ...pressableProps
}: Props) {
  const recordActivity = useRecordActivity();
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      // A screen reader or a keyboard presses without a touch.
      onPress={
        onPress &&
        (event => {
          recordActivity();
          onPress(event);
        })
      }
      style={({pressed}) => [
        style,
        pressed && pressedStyle,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.7},
  disabled: {opacity: DISABLED_OPACITY},
});
