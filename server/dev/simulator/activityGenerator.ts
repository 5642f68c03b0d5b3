import {randomInt} from 'node:crypto';
import {decideAccess} from '../../src/access/decideAccess.js';
import {convertToLocalTime} from '../../src/common/localTime.js';
import type {
  DoorDefinition,
  Installation,
} from '../../src/installation/definition.js';
import type {EquipmentSimulator} from './equipmentSimulator.js';

const MIN_INTERVAL_MS = 4000;
const MAX_INTERVAL_MS = 12_000;
const HELD_OPEN_DURATION_MS = 45_000;
/** This door stays idle, so that it shows the effect of commands only. */
const IDLE_DOOR_ID = 'd12';

export type ActivityGenerator = ReturnType<typeof createActivityGenerator>;

/** Produces a few swipes and exits a minute, and a door held open every few minutes. It starts disabled. */
export function createActivityGenerator(
  installation: Installation,
  simulator: EquipmentSimulator,
) {
  const doors = installation.doors.filter(({id}) => id !== IDLE_DOOR_ID);
  let timer: NodeJS.Timeout | undefined;

  async function swipeRandomCard(door: DoorDefinition, isGranted: boolean) {
    const localTime = convertToLocalTime(new Date(), installation.timeZone);
    const credential = pickRandomItem(
      simulator
        .listCredentials(door.controllerId)
        .filter(
          candidate =>
            decideAccess(
              {...candidate, state: 'active', hasPin: candidate.pin !== null},
              candidate.grants,
              door,
              localTime,
            ).isGranted === isGranted,
        ),
    );
    if (credential) {
      await simulator.swipeCard(door.id, credential.cardNumber);
    }
  }

  async function holdDoorOpen({id, controllerId}: DoorDefinition) {
    await simulator.setDoorState(id, 'heldOpen');
    setTimeout(() => {
      if (
        simulator.isControllerOnline(controllerId) &&
        simulator.getAccessPointStatus(id).alarm === 'heldOpen'
      ) {
        simulator.setDoorState(id, 'normal').catch(console.error);
      }
    }, HELD_OPEN_DURATION_MS).unref();
  }

  function isDoorSecure({id, controllerId}: DoorDefinition) {
    const {alarm, mode} = simulator.getAccessPointStatus(id);
    return (
      simulator.isControllerOnline(controllerId) &&
      !alarm &&
      mode === 'controlled'
    );
  }

  async function generateActivity() {
    const door = pickRandomItem(doors.filter(isDoorSecure));
    if (!door) {
      return;
    }
    const percentile = randomInt(100);
    if (percentile < 75) {
      await swipeRandomCard(door, true);
    } else if (percentile < 90) {
      await simulator.reportEvent({
        type: 'ExitRequested',
        time: new Date(),
        sourceId: door.id,
      });
    } else if (percentile < 98) {
      await swipeRandomCard(door, false);
    } else {
      await holdDoorOpen(door);
    }
  }

  function scheduleActivity() {
    timer = setTimeout(
      () => {
        scheduleActivity();
        generateActivity().catch(console.error);
      },
      randomInt(MIN_INTERVAL_MS, MAX_INTERVAL_MS),
    );
  }

  return {
    setEnabled(isEnabled: boolean) {
      clearTimeout(timer);
      if (isEnabled) {
        scheduleActivity();
      }
    },
  };
}

function pickRandomItem<Item>(items: Item[]): Item | undefined {
  return items.length > 0 ? items[randomInt(items.length)] : undefined;
}
