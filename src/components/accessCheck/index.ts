export {AccessResult} from './AccessResult';
export {CardChoice} from './CardChoice';
export {DoorChoice} from './DoorChoice';
export {GrantList} from './GrantList';
export {TimeChoice} from './TimeChoice';
