import type {AppContext} from '../../../src/api/context.js';
import {insertImage} from '../../../src/floorPlans/images/repository.js';
import {incrementListVersion} from '../../../src/floorPlans/listVersion.js';
import {insertFloorPlan} from '../../../src/floorPlans/repository.js';
import type {FloorPlanPin} from '../../../src/floorPlans/schemas.js';
import {getSeedOperator} from '../operators.js';
import {drawLayout} from './drawLayout.js';
import {
  DRAWING_HEIGHT,
  DRAWING_WIDTH,
  LAYOUTS,
  type Layout,
} from './layouts.js';

export async function seedFloorPlans({database}: AppContext): Promise<void> {
  const {operatorId} = await getSeedOperator(database, 'admin');
  for (const layout of LAYOUTS) {
    const image = await insertImage(
      database,
      operatorId,
      await drawLayout(layout),
    );
    await insertFloorPlan(database, {
      siteId: layout.siteId,
      name: layout.name,
      imageId: image.id,
      pins: [
        ...createPins('door', layout.doors),
        ...createPins('camera', layout.cameras),
      ],
    });
  }
  incrementListVersion();
}

function createPins(
  targetType: FloorPlanPin['targetType'],
  positionsById: Layout['doors'],
): FloorPlanPin[] {
  return Object.entries(positionsById).map(([targetId, [x, y]]) => ({
    targetType,
    targetId,
    x: x / DRAWING_WIDTH,
    y: y / DRAWING_HEIGHT,
  }));
}
