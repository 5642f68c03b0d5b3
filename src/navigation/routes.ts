import {
  getFocusedRouteNameFromRoute,
  type NavigatorScreenParams,
  type Route,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {CardFilter} from '../domain/card';
import type {DateRange} from '../domain/dateRange';
import type {DoorFilter} from '../domain/doors';
import type {EventScope, EventSortKey} from '../domain/event';
import type {EventSelection} from '../domain/eventSelection';
import type {ReportPreset} from '../domain/reportForm';
import type {AuditEntry} from '../api/audit';
import type {AccessCheckInput} from '../queries/accessCheck';

/** Screens that open over a list. Every area's stack has all of them, so Back always returns to the opener. */
export type DetailParamList = {
  AccessHolders: {accessPointId: string};
  AuditEntryDetail: {entry: AuditEntry};
  AuditHistory: {range: DateRange};
  DoorDetail: {doorId: string};
  DoorResults: {commandId: string};
  /** The floor plan that has the door. */
  DoorLocation: {doorId: string};
  /** Without `floorPlanId`, creates a plan. */
  FloorPlanEditor: {floorPlanId?: string};
  Gate: {doorId: string};
  CabDetail: {cabId: string};
  EquipmentDetail: {itemId: string};
  Lockdown: {siteId: string};
  RollCall: {rollCallId: string};
  RollCallHistory: undefined;
  Servers: undefined;
  Account: undefined;
  PasswordChange: undefined;
  TwoStep: undefined;
  /** Without `operatorId`, creates an operator. */
  OperatorEditor: {operatorId?: string};
  EventDetail: {eventId: string};
  /** The events of one source, one card or the installation. With `anchor`, it opens at that event. */
  EventHistory: EventScope & {
    title?: string;
    anchor?: EventSortKey;
    selection?: EventSelection;
  };
  CardProfile: {cardId: string};
  /** Without `cardId`, creates a card, starting from `number`. */
  CardEditor: {cardId?: string; number?: string; startsWithCamera?: boolean};
  CardHistory: {cardId: string};
  CardImport: undefined;
  AccessCheck: AccessCheckInput;
  /** Without `levelId`, creates a level. */
  /** A new level starts with the entries of `sourceLevelId`. */
  LevelEditor: {levelId?: string; sourceLevelId?: string};
  LevelCards: {levelId: string; initialView: 'all' | 'assigned'};
  /** Without `entryId`, creates an entry on `date`. */
  CalendarEntry: {entryId?: string; date?: string};
  PublicHolidays: undefined;
  /** Without `scheduleId`, shows all. */
  Schedules: {scheduleId?: string};
  /** Without `ruleId`, creates a rule. */
  AlertRule: {ruleId?: string};
  AlertLog: {ruleId: string};
  ReportRequest: ReportPreset;
  ReportJob: {jobId: string};
  ReportSchedule: {scheduleId: string};
  ReportScheduleEditor: {scheduleId: string};
  /** Plays the event's clip, or without `eventId` the live view. */
  VideoPlayer: {cameraId: string; eventId?: string};
};

export type AreaStackParamList = {AreaRoot: undefined} & DetailParamList;

type AreaParams = NavigatorScreenParams<AreaStackParamList> | undefined;

/** The tabs of a phone and the rail entries of a tablet. */
export type AreaParamList = {
  Home: AreaParams;
  /** `filter` shows the list and replaces its filter and search. `floorPlanId` shows that plan. */
  Doors:
    | (Partial<AreaParams> & {filter?: DoorFilter; floorPlanId?: string})
    | undefined;
  Elevators: AreaParams;
  /** `selection` replaces the list's filters. */
  Events: (Partial<AreaParams> & {selection?: EventSelection}) | undefined;
  /** `filter` replaces the list's filters and search. */
  Cards: (Partial<AreaParams> & {filter?: CardFilter}) | undefined;
  Levels: AreaParams;
  Calendar: AreaParams;
  Reports: AreaParams;
  Video: AreaParams;
  Intrusion: AreaParams;
  Audit: AreaParams;
  Equipment: AreaParams;
  AlertRules: AreaParams;
  Operators: AreaParams;
  Settings: AreaParams;
};

export type AreaName = keyof AreaParamList;

export type SignedOutParamList = {
  Connect: undefined;
  SignIn: {serverId: string};
};

export type DetailScreenProps<Name extends keyof DetailParamList> =
  NativeStackScreenProps<AreaStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AreaParamList, DetailParamList {}
  }
}

/** Editors, the lockdown and the camera view hide a phone's tab bar. */
const FULL_SCREEN_ROUTE_NAMES: (keyof DetailParamList)[] = [
  'AlertRule',
  'AlertLog',
  'CardEditor',
  'CardImport',
  'FloorPlanEditor',
  'LevelEditor',
  'LevelCards',
  'CalendarEntry',
  'PublicHolidays',
  'Lockdown',
  'OperatorEditor',
  'PasswordChange',
  'ReportRequest',
  'ReportScheduleEditor',
  'RollCall',
  'TwoStep',
  'VideoPlayer',
];

export function isAreaFullScreen(areaRoute: Route<string>): boolean {
  return isFullScreenName(getFocusedRouteNameFromRoute(areaRoute));
}

export function isFullScreenName(screenName: string | undefined): boolean {
  return FULL_SCREEN_ROUTE_NAMES.some(name => name === screenName);
}

type RouteTarget = {name: string; params?: object};

export function isSameRoute(first: RouteTarget, second: RouteTarget): boolean {
  return (
    first.name === second.name &&
    JSON.stringify(first.params) === JSON.stringify(second.params)
  );
}
