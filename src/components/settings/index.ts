export {AccountSettings} from './AccountSettings';
export {AppSettings} from './AppSettings';
export {SecuritySettings} from './SecuritySettings';
