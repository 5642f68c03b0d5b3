import type {AuditAction} from '../../audit/actions.js';
import {
  AUDIT_AFTER_COLUMN,
  type AuditSnapshot,
} from '../../audit/repository.js';
import {createSiteListCondition} from '../../db/siteCondition.js';
import {describeAuditChanges} from './auditChanges.js';
import type {ReportContent} from './content.js';
import {
  TIME_COLUMN,
  TIME_CONDITION,
  TIME_SELECT_ITEM,
  type TimedRow,
} from './timeColumn.js';

type AuditRow = TimedRow & {
  operatorName: string | null;
  action: AuditAction;
  targetName: string | null;
  before: AuditSnapshot | null;
  after: AuditSnapshot | null;
};

export const auditTrail: ReportContent<AuditRow> = {
  selectList: `${TIME_SELECT_ITEM}, operator_name AS "operatorName", action,
    target_name AS "targetName", before, ${AUDIT_AFTER_COLUMN}`,
  source: `audit_entries WHERE ${TIME_CONDITION}`,
  createSiteCondition: parameter =>
    createSiteListCondition('site_ids', parameter),
  order: 'time, id',
  columns: [
    TIME_COLUMN,
    {
      name: 'operator',
      getValue: (row, {text}) => row.operatorName ?? text.commandLine,
    },
    {name: 'action', getValue: (row, {text}) => text.auditActions[row.action]},
    {name: 'target', getValue: row => row.targetName},
    {
      name: 'details',
      getValue: (row, {text, timeZone}) =>
        describeAuditChanges(row, text.audit, timeZone),
    },
  ],
};
