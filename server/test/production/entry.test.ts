import {describe, expect, it} from 'vitest';
import {createCommand} from '../support/equipment.js';
import {
  createInstallation,
  PROCESS_TEST_OPTIONS,
  spawnServer,
} from './installation.js';

describe('the production entry', PROCESS_TEST_OPTIONS, () => {
  it('refuses to start with neither a certificate nor a proxy', async () => {
    const {environment} = await createInstallation();

    const {exit} = spawnServer({
      ...environment,
      TLS_CERTIFICATE_PATH: undefined,
      TLS_KEY_PATH: undefined,
    });

    expect(await exit).toEqual({
      exitCode: 1,
      errorOutput: expect.stringMatching(
        /^Invalid configuration.*TRUSTED_PROXIES.*\n$/,
      ),
    });
  });

  it('secures a timed unlock before it exits on SIGTERM', async () => {
    const {controller, startServer} = await createInstallation();
    const {api, sendSignal} = await startServer();
    const command = createCommand({
      action: 'unlockTimed',
      targetIds: ['front'],
      durationMinutes: 30,
    });
    await api.post('/commands').send(command).expect(202);
    await expect.poll(() => controller.isRelayActive(1)).toBe(true);

    const result = await sendSignal('SIGTERM');

    expect(result).toEqual({exitCode: 0, errorOutput: ''});
    expect(controller.isRelayActive(1)).toBe(false);
  });
});
