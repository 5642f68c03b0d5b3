import {isDeepStrictEqual} from 'node:util';
import type {AccessGrant} from '../../access/decideAccess.js';
import {EquipmentError} from '../equipmentError.js';
import {
  MIN_DATE,
  NO_ACCESS,
  NO_LINKED_PROFILE,
  type TimeProfile,
  type WeeklyHours,
} from './cardRequests.js';
import {readAllCards} from './cardScan.js';
import {createProfileChain} from './profileChain.js';
import {PROFILE_IDS, type ProfileMemory} from './profileMemory.js';
import type {SendRequest} from './request.js';
import {listSiteIds, RELAY_NUMBERS, type Wiring} from './settings.js';

/** The start date is not compared, because a restriction changes it. */
function hasSameContents(stored: TimeProfile, unrestricted: TimeProfile) {
  return isDeepStrictEqual(
    {...stored, hours: {...stored.hours, validFrom: MIN_DATE}},
    unrestricted,
  );
}

/**
 * Allocates one controller's time profiles. Calls must not overlap.
 *
 * A controller grants access at all hours when a profile or a link is missing. So
 * a chain is written from its last profile, each profile is read back, and one
 * that a card reaches changes only in its start date.
 */
export function createProfileTable(
  sendRequest: SendRequest,
  memory: ProfileMemory,
  wirings: Wiring[],
) {
  const siteIds = listSiteIds(wirings);
  const permissionsByChainKey = new Map<string, number>();
  /** Profiles that no card reached in the last scan, and that no chain has used since. */
  let unusedIds = new Set<number>();
  let canScanFreeProfiles = true;

  async function writeProfile(profileId: number, profile: TimeProfile) {
    await memory.writeProfile(profileId, profile);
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
      const profile = PROFILE_IDS.includes(profileId)
        ? await memory.readProfile(profileId)
        : null;
      usedIds.add(profile?.linkedProfileId ?? NO_LINKED_PROFILE);
    }
    unusedIds = new Set(PROFILE_IDS.filter(id => !usedIds.has(id)));
    permissionsByChainKey.clear();
    canScanFreeProfiles = false;
  }

  /** `reservedIds` belong to the card being written, which no scan finds yet. */
  async function storeProfile(profile: TimeProfile, reservedIds: number[]) {
    for (const profileId of PROFILE_IDS) {
      const storedProfile = await memory.readProfile(profileId);
      if (!storedProfile || hasSameContents(storedProfile, profile)) {
        return writeProfile(profileId, profile);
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

  async function storeChain(chain: WeeklyHours[], reservedIds: number[]) {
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
        const relayGrants = grants.filter(
          grant => grant.accessPointId === wiring?.accessPointId,
        );
        const chainKey = JSON.stringify(relayGrants);
        const siteIndex = wiring ? siteIds.indexOf(wiring.siteId) : 0;
        const permission =
          permissionsByChainKey.get(chainKey) ??
          (await storeChain(
            createProfileChain(relayGrants, siteIndex),
            permissions,
          ));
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
