import {randomUUID} from 'node:crypto';
import type supertest from 'supertest';
import type {
  OperatorFields,
  OperatorView,
  OperatorWithPassword,
} from '../../src/operators/schemas.js';

export function postOperator(
  api: supertest.Agent,
  fields: Partial<OperatorFields> = {},
) {
  return api.post('/operators').send({
    username: randomUUID(),
    displayName: 'Sam Marino',
    roles: ['guard'],
    siteIds: null,
    ...fields,
  });
}

export async function createOperatorByApi(
  api: supertest.Agent,
  fields?: Partial<OperatorFields>,
): Promise<OperatorWithPassword & {temporaryPassword: string}> {
  return (await postOperator(api, fields).expect(201)).body;
}

export function putOperator(
  api: supertest.Agent,
  operator: OperatorView,
  fields: Partial<OperatorFields>,
) {
  return api.put(`/operators/${operator.id}`).send({...operator, ...fields});
}
