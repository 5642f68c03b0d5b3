import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useFormatter} from '../../i18n/useFormatter';
import {useOpenArea} from '../../navigation/useOpenArea';
import {useSelectedSiteCounts} from '../../queries/dashboard';
import {useIsPermitted} from '../../session/sessionScope';
import {spacing} from '../../theme';
import {getColumnCount} from './taskColumns';
import {getTaskSummary, type TaskName} from './taskSummaries';
import {TaskTile} from './TaskTile';
import {usePermittedTasks} from './usePermittedTasks';

export function TaskGrid() {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const openArea = useOpenArea();
  const {counts, isPending} = useSelectedSiteCounts();
  const canBrowseCards = useIsPermitted('cards.view');
  const tasks = usePermittedTasks();
  const {width: windowWidth, fontScale} = useWindowDimensions();
  const [gridWidth, setGridWidth] = useState<number>();
  const columnCount = getColumnCount(
    tasks.length,
    (gridWidth ?? windowWidth) / fontScale,
  );

  // A tile's summary counts the whole area, so its list opens without earlier filters.
  function openTask(name: TaskName) {
    switch (name) {
      case 'Doors':
        return openArea(name, {filter: 'all'});
      case 'Cards':
        return openArea(name, {filter: {}});
      case 'Events':
        return openArea(name, {selection: {}});
      default:
        return openArea(name);
    }
  }

  return (
    <View
      // A hidden screen can report a width of 0.
      onLayout={({nativeEvent}) =>
        setGridWidth(nativeEvent.layout.width || gridWidth)
      }
      style={styles.grid}
    >
      {tasks.map(({name, icon}) => (
        <View
          key={name}
          style={[styles.cell, {width: `${Math.floor(100 / columnCount)}%`}]}
        >
          <TaskTile
            title={t(`areas.${name}`)}
            icon={icon}
            summary={
              name === 'Cards' && !canBrowseCards
                ? {text: t('home.summaries.cardLookup')}
                : getTaskSummary(t, name, counts, formatter)
            }
            isLoading={isPending}
            onPress={() => openTask(name)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  cell: {flexGrow: 1, padding: spacing.xs},
});
