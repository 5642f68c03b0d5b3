import type {Adapters} from '../../src/adapters/types.js';
import {createNotFoundProblem} from '../../src/common/problem.js';
import type {Installation} from '../../src/installation/definition.js';
import {API_VERSION} from '../../src/system/version.js';
import {createDevRecorder} from '../recorder/devRecorder.js';
import {createConfirmationGate} from './confirmationGate.js';
import {createSimulatedAccessControl} from './simulatedAccessControl.js';
import {createSimulatedIntrusion} from './simulatedIntrusion.js';

export type EquipmentSimulator = ReturnType<typeof createEquipmentSimulator>;

/** Simulates the site's equipment in memory. Its state outlives a stop and start of the adapters. */
export function createEquipmentSimulator(installation: Installation) {
  const gate = createConfirmationGate();
  const {adapter: accessControl, ...accessControlMethods} =
    createSimulatedAccessControl(installation, gate);
  const {adapter: intrusion, ...intrusionMethods} = createSimulatedIntrusion(
    installation,
    gate,
  );
  let isRecorderOnline = true;
  const offlineCameraIds = new Set<string>();
  const video = createDevRecorder(
    () => isRecorderOnline,
    cameraId => !offlineCameraIds.has(cameraId),
  );
  const adapters = {accessControl, intrusion, video} satisfies Adapters;
  let apiVersion: string = API_VERSION;

  return {
    adapters,
    ...accessControlMethods,
    ...intrusionMethods,
    /** A cab's reader is wired to every floor, so each floor logs the swipe. */
    swipeCardInCab(cabId: string, cardNumber: string) {
      const cab = installation.elevatorCabs.find(({id}) => id === cabId);
      if (!cab) {
        throw createNotFoundProblem('elevator cab', cabId);
      }
      return Promise.all(
        cab.floors.map(({id}) =>
          accessControlMethods.swipeCard(id, cardNumber),
        ),
      );
    },
    /** While disabled, requests stay pending. Enabling applies and confirms them late. */
    setConfirmationEnabled: gate.setEnabled,
    countPendingRequests: gate.countPendingRequests,
    dropPendingRequests: gate.dropPendingRequests,
    setRecorderOnline(isOnline: boolean) {
      isRecorderOnline = isOnline;
    },
    setCameraOnline(cameraId: string, isOnline: boolean) {
      if (!installation.cameras.some(({id}) => id === cameraId)) {
        throw createNotFoundProblem('camera', cameraId);
      }
      offlineCameraIds[isOnline ? 'delete' : 'add'](cameraId);
    },
    getApiVersion: () => apiVersion,
    setApiVersion(version: string) {
      apiVersion = version;
    },
  };
}
