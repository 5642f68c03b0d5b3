import type {AuditSnapshot} from '../audit/repository.js';
import {requirePermission, type Principal} from '../authorization/actor.js';
import type {Permission} from '../authorization/permissions.js';
import {ProblemError} from '../common/problem.js';
import type {Queryable} from '../db/pool.js';
import type {Installation} from '../installation/definition.js';
import {REPORT_TYPES} from '../sharedRules/reportTypes.js';
import {findCoveredPeriod} from './coveredPeriod.js';
import {REPORT_FORMATS} from './formats.js';
import type {NewReportJob} from './jobRepository.js';
import {exceedsRowCount} from './rowRepository.js';
import type {ReportRequest, ReportScope} from './schemas.js';
import {resolveScope} from './scope.js';

type RequestContext = {database: Queryable; installation: Installation};

/** Checks `input` against the requester's rights and the format's row limit. Serves single and repeating reports. */
export async function prepareReportJob(
  requester: Principal,
  context: RequestContext,
  input: ReportRequest,
): Promise<NewReportJob> {
  requirePermission(requester, 'reports.request');
  requireAllPermissions(requester, REPORT_TYPES[input.type].permissions);
  const {scope, scopePermissions} = await resolveScope(
    requester,
    context.database,
    input,
  );
  const coveredInput = {
    ...input,
    ...(await findCoveredPeriod(
      context.database,
      input,
      context.installation.timeZone,
    )),
  };
  await requireRowCountWithinLimit(requester, context, coveredInput, scope);
  return {
    ...coveredInput,
    scope,
    scopePermissions,
    recipients: removeDuplicates(input.recipients),
  };
}

/** Returns the fields of the request that `resolveScope` turned into `scope`. */
export function getScopeFields({door, cardholder, eventTypes}: ReportScope) {
  return {doorId: door?.id, cardId: cardholder?.cardId, eventTypes};
}

/** What it takes to read the file, and the names in `scope`. */
export function listDataPermissions({
  type,
  scopePermissions,
}: Pick<NewReportJob, 'type' | 'scopePermissions'>): Permission[] {
  return [...REPORT_TYPES[type].permissions, ...scopePermissions];
}

export function createAuditSnapshot({
  scope,
  recipients,
}: Pick<NewReportJob, 'scope' | 'recipients'>): AuditSnapshot {
  return {
    ...(scope.door && {door: scope.door.name}),
    ...(scope.cardholder && {cardholder: scope.cardholder.name}),
    ...(scope.eventTypes && {eventTypes: [scope.eventTypes].flat()}),
    recipients,
  };
}

export function requireAllPermissions(
  actor: Principal,
  permissions: readonly Permission[],
): void {
  for (const permission of permissions) {
    requirePermission(actor, permission);
  }
}

async function requireRowCountWithinLimit(
  {siteIds}: Principal,
  {database, installation}: RequestContext,
  {type, from, to, format}: ReportRequest,
  scope: ReportScope,
): Promise<void> {
  const {maxRowCount} = REPORT_FORMATS[format];
  const filter = {from, to, timeZone: installation.timeZone, scope, siteIds};
  if (
    type !== 'summary' &&
    (await exceedsRowCount(database, type, filter, maxRowCount))
  ) {
    throw new ProblemError(
      'REPORT_TOO_LARGE',
      `The report exceeds the limit of ${maxRowCount} rows for format ${format}`,
      {maxRowCount},
    );
  }
}

function removeDuplicates(addresses: string[]): string[] {
  const keys = addresses.map(address => address.toLowerCase());
  return addresses.filter(
    (address, index) => keys.indexOf(address.toLowerCase()) === index,
  );
}
