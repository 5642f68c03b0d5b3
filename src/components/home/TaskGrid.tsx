import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useIsLargeText, useIsShortWindow} from '../../hooks/useLayout';
import {useOpenArea} from '../../navigation/useOpenArea';
import {useDashboardCounts} from '../../queries/dashboard';
import {getTaskSummary, type TaskName} from './taskSummaries';
import {TaskTile} from './TaskTile';
import {usePermittedTasks} from './usePermittedTasks';

const MIN_THREE_COLUMN_WIDTH = 600;
const TILE_GAP = 10;

export function TaskGrid() {
  const {t} = useTranslation();
  const openArea = useOpenArea();
  const {data: counts, isPending} = useDashboardCounts();
  const tasks = usePermittedTasks();
  const isLargeText = useIsLargeText();
  const isShort = useIsShortWindow();
  const regularColumnCount =
    useWindowDimensions().width >= MIN_THREE_COLUMN_WIDTH ? 3 : 2;
  const columnCount = isLargeText ? regularColumnCount - 1 : regularColumnCount;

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
    <View style={styles.grid}>
      {tasks.map(({name, icon}, index) => {
        const isAloneInRow =
          index % columnCount === 0 && index === tasks.length - 1;
        return (
          <View
            key={name}
            style={[styles.cell, {width: `${100 / columnCount}%`}]}
          >
            <TaskTile
              title={t(`home.taskTitles.${name}`)}
              icon={icon}
              summary={getTaskSummary(t, name, counts ?? {})}
              isLoading={isPending}
              isHorizontal={isShort || columnCount === 1 || isAloneInRow}
              onPress={() => openTask(name)}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_GAP / 2},
  cell: {flexGrow: 1, padding: TILE_GAP / 2},
});
