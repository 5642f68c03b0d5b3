import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {Calendar} from '../calendar/calendar.js';
import type {Installation} from '../installation/definition.js';
import type {Config} from '../runtime/config.js';

export type ReportWorkerContext = {
  calendar: Calendar;
  config: Config;
  database: Pool;
  installation: Installation;
  logger: Logger;
};
