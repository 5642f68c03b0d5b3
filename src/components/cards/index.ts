export {CardPhoto} from './CardPhoto';
export {CardRow} from './CardRow';
