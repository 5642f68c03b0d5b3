export {EndLockdownButton} from './EndLockdownButton';
export {LockdownBanner} from './LockdownBanner';
export {LockdownResults} from './LockdownResults';
export {LockdownSheet} from './LockdownSheet';
export {PendingRestores} from './PendingRestores';
