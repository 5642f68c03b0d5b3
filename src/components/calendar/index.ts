export {CalendarList, type CalendarView} from './CalendarList';
export {ComingUp} from './ComingUp';
export {EntryEditor} from './EntryEditor';
export {HolidayPicker} from './HolidayPicker';
