import supertest from 'supertest';
import {describe, expect, it} from 'vitest';
import {PROCESS_TEST_OPTIONS} from '../production/installation.js';
import {setClock} from '../support/clock.js';
import {createCommand, getRelayMode} from '../support/equipment.js';
import {signInOperator} from '../support/operators.js';
import {startTcpProxy} from '../support/tcpProxy.js';
import {startTestServer} from '../support/testServer.js';
import {REASON_CODES} from '../support/uhppote/controllerModel.js';
import {
  countVaultUnlocks,
  createVaultUnlock,
  expectConsistentState,
  startBusyInstallation,
} from './busyInstallation.js';

describe('a busy site', PROCESS_TEST_OPTIONS, () => {
  it.each(['refusing', 'silent'] as const)(
    'brings a console up to date after its link was %s',
    async state => {
      const installation = await startBusyInstallation();
      const {api, consoleLink, controller, liveConsole} = installation;
      const findAlarm = () =>
        liveConsole.listEvents().find(({type}) => type === 'FireAlarm');
      controller.logEvent(REASON_CODES.fire);
      await expect.poll(findAlarm).toBeDefined();

      consoleLink.setState(state);
      await api
        .post(`/events/${findAlarm()?.id}/acknowledgement`)
        .send({})
        .expect(200);
      await api.post('/commands').send(createVaultUnlock()).expect(202);
      await installation.workload.waitForSavedCards();
      await expect.poll(liveConsole.isConnected).toBe(false);
      consoleLink.setState('open');

      await expectConsistentState(installation);
      expect(findAlarm()?.acknowledged).toBe(true);
      expect(liveConsole.getDoorState('vault')).toBe('unlocked');
    },
  );

  it('gives a returning controller its card changes and no old command', async () => {
    const installation = await startBusyInstallation();
    const {api, controller, liveConsole} = installation;

    controller.setOnline(false);
    await expect.poll(() => liveConsole.getDoorState('vault')).toBe('offline');
    await api.post('/commands').send(createVaultUnlock()).expect(202);
    await installation.workload.waitForSavedCards();
    controller.setOnline(true);

    await expectConsistentState(installation);
    expect(countVaultUnlocks(installation)).toBe(0);
  });
});

describe("a console's stalled link", () => {
  it('cannot deliver a command late', async () => {
    const server = await startTestServer();
    const {token} = await signInOperator(server);
    const link = await startTcpProxy(() => ({
      host: '127.0.0.1',
      port: Number(new URL(server.url).port),
    }));
    link.setState('silent');
    const response = supertest(`http://${link.host}`)
      .post('/commands')
      .auth(token, {type: 'bearer'})
      .send(createCommand({action: 'unlock', targetIds: ['d12']}))
      .then();

    setClock(Date.now() + 11_000);
    link.setState('open');

    expect((await response).body.code).toBe('COMMAND_EXPIRED');
    expect(getRelayMode(server, 'd12')).toBe('controlled');
  });
});
