import {createEquipmentSimulator} from '../../dev/simulator/equipmentSimulator.js';
import type {AccessControlAdapter} from '../../src/adapters/accessControl.js';
import {createInstallation} from '../../src/siteFile/conversion.js';
import {siteFileSchema} from '../../src/siteFile/schema.js';
import {createTestAdapter} from '../support/uhppote/adapterFixture.js';
import {startFakeController} from '../support/uhppote/fakeController.js';
import {
  CONTROLLER_ID,
  createSiteFileInput,
} from '../support/uhppote/testSiteFile.js';

/** An adapter, and what a person can do to the door "front" behind it. */
type Equipment = {
  adapter: AccessControlAdapter;
  swipeCard: (cardNumber: string) => unknown;
  setForcedOpen: (isOpen: boolean) => unknown;
  setOnline: (isOnline: boolean) => unknown;
  refuseRelocks: () => void;
  isRelayActive: () => boolean;
};

export async function createSimulatedEquipment(): Promise<Equipment> {
  const connection = {serialNumber: 1, address: '127.0.0.1', port: 1};
  const simulator = createEquipmentSimulator(
    createInstallation(siteFileSchema.parse(createSiteFileInput(connection))),
  );
  return {
    adapter: simulator.adapters.accessControl,
    swipeCard: cardNumber => simulator.swipeCard('front', cardNumber),
    setForcedOpen: isOpen =>
      simulator.setDoorState('front', isOpen ? 'forced' : 'normal'),
    setOnline: isOnline =>
      simulator.setControllerOnline(CONTROLLER_ID, isOnline),
    refuseRelocks: () => simulator.setRelockAvailable(false),
    isRelayActive: () => simulator.getAccessPointStatus('front').isRelayActive,
  };
}

export async function createUhppoteEquipment(): Promise<Equipment> {
  const controller = await startFakeController();
  return {
    adapter: createTestAdapter(createSiteFileInput(controller.connection)),
    swipeCard: cardNumber => controller.swipeCard(1, Number(cardNumber)),
    setForcedOpen: isOpen => controller.setContactOpen(1, isOpen),
    setOnline: controller.setOnline,
    refuseRelocks: () =>
      controller.setInterceptor(({functionName, packet, sendReply}) => {
        if (functionName === 'setFirstCardWindow') {
          sendReply(Buffer.from(packet).fill(0, 8));
        }
        return functionName === 'setFirstCardWindow';
      }),
    isRelayActive: () => controller.isRelayActive(1),
  };
}
