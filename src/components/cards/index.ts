export {CardEditorSkeleton} from './CardEditorSkeleton';
export {CardEditor} from './CardEditor';
export {CardFilters} from './CardFilters';
export {CardList} from './CardList';
export {CardPhoto} from './CardPhoto';
export {CardPickerSheet} from './CardPickerSheet';
export {CardRow} from './CardRow';
export {LevelField} from './LevelField';
