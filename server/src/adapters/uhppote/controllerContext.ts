import type {Logger} from 'pino';
import type {AccessControlListener} from '../accessControl.js';
import type {ManagedControllerRepository} from './repository.js';
import type {ControllerSettings, UhppoteSettings} from './settings.js';

/** What the parts that drive one controller share. */
export type ControllerContext = {
  settings: UhppoteSettings;
  controller: ControllerSettings;
  listener: AccessControlListener;
  managedControllers: ManagedControllerRepository;
  logger: Logger;
};
