export {CabRow} from './CabRow';
export {FloorList} from './FloorList';
export {FloorRow} from './FloorRow';
