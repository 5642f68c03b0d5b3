import type {Queryable} from '../db/pool.js';
import {getDoorState} from '../equipment/accessPointRules.js';
import type {EquipmentSupervisor} from '../equipment/supervisor.js';
import {hasMutedEvents} from '../events/muteRepository.js';
import type {AlarmMute} from '../events/muteSchemas.js';
import type {NewEvent} from '../events/writer.js';

/**
 * Equipment reports a condition once, so one that outlasts its mute would stay hidden. Returns an
 * alarm for each of `endedMutes` whose condition is present, or was muted and may still be.
 */
export async function createRemainingAlarms(
  database: Queryable,
  equipment: EquipmentSupervisor,
  endedMutes: AlarmMute[],
): Promise<NewEvent[]> {
  const alarms: NewEvent[] = [];
  for (const mute of endedMutes) {
    const isPresent = checkCondition(equipment, mute);
    if (isPresent ?? (await hasMutedEvents(database, mute))) {
      alarms.push({
        type: mute.type,
        sourceId: mute.sourceId,
        time: new Date(),
        details: {afterMute: isPresent ? 'present' : 'unknown'},
      });
    }
  }
  return alarms;
}

/** Returns undefined when the server cannot tell. A type without a lasting condition returns false. */
function checkCondition(
  equipment: EquipmentSupervisor,
  {type, sourceId}: AlarmMute,
): boolean | undefined {
  const getPartitionState = () =>
    equipment.listPartitions().find(({id}) => id === sourceId)?.state;

  switch (type) {
    case 'DoorForced':
    case 'DoorHeldOpen': {
      const door = equipment.findAccessPoint(sourceId);
      const state = door && getDoorState(door);
      return state === 'offline'
        ? undefined
        : state === (type === 'DoorForced' ? 'forced' : 'heldOpen');
    }
    case 'ControllerOffline':
      return equipment
        .listAccessPoints()
        .some(
          ({definition, isOnline}) =>
            definition.controllerId === sourceId && !isOnline,
        );
    case 'PartitionTrouble':
      return getPartitionState() === 'trouble';
    case 'IntrusionAlarm':
      return getPartitionState() === 'trouble'
        ? undefined
        : getPartitionState() === 'alarm';
    case 'PanelTamper':
    case 'ForcedLockInput':
    case 'ZoneAlarm':
      return undefined;
    default:
      return false;
  }
}
