import type {ComponentType} from 'react';
import {AlertRulesArea} from '../screens/alertRules/AlertRulesArea';
import {AuditArea} from '../screens/audit/AuditArea';
import {CalendarArea} from '../screens/calendar/CalendarArea';
import {CardsArea} from '../screens/cards/CardsArea';
import {DoorsArea} from '../screens/doors/DoorsArea';
import {ElevatorsArea} from '../screens/elevators/ElevatorsArea';
import {EquipmentArea} from '../screens/equipment/EquipmentArea';
import {EventsArea} from '../screens/events/EventsArea';
import {HomeArea} from '../screens/home/HomeArea';
import {IntrusionArea} from '../screens/intrusion/IntrusionArea';
import {LevelsArea} from '../screens/levels/LevelsArea';
import {OperatorsArea} from '../screens/operators/OperatorsArea';
import {ReportsArea} from '../screens/reports/ReportsArea';
import {SettingsArea} from '../screens/settings/SettingsArea';
import {VideoArea} from '../screens/video/VideoArea';
import type {AreaName} from './routes';

export const COMPONENT_BY_AREA_NAME: Record<AreaName, ComponentType> = {
  Home: HomeArea,
  Events: EventsArea,
  Doors: DoorsArea,
  Elevators: ElevatorsArea,
  Cards: CardsArea,
  Levels: LevelsArea,
  Calendar: CalendarArea,
  Reports: ReportsArea,
  Video: VideoArea,
  Intrusion: IntrusionArea,
  Audit: AuditArea,
  Equipment: EquipmentArea,
  AlertRules: AlertRulesArea,
  Operators: OperatorsArea,
  Settings: SettingsArea,
};
