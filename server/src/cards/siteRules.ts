import {findLevelSites, type LevelSites} from '../accessLevels/repository.js';
import {
  hasSiteAccess,
  requireSiteAccess,
  type SiteScope,
} from '../authorization/siteAccess.js';
import type {Queryable} from '../db/pool.js';
import {getRequiredCardSites} from '../sharedRules/cardSiteRules.js';
import type {CardFields} from './cardFields.js';

/** `before` is null for a new card, and `after` for a deletion. A `pin` other than undefined changes the PIN. */
export type CardTransition = {
  before: CardFields | null;
  after: CardFields | null;
  pin?: string | null;
};

/** Refuses all of `changes` unless `scope` has the sites of each. Every write of cards calls this or `requireCardSites`. */
export async function requireCardChangeSites(
  scope: SiteScope,
  transaction: Queryable,
  changes: CardTransition[],
): Promise<void> {
  if (scope.siteIds === null) {
    return;
  }
  const levelSites = await findLevelSites(transaction);
  for (const change of changes) {
    for (const {siteIds, quantifier} of listRequiredSites(levelSites, change)) {
      requireSiteAccess(scope, siteIds, quantifier);
    }
  }
}

/** Returns the rule of `requireCardChangeSites` as a predicate, for a preview. */
export async function createCardChangeCheck(
  scope: SiteScope,
  database: Queryable,
): Promise<(change: CardTransition) => boolean> {
  const levelSites = await findLevelSites(database);
  return change =>
    listRequiredSites(levelSites, change).every(({siteIds, quantifier}) =>
      hasSiteAccess(scope, siteIds, quantifier),
    );
}

function listRequiredSites(
  levelSites: LevelSites,
  {before, after, pin}: CardTransition,
): {siteIds: string[]; quantifier: 'every' | 'some'}[] {
  const oldLevelIds = before?.accessLevelIds ?? [];
  const newLevelIds = after?.accessLevelIds ?? [];
  const changedLevelIds = [...oldLevelIds, ...newLevelIds].filter(
    id => oldLevelIds.includes(id) !== newLevelIds.includes(id),
  );
  // The sites are those of `oldLevelIds`, so that a level which this request adds gives the operator no right to the card.
  const quantifier =
    before && (after ? getRequiredCardSites(before, {...after, pin}) : 'every');
  return [
    {siteIds: listSiteIds(levelSites, changedLevelIds), quantifier: 'every'},
    ...(quantifier
      ? [{siteIds: listSiteIds(levelSites, oldLevelIds), quantifier}]
      : []),
  ];
}

/** For an action that changes none of the card's fields: `every` to lend it, `some` to change its photo. */
export async function requireCardSites(
  scope: SiteScope,
  transaction: Queryable,
  {accessLevelIds}: Pick<CardFields, 'accessLevelIds'>,
  quantifier: 'every' | 'some',
): Promise<void> {
  if (scope.siteIds !== null) {
    const levelSites = await findLevelSites(transaction);
    const siteIds = listSiteIds(levelSites, accessLevelIds);
    requireSiteAccess(scope, siteIds, quantifier);
  }
}

function listSiteIds(levelSites: LevelSites, levelIds: string[]): string[] {
  return levelIds.flatMap(id => levelSites.get(id) ?? []);
}
