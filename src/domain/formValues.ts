import {listKeys} from '../utils/records';

/** Ignores the order of an array's elements. */
export function listChangedFields<Name extends string>(
  before: Record<Name, unknown>,
  after: Record<Name, unknown>,
): Name[] {
  return listKeys(before).filter(
    name =>
      before[name] !== after[name] &&
      serializeValue(before[name]) !== serializeValue(after[name]),
  );
}

function serializeValue(value: unknown): string {
  return JSON.stringify(
    Array.isArray(value) ? value.map(serializeValue).sort() : value,
  );
}

export function hasChangedFields<Name extends string>(
  before: Record<Name, unknown>,
  after: Record<Name, unknown>,
): boolean {
  return listChangedFields(before, after).length > 0;
}

/** Applies the fields that differ between `base` and `edited` to `latest`. */
export function mergeFields<Values extends Record<string, unknown>>(
  base: Values,
  edited: Values,
  latest: Values,
): Values {
  const editedEntries = listChangedFields<string>(base, edited).map(name => [
    name,
    edited[name],
  ]);
  return {...latest, ...Object.fromEntries(editedEntries)};
}

/** Keeps the additions and removals that `edited` and `latest` each made to `base`. */
export function mergeIds<Id extends string>(
  base: Id[],
  edited: Id[],
  latest: Id[],
): Id[] {
  return [...new Set([...latest, ...edited])].filter(
    id => !base.includes(id) || (latest.includes(id) && edited.includes(id)),
  );
}
