import type {AuditEntry, AuditQuery} from '../../api/audit';
import type {Schemas} from '../../api/types';
import {
  getRangeEnd,
  getRangeStart,
  type DateRange,
} from '../../domain/dateRange';

type AuditValue = Schemas['AuditSnapshot'][string];

export type AuditScalar = Exclude<AuditValue, string[]>;

export type AuditChange = {field: string} & (
  | {type: 'value'; value: AuditScalar}
  | {type: 'items'; items: string[]}
  | {type: 'update'; before: AuditScalar; after: AuditScalar}
  | {type: 'listUpdate'; addedItems: string[]; removedItems: string[]}
);

export type AuditFilter = {
  operatorId?: string;
  area?: Schemas['AuditArea'];
  range?: DateRange;
};

export function convertToAuditQuery(
  {range, ...query}: AuditFilter,
  timeZone: string,
): AuditQuery {
  if (!range) {
    return query;
  }
  return {
    ...query,
    from: getRangeStart(range.from, null, timeZone),
    to: getRangeEnd(range.to, null, timeZone),
  };
}

/** A field of both snapshots is listed only when it changed, and a field of one only when it has a value. */
export function listAuditChanges({
  before,
  after,
}: Pick<AuditEntry, 'before' | 'after'>): AuditChange[] {
  return Object.keys({...before, ...after}).flatMap(field => {
    // A command records the state that it found, and no resulting state.
    const isPreviousState = field === 'state' && after && !(field in after);
    return (
      compareValues(
        isPreviousState ? 'previousState' : field,
        before?.[field],
        after?.[field],
      ) ?? []
    );
  });
}

function compareValues(
  field: string,
  before: AuditValue | undefined,
  after: AuditValue | undefined,
): AuditChange | undefined {
  if (Array.isArray(before) && Array.isArray(after)) {
    const addedItems = subtractItems(after, before);
    const removedItems = subtractItems(before, after);
    return addedItems.length + removedItems.length > 0
      ? {field, type: 'listUpdate', addedItems, removedItems}
      : undefined;
  }
  // eventType never changes; it names the alarm that was acknowledged.
  if (isScalar(before) && isScalar(after) && field !== 'eventType') {
    return before === after
      ? undefined
      : {field, type: 'update', before, after};
  }
  const value = after ?? before ?? '';
  if (Array.isArray(value)) {
    return value.length > 0 ? {field, type: 'items', items: value} : undefined;
  }
  return value === '' ? undefined : {field, type: 'value', value};
}

function isScalar(value: AuditValue | undefined): value is AuditScalar {
  return value !== undefined && !Array.isArray(value);
}

function subtractItems(items: string[], excludedItems: string[]): string[] {
  const excludedSet = new Set(excludedItems);
  return items.filter(item => !excludedSet.has(item));
}
