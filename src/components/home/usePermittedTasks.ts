import {usePermittedAreas} from '../../navigation/areas';
import {TASK_NAMES} from './taskSummaries';

export function usePermittedTasks() {
  const areas = usePermittedAreas();
  return TASK_NAMES.flatMap(name =>
    areas.filter(area => area.name === name).map(({icon}) => ({name, icon})),
  );
}
