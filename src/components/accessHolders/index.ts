export {AccessHolderFilters} from './AccessHolderFilters';
export {FloorHoldersLink, HoldersRow} from './AccessHolderLinks';
export {AccessHolderList} from './AccessHolderList';
