import type {ColumnDefinition} from './content.js';
import {buildLocalTimeExpression} from './timeColumn.js';

export type HeldRow = {heldFrom: string; heldTo: string | null};

/** Selects the whole range `held`, which may reach beyond the period. */
export const HELD_SELECT_LIST = `${buildLocalTimeExpression('held.started_at')} AS "heldFrom",
  ${buildLocalTimeExpression("nullif(held.ended_at, 'infinity')")} AS "heldTo"`;

export const HELD_COLUMNS: ColumnDefinition<HeldRow>[] = [
  {name: 'heldFrom', valueType: 'dateTime', getValue: row => row.heldFrom},
  {name: 'heldTo', valueType: 'dateTime', getValue: row => row.heldTo},
];
