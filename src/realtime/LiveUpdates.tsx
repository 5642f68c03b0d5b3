import {LiveRollCalls} from './LiveRollCalls';
import {useFailureExpiry} from './useFailureExpiry';
import {useLiveAccessLevels} from './useLiveAccessLevels';
import {useLiveAlarms} from './useLiveAlarms';
import {useLiveAlertRules} from './useLiveAlertRules';
import {useLiveCalendar} from './useLiveCalendar';
import {useLiveCards} from './useLiveCards';
import {useLiveCommands} from './useLiveCommands';
import {useLiveDashboard} from './useLiveDashboard';
import {useLiveEquipment} from './useLiveEquipment';
import {useLiveEvents} from './useLiveEvents';
import {useLiveFloorPlans} from './useLiveFloorPlans';
import {useLiveSession} from './useLiveSession';

/** Keeps the query cache current for the whole session, whichever screen is open. */
export function LiveUpdates() {
  useLiveSession();
  useLiveDashboard();
  useLiveEquipment();
  useLiveFloorPlans();
  useLiveCommands();
  useFailureExpiry();
  useLiveCards();
  useLiveAccessLevels();
  useLiveCalendar();
  useLiveAlertRules();
  useLiveEvents();
  useLiveAlarms();
  return <LiveRollCalls />;
}
