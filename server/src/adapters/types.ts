import type {AccessControlAdapter} from './accessControl.js';
import type {IntrusionAdapter} from './intrusion.js';
import type {VideoAdapter} from './video.js';

/** The server lists a module when its adapter is present. */
export type Adapters = {
  accessControl: AccessControlAdapter;
  intrusion?: IntrusionAdapter;
  video?: VideoAdapter;
};
