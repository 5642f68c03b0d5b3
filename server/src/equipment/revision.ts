/**
 * Based on the clock rather than on a stored counter, so that revisions also rise across
 * a restart or a restored backup, and a reported state needs no write before it is published.
 */
export function getNextRevision(previousRevision = 0): number {
  return Math.max(Date.now(), previousRevision + 1);
}

/** Changes with each change of a record, because revisions only rise. */
export function combineRevisions(
  records: readonly {revision: number}[],
): string {
  return String(
    records.reduce((sum, {revision}) => sum + BigInt(revision), 0n),
  );
}
