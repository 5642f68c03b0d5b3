import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {usePermittedAreas} from '../../navigation/areas';
import {useDashboardCounts} from '../../queries/dashboard';
import {EmptyState} from '../common';
import {getTaskFigure, TASK_NAMES} from './taskFigures';
import {TaskTile} from './TaskTile';

const MIN_THREE_COLUMN_WIDTH = 600;
const TILE_GAP = 10;

export function TaskGrid() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: counts, isPending} = useDashboardCounts();
  const areas = usePermittedAreas();
  const columnCount =
    useWindowDimensions().width >= MIN_THREE_COLUMN_WIDTH ? 3 : 2;
  const tasks = TASK_NAMES.flatMap(name =>
    areas.filter(area => area.name === name).map(({icon}) => ({name, icon})),
  );

  if (tasks.length === 0) {
    return (
      <EmptyState
        icon="denied"
        tone="neutral"
        {...t('home.noTasks', {returnObjects: true})}
      />
    );
  }
  return (
    <View style={styles.grid}>
      {tasks.map(({name, icon}) => (
        <View
          key={name}
          style={[styles.cell, {width: `${100 / columnCount}%`}]}
        >
          <TaskTile
            title={t(`home.taskTitles.${name}`)}
            icon={icon}
            figure={getTaskFigure(t, name, counts ?? {})}
            isLoading={isPending}
            onPress={() => navigation.navigate(name)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_GAP / 2},
  cell: {padding: TILE_GAP / 2},
});
