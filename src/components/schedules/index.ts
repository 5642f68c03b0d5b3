export {DoorHours, FloorHours} from './PlanSections';
export {describeCurrentEntry} from './planText';
export {SchedulePanel} from './SchedulePanel';
export {SchedulesLink} from './SchedulesLink';
