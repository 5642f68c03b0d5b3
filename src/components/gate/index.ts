export {GateView} from './GateView';
