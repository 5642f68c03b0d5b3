export {EndLockdownButton} from './EndLockdownButton';
export {LockdownBanner} from './LockdownBanner';
export {LockdownButton} from './LockdownButton';
export {LockdownResults} from './LockdownResults';
export {PendingRestores} from './PendingRestores';
