import {createHash} from 'node:crypto';
import {mapInChunks} from './mapInChunks.js';
import type {RowPlan} from './planRow.js';
import {MAX_LISTED_ROW_COUNTS, type ImportRow} from './schemas.js';

type RowKind = keyof typeof MAX_LISTED_ROW_COUNTS;

function getRowKind({problems, outcome, isKeptLost}: ImportRow): RowKind {
  if (problems.length > 0) {
    return 'problem';
  }
  return outcome === 'unchanged' && isKeptLost ? 'keptLost' : outcome;
}

export async function summarizePlan(plans: RowPlan[]) {
  const counts = {problem: 0, new: 0, changed: 0, unchanged: 0, keptLost: 0};
  const hash = createHash('sha256');
  const listedRows = await mapInChunks(plans, ({preview, before}) => {
    const kind = getRowKind(preview);
    counts[kind] += 1;
    hash.update(JSON.stringify([before?.id, preview.change]));
    return counts[kind] <= MAX_LISTED_ROW_COUNTS[kind] ? [preview] : [];
  });
  return {
    rowCount: plans.length,
    problemRowCount: counts.problem,
    newRowCount: counts.new,
    changedRowCount: counts.changed,
    unchangedRowCount: counts.unchanged + counts.keptLost,
    keptLostRowCount: counts.keptLost,
    rowWithoutLevelCount: plans.filter(
      ({before, after}) => !before && after.accessLevelIds.length === 0,
    ).length,
    changeHash: hash.digest('base64url'),
    rows: listedRows.flat(),
  };
}
