import type {Permission} from '../api/types';
import type {IconName} from '../components/icons';
import {CALENDAR_PERMISSIONS} from '../domain/calendar';
import {isPermitted} from '../domain/capabilities';
import {useSession} from '../session/sessionScope';
import type {AreaName} from './routes';

export type Area = {
  name: AreaName;
  icon: IconName;
  /** Of a list, any one is enough. */
  permission?: Permission | Permission[];
};

const AREAS: Area[] = [
  {name: 'Home', icon: 'home'},
  {name: 'Doors', icon: 'door', permission: 'doors.view'},
  {name: 'Elevators', icon: 'elevator', permission: 'elevators.view'},
  {name: 'Events', icon: 'activity', permission: 'events.view'},
  {name: 'Cards', icon: 'card', permission: 'cards.lookup'},
  {name: 'Levels', icon: 'key', permission: 'levels.view'},
  {name: 'Calendar', icon: 'calendar', permission: CALENDAR_PERMISSIONS},
  {name: 'Reports', icon: 'file', permission: 'reports.request'},
  {name: 'Video', icon: 'video', permission: 'video.view'},
  {name: 'Intrusion', icon: 'shield', permission: 'intrusion.view'},
  {name: 'Audit', icon: 'audit', permission: 'audit.view'},
  {name: 'Equipment', icon: 'controller', permission: 'equipment.view'},
  {name: 'AlertRules', icon: 'bell', permission: 'alerts.edit'},
  {name: 'Operators', icon: 'users', permission: 'operators.edit'},
  {name: 'Settings', icon: 'settings'},
];

/** On a phone the other areas open from Home. */
const PHONE_TAB_NAMES: AreaName[] = [
  'Home',
  'Doors',
  'Events',
  'Cards',
  'Settings',
];

export function isPhoneTab(areaName: string): boolean {
  return PHONE_TAB_NAMES.some(name => name === areaName);
}

export function usePermittedAreas(): Area[] {
  const session = useSession();
  return AREAS.filter(
    ({permission}) =>
      permission === undefined ||
      [permission].flat().some(name => isPermitted(session, name)),
  );
}
