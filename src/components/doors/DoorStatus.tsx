import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getDisplayedState,
  isLeftUnlocked,
  isOpenAbnormally,
  needsAttention,
  type Door,
} from '../../domain/doors';
import {useFormatter} from '../../i18n/useFormatter';
import {useLastUpdateTime} from '../../queries/cacheAge';
import {useAreDoorsCurrent} from '../../queries/equipment';
import {joinDetails} from '../../utils/text';
import {Skeleton, SkeletonBlock, StatusPanel, StatusPill} from '../common';
import {describeCurrentEntry} from '../schedules';
import {CountdownPill} from './CountdownPill';
import {APPEARANCE_BY_DOOR_STATE} from './doorAppearance';

type Props = {door: Door; camera: ReactNode};

export function DoorStatus({door, camera}: Props) {
  const {t} = useTranslation();
  const {formatTimeAndDate} = useFormatter();
  const isCurrent = useAreDoorsCurrent();
  const lastUpdateTime = useLastUpdateTime();
  const state = getDisplayedState(door);
  const {icon, tone} = APPEARANCE_BY_DOOR_STATE[state];
  const liveTone = isLeftUnlocked(door) ? 'warning' : tone;
  const {unlockUntil} = door;

  const liveDetails = joinDetails(
    door.siteName,
    state === 'offline' && door.controllerName,
    getModeText(t, door),
    door.state === 'unlockedTimed' && unlockUntil
      ? t('doors.until', {time: formatTimeAndDate(unlockUntil)})
      : t('doors.since', {time: formatTimeAndDate(door.updatedAt)}),
  );
  const cachedDetails = joinDetails(
    t('doors.lastKnownState'),
    lastUpdateTime !== undefined && formatTimeAndDate(lastUpdateTime),
  );

  return (
    <StatusPanel
      badge={icon}
      tone={isCurrent ? liveTone : 'neutral'}
      title={t(`doors.states.${state}`)}
      details={isCurrent ? liveDetails : cachedDetails}
      note={getNote(t, door, isCurrent)}
      media={camera}
    >
      {unlockUntil ? (
        <CountdownPill unlockUntil={unlockUntil} />
      ) : (
        door.isOverridden && (
          <StatusPill tone="warning" label={t('doors.scheduleOverridden')} />
        )
      )}
    </StatusPanel>
  );
}

function getNote(t: TFunction, door: Door, isCurrent: boolean) {
  const state = getDisplayedState(door);
  if (state === 'offline' && door.reportedMode) {
    return t(`doors.lastKnownSettings.${door.reportedMode}`);
  }
  return isCurrent && (state === 'contactOpen' || isOpenAbnormally(door.state))
    ? t('doors.openHint')
    : undefined;
}

function getModeText(t: TFunction, door: Door): string | undefined {
  if (door.isLockedDown) {
    return t('doors.lockedDown');
  }
  if (needsAttention(door) && door.unlockUntil !== null) {
    return t('doors.states.unlockedTimed');
  }
  if (door.isOverridden || needsAttention(door)) {
    return undefined;
  }
  const entryText = describeCurrentEntry(t, door.plan);
  if (entryText) {
    return entryText;
  }
  return door.unlockScheduleName === null
    ? t('doors.onSchedule')
    : t('doors.onNamedSchedule', {name: door.unlockScheduleName});
}

export function DoorSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={206} />
      <SkeletonBlock height={50} />
      <SkeletonBlock height={110} />
    </Skeleton>
  );
}
