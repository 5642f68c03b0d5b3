import type {
  CardImport,
  ColumnChoice,
  DateOrder,
  ImportInspection,
  InspectedColumn,
} from '../api/cardImports';
import type {Card} from '../api/cards';
import {listMissingColumns, overlapsColumn} from '../generated/importColumns';

export const MAX_IMPORT_MEGABYTE_COUNT = 5;
export const MAX_IMPORT_BYTE_COUNT = MAX_IMPORT_MEGABYTE_COUNT * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 20_000;

export type ImportSource = {
  file: {name: string; content: ArrayBuffer | null};
  sheet?: string;
};

/** An inspected file, with the operator's choices in place of the proposals. */
export type ImportDraft = ImportSource &
  ImportInspection & {
    isEdited: boolean;
    updateExisting: boolean;
    dateOrder?: DateOrder;
    defaultLevelIds: string[];
  };

/** A corrected file with the headers of `previousDraft` keeps the choices made for that one. */
export function createDraft(
  {file, sheet}: ImportSource,
  inspection: ImportInspection,
  previousDraft?: ImportDraft,
): ImportDraft {
  const draft = {
    file,
    sheet,
    ...inspection,
    isEdited: false,
    updateExisting: false,
    defaultLevelIds: [],
  };
  const getLayoutKey = ({columns}: ImportInspection) =>
    JSON.stringify(
      columns.map(({position, header, sampleValues}) => [
        position,
        header,
        sampleValues.length > 0,
      ]),
    );
  if (!previousDraft || getLayoutKey(previousDraft) !== getLayoutKey(draft)) {
    return draft;
  }
  const previousStates = new Map(
    listStateValues(previousDraft.columns).map(item => [item.value, item]),
  );
  return {
    ...draft,
    isEdited: previousDraft.isEdited,
    updateExisting: previousDraft.updateExisting,
    columns: draft.columns.map((column, index) => ({
      ...column,
      choice: previousDraft.columns[index]?.choice ?? null,
      stateValues:
        column.stateValues?.map(
          item => previousStates.get(item.value) ?? item,
        ) ?? null,
    })),
  };
}

/** Another column that held the same field needs a new choice. */
export function setColumnChoice(
  columns: InspectedColumn[],
  position: number,
  choice: ColumnChoice,
): InspectedColumn[] {
  return columns.map(column => {
    if (column.position === position) {
      return {...column, choice};
    }
    return overlapsColumn(column.choice, choice)
      ? {...column, choice: null}
      : column;
  });
}

export function setStateValue(
  columns: InspectedColumn[],
  value: string,
  state: Card['state'],
): InspectedColumn[] {
  const stateValues = listStateValues(columns).map(item =>
    item.value === value ? {value, state} : item,
  );
  return columns.map(column =>
    column.choice === 'state' ? {...column, stateValues} : column,
  );
}

export function listStateValues(columns: InspectedColumn[]) {
  return columns.find(({choice}) => choice === 'state')?.stateValues ?? [];
}

/** What the operator must still choose before the review. */
export function getOpenChoices({columns, updateExisting}: ImportDraft) {
  const choices = columns.map(({choice}) => choice);
  const missingColumns = listMissingColumns(choices, updateExisting);
  const isComplete =
    missingColumns.length === 0 &&
    !choices.includes(null) &&
    listStateValues(columns).every(({state}) => state !== null);
  return {missingColumns, isComplete};
}

export function formatColumnParameters(columns: InspectedColumn[]): string[] {
  return columns.flatMap(({position, choice}) =>
    choice ? `${position}:${choice}` : [],
  );
}

/** Identifies the columns that decide a row's card number. */
export function getNumberKey(columns: InspectedColumn[]): string {
  return formatColumnParameters(
    columns.filter(
      ({choice}) => choice === 'number' || choice === 'facilityCode',
    ),
  ).join();
}

export function convertToImportQuery(draft: ImportDraft) {
  return {
    sheet: draft.sheet,
    column: formatColumnParameters(draft.columns),
    stateValue: listStateValues(draft.columns).map(
      ({value, state}) => `${value}:${state}`,
    ),
    updateExisting: `${draft.updateExisting}` as const,
    dateOrder: draft.dateOrder,
    defaultLevelId: draft.defaultLevelIds,
  };
}

/** True when choosing a date order resolves every listed problem. */
export function needsOnlyDateOrder({rows}: CardImport): boolean {
  const problems = rows.flatMap(row => row.problems);
  return (
    problems.length > 0 && problems.every(({code}) => code === 'ambiguousDate')
  );
}

export function hasAmbiguousDates({rows}: CardImport): boolean {
  return rows.some(row =>
    row.problems.some(({code}) => code === 'ambiguousDate'),
  );
}

export function countAffectedCards(result: CardImport): number {
  return result.newRowCount + result.changedRowCount;
}
