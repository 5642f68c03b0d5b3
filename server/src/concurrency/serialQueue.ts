export type SerialQueue = ReturnType<typeof createSerialQueue>;

/** Runs tasks one at a time, in order. A failed task does not affect the next. */
export function createSerialQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  let taskCount = 0;

  return {
    runTask<Result>(task: () => Promise<Result>): Promise<Result> {
      taskCount += 1;
      const result = lastTask.then(task).finally(() => {
        taskCount -= 1;
      });
      lastTask = result.catch(() => {});
      return result;
    },
    isIdle: () => taskCount === 0,
    waitUntilIdle: () => lastTask,
  };
}
