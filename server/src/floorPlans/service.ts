import type {Pool} from 'pg';
import type {Actor} from '../authorization/actor.js';
import {
  requireVisibleResource,
  type SiteScope,
} from '../authorization/siteAccess.js';
import {ProblemError} from '../common/problem.js';
import type {Publisher} from '../common/publisher.js';
import {requireCurrentRevision} from '../common/revision.js';
import {runInLockedTransaction} from '../db/advisoryLocks.js';
import {storeWriteResult} from '../db/idempotencyKeys.js';
import type {Queryable} from '../db/pool.js';
import type {Installation} from '../installation/definition.js';
import {MAX_FLOOR_PLAN_COUNT_PER_SITE} from '../sharedRules/floorPlanLimits.js';
import {
  auditFloorPlanChange,
  getChangedFloorPlan,
  type FloorPlanChange,
} from './audit.js';
import {deleteImage, findImageOwner} from './images/repository.js';
import {incrementListVersion} from './listVersion.js';
import {omitObsoletePins, requireKnownTargets} from './pins.js';
import {
  deleteFloorPlanRow,
  findFloorPlans,
  insertFloorPlan,
  updateFloorPlanRow,
} from './repository.js';
import type {
  FloorPlan,
  FloorPlanMessage,
  FloorPlanUpdate,
  NewFloorPlan,
} from './schemas.js';

type FloorPlanContext = {
  database: Pool;
  installation: Installation;
  realtime: Publisher<FloorPlanMessage>;
};

export async function listFloorPlans(
  scope: SiteScope,
  {database, installation}: {database: Queryable; installation: Installation},
): Promise<FloorPlan[]> {
  const floorPlans = await findFloorPlans(database, scope);
  return floorPlans.map(floorPlan => omitObsoletePins(installation, floorPlan));
}

export async function createFloorPlan(
  actor: Actor,
  context: FloorPlanContext,
  input: NewFloorPlan,
): Promise<FloorPlan> {
  const {siteId} = input;
  const site = context.installation.sites.find(({id}) => id === siteId);
  requireVisibleResource(actor, site && {siteId}, 'site', siteId);
  requireKnownTargets(context.installation, siteId, input.pins);

  return applyChange(actor, context, async (transaction, floorPlans) => {
    const siblings = floorPlans.filter(sibling => sibling.siteId === siteId);
    if (siblings.length >= MAX_FLOOR_PLAN_COUNT_PER_SITE) {
      throw new ProblemError(
        'TOO_MANY_FLOOR_PLANS',
        `A site holds at most ${MAX_FLOOR_PLAN_COUNT_PER_SITE} floor plans`,
      );
    }
    requireUnusedName(siblings, input.name);
    await requireOwnUpload(transaction, actor, input.imageId);
    const after = await insertFloorPlan(transaction, input);
    return {action: 'createFloorPlan', after};
  });
}

export function updateFloorPlan(
  actor: Actor,
  context: FloorPlanContext,
  floorPlanId: string,
  update: FloorPlanUpdate,
): Promise<FloorPlan> {
  return applyChange(actor, context, async (transaction, floorPlans) => {
    const before = getFloorPlan(actor, floorPlans, floorPlanId);
    requireCurrentRevision(before.revision, update.revision);
    requireKnownTargets(context.installation, before.siteId, update.pins);
    requireUnusedName(
      floorPlans.filter(
        ({id, siteId}) => siteId === before.siteId && id !== before.id,
      ),
      update.name,
    );
    const isImageChanged = update.imageId !== before.image.id;
    if (isImageChanged) {
      await requireOwnUpload(transaction, actor, update.imageId);
    }
    const after = await updateFloorPlanRow(transaction, before.id, update);
    if (isImageChanged) {
      await deleteImage(transaction, before.image.id);
    }
    return {action: 'updateFloorPlan', before, after};
  });
}

export async function deleteFloorPlan(
  actor: Actor,
  context: FloorPlanContext,
  floorPlanId: string,
): Promise<void> {
  await applyChange(actor, context, async (transaction, floorPlans) => {
    const before = getFloorPlan(actor, floorPlans, floorPlanId);
    await deleteFloorPlanRow(transaction, before.id);
    await deleteImage(transaction, before.image.id);
    return {action: 'deleteFloorPlan', before};
  });
}

/** Runs `operation` with the actor's floor plans, then audits and publishes the change that it returns. */
async function applyChange(
  actor: Actor,
  {database, installation, realtime}: FloorPlanContext,
  operation: (
    transaction: Queryable,
    floorPlans: FloorPlan[],
  ) => Promise<FloorPlanChange>,
): Promise<FloorPlan> {
  const committedChange = await runInLockedTransaction(
    database,
    'floorPlanWriter',
    async transaction => {
      const change = await operation(
        transaction,
        await listFloorPlans(actor, {database: transaction, installation}),
      );
      await auditFloorPlanChange(transaction, actor, installation, change);
      await storeWriteResult(transaction, actor, change.after ?? null);
      return change;
    },
    // Also after an error, because a COMMIT can succeed although its reply is lost.
  ).finally(incrementListVersion);
  const floorPlan = getChangedFloorPlan(committedChange);
  const {id, siteId} = floorPlan;
  realtime.publish([
    {kind: 'floorPlan', id, siteId, floorPlan: committedChange.after},
  ]);
  return floorPlan;
}

function getFloorPlan(
  actor: Actor,
  floorPlans: FloorPlan[],
  floorPlanId: string,
): FloorPlan {
  const floorPlan = floorPlans.find(({id}) => id === floorPlanId.toLowerCase());
  return requireVisibleResource(actor, floorPlan, 'floor plan', floorPlanId);
}

function requireUnusedName(siblings: FloorPlan[], name: string): void {
  const lowerCaseName = name.toLowerCase();
  if (siblings.some(sibling => sibling.name.toLowerCase() === lowerCaseName)) {
    throw new ProblemError(
      'FLOOR_PLAN_NAME_IN_USE',
      `The site already has a floor plan named "${name}"`,
    );
  }
}

async function requireOwnUpload(
  transaction: Queryable,
  actor: Actor,
  imageId: string,
): Promise<void> {
  const owner = await findImageOwner(transaction, imageId);
  if (owner?.siteId !== null || owner.uploaderId !== actor.operatorId) {
    throw new ProblemError(
      'UNKNOWN_FLOOR_PLAN_IMAGE',
      `imageId "${imageId}" is not an unused upload of the operator`,
    );
  }
}
