export {AccessResult} from './AccessResult';
export {CardChoice} from './CardChoice';
export {AccessPointChoice} from './AccessPointChoice';
export {GrantList} from './GrantList';
export {TimeChoice} from './TimeChoice';
