export {HomeEquipment} from './HomeEquipment';
export {HomeHeader} from './HomeHeader';
export {TaskGrid} from './TaskGrid';
export {usePermittedTasks} from './usePermittedTasks';
