import {z} from 'zod';
import {ProblemError} from './problem.js';

export const revisionSchema = z
  .int()
  .describe('The revision that the client last read');

export function requireCurrentRevision(
  currentRevision: number,
  revision: number,
): void {
  if (revision !== currentRevision) {
    throw new ProblemError(
      'REVISION_CONFLICT',
      `revision is ${revision}, but the current revision is ${currentRevision}`,
    );
  }
}
