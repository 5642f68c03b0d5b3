import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePermittedAreas, type Area} from '../../navigation/areas';
import {colors, sizes, spacing} from '../../theme';
import {BottomSheet, IconBadge, ListRow, RowGroup} from '../common';
import {Logo} from '../icons';
import {AreaButton, pressAreaTab, TabButton} from './AreaButton';
import {MAX_RAIL_ENTRY_COUNT, splitRailAreas} from './railModel';

const ENTRY_GAP = 2;
const MIN_ENTRY_HEIGHT = 50;

/** Never scrolls: the areas that do not fit its height are under More. */
export function NavigationRail({state, navigation}: BottomTabBarProps) {
  const {t} = useTranslation();
  const [entryCount, setEntryCount] = useState(MAX_RAIL_ENTRY_COUNT);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {shownAreas, overflowAreas, settingsArea} = splitRailAreas(
    usePermittedAreas(),
    entryCount,
  );
  const selectedName = state.routes[state.index]?.name;

  function updateEntryCount(height: number) {
    const fittingCount = Math.floor(
      (height + ENTRY_GAP) / (MIN_ENTRY_HEIGHT + ENTRY_GAP),
    );
    setEntryCount(Math.min(fittingCount, MAX_RAIL_ENTRY_COUNT));
  }

  const renderEntry = (area: Area) => (
    <AreaButton
      key={area.name}
      area={area}
      isSelected={area.name === selectedName}
      state={state}
      navigation={navigation}
      style={[styles.entry, area === settingsArea && styles.lastEntry]}
    />
  );

  return (
    <View style={styles.rail}>
      <View style={styles.logo}>
        <Logo size={40} />
      </View>
      <View
        role="tablist"
        onLayout={({nativeEvent}) =>
          updateEntryCount(nativeEvent.layout.height)
        }
        style={styles.entries}
      >
        {shownAreas.map(renderEntry)}
        {overflowAreas.length > 0 && (
          <TabButton
            label={t('home.more')}
            icon="more"
            isSelected={overflowAreas.some(({name}) => name === selectedName)}
            onPress={() => setIsSheetVisible(true)}
            style={styles.entry}
          />
        )}
        {settingsArea && renderEntry(settingsArea)}
      </View>
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('home.more')}
        onClose={() => setIsSheetVisible(false)}
      >
        <RowGroup>
          {overflowAreas.map(({name, icon}) => (
            <ListRow
              key={name}
              leading={<IconBadge icon={icon} />}
              title={t(`areas.${name}`)}
              isHighlighted={name === selectedName}
              onPress={() => {
                setIsSheetVisible(false);
                pressAreaTab({state, navigation}, name);
              }}
            />
          ))}
        </RowGroup>
      </BottomSheet>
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
  logo: {
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  entries: {flex: 1, gap: ENTRY_GAP, margin: 6},
  entry: {flexGrow: 1, minHeight: MIN_ENTRY_HEIGHT, maxHeight: 60},
  lastEntry: {marginTop: 'auto'},
});
