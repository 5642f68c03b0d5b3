/** Runs `job` on request, one run at a time. Requests during a run cause one more run. */
export function createCoalescedJob(
  job: () => Promise<void>,
  onError: (error: unknown) => void,
) {
  let isRequested = false;
  let activeRuns: Promise<void> | undefined;

  async function runWhileRequested() {
    while (isRequested) {
      isRequested = false;
      await job().catch(onError);
    }
    activeRuns = undefined;
  }

  return {
    requestRun() {
      isRequested = true;
      activeRuns ??= runWhileRequested();
    },
    isIdle: () => activeRuns === undefined,
    waitUntilIdle: async () => activeRuns,
  };
}
