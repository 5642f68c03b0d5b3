export {DoorControls} from './DoorControls';
export {DoorFilters} from './DoorFilters';
export {DoorList} from './DoorList';
export {DoorResultList} from './DoorResultList';
export {DoorRow, DoorStatePill} from './DoorRow';
export {DoorSkeleton, DoorStatus} from './DoorStatus';
export {FavoriteDoors, FlaggedDoors} from './HomeDoors';
export {SelectionButtons} from './SelectionButtons';
export {SelectionControls} from './SelectionControls';
