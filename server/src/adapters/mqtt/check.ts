import type {CheckResult} from '../checkResult.js';
import type {IntrusionAdapter} from '../intrusion.js';

export async function checkPartitions(
  adapter: IntrusionAdapter,
): Promise<CheckResult[]> {
  const resultsById = new Map<string, CheckResult>();
  await adapter.start({
    onStatus: ({partitionId: id, state}) =>
      resultsById.set(id, {
        id,
        isPassed: state !== 'trouble',
        detail:
          state === 'trouble'
            ? 'No state: the broker or the panel is offline, or a topic is wrong'
            : state,
      }),
  });
  await adapter.stop();
  return [...resultsById.values()];
}
