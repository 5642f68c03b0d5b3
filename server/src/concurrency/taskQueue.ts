export type TaskPriority = 'high' | 'low';

type RunTask = <Result>(
  priority: TaskPriority,
  task: () => Promise<Result>,
) => Promise<Result>;

/** Runs one task at a time, in order within a priority. A waiting high-priority task always runs next. */
export function createTaskQueue(): RunTask {
  const waitingTasks: Record<TaskPriority, (() => Promise<void>)[]> = {
    high: [],
    low: [],
  };
  let isRunning = false;

  async function runWaitingTasks() {
    isRunning = true;
    let task;
    while ((task = waitingTasks.high.shift() ?? waitingTasks.low.shift())) {
      await task();
    }
    isRunning = false;
  }

  return (priority, task) =>
    new Promise((resolve, reject) => {
      waitingTasks[priority].push(() =>
        Promise.resolve().then(task).then(resolve, reject),
      );
      if (!isRunning) {
        void runWaitingTasks();
      }
    });
}
