import * as yup from 'yup';
import type {AccessLevel, LevelEntry} from '../api/accessLevels';
import type {AccessPoint} from '../api/accessPoints';

export const MAX_LEVEL_NAME_LENGTH = 40;
export const MIN_ENTRY_COUNT = 1;
export const MAX_ENTRY_COUNT = 2000;

export type LevelFormValues = {
  name: string;
  isResponder: boolean;
  entries: LevelEntry[];
};

/** Messages are translation keys. */
export const levelFormSchema = yup.object({
  name: yup
    .string()
    .trim()
    .required('levels.errors.nameRequired')
    .max(MAX_LEVEL_NAME_LENGTH, 'levels.errors.nameTooLong'),
  isResponder: yup.boolean().required(),
  entries: yup
    .array<LevelEntry>()
    .required()
    .min(MIN_ENTRY_COUNT, 'levels.errors.entriesRequired')
    .max(MAX_ENTRY_COUNT, 'levels.errors.tooManyEntries'),
});

export function getLevelFormValues(level?: AccessLevel): LevelFormValues {
  return {
    name: level?.name ?? '',
    isResponder: level?.isResponder ?? false,
    entries: level?.entries ?? [],
  };
}

export function getCopyValues(
  {name, isResponder = false, entries}: AccessLevel,
  suffix: string,
): LevelFormValues {
  const prefix = name.slice(0, MAX_LEVEL_NAME_LENGTH - suffix.length - 1);
  return {name: `${prefix.trim()} ${suffix}`, isResponder, entries};
}

/** Ignores the order of the entries. */
export function compareEntries(before: LevelEntry[], after: LevelEntry[]) {
  const beforeById = indexByTargetId(before);
  const afterById = indexByTargetId(after);
  return {
    added: after.filter(({targetId}) => !beforeById.has(targetId)),
    removed: before.filter(({targetId}) => !afterById.has(targetId)),
    rescheduled: after.filter(
      ({targetId, scheduleId}) =>
        beforeById.has(targetId) &&
        beforeById.get(targetId)?.scheduleId !== scheduleId,
    ),
  };
}

export function hasLevelChanges(
  before: LevelFormValues,
  after: LevelFormValues,
): boolean {
  return (
    before.name !== after.name.trim() ||
    before.isResponder !== after.isResponder ||
    Object.values(compareEntries(before.entries, after.entries)).some(
      entries => entries.length > 0,
    )
  );
}

/** Applies the changes from `base` to `edited` on top of `latest`. Where both changed, `edited` wins. */
export function mergeLevelValues(
  base: LevelFormValues,
  edited: LevelFormValues,
  latest: LevelFormValues,
): LevelFormValues {
  const {added, removed, rescheduled} = compareEntries(
    base.entries,
    edited.entries,
  );
  const entriesById = indexByTargetId([
    ...latest.entries,
    ...added,
    ...rescheduled,
  ]);
  removed.forEach(({targetId}) => entriesById.delete(targetId));
  return {
    name: edited.name.trim() === base.name ? latest.name : edited.name,
    isResponder:
      edited.isResponder === base.isResponder
        ? latest.isResponder
        : edited.isResponder,
    entries: [...entriesById.values()],
  };
}

/** Returns one entry per selected id. An id that is not in `initialEntries` gets `newScheduleId`. */
export function createSelectedEntries(
  initialEntries: LevelEntry[],
  selectedIds: Set<string>,
  points: AccessPoint[],
  newScheduleId: string,
): LevelEntry[] {
  const initialEntriesById = indexByTargetId(initialEntries);
  return [
    ...initialEntries.filter(({targetId}) => selectedIds.has(targetId)),
    ...points
      .filter(({id}) => selectedIds.has(id) && !initialEntriesById.has(id))
      .map(({id, type}) => ({
        targetType: type,
        targetId: id,
        scheduleId: newScheduleId,
      })),
  ];
}

function indexByTargetId(entries: LevelEntry[]): Map<string, LevelEntry> {
  return new Map(entries.map(entry => [entry.targetId, entry]));
}
