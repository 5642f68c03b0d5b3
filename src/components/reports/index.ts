export {ReportForm} from './ReportForm';
export {ReportJobDetail} from './ReportJobDetail';
export {ReportJobList} from './ReportJobList';
export {SendAgainButton} from './SendAgainButton';
export {useReportForm} from './useReportForm';
