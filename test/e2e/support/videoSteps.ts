import type {APIRequestContext} from '@playwright/test';

/** Reports an alarm at a door with a camera. Its clip is complete once it is 22 s old. */
export async function reportDockAlarm(
  simulator: APIRequestContext,
  ageSeconds: number,
): Promise<void> {
  const time = new Date(Date.now() - ageSeconds * 1000).toISOString();
  await simulator.post('/events', {
    data: {type: 'DoorForced', sourceId: 'd18', time},
  });
}
