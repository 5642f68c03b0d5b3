import type {TFunction} from 'i18next';
import {
  getDisplayedState,
  isLeftUnlocked,
  isOpenAbnormally,
  type Door,
} from '../../domain/doors';
import type {Tone} from '../../theme';
import {joinDetails} from '../../utils/text';
import {APPEARANCE_BY_DOOR_STATE} from '../doors/doorAppearance';
import type {IconName} from '../icons';

/** Unless `isCurrent`, the tone is neutral, so that a stored state does not look live. */
export function getDoorAppearance(
  door: Door,
  isCurrent: boolean,
): {icon: IconName; tone: Tone} {
  const {icon, tone} = APPEARANCE_BY_DOOR_STATE[getDisplayedState(door)];
  const hasWarning = isLeftUnlocked(door) || Boolean(door.fault);
  const liveTone = hasWarning && tone !== 'critical' ? 'warning' : tone;
  return {
    icon: door.fault && !isOpenAbnormally(door.state) ? 'warning' : icon,
    tone: isCurrent ? liveTone : 'neutral',
  };
}

export function describeDoorState(
  t: TFunction,
  door: Door,
  isCurrent: boolean,
) {
  return joinDetails(
    t(`doors.states.${getDisplayedState(door)}`),
    isLeftUnlocked(door) && t('doors.leftUnlocked'),
    door.fault && t(`commands.faults.${door.fault}.title`),
    door.isLockedDown && t('doors.lockedDown'),
    !isCurrent && t('doors.lastKnownState'),
  );
}
