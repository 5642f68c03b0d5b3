import type {Adapters} from '../adapters/types.js';
import {filterBySite, type SiteScope} from '../authorization/siteAccess.js';
import {
  listAccessPoints,
  type Installation,
} from '../installation/definition.js';
import type {EquipmentItem} from './schemas.js';

// An id of the site file has no colon.
export const PANEL_ID = 'system:panel';
export const RECORDER_ID = 'system:recorder';
export const MAIL_SERVER_ID = 'system:mailServer';

export type InventoryItem = Pick<
  EquipmentItem,
  'id' | 'type' | 'name' | 'siteIds' | 'servedItems'
>;

type ServedItem = EquipmentItem['servedItems'][number];

/** Lists the equipment of `scope`, with what it serves there. All sites share the mail server. */
export function listInventory(
  scope: SiteScope,
  installation: Installation,
  adapters: Adapters,
): InventoryItem[] {
  const accessPoints = filterBySite(scope, listAccessPoints(installation));
  const cameras = filterBySite(
    scope,
    adapters.video ? installation.cameras : [],
  ).map(camera => ({...camera, type: 'camera' as const}));
  const partitions = filterBySite(
    scope,
    adapters.intrusion ? installation.partitions : [],
  ).map(partition => ({...partition, type: 'partition' as const}));

  const controllers = installation.controllers
    .map(({id, name}) =>
      createItem(
        {id, type: 'controller', name},
        accessPoints.filter(({controllerId}) => controllerId === id),
      ),
    )
    .filter(item => scope.siteIds === null || item.servedItems.length > 0);
  const sharedItems = [
    createItem({id: PANEL_ID, type: 'panel', name: null}, partitions),
    createItem({id: RECORDER_ID, type: 'recorder', name: null}, cameras),
  ].filter(item => item.servedItems.length > 0);
  return [
    ...controllers,
    ...sharedItems,
    ...cameras.map(({id, type, name, siteId}) => ({
      ...createItem(
        {id, type, name},
        accessPoints.filter(({cameraId}) => cameraId === id),
      ),
      siteIds: [siteId],
    })),
    createItem({id: MAIL_SERVER_ID, type: 'mailServer', name: null}, []),
  ];
}

function createItem(
  item: Pick<InventoryItem, 'id' | 'type' | 'name'>,
  servedItems: ServedItem[],
): InventoryItem {
  return {
    siteIds: [...new Set(servedItems.map(({siteId}) => siteId))],
    ...item,
    servedItems: servedItems.map(({id, type, name, siteId}) => ({
      id,
      type,
      name,
      siteId,
    })),
  };
}
