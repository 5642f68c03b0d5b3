import {expect} from 'vitest';
import {setClock} from '../support/clock.js';
import {startRecordedAdapter} from '../support/recordedAdapter.js';
import {
  createSimulatedEquipment,
  createUhppoteEquipment,
} from './contractEquipment.js';

export const EQUIPMENT_CASES = [
  ['site simulator', createSimulatedEquipment],
  ['UHPPOTE adapter', createUhppoteEquipment],
] as const;

export async function startContractFixture(
  createEquipment: (typeof EQUIPMENT_CASES)[number][1],
) {
  // A Monday. Every time in the contract tests is in winter, when Paris is at +01:00.
  setClock('2026-01-05T12:00:00+01:00');
  const equipment = await createEquipment();
  const recording = await startRecordedAdapter(equipment.adapter);

  /** Resolves with "granted" or the denial reason. */
  async function getSwipeOutcome(cardNumber: string, time?: string) {
    if (time) {
      setClock(`${time}:30+01:00`);
    }
    const eventIndex = recording.events.length;
    await equipment.swipeCard(cardNumber);
    await expect.poll(() => recording.events[eventIndex]).toBeDefined();
    const event = recording.events[eventIndex];
    return event?.type === 'AccessGranted' ? 'granted' : event?.denialReason;
  }

  return {...recording, equipment, getSwipeOutcome};
}
