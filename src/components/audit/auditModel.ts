import type {AuditQuery} from '../../api/audit';
import type {Schemas} from '../../api/types';
import {
  getRangeEnd,
  getRangeStart,
  type DateRange,
} from '../../domain/dateRange';

export type AuditFilter = {
  search?: string;
  operatorId?: string;
  area?: Schemas['AuditArea'];
  range?: DateRange;
};

export function convertToAuditQuery(
  {range, search, ...fields}: AuditFilter,
  timeZone: string,
): AuditQuery {
  const query = {...fields, search: search?.trim() || undefined};
  if (!range) {
    return query;
  }
  return {
    ...query,
    from: getRangeStart(range.from, null, timeZone),
    to: getRangeEnd(range.to, null, timeZone),
  };
}
