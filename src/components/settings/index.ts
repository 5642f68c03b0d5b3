export {AccountSettings} from './AccountSettings';
export {AlertSettings} from './AlertSettings';
export {AppSettings} from './AppSettings';
export {SecuritySettings} from './SecuritySettings';
