export {ReportWorkspace} from './ReportWorkspace';
