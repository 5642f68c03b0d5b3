import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {ScrollView, StyleSheet, View} from 'react-native';
import {usePermittedAreas, type Area} from '../../navigation/areas';
import {colors, sizes, spacing} from '../../theme';
import {Logo} from '../icons';
import {AreaButton} from './AreaButton';

export function NavigationRail({state, navigation}: BottomTabBarProps) {
  const areas = usePermittedAreas();
  const selectedName = state.routes[state.index]?.name;

  function renderEntry(area: Area) {
    return (
      <AreaButton
        key={area.name}
        area={area}
        isSelected={area.name === selectedName}
        state={state}
        navigation={navigation}
        style={styles.entry}
      />
    );
  }

  return (
    <View style={styles.rail}>
      <View style={styles.logo}>
        <Logo size={40} />
      </View>
      <View role="tablist" style={styles.tabList}>
        <ScrollView
          style={styles.scrollArea}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.entries}
        >
          {areas.filter(area => area.name !== 'Settings').map(renderEntry)}
        </ScrollView>
        {areas.filter(area => area.name === 'Settings').map(renderEntry)}
      </View>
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
  tabList: {flex: 1, gap: 6, paddingHorizontal: 6, paddingBottom: spacing.md},
  scrollArea: {borderBottomWidth: 1, borderColor: colors.divider},
  entries: {gap: 6},
  entry: {minHeight: 56},
});
