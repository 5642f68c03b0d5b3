import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsShortWindow} from '../../hooks/useLayout';
import {isPhoneTab, usePermittedAreas} from '../../navigation/areas';
import {isAreaFullScreen} from '../../navigation/routes';
import {colors, sizes, spacing} from '../../theme';
import {AreaButton} from './AreaButton';

/** A phone's tabs: below the screen, or beside it on a rotated phone, which has no height to spare. */
export function TabBar({state, navigation}: BottomTabBarProps) {
  const insets = useSafeAreaInsets();
  const isVertical = useIsShortWindow();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const areas = usePermittedAreas().filter(area => isPhoneTab(area.name));

  const focusedRoute = state.routes[state.index];
  const selectedName =
    focusedRoute && isPhoneTab(focusedRoute.name) ? focusedRoute.name : 'Home';

  const isFullScreen = focusedRoute && isAreaFullScreen(focusedRoute);
  const tabs = areas.map(area => (
    <AreaButton
      key={area.name}
      area={area}
      isSelected={area.name === selectedName}
      state={state}
      navigation={navigation}
      style={!isVertical && styles.tab}
    />
  ));

  if (isVertical) {
    return (
      !isFullScreen && (
        <View role="tablist" style={styles.verticalTabs}>
          {tabs}
        </View>
      )
    );
  }
  if (isKeyboardVisible || isFullScreen) {
    return <View style={{height: insets.bottom}} />;
  }
  return (
    <View
      style={[styles.bar, {paddingBottom: Math.max(insets.bottom, spacing.sm)}]}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    paddingTop: 6,
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  tabs: {width: '100%', maxWidth: sizes.contentMaxWidth, flexDirection: 'row'},
  // An automatic basis lets a long label take width from a short one on a narrow phone.
  tab: {flexGrow: 1, flexShrink: 1, minWidth: 56},
  verticalTabs: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: sizes.railWidth,
    justifyContent: 'space-evenly',
    paddingHorizontal: 6,
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
});
