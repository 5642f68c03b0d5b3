import {expect, onTestFinished, vi} from 'vitest';
import {
  NO_RESTRICTION,
  type CardRestriction,
} from '../../src/access/cardRestriction.js';
import {createDeadline} from '../../src/concurrency/deadline.js';
import type {Schedule} from '../../src/schedules/schedule.js';
import type {
  AccessControlAdapter,
  AccessControlListener,
  AccessPointStatus,
  Credential,
} from '../../src/adapters/accessControl.js';
import type {EquipmentEvent} from '../../src/events/equipmentEvent.js';
import {CONTROLLER_ID} from './uhppote/testSiteFile.js';

export const createFutureDeadline = () =>
  createDeadline(new Date(Date.now() + 60_000));

function createCredential(
  cardNumber: string,
  schedules: Schedule[],
  overrides?: Partial<Credential>,
): Credential {
  return {
    cardNumber,
    pin: null,
    validFrom: null,
    expiresOn: null,
    grants: schedules.map(schedule => ({accessPointId: 'front', schedule})),
    ...overrides,
  };
}

/** Starts `adapter` with a listener that records its reports, and waits until CONTROLLER_ID is ready. */
export async function startRecordedAdapter(adapter: AccessControlAdapter) {
  const events: EquipmentEvent[] = [];
  const statusesById = new Map<string, AccessPointStatus>();
  const onlineFlagsById = new Map<string, boolean>();
  const eventIndexesById = new Map<string, number>();
  const restrictionsBySiteId = new Map<string, CardRestriction>();
  const listener = {
    onConnectionChange: vi.fn((controllerId: string, isOnline: boolean) => {
      onlineFlagsById.set(controllerId, isOnline);
    }),
    onStatus: vi.fn((status: AccessPointStatus) => {
      statusesById.set(status.accessPointId, status);
    }),
    onEvents: vi.fn<AccessControlListener['onEvents']>(
      async (newEvents, checkpoint) => {
        events.push(...newEvents);
        if (checkpoint) {
          eventIndexesById.set(checkpoint.controllerId, checkpoint.eventIndex);
        }
      },
    ),
    onCredentialsUncertain: vi.fn(async () => {}),
    getCardRestriction: (siteId: string) =>
      restrictionsBySiteId.get(siteId) ?? NO_RESTRICTION,
    getLastStatus: (accessPointId: string) =>
      statusesById.get(accessPointId) ?? null,
    getLastEventIndex: vi.fn(
      async (controllerId: string) =>
        eventIndexesById.get(controllerId) ?? null,
    ),
  } satisfies AccessControlListener;

  const waitUntilOnline = (isOnline: boolean, controllerId = CONTROLLER_ID) =>
    expect.poll(() => onlineFlagsById.get(controllerId)).toBe(isOnline);

  async function startAdapter() {
    onlineFlagsById.clear();
    await adapter.start(listener);
    await waitUntilOnline(true);
  }

  onTestFinished(() => adapter.stop());
  await startAdapter();
  return {
    adapter,
    listener,
    events,
    statusesById,
    eventIndexesById,
    waitUntilOnline,
    writeCredential: (...args: Parameters<typeof createCredential>) =>
      adapter.writeCredential(CONTROLLER_ID, createCredential(...args)),
    restrictionsBySiteId,
    applyRestriction(fields: Partial<CardRestriction>, siteId = 'office') {
      restrictionsBySiteId.set(siteId, {...NO_RESTRICTION, ...fields});
      return adapter.applyCardRestrictions(CONTROLLER_ID);
    },
    async restart(whileStopped?: () => unknown) {
      await adapter.stop();
      await whileStopped?.();
      await startAdapter();
    },
  };
}
