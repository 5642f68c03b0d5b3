import {
  hasPermission,
  requirePermission,
  type Actor,
} from '../authorization/actor.js';
import {createSinglePage, type Page} from '../common/pagination.js';
import {resolveSchedules} from '../schedules/catalog.js';
import {
  findDepartments,
  findLevelGrants,
  findUnknownCards,
  findUnsyncedAccessPointNames,
} from './profileRepository.js';
import type {
  CardAccess,
  UnknownCard,
  UnknownCardQuery,
} from './profileSchemas.js';
import {getCard, listCards, type CardReadContext} from './readService.js';
import type {Card, CardListQuery, CardPage} from './schemas.js';

const MAX_DEPARTMENT_COUNT = 1000;
const MAX_UNKNOWN_CARD_COUNT = 10;
const LOOKUP_PARAMETERS = ['search', 'cursor', 'limit'];

/** cards.lookup alone allows a search, and no browsing or filtering. */
export async function listVisibleCards(
  actor: Actor,
  context: CardReadContext,
  query: CardListQuery,
): Promise<CardPage> {
  const hasFilter = Object.keys(query).some(
    name => !LOOKUP_PARAMETERS.includes(name),
  );
  if (!query.search || hasFilter) {
    requirePermission(actor, 'cards.view');
  }
  const page = await listCards(context, query);
  return {...page, items: page.items.map(card => redactCard(actor, card))};
}

export async function getVisibleCard(
  actor: Actor,
  context: CardReadContext,
  cardId: string,
): Promise<Card> {
  return redactCard(actor, await getCard(context, cardId));
}

/** Personnel remarks and the e-mail address need cards.view. */
function redactCard(actor: Actor, card: Card): Card {
  return hasPermission(actor, 'cards.view')
    ? card
    : {
        ...card,
        email: undefined,
        notes: undefined,
        suspensionReason: undefined,
      };
}

export async function getCardAccess(
  actor: Actor,
  context: CardReadContext,
  cardId: string,
): Promise<CardAccess> {
  const card = await getCard(context, cardId);
  const [levels, unsyncedAccessPointNames] = await Promise.all([
    findLevelGrants(context.database, actor, card.accessLevelIds),
    findUnsyncedAccessPointNames(context.database, actor, card),
  ]);
  return {
    levels: levels.map(level => ({
      ...level,
      grants: resolveSchedules(context.installation, level.grants).map(
        ({schedule, doorNames, floorNames}) => ({
          schedule,
          doorNames,
          floorNames,
        }),
      ),
    })),
    unsyncedAccessPointNames,
  };
}

export async function listDepartments({
  database,
}: CardReadContext): Promise<Page<string>> {
  return createSinglePage(
    await findDepartments(database, MAX_DEPARTMENT_COUNT),
  );
}

/** Serves enrollment, so it needs no events.view. */
export async function listUnknownCards(
  actor: Actor,
  {database}: CardReadContext,
  query: UnknownCardQuery,
): Promise<Page<UnknownCard>> {
  return createSinglePage(
    await findUnknownCards(database, actor, query, MAX_UNKNOWN_CARD_COUNT),
  );
}
