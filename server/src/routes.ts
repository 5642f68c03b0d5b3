import {accessRoutes} from './access/routes.js';
import {accessLevelRoutes} from './accessLevels/routes.js';
import {auditRoutes} from './audit/routes.js';
import {authRoutes} from './auth/routes.js';
import {cardImportRoutes} from './cardImports/routes.js';
import {cardRoutes} from './cards/routes.js';
import {commandRoutes} from './commands/routes.js';
import {dashboardRoutes} from './dashboard/routes.js';
import {equipmentRoutes} from './equipment/routes.js';
import {eventRoutes} from './events/routes.js';
import type {Route} from './http/route.js';
import {lockdownRoutes} from './lockdowns/routes.js';
import {reportRoutes} from './reports/routes.js';
import {siteRoutes} from './site/routes.js';
import {systemRoutes} from './system/routes.js';
import {videoRoutes} from './video/routes.js';

export const routes: Route[] = [
  ...systemRoutes,
  ...authRoutes,
  ...siteRoutes,
  ...dashboardRoutes,
  ...cardRoutes,
  ...cardImportRoutes,
  ...accessLevelRoutes,
  ...accessRoutes,
  ...equipmentRoutes,
  ...commandRoutes,
  ...lockdownRoutes,
  ...eventRoutes,
  ...auditRoutes,
  ...reportRoutes,
  ...videoRoutes,
];
