export {AlarmGroupList} from './AlarmGroupList';
export {AlarmSheets, type AlarmSheetRequest} from './AlarmSheets';
export {DoorAlarmActions} from './DoorAlarmActions';
export {DoorAlarms} from './DoorAlarms';
export {MutedAlarms} from './MutedAlarms';
export {MuteEventButton} from './MuteEventButton';
export {MuteSheet} from './MuteSheet';
