import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getDisplayedState, isLeftUnlocked, type Door} from '../../domain/doors';
import {useServerTime} from '../../hooks/useServerTime';
import {getRestrictionWarning} from '../../i18n/lockdownText';
import {useFormatter} from '../../i18n/useFormatter';
import {useTargetCommand} from '../../queries/commands';
import {useAreDoorsCurrent} from '../../queries/equipment';
import {joinDetails} from '../../utils/text';
import {CommandRow, StateBadge} from '../commands';
import {StatusPill} from '../common';
import {CountdownPill} from './CountdownPill';
import {APPEARANCE_BY_DOOR_STATE} from './doorAppearance';

type Props = {
  door: Door;
  onPress: (doorId: string) => void;
  onLongPress?: (doorId: string) => void;
  /** Makes the row a checkbox. */
  isSelected?: boolean;
  isHighlighted?: boolean;
  action?: ReactNode;
};

export const DoorRow = memo(
  ({door, onPress, onLongPress, isSelected, isHighlighted, action}: Props) => {
    const {t} = useTranslation();
    const {formatRecentTime} = useFormatter();
    const command = useTargetCommand('door', door.id);
    const isCurrent = useAreDoorsCurrent();
    useServerTime();
    const state = getDisplayedState(door);
    const {icon, tone: liveTone} = APPEARANCE_BY_DOOR_STATE[state];
    const tone = isCurrent ? liveTone : 'neutral';
    const isSelectable = isSelected !== undefined;
    const hasTrailingControl = isSelectable || Boolean(action);
    const details = joinDetails(
      door.siteName,
      door.state === 'offline' && door.controllerName,
      // No-break spaces keep the time on one line.
      formatRecentTime(door.updatedAt).replace(/ /g, '\u00a0'),
    );
    // A timed unlock shows its countdown instead of the override label.
    const isOverrideShown = door.isOverridden && door.state !== 'unlockedTimed';
    const note = joinDetails(
      isLeftUnlocked(door) && t('doors.leftUnlocked'),
      door.fault && t(`commands.faults.${door.fault}.title`),
      getRestrictionWarning(t, door),
      isOverrideShown && t('commands.overridden'),
    );

    return (
      <CommandRow
        command={command}
        targetState={{targetId: door.id, state, tone}}
        title={door.name}
        subtitle={details}
        note={note || undefined}
        leading={!hasTrailingControl && <StateBadge icon={icon} tone={tone} />}
        trailing={<DoorStatePill door={door} />}
        action={action}
        toggle={
          isSelectable ? {role: 'checkbox', isChecked: isSelected} : undefined
        }
        isHighlighted={isHighlighted}
        onPress={() => onPress(door.id)}
        onLongPress={onLongPress && (() => onLongPress(door.id))}
      />
    );
  },
);

/** Gray while the door list is outdated, so that a stored state does not look live. */
export function DoorStatePill({door}: {door: Door}) {
  const {t} = useTranslation();
  const isCurrent = useAreDoorsCurrent();
  const {unlockUntil} = door;
  const state = getDisplayedState(door);
  return state === 'unlockedTimed' && unlockUntil ? (
    <CountdownPill unlockUntil={unlockUntil} />
  ) : (
    <StatusPill
      label={t(`doors.states.${state}`)}
      tone={isCurrent ? APPEARANCE_BY_DOOR_STATE[state].tone : 'neutral'}
    />
  );
}
