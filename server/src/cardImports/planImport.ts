import {listAccessLevels} from '../accessLevels/service.js';
import {hasPermission, type Actor} from '../authorization/actor.js';
import {splitByStatement} from '../cards/bulkQueue.js';
import {getNumberValue} from '../cards/cardNumber.js';
import {getVisibleOwnerName} from '../cards/checks.js';
import {findNumberOwners, type NumberOwner} from '../cards/readRepository.js';
import {
  getCards,
  getLocalTime,
  type CardReadContext,
} from '../cards/readService.js';
import type {Card} from '../cards/schemas.js';
import {createCardChangeCheck} from '../cards/siteRules.js';
import type {Queryable} from '../db/pool.js';
import {mapInChunks} from './mapInChunks.js';
import type {ParsedRow} from './parseRow.js';
import {planRow, type PlanRules, type RowPlan} from './planRow.js';
import type {ImportProblem} from './schemas.js';

/** Compares `rows` with the stored cards. It changes neither, because a bulk transaction can run it again. */
export async function planImport(
  actor: Actor,
  context: CardReadContext,
  database: Queryable,
  {rows, updateExisting}: {rows: ParsedRow[]; updateExisting: boolean},
): Promise<RowPlan[]> {
  const owners = await findNumberOwners(
    database,
    rows.filter(row => row.isNumberValid).map(row => row.number),
  );
  const cardIds = [...owners.values()]
    .filter(owner => updateExisting && isOwnNumber(owner))
    .map(owner => owner.cardId);
  const cardsById = await loadCards(context, database, cardIds);
  const rules = await loadRules(actor, context, database);
  const firstRowNumbers = new Map<string, number>();

  function findConflict(
    {number, rowNumber}: ParsedRow,
    card: Card | undefined,
  ): ImportProblem | undefined {
    const cell = {column: 'number', value: number} as const;
    const owner = owners.get(number);
    if (owner && !card) {
      const usedCode = owner.isSpare ? 'numberLent' : 'numberInUse';
      const code = owner.isReplaced ? 'numberReportedLost' : usedCode;
      return {code, ...cell, cardholderName: getVisibleOwnerName(actor, owner)};
    }
    const firstRowNumber = firstRowNumbers.get(getNumberValue(number));
    firstRowNumbers.set(getNumberValue(number), firstRowNumber ?? rowNumber);
    return firstRowNumber
      ? {code: 'duplicateNumber', ...cell, firstRowNumber}
      : undefined;
  }

  return mapInChunks(rows, row => {
    const owner = owners.get(row.number);
    const card =
      owner && isOwnNumber(owner) ? cardsById.get(owner.cardId) : undefined;
    const conflict = row.isNumberValid && findConflict(row, card);
    const problems = conflict ? [conflict, ...row.problems] : row.problems;
    return planRow({...row, problems}, card, rules);
  });
}

/** A row with a lost or a lent number may be about someone else, so it updates no card. */
function isOwnNumber({isReplaced, isSpare}: NumberOwner): boolean {
  return !isReplaced && !isSpare;
}

async function loadCards(
  context: CardReadContext,
  database: Queryable,
  cardIds: string[],
): Promise<Map<string, Card>> {
  const cardsById = new Map<string, Card>();
  for (const chunk of splitByStatement(cardIds)) {
    for (const card of await getCards(context, chunk, database)) {
      cardsById.set(card.id, card);
    }
  }
  return cardsById;
}

async function loadRules(
  actor: Actor,
  context: CardReadContext,
  database: Queryable,
): Promise<PlanRules> {
  const {items: levels} = await listAccessLevels(actor, database);
  return {
    localTime: getLocalTime(context),
    levelNames: new Map(levels.map(({id, name}) => [id, name])),
    otherSiteLevels: levels.filter(level => level.otherSites),
    canAssignLevels: hasPermission(actor, 'levels.assign'),
    isChangePermitted: await createCardChangeCheck(actor, database),
  };
}
