export {AcknowledgementSheet} from './AcknowledgementSheet';
export {AlarmSummary} from './AlarmSummary';
export {EventDetail} from './EventDetail';
export {EventSummary} from './EventSummary';
export {FilteredEvents} from './FilteredEvents';
export {RecentEvents} from './RecentEvents';
