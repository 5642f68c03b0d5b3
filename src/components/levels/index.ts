export {AccessPointPickerSheet} from './AccessPointPickerSheet';
export {AssignmentEditor} from './AssignmentEditor';
export {LevelEditor} from './LevelEditor';
export {LevelEditorSkeleton} from './LevelEditorSkeleton';
export {LevelList} from './LevelList';
