import type {Route} from '../route.js';
import {accessCheckRoutes} from './accessChecks.js';
import {accessLevelRoutes} from './accessLevels.js';
import {accountRoutes} from './account.js';
import {alertRoutes} from './alerts.js';
import {alarmRoutes} from './alarms.js';
import {auditRoutes} from './audit.js';
import {authRoutes} from './auth.js';
import {calendarRoutes} from './calendar.js';
import {cardBatchRoutes} from './cardBatches.js';
import {cardImportRoutes} from './cardImports.js';
import {cardPhotoRoutes} from './cardPhotos.js';
import {cardProfileRoutes} from './cardProfiles.js';
import {cardRoutes} from './cards.js';
import {commandRoutes} from './commands.js';
import {dashboardRoutes} from './dashboard.js';
import {equipmentRoutes} from './equipment.js';
import {eventRoutes} from './events.js';
import {historyRoutes} from './history.js';
import {floorPlanRoutes} from './floorPlans.js';
import {installationRoutes} from './installation.js';
import {lockdownRoutes} from './lockdowns.js';
import {operatorRoutes} from './operators.js';
import {reportRoutes} from './reports.js';
import {reportScheduleRoutes} from './reportSchedules.js';
import {rollCallRoutes} from './rollCalls.js';
import {systemRoutes} from './system.js';
import {videoRoutes} from './video.js';

export const routes: Route[] = [
  ...systemRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...operatorRoutes,
  ...installationRoutes,
  ...dashboardRoutes,
  ...cardRoutes,
  ...cardProfileRoutes,
  ...cardBatchRoutes,
  ...cardPhotoRoutes,
  ...cardImportRoutes,
  ...accessLevelRoutes,
  ...accessCheckRoutes,
  ...equipmentRoutes,
  ...commandRoutes,
  ...lockdownRoutes,
  ...rollCallRoutes,
  ...calendarRoutes,
  ...floorPlanRoutes,
  ...eventRoutes,
  ...alertRoutes,
  ...alarmRoutes,
  ...auditRoutes,
  ...historyRoutes,
  ...reportRoutes,
  ...reportScheduleRoutes,
  ...videoRoutes,
];
