import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import type {FloorPlanPin} from '../../api/floorPlans';
import {
  colors,
  getToneTextColor,
  getToneTint,
  radii,
  sizes,
  type Tone,
} from '../../theme';
import {Touchable} from '../common';
import {Icon, type IconName} from '../icons';
import type {Viewport} from './useViewport';

const DISC_SIZE = 30;

type PositionProps = PropsWithChildren<{
  pin: FloorPlanPin;
  pinStyle: Viewport['pinStyle'];
  /** Draws the pin over its neighbors. */
  isRaised: boolean;
}>;

/** Centers `children` on the pin's position. */
export function PinPosition({
  pin,
  pinStyle,
  isRaised,
  children,
}: PositionProps) {
  return (
    <Animated.View
      style={[
        styles.position,
        {left: `${pin.x * 100}%`, top: `${pin.y * 100}%`},
        isRaised && styles.raised,
        pinStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}

type Props = {
  icon: IconName;
  tone: Tone;
  label: string;
  isSelected: boolean;
  hasHalo?: boolean;
  onPress: () => void;
};

export function PinMarker({
  icon,
  tone,
  label,
  isSelected,
  hasHalo,
  onPress,
}: Props) {
  const color = getToneTextColor(tone);
  return (
    <Touchable
      aria-label={label}
      accessibilityState={{selected: isSelected}}
      onPress={() => onPress()}
      style={[
        styles.target,
        (hasHalo || isSelected) && {backgroundColor: getToneTint(tone, 0.25)},
      ]}
    >
      <View
        style={[
          styles.disc,
          {borderColor: color},
          isSelected && {backgroundColor: color},
        ]}
      >
        <Icon
          name={icon}
          size={15}
          color={isSelected ? colors.background : color}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    marginLeft: -sizes.touchTarget / 2,
    marginTop: -sizes.touchTarget / 2,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  raised: {zIndex: 1},
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    backgroundColor: colors.background,
  },
});
