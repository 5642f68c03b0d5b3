import {useState} from 'react';
import type {RollCall} from '../../api/rollCalls';
import {isRollCallStale} from '../../domain/rollCall';
import {useServerTime} from '../../hooks/useServerTime';
import {useIsOnline} from '../../session/connectionHooks';

export type Warnings = {
  isOutdated: boolean;
  isStale: boolean;
  offlineDoorNames: string[];
};

type Options = {loadedCount: number; isSyncFailing: boolean; isFrozen: boolean};

/** The warnings above the rows. They do not change while `isFrozen`, because a banner moves every row. */
export function useRosterWarnings(
  rollCall: RollCall,
  {loadedCount, isSyncFailing, isFrozen}: Options,
): Warnings {
  const isOnline = useIsOnline();
  const liveWarnings = {
    isOutdated: isOnline ? isSyncFailing : loadedCount < rollCall.personCount,
    isStale: isRollCallStale(rollCall, useServerTime()),
    offlineDoorNames: rollCall.offlineDoorNames,
  };
  const [warnings, setWarnings] = useState(liveWarnings);
  if (!isFrozen && JSON.stringify(warnings) !== JSON.stringify(liveWarnings)) {
    setWarnings(liveWarnings);
  }
  return warnings;
}
