import type {AuditEntry, AuditQuery} from '../api/audit';
import type {Schemas} from '../api/types';
import {getRangeEnd, getRangeStart, type DateRange} from './dateRange';

export type AuditValue = Schemas['AuditSnapshot'][string];

export type AuditChange = {field: string} & (
  | {type: 'value'; value: AuditValue}
  | {type: 'update'; before: AuditValue; after: AuditValue}
  | {type: 'list'; addedItems: string[]; removedItems: string[]}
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
    const addedItems = after.filter(item => !before.includes(item));
    const removedItems = before.filter(item => !after.includes(item));
    return addedItems.length + removedItems.length > 0
      ? {field, type: 'list', addedItems, removedItems}
      : undefined;
  }
  // eventType never changes; it names the alarm that was acknowledged.
  if (before === undefined || after === undefined || field === 'eventType') {
    const value = after ?? before ?? '';
    return String(value) === '' ? undefined : {field, type: 'value', value};
  }
  return before === after ? undefined : {field, type: 'update', before, after};
}
