import type {Permission} from '../../src/authorization/permissions.js';
import type {DashboardCounts} from '../../src/dashboard/schemas.js';
import {signInOperator} from '../support/operators.js';
import type {TestServer} from '../support/testServer.js';

export async function openDashboard(
  server: TestServer,
  permissions?: Permission[],
) {
  const operator = await signInOperator(server, permissions);
  const getCounts = async (): Promise<DashboardCounts> =>
    (await operator.api.get('/dashboard-counts').expect(200)).body;
  return {...operator, getCounts};
}
