import {isDeepStrictEqual} from 'node:util';
import type {AccessGrant} from '../../access/decideAccess.js';
import {EquipmentError} from '../equipmentError.js';
import {
  collectUsedProfileIds,
  PROFILE_IDS,
  type CardInventory,
} from './cardInventory.js';
import {
  createGetTimeProfileRequest,
  createSetTimeProfileRequest,
  NO_ACCESS,
  NO_LINKED_PROFILE,
  UNRESTRICTED_ACCESS,
  type TimeProfile,
} from './cardRequests.js';
import type {SendRequest} from './request.js';
import {RELAY_NUMBERS, type Wiring} from './settings.js';
import {convertToWeeklyHours} from './weeklyHours.js';

/**
 * Stores the time profiles that `grants` need, and returns a card's permission for each relay.
 *
 * A controller grants access at all hours when a profile or a link is missing. So
 * a chain is written from its last profile, each profile is read back, and none
 * that a card reaches is ever changed.
 */
export async function writeTimeProfiles(
  sendRequest: SendRequest,
  inventory: CardInventory,
  wirings: Wiring[],
  grants: AccessGrant[],
): Promise<number[]> {
  const reservedIds = new Set<number>();

  async function writeProfile(profile: TimeProfile): Promise<number> {
    const usedIds = collectUsedProfileIds(inventory);
    const profileId = PROFILE_IDS.find(
      id => !usedIds.has(id) && !reservedIds.has(id),
    );
    if (profileId === undefined) {
      throw new EquipmentError(
        'scheduleMemoryFull',
        `All ${PROFILE_IDS.length} time profiles are in use`,
      );
    }
    await sendRequest(createSetTimeProfileRequest(profileId, profile));
    const storedProfile = await sendRequest(
      createGetTimeProfileRequest(profileId),
    );
    if (!isDeepStrictEqual(storedProfile, profile)) {
      throw new EquipmentError(
        'unconfirmed',
        `Time profile ${profileId} differs when read back`,
      );
    }
    inventory.profilesById.set(profileId, profile);
    return profileId;
  }

  async function writeChain(accessPointId?: string): Promise<number> {
    const chain = convertToWeeklyHours(
      grants
        .filter(grant => grant.accessPointId === accessPointId)
        .map(grant => grant.schedule),
    );
    if (chain === 'unrestricted') {
      return UNRESTRICTED_ACCESS;
    }
    let profileId: number | undefined;
    for (const hours of chain.toReversed()) {
      const profile = {hours, linkedProfileId: profileId ?? NO_LINKED_PROFILE};
      profileId =
        findProfileId(inventory, profile) ?? (await writeProfile(profile));
      reservedIds.add(profileId);
    }
    return profileId ?? NO_ACCESS;
  }

  const permissions: number[] = [];
  for (const relayNumber of RELAY_NUMBERS) {
    const wiring = wirings.find(item => item.relayNumber === relayNumber);
    permissions.push(await writeChain(wiring?.accessPointId));
  }
  return permissions;
}

function findProfileId(inventory: CardInventory, profile: TimeProfile) {
  return [...inventory.profilesById].find(([, storedProfile]) =>
    isDeepStrictEqual(storedProfile, profile),
  )?.[0];
}
