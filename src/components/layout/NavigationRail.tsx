import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {usePermittedAreas} from '../../navigation/areas';
import {colors, sizes, spacing} from '../../theme';
import {Logo} from '../icons';
import {AreaButton} from './AreaButton';

/** In a lower window, all entries fit between the system bars only without the logo. */
const MIN_HEIGHT_WITH_LOGO = 700;

export function NavigationRail({state, navigation}: BottomTabBarProps) {
  const areas = usePermittedAreas();
  const hasLogo = useWindowDimensions().height >= MIN_HEIGHT_WITH_LOGO;
  const selectedName = state.routes[state.index]?.name;

  return (
    <View style={styles.rail}>
      {hasLogo && (
        <View style={styles.logo}>
          <Logo size={40} />
        </View>
      )}
      <ScrollView
        role="tablist"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.entries}
      >
        {areas.map(area => (
          <AreaButton
            key={area.name}
            area={area}
            isSelected={area.name === selectedName}
            state={state}
            navigation={navigation}
            style={[styles.entry, area.name === 'Settings' && styles.lastEntry]}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: sizes.railWidth,
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
  logo: {alignItems: 'center', paddingTop: 14, paddingBottom: spacing.sm},
  entries: {flexGrow: 1, gap: 2, padding: 6},
  // The entries share the height, so the rail scrolls only when they are at their minimum.
  entry: {flexGrow: 1, minHeight: sizes.touchTarget, maxHeight: 60},
  lastEntry: {marginTop: 'auto'},
});
