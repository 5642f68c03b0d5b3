import {expect, it} from 'vitest';
import {createMute, listGroups} from '../alarms/fixtures.js';
import {createRule, listMessages, waitForDispatch} from '../alerts/fixtures.js';
import {createEvent} from '../support/events.js';
import {signInOperator} from '../support/operators.js';
import {startTestServer} from '../support/testServer.js';

it('keeps a muted door out of the alarms, and of a rule for every priority', async () => {
  const server = await startTestServer();
  const {api} = await signInOperator(server);
  const rule = await createRule(api, {
    minPriority: 0,
    eventTypes: ['DoorHeldOpen'],
  });
  await createMute(api, {sourceId: 'd12'});

  await server.context.events.ingest(
    ['d12', 'd18'].map(sourceId =>
      createEvent({type: 'DoorHeldOpen', sourceId}),
    ),
  );

  await waitForDispatch(server);
  expect(await listGroups(api)).toMatchObject([{sourceId: 'd18'}]);
  expect(await listMessages(api, rule)).toMatchObject([
    {groups: [{sourceId: 'd18'}]},
  ]);
});
