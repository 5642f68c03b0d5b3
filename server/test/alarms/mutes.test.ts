import type supertest from 'supertest';
import {beforeEach, describe, expect, it} from 'vitest';
import {endExpiredMutes} from '../../src/alarmMutes/expiry.js';
import {stepClockByMinutes} from '../support/clock.js';
import {storeEvent} from '../support/events.js';
import {signInOperator} from '../support/operators.js';
import {connectSocket} from '../support/sockets.js';
import {shareTestServer} from '../support/testServer.js';
import {
  createMute,
  deleteAlarmState,
  listGroups,
  postMute,
} from './fixtures.js';

const server = shareTestServer();
let api: supertest.Agent;
let token: string;

beforeEach(async () => {
  await server.simulator.setDoorState('d12', 'normal');
  await server.context.equipment.savePendingStates();
  await deleteAlarmState(server);
  ({api, token} = await signInOperator(server, undefined, 'Front desk'));
});

const storeHeldOpen = (time = new Date()) =>
  storeEvent(server, {type: 'DoorHeldOpen', time});

describe('a muted event', () => {
  it('is stored with the reason', async () => {
    await createMute(api);

    expect(await storeHeldOpen()).toMatchObject({
      priority: 1,
      details: {muteReason: 'Delivery'},
    });
  });

  it('is no alarm', async () => {
    await createMute(api);

    await storeHeldOpen();

    expect(await listGroups(api)).toEqual([]);
    expect((await api.get('/events?isAlarm=true')).body.items).toEqual([]);
  });
});

describe('a mute', () => {
  it.each([
    ['another type', {type: 'DoorForced'}],
    ['another source', {type: 'DoorHeldOpen', sourceId: 'd11'}],
  ] as const)('does not cover %s', async (_name, fields) => {
    await createMute(api);

    await storeEvent(server, fields);

    expect(await listGroups(api)).toMatchObject([fields]);
  });

  it('does not cover a backlog from before its start', async () => {
    await createMute(api);

    const event = await storeHeldOpen(new Date(Date.now() - 60_000));

    expect(event.priority).toBe(2);
  });

  it('does not cover a site that its source has moved to', async () => {
    await createMute(api);
    await server.context.database.query(
      "UPDATE alarm_mutes SET site_ids = '{warehouse}'",
    );

    expect((await storeHeldOpen()).priority).toBe(2);
  });

  it('ends on time', async () => {
    await createMute(api, {durationMinutes: 5});
    stepClockByMinutes(6);

    const event = await storeHeldOpen();

    expect(event.priority).toBe(2);
    expect((await api.get('/alarm-mutes')).body.items).toEqual([]);
  });

  it('replaces the mute of the same source and type', async () => {
    await createMute(api);

    const mute = await createMute(api, {reason: 'Second delivery'});

    expect((await api.get('/alarm-mutes')).body.items).toEqual([mute]);
  });

  it('is audited from its start to its end', async () => {
    const {id, endsAt} = await createMute(api);

    await api.delete(`/alarm-mutes/${id}`).expect(204);

    const fields = {eventType: 'DoorHeldOpen', muteReason: 'Delivery', endsAt};
    const {body} = await api.get('/audit-entries?area=events&limit=2');
    expect(body.items).toMatchObject([
      {action: 'unmuteAlarm', targetName: 'Server room', before: fields},
      {action: 'muteAlarm', operatorName: 'Front desk', after: fields},
    ]);
  });

  it('reaches the consoles when it starts and when it expires', async () => {
    const {messages} = await connectSocket(server, token);
    const mute = await createMute(api, {durationMinutes: 5});
    stepClockByMinutes(6);

    await endExpiredMutes(server.context);

    await expect
      .poll(() => messages.filter(({kind}) => kind === 'alarmMute'))
      .toMatchObject([{mute}, {id: mute.id, mute: null}]);
  });
});

describe('POST /alarm-mutes', () => {
  it.each([
    'FireAlarm',
    'Duress',
    'EmergencyAlarm',
    'LostCardUsed',
    'RelockOverdue',
    'AccessGranted',
  ] as const)('refuses %s', async type => {
    const response = await postMute(api, {type});

    expect(response.body.code).toBe('ALARM_NOT_MUTABLE');
  });

  it.each([
    [{durationMinutes: 7 * 24 * 60 + 1}, 400],
    [{reason: ' '}, 400],
    [{sourceId: 'missing'}, 404],
  ])('refuses %j', async (fields, expectedStatus) => {
    expect((await postMute(api, fields)).status).toBe(expectedStatus);
  });
});

describe('the end of a mute', () => {
  it('raises the alarm of a door that is still open', async () => {
    await createMute(api, {durationMinutes: 5});
    await server.simulator.setDoorState('d12', 'heldOpen');
    stepClockByMinutes(6);

    await endExpiredMutes(server.context);

    expect(await listGroups(api)).toMatchObject([
      {count: 1, latestAlarm: {details: {afterMute: 'present'}}},
    ]);
  });

  it('raises nothing for a door that has closed', async () => {
    const {id} = await createMute(api);
    await server.simulator.setDoorState('d12', 'heldOpen');
    await server.simulator.setDoorState('d12', 'normal');

    await api.delete(`/alarm-mutes/${id}`);

    expect(await listGroups(api)).toEqual([]);
  });

  it('raises a muted alarm whose end the equipment does not report', async () => {
    const tamper = {type: 'PanelTamper', sourceId: 'c3'} as const;
    const {id} = await createMute(api, tamper);
    await storeEvent(server, tamper);

    await api.delete(`/alarm-mutes/${id}`);

    expect(await listGroups(api)).toMatchObject([
      {...tamper, latestAlarm: {details: {afterMute: 'unknown'}}},
    ]);
  });
});
