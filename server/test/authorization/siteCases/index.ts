import {ALERT_CASES} from './alerts.js';
import {ALARM_CASES} from './alarms.js';
import {CALENDAR_CASES} from './calendar.js';
import {CARD_CASES} from './cards.js';
import {EQUIPMENT_CASES} from './equipment.js';
import {FLOOR_PLAN_CASES} from './floorPlans.js';
import {OPERATOR_CASES} from './operators.js';
import {RECORD_CASES} from './records.js';
import {ROLL_CALL_CASES} from './rollCalls.js';
import {OWN_SESSION, type RouteCase} from './support.js';

const NO_SITE_DATA = {exemption: 'Returns nothing of the installation'};

/** By operationId. Every route needs one. */
export const ROUTE_CASES: Partial<Record<string, RouteCase>> = {
  getServerInfo: NO_SITE_DATA,
  getHealth: NO_SITE_DATA,
  getPlayerAsset: NO_SITE_DATA,
  signIn: OWN_SESSION,
  getSession: OWN_SESSION,
  signOut: OWN_SESSION,
  revokeSession: OWN_SESSION,
  ...ALERT_CASES,
  ...ALARM_CASES,
  ...CALENDAR_CASES,
  ...CARD_CASES,
  ...EQUIPMENT_CASES,
  ...FLOOR_PLAN_CASES,
  ...OPERATOR_CASES,
  ...RECORD_CASES,
  ...ROLL_CALL_CASES,
};
