export {OperatorEditor} from './OperatorEditor';
export {OperatorList} from './OperatorList';
