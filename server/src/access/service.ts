import {hasPermission, requirePermission, type Actor} from '../auth/actor.js';
import {findNumberOwners} from '../cards/readRepository.js';
import {getCard} from '../cards/readService.js';
import type {BaseContext} from '../context.js';
import {createNotFoundProblem} from '../http/problem.js';
import {listAccessPoints} from '../site/definition.js';
import {decideAccess} from './decideAccess.js';
import {
  findAccessPointGrants,
  hasDeniedEvent,
  type LevelGrant,
} from './repository.js';
import {convertToSiteTime, isScheduleActive} from './schedule.js';
import {
  MAX_OTHER_GRANT_COUNT,
  type AccessCheck,
  type AccessCheckQuery,
} from './schemas.js';

/** Decides a swipe at `query.time` from the card and its levels as they are now. */
export async function checkAccess(
  actor: Actor,
  context: BaseContext,
  cardId: string,
  query: AccessCheckQuery,
): Promise<AccessCheck> {
  const {database, site} = context;
  // An operator who only watches events may ask why a card was denied, not browse all cards.
  if (
    !hasPermission(actor, 'cards.view') &&
    !(await hasDeniedEvent(database, cardId))
  ) {
    requirePermission(actor, 'cards.view');
  }
  const door = listAccessPoints(site).find(({id}) => id === query.doorId);
  if (!door) {
    throw createNotFoundProblem('door or floor', query.doorId);
  }

  const [card, doorGrants] = await Promise.all([
    getCard(context, cardId),
    findAccessPointGrants(database, door.id),
  ]);
  const grants = doorGrants.filter(({accessLevelId}) =>
    card.accessLevelIds.includes(accessLevelId),
  );
  const time = query.time ? new Date(query.time) : new Date();
  const siteTime = convertToSiteTime(time, site.timeZone);
  const cardNumber = query.cardNumber ?? card.number;
  const owner =
    cardNumber === card.number
      ? {cardId: card.id, isReplaced: false}
      : (await findNumberOwners(database, [cardNumber])).get(cardNumber);
  const decision =
    owner?.cardId === card.id
      ? decideAccess(
          {...card, state: owner.isReplaced ? 'lost' : card.state},
          grants,
          door.id,
          siteTime,
        )
      : ({isGranted: false, denialReason: 'unknownCard'} as const);
  const denialReason = decision.isGranted ? undefined : decision.denialReason;
  const isLevelMissing =
    denialReason === 'noAccessLevel' || denialReason === 'outsideSchedule';
  const otherGrants =
    isLevelMissing && hasPermission(actor, 'levels.view')
      ? doorGrants
          .filter(({schedule}) => isScheduleActive(schedule, siteTime))
          .sort(
            (first, second) =>
              first.levelAccessPointCount - second.levelAccessPointCount,
          )
          .slice(0, MAX_OTHER_GRANT_COUNT)
      : [];
  const createGrantResult = ({
    accessLevelId,
    accessLevelName,
    schedule,
  }: LevelGrant) => ({
    accessLevelId,
    accessLevelName,
    schedule,
    isActive: isScheduleActive(schedule, siteTime),
  });

  return {
    isGranted: decision.isGranted,
    denialReason,
    time: time.toISOString(),
    doorName: door.name,
    cardholderName: `${card.firstName} ${card.lastName}`,
    cardNumber,
    validFrom: card.validFrom,
    expiresOn: card.expiresOn,
    isSynced: card.syncStatus === 'synced',
    grants: grants.map(createGrantResult),
    otherGrants: otherGrants.map(createGrantResult),
  };
}
