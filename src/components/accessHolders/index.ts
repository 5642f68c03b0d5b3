export {AccessHolderFilters} from './AccessHolderFilters';
export {DoorHoldersLink, FloorHoldersLink} from './AccessHolderLinks';
export {AccessHolderList} from './AccessHolderList';
