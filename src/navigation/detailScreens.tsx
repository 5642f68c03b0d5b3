import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {AccessCheckScreen} from '../screens/accessCheck/AccessCheckScreen';
import {AccessHoldersScreen} from '../screens/accessHolders/AccessHoldersScreen';
import {AccountScreen} from '../screens/account/AccountScreen';
import {PasswordChangeScreen} from '../screens/account/PasswordChangeScreen';
import {TwoStepScreen} from '../screens/account/TwoStepScreen';
import {AlertLogScreen} from '../screens/alertRules/AlertLogScreen';
import {AlertRuleScreen} from '../screens/alertRules/AlertRuleScreen';
import {AuditEntryScreen} from '../screens/audit/AuditEntryScreen';
import {AuditHistoryScreen} from '../screens/audit/AuditHistoryScreen';
import {CalendarEntryScreen} from '../screens/calendar/CalendarEntryScreen';
import {PublicHolidaysScreen} from '../screens/calendar/PublicHolidaysScreen';
import {SchedulesScreen} from '../screens/calendar/SchedulesScreen';
import {CardHistoryScreen} from '../screens/cardHistory/CardHistoryScreen';
import {CardImportScreen} from '../screens/cardImport/CardImportScreen';
import {CardEditorScreen} from '../screens/cards/CardEditorScreen';
import {CardProfileScreen} from '../screens/cards/CardProfileScreen';
import {DoorDetailScreen} from '../screens/doors/DoorDetailScreen';
import {DoorResultsScreen} from '../screens/doors/DoorResultsScreen';
import {GateScreen} from '../screens/doors/GateScreen';
import {CabDetailScreen} from '../screens/elevators/CabDetailScreen';
import {EquipmentDetailScreen} from '../screens/equipment/EquipmentDetailScreen';
import {EventDetailScreen} from '../screens/events/EventDetailScreen';
import {EventHistoryScreen} from '../screens/events/EventHistoryScreen';
import {DoorLocationScreen} from '../screens/floorPlans/DoorLocationScreen';
import {FloorPlanEditorScreen} from '../screens/floorPlans/FloorPlanEditorScreen';
import {LevelCardsScreen} from '../screens/levels/LevelCardsScreen';
import {LevelEditorScreen} from '../screens/levels/LevelEditorScreen';
import {LockdownScreen} from '../screens/lockdown/LockdownScreen';
import {OperatorEditorScreen} from '../screens/operators/OperatorEditorScreen';
import {ReportJobScreen} from '../screens/reports/ReportJobScreen';
import {ReportRequestScreen} from '../screens/reports/ReportRequestScreen';
import {ReportScheduleEditorScreen} from '../screens/reports/ReportScheduleEditorScreen';
import {ReportScheduleScreen} from '../screens/reports/ReportScheduleScreen';
import {RollCallHistoryScreen} from '../screens/rollCall/RollCallHistoryScreen';
import {RollCallScreen} from '../screens/rollCall/RollCallScreen';
import {ServersScreen} from '../screens/settings/ServersScreen';
import {VideoPlayerScreen} from '../screens/video/VideoPlayerScreen';
import type {AreaStackParamList} from './routes';

export const Stack = createNativeStackNavigator<AreaStackParamList>();

export function renderDetailScreens() {
  return (
    <>
      <Stack.Screen name="AlertRule" component={AlertRuleScreen} />
      <Stack.Screen name="AlertLog" component={AlertLogScreen} />
      <Stack.Screen name="AuditEntryDetail" component={AuditEntryScreen} />
      <Stack.Screen name="AuditHistory" component={AuditHistoryScreen} />
      <Stack.Screen name="DoorDetail" component={DoorDetailScreen} />
      <Stack.Screen name="DoorResults" component={DoorResultsScreen} />
      <Stack.Screen name="DoorLocation" component={DoorLocationScreen} />
      <Stack.Screen name="FloorPlanEditor" component={FloorPlanEditorScreen} />
      <Stack.Screen name="Gate" component={GateScreen} />
      <Stack.Screen name="CabDetail" component={CabDetailScreen} />
      <Stack.Screen name="EquipmentDetail" component={EquipmentDetailScreen} />
      <Stack.Screen name="Lockdown" component={LockdownScreen} />
      <Stack.Screen name="RollCall" component={RollCallScreen} />
      <Stack.Screen name="RollCallHistory" component={RollCallHistoryScreen} />
      <Stack.Screen name="EventDetail" component={EventDetailScreen} />
      <Stack.Screen name="EventHistory" component={EventHistoryScreen} />
      <Stack.Screen name="Servers" component={ServersScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="PasswordChange" component={PasswordChangeScreen} />
      <Stack.Screen name="TwoStep" component={TwoStepScreen} />
      <Stack.Screen name="OperatorEditor" component={OperatorEditorScreen} />
      <Stack.Screen name="VideoPlayer" component={VideoPlayerScreen} />
      <Stack.Screen name="CardEditor" component={CardEditorScreen} />
      <Stack.Screen name="CardProfile" component={CardProfileScreen} />
      <Stack.Screen name="CardHistory" component={CardHistoryScreen} />
      <Stack.Screen name="CardImport" component={CardImportScreen} />
      <Stack.Screen name="AccessCheck" component={AccessCheckScreen} />
      <Stack.Screen name="AccessHolders" component={AccessHoldersScreen} />
      <Stack.Screen name="LevelEditor" component={LevelEditorScreen} />
      <Stack.Screen name="LevelCards" component={LevelCardsScreen} />
      <Stack.Screen name="CalendarEntry" component={CalendarEntryScreen} />
      <Stack.Screen name="PublicHolidays" component={PublicHolidaysScreen} />
      <Stack.Screen name="Schedules" component={SchedulesScreen} />
      <Stack.Screen name="ReportRequest" component={ReportRequestScreen} />
      <Stack.Screen name="ReportJob" component={ReportJobScreen} />
      <Stack.Screen name="ReportSchedule" component={ReportScheduleScreen} />
      <Stack.Screen
        name="ReportScheduleEditor"
        component={ReportScheduleEditorScreen}
      />
    </>
  );
}
