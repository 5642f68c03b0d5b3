import {listAccessLevels} from '../accessLevels/service.js';
import {requirePermission, type Actor} from '../authorization/actor.js';
import {writeCardsInBulk} from '../cards/bulkCreationService.js';
import type {CardWriteContext} from '../cards/context.js';
import {ProblemError} from '../common/problem.js';
import {storeWriteResult} from '../db/idempotencyKeys.js';
import type {Queryable} from '../db/pool.js';
import {createStateLookup, resolveColumns} from './columnMapping.js';
import {shortenValue} from './limits.js';
import {mapInChunks} from './mapInChunks.js';
import {upsertMapping} from './mappingRepository.js';
import {createLevelMatcher} from './matchLevels.js';
import {parseRow} from './parseRow.js';
import {planImport} from './planImport.js';
import type {RowPlan} from './planRow.js';
import {readTable} from './readTable.js';
import type {CardImport, ImportQuery} from './schemas.js';
import {summarizePlan} from './summarizePlan.js';

/** Imports every row of `file` or none. A dry run only reports what would happen. */
export async function importCards(
  actor: Actor,
  context: CardWriteContext,
  file: Buffer,
  query: ImportQuery,
): Promise<CardImport> {
  const {updateExisting, stateValue: stateValues = []} = query;
  if (updateExisting) {
    requirePermission(actor, 'cards.view');
  }
  const {columns, choices, rows, ...fileSummary} = await parseFile(
    actor,
    context,
    file,
    query,
  );

  async function createPreview(database: Queryable) {
    const plans = await planImport(actor, context, database, {
      rows,
      updateExisting,
    });
    const summary = await summarizePlan(plans);
    return {plans, preview: {...summary, ...fileSummary, importedCount: 0}};
  }

  if (query.dryRun) {
    return (await createPreview(context.database)).preview;
  }
  return writeCardsInBulk(actor, context, async transaction => {
    const {plans, preview} = await createPreview(transaction);
    requireImportable(preview, query);
    await upsertMapping(transaction, columns, {choices, stateValues});
    const result = await storeWriteResult(transaction, actor, {
      ...preview,
      importedCount: preview.newRowCount + preview.changedRowCount,
    });
    return {result, ...listWrites(plans, query)};
  });
}

async function parseFile(
  actor: Actor,
  {database, installation, adapters}: CardWriteContext,
  file: Buffer,
  query: ImportQuery,
) {
  const table = await readTable(file, query.sheet);
  const choices = resolveColumns(table.columns, query);
  const levels = await listAccessLevels(actor, database);
  const rules = {
    choices,
    dateOrder: query.dateOrder,
    timeZone: installation.timeZone,
    lookUpState: createStateLookup(query.stateValue),
    matchLevels: createLevelMatcher(levels.items),
    isPinSupported: (pin: string) => adapters.accessControl.isPinSupported(pin),
  };
  const rows = (
    await mapInChunks(table.rows, row => parseRow(row, rules))
  ).filter(row => row !== null);
  if (rows.length === 0) {
    throw new ProblemError('IMPORT_EMPTY', 'No row has a card number');
  }
  return {
    columns: table.columns,
    choices,
    rows,
    skippedRowCount: table.rows.length - rows.length,
    ignoredHeaders: table.columns.flatMap(({header, values}, index) =>
      choices[index] === 'ignore' && values.size > 0
        ? shortenValue(header || `#${index + 1}`)
        : [],
    ),
  };
}

function requireImportable(
  {rows, changeHash}: CardImport,
  {expectedChangeHash = changeHash}: ImportQuery,
): void {
  const row = rows.find(({problems}) => problems.length > 0);
  if (row) {
    const codes = row.problems.map(problem => problem.code).join(', ');
    throw new ProblemError(
      'IMPORT_HAS_PROBLEMS',
      `Nothing was imported. Row ${row.rowNumber}: ${codes}. dryRun=true lists every row's problems.`,
      {rowNumber: row.rowNumber},
    );
  }
  if (changeHash !== expectedChangeHash) {
    throw new ProblemError(
      'REVISION_CONFLICT',
      'Nothing was imported. Cards changed since the dry run that gave expectedChangeHash.',
    );
  }
}

function listWrites(plans: RowPlan[], {defaultLevelId = []}: ImportQuery) {
  return {
    newCards: plans
      .filter(plan => !plan.before)
      .map(({after, changes}) => ({
        ...after,
        pin: changes.pin,
        accessLevelIds: changes.accessLevelIds ?? defaultLevelId,
      })),
    cardChanges: plans.flatMap(({before, changes, preview}) =>
      before && preview.change ? {before, changes} : [],
    ),
  };
}
