import {StyleSheet, View} from 'react-native';
import {getToneTint, sizes, toneColors, type Tone} from '../../theme';
import {Icon, type IconName} from '../icons';

type Props = {icon: IconName; tone?: Tone; size?: number};

/** An icon on a rounded square of its tone's tint. */
export function IconBadge({
  icon,
  tone = 'primary',
  size = sizes.rowIcon,
}: Props) {
  return (
    <View
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: getToneTint(tone),
        },
      ]}
    >
      <Icon name={icon} size={size / 2} color={toneColors[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center'},
});
