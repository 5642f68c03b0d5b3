import type {CommandAction} from '../../domain/commands';
import type {IconName} from '../icons';

export const ACTION_ICONS: Record<CommandAction, IconName> = {
  lock: 'lock',
  unlock: 'unlock',
  unlockTimed: 'timer',
  unlockMomentary: 'momentary',
  returnToSchedule: 'schedule',
  setFree: 'unlock',
  setSecured: 'lock',
  arm: 'shieldCheck',
  disarm: 'shieldOff',
};
