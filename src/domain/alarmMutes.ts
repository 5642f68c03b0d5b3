import type {AlarmMute} from '../api/alarms';
import type {EventType} from '../api/events';

/** What a mute sheet offers: one source, and the types to choose from. */
export type MuteTarget = {
  sourceId: string;
  sourceName: string;
  types: [EventType, ...EventType[]];
};

export const MUTE_DURATIONS_MINUTES = [30, 60, 240, 720, 1440, 4320, 10_080];
export const DEFAULT_MUTE_DURATION_MINUTES = 60;

/** `mute` is null when the mute has ended. The mute that ends first comes first. */
export function applyMuteChanges(
  mutes: AlarmMute[],
  changes: {id: string; mute: AlarmMute | null}[],
): AlarmMute[] {
  return changes
    .reduce(
      (changedMutes, {id, mute}) => [
        ...changedMutes.filter(other => other.id !== id),
        ...(mute ? [mute] : []),
      ],
      [...mutes],
    )
    .sort((first, second) => first.endsAt.localeCompare(second.endsAt));
}
