import type {APIRequestContext} from '@playwright/test';

export async function createLevel(
  api: APIRequestContext,
  name: string,
  doorId: string,
  scheduleId: string,
): Promise<string> {
  const response = await api.post('/access-levels', {
    data: {name, entries: [{targetType: 'door', targetId: doorId, scheduleId}]},
  });
  return (await response.json()).id;
}
