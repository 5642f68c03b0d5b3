import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {Calendar} from '../calendar/calendar.js';
import type {Publisher} from '../common/publisher.js';
import type {Installation} from '../installation/definition.js';
import type {Webhook} from '../installation/webhook.js';
import type {MailSettings} from '../mail/transport.js';
import type {AlertChangeMessage} from './schemas.js';

export type AlertContext = {
  calendar: Calendar;
  config: {mail: MailSettings};
  database: Pool;
  installation: Installation;
  logger: Logger;
  realtime: Publisher<AlertChangeMessage>;
  webhooks: Webhook[];
};
