export {ReportForm} from './ReportForm';
export {ReportJobDetail} from './ReportJobDetail';
export {ReportJobList} from './ReportJobList';
export {SendAgainButton} from './SendAgainButton';
export {useReportForm, type SubmittedRoute} from './useReportForm';
export {PauseButton, ScheduleDetail} from './ScheduleDetail';
export {ScheduleList} from './ScheduleList';
export {describeNextRun} from './schedulePresentation';
export {SummaryLink} from './SummaryLink';
