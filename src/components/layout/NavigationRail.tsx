import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {ScrollView, StyleSheet, View} from 'react-native';
import {usePermittedAreas} from '../../navigation/areas';
import {colors, sizes, spacing} from '../../theme';
import {Logo} from '../icons';
import {AreaButton} from './AreaButton';

export function NavigationRail({state, navigation}: BottomTabBarProps) {
  const areas = usePermittedAreas();
  const selectedName = state.routes[state.index]?.name;

  return (
    <View style={styles.rail}>
      <View style={styles.logo}>
        <Logo size={40} />
      </View>
      <ScrollView
        role="tablist"
        showsVerticalScrollIndicator={false}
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
    width: sizes.railWidth,
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
  logo: {alignItems: 'center', paddingTop: 14, paddingBottom: spacing.lg},
  entries: {
    flexGrow: 1,
    gap: 6,
    paddingHorizontal: 6,
    paddingBottom: spacing.md,
  },
  entry: {minHeight: 56},
  lastEntry: {marginTop: 'auto'},
});
