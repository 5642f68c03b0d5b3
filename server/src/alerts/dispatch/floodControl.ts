import type {EventType} from '../../events/eventTypes.js';
import type {DueGroup} from './repository.js';

export const SUMMARY_INTERVAL_MS = 5 * 60_000;
const CRITICAL_PRIORITY = 3;
/** Beyond this many sources of one type, as in a power cut, a further one that is not critical waits for the summary. */
const MAX_SOURCE_COUNT = 5;

type SentGroup = {type: EventType; isLate: boolean; sentAt: number};

/** What one step of one rule has sent within SUMMARY_INTERVAL_MS. A restart forgets it, which costs one extra message. */
export type FloodState = {
  sentGroupsByKey: ReadonlyMap<string, SentGroup>;
  summaryTime: number;
};

export const INITIAL_FLOOD_STATE: FloodState = {
  sentGroupsByKey: new Map(),
  summaryTime: 0,
};

type FloodPlan = {
  immediateGroups: DueGroup[];
  /** The groups that were deferred earlier, and are due now. */
  summaryGroups: DueGroup[];
  /** Due at `state.summaryTime`. */
  deferredGroups: DueGroup[];
  state: FloodState;
};

/** Groups with equal keys repeat each other. A backlog differs from a live event, so it never postpones one. */
function getRepeatKey({cardId, content}: DueGroup): string {
  return [content.type, content.sourceId, cardId, content.isLate].join(' ');
}

/** Decides which of one step's due groups are sent now. It leaves `previous` unchanged, because the transaction can still fail. */
export function planMessages(
  previous: FloodState,
  groups: DueGroup[],
  now: number,
): FloodPlan {
  // A time beyond `now` means that the clock has stepped back.
  const recentGroupsByKey = new Map(
    [...previous.sentGroupsByKey].filter(
      ([, {sentAt}]) => sentAt <= now && now < sentAt + SUMMARY_INTERVAL_MS,
    ),
  );
  const markSent = (group: DueGroup) =>
    recentGroupsByKey.set(getRepeatKey(group), {
      type: group.content.type,
      isLate: group.content.isLate,
      sentAt: now,
    });

  /** Returns when the earlier message went out that makes `group` a part of a flood. */
  function findFloodStart(group: DueGroup): number | undefined {
    const {type, isLate, priority} = group.content;
    const repeatedGroup = recentGroupsByKey.get(getRepeatKey(group));
    if (repeatedGroup || priority >= CRITICAL_PRIORITY) {
      return repeatedGroup?.sentAt;
    }
    const similarGroups = [...recentGroupsByKey.values()].filter(
      sent => sent.type === type && sent.isLate === isLate,
    );
    return similarGroups.at(-MAX_SOURCE_COUNT)?.sentAt;
  }

  const summaryGroups = groups.filter(group => group.isDeferred);
  summaryGroups.forEach(markSent);

  const immediateGroups: DueGroup[] = [];
  const deferredGroups: DueGroup[] = [];
  const isSummaryPlanned = (time: number) =>
    now < time && time <= now + SUMMARY_INTERVAL_MS;
  let summaryTime =
    summaryGroups.length > 0 ? now + SUMMARY_INTERVAL_MS : previous.summaryTime;
  for (const group of groups.filter(({isDeferred}) => !isDeferred)) {
    const floodStart = findFloodStart(group);
    if (floodStart === undefined) {
      immediateGroups.push(group);
      continue;
    }
    deferredGroups.push(group);
    if (!isSummaryPlanned(summaryTime)) {
      summaryTime = floodStart + SUMMARY_INTERVAL_MS;
    }
  }
  immediateGroups.forEach(markSent);

  return {
    immediateGroups,
    summaryGroups,
    deferredGroups,
    state: {sentGroupsByKey: recentGroupsByKey, summaryTime},
  };
}
