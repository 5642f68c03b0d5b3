import type supertest from 'supertest';
import type {AlarmGroup} from '../../src/events/groupSchemas.js';
import type {AlarmMute, MuteRequest} from '../../src/events/muteSchemas.js';
import type {TestServer} from '../support/testServer.js';

export async function listGroups(
  api: supertest.Agent,
  query: object = {},
): Promise<AlarmGroup[]> {
  return (await api.get('/alarm-groups').query(query).expect(200)).body.items;
}

export async function getGroup(
  api: supertest.Agent,
  sourceId = 'd12',
): Promise<AlarmGroup> {
  const [group] = await listGroups(api, {sourceId});
  if (!group) {
    throw new Error(`sourceId ${sourceId} has no alarm group`);
  }
  return group;
}

export function postGroupAcknowledgement(
  api: supertest.Agent,
  {id, lastAlarmId}: AlarmGroup,
  comment?: string,
) {
  return api
    .post(`/alarm-groups/${id}/acknowledgement`)
    .send({lastAlarmId, comment});
}

export function postMute(api: supertest.Agent, fields?: Partial<MuteRequest>) {
  return api.post('/alarm-mutes').send({
    sourceId: 'd12',
    type: 'DoorHeldOpen',
    durationMinutes: 60,
    reason: 'Delivery',
    ...fields,
  });
}

export async function createMute(
  api: supertest.Agent,
  fields?: Partial<MuteRequest>,
): Promise<AlarmMute> {
  return (await postMute(api, fields).expect(201)).body;
}

/** Gives the next test of a shared server no events and no mutes. */
export async function deleteAlarmState({context}: TestServer): Promise<void> {
  await context.events.runInTransaction(transaction =>
    transaction.query('DELETE FROM alarm_mutes; DELETE FROM events'),
  );
}
