import {isDeepStrictEqual} from 'node:util';
import type {CardRestriction} from '../../access/cardRestriction.js';
import {createSerialQueue} from '../../concurrency/serialQueue.js';
import {EquipmentError} from '../equipmentError.js';
import {
  createGetTimeProfileRequest,
  createSetTimeProfileRequest,
  MAX_PROFILE_ID,
  MIN_DATE,
  MIN_PROFILE_ID,
  NO_LINKED_PROFILE,
  type TimeProfile,
} from './cardRequests.js';
import {getStartDate, parseProfileClass} from './profileClass.js';
import type {SendRequest} from './request.js';

export const PROFILE_IDS = Array.from(
  {length: MAX_PROFILE_ID - MIN_PROFILE_ID + 1},
  (_value, index) => MIN_PROFILE_ID + index,
);

/** Ids are allocated from the lowest, so this many empty ones in a row mark the end of those in use. */
const MAX_EMPTY_ID_COUNT = 8;

export type ProfileMemory = ReturnType<typeof createProfileMemory>;

/**
 * Reads and writes one controller's time profiles, reading each at most once. Every write
 * takes its start date from the restriction at that moment, so a card that is written during a
 * restriction, or while one is being applied, gets it too.
 */
export function createProfileMemory(
  sendRequest: SendRequest,
  getRestriction: (siteIndex: number) => CardRestriction,
) {
  /** Null for an id at which the controller holds no profile. */
  const profilesById = new Map<number, TimeProfile | null>();
  /** A task handles one profile, so a restriction never waits for a scan of the cards. */
  const {runTask} = createSerialQueue();

  async function readProfile(profileId: number) {
    let profile = profilesById.get(profileId);
    if (profile === undefined) {
      profile = await sendRequest(createGetTimeProfileRequest(profileId));
      profilesById.set(profileId, profile);
    }
    return profile;
  }

  function addRestriction(profile: TimeProfile): TimeProfile {
    const profileClass = parseProfileClass(profile.hours.expiresOn);
    if (!profileClass) {
      return profile;
    }
    const restriction = getRestriction(profileClass.siteIndex);
    const validFrom = getStartDate(profileClass, restriction);
    return {...profile, hours: {...profile.hours, validFrom}};
  }

  /** Transmits nothing when the controller already holds the result. */
  async function writeProfile(profileId: number, contents: TimeProfile) {
    const profile = addRestriction(contents);
    if (isDeepStrictEqual(profilesById.get(profileId), profile)) {
      return;
    }
    profilesById.delete(profileId);
    await sendRequest(createSetTimeProfileRequest(profileId, profile));
    if (!isDeepStrictEqual(await readProfile(profileId), profile)) {
      throw new EquipmentError(
        'unconfirmed',
        `Time profile ${profileId} differs when read back`,
      );
    }
  }

  async function updateStartDate(profileId: number) {
    const profile = await readProfile(profileId);
    if (!profile || !parseProfileClass(profile.hours.expiresOn)) {
      return;
    }
    await writeProfile(profileId, profile);

    // A dangling link grants at all hours, whatever the start date. A copy of `profile` adds no hours.
    const {linkedProfileId} = profile;
    if (
      addRestriction(profile).hours.validFrom !== MIN_DATE &&
      linkedProfileId !== NO_LINKED_PROFILE &&
      !(await readProfile(linkedProfileId))
    ) {
      await writeProfile(linkedProfileId, {
        ...profile,
        linkedProfileId: NO_LINKED_PROFILE,
      });
    }
  }

  return {
    readProfile: (profileId: number) => runTask(() => readProfile(profileId)),
    writeProfile: (profileId: number, contents: TimeProfile) =>
      runTask(() => writeProfile(profileId, contents)),
    /** Call when the controller's profiles may have changed unseen. */
    clearCache: () => profilesById.clear(),

    /** Changes only start dates, in place. A profile that fails does not keep the others from changing. */
    async applyRestrictions(): Promise<void> {
      const errors: unknown[] = [];
      let emptyIdCount = 0;
      for (const profileId of PROFILE_IDS) {
        const profile = await runTask(() => readProfile(profileId));
        emptyIdCount = profile ? 0 : emptyIdCount + 1;
        if (emptyIdCount === MAX_EMPTY_ID_COUNT) {
          break;
        }
        await runTask(() => updateStartDate(profileId)).catch(
          (error: unknown) => errors.push(error),
        );
      }
      if (errors.length > 0) {
        throw errors[0];
      }
    },
  };
}
