export {CardHistory} from './CardHistory';
