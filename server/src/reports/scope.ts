import {hasPermission, type Principal} from '../authorization/actor.js';
import type {Permission} from '../authorization/permissions.js';
import {ProblemError} from '../common/problem.js';
import type {Queryable} from '../db/pool.js';
import type {ReportRequest, ReportScope} from './schemas.js';
import {findAccessPointName, findCardholderNames} from './scopeRepository.js';

export type ResolvedScope = {
  scope: ReportScope;
  /** Required, with those of the report type, to read `scope` and the file. */
  scopePermissions: Permission[];
};

/** Looks up the names of the request's `doorId` and `cardId`. */
export async function resolveScope(
  actor: Principal,
  database: Queryable,
  {doorId, cardId, eventTypes}: ReportRequest,
): Promise<ResolvedScope> {
  const door = doorId
    ? await resolveAccessPoint(actor, database, doorId)
    : undefined;
  if (!cardId) {
    return {scope: {door, eventTypes}, scopePermissions: []};
  }

  const {cardName, latestEventName} = await findCardholderNames(
    database,
    cardId,
    actor,
  );
  // An operator without cards.view knows a cardholder only from the events.
  const name =
    (hasPermission(actor, 'cards.view') ? cardName : null) ?? latestEventName;
  if (name === null) {
    throw new ProblemError('UNKNOWN_CARD', `No card has id "${cardId}"`);
  }
  return {
    scope: {door, cardholder: {cardId, name}, eventTypes},
    scopePermissions: name === latestEventName ? [] : ['cards.view'],
  };
}

async function resolveAccessPoint(
  actor: Principal,
  database: Queryable,
  id: string,
) {
  const name = await findAccessPointName(database, id, actor);
  if (name === undefined) {
    throw new ProblemError('UNKNOWN_DOOR', `No door or floor has id "${id}"`);
  }
  return {id, name};
}
