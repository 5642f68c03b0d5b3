import type supertest from 'supertest';
import {describe, expect, it} from 'vitest';
import {createMute} from '../alarms/fixtures.js';
import {createFloorPlan} from '../floorPlans/fixtures.js';
import {addPerson, startNewRollCall} from '../rollCalls/fixtures.js';
import {storeEvent} from '../support/events.js';
import {signInOperator} from '../support/operators.js';
import {connectSocket} from '../support/sockets.js';
import {shareTestServer} from '../support/testServer.js';

const OFFICE_MESSAGE_KINDS = [
  'alarmGroup',
  'alarmMute',
  'floorPlan',
  'rollCall',
];

const server = shareTestServer();

async function changeOffice(api: supertest.Agent) {
  await storeEvent(server);
  await createMute(api);
  await createFloorPlan(server, api);
  await addPerson(api, await startNewRollCall(api), 'Sam');
}

describe('an open socket', () => {
  it.each([
    ['site', `site_ids = '{warehouse}'`],
    ['permissions', `permissions = '{cards.view}'`],
  ])(
    "gets no more of a colleague's changes after its operator loses the %s",
    async (_right, assignment) => {
      const {database, realtime} = server.context;
      const colleague = await signInOperator(server);
      const operator = await signInOperator(server);
      const sockets = [
        await connectSocket(server, colleague.token),
        await connectSocket(server, operator.token),
      ];
      const listKinds = (index: number) =>
        OFFICE_MESSAGE_KINDS.filter(kind =>
          sockets[index]?.messages.some(message => message.kind === kind),
        );
      await database.query(`UPDATE operators SET ${assignment} WHERE id = $1`, [
        operator.id,
      ]);
      await realtime.checkSessions();

      await changeOffice(colleague.api);

      await expect.poll(() => listKinds(0)).toEqual(OFFICE_MESSAGE_KINDS);
      // A socket delivers in order, so whatever it was sent precedes this message.
      realtime.publish([{kind: 'calendar'}]);
      await expect
        .poll(() => sockets[1]?.messages)
        .toContainEqual({kind: 'calendar'});
      expect(listKinds(1)).toEqual([]);
    },
  );
});
