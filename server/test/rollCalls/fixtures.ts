import type supertest from 'supertest';
import type {PeoplePage, RollCall} from '../../src/rollCalls/schemas.js';

export async function startRollCall(
  api: supertest.Agent,
  fields?: {hourCount?: number; rollCallId?: string},
): Promise<RollCall> {
  const request = api.post('/roll-calls').send({siteId: 'office', ...fields});
  return (await request.expect(201)).body;
}

export async function endRunningRollCalls(api: supertest.Agent) {
  const {body} = await api.get('/roll-calls?isRunning=true').expect(200);
  for (const {id} of body.items) {
    await api.post(`/roll-calls/${id}/end`).send({}).expect(200);
  }
}

export async function startNewRollCall(api: supertest.Agent) {
  await endRunningRollCalls(api);
  return startRollCall(api);
}

/** Adds a missing person, and returns the person's id. */
export async function addPerson(
  api: supertest.Agent,
  {id}: RollCall,
  name: string,
): Promise<string> {
  const {body} = await api
    .post(`/roll-calls/${id}/people`)
    .send({name, isSafe: false})
    .expect(201);
  return body.people.at(-1).id;
}

export function putStatus(
  api: supertest.Agent,
  {id}: RollCall,
  personId: string,
  isSafe = true,
) {
  return api.put(`/roll-calls/${id}/people/${personId}/status`).send({isSafe});
}

export function deletePerson(
  api: supertest.Agent,
  {id}: RollCall,
  personId: string,
) {
  return api.delete(`/roll-calls/${id}/people/${personId}`);
}

export async function listPeople(
  api: supertest.Agent,
  {id}: RollCall,
  query: object = {limit: 1000},
): Promise<PeoplePage> {
  return (await api.get(`/roll-calls/${id}/people`).query(query).expect(200))
    .body;
}
