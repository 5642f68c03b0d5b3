import {z} from 'zod';
import {
  requireVisibleResource,
  type SiteScope,
} from '../authorization/siteAccess.js';
import {
  createKeysetPage,
  decodeCursor,
  type Page,
} from '../common/pagination.js';
import {timestampSchema} from '../common/schemas.js';
import type {Queryable} from '../db/pool.js';
import {findChangedPeople} from './peopleRepository.js';
import {findRollCall, findRollCalls} from './repository.js';
import type {
  PeoplePage,
  PeopleQuery,
  RollCall,
  RollCallQuery,
} from './schemas.js';

/** A new `photoId` does not change `revision`, so a cached page also expires. */
const MAX_PAGE_AGE_MS = 60_000;

const sortKeySchema = z.tuple([timestampSchema, z.uuid()]);

export async function listRollCalls(
  scope: SiteScope,
  {database}: {database: Queryable},
  {isRunning, cursor, limit}: RollCallQuery,
): Promise<Page<RollCall>> {
  const rollCalls = await findRollCalls(
    database,
    scope,
    {isRunning, afterSortKey: decodeCursor(cursor, sortKeySchema)},
    limit + 1,
  );
  return createKeysetPage(rollCalls, limit, ({startedAt, id}) => [
    startedAt,
    id,
  ]);
}

export async function getRollCall(
  scope: SiteScope,
  database: Queryable,
  id: string,
): Promise<RollCall> {
  return requireVisibleResource(
    scope,
    await findRollCall(database, id),
    'roll call',
    id,
  );
}

/** Every console loads the same pages when a roll call starts. */
export async function getPeoplePageVersion(
  scope: SiteScope,
  {database}: {database: Queryable},
  id: string,
  {afterRevision, limit}: PeopleQuery,
): Promise<string> {
  const {revision} = await getRollCall(scope, database, id);
  const periodIndex = Math.floor(Date.now() / MAX_PAGE_AGE_MS);
  return [id, revision, afterRevision, limit, periodIndex].join();
}

export async function listPeople(
  scope: SiteScope,
  {database}: {database: Queryable},
  id: string,
  {afterRevision, limit}: PeopleQuery,
): Promise<PeoplePage> {
  // Read first: a change that commits between the two queries is then repeated by the next request, not missed.
  const rollCall = await getRollCall(scope, database, id);
  const people = await findChangedPeople(
    database,
    id,
    afterRevision,
    limit + 1,
  );
  const items = people.slice(0, limit);
  return {
    rollCall,
    items,
    nextCursor: people.length > limit ? String(items.at(-1)?.revision) : null,
  };
}
