import {createHash} from 'node:crypto';
import {
  createGetCardByIndexRequest,
  createGetTimeProfileRequest,
  DELETED_CARD,
  END_OF_CARD_LIST,
  MAX_PROFILE_ID,
  MIN_PROFILE_ID,
  NO_ACCESS,
  UNRESTRICTED_ACCESS,
  type CardRecord,
  type TimeProfile,
} from './cardRequests.js';
import type {SendRequest} from './request.js';
import type {Wiring} from './settings.js';

export const PROFILE_IDS = Array.from(
  {length: MAX_PROFILE_ID - MIN_PROFILE_ID + 1},
  (_value, index) => MIN_PROFILE_ID + index,
);

/** What one controller holds. */
export type CardInventory = {
  cardsByNumber: Map<number, CardRecord>;
  /** At least every profile that a card refers to. */
  profilesById: Map<number, TimeProfile>;
};

export async function readCardInventory(
  sendRequest: SendRequest,
): Promise<CardInventory> {
  const cardsByNumber = new Map<number, CardRecord>();
  for (let index = 1; ; index++) {
    const card = await sendRequest(createGetCardByIndexRequest(index));
    if (card.cardNumber === END_OF_CARD_LIST) {
      break;
    }
    if (card.cardNumber !== DELETED_CARD) {
      cardsByNumber.set(card.cardNumber, card);
    }
  }

  const profilesById = new Map<number, TimeProfile>();
  // A Set's iterator also visits the links that the loop adds.
  const profileIds = collectPermissions(cardsByNumber);
  for (const profileId of profileIds) {
    const profile =
      isProfileId(profileId) &&
      (await sendRequest(createGetTimeProfileRequest(profileId)));
    if (profile) {
      profilesById.set(profileId, profile);
      profileIds.add(profile.linkedProfileId);
    }
  }
  return {cardsByNumber, profilesById};
}

/** Returns the ids that a card reaches, directly or through links. */
export function collectUsedProfileIds(inventory: CardInventory): Set<number> {
  const permissions = [...collectPermissions(inventory.cardsByNumber)];
  return new Set(
    permissions.flatMap(permission => listChainIds(inventory, permission)),
  );
}

/**
 * Digests the access that `card` gives: which access points, on which dates and hours.
 * A changed wiring or a missing profile therefore changes it. The PIN's value is
 * left out, because six digits could be recovered from a digest.
 */
export function computeCardDigest(
  card: CardRecord,
  inventory: CardInventory,
  wirings: Wiring[],
): string {
  const grants = card.permissions.map((permission, relayIndex) => {
    if (permission === NO_ACCESS) {
      return null;
    }
    const wiring = wirings.find(
      ({relayNumber}) => relayNumber === relayIndex + 1,
    );
    const hours = listChainIds(inventory, permission).map(
      profileId => inventory.profilesById.get(profileId)?.hours ?? 'missing',
    );
    return [wiring?.accessPointId, permission === UNRESTRICTED_ACCESS, hours];
  });
  return createHash('sha256')
    .update(
      JSON.stringify([card.validFrom, card.expiresOn, card.pin !== 0, grants]),
    )
    .digest('base64');
}

function listChainIds(inventory: CardInventory, permission: number): number[] {
  const chainIds: number[] = [];
  let profileId: number | undefined = permission;
  while (isProfileId(profileId) && !chainIds.includes(profileId)) {
    chainIds.push(profileId);
    profileId = inventory.profilesById.get(profileId)?.linkedProfileId;
  }
  return chainIds;
}

function collectPermissions(cardsByNumber: Map<number, CardRecord>) {
  return new Set([...cardsByNumber.values()].flatMap(card => card.permissions));
}

function isProfileId(value: number | undefined): value is number {
  return (
    value !== undefined && value >= MIN_PROFILE_ID && value <= MAX_PROFILE_ID
  );
}
