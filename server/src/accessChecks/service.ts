import {
  decideAccess,
  decideGrants,
  type DenialReason,
  type SiteState,
} from '../access/decideAccess.js';
import {
  hasPermission,
  requirePermission,
  type Actor,
} from '../authorization/actor.js';
import {hasSiteAccess} from '../authorization/siteAccess.js';
import type {Calendar} from '../calendar/calendar.js';
import {findNumberOwners} from '../cards/readRepository.js';
import {getCard, type CardReadContext} from '../cards/readService.js';
import {convertToLocalTime} from '../common/localTime.js';
import {createNotFoundProblem} from '../common/problem.js';
import type {EquipmentSupervisor} from '../equipment/supervisor.js';
import {resolveSchedules} from '../schedules/catalog.js';
import {findAccessPointGrants, hasDeniedEvent} from './repository.js';
import {
  MAX_OTHER_GRANT_COUNT,
  type AccessCheck,
  type AccessCheckQuery,
} from './schemas.js';
import {findUnlockCause} from './unlockCause.js';

type AccessCheckContext = CardReadContext & {
  calendar: Pick<Calendar, 'listClosures'>;
  equipment: Pick<EquipmentSupervisor, 'findAccessPoint'>;
};

/** The reasons that another level can overcome. */
const LEVEL_DENIAL_REASONS: DenialReason[] = [
  'noAccessLevel',
  'outsideSchedule',
  'closedDay',
  'lockdown',
];

/** Decides a swipe at `query.time` from the card and its levels as they are now. */
export async function checkAccess(
  actor: Actor,
  context: AccessCheckContext,
  cardId: string,
  query: AccessCheckQuery,
): Promise<AccessCheck> {
  const {database, installation} = context;
  // An operator who only watches events may ask why a card was denied, not browse all cards.
  if (
    !hasPermission(actor, 'cards.view') &&
    !(await hasDeniedEvent(database, cardId, actor))
  ) {
    requirePermission(actor, 'cards.view');
  }
  const accessPointView = context.equipment.findAccessPoint(query.doorId);
  if (
    !accessPointView ||
    !hasSiteAccess(actor, accessPointView.definition.siteId)
  ) {
    throw createNotFoundProblem('door or floor', query.doorId);
  }
  const accessPoint = accessPointView.definition;

  const [card, grantRows] = await Promise.all([
    getCard(context, cardId),
    findAccessPointGrants(database, accessPoint.id),
  ]);
  const accessPointGrants = resolveSchedules(installation, grantRows);
  const grants = accessPointGrants.filter(({accessLevelId}) =>
    card.accessLevelIds.includes(accessLevelId),
  );
  const now = new Date();
  const time = query.time ? new Date(query.time) : now;
  const localTime = convertToLocalTime(time, installation.timeZone);
  const {lockdown} = accessPointView;
  const siteState: SiteState = {
    siteId: accessPoint.siteId,
    closures: context.calendar.listClosures(),
    isRespondersOnly:
      lockdown?.cardPolicy === 'respondersOnly' &&
      time >= new Date(lockdown.startedAt),
  };
  const isOnLoan = card.loan !== undefined && time < new Date(card.loan.endsAt);
  const cardNumber =
    query.cardNumber ??
    (isOnLoan ? card.loan?.number : undefined) ??
    card.number;
  const owner =
    cardNumber === card.number
      ? {cardId: card.id, isReplaced: false, isSpare: false}
      : (await findNumberOwners(database, [cardNumber])).get(cardNumber);
  const decision =
    owner?.cardId === card.id
      ? decideAccess(
          {
            ...card,
            state: owner.isReplaced ? 'lost' : card.state,
            isPaused: !owner.isSpare && isOnLoan,
          },
          grants,
          accessPoint,
          localTime,
          siteState,
        )
      : ({isGranted: false, denialReason: 'unknownCard'} as const);
  const denialReason = decision.isGranted ? undefined : decision.denialReason;
  const isLevelMissing =
    denialReason && LEVEL_DENIAL_REASONS.includes(denialReason);
  const otherGrants =
    isLevelMissing && hasPermission(actor, 'levels.view')
      ? accessPointGrants
          .filter(({levelSiteIds}) => hasSiteAccess(actor, levelSiteIds))
          .filter(
            grant => decideGrants([grant], localTime, siteState).isGranted,
          )
          .sort(
            (first, second) =>
              first.levelAccessPointCount - second.levelAccessPointCount,
          )
          .slice(0, MAX_OTHER_GRANT_COUNT)
      : [];
  function createGrantResult(grant: (typeof accessPointGrants)[number]) {
    const grantDecision = decideGrants([grant], localTime, siteState);
    return {
      accessLevelId: grant.accessLevelId,
      accessLevelName: grant.accessLevelName,
      schedule: grant.schedule,
      isActive: grantDecision.isGranted,
      denialReason: grantDecision.isGranted
        ? undefined
        : grantDecision.denialReason,
    };
  }

  return {
    isGranted: decision.isGranted,
    denialReason,
    closureName: 'closureName' in decision ? decision.closureName : undefined,
    unlockCause: findUnlockCause(accessPointView, {time, now}),
    time: time.toISOString(),
    doorName: accessPoint.name,
    cardholderName: `${card.firstName} ${card.lastName}`,
    cardNumber,
    validFrom: card.validFrom,
    expiresOn: card.expiresOn,
    isSynced: card.syncStatus === 'synced',
    grants: grants.map(createGrantResult),
    otherGrants: otherGrants.map(createGrantResult),
  };
}
