import {insertAuditEntry, type AuditSnapshot} from '../audit/repository.js';
import type {Actor} from '../authorization/actor.js';
import type {Queryable} from '../db/pool.js';
import type {Installation} from '../installation/definition.js';
import {listMovedPins, listTargetNames} from './pins.js';
import type {FloorPlan} from './schemas.js';

export type FloorPlanChange =
  | {action: 'createFloorPlan'; before?: undefined; after: FloorPlan}
  | {action: 'updateFloorPlan'; before: FloorPlan; after: FloorPlan}
  | {action: 'deleteFloorPlan'; before: FloorPlan; after?: undefined};

export function getChangedFloorPlan(change: FloorPlanChange): FloorPlan {
  return change.action === 'deleteFloorPlan' ? change.before : change.after;
}

export function auditFloorPlanChange(
  transaction: Queryable,
  actor: Actor,
  installation: Installation,
  change: FloorPlanChange,
): Promise<void> {
  const {action, before, after} = change;
  const {id, name, siteId} = getChangedFloorPlan(change);
  return insertAuditEntry(transaction, actor, {
    action,
    targetId: id,
    targetName: name,
    siteIds: siteId,
    before: before && createSnapshot(installation, before),
    after: after && {
      ...createSnapshot(installation, after),
      ...(before && {
        movedPins: listTargetNames(
          installation,
          listMovedPins(before.pins, after.pins),
        ),
      }),
      ...(before &&
        before.image.id !== after.image.id && {isImageChanged: true}),
    },
  });
}

function createSnapshot(
  installation: Installation,
  {name, pins}: FloorPlan,
): AuditSnapshot {
  return {name, pins: listTargetNames(installation, pins)};
}
