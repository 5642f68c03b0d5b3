/** Must not start `task` synchronously. */
export type ScheduleTask = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

/**
 * Returns a function whose calls share one run of `runBatch`, and its result, as long
 * as `scheduleTask` has not started that run. A run always starts after each of its calls.
 */
export function createBatchedCall<Input, Result>(
  scheduleTask: ScheduleTask,
  runBatch: (inputs: Input[]) => Promise<Result>,
): (input: Input) => Promise<Result> {
  let openBatch: {inputs: Input[]; result: Promise<Result>} | undefined;

  function createBatch() {
    const inputs: Input[] = [];
    const result = scheduleTask(() => {
      openBatch = undefined;
      return runBatch(inputs);
    });
    return {inputs, result};
  }

  return input => {
    openBatch ??= createBatch();
    openBatch.inputs.push(input);
    return openBatch.result;
  };
}
