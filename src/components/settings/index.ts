export {AccountSettings} from './AccountSettings';
