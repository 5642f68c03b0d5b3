export {AuditChanges} from './AuditChanges';
export {AuditEntryList} from './AuditEntryList';
export {AuditEntryRow} from './AuditEntryRow';
export {AuditEntrySummary} from './AuditEntrySummary';
export {AuditFilterBar} from './AuditFilterBar';
export {AuditTargetLink} from './AuditTargetLink';
