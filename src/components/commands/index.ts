export {ACTION_ICONS} from './actionIcons';
export {CommandFailures} from './CommandFailures';
export {CommandRow} from './CommandRow';
export {CommandSheet} from './CommandSheet';
export {ControlNotice} from './ControlNotice';
export {FaultBanner} from './FaultBanner';
export {StateBadge} from './StateBadge';
export {StateHighlight} from './StateHighlight';
