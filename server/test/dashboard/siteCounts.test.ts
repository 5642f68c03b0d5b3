import {describe, expect, it} from 'vitest';
import type {SiteCounts} from '../../src/dashboard/schemas.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';

describe('GET /site-counts', () => {
  const server = shareTestServer();

  it('counts a forced door and its alarm only at its site', async () => {
    const {api} = await signInOperator(server);

    await server.simulator.setDoorState('d18', 'forced');

    const {sites}: SiteCounts = (await api.get('/site-counts').expect(200))
      .body;
    expect(
      sites.map(({siteId, doors, events}) => [
        siteId,
        doors?.forcedCount,
        events?.unacknowledgedAlarmCount,
      ]),
    ).toEqual([
      ['office', 0, 0],
      ['warehouse', 1, 1],
    ]);
  });

  it('has only the permitted sections', async () => {
    const {api} = await signInOperator(server, ['video.view']);

    const {sites}: SiteCounts = (await api.get('/site-counts').expect(200))
      .body;

    expect(Object.keys(sites[0] ?? {})).toEqual(['siteId', 'video']);
  });
});
