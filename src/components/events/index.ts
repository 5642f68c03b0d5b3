export {AcknowledgementSheet} from './AcknowledgementSheet';
export {AlarmSummary} from './AlarmSummary';
export {EventButton} from './EventButtons';
export {EventDetail} from './EventDetail';
export {EventSummary} from './EventSummary';
export {FilteredEvents} from './FilteredEvents';
export {HistoryReportButton} from './HistoryReportButton';
export {RecentEvents} from './RecentEvents';
