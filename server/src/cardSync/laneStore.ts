import {
  createBatchedCall,
  type ScheduleTask,
} from '../concurrency/batchedCall.js';
import type {Queryable} from '../db/pool.js';
import {
  findNextChunks,
  saveTaskProgress,
  type TaskProgress,
} from './taskRepository.js';

export type LaneStore = ReturnType<typeof createLaneStore>;

/** The database access that one lane of all controllers shares. A card for 250 controllers takes a few queries, not 250. */
export function createLaneStore(
  database: Queryable,
  priorities: number[],
  scheduleTask: ScheduleTask,
) {
  const findChunks = createBatchedCall(
    scheduleTask,
    (controllerIds: string[]) =>
      findNextChunks(database, controllerIds, priorities),
  );
  return {
    findNextChunk: async (controllerId: string) =>
      (await findChunks(controllerId)).get(controllerId),
    saveProgress: createBatchedCall(scheduleTask, (progress: TaskProgress[]) =>
      saveTaskProgress(database, progress),
    ),
    runQuery: <Result>(query: (queryable: Queryable) => Promise<Result>) =>
      scheduleTask(() => query(database)),
  };
}
