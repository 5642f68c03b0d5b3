import type {Schemas} from '../../src/api/types';
import {buildDoor} from './equipmentBuilders';
import {createEquipmentServer} from './equipmentFixtures';
import {renderSignedInApp} from './renderApp';
import {openArea, pressButton} from './steps';

const CAFE = buildDoor({
  id: 'd3',
  name: 'Café',
  state: 'unlocked',
  isOverridden: true,
});
const DOCK = buildDoor({
  id: 'd18',
  name: 'Loading dock',
  siteName: 'Warehouse',
  state: 'forced',
});
export const ROOF = buildDoor({
  id: 'd17',
  name: 'Roof access',
  state: 'offline',
});
const STAIRS = buildDoor({id: 'd8', name: 'Stairwell B', state: 'heldOpen'});
export const DOORS = [buildDoor(), ROOF, STAIRS, CAFE, DOCK];

export async function openDoors(
  server = createEquipmentServer({doors: DOORS}),
  session?: Partial<Schemas['Session']>,
) {
  const app = await renderSignedInApp({server, session});
  await openArea('Doors');
  return app;
}

export const UNCONFIRMED_TEXT = 'Command sent, state unconfirmed';

export async function openDoor(
  door: Partial<Schemas['Door']> = {},
  session?: Partial<Schemas['Session']>,
) {
  const server = createEquipmentServer({doors: [buildDoor(door)]});
  await renderSignedInApp({server, session});
  await openArea('Doors');
  await pressButton(/^Server room/);
  return server;
}
