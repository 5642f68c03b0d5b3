import {describe, expect, it} from 'vitest';
import type {Permission} from '../../src/authorization/permissions.js';
import {shareTestServer, startTestServer} from '../support/testServer.js';
import {openDashboard} from './fixtures.js';

describe('the sections of GET /dashboard-counts', () => {
  const server = shareTestServer();

  it.each<[Permission, string[]]>([
    ['doors.view', ['doors']],
    ['elevators.view', ['elevators']],
    ['cards.view', ['cards']],
    ['levels.view', ['levels']],
    ['events.view', ['events']],
    ['reports.request', ['reports']],
    ['video.view', ['video']],
    ['intrusion.view', ['intrusion']],
    ['audit.view', ['audit']],
    ['operators.edit', ['operators']],
    ['lockdown.start', []],
  ])('for %s are %j', async (permission, expectedSections) => {
    const {getCounts} = await openDashboard(server, [permission]);

    expect(Object.keys(await getCounts())).toEqual(expectedSections);
  });

  it('leave out the modules that the server lacks', async () => {
    const adapters = {video: undefined, intrusion: undefined};
    const {getCounts} = await openDashboard(await startTestServer({adapters}), [
      'video.view',
      'intrusion.view',
    ]);

    expect(await getCounts()).toEqual({});
  });
});
