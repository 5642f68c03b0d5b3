import {randomUUID} from 'node:crypto';
import type {DateTime} from 'luxon';
import type {AppContext} from '../../src/api/context.js';
import {insertAuditEntries} from '../../src/audit/repository.js';
import {
  createCardAuditTarget,
  createCardSnapshot,
} from '../../src/cards/audit.js';
import {getLocalTime} from '../../src/cards/readService.js';
import {
  deleteCardRow,
  insertCards,
  replaceLevelAssignments,
} from '../../src/cards/writeRepository.js';
import {setChangeTime} from '../../src/cardSync/lockRepository.js';
import type {Queryable} from '../../src/db/pool.js';
import type {LevelName} from './accessLevels.js';
import type {SeedOperator} from './operators.js';

/** Each was enrolled in "Contractors", moved to `levelName` 20 days before the deletion, and deleted. */
const FORMER_CARDHOLDERS = [
  ['Henrik', 'Aalto', '9101', 'IT operations', 18],
  ['Paloma', 'Quiroga', '9102', 'Finance', 26],
  ['Tobias', 'Wren', '9103', 'Warehouse day shift', 45],
] satisfies [string, string, string, LevelName, daysAgo: number][];

export async function seedFormerCardholders(
  operator: SeedOperator,
  {installation}: AppContext,
  transaction: Queryable,
  levelNames: Map<string, LevelName>,
  today: DateTime,
): Promise<void> {
  const listLevelIds = (levelName: LevelName) =>
    [...levelNames].filter(([, name]) => name === levelName).map(([id]) => id);

  for (const cardholder of FORMER_CARDHOLDERS) {
    const [firstName, lastName, number, levelName, daysAgo] = cardholder;
    const enrolled = {
      id: randomUUID(),
      firstName,
      lastName,
      number,
      state: 'active' as const,
      validFrom: null,
      expiresOn: null,
      accessLevelIds: listLevelIds('Contractors'),
      hasPin: false,
    };
    const moved = {...enrolled, accessLevelIds: listLevelIds(levelName)};
    const steps = [
      {
        dayOffset: 200,
        action: 'createCard' as const,
        after: enrolled,
        writeCard: () =>
          insertCards(transaction, [enrolled], getLocalTime({installation})),
      },
      {
        dayOffset: 20,
        action: 'updateCard' as const,
        before: enrolled,
        after: moved,
        writeCard: () => replaceLevelAssignments(transaction, [moved]),
      },
      {
        dayOffset: 0,
        action: 'deleteCard' as const,
        before: moved,
        writeCard: () => deleteCardRow(transaction, moved.id),
      },
    ];

    for (const {dayOffset, action, before, after, writeCard} of steps) {
      const time = today.minus({days: daysAgo + dayOffset}).set({hour: 10});
      await setChangeTime(transaction, time.toJSDate());
      await writeCard();
      await insertAuditEntries(
        transaction,
        operator,
        [
          {
            action,
            ...createCardAuditTarget(enrolled),
            before: before && createCardSnapshot(before, levelNames),
            after: after && createCardSnapshot(after, levelNames),
          },
        ],
        time.toJSDate(),
      );
    }
  }
}
