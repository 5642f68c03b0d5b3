export {GateLink} from './GateLink';
export {GateView} from './GateView';
