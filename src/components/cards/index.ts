export {CardPhoto} from './CardPhoto';
