import {isDeepStrictEqual} from 'node:util';
import type {AccessGrant} from '../../access/decideAccess.js';
import type {Schedule} from '../../schedules/schedule.js';
import {EquipmentError} from '../equipmentError.js';
import {
  createGetTimeProfileRequest,
  createSetTimeProfileRequest,
  MAX_PROFILE_ID,
  MIN_PROFILE_ID,
  NO_ACCESS,
  NO_LINKED_PROFILE,
  UNRESTRICTED_ACCESS,
  type TimeProfile,
} from './cardRequests.js';
import {readAllCards} from './cardScan.js';
import type {SendRequest} from './request.js';
import {RELAY_NUMBERS, type Wiring} from './settings.js';
import {convertToWeeklyHours} from './weeklyHours.js';

const PROFILE_IDS = Array.from(
  {length: MAX_PROFILE_ID - MIN_PROFILE_ID + 1},
  (_value, index) => MIN_PROFILE_ID + index,
);

export type ProfileTable = ReturnType<typeof createProfileTable>;

/**
 * Allocates one controller's time profiles, reading each at most once. Calls must not overlap.
 *
 * A controller grants access at all hours when a profile or a link is missing. So
 * a chain is written from its last profile, each profile is read back, and none
 * that a card reaches is ever changed.
 */
export function createProfileTable(
  sendRequest: SendRequest,
  wirings: Wiring[],
) {
  /** Null for an id at which the controller holds no profile. */
  const profilesById = new Map<number, TimeProfile | null>();
  const permissionsByChainKey = new Map<string, number>();
  /** Profiles that no card reached in the last scan, and that no chain has used since. */
  let unusedIds = new Set<number>();
  let canScanFreeProfiles = true;

  async function readProfile(profileId: number) {
    if (!profilesById.has(profileId)) {
      profilesById.set(
        profileId,
        await sendRequest(createGetTimeProfileRequest(profileId)),
      );
    }
    return profilesById.get(profileId);
  }

  async function writeProfile(profileId: number, profile: TimeProfile) {
    profilesById.delete(profileId);
    await sendRequest(createSetTimeProfileRequest(profileId, profile));
    if (!isDeepStrictEqual(await readProfile(profileId), profile)) {
      throw new EquipmentError(
        'unconfirmed',
        `Time profile ${profileId} differs when read back`,
      );
    }
    return profileId;
  }

  /** Takes one request per card, so it runs only when every id holds a profile. */
  async function scanForUnusedIds(reservedIds: number[]) {
    const usedIds = new Set(reservedIds);
    for await (const {permissions} of readAllCards(sendRequest)) {
      permissions.forEach(permission => usedIds.add(permission));
    }
    // A Set's iterator also visits the links that the loop adds.
    for (const profileId of usedIds) {
      usedIds.add(
        profilesById.get(profileId)?.linkedProfileId ?? NO_LINKED_PROFILE,
      );
    }
    unusedIds = new Set(PROFILE_IDS.filter(id => !usedIds.has(id)));
    permissionsByChainKey.clear();
    canScanFreeProfiles = false;
  }

  /** `reservedIds` belong to the card being written, which no scan finds yet. */
  async function storeProfile(profile: TimeProfile, reservedIds: number[]) {
    for (const profileId of PROFILE_IDS) {
      const storedProfile = await readProfile(profileId);
      if (!storedProfile) {
        return writeProfile(profileId, profile);
      }
      if (isDeepStrictEqual(storedProfile, profile)) {
        return profileId;
      }
    }
    if (unusedIds.size === 0 && canScanFreeProfiles) {
      await scanForUnusedIds(reservedIds);
    }
    const [unusedId] = unusedIds;
    if (unusedId === undefined) {
      throw new EquipmentError(
        'scheduleMemoryFull',
        `All ${PROFILE_IDS.length} time profiles are in use`,
      );
    }
    return writeProfile(unusedId, profile);
  }

  async function storeChain(schedules: Schedule[], reservedIds: number[]) {
    const chain = convertToWeeklyHours(schedules);
    if (chain === 'unrestricted') {
      return UNRESTRICTED_ACCESS;
    }
    let profileId: number | undefined;
    for (const hours of chain.toReversed()) {
      profileId = await storeProfile(
        {hours, linkedProfileId: profileId ?? NO_LINKED_PROFILE},
        profileId === undefined ? reservedIds : [...reservedIds, profileId],
      );
      unusedIds.delete(profileId);
    }
    return profileId ?? NO_ACCESS;
  }

  return {
    /** Stores the profiles that `grants` need, and returns a card's permission for each relay. */
    async storePermissions(grants: AccessGrant[]): Promise<number[]> {
      const permissions: number[] = [];
      for (const relayNumber of RELAY_NUMBERS) {
        const wiring = wirings.find(item => item.relayNumber === relayNumber);
        const schedules = grants
          .filter(grant => grant.accessPointId === wiring?.accessPointId)
          .map(grant => grant.schedule);
        const chainKey = JSON.stringify(schedules);
        const permission =
          permissionsByChainKey.get(chainKey) ??
          (await storeChain(schedules, permissions));
        permissionsByChainKey.set(chainKey, permission);
        permissions.push(permission);
      }
      return permissions;
    },

    /** Call after a card was replaced or deleted: its profiles may be unused now. */
    notifyOfRelease() {
      canScanFreeProfiles = true;
    },
  };
}
