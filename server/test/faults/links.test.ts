import {describe, expect, it} from 'vitest';
import {PROCESS_TEST_OPTIONS} from '../production/siteInstallation.js';
import {REASON_CODES} from '../support/uhppote/controllerModel.js';
import {
  countVaultUnlocks,
  createVaultUnlock,
  expectConsistentState,
  startBusySite,
} from './busySite.js';

describe('a busy site', PROCESS_TEST_OPTIONS, () => {
  it('brings a console up to date after its connection was cut', async () => {
    const site = await startBusySite();
    const {api, consoleLink, controller, liveConsole} = site;
    const findAlarm = () =>
      liveConsole.listEvents().find(({type}) => type === 'FireAlarm');
    controller.logEvent(REASON_CODES.fire);
    await expect.poll(findAlarm).toBeDefined();

    consoleLink.setState('refusing');
    await api
      .post(`/events/${findAlarm()?.id}/acknowledgement`)
      .send({})
      .expect(200);
    await api.post('/commands').send(createVaultUnlock()).expect(202);
    await site.workload.waitForSavedCards();
    consoleLink.setState('open');

    await expectConsistentState(site);
    expect(findAlarm()?.acknowledged).toBe(true);
    expect(liveConsole.getDoorState('vault')).toBe('unlocked');
  });

  it('refuses a command that a stalled connection delivers late', async () => {
    const site = await startBusySite();
    const command = createVaultUnlock();

    site.consoleLink.setState('silent');
    const response = site.consoleApi.post('/commands').send(command).then();
    await expect
      .poll(() => Date.now() - Date.parse(command.sentAt))
      .toBeGreaterThan(10_000);
    site.consoleLink.setState('open');

    expect((await response).body.code).toBe('COMMAND_EXPIRED');
    await expectConsistentState(site);
    expect(countVaultUnlocks(site)).toBe(0);
  });

  it('gives a returning controller its card changes and no old command', async () => {
    const site = await startBusySite();
    const {api, controller, liveConsole} = site;

    controller.setOnline(false);
    await expect.poll(() => liveConsole.getDoorState('vault')).toBe('offline');
    await api.post('/commands').send(createVaultUnlock()).expect(202);
    await site.workload.waitForSavedCards();
    controller.setOnline(true);

    await expectConsistentState(site);
    expect(countVaultUnlocks(site)).toBe(0);
  });
});
