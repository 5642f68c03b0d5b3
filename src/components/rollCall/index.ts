export {EndRollCallButton} from './EndRollCallButton';
export {ExportButton} from './ExportButton';
export {RollCallBanners} from './RollCallBanners';
export {RollCallButton} from './RollCallButton';
export {RosterList} from './RosterList';
export {StartSheet} from './StartSheet';
export {describeMissing} from './presentation';
