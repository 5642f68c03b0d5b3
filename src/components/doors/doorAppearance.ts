import type {DisplayedDoorState} from '../../domain/doors';
import type {Tone} from '../../theme';
import type {IconName} from '../icons';

export const APPEARANCE_BY_DOOR_STATE: Record<
  DisplayedDoorState,
  {icon: IconName; tone: Tone}
> = {
  locked: {icon: 'lock', tone: 'secure'},
  unlocked: {icon: 'unlock', tone: 'open'},
  unlockedTimed: {icon: 'timer', tone: 'open'},
  contactOpen: {icon: 'doorOpen', tone: 'open'},
  forced: {icon: 'doorOpen', tone: 'critical'},
  heldOpen: {icon: 'doorOpen', tone: 'warning'},
  offline: {icon: 'wifiOff', tone: 'neutral'},
};
