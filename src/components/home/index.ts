export {HomeEquipment} from './HomeEquipment';
export {HomeHeader} from './HomeHeader';
export {ManageRows} from './ManageRows';
export {TaskGrid} from './TaskGrid';
export {usePermittedTasks} from './usePermittedTasks';
