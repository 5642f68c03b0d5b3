import type {SiteScope} from '../authorization/siteAccess.js';
import {getOnlyRow, type Queryable} from '../db/pool.js';
import {createSiteCondition} from '../db/siteCondition.js';
import type {FloorPlan, FloorPlanUpdate, NewFloorPlan} from './schemas.js';

const COLUMNS = `id, site_id AS "siteId", name, pins, revision,
  (SELECT json_build_object('id', id, 'width', width, 'height', height)
   FROM floor_plan_images WHERE id = image_id) AS image`;

/** Leaves out the plans of a site that has left the site file. */
export async function findFloorPlans(
  database: Queryable,
  {siteIds}: SiteScope,
): Promise<FloorPlan[]> {
  const {rows} = await database.query<FloorPlan>(
    `SELECT ${COLUMNS} FROM floor_plans
     WHERE site_id IN (SELECT id FROM sites WHERE NOT is_removed) AND ${createSiteCondition('site_id', '$1')}
     ORDER BY site_id, name`,
    [siteIds],
  );
  return rows;
}

export async function insertFloorPlan(
  transaction: Queryable,
  {siteId, name, imageId, pins}: NewFloorPlan,
): Promise<FloorPlan> {
  return getOnlyRow(
    await transaction.query<FloorPlan>(
      `INSERT INTO floor_plans (site_id, name, image_id, pins) VALUES ($1, $2, $3, $4) RETURNING ${COLUMNS}`,
      [siteId, name, imageId, JSON.stringify(pins)],
    ),
  );
}

export async function updateFloorPlanRow(
  transaction: Queryable,
  floorPlanId: string,
  {name, imageId, pins}: FloorPlanUpdate,
): Promise<FloorPlan> {
  return getOnlyRow(
    await transaction.query<FloorPlan>(
      `UPDATE floor_plans SET name = $2, image_id = $3, pins = $4, revision = revision + 1
       WHERE id = $1 RETURNING ${COLUMNS}`,
      [floorPlanId, name, imageId, JSON.stringify(pins)],
    ),
  );
}

export async function deleteFloorPlanRow(
  transaction: Queryable,
  floorPlanId: string,
): Promise<void> {
  await transaction.query('DELETE FROM floor_plans WHERE id = $1', [
    floorPlanId,
  ]);
}
