export {AlertHost} from './AlertHost';
